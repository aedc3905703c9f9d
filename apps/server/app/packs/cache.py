"""A per-worker cache of serialized `GET /packs` bodies."""

from dataclasses import dataclass
from functools import lru_cache
from hashlib import sha256

from pydantic import TypeAdapter
from sqlalchemy import Engine
from sqlmodel import Session

from app.packs.queries import get_latest_version, get_packs_since
from app.packs.schemas import Pack

# The cache is bounded because the client chooses `since`.
MAX_ENTRY_COUNT = 32

pack_list_adapter = TypeAdapter(list[Pack])


@dataclass(frozen=True)
class SerializedPackList:
    body: bytes
    etag: str


class PackListCache:
    """Every publish raises the latest version, so keying on it invalidates all workers' caches."""

    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        self._serialize_cached = lru_cache(MAX_ENTRY_COUNT)(self._serialize_packs)

    def get_pack_list(self, since: int) -> SerializedPackList:
        with Session(self._engine) as session:
            latest_version = get_latest_version(session)
        return self._serialize_cached(min(since, latest_version), latest_version)

    def _serialize_packs(self, since: int, _latest_version: int) -> SerializedPackList:
        with Session(self._engine) as session:
            body = pack_list_adapter.dump_json(get_packs_since(session, since))
        return SerializedPackList(body, etag=f'"{sha256(body).hexdigest()}"')
