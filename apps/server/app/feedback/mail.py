"""Builds the mail for a feedback row and sends it by SMTP."""

import ssl
from email.message import EmailMessage
from smtplib import SMTP, SMTP_SSL

from app.feedback.tables import FeedbackRow
from app.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


def send_feedback_mail(settings: Settings, feedback: FeedbackRow) -> None:
    # smtplib verifies the certificate and host name only if it is given a context.
    tls_context = ssl.create_default_context()
    with connect_smtp(settings, tls_context) as smtp:
        if settings.smtp_security == "starttls":
            smtp.starttls(context=tls_context)
        if settings.smtp_username and settings.smtp_password:
            smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        smtp.send_message(build_mail(settings, feedback))


def connect_smtp(settings: Settings, tls_context: ssl.SSLContext) -> SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        return SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
    return SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def build_mail(settings: Settings, feedback: FeedbackRow) -> EmailMessage:
    """Put request data in the body only: EmailMessage does not prevent all header injection."""
    sender_domain = settings.feedback_sender.partition("@")[2]
    mail = EmailMessage()
    mail["From"] = settings.feedback_sender
    mail["To"] = settings.feedback_recipient
    mail["Subject"] = f"Pipstep feedback {feedback.id.hex[:8]}"
    mail["Date"] = feedback.created_at
    # The same on every attempt, so a mailbox can discard a duplicate delivery.
    mail["Message-ID"] = f"<{feedback.id}@{sender_domain}>"
    mail.set_content(
        f"App version: {feedback.app_version}\nPlatform: {feedback.platform}\n\n{feedback.message}",
        # In any other encoding, smtplib prefixes ">" to a line that starts with "From ".
        cte="base64",
    )
    return mail
