"""Media routes. They read only the file system, so they work during a database outage."""

import mimetypes
from typing import Annotated, Any

from fastapi import APIRouter, Path, Request, Response
from fastapi.staticfiles import StaticFiles

from app.dependencies import SettingsDependency
from app.media.files import CLIP, THUMBNAIL, MediaFormat
from app.settings import Settings
from app.validation import ID_PATTERN, ErrorResponse

# Python knows this type only from 3.13.
mimetypes.add_type(THUMBNAIL.content_type, THUMBNAIL.suffix)

router = APIRouter(prefix="/media", tags=["media"], default_response_class=Response)

MediaId = Annotated[str, Path(alias="mediaId", pattern=ID_PATTERN)]


def describe_responses(media_format: MediaFormat) -> dict[int | str, dict[str, Any]]:
    content = {media_format.content_type: {"schema": {"type": "string", "format": "binary"}}}
    return {
        200: {"content": content},
        206: {"content": content},
        304: {"description": "Not Modified"},
        404: {"model": ErrorResponse},
    }


@router.head("/{mediaId}", include_in_schema=False)
@router.get("/{mediaId}", responses=describe_responses(CLIP))
async def get_clip(media_id: MediaId, request: Request, settings: SettingsDependency) -> Response:
    """Get a demo clip. Supports HEAD, Range and If-None-Match."""
    return await serve_file(f"{media_id}{CLIP.suffix}", request, settings)


@router.head("/{mediaId}/thumb", include_in_schema=False)
@router.get("/{mediaId}/thumb", responses=describe_responses(THUMBNAIL))
async def get_thumbnail(
    media_id: MediaId, request: Request, settings: SettingsDependency
) -> Response:
    """Get a clip's thumbnail. Supports HEAD, Range and If-None-Match."""
    return await serve_file(f"{media_id}{THUMBNAIL.suffix}", request, settings)


async def serve_file(file_name: str, request: Request, settings: Settings) -> Response:
    # Unlike FileResponse, StaticFiles answers 304 and 404.
    static_files = StaticFiles(directory=settings.media_directory, check_dir=False)
    response = await static_files.get_response(file_name, request.scope)
    response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
    return response
