from datetime import date

import pytest

from tests.support.clock import parse_eastern_time
from tests.support.market import create_history, create_security, create_stock, set_earnings_report
from tests.support.news import create_headline
from tickerlight.news.move_reasons import explain_moves


@pytest.fixture
def falling_stock(session):
    return create_stock(session, "ACME", closes=[100, 100, 92])


def explain_move(session, security, *dates):
    return explain_moves(session, [security.id], *dates)[security.id]


def create_benchmarks(session, market_close, peer_close):
    create_stock(session, "SPY", closes=[100, market_close], is_etf=True)
    for symbol in ("PEERA", "PEERB"):
        create_stock(session, symbol, closes=[100, peer_close])


@pytest.mark.parametrize(
    ("close", "market_close", "peer_close", "expected_reason"),
    [
        (103, 102.5, 102.5, "Mostly the market: the S&P 500 rose 2.5%."),
        (96.9, 100, 97.6, "Mostly its sector: tech stocks fell 2.4%."),
        (100.3, 98, 99.9, "Mostly its sector: tech stocks held up better than the market."),
        (92, 100, 100, "Mostly its own move. No company news found."),
        (100.1, 102, 102, "Little changed."),
    ],
)
def test_reason_names_the_largest_part(session, close, market_close, peer_close, expected_reason):
    create_benchmarks(session, market_close, peer_close)
    security = create_stock(session, "ACME", closes=[100, close])

    assert explain_move(session, security).reason == expected_reason


def test_reason_mentions_unusual_volume(session):
    create_benchmarks(session, market_close=100, peer_close=102)
    security = create_security(session)
    create_history(session, security, [100] * 20 + [102.4], volumes=[1000] * 20 + [1800])

    assert (
        explain_move(session, security).reason == "Rose with tech stocks on 1.8× its usual volume."
    )


@pytest.mark.parametrize(
    ("report_time", "expected_included"),
    [
        ("2027-01-11 07:00", False),
        ("2027-01-11 16:00", True),
        ("2027-01-12 07:00", True),
        ("2027-01-12 14:00", False),
        ("2027-01-12 16:05", False),
    ],
)
def test_report_belongs_to_the_first_trading_after_it(
    session, falling_stock, report_time, expected_included
):
    report = set_earnings_report(session, falling_stock, report_time)

    assert (explain_move(session, falling_stock).earnings is report) is expected_included


@pytest.mark.parametrize(
    ("actual", "expected_reason"),
    [
        (3.67, "Came after an earnings miss: $3.67 a share against $3.84 expected."),
        (3.9, "Fell despite an earnings beat: $3.90 a share against $3.84 expected."),
        (3.84, "Came after earnings of $3.84 a share, as expected."),
        (None, "Came after an earnings report (result not available)."),
    ],
)
def test_reason_gives_the_earnings_result(session, falling_stock, actual, expected_reason):
    set_earnings_report(session, falling_stock, "2027-01-11 16:00", estimate=3.84, actual=actual)

    assert explain_move(session, falling_stock).reason == expected_reason


def test_reason_quotes_the_headline_that_agrees_with_the_move(session, falling_stock):
    create_headline(session, falling_stock, "Acme cuts its outlook", sentiment_score=-0.8)
    create_headline(session, falling_stock, "Acme wins an award", sentiment_score=0.9)

    assert explain_move(session, falling_stock).reason == "In the news: “Acme cuts its outlook”"


def test_headline_that_disagrees_with_the_move_is_not_its_reason(session, falling_stock):
    create_headline(session, falling_stock, "Acme wins an award", sentiment_score=0.9)

    assert explain_move(session, falling_stock).reason.endswith("No clear cause in the news.")


def test_headline_that_is_only_tagged_explains_nothing(session, falling_stock):
    create_headline(session, falling_stock, "Stocks slump", sentiment_score=-0.9, is_named=False)

    assert explain_move(session, falling_stock).headlines == []


def test_headlines_come_from_between_the_two_closes(session, falling_stock):
    for eastern_time in ("2027-01-08 15:59", "2027-01-09 12:00", "2027-01-11 16:01"):
        published_at = parse_eastern_time(eastern_time)
        create_headline(session, falling_stock, eastern_time, published_at=published_at)

    explanation = explain_move(session, falling_stock, date(2027, 1, 11), date(2027, 1, 11))

    assert [headline.text for headline in explanation.headlines] == ["2027-01-09 12:00"]
