from datetime import UTC, datetime, timedelta

from tickerlight.core.clock import EASTERN_TIME


def parse_eastern_time(text):
    """Return the UTC instant of a New York wall-clock time such as "2027-01-12 11:00"."""
    return datetime.fromisoformat(text).replace(tzinfo=EASTERN_TIME).astimezone(UTC)


class FrozenClock:
    def __init__(self, now):
        self.now = now

    def get_time(self):
        return self.now

    def set_eastern_time(self, text):
        self.now = parse_eastern_time(text)

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
