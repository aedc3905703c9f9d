"""The PostgreSQL engine and advisory locks."""

from enum import IntEnum

from sqlalchemy import URL, Engine, make_url
from sqlmodel import Session, create_engine, func, select

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 5
NETWORK_TIMEOUT_SECONDS = 2


class AdvisoryLock(IntEnum):
    PUBLISH = 1
    FEEDBACK_LIMIT = 2


def create_database_engine(database_url: str | URL) -> Engine:
    """Create an engine that fails quickly during an outage and reconnects after it."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={
            "connect_timeout": NETWORK_TIMEOUT_SECONDS,
            "tcp_user_timeout": NETWORK_TIMEOUT_SECONDS * 1000,
        },
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Keeps feedback text out of logged exceptions.
        hide_parameters=True,
    )


def acquire_lock(session: Session, lock: AdvisoryLock) -> None:
    """Block until `lock` is free, then hold it until the transaction ends."""
    session.exec(select(func.pg_advisory_xact_lock(lock.value)))
