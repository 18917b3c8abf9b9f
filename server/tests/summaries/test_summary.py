import pytest

from tests.support.database import record_statements
from tests.support.market import create_history, create_security, create_stock, set_earnings_report
from tests.support.watchlist import watch_securities

NAMES = ["Alpha", "Beta", "Gamma", "Delta", "Omega"]


@pytest.fixture
def watch_changes(session, user):
    """Return a function that watches one stock for each percent change."""

    def create_watchlist(*changes_pct):
        stocks = [
            create_stock(session, name.upper(), name, closes=[100, 100 + change], sector=None)
            for name, change in zip(NAMES, changes_pct, strict=False)
        ]
        watch_securities(session, user, *stocks)
        return stocks

    return create_watchlist


def fetch_summary(client):
    return client.get("/summary").json["summary"]


def test_user_with_an_empty_watchlist_has_no_summary(other_client, watch_changes):
    watch_changes(2)

    assert fetch_summary(other_client) is None


def test_movers_are_the_three_largest_changes_in_either_direction(client, watch_changes):
    watch_changes(1, -4, 0.5, 3)

    movers = fetch_summary(client)["movers"]

    assert [(mover["symbol"], mover["changePct"]) for mover in movers] == [
        ("BETA", -4),
        ("DELTA", 3),
        ("ALPHA", 1),
    ]


def test_mover_has_the_reason_of_its_attribution(client, session, watch_changes):
    create_stock(session, "SPY", closes=[100, 98], is_etf=True)
    watch_changes(-2.2)

    [mover] = fetch_summary(client)["movers"]

    assert mover["reason"] == "Mostly the market: the S&P 500 fell 2.0%."


@pytest.mark.parametrize(
    ("changes", "market_close", "expected_headline"),
    [
        ([-0.8], 100, "Alpha fell 0.8%"),
        ([0.1], 100, "A quiet day for Alpha"),
        ([0.4, -0.2], 100, "A quiet day for your stocks"),
        ([2.4, -3.1], 100, "Beta fell while Alpha rose"),
        ([3, 1, -0.1], 100, "Alpha led your stocks higher"),
        ([-3, -0.9, -0.8, 0.7], 100, "Alpha led your stocks lower"),
        ([3, -0.1, -0.2], 100, "Alpha rose 3.0%"),
        ([-2.2, -2], 98, "Your stocks fell with the market"),
    ],
)
def test_headline_describes_the_day(
    client, session, watch_changes, changes, market_close, expected_headline
):
    create_stock(session, "SPY", closes=[100, market_close], is_etf=True)
    watch_changes(*changes)

    assert fetch_summary(client)["headline"] == expected_headline


def test_headline_leads_with_an_earnings_reaction(client, session, watch_changes):
    reporter, _ = watch_changes(9, -2)
    set_earnings_report(session, reporter, "2027-01-11 16:05", estimate=1, actual=2)

    assert fetch_summary(client)["headline"] == "Alpha rose 9.0% after earnings"


@pytest.mark.parametrize(
    ("changes", "expected_breadth"),
    [
        ([-1, -1, 2], "2 of your 3 stocks are down"),
        ([1, 0], "1 of your 2 stocks is up"),
        ([1, 1, 1], "All 3 of your stocks are up"),
        ([0, 0], "Both your stocks are unchanged"),
        ([-1], "ALPHA is down"),
    ],
)
def test_breadth_counts_the_more_common_direction(client, watch_changes, changes, expected_breadth):
    watch_changes(*changes)

    assert fetch_summary(client)["breadth"] == expected_breadth


@pytest.mark.parametrize(
    ("eastern_time", "expected_today", "expected_stale"),
    [
        ("2027-01-12 16:30", True, False),
        ("2027-01-13 08:30", False, False),
        ("2027-01-19 12:00", False, True),
    ],
)
def test_summary_covers_the_latest_stored_trading_day(
    client, clock, watch_changes, eastern_time, expected_today, expected_stale
):
    clock.set_eastern_time("2027-01-12 16:00")
    watch_changes(2)
    clock.set_eastern_time(eastern_time)

    summary = fetch_summary(client)

    assert summary["tradingDate"] == "2027-01-12"
    assert (summary["isToday"], summary["stale"]) == (expected_today, expected_stale)


def test_last_move_of_a_stock_that_stopped_trading_is_left_out(
    client, session, user, watch_changes
):
    watch_changes(1)
    stopped = create_security(session, "STOP")
    create_history(session, stopped, [100, 50], last_date="2026-12-01")
    watch_securities(session, user, stopped)

    assert [mover["symbol"] for mover in fetch_summary(client)["movers"]] == ["ALPHA"]


def test_summary_follows_a_watchlist_change(client, watch_changes):
    watch_changes(1, -4)
    fetch_summary(client)

    client.delete("/watchlist/BETA")

    assert fetch_summary(client)["headline"] == "Alpha rose 1.0%"


def test_statement_count_does_not_grow_with_the_watchlist(
    client, other_client, session, other_user, watch_changes
):
    stocks = watch_changes(1, 2, 3, 4, 5)
    watch_securities(session, other_user, stocks[0])

    with record_statements() as short_list_statements:
        fetch_summary(other_client)
    with record_statements() as long_list_statements:
        fetch_summary(client)

    assert len(long_list_statements) == len(short_list_statements)


def test_headline_uses_symbols_for_two_long_names(client, session, user, watch_changes):
    watch_changes(1)
    watch_securities(
        session, user, create_stock(session, "MU", "Micron Technology", closes=[100, 97])
    )

    assert fetch_summary(client)["headline"] == "MU fell while ALPHA rose"
