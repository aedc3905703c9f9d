"""Exception handlers."""

import logging

from fastapi import Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

logger = logging.getLogger(__name__)


async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
    """Omit the input: FastAPI's default handler echoes it and fails on NaN or a lone surrogate."""
    detail = [{key: item[key] for key in ("loc", "msg", "type")} for item in error.errors()]
    return JSONResponse({"detail": detail}, status.HTTP_422_UNPROCESSABLE_CONTENT)


async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
    logger.warning("Database unavailable: %s", error)
    return JSONResponse({"detail": "Database unavailable"}, status.HTTP_503_SERVICE_UNAVAILABLE)
