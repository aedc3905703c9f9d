"""Reads and validates a pack file."""

import json
from dataclasses import dataclass
from pathlib import Path

from pydantic import ValidationError

from app.packs.schemas import Pack
from app.validation import format_validation_error


class PackFileError(Exception):
    """The pack file at `path` cannot be published."""

    def __init__(self, path: Path, reason: str) -> None:
        super().__init__(f"{path}: {reason}")


@dataclass(frozen=True)
class PackFile:
    path: Path
    pack: Pack


def read_pack_file(path: Path) -> PackFile:
    try:
        document = json.loads(path.read_bytes())
    except OSError as error:
        raise PackFileError(path, f"cannot read the file: {error.strerror}") from error
    except ValueError as error:
        raise PackFileError(path, f"invalid JSON: {error}") from error
    try:
        return PackFile(path, Pack.model_validate(document, strict=True, extra="forbid"))
    except ValidationError as error:
        raise PackFileError(path, format_validation_error(error)) from error
