"""Outgoing e-mail."""

import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Protocol

from flask import current_app
from pydantic import SecretStr

from tickerlight.core.settings import EnvironmentSettings


@dataclass(frozen=True)
class Email:
    to: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class Mailer(Protocol):
    def send_email(self, email: Email) -> None:
        """Send `email`, or raise MailDeliveryError."""


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_tls_mode: Literal["starttls", "implicit"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str
    smtp_timeout_seconds: float = 10


class SmtpMailer:
    """Sends over TLS with a verified certificate, and never in plain text."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    def send_email(self, email: Email) -> None:
        settings = self._settings
        try:
            with self._open_connection() as smtp:
                if settings.smtp_tls_mode == "starttls":
                    smtp.starttls(context=self._tls_context)
                if settings.smtp_username:
                    smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
                smtp.send_message(self._build_message(email))
        except OSError as error:
            # The text of an SMTP error can quote the recipient, so only its type is reported.
            raise MailDeliveryError(
                f"SMTP delivery failed: host={settings.smtp_host}, error={type(error).__name__}"
            ) from None

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        timeout = self._settings.smtp_timeout_seconds
        if self._settings.smtp_tls_mode == "implicit":
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=timeout)

    def _build_message(self, email: Email) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.smtp_sender
        message["To"] = email.to
        message["Subject"] = email.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.smtp_host)
        message.set_content(email.body)
        return message


def get_mailer() -> Mailer:
    mailer: Mailer = current_app.extensions["services"].mailer
    return mailer
