from typing import Annotated

from fastapi import APIRouter, Query, Request, Response, status

from app.packs.cache import PackListCache
from app.packs.schemas import Pack
from app.validation import MAX_INT32, ErrorResponse

router = APIRouter(tags=["packs"])


@router.get(
    "/packs",
    response_model=list[Pack],
    responses={304: {"description": "Not Modified"}, 503: {"model": ErrorResponse}},
)
def list_packs(request: Request, since: Annotated[int, Query(ge=0, le=MAX_INT32)] = 0) -> Response:
    """List the packs whose version is greater than `since`, in ascending order of version."""
    cache: PackListCache = request.app.state.pack_list_cache
    pack_list = cache.get_pack_list(since)
    headers = {"ETag": pack_list.etag, "Cache-Control": "no-cache"}
    if pack_list.etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    return Response(pack_list.body, media_type="application/json", headers=headers)
