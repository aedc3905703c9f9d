"""Publishes a validated pack with its media."""

from pathlib import Path

from sqlalchemy import Engine
from sqlmodel import Session

from app.database import AdvisoryLock, acquire_lock
from app.media.files import (
    CLIP,
    THUMBNAIL,
    MediaFile,
    MediaFileError,
    read_media_file,
    store_media_file,
)
from app.media.tables import MediaFileRow
from app.packs.pack_file import PackFile, PackFileError
from app.packs.queries import find_pack, get_exercise_owners, get_latest_version, save_pack


def publish_pack(
    engine: Engine, pack_file: PackFile, source_directory: Path, media_directory: Path
) -> bool:
    """Publish `pack_file` in one transaction. Return False if it was already published.

    Media is copied from `source_directory` to `media_directory` after every check and before the
    commit, so a refused pack writes nothing and a listed pack has all its files.
    """
    pack = pack_file.pack
    with Session(engine) as session, session.begin():
        # Versions must be committed in ascending order, or a client's `since` could skip one.
        acquire_lock(session, AdvisoryLock.PUBLISH)
        is_changed = find_pack(session, pack.id) != pack
        if is_changed:
            check_version(session, pack_file)
            check_exercise_owners(session, pack_file)
            save_pack(session, pack)
        media_files = register_media(session, pack_file, source_directory)
        session.flush()
        for media_file in media_files:
            store_media_file(media_directory, media_file)
    return is_changed


def check_version(session: Session, pack_file: PackFile) -> None:
    version = pack_file.pack.version
    latest_version = get_latest_version(session)
    if version <= latest_version:
        raise PackFileError(
            pack_file.path,
            f"version: a new or changed pack needs a version above {latest_version}, got {version}",
        )


def check_exercise_owners(session: Session, pack_file: PackFile) -> None:
    pack = pack_file.pack
    owners = get_exercise_owners(session, [exercise.id for exercise in pack.exercises])
    for index, exercise in enumerate(pack.exercises):
        owner = owners.get(exercise.id, pack.id)
        if owner != pack.id:
            raise PackFileError(
                pack_file.path, f"exercises.{index}.id: {exercise.id!r} belongs to pack {owner!r}"
            )


def register_media(
    session: Session, pack_file: PackFile, source_directory: Path
) -> list[MediaFile]:
    """Read the pack's clips and thumbnails, and record their digests."""
    media_files = []
    for index, media_id in enumerate(pack_file.pack.media_ids):
        for media_format in (CLIP, THUMBNAIL):
            try:
                media_file = read_media_file(source_directory, media_id, media_format)
                record_digest(session, media_file)
            except MediaFileError as error:
                raise PackFileError(pack_file.path, f"mediaIds.{index}: {error}") from error
            media_files.append(media_file)
    return media_files


def record_digest(session: Session, media_file: MediaFile) -> None:
    row = session.get(MediaFileRow, media_file.name)
    if row is None:
        session.add(MediaFileRow(name=media_file.name, sha256=media_file.sha256))
    elif row.sha256 != media_file.sha256:
        raise MediaFileError(
            f"{media_file.name} differs from the published file; new content needs a new mediaId"
        )
