"""Creates and drops databases. It uses the server's driver, so both read DATABASE_URL alike."""

import sys
from uuid import uuid4

import typer
from pydantic import ValidationError
from sqlalchemy import URL, make_url
from sqlalchemy.exc import DBAPIError, OperationalError

from app.database import create_database_engine
from app.settings import DatabaseSettings
from app.validation import format_validation_error

DISPOSABLE_PREFIX = "pipstep_test_"

cli = typer.Typer(pretty_exceptions_enable=False)


@cli.command("create")
def create_database() -> None:
    """Create the database in DATABASE_URL unless it exists."""
    try:
        create_database_engine(get_url()).connect().close()
    except OperationalError:
        execute_on_database("CREATE DATABASE {}", get_url())


@cli.command("create-disposable")
def create_disposable_database() -> None:
    """Create a database with a unique name on DATABASE_URL's server, and print its URL."""
    url = get_url().set(database=f"{DISPOSABLE_PREFIX}{uuid4().hex}")
    execute_on_database("CREATE DATABASE {}", url)
    print(url.render_as_string(hide_password=False))


@cli.command("drop-disposable")
def drop_disposable_database() -> None:
    """Drop the database in DATABASE_URL, which `create-disposable` must have created."""
    url = get_url()
    if not str(url.database).startswith(DISPOSABLE_PREFIX):
        sys.exit(f"database name must start with {DISPOSABLE_PREFIX}, got {url.database}")
    execute_on_database("DROP DATABASE IF EXISTS {} WITH (FORCE)", url)


def get_url() -> URL:
    return make_url(DatabaseSettings().database_url)


def execute_on_database(template: str, url: URL) -> None:
    """Run `template` from the maintenance database, with the name in `url` in place of `{}`."""
    if not url.database:
        sys.exit("DATABASE_URL has no database name")
    engine = create_database_engine(url.set(database="postgres"))
    name = engine.dialect.identifier_preparer.quote_identifier(url.database)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.exec_driver_sql(template.format(name))


if __name__ == "__main__":
    try:
        cli()
    except ValidationError as error:
        sys.exit(format_validation_error(error, str.upper))
    except DBAPIError as error:
        sys.exit(str(error.orig).splitlines()[0])
