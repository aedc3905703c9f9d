"""Route parameters for the objects that `create_app` builds."""

from typing import Annotated, cast

from fastapi import Depends, Request
from sqlalchemy import Engine

from app.settings import Settings


async def get_engine(request: Request) -> Engine:
    return cast(Engine, request.app.state.engine)


async def get_settings(request: Request) -> Settings:
    return cast(Settings, request.app.state.settings)


# Handlers open their own Session. A `yield` dependency would hold its connection while it waits
# for a worker thread, which deadlocks once requests outnumber threads.
EngineDependency = Annotated[Engine, Depends(get_engine)]
SettingsDependency = Annotated[Settings, Depends(get_settings)]
