import uuid

import pytest

from tests.support.database import count_rows
from tests.support.screener import create_screened_stock, post_screen
from tickerlight.screener.models import ScreenRun
from tickerlight.screener.tasks import purge_screen_runs


@pytest.fixture(autouse=True)
def stocks(session):
    create_screened_stock(session, "CRM", rsi=25)
    create_screened_stock(session, "ADBE", rsi=35)


def list_new_symbols(response):
    return [result["symbol"] for result in response.json["results"] if result["isNew"]]


def test_first_run_marks_nothing_as_new(client):
    assert list_new_symbols(post_screen(client, "oversold")) == []


def test_rerun_in_any_wording_marks_the_new_matches(client, session):
    post_screen(client, "oversold tech")
    create_screened_stock(session, "ADBE", rsi=28)

    assert list_new_symbols(post_screen(client, "RSI < 30", sector="Technology")) == ["ADBE"]


def test_match_is_new_for_one_run_only(client, session):
    post_screen(client, "oversold")
    create_screened_stock(session, "ADBE", rsi=28)
    post_screen(client, "oversold")

    assert list_new_symbols(post_screen(client, "oversold")) == []


def test_recent_screens_are_distinct_and_newest_first(client):
    for query in ["oversold", "tech", "RSI below 30"]:
        post_screen(client, query)

    items = client.get("/screens/recent").json["items"]

    assert [(item["definition"]["query"], item["matchCount"]) for item in items] == [
        ("RSI below 30", 1),
        ("tech", 2),
    ]


def test_recent_screens_exclude_other_users(client, other_client):
    post_screen(other_client, "oversold")

    assert client.get("/screens/recent").json["items"] == []


@pytest.mark.parametrize(("day_count", "expected_count"), [(0, 2), (2, 1), (31, 0)])
def test_purge_keeps_the_latest_run_longest(client, session, clock, day_count, expected_count):
    post_screen(client, "oversold")
    post_screen(client, "oversold")
    clock.advance_time(days=day_count)

    purge_screen_runs()

    assert count_rows(session, ScreenRun) == expected_count


def test_purge_keeps_the_latest_run_of_a_saved_screen(client, session, clock):
    post_screen(client, "oversold")
    client.put(
        f"/screens/saved/{uuid.uuid4()}", json={"name": "Dips", "definition": {"query": "oversold"}}
    )
    clock.advance_time(days=31)

    purge_screen_runs()

    assert count_rows(session, ScreenRun) == 1
