from collections import Counter
from datetime import timedelta

import pytest

from tests.support.assistant import count_remaining, find_card, post_question
from tests.support.database import run_concurrently
from tests.support.screener import create_screened_stock
from tests.support.threads import list_messages

QUESTION = "what is a dividend"
SCREEN = "find oversold stocks"


@pytest.fixture
def _exhausted_quota(ask):
    for _ in range(10):
        ask(QUESTION)


@pytest.mark.usefixtures("_exhausted_quota")
def test_eleventh_question_is_refused_and_not_stored(client, thread, session, user):
    response = post_question(client, thread, QUESTION)

    assert (response.status_code, response.json["quota"]) == (402, "questions")
    assert len(list_messages(session, user)) == 20


@pytest.mark.usefixtures("_exhausted_quota")
@pytest.mark.parametrize(
    ("eastern_time", "expected_status"), [("2027-01-12 23:59", 402), ("2027-01-13 00:00", 200)]
)
def test_quota_resets_at_midnight_eastern_time(
    client, thread, clock, eastern_time, expected_status
):
    clock.set_eastern_time(eastern_time)

    assert post_question(client, thread, QUESTION).status_code == expected_status


@pytest.mark.usefixtures("_exhausted_quota")
def test_premium_has_no_limit(client, thread, session, user, clock):
    user.premium_expires_at = clock.now + timedelta(days=1)
    session.commit()

    assert post_question(client, thread, QUESTION).status_code == 200


def test_parallel_questions_admit_exactly_the_limit(client, thread):
    statuses = run_concurrently(lambda _: post_question(client, thread, QUESTION).status_code, 20)

    assert Counter(statuses) == {200: 10, 402: 10}


def test_repeated_request_counts_once(ask, client):
    ask(QUESTION, ask(QUESTION)["requestId"])

    assert count_remaining(client) == 9


def test_screen_from_chat_uses_a_question_and_a_screen(ask, client, session):
    create_screened_stock(session, "CRM", rsi=24.5)

    card = find_card(ask(SCREEN), "screen")

    assert [result["symbol"] for result in card["results"]] == ["CRM"]
    assert (count_remaining(client), count_remaining(client, "screens")) == (9, 2)


def test_screen_over_its_limit_uses_no_question(ask, client, thread, session, user):
    create_screened_stock(session, "CRM", rsi=24.5)
    for _ in range(3):
        ask(SCREEN)

    response = post_question(client, thread, SCREEN)

    assert (response.status_code, response.json["quota"]) == (402, "screens")
    assert (count_remaining(client), len(list_messages(session, user))) == (7, 6)
