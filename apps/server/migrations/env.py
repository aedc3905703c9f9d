from alembic import context
from sqlmodel import SQLModel

# Importing a table registers it in SQLModel.metadata.
import app.feedback.tables
import app.media.tables
import app.packs.tables  # noqa: F401
from app.database import create_database_engine
from app.settings import DatabaseSettings

engine = create_database_engine(DatabaseSettings().database_url)
try:
    with engine.begin() as connection:
        context.configure(connection=connection, target_metadata=SQLModel.metadata)
        context.run_migrations()
finally:
    engine.dispose()
