"""Questions with one checkable number as their answer."""

import pytest

from tests.support.market import (
    create_history,
    create_security,
    create_stock,
    set_earnings_report,
    set_quarter,
)
from tests.support.watchlist import watch_securities

REFERENCE_CLOSES = [100 + (37 * index) % 23 - 11 + index / 10 for index in range(300)]


@pytest.fixture
def boeing(session):
    """Closes from Dec 30 to Jan 12, each with a high and a low $2 away."""
    security = create_security(session, "BA", "Boeing")
    closes, volumes = [50, 100, 120, 90, 96, 94, 100, 104, 110], [*[1e6] * 3, 8e6, *[1e6] * 5]
    create_history(session, security, closes, volumes=volumes, spread=2)
    return security


@pytest.mark.usefixtures("boeing")
@pytest.mark.parametrize(
    ("question", "expected_start"),
    [
        ("what was Boeing's high on Jan 5", "Boeing reached a high of $92.00 [1] on Jan 5."),
        ("how many shares of Boeing traded on Jan 5", "8M [1] Boeing shares changed hands"),
        ("Boeing's price at the end of 2026", "Boeing closed at $100.00 [1] on Dec 31"),
        ("when did Boeing hit its 52-week high", "Boeing set its period high on Jan 4."),
        (
            "Boeing's worst day this year",
            "Boeing’s worst day this year was Jan 5, 2027, when it fell 25.0%",
        ),
        ("Boeing's best day ever", "Boeing’s best day since Dec 30, 2026 was Dec 31, 2026"),
        ("Boeing's best week this year", "Boeing’s best week this year was the week of Jan 11"),
        (
            "Boeing's max drawdown this year",
            "Boeing’s largest fall from a peak this year was 25.0%",
        ),
        ("Boeing's highest volume this year", "Boeing’s highest daily volume this year was 8M"),
        ("Boeing's average close this year", "Boeing’s average close this year was $102.00"),
        ("how many days was Boeing up this year", "Boeing rose on 5 [2] and fell on 2 [2]"),
        (
            "how many days in a row is Boeing up this year",
            "As of Jan 12, Boeing had risen for 3 [2]",
        ),
        ("What does Boeing do?", "Boeing is part of the Technology sector"),
    ],
)
def test_price_look_up_leads_with_its_figure(ask, question, expected_start):
    assert ask(question)["text"].startswith(expected_start)


@pytest.mark.usefixtures("boeing")
def test_day_range_is_stated_once(ask):
    assert ask("Boeing's trading range on Jan 5")["text"].count("traded between") == 1


@pytest.mark.parametrize(
    ("question", "expected_start"),
    [
        ("how many quarters in a row has Boeing beaten", "Boeing’s run of beats stands at 2 [2]"),
        ("when did Boeing last miss earnings", "Boeing last missed expectations on Jul 28, 2026"),
        ("Boeing earnings in July", "Boeing missed expectations on Jul 28, 2026"),
        ("Boeing's EPS in 2026", "Boeing’s 4 [1] results for that time add up to $7.50 [1]"),
        ("how has Boeing done since its last earnings", "Boeing is up 10.0% [1] since Jan 8"),
        ("Boeing's gross margin in Q2 2026", "Boeing’s gross profit margin was 25.0% [1]"),
        ("Boeing's revenue in the June 2026 quarter", "Boeing’s sales came to $20B [1]"),
    ],
)
def test_report_look_up_leads_with_its_figure(ask, session, boeing, question, expected_start):
    for day, actual in {
        "2026-04-28": 2,
        "2026-07-28": 0.5,
        "2026-10-28": 2,
        "2027-01-08": 3,
    }.items():
        set_earnings_report(session, boeing, f"{day} 16:30", estimate=1, actual=actual)
    set_quarter(session, boeing, "2026-06-30", revenue=20e9, gross_profit=5e9)
    set_quarter(session, boeing, "2026-09-30", revenue=30e9, gross_profit=3e9)

    assert ask(question)["text"].startswith(expected_start)


def test_rsi_of_a_past_date_ignores_later_prices(ask, session):
    create_stock(session, "BA", "Boeing", closes=[*REFERENCE_CLOSES, 300, 400])

    assert ask("Boeing's RSI on Jan 8")["text"].startswith("Boeing’s RSI was 46.6 [1] on Jan 8")


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("Boeing's 10 day moving average", "81.8% [1] above its 10-day average of $110.00"),
        ("Boeing's 9 day EMA", "its 9-day exponential average of $120.00"),
        ("Boeing's 20-day average on Jan 8", "on Jan 8, right at its 20-day average of $100.00"),
    ],
)
def test_moving_average_has_the_requested_length_kind_and_date(
    ask, session, question, expected_text
):
    create_stock(session, "BA", "Boeing", closes=[*[100] * 50, 200])

    assert expected_text in ask(question)["text"]


def test_each_listed_measure_is_answered(ask, session):
    create_stock(session, "BA", "Boeing", closes=REFERENCE_CLOSES)

    text = ask("Boeing price and RSI")["text"]

    assert "RSI is 46.6" in text
    assert "trading at $118.90" in text


def test_next_reports_of_the_watchlist_are_in_date_order(ask, session, user, apple, boeing):
    watch_securities(session, user, apple, boeing)
    set_earnings_report(session, apple, "2027-01-28 16:30")
    set_earnings_report(session, boeing, "2027-01-26 16:30")

    text = ask("which of my stocks report earnings next")["text"]

    assert text.startswith("Boeing is the next of your stocks to report, on Jan 26 [1]. Apple")


@pytest.mark.usefixtures("boeing")
def test_past_figure_of_two_stocks_is_not_the_current_one(ask, session):
    create_stock(session, "MSFT", "Microsoft", closes=[40, 50, 60, 70])

    text = ask("what did Boeing and Microsoft close at on Jan 8")["text"]

    assert "Boeing closed at $100.00" in text
    assert "Microsoft closed at $50.00" in text


def test_statistic_of_an_index_is_that_of_its_fund(ask, session):
    create_stock(session, "SPY", "Index Fund", closes=[*[100] * 7, 95, 96], is_etf=True)

    assert "was Jan 11, 2027" in ask("What was the S&P 500's worst day this year?")["text"]
