import socket
import ssl
from contextlib import contextmanager

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message
from aiosmtpd.smtp import AuthResult

from tests.support.database import count_rows
from tests.support.network import find_free_port
from tickerlight.accounts.mailer import Email, MailDeliveryError, SmtpMailer, SmtpSettings
from tickerlight.accounts.models import SignInCode

EMAIL = Email(to="investor@example.com", subject="Your code", body="123456")


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.emails = []

    def handle_message(self, message):
        self.emails.append(Email(message["To"], message["Subject"], message.get_payload().strip()))


@contextmanager
def run_smtp_server(**options):
    server = Controller(RecordingHandler(), "127.0.0.1", find_free_port(), **options)
    server.start()
    try:
        yield server
    finally:
        server.stop()


def create_mailer(port, **settings):
    return SmtpMailer(
        SmtpSettings(smtp_host="127.0.0.1", smtp_port=port, smtp_sender="a@example.com", **settings)
    )


def create_server_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_context(monkeypatch, tmp_path):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))
    return create_server_context(authority)


@pytest.fixture
def mailer():
    """A mailer whose server accepts connections and never responds."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield create_mailer(listener.getsockname()[1], smtp_timeout_seconds=0.05)


def test_email_is_delivered_over_starttls(trusted_context):
    with run_smtp_server(tls_context=trusted_context, require_starttls=True) as server:
        create_mailer(server.port).send_email(EMAIL)

    assert server.handler.emails == [EMAIL]


def test_email_is_delivered_over_implicit_tls(trusted_context):
    with run_smtp_server(ssl_context=trusted_context) as server:
        create_mailer(server.port, smtp_tls_mode="implicit").send_email(EMAIL)

    assert server.handler.emails == [EMAIL]


def test_mailer_authenticates_with_its_credentials(trusted_context):
    def check_credentials(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"user", b"password"), handled=False)

    with run_smtp_server(
        tls_context=trusted_context, auth_required=True, authenticator=check_credentials
    ) as server:
        create_mailer(server.port, smtp_username="user", smtp_password="password").send_email(EMAIL)

    assert server.handler.emails == [EMAIL]


def test_server_without_tls_is_refused():
    with run_smtp_server() as server, pytest.raises(MailDeliveryError):
        create_mailer(server.port).send_email(EMAIL)


def test_server_with_an_untrusted_certificate_is_refused():
    untrusted_context = create_server_context(trustme.CA())

    with run_smtp_server(tls_context=untrusted_context) as server, pytest.raises(MailDeliveryError):
        create_mailer(server.port).send_email(EMAIL)


def test_unresponsive_server_is_reported_as_unavailable(anonymous_client):
    response = anonymous_client.post("/auth/email/start", json={"email": EMAIL.to})

    assert response.status_code == 503


def test_undelivered_code_is_discarded(anonymous_client, session):
    anonymous_client.post("/auth/email/start", json={"email": EMAIL.to})

    assert count_rows(session, SignInCode) == 0
