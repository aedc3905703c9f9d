import pytest
from pydantic import ValidationError

from app.settings import Settings


def test_requires_starttls_and_a_login_by_default(monkeypatch):
    monkeypatch.delenv("SMTP_SECURITY")

    with pytest.raises(ValidationError, match="SMTP_SECURITY=starttls requires SMTP_USERNAME"):
        Settings()


def test_rejects_a_login_without_tls():
    with pytest.raises(ValidationError, match="unencrypted"):
        Settings(smtp_security="none", smtp_username="username", smtp_password="password")


def test_splits_cors_origins_at_commas(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.test, https://b.test")

    assert Settings().cors_origins == ["https://a.test", "https://b.test"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("database_url", "sqlite:///pipstep.db"),
        ("database_url", "postgresql://localhost:port/pipstep"),
        ("feedback_recipient", "developer"),
        ("feedback_sender", "feedback@pipstep.test\n"),
        ("feedback_hourly_limit", 0),
        ("smtp_port", 65536),
    ],
)
def test_names_an_invalid_setting(name, value):
    with pytest.raises(ValidationError, match=name):
        Settings(**{name: value})
