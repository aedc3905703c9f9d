"""The application factory."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from app.database import POOL_SIZE, create_database_engine
from app.dependencies import limit_database_concurrency
from app.errors import handle_database_outage, handle_validation_error
from app.feedback.forwarder import run_forwarder
from app.feedback.router import router as feedback_router
from app.health import router as health_router
from app.media.router import router as media_router
from app.packs.cache import PackListCache
from app.packs.router import router as packs_router
from app.settings import Settings

MAX_BODY_BYTES = 64_000


def create_api() -> FastAPI:
    """Create the routes and error handlers alone, which is enough to export the OpenAPI schema."""
    api = FastAPI(
        title="Pipstep API",
        version="1.0.0",
        openapi_url=None,
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        exception_handlers={
            RequestValidationError: handle_validation_error,
            OperationalError: handle_database_outage,
            PoolTimeoutError: handle_database_outage,
        },
    )
    database_dependencies = [Depends(limit_database_concurrency, scope="function")]
    api.include_router(packs_router, dependencies=database_dependencies)
    api.include_router(media_router)
    api.include_router(feedback_router, dependencies=database_dependencies)
    api.include_router(health_router, dependencies=database_dependencies)
    return api


def create_app(settings: Settings) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url)
    app.state.database_semaphore = asyncio.Semaphore(POOL_SIZE)
    app.state.pack_list_cache = PackListCache(app.state.engine)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["GET", "HEAD", "POST"],
        )
    return app


def create_app_from_environment() -> FastAPI:
    """The factory that each Uvicorn worker calls."""
    return create_app(Settings())


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    with run_forwarder(app.state.engine, app.state.settings):
        yield
    app.state.engine.dispose()
