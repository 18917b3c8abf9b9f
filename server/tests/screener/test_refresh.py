from datetime import date

import pytest
from sqlalchemy import column, select, update

from tests.support.database import count_rows, record_statements
from tests.support.market import (
    create_history,
    create_security,
    create_stock,
    set_fundamentals,
    set_quote,
)
from tests.support.screener import list_exact_symbols, post_screen
from tickerlight.screener.models import StockMetrics
from tickerlight.screener.refresh import refresh_metrics
from tickerlight.screener.tasks import refresh_screener_metrics


def test_refresh_brings_a_new_quote_into_screens(client, session):
    stock = create_stock(session)
    refresh_screener_metrics()
    set_quote(session, stock, 45, previous_close=100)

    refresh_screener_metrics()

    assert list_exact_symbols(post_screen(client, "under $50")) == ["AAPL"]


def test_pe_screen_matches_only_positive_earnings(client, session):
    for symbol, trailing_eps in {"A": 3, "B": 1, "C": -2, "D": 0}.items():
        set_fundamentals(
            session, create_stock(session, symbol, closes=[30]), trailing_eps=trailing_eps
        )

    refresh_screener_metrics()

    assert list_exact_symbols(post_screen(client, "P/E under 15")) == ["A"]


def test_industry_of_the_data_source_is_screened_by_its_everyday_name(client, session):
    create_stock(session, "LRCX", industry="Semiconductor Materials & Equipment")
    create_stock(session, "CRM", industry="Application Software")

    refresh_screener_metrics()

    assert list_exact_symbols(post_screen(client, "chips")) == ["LRCX"]


@pytest.mark.parametrize(("last_date", "expected_count"), [("2027-01-06", 2), ("2027-01-05", 1)])
def test_stock_without_a_price_for_five_trading_days_is_removed(session, last_date, expected_count):
    create_history(session, create_security(session, "OLD"), [100], last_date=last_date)
    refresh_screener_metrics()
    create_stock(session)

    refresh_screener_metrics()

    assert count_rows(session, StockMetrics) == expected_count


def test_move_of_an_earlier_day_is_not_a_move_today(client, session):
    create_history(session, create_security(session, "OLD"), [100, 120], last_date="2027-01-11")
    create_stock(session, closes=[100, 101])

    refresh_screener_metrics()

    assert list_exact_symbols(post_screen(client, "top gainers today")) == ["AAPL"]


@pytest.mark.parametrize("columns", [{"is_etf": True}, {"delisted_on": date(2027, 1, 12)}])
def test_etfs_and_delisted_stocks_are_left_out(session, clock, columns):
    create_stock(session, **columns)

    assert refresh_metrics(session, clock.now) == 0


def test_refresh_without_prices_does_nothing(session, clock):
    assert refresh_metrics(session, clock.now) == 0


def test_every_batch_is_stored(session, clock):
    for symbol in "ABCDE":
        create_stock(session, symbol)

    refresh_metrics(session, clock.now, batch_size=2)

    assert count_rows(session, StockMetrics) == 5


def test_unchanged_row_is_not_rewritten(session):
    select_row_version = select(column("xmin")).select_from(StockMetrics)
    create_stock(session)
    refresh_screener_metrics()
    row_version = session.scalar(select_row_version)

    refresh_screener_metrics()

    assert session.scalar(select_row_version) == row_version


def test_screen_reads_the_last_values_during_an_uncommitted_batch(client, session):
    create_stock(session)
    refresh_screener_metrics()
    session.execute(update(StockMetrics).values(price=1))

    assert list_exact_symbols(post_screen(client, "over $50")) == ["AAPL"]


def test_query_count_of_a_batch_does_not_grow_with_its_size(session):
    create_stock(session)
    with record_statements() as initial_statements:
        refresh_screener_metrics()
    for symbol in "ABCDE":
        create_stock(session, symbol)

    with record_statements() as statements:
        refresh_screener_metrics()

    assert len(statements) == len(initial_statements)
