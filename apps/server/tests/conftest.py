"""Tests run in a disposable database on the PostgreSQL server that DATABASE_URL names."""

import json
from threading import Thread
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url
from sqlmodel import Session, SQLModel, select
from typer.testing import CliRunner

from app.cli import cli
from app.database import create_database_engine
from app.feedback.tables import FeedbackRow
from app.main import create_app
from app.settings import DatabaseSettings, Settings
from tests.builders import CLIP_CONTENT, THUMBNAIL_CONTENT
from tests.fake_smtp import FakeSmtpServer


@pytest.fixture(scope="session")
def admin_connection():
    engine = create_database_engine(
        make_url(DatabaseSettings().database_url).set(database="postgres")
    )
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        yield connection
    engine.dispose()


@pytest.fixture(scope="session")
def database_name(admin_connection):
    name = f"pipstep_test_{uuid4().hex}"
    admin_connection.exec_driver_sql(f"CREATE DATABASE {name}")
    yield name
    admin_connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(scope="session")
def database_url(admin_connection, database_name):
    url = admin_connection.engine.url.set(database=database_name).render_as_string(
        hide_password=False
    )
    result = CliRunner().invoke(cli, ["migrate"], env={"DATABASE_URL": url})
    assert result.exit_code == 0, result.output
    return url


@pytest.fixture
def engine(database_url):
    """An engine on the migrated database, with empty tables."""
    engine = create_database_engine(database_url)
    with engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())
    yield engine
    engine.dispose()


@pytest.fixture
def smtp_server():
    with FakeSmtpServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "published"


@pytest.fixture(autouse=True)
def environment(monkeypatch, engine, database_url, media_directory, smtp_server):
    """Replaces every setting, so that no test reaches the developer's database or mail server."""
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(media_directory))
    monkeypatch.setenv("FEEDBACK_SENDER", "feedback@pipstep.test")
    monkeypatch.setenv("FEEDBACK_RECIPIENT", "developer@pipstep.test")
    monkeypatch.setenv("FEEDBACK_POLL_SECONDS", "0.01")
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_PORT", str(smtp_server.port))
    monkeypatch.setenv("SMTP_SECURITY", "none")


@pytest.fixture
def create_client():
    """Creates a client with overridden settings. The forwarder runs only in `with client:`."""
    apps = []

    def create_client(**overrides):
        apps.append(create_app(Settings(**overrides)))
        return TestClient(apps[-1])

    yield create_client
    for app in apps:
        app.state.engine.dispose()


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def read_outbox(engine):
    def read_outbox():
        with Session(engine) as session:
            return session.exec(select(FeedbackRow).order_by(FeedbackRow.created_at)).all()

    return read_outbox


@pytest.fixture
def source_directory(tmp_path, monkeypatch):
    """The working directory, with the media of `squat-v1`."""
    directory = tmp_path / "source"
    directory.mkdir()
    (directory / "squat-v1.mp4").write_bytes(CLIP_CONTENT)
    (directory / "squat-v1.webp").write_bytes(THUMBNAIL_CONTENT)
    monkeypatch.chdir(directory)
    return directory


@pytest.fixture
def run_command():
    return lambda *arguments: CliRunner().invoke(cli, arguments, catch_exceptions=False)


@pytest.fixture
def publish_packs(run_command, source_directory):
    """Writes each pack to `<id>.json` and runs the publish command on those files."""

    def publish_packs(*packs):
        documents = {f"{pack['id']}.json": json.dumps(pack) for pack in packs}
        for file_name, document in documents.items():
            (source_directory / file_name).write_text(document)
        return run_command("publish", "--media", ".", *documents)

    return publish_packs
