"""Validation that the features share: the base model, field types and error text."""

from collections.abc import Callable
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints, ValidationError
from pydantic.alias_generators import to_camel

ID_PATTERN = r"^[A-Za-z0-9_-]{1,64}$"
MAX_INT32 = 2**31 - 1


def reject_nul(value: str) -> str:
    """PostgreSQL cannot store U+0000 in a text column."""
    if "\0" in value:
        raise ValueError("must not contain U+0000")
    return value


Identifier = Annotated[str, StringConstraints(pattern=ID_PATTERN)]
WithoutNul = AfterValidator(reject_nul)


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, serialize_by_alias=True)


class ErrorResponse(ApiModel):
    detail: str


def format_validation_error(
    error: ValidationError, format_field: Callable[[str], str] = str
) -> str:
    """Describe `error` in one line, as in `exercises.0.base: Field required; …`."""
    descriptions = []
    for item in error.errors():
        field = format_field(".".join(str(part) for part in item["loc"]))
        message = item["msg"].removeprefix("Value error, ")
        descriptions.append(f"{field}: {message}" if field else message)
    return "; ".join(descriptions)
