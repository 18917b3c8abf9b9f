"""Dates and periods in a question: "last week", "this year", "on Feb 3, 2022"."""

import re
from collections.abc import Callable
from dataclasses import replace
from datetime import date, timedelta

from tickerlight.assistant.understanding import date_parsing
from tickerlight.assistant.understanding.holiday_dates import HOLIDAY_PATTERN
from tickerlight.assistant.understanding.periods import (
    ONE_DAY,
    UNIT_LENGTHS,
    Period,
    ReferenceDates,
    create_calendar_period,
    create_day_period,
)
from tickerlight.assistant.understanding.phrases import WORDS_BY_COUNT, spell_count
from tickerlight.core.formatting import format_date
from tickerlight.market.calendar import MarketCalendar

_WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
_COUNTS = {word: count for count, word in WORDS_BY_COUNT.items()}
_COUNTS |= {"a": 1, "couple": 2, "couple of": 2, "few": 3, "several": 4}
_UNITS = {unit[0]: unit for unit in UNIT_LENGTHS}

_MONTH = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b"
)
_YEAR = r"(?<![$.,])(?:19[89]|20[0-4])\d"
_DAY = r"\d\d?(?:st|nd|rd|th)?\b(?!%)"
_COUNT = rf"[1-9]\d{{0,2}}|{'|'.join(WORDS_BY_COUNT.values())}|couple(?: of)?|few|several"
_UNIT = r"day|week|wk|month|mo|quarter|year|yr"


_Parser = tuple[str, Callable[[re.Match[str], ReferenceDates], Period]]


def find_period_text(text: str) -> str | None:
    """Return the first expression in `text` that names a date or a period, in lower case."""
    match = _ANY_PERIOD_PATTERN.search(text.lower())
    return match.group() if match else None


def parse_period(period_text: str, dates: ReferenceDates) -> Period:
    """Parse a result of `find_period_text`. Raise InvalidDateError for a date like "Feb 30"."""
    for pattern, parse_match in _PARSERS:
        if match := re.fullmatch(pattern, period_text):
            return parse_match(match, dates)
    raise date_parsing.InvalidDateError("period_text is not a result of find_period_text")


def _parse_half_year(match: re.Match[str], dates: ReferenceDates) -> Period:
    year = parse_period(match[2] or "this year", dates).start.year
    start = date(year, 1 if match[1] == "first" else 7, 1)
    end = start + 2 * UNIT_LENGTHS["quarter"] - ONE_DAY
    return Period(start, end, f"in the {match[1]} half of {year}")


def _parse_week_of_day(match: re.Match[str], dates: ReferenceDates) -> Period:
    return create_calendar_period(parse_period(match[1], dates).start, "week")


def _parse_period_boundary(match: re.Match[str], dates: ReferenceDates) -> Period:
    period = parse_period(match[2], dates)
    day, step = (period.start - ONE_DAY, 1) if match[1] else (period.end + ONE_DAY, -1)
    return create_day_period(MarketCalendar().add_trading_days(day, step))


def _parse_year(match: re.Match[str], _dates: ReferenceDates) -> Period:
    return create_calendar_period(date(int(match[1]), 1, 1), "year")


def _parse_current_unit(match: re.Match[str], dates: ReferenceDates) -> Period:
    unit = _UNITS[next(filter(None, match.groups()))[0]]
    period = create_calendar_period(dates.latest_trading_date, unit)
    return replace(period, label=f"this {unit}") if period.end >= dates.current_date else period


def _parse_previous_unit(match: re.Match[str], dates: ReferenceDates) -> Period:
    current_period = _parse_current_unit(match, dates)
    period = create_calendar_period(current_period.start - ONE_DAY, match[1])
    return replace(period, label="last week") if current_period.label == "this week" else period


def _parse_trailing_period(match: re.Match[str], dates: ReferenceDates) -> Period:
    count = int(_COUNTS.get(match[1], match[1] or 1))
    unit = _UNITS[match[2][0]]
    start = dates.latest_trading_date - count * UNIT_LENGTHS[unit] + ONE_DAY
    length = unit if count == 1 else f"{spell_count(count)} {unit}s"
    return Period(start, dates.latest_trading_date, f"over the past {length}")


def _parse_recent_period(_match: re.Match[str], dates: ReferenceDates) -> Period:
    return parse_period("past month", dates)


def _parse_today(_match: re.Match[str], dates: ReferenceDates) -> Period:
    return create_day_period(dates.latest_trading_date)


def _parse_yesterday(_match: re.Match[str], dates: ReferenceDates) -> Period:
    # Before the open, the latest trading date is itself yesterday.
    if dates.current_date - ONE_DAY == dates.latest_trading_date:
        return create_day_period(dates.latest_trading_date)
    return create_day_period(dates.latest_trading_date - ONE_DAY)


def _parse_weekday(match: re.Match[str], dates: ReferenceDates) -> Period:
    day_count = (dates.latest_trading_date.weekday() - _WEEKDAYS.index(match[2])) % 7
    day = dates.latest_trading_date - timedelta(days=day_count)
    is_previous_week = match[1] is not None and day == dates.current_date
    return create_day_period(day - timedelta(weeks=1) if is_previous_week else day)


def _get_range_start(first: Period, first_text: str) -> date:
    """A range from a date starts at that date's close; one from a weekday includes that day."""
    is_date = first.is_single_day and re.search(rf"\d|end of|{HOLIDAY_PATTERN}", first_text)
    return first.start + ONE_DAY if is_date else first.start


