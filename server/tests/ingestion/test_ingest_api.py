import pytest

from tests.support.accounts import create_client
from tests.support.ingestion import build_candle, build_quote, ingest_items
from tickerlight.ingestion.kinds import MAX_BATCH_SIZE
from tickerlight.ingestion.routes import MAX_BODY_BYTES

KINDS = [
    "listings",
    "halts",
    "quotes",
    "candles",
    "fundamentals",
    "financials",
    "earnings",
    "splits",
    "news",
]


@pytest.mark.parametrize("token", ["", "incorrect-token", "tökén"])
def test_incorrect_token_is_refused_before_the_body_is_read(app, token):
    assert create_client(app, token).post("/ingest/quotes", data="{").status_code == 401


def test_user_token_is_refused(client):
    assert client.post("/ingest/quotes", json={"items": []}).status_code == 401


@pytest.mark.parametrize("kind", KINDS)
def test_items_of_the_wrong_shape_are_rejected_one_by_one(ingest_client, kind):
    result = ingest_items(ingest_client, kind, None, "text", [], {})

    assert (result["acceptedCount"], result["rejectedCount"]) == (0, 4)


def test_response_gives_the_index_and_reason_of_each_rejected_item(ingest_client, security):
    items = [build_quote(50, volume=-1), build_quote(50), build_quote(50, symbol="NOPE")]

    assert ingest_items(ingest_client, "quotes", *items) == {
        "acceptedCount": 1,
        "rejectedCount": 2,
        "rejected": [
            {"index": 0, "reason": "volume: Input should be greater than or equal to 0"},
            {"index": 2, "reason": "symbol: NOPE is not listed"},
        ],
    }


def test_batch_at_the_limit_is_accepted(ingest_client, security):
    items = [build_quote(50, "2027-01-12 08:00")] * MAX_BATCH_SIZE

    assert ingest_items(ingest_client, "quotes", *items)["acceptedCount"] == MAX_BATCH_SIZE


def test_batch_over_the_limit_is_refused_with_the_limit(ingest_client):
    result = ingest_items(ingest_client, "quotes", *[{}] * (MAX_BATCH_SIZE + 1))

    assert "at most 10000 items" in result["message"]


def test_oversized_body_is_refused(ingest_client):
    response = ingest_client.post("/ingest/quotes", json={"items": ["x" * MAX_BODY_BYTES]})

    assert response.status_code == 413


def test_ingested_headline_is_served_as_news(ingest_client, client, clock, security):
    ingest_items(ingest_client, "candles", build_candle("2027-01-11", 50))
    headline = {
        "symbols": ["ACME"],
        "headline": "Acme opens a factory",
        "source": "Example Wire",
        "publishedAt": clock.now.isoformat(),
        "url": "https://news.example.com/acme",
    }

    ingest_items(ingest_client, "news", headline)

    [item] = client.get("/news?symbol=ACME").json["items"]
    assert item["headline"] == "Acme opens a factory"
