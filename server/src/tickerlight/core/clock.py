"""The one source of the current time."""

from datetime import UTC, datetime
from typing import Protocol
from zoneinfo import ZoneInfo

from flask import current_app

EASTERN_TIME = ZoneInfo("America/New_York")


class Clock(Protocol):
    def get_time(self) -> datetime:
        """Return the current time in UTC."""


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def get_current_time() -> datetime:
    clock: Clock = current_app.extensions["services"].clock
    return clock.get_time()
