"""Route dependencies on the objects that `create_app` builds."""

import asyncio
from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from sqlalchemy import Engine
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from app.database import POOL_TIMEOUT_SECONDS
from app.settings import Settings


async def get_engine(request: Request) -> Engine:
    return cast(Engine, request.app.state.engine)


async def get_settings(request: Request) -> Settings:
    return cast(Settings, request.app.state.settings)


async def limit_database_concurrency(request: Request) -> AsyncIterator[None]:
    """Queue for the database on the event loop instead of in a worker thread.

    Otherwise requests to an unresponsive database would occupy the threads that media needs.
    """
    semaphore: asyncio.Semaphore = request.app.state.database_semaphore
    try:
        async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError as error:
        raise PoolTimeoutError(f"no free connection within {POOL_TIMEOUT_SECONDS} s") from error
    try:
        yield
    finally:
        semaphore.release()


# Handlers open their own Session. A `yield` dependency would hold its connection while it waits
# for a worker thread, which deadlocks once requests outnumber threads.
EngineDependency = Annotated[Engine, Depends(get_engine)]
SettingsDependency = Annotated[Settings, Depends(get_settings)]
