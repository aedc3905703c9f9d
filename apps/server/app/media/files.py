"""Reads, checks and stores clips and thumbnails."""

import re
from dataclasses import dataclass
from hashlib import sha256
from os import fsync
from pathlib import Path


@dataclass(frozen=True)
class MediaFormat:
    suffix: str
    content_type: str
    signature: re.Pattern[bytes]


CLIP = MediaFormat(".mp4", "video/mp4", re.compile(rb".{4}ftyp", re.DOTALL))
THUMBNAIL = MediaFormat(".webp", "image/webp", re.compile(rb"RIFF.{4}WEBP", re.DOTALL))


@dataclass(frozen=True)
class MediaFile:
    name: str
    content: bytes
    sha256: str


class MediaFileError(Exception):
    pass


def read_media_file(directory: Path, media_id: str, media_format: MediaFormat) -> MediaFile:
    path = directory / f"{media_id}{media_format.suffix}"
    try:
        content = path.read_bytes()
    except OSError as error:
        raise MediaFileError(f"cannot read {path}: {error.strerror}") from error
    if not media_format.signature.match(content):
        raise MediaFileError(f"{path} is not of type {media_format.content_type}")
    return MediaFile(path.name, content, sha256(content).hexdigest())


def store_media_file(directory: Path, file: MediaFile) -> None:
    """Write `file` atomically. An identical file keeps its modification time, hence its ETag."""
    path = directory / file.name
    if path.exists() and path.read_bytes() == file.content:
        return
    directory.mkdir(parents=True, exist_ok=True)
    temporary_path = directory / f"{file.name}.tmp"
    with temporary_path.open("wb") as output:
        output.write(file.content)
        output.flush()
        fsync(output.fileno())
    temporary_path.replace(path)
