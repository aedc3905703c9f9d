import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.config import Config
from alembic.migration import MigrationContext
from sqlalchemy import inspect
from sqlmodel import SQLModel

from app.cli import PYPROJECT_PATH
from tests.builders import build_pack


@pytest.fixture
def downgraded_database():
    config = Config(toml_file=PYPROJECT_PATH)
    command.downgrade(config, "base")
    yield
    command.upgrade(config, "head")


def test_migrations_match_the_table_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), SQLModel.metadata) == []


@pytest.mark.usefixtures("downgraded_database")
def test_downgrade_leaves_no_table_or_enum_type(engine):
    assert inspect(engine).get_table_names() == ["alembic_version"]
    assert inspect(engine).get_enums() == []


@pytest.mark.usefixtures("downgraded_database")
def test_stores_a_pack_after_upgrade_downgrade_upgrade(client, run_command, publish_packs):
    run_command("migrate")
    publish_packs(build_pack())

    assert client.get("/packs").json() == [build_pack()]


def test_repeated_migrate_keeps_data(client, run_command, publish_packs):
    publish_packs(build_pack())

    run_command("migrate")

    assert client.get("/packs").json() == [build_pack()]


@pytest.mark.usefixtures("downgraded_database")
def test_publish_asks_for_migrate_on_an_empty_database(publish_packs):
    result = publish_packs(build_pack())

    assert result.stderr == "The database is not migrated: run `python -m app migrate`\n"
