"""The span of dates that a question is about."""

from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from tickerlight.core.formatting import format_date

# The period of a performance question or a comparison that names none.
DEFAULT_PERIOD_TEXT = "past year"
ONE_DAY = timedelta(days=1)
UNIT_LENGTHS = {
    "day": relativedelta(days=1),
    "week": relativedelta(weeks=1),
    "month": relativedelta(months=1),
    "quarter": relativedelta(months=3),
    "year": relativedelta(years=1),
}


@dataclass(frozen=True)
class ReferenceDates:
    """Relative periods count back from `latest_trading_date`, the last one with stored prices."""

    latest_trading_date: date
    current_date: date


@dataclass(frozen=True)
class Period:
    """Calendar dates, both inclusive. `label` completes "The stock rose ..."."""

    start: date
    end: date
    label: str

    @property
    def is_single_day(self) -> bool:
        return self.start == self.end


def create_day_period(day: date) -> Period:
    return Period(day, day, f"on {format_date(day, with_year=True)}")


def create_calendar_period(day: date, unit: str) -> Period:
    """Return the week, month, quarter or year that contains `day`."""
    monday, quarter_index = day - timedelta(days=day.weekday()), (day.month - 1) // 3
    start, name = {
        "week": (monday, f"the week of {format_date(monday, with_year=True)}"),
        "month": (day.replace(day=1), f"{day:%B %Y}"),
        "quarter": (date(day.year, quarter_index * 3 + 1, 1), f"Q{quarter_index + 1} {day.year}"),
        "year": (date(day.year, 1, 1), str(day.year)),
    }[unit]
    return Period(start, start + UNIT_LENGTHS[unit] - ONE_DAY, f"in {name}")
