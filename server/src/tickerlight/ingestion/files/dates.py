"""Parses the dates and times of a file. A time without an offset is New York time."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta, timezone, tzinfo
from functools import lru_cache

from dateutil import parser

from tickerlight.core.clock import EASTERN_TIME
from tickerlight.ingestion.files.table_reader import FileFormatError

_YEAR_LAST_DATE = re.compile(r"(\d{1,2})[/.-] ?(\d{1,2})[/.-] ?(?:\d{4}|\d{2})\b")
_SPREADSHEET_EPOCH = datetime(1899, 12, 30, tzinfo=EASTERN_TIME)
_TIME_ZONES: dict[str | None, tzinfo] = dict.fromkeys([None, "ET", "EST", "EDT"], EASTERN_TIME)
# They differ in year, month and day, so a date that omits a part parses differently under each.
_PARSER_DEFAULTS = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 2, tzinfo=UTC))


def detect_day_first(cells: Iterable[str]) -> bool:
    """Return whether dates such as 01/02/2024 start with the day, judging by all of `cells`."""
    matches = [match for cell in cells if (match := _YEAR_LAST_DATE.match(cell))]
    day_first = next((match[0] for match in matches if int(match[1]) > 12 >= int(match[2])), None)
    month_first = next((match[0] for match in matches if int(match[2]) > 12 >= int(match[1])), None)
    if day_first and month_first:
        raise FileFormatError(
            f'dates mix day-first "{day_first}" and month-first "{month_first}"; use YYYY-MM-DD'
        )
    ambiguous_date = next((match[0] for match in matches if int(match[1]) != int(match[2])), None)
    if ambiguous_date and not (day_first or month_first):
        raise FileFormatError(
            f'"{ambiguous_date}" is either day-first or month-first; use YYYY-MM-DD'
        )
    return day_first is not None


def parse_instant(cell: str, is_day_first: bool) -> datetime:
    """Return an aware datetime that keeps the offset written in `cell`."""
    try:
        instant = _parse_datetime(cell, is_day_first)
    except (ValueError, OverflowError):
        raise ValueError("not a complete date in a known time zone") from None
    return instant if instant.tzinfo else instant.replace(tzinfo=EASTERN_TIME)


def parse_date(cell: str, is_day_first: bool) -> date:
    return parse_instant(cell, is_day_first).date()


# The files of an import repeat the same few thousand dates.
@lru_cache(maxsize=2**14)
def parse_date_or_instant(cell: str, is_day_first: bool) -> date:
    """Return a date for midnight, as written or in New York, and otherwise a datetime."""
    instant = parse_instant(cell, is_day_first)
    for local_time in (instant, instant.astimezone(EASTERN_TIME)):
        if local_time.time() == time.min:
            return local_time.date()
    return instant


def _parse_datetime(cell: str, is_day_first: bool) -> datetime:
    if re.fullmatch(r"\d{5}(\.\d+)?", cell):
        return _SPREADSHEET_EPOCH + timedelta(seconds=round(float(cell) * 86_400))
    if re.fullmatch(r"\d{9,10}|\d{13}", cell):
        return datetime.fromtimestamp(int(cell[:10]), UTC)
    if re.match(r"\d\d-\d\d-\d\d\b|\d{1,7}$", cell):
        raise ValueError(f"the position of the year is ambiguous: cell={cell}")
    with suppress(ValueError):
        return datetime.fromisoformat(cell)
    first, second = (
        parser.parse(
            cell,
            default=default,
            dayfirst=is_day_first and bool(_YEAR_LAST_DATE.match(cell)),
            tzinfos=_get_time_zone,
        )
        for default in _PARSER_DEFAULTS
    )
    if first != second:
        raise ValueError(f"incomplete date: cell={cell}")
    return first


def _get_time_zone(name: str | None, offset_seconds: int | None) -> tzinfo:
    if offset_seconds is not None:
        return timezone(timedelta(seconds=offset_seconds))
    if name not in _TIME_ZONES:
        raise ValueError(f"unknown time zone: name={name}")
    return _TIME_ZONES[name]
