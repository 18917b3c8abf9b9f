from datetime import date

import pytest

from tickerlight.assistant.understanding.date_parsing import InvalidDateError
from tickerlight.assistant.understanding.period_parsing import find_period_text, parse_period
from tickerlight.assistant.understanding.periods import ReferenceDates

# The data ends on a Thursday, eight days before the current date.
DATES = ReferenceDates(latest_trading_date=date(2026, 12, 31), current_date=date(2027, 1, 8))


@pytest.mark.parametrize(
    ("text", "expected_start", "expected_end"),
    [
        ("up today?", "2026-12-31", "2026-12-31"),
        ("and yesterday", "2026-12-30", "2026-12-30"),
        ("on Monday", "2026-12-28", "2026-12-28"),
        ("on Feb 3, 2022", "2022-02-03", "2022-02-03"),
        ("the 3rd of February 2022", "2022-02-03", "2022-02-03"),
        ("on 2/3/22", "2022-02-03", "2022-02-03"),
        ("on 2022-02-03", "2022-02-03", "2022-02-03"),
        ("on October 6th", "2026-10-06", "2026-10-06"),
        ("on Christmas", "2026-12-25", "2026-12-25"),
        ("Black Friday 2024", "2024-11-29", "2024-11-29"),
        ("on Good Friday", "2026-04-03", "2026-04-03"),
        ("at the end of 2023", "2023-12-29", "2023-12-29"),
        ("the first trading day of 2025", "2025-01-02", "2025-01-02"),
        ("the third quarter of 2024", "2024-07-01", "2024-09-30"),
        ("the quarter ended April 30, 2025", "2025-02-01", "2025-04-30"),
        ("this week", "2026-12-28", "2027-01-03"),
        ("last week", "2026-12-21", "2026-12-27"),
        ("over the last week", "2026-12-25", "2026-12-31"),
        ("this year", "2026-01-01", "2026-12-31"),
        ("YTD", "2026-01-01", "2026-12-31"),
        ("since the start of the year", "2026-01-01", "2026-12-31"),
        ("the last six months", "2026-07-01", "2026-12-31"),
        ("5y chart", "2022-01-01", "2026-12-31"),
        ("a year ago", "2026-01-01", "2026-12-31"),
        ("in May", "2026-05-01", "2026-05-31"),
        ("since May", "2026-05-01", "2026-12-31"),
        ("in March 2023", "2023-03-01", "2023-03-31"),
        ("in Q2 2024", "2024-04-01", "2024-06-30"),
        ("in the first half of 2024", "2024-01-01", "2024-06-30"),
        ("a good week", "2026-12-28", "2027-01-03"),
        ("the week of March 11", "2026-03-09", "2026-03-15"),
        ("since 2024-01-02", "2024-01-03", "2026-12-31"),
        ("in 2023", "2023-01-01", "2023-12-31"),
        ("since 2024", "2024-01-01", "2026-12-31"),
        ("from March to June 2023", "2023-03-01", "2023-06-30"),
    ],
)
def test_period_is_measured_from_the_latest_trading_date(text, expected_start, expected_end):
    period = parse_period(find_period_text(text), DATES)

    assert (str(period.start), str(period.end)) == (expected_start, expected_end)


@pytest.mark.parametrize(
    "text", ["above the 50-day average", "52 week high", "it may fall", "I have $2000", "MAR price"]
)
def test_similar_wording_is_not_a_period(text):
    assert find_period_text(text) is None


def test_yesterday_is_the_latest_trading_date_before_the_open():
    dates = ReferenceDates(date(2027, 1, 11), date(2027, 1, 12))

    assert parse_period("yesterday", dates).start == date(2027, 1, 11)


def test_impossible_date_is_rejected():
    with pytest.raises(InvalidDateError):
        parse_period("feb 30", DATES)
