from datetime import date, datetime

import pytest

from tests.support.clock import parse_eastern_time
from tickerlight.market.calendar import MarketCalendar, get_calendar

calendar = MarketCalendar()


@pytest.mark.parametrize(
    ("eastern_time", "expected_state"),
    [
        ("2027-01-12 03:59", "closed"),
        ("2027-01-12 04:00", "pre"),
        ("2027-01-12 09:30", "open"),
        ("2027-01-12 16:00", "post"),
        ("2027-01-12 19:59", "post"),
        ("2027-01-12 20:00", "closed"),
        ("2027-01-16 12:00", "closed"),
        ("2027-01-18 12:00", "closed"),
        ("2025-01-09 12:00", "closed"),
        ("2027-11-26 12:59", "open"),
        ("2027-11-26 13:01", "post"),
        ("2027-11-26 17:01", "closed"),
    ],
)
def test_state_follows_session_hours_holidays_and_early_closes(eastern_time, expected_state):
    assert calendar.get_state(parse_eastern_time(eastern_time)) == expected_state


@pytest.mark.parametrize(
    ("instant", "expected_state"), [("2027-03-12T13:45Z", "pre"), ("2027-03-15T13:45Z", "open")]
)
def test_state_follows_daylight_saving_time(instant, expected_state):
    assert calendar.get_state(datetime.fromisoformat(instant)) == expected_state


def test_setting_adds_an_unscheduled_closure(app, settings):
    settings.market_closures = [date(2027, 1, 12)]

    assert not get_calendar().is_trading_day(date(2027, 1, 12))


@pytest.mark.parametrize(("day", "count", "expected_day"), [(15, 1, 19), (19, -1, 15), (16, 2, 20)])
def test_adding_trading_days_skips_weekends_and_holidays(day, count, expected_day):
    assert calendar.add_trading_days(date(2027, 1, day), count) == date(2027, 1, expected_day)


@pytest.mark.parametrize(
    ("eastern_time", "opened_day", "closed_day"),
    [("2027-01-19 09:29", 15, 15), ("2027-01-19 09:30", 19, 15), ("2027-01-19 23:00", 19, 19)],
)
def test_last_opened_and_closed_dates_are_new_york_dates(eastern_time, opened_day, closed_day):
    instant = parse_eastern_time(eastern_time)

    assert calendar.get_last_opened_date(instant) == date(2027, 1, opened_day)
    assert calendar.get_last_closed_date(instant) == date(2027, 1, closed_day)
