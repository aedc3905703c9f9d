from sqlalchemy import ARRAY, Column, String
from sqlmodel import Field, SQLModel


class PackRow(SQLModel, table=True):
    __tablename__ = "pack"

    id: str = Field(primary_key=True)
    name: str
    version: int = Field(unique=True)
    premium: bool
    media_ids: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))


class ExerciseRow(SQLModel, table=True):
    __tablename__ = "exercise"

    id: str = Field(primary_key=True)
    pack_id: str = Field(foreign_key="pack.id", index=True)
    sort_index: int
    # A retired exercise keeps its row, so that no other pack can reuse an id in users' history.
    is_retired: bool
    name: str
    category: str
    difficulty: int
    kind: str
    base: int
    step: int
    instructions: str
    media_id: str
    premium: bool
    posture: str
    has_jumping: bool
    has_knee_load: bool
    has_wrist_load: bool
    is_unilateral: bool
