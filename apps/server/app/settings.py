"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import Field, SecretStr, StringConstraints, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url

MailAddress = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._+'-]+@[A-Za-z0-9.-]+$")]


class DatabaseSettings(BaseSettings):
    """What `migrate` needs."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)

    @field_validator("database_url")
    @classmethod
    def check_url_syntax(cls, value: str) -> str:
        try:
            make_url(value)
        except ValueError as error:
            raise ValueError("expected postgresql://user:password@host:port/database") from error
        return value


class StorageSettings(DatabaseSettings):
    """What `publish` needs."""

    media_directory: Path


class Settings(StorageSettings):
    """What `serve` needs."""

    cors_origins: Annotated[list[str], NoDecode] = []

    feedback_sender: MailAddress
    feedback_recipient: MailAddress
    feedback_hourly_limit: int = Field(default=100, ge=1)
    feedback_poll_seconds: float = Field(default=5, gt=0)

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @model_validator(mode="after")
    def check_smtp_login(self) -> Self:
        if self.smtp_security == "none":
            if self.smtp_username or self.smtp_password:
                raise ValueError("SMTP_SECURITY=none would send the SMTP login unencrypted")
        elif not (self.smtp_username and self.smtp_password):
            raise ValueError(
                f"SMTP_SECURITY={self.smtp_security} requires SMTP_USERNAME and SMTP_PASSWORD"
            )
        return self