def _parse_open_range(match: re.Match[str], dates: ReferenceDates) -> Period:
    first = parse_period(match[1], dates)
    start = _get_range_start(first, match[1])
    label = f"since {format_date(first.start, with_year=True)}"
    return Period(start, max(start, dates.latest_trading_date), label)


def _parse_closed_range(match: re.Match[str], dates: ReferenceDates) -> Period:
    last = parse_period(match[2], dates)
    # In "from March to June 2023", the end supplies the year of the start.
    has_month = re.search(_MONTH, match[1])
    first = parse_period(match[1], ReferenceDates(last.end, last.end) if has_month else dates)
    start, end = min(first.start, last.start), max(first.end, last.end)
    start_text, end_text = format_date(start, with_year=True), format_date(end, with_year=True)
    if first.start < last.start:
        start = _get_range_start(first, match[1])
    return Period(start, end, f"from {start_text} to {end_text}")


def _join_patterns(parsers: list[_Parser]) -> str:
    """Return one alternation of the patterns of `parsers`, without their capturing groups."""
    return "|".join(re.sub(r"\((?!\?)", "(?:", pattern) for pattern, _ in parsers)


_SIMPLE_PARSERS: list[_Parser] = [
    (rf"({HOLIDAY_PATTERN})(?:,? ({_YEAR}))?", date_parsing.parse_holiday),
    (rf"({_MONTH})(?: ({_YEAR}))? quarter", date_parsing.parse_quarter_by_last_month),
    (
        rf"quarter (?:that )?end(?:ed|ing) (?:in )?({_MONTH})(?: {_DAY})?(?:,? ({_YEAR}))?",
        date_parsing.parse_quarter_by_last_month,
    ),
    (
        r"(?:the )?(?:end|(?:last|(first)) (?:trading )?day) of "
        rf"((?:{_MONTH}|q[1-4])(?: {_YEAR})?|{_YEAR}|last (?:week|month|year))",
        _parse_period_boundary,
    ),
    (rf"({_YEAR})-(\d\d?)-(\d\d?)", date_parsing.parse_iso_date),
    (r"(1[0-2]|0?[1-9])/([0-3]?\d)(?:/(\d{4}|\d\d))?", date_parsing.parse_numeric_date),
    (rf"({_MONTH})\.? (?:the )?({_DAY})(?:,? ?({_YEAR}))?", date_parsing.parse_month_first_date),
    (rf"({_DAY}) (?:of )?({_MONTH})(?:,? ({_YEAR}))?", date_parsing.parse_day_first_date),
    # "May" is also a verb and "MAR" a symbol, so alone they must follow a preposition.
    (
        rf"({_MONTH}),? (?:of )?({_YEAR})"
        rf"|((?!may\b|mar\b){_MONTH}|(?:(?<=in )|(?<=since )|(?<=from )|(?<=to )|^(?=may$))may)",
        date_parsing.parse_month,
    ),
    (
        rf"(?:q([1-4])|(first|second|third|fourth) quarter)(?: (?:of )?(?:fy ?)?({_YEAR}))?",
        date_parsing.parse_quarter,
    ),
    (rf"(first|second) half(?: of ({_YEAR}|last year))?", _parse_half_year),
    (rf"({_YEAR})", _parse_year),
    (
        r"(?:this|(?:start|beginning) of (?:the|this)) (week|month|quarter|year)"
        r"|(month|quarter|year)[ -]to[ -]date|([mqy])td",
        _parse_current_unit,
    ),
    (rf"(?:past|last|previous) ({_COUNT}) (?:trading )?({_UNIT})s?", _parse_trailing_period),
    (
        rf"(?:past|the last|over the|on the|for the) ()({_UNIT})(?! of| end| that)",
        _parse_trailing_period,
    ),
    (r"(?:the|good|bad|rough|great|tough) (week|month)(?! of)", _parse_current_unit),
    (r"(?:last|previous) (week|month|quarter|year)", _parse_previous_unit),
    (rf"({_COUNT}|a) ({_UNIT})s? (?:ago|back)", _parse_trailing_period),
    # "50-day" and "52-week" name indicators, and "next 5 years" is not in the past.
    (
        r"(?!(?:one|1)[ -]day (?:drop|gain|loss|move|jump))"
        r"(?!\d+[ -]?day (?:mov|simple|exp|[se]?ma\b))"
        rf"(?<!next )(?!(?:14|20|50|100|200)[ -]?d|52[ -]?w)({_COUNT})[ -]?({_UNIT}|[dwmy])s?",
        _parse_trailing_period,
    ),
    (r"()(week|month|year)ly", _parse_trailing_period),
    (r"lately|recently|these days", _parse_recent_period),
    (r"today|this morning|this afternoon", _parse_today),
    (r"yesterday", _parse_yesterday),
    (rf"(last )?({'|'.join(_WEEKDAYS)})", _parse_weekday),
]
_SIMPLE_PERIOD = _join_patterns(_SIMPLE_PARSERS)
_PARSERS: list[_Parser] = [
    (
        rf"(?:from|between) ({_SIMPLE_PERIOD}) (?:to|and|through|until) ({_SIMPLE_PERIOD})",
        _parse_closed_range,
    ),
    (rf"since (?:the (?:start|beginning) of |early |last )??({_SIMPLE_PERIOD})", _parse_open_range),
    (rf"(?:(?:for|over) the )?week of ({_SIMPLE_PERIOD})", _parse_week_of_day),
    *_SIMPLE_PARSERS,
]
_ANY_PERIOD_PATTERN = re.compile(rf"\b(?:{_join_patterns(_PARSERS)})\b")
