"""Turns a match of a named day, month or quarter into a period."""

import re
from datetime import date

from tickerlight.assistant.understanding.holiday_dates import get_holiday_date
from tickerlight.assistant.understanding.periods import (
    ONE_DAY,
    UNIT_LENGTHS,
    Period,
    ReferenceDates,
    create_calendar_period,
    create_day_period,
)

_MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"]
_QUARTER_NUMBERS = {"first": 1, "second": 2, "third": 3, "fourth": 4}


class InvalidDateError(ValueError):
    pass


def _create_date(year: int, month: int, day: int) -> date:
    try:
        return date(year, month, day)
    except ValueError:
        raise InvalidDateError(f"no such date: year={year}, month={month}, day={day}") from None


def _resolve_day(year: str | None, month: int, day: str, dates: ReferenceDates) -> Period:
    """Without a `year`, resolve to the most recent such day."""
    today = dates.current_date
    day_number = int(day.rstrip("stndrh"))
    if year is None:
        is_upcoming = (month, day_number) > (today.month, today.day)
        year_number = today.year - 1 if is_upcoming else today.year
    else:
        year_number = int(year if len(year) == 4 else f"20{year}")
    return create_day_period(_create_date(year_number, month, day_number))


def _get_month_number(name: str) -> int:
    return _MONTHS.index(name[:3]) + 1


def parse_iso_date(match: re.Match[str], dates: ReferenceDates) -> Period:
    return _resolve_day(match[1], int(match[2]), match[3], dates)


def parse_numeric_date(match: re.Match[str], dates: ReferenceDates) -> Period:
    return _resolve_day(match[3], int(match[1]), match[2], dates)


def parse_month_first_date(match: re.Match[str], dates: ReferenceDates) -> Period:
    return _resolve_day(match[3], _get_month_number(match[1]), match[2], dates)


def parse_day_first_date(match: re.Match[str], dates: ReferenceDates) -> Period:
    return _resolve_day(match[3], _get_month_number(match[2]), match[1], dates)


def parse_month(match: re.Match[str], dates: ReferenceDates) -> Period:
    latest = dates.latest_trading_date
    month = _get_month_number(match[1] or match[3])
    year = int(match[2] or (latest.year if month <= latest.month else latest.year - 1))
    return create_calendar_period(date(year, month, 1), "month")


def parse_quarter(match: re.Match[str], dates: ReferenceDates) -> Period:
    latest = dates.latest_trading_date
    month = int(_QUARTER_NUMBERS.get(match[2]) or match[1]) * 3 - 2
    year = int(match[3] or (latest.year if month <= latest.month else latest.year - 1))
    return create_calendar_period(date(year, month, 1), "quarter")


def parse_quarter_by_last_month(match: re.Match[str], dates: ReferenceDates) -> Period:
    end = parse_month(match, dates).end
    return Period(end + ONE_DAY - UNIT_LENGTHS["quarter"], end, f"in the {end:%B %Y} quarter")


def parse_holiday(match: re.Match[str], dates: ReferenceDates) -> Period:
    day = get_holiday_date(match[1], int(match[2] or dates.current_date.year))
    if match[2] is None and day > dates.current_date:
        day = get_holiday_date(match[1], day.year - 1)
    return create_day_period(day)
