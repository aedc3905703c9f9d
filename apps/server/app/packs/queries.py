"""Reads and writes of packs."""

from itertools import groupby

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, func, select, update

from app.packs.schemas import Pack
from app.packs.tables import ExerciseRow, PackRow


def get_latest_version(session: Session) -> int:
    """Return the highest published version, or 0 if there is no pack."""
    return session.exec(select(func.max(PackRow.version))).one() or 0


def get_packs_since(session: Session, since: int) -> list[Pack]:
    return _select_packs(session, col(PackRow.version) > since)


def find_pack(session: Session, pack_id: str) -> Pack | None:
    packs = _select_packs(session, col(PackRow.id) == pack_id)
    return packs[0] if packs else None


def get_exercise_owners(session: Session, exercise_ids: list[str]) -> dict[str, str]:
    """Map each of `exercise_ids` that is stored, retired or not, to its pack id."""
    statement = select(ExerciseRow.id, ExerciseRow.pack_id).where(
        col(ExerciseRow.id).in_(exercise_ids)
    )
    return dict(session.exec(statement).all())


def save_pack(session: Session, pack: Pack) -> None:
    """Insert or update `pack`, and retire the exercises that it no longer lists."""
    session.merge(PackRow.model_validate(pack))
    session.exec(
        update(ExerciseRow).where(col(ExerciseRow.pack_id) == pack.id).values(is_retired=True)
    )
    for index, exercise in enumerate(pack.exercises):
        session.merge(
            ExerciseRow.model_validate(exercise, update={"sort_index": index, "is_retired": False})
        )


def _select_packs(session: Session, condition: ColumnElement[bool]) -> list[Pack]:
    # One statement reads one snapshot, so a concurrent publish cannot mix two versions of a pack.
    rows = session.exec(
        select(PackRow, ExerciseRow)
        .join(ExerciseRow)
        .where(condition, col(ExerciseRow.is_retired).is_(False))
        .order_by(col(PackRow.version), col(ExerciseRow.sort_index))
    )
    packs = []
    for pack_row, group in groupby(rows, key=lambda row: row[0]):
        exercises = [exercise_row.model_dump() for _, exercise_row in group]
        fields = {**pack_row.model_dump(), "exercises": exercises}
        packs.append(Pack.model_validate(fields, by_name=True))
    return packs
