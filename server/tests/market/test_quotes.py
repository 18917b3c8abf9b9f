from datetime import date

import pytest

from tests.support.clock import parse_eastern_time
from tests.support.database import record_statements
from tests.support.market import create_security, create_stock, save_row, set_quote
from tickerlight.market.models import ExtendedQuote, TradingHalt


def get_quote(client):
    return client.get("/quotes?symbols=AAPL").json["items"][0]


def set_extended_quote(session, security, price, eastern_time):
    as_of = parse_eastern_time(eastern_time)
    quote = ExtendedQuote(security_id=security.id, price=price, as_of=as_of)
    save_row(session, quote)


@pytest.mark.parametrize(
    ("closes", "expected_change", "expected_percent"),
    [((100, 102), 2, 2), ((0.04, 0.0449), 0.0049, 12.25), ((100,), None, None)],
)
def test_change_is_against_the_previous_close(
    session, client, closes, expected_change, expected_percent
):
    create_stock(session, closes=closes)

    quote = get_quote(client)

    assert (quote["change"], quote["changePct"]) == (expected_change, expected_percent)


def test_quotes_keep_the_requested_order_without_unknown_symbols(session, client):
    create_stock(session, "AAPL")
    create_stock(session, "BRK.B")

    items = client.get("/quotes?symbols=brk-b,ZZZZ,AAPL,,BRK.B").json["items"]

    assert [item["symbol"] for item in items] == ["BRK.B", "AAPL"]


def test_too_many_symbols_are_rejected(client):
    assert client.get("/quotes?symbols=" + ",".join(["A"] * 201)).status_code == 422


@pytest.mark.parametrize(
    ("as_of", "now", "expected_stale"),
    [
        ("2027-01-15 10:56", "2027-01-15 11:00", False),
        ("2027-01-15 10:54", "2027-01-15 11:00", True),
        ("2027-01-15 16:00", "2027-01-19 09:29", False),
        ("2027-01-15 14:00", "2027-01-16 12:00", True),
    ],
)
def test_quote_is_stale_after_the_delay_or_a_later_close(
    session, client, clock, as_of, now, expected_stale
):
    set_quote(session, create_security(session), 50, as_of=parse_eastern_time(as_of))
    clock.set_eastern_time(now)

    quote = get_quote(client)

    assert (quote["price"], quote["stale"]) == (50, expected_stale)


def test_extended_hours_price_is_separate_from_the_close(session, client, clock):
    clock.set_eastern_time("2027-01-12 17:00")
    set_extended_quote(session, create_stock(session, closes=(100, 104)), 106, "2027-01-12 16:30")

    quote = get_quote(client)

    assert (quote["price"], quote["isClose"]) == (104, True)
    assert quote["extendedHours"].items() >= {"price": 106, "change": 2, "session": "post"}.items()


def test_regular_quote_supersedes_the_pre_market_price(session, client):
    set_extended_quote(session, create_stock(session), 106, "2027-01-12 08:00")

    assert get_quote(client)["extendedHours"] is None


@pytest.mark.parametrize(("has_resumed", "expected_status"), [(False, "halted"), (True, "active")])
def test_halt_shows_until_trading_resumes(session, client, has_resumed, expected_status):
    halt = TradingHalt(
        security_id=create_stock(session).id,
        started_at=parse_eastern_time("2027-01-12 10:00"),
        ended_at=parse_eastern_time("2027-01-12 10:30") if has_resumed else None,
    )
    save_row(session, halt)

    assert get_quote(client)["tradingStatus"] == expected_status


def test_delisting_shows_on_the_quote(session, client):
    create_stock(session, delisted_on=date(2027, 1, 12))

    assert get_quote(client)["tradingStatus"] == "delisted"


def test_statement_count_does_not_grow_with_the_symbol_count(session, client):
    for symbol in "ABC":
        create_stock(session, symbol)

    with record_statements() as statements_for_one:
        client.get("/quotes?symbols=A")
    with record_statements() as statements_for_three:
        client.get("/quotes?symbols=A,B,C")

    assert len(statements_for_three) == len(statements_for_one)


def test_market_status_skips_the_weekend_and_a_holiday(session, client, clock):
    create_stock(session)
    clock.set_eastern_time("2027-01-15 19:59")

    assert client.get("/market/status").json == {
        "state": "post",
        "nextOpenAt": "2027-01-19T14:30:00Z",
        "nextCloseAt": "2027-01-19T21:00:00Z",
        "secondsUntilChange": 60,
        "latestTradingDate": "2027-01-12",
        "dataLabel": None,
    }
