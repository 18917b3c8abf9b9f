from datetime import timedelta

import pytest

from tests.support.database import record_statements
from tests.support.news import create_headline


def fetch_page(client, **parameters):
    return client.get("/news", query_string={"symbol": "AMD", **parameters}).json


def list_texts(page):
    return [item["headline"] for item in page["items"]]


@pytest.mark.parametrize(
    ("order", "expected_texts"),
    [("newest", ["Tagged", "Newer", "Older"]), ("relevance", ["Newer", "Older", "Tagged"])],
)
def test_headlines_follow_the_requested_order(session, clock, client, amd, order, expected_texts):
    create_headline(session, amd, "Newer", published_at=clock.now - timedelta(hours=1))
    create_headline(session, amd, "Tagged", is_named=False)
    create_headline(session, amd, "Older", published_at=clock.now - timedelta(days=1))

    assert list_texts(fetch_page(client, order=order)) == expected_texts


@pytest.mark.parametrize("order", ["newest", "relevance"])
def test_pages_hold_each_headline_once(session, client, amd, order):
    expected_texts = [f"Story {index:02}" for index in range(25)]
    for index, text in enumerate(expected_texts):
        create_headline(session, amd, text, is_named=index % 2 == 0)

    first_page = fetch_page(client, order=order)
    last_page = fetch_page(client, order=order, cursor=first_page["nextCursor"])

    assert (len(first_page["items"]), last_page["nextCursor"]) == (20, None)
    assert sorted(list_texts(first_page) + list_texts(last_page)) == expected_texts


def test_stock_without_news_has_no_aggregate(session, client, amd, intel):
    create_headline(session, intel, "Intel slumps")

    assert fetch_page(client) == {"items": [], "aggregate": None, "nextCursor": None}


def test_unknown_symbol_is_not_found(client):
    assert client.get("/news?symbol=ZZZZ").status_code == 404


def test_unknown_cursor_is_rejected(client, amd):
    assert client.get("/news?symbol=AMD&cursor=99999999999").status_code == 422


def test_statement_count_does_not_grow_with_headlines(session, client, amd):
    with record_statements() as empty_page_statements:
        fetch_page(client)
    for index in range(5):
        create_headline(session, amd, f"Story {index}")

    with record_statements() as statements:
        fetch_page(client)

    assert len(statements) == len(empty_page_statements)
