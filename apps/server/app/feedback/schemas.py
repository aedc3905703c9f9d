from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from app.validation import ApiModel, WithoutNul

Message = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000), WithoutNul
]


class Feedback(ApiModel):
    message: Message
    app_version: str = Field(pattern=r"^[A-Za-z0-9][A-Za-z0-9 ().+_-]{0,39}$", examples=["1.0.0"])
    platform: Literal["ios", "android", "web"]
