import re

import pytest
from sqlalchemy import select

from tests.support.accounts import create_client
from tests.support.database import run_concurrently
from tickerlight.accounts.models import SignInCode

EMAIL = "investor@example.com"


def start_sign_in(client, email=EMAIL):
    return client.post("/auth/email/start", json={"email": email})


def request_code(client, mailer, email=EMAIL):
    start_sign_in(client, email)
    return re.search(r"\b\d{6}\b", mailer.outbox.read_items()[-1]["body"]).group()


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/email/verify", json={"email": email, "code": code})


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_emailed_code_signs_in(app, anonymous_client, mailer):
    code = request_code(anonymous_client, mailer)

    token = verify_code(anonymous_client, code).json["token"]

    assert create_client(app, token).get("/account").json["email"] == EMAIL


def test_code_is_stored_only_as_a_hash(anonymous_client, mailer, session):
    request_code(anonymous_client, mailer)

    assert re.fullmatch(r"[0-9a-f]{64}", session.scalars(select(SignInCode.code_hash)).one())


def test_incorrect_code_is_refused(anonymous_client, mailer):
    code = request_code(anonymous_client, mailer)

    response = verify_code(anonymous_client, build_incorrect_code(code))

    assert (response.status_code, response.json["code"]) == (422, "incorrectCode")


def test_code_does_not_work_for_another_address(anonymous_client, mailer):
    code = request_code(anonymous_client, mailer)

    assert verify_code(anonymous_client, code, "other@example.com").status_code == 422


def test_code_works_once_under_concurrent_requests(app, anonymous_client, mailer):
    code = request_code(anonymous_client, mailer)

    statuses = run_concurrently(lambda _: verify_code(app.test_client(), code).status_code, 4)

    assert sorted(statuses) == [200, 422, 422, 422]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 422)])
def test_code_expires_after_ten_minutes(
    anonymous_client, mailer, clock, age_seconds, expected_status
):
    code = request_code(anonymous_client, mailer)
    clock.advance_time(seconds=age_seconds)

    assert verify_code(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(anonymous_client, mailer, failure_count, expected_status):
    code = request_code(anonymous_client, mailer)
    for _ in range(failure_count):
        verify_code(anonymous_client, build_incorrect_code(code))

    assert verify_code(anonymous_client, code).status_code == expected_status


def test_earlier_code_stays_invalid_after_a_newer_one_is_used(anonymous_client, mailer):
    first_code = request_code(anonymous_client, mailer)
    verify_code(anonymous_client, request_code(anonymous_client, mailer))

    assert verify_code(anonymous_client, first_code).status_code == 422


def test_letter_case_and_spaces_reach_the_same_account(anonymous_client, mailer, user):
    code = request_code(anonymous_client, mailer, "  Investor@Example.COM ")

    response = verify_code(anonymous_client, code, "INVESTOR@example.com")

    assert response.json["userId"] == str(user.id)


@pytest.mark.parametrize(
    "email", ["", "investor", "a@b", "a\x00@example.com", "a@example.com\nBcc: b@example.com"]
)
def test_invalid_address_is_refused(anonymous_client, email):
    response = start_sign_in(anonymous_client, email)

    assert (response.status_code, response.json["code"]) == (422, "invalidRequest")


def test_address_receives_at_most_five_codes_an_hour(app):
    statuses = run_concurrently(lambda _: start_sign_in(app.test_client()).status_code, 7)

    assert sorted(statuses) == [204] * 5 + [429] * 2


def test_address_limit_ends_after_an_hour(anonymous_client, clock):
    for _ in range(5):
        start_sign_in(anonymous_client)
    clock.advance_time(hours=1)

    assert start_sign_in(anonymous_client).status_code == 204


def test_client_ip_requests_at_most_twenty_codes_a_minute(anonymous_client):
    responses = [start_sign_in(anonymous_client, f"user{index}@example.com") for index in range(21)]

    assert [response.status_code for response in responses] == [204] * 20 + [429]
