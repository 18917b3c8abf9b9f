"""The NYSE calendar: trading days, session hours and early closes. Instants are in UTC."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from functools import cache, lru_cache

import holidays

from tickerlight.core.clock import EASTERN_TIME
from tickerlight.core.settings import get_settings

_PRE_MARKET_START = time(4)
_OPEN = time(9, 30)
_EARLY_CLOSE = time(13)
_CLOSE = time(16)
_AFTER_HOURS_DURATION = timedelta(hours=4)


class MarketState(StrEnum):
    PRE = "pre"
    OPEN = "open"
    POST = "post"
    CLOSED = "closed"


class MarketCalendar:
    def __init__(self, unscheduled_closures: Iterable[date] = ()) -> None:
        self._unscheduled_closures = frozenset(unscheduled_closures)

    def is_trading_day(self, day: date) -> bool:
        return (
            day.weekday() < 5
            and day not in _list_holidays(day.year, holidays.PUBLIC)
            and day not in self._unscheduled_closures
        )

    def add_trading_days(self, day: date, count: int) -> date:
        """Return the `count`-th trading day after `day`, or before it if `count` is negative."""
        step = timedelta(days=1 if count > 0 else -1)
        for _ in range(abs(count)):
            day += step
            while not self.is_trading_day(day):
                day += step
        return day

    def list_trading_days(self, first_date: date, last_date: date) -> list[date]:
        """Return the trading days from `first_date` to `last_date`, both inclusive."""
        ordinals = range(first_date.toordinal(), last_date.toordinal() + 1)
        return [day for day in map(date.fromordinal, ordinals) if self.is_trading_day(day)]

    def get_open_time(self, day: date) -> datetime:
        return _combine_eastern(day, _OPEN)

    def get_close_time(self, day: date) -> datetime:
        closes_early = day in _list_holidays(day.year, holidays.HALF_DAY)
        return _combine_eastern(day, _EARLY_CLOSE if closes_early else _CLOSE)

    def get_state(self, instant: datetime) -> MarketState:
        """Return the state at `instant`. A state includes its start, so 16:00:00 is POST."""
        transitions = self._list_transitions(get_eastern_date(instant))
        started_states = [state for start, state in transitions if start <= instant]
        return started_states[-1] if started_states else MarketState.CLOSED

    def get_next_transition_time(self, instant: datetime) -> datetime:
        """Return the first time after `instant` at which the state changes."""
        day = get_eastern_date(instant)
        next_day = self.add_trading_days(day, 1)
        transitions = self._list_transitions(day) + self._list_transitions(next_day)
        return next(start for start, _ in transitions if start > instant)

    def get_last_opened_date(self, instant: datetime) -> date:
        """Return the latest trading day whose open is at or before `instant`."""
        day = get_eastern_date(instant)
        has_opened = self.is_trading_day(day) and self.get_open_time(day) <= instant
        return day if has_opened else self.add_trading_days(day, -1)

    def get_last_closed_date(self, instant: datetime) -> date:
        """Return the latest trading day whose close is at or before `instant`."""
        day = self.get_last_opened_date(instant)
        return day if self.get_close_time(day) <= instant else self.add_trading_days(day, -1)

    def get_next_open_time(self, instant: datetime) -> datetime:
        return self.get_open_time(self.add_trading_days(self.get_last_opened_date(instant), 1))

    def get_next_close_time(self, instant: datetime) -> datetime:
        return self.get_close_time(self.add_trading_days(self.get_last_closed_date(instant), 1))

    def _list_transitions(self, day: date) -> list[tuple[datetime, MarketState]]:
        if not self.is_trading_day(day):
            return []
        close_time = self.get_close_time(day)
        return [
            (_combine_eastern(day, _PRE_MARKET_START), MarketState.PRE),
            (self.get_open_time(day), MarketState.OPEN),
            (close_time, MarketState.POST),
            (close_time + _AFTER_HOURS_DURATION, MarketState.CLOSED),
        ]


def get_calendar() -> MarketCalendar:
    """Return the calendar with the closures of the MARKET_CLOSURES setting."""
    return MarketCalendar(get_settings().market_closures)


def get_eastern_date(instant: datetime) -> date:
    return instant.astimezone(EASTERN_TIME).date()


@lru_cache(maxsize=1024)
def _combine_eastern(day: date, wall_time: time) -> datetime:
    return datetime.combine(day, wall_time, EASTERN_TIME).astimezone(UTC)


@cache
def _list_holidays(year: int, category: str) -> frozenset[date]:
    return frozenset(holidays.financial_holidays("NYSE", years=year, categories=(category,)))
