import pytest

from tests.support.ingestion import (
    build_candle,
    fetch_quote,
    ingest_items,
    select_rows,
    select_values,
)
from tickerlight.market.models import Security

RENAME = {"symbol": "NEW", "previousSymbol": "OLD"}
HALT = {"symbol": "ACME", "startedAt": "2027-01-12T15:00:00Z"}


@pytest.mark.parametrize(
    ("spellings", "expected_symbols"),
    [(["brk-b", "BRK/B", "BRK B"], ["BRK.B"]), (["NA", "NAN", "TRUE"], ["NA", "NAN", "TRUE"])],
)
def test_each_share_class_has_one_symbol(ingest_client, session, spellings, expected_symbols):
    ingest_items(ingest_client, "listings", *[{"symbol": spelling} for spelling in spellings])

    assert select_values(session, Security.symbol) == expected_symbols


def test_later_non_empty_value_wins(ingest_client, session):
    listing = {"symbol": "ACME", "name": "Acme Inc. Common Stock", "sector": "Finance"}
    ingest_items(ingest_client, "listings", listing)

    ingest_items(
        ingest_client, "listings", listing | {"name": " ", "sector": "Information Technology"}
    )

    assert select_rows(session, Security.name, Security.sector) == [("Acme", "Technology")]


def test_unknown_sector_is_rejected_with_the_known_ones(ingest_client):
    result = ingest_items(ingest_client, "listings", {"symbol": "ACME", "sector": "Anvils"})

    assert "'Health Care'" in result["rejected"][0]["reason"]


@pytest.mark.parametrize("earlier_listings", [[], [{"symbol": "NEW"}], [RENAME]])
def test_watchlist_and_thread_follow_a_rename(ingest_client, client, earlier_listings):
    ingest_items(ingest_client, "candles", build_candle("2027-01-11", 50, symbol="OLD"))
    client.put("/watchlist/OLD")
    ingest_items(ingest_client, "listings", *earlier_listings)

    ingest_items(ingest_client, "listings", RENAME)

    assert [item["symbol"] for item in client.get("/watchlist").json["items"]] == ["NEW"]
    assert [item["symbol"] for item in client.get("/threads").json["items"]] == [None, "NEW"]


def test_rename_to_a_symbol_with_prices_is_rejected(ingest_client, session):
    candles = [build_candle("2027-01-11", 50, symbol=symbol) for symbol in ("NEW", "OLD")]
    ingest_items(ingest_client, "candles", *candles)

    result = ingest_items(ingest_client, "listings", RENAME)

    assert (result["rejectedCount"], select_values(session, Security.symbol)) == (1, ["NEW", "OLD"])


@pytest.mark.parametrize(
    ("later_fields", "expected_status"), [({}, "delisted"), ({"delistedOn": None}, "active")]
)
def test_only_an_explicit_null_reverses_a_delisting(
    ingest_client, client, later_fields, expected_status
):
    ingest_items(ingest_client, "candles", build_candle("2027-01-08", 50))
    ingest_items(ingest_client, "listings", {"symbol": "ACME", "delistedOn": "2027-01-11"})

    ingest_items(ingest_client, "listings", {"symbol": "ACME", **later_fields})

    assert fetch_quote(client)["tradingStatus"] == expected_status


@pytest.mark.parametrize(
    ("ended_at", "expected_status"), [(None, "halted"), ("2027-01-12T15:30:00Z", "active")]
)
def test_halt_lasts_until_it_is_repeated_with_an_end(
    ingest_client, client, ended_at, expected_status
):
    ingest_items(ingest_client, "candles", build_candle("2027-01-11", 50))
    ingest_items(ingest_client, "halts", HALT)

    ingest_items(ingest_client, "halts", HALT | {"endedAt": ended_at})

    assert fetch_quote(client)["tradingStatus"] == expected_status
