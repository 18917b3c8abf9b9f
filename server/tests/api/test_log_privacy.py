"""Logs hold no token, code, address or question, whether a request succeeds or fails."""

import logging
import re
from contextlib import contextmanager
from dataclasses import replace
from unittest.mock import patch

import pytest
from sqlalchemy import text

from tests.support.accounts import create_client
from tests.support.api import SAMPLE_REQUESTS, send_request
from tests.support.assistant import post_question
from tests.support.threads import create_device, create_thread, post_message
from tickerlight.core.logs import redact_logged_exceptions
from tickerlight.notifications.tasks import deliver_pending_pushes

SECRET = "zebrafish"
EMAIL = f"{SECRET}@example.com"
QUESTION = f"Is {SECRET} farming profitable?"


@pytest.fixture(autouse=True)
def production_logging(caplog):
    record_factory = logging.getLogRecordFactory()
    redact_logged_exceptions()
    with caplog.at_level(logging.INFO):
        yield
    logging.setLogRecordFactory(record_factory)


@contextmanager
def reject_inserts(session, table_name):
    """PostgreSQL's error message then quotes every column of the rejected row."""
    session.execute(text(f"ALTER TABLE {table_name} ADD CONSTRAINT reject CHECK (false) NOT VALID"))
    session.commit()
    try:
        yield
    finally:
        session.execute(text(f"ALTER TABLE {table_name} DROP CONSTRAINT reject"))
        session.commit()


def test_sign_in_and_use_log_no_private_text(app, session, user, anonymous_client, mailer, caplog):
    anonymous_client.post("/auth/email/start", json={"email": user.email})
    code = re.search(r"\d{6}", mailer.outbox.read_items()[0]["body"])[0]
    credentials = {"email": user.email, "code": code}
    token = anonymous_client.post("/auth/email/verify", json=credentials).json["token"]
    client = create_client(app, token)

    post_question(client, create_thread(session, user), QUESTION)
    client.get("/symbols", query_string={"query": SECRET})

    assert "POST /chat 200" in caplog.text
    assert [value for value in (user.email, code, token, SECRET) if value in caplog.text] == []


def test_refused_requests_log_no_private_text(app, client, caplog):
    responses = [
        create_client(app, SECRET).get("/account"),
        client.get(f"/{SECRET}"),
        client.post("/auth/email/verify", json={"email": EMAIL, "code": SECRET}),
    ]

    assert [response.status_code for response in responses] == [401, 404, 422]
    assert SECRET not in caplog.text


@pytest.mark.parametrize(
    ("table_name", "label", "private_fields"),
    [
        ("sign_in_codes", "POST /auth/email/start", {"email": EMAIL}),
        ("devices", "PUT /devices", {"pushToken": SECRET}),
        ("messages", "POST /chat", {"text": QUESTION}),
    ],
)
def test_failed_request_logs_the_exception_type_but_not_its_message(
    app, session, route_client, caplog, table_name, label, private_fields
):
    app.testing = False
    sample = SAMPLE_REQUESTS[label]

    with reject_inserts(session, table_name):
        response = send_request(route_client, replace(sample, body=sample.body | private_fields))

    assert response.status_code == 500
    assert "Caused by psycopg.errors.CheckViolation" in caplog.text
    assert SECRET not in caplog.text


def test_failed_task_logs_the_exception_type_but_not_its_message(
    session, user, push_sender, caplog
):
    create_device(session, user)
    post_message(session, user)

    with patch.object(push_sender, "send_pushes", side_effect=KeyError(SECRET)):
        deliver_pending_pushes.apply()

    assert "builtins.KeyError" in caplog.text
    assert SECRET not in caplog.text
