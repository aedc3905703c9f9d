"""Operator commands: `python -m app --help`."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn

import typer
import uvicorn
from alembic import command
from alembic.config import Config
from psycopg.errors import UndefinedTable
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from app.database import create_database_engine
from app.main import create_api
from app.packs.pack_file import PackFileError, read_pack_file
from app.packs.publish import publish_pack
from app.settings import Settings, StorageSettings
from app.validation import format_validation_error

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"
SHUTDOWN_TIMEOUT_SECONDS = 10

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("migrate")
def migrate_database() -> None:
    """Apply pending migrations to DATABASE_URL."""
    with report_errors():
        command.upgrade(Config(toml_file=PYPROJECT_PATH), "head")


@cli.command("publish")
def publish_packs(
    pack_paths: Annotated[list[Path], typer.Argument(help="Pack files in JSON.")],
    source_directory: Annotated[
        Path, typer.Option("--media", help="Directory with <mediaId>.mp4 and <mediaId>.webp.")
    ],
) -> None:
    """Publish packs with their media in order of version, stopping at the first refusal."""
    with report_errors():
        settings = StorageSettings()
        pack_files = [read_pack_file(path) for path in pack_paths]
        engine = create_database_engine(settings.database_url)
        try:
            for file in sorted(pack_files, key=lambda file: file.pack.version):
                is_changed = publish_pack(engine, file, source_directory, settings.media_directory)
                outcome = "published" if is_changed else "unchanged"
                typer.echo(f"{file.pack.id} version {file.pack.version}: {outcome}")
        finally:
            engine.dispose()


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    worker_count: Annotated[int, typer.Option("--workers", min=1)] = 1,
) -> None:
    """Serve the API and forward feedback."""
    with report_errors():
        Settings()  # Reports an invalid setting once, before any worker starts.
    uvicorn.run(
        "app.main:create_app_from_environment",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        access_log=False,  # The access log would record IP addresses.
        ws="none",  # So would the log of refused WebSocket handshakes.
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI schema."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))


@contextmanager
def report_errors() -> Iterator[None]:
    """Turn an error that the operator can correct into one line and exit status 1."""
    try:
        yield
    except ValidationError as error:
        exit_with_error(f"Invalid settings: {format_validation_error(error, str.upper)}")
    except PackFileError as error:
        exit_with_error(f"Refused {error}")
    except OSError as error:
        exit_with_error(f"File system error: {error}")
    except DBAPIError as error:
        if isinstance(error.orig, UndefinedTable):
            exit_with_error("The database is not migrated: run `python -m app migrate`")
        exit_with_error(f"Database error: {str(error.orig).splitlines()[0]}")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)
