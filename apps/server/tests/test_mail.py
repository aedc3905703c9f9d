import ssl
import subprocess
from datetime import UTC, datetime
from smtplib import SMTPNotSupportedError
from uuid import UUID

import pytest

from app.feedback.mail import send_feedback_mail
from app.feedback.tables import FeedbackRow
from app.settings import Settings


def build_row(message="More yoga"):
    return FeedbackRow(
        id=UUID("12345678-0000-4000-8000-000000000000"),
        message=message,
        app_version="1.2.3",
        platform="ios",
        created_at=datetime(2030, 1, 1, tzinfo=UTC),
    )


def build_login_settings(security):
    return Settings(smtp_security=security, smtp_username="username", smtp_password="password")


@pytest.fixture
def enable_tls(smtp_server, tmp_path, monkeypatch):
    """Gives the SMTP server a new self-signed certificate."""

    def enable_tls(security, subject_name="IP:127.0.0.1", is_trusted=True):
        command = (
            "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=test -keyout key.pem "
            f"-out certificate.pem -addext subjectAltName={subject_name}"
        )
        subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
        smtp_server.security = security
        smtp_server.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        smtp_server.tls_context.load_cert_chain(tmp_path / "certificate.pem", tmp_path / "key.pem")
        if is_trusted:
            monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "certificate.pem"))

    return enable_tls


def test_puts_request_data_in_the_body(smtp_server):
    send_feedback_mail(Settings(), build_row("More yoga"))

    assert (
        smtp_server.messages[0].get_content() == "App version: 1.2.3\nPlatform: ios\n\nMore yoga\n"
    )


@pytest.mark.parametrize(
    "message", ["Hi\r\nBcc: other@pipstep.test", "=?utf-8?q?Hi=0ABcc:_other@pipstep.test?="]
)
def test_puts_no_request_data_in_a_header(smtp_server, message):
    send_feedback_mail(Settings(), build_row(message))

    assert dict(smtp_server.messages[0]) == {
        "From": "feedback@pipstep.test",
        "To": "developer@pipstep.test",
        "Subject": "Pipstep feedback 12345678",
        "Date": "Tue, 01 Jan 2030 00:00:00 +0000",
        "Message-ID": "<12345678-0000-4000-8000-000000000000@pipstep.test>",
        "Content-Type": 'text/plain; charset="utf-8"',
        "Content-Transfer-Encoding": "base64",
        "MIME-Version": "1.0",
    }


@pytest.mark.parametrize(
    "message",
    ["Übung 🎲 " * 200, "a\n.\nQUIT\nb", "<b>a</b> =41", "From now on"],
    ids=["long-line", "smtp-terminator", "markup", "mbox-separator"],
)
def test_delivers_the_message_verbatim(smtp_server, message):
    send_feedback_mail(Settings(), build_row(message))

    assert smtp_server.messages[0].get_content().endswith(f"\n\n{message}\n")


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_logs_in_and_sends_over_tls(smtp_server, enable_tls, security):
    enable_tls(security)

    send_feedback_mail(build_login_settings(security), build_row())

    assert (smtp_server.logins, len(smtp_server.messages)) == ([("username", "password")], 1)


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_rejects_an_untrusted_certificate(enable_tls, security):
    enable_tls(security, is_trusted=False)

    with pytest.raises(ssl.SSLCertVerificationError, match=r"self.signed"):
        send_feedback_mail(build_login_settings(security), build_row())


@pytest.mark.parametrize("security", ["starttls", "tls"])
def test_rejects_the_certificate_of_another_host(enable_tls, security):
    enable_tls(security, subject_name="DNS:other.test")

    with pytest.raises(ssl.SSLCertVerificationError, match="mismatch"):
        send_feedback_mail(build_login_settings(security), build_row())


def test_sends_no_login_to_a_server_without_starttls(smtp_server):
    with pytest.raises(SMTPNotSupportedError):
        send_feedback_mail(build_login_settings("starttls"), build_row())

    assert smtp_server.logins == []
