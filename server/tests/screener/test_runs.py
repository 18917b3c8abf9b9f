import uuid

import pytest

from tests.support.accounts import create_user
from tests.support.database import count_rows, run_concurrently
from tests.support.screener import create_screened_stock, post_screen
from tickerlight.screener.models import ScreenRun

REQUEST_ID = str(uuid.uuid4())


@pytest.fixture
def stock(session):
    return create_screened_stock(session, "CRM", rsi=25)


def get_remaining_count(client):
    return client.get("/quotas").json["screens"]["remaining"]


def test_fourth_screen_of_a_free_user_is_refused(client, stock):
    responses = [post_screen(client, "oversold") for _ in range(4)]

    assert [response.status_code for response in responses] == [200, 200, 200, 402]
    assert responses[-1].json["quota"] == "screens"


def test_refused_screen_is_not_stored(client, session, stock):
    for _ in range(4):
        post_screen(client, "oversold")

    assert count_rows(session, ScreenRun) == 3


def test_parallel_screens_admit_exactly_the_limit(client, stock):
    statuses = run_concurrently(lambda _: post_screen(client, "oversold").status_code, 20)

    assert sorted(statuses) == [200] * 3 + [402] * 17


def test_premium_user_has_no_limit(client, session, user, stock):
    create_user(session, user.email, premium=True)

    assert [post_screen(client, "oversold").status_code for _ in range(4)] == [200] * 4


def test_quota_resets_at_midnight_eastern_time(client, clock, stock):
    clock.set_eastern_time("2027-01-12 23:59")
    for _ in range(3):
        post_screen(client, "oversold")

    clock.set_eastern_time("2027-01-13 00:00")

    assert post_screen(client, "oversold").status_code == 200


def test_parsing_does_not_count(client):
    response = client.post("/screens/parse", json={"query": "oversold"})

    assert response.json["filters"] == [
        {"metric": "rsi", "operator": "lt", "value": 30, "label": "RSI under 30", "unit": "number"}
    ]
    assert get_remaining_count(client) == 3


@pytest.mark.parametrize("query", ["", "purple elephants", "oversold and overbought"])
def test_screen_that_cannot_match_does_not_run_or_count(client, stock, query):
    response = post_screen(client, query)

    assert response.json["results"] == []
    assert get_remaining_count(client) == 3


def test_screen_without_market_data_does_not_count(client):
    response = post_screen(client, "oversold")

    assert response.json["asOf"] is None
    assert get_remaining_count(client) == 3


def test_repeated_request_replays_the_stored_result(client, session, stock):
    first_response = post_screen(client, "oversold", requestId=REQUEST_ID)
    create_screened_stock(session, "LEN", rsi=20)

    second_response = post_screen(client, "oversold", requestId=REQUEST_ID)

    assert second_response.json == first_response.json


def test_concurrent_repeats_count_once(client, stock):
    bodies = run_concurrently(
        lambda _: post_screen(client, "oversold", requestId=REQUEST_ID).text, 8
    )

    assert len(set(bodies)) == 1
    assert get_remaining_count(client) == 2


def test_repeated_request_id_with_another_body_is_a_conflict(client, stock):
    post_screen(client, "oversold", requestId=REQUEST_ID)

    assert post_screen(client, "tech", requestId=REQUEST_ID).status_code == 409


def test_request_id_of_another_user_is_not_replayed(client, other_client, stock):
    post_screen(other_client, "oversold", requestId=REQUEST_ID)

    assert post_screen(client, "tech", requestId=REQUEST_ID).json["summary"] == "Technology"


@pytest.mark.parametrize(("day_count", "expected_stale"), [(0, False), (7, True)])
def test_results_name_the_date_of_their_data(client, clock, stock, day_count, expected_stale):
    clock.advance_time(days=day_count)

    body = post_screen(client, "oversold").json

    assert (body["matchCount"], body["tradingDate"], body["stale"]) == (
        1,
        "2027-01-12",
        expected_stale,
    )


@pytest.mark.parametrize(
    "fields",
    [
        {"query": "a" * 501},
        {"query": "tech\x00"},
        {"sector": "Crypto"},
        {"timeframe": "2Y"},
        {"filters": [{"metric": "security_id", "operator": "lt", "value": 1}]},
        {"filters": [{"metric": "rsi", "operator": "in", "value": ["up"]}]},
        {"filters": [{"metric": "rsi", "operator": "lt", "value": 1e300}]},
        {"filters": [{"metric": "sector", "operator": "lt", "value": 1}]},
        {"filters": [{"metric": "industry", "operator": "in", "value": ["Unknown"]}]},
    ],
)
def test_invalid_screen_is_rejected(client, fields):
    assert post_screen(client, **fields).status_code == 422


@pytest.mark.parametrize("value", [-1e15, 0, 5e-324, 1e15])
@pytest.mark.parametrize("metric", ["price", "rsi"])
def test_extreme_threshold_runs(client, stock, metric, value):
    filters = [{"metric": metric, "operator": "lt", "value": value}]

    assert len(post_screen(client, filters=filters).json["results"]) == 1
