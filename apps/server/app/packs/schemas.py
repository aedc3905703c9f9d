"""The shape of a pack, both in a pack file and in the API."""

from typing import Annotated, Literal, Self

from pydantic import Field, StringConstraints, model_validator

from app.validation import MAX_INT32, ApiModel, Identifier, WithoutNul

MAX_EXERCISE_COUNT = 500

Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60), WithoutNul
]
Instructions = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=400), WithoutNul
]


class Exercise(ApiModel):
    id: Identifier
    name: Name
    category: Literal["fullBodyCore", "legsGlutes", "cardioHiit", "mobilityYoga"]
    difficulty: int = Field(ge=1, le=3)
    kind: Literal["reps", "timed"]
    base: int = Field(ge=1, le=600, description="Reps or seconds for a roll of 1.")
    step: int = Field(ge=0, le=120, description="Reps or seconds added by each further pip.")
    instructions: Instructions
    media_id: Identifier
    pack_id: Identifier
    premium: bool
    posture: Literal["standing", "floor"]
    has_jumping: bool
    has_knee_load: bool
    has_wrist_load: bool
    is_unilateral: bool


class Pack(ApiModel):
    id: Identifier
    name: Name
    version: int = Field(
        ge=1, le=MAX_INT32, description="One increasing sequence across all packs."
    )
    premium: bool
    exercises: list[Exercise] = Field(min_length=1, max_length=MAX_EXERCISE_COUNT)
    media_ids: list[Identifier] = Field(max_length=MAX_EXERCISE_COUNT)

    @model_validator(mode="after")
    def check_exercise_references(self) -> Self:
        seen_ids: set[str] = set()
        for index, exercise in enumerate(self.exercises):
            location = f"exercises.{index}"
            if exercise.id in seen_ids:
                raise ValueError(f"{location}.id: duplicate id {exercise.id!r}")
            if exercise.pack_id != self.id:
                raise ValueError(
                    f"{location}.packId: expected {self.id!r}, got {exercise.pack_id!r}"
                )
            if exercise.media_id not in self.media_ids:
                raise ValueError(f"{location}.mediaId: {exercise.media_id!r} is not in mediaIds")
            seen_ids.add(exercise.id)
        return self
