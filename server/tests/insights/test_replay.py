import pytest

from tests.support.database import count_rows
from tests.support.market import create_stock
from tests.support.watchlist import watch_securities
from tickerlight.insights.models import Insight
from tickerlight.insights.replay import replay_stored_histories

# An accelerating decline to 100, then a close of 120 that lifts the RSI above 30.
SIGNAL_CLOSES = [*(round(269 - (day / 10) ** 2, 2) for day in range(131)), 120]


@pytest.fixture(autouse=True)
def _close_market(clock):
    clock.set_eastern_time("2027-01-12 17:00")


def run_replay(app):
    return app.test_cli_runner().invoke(args=["insights", "replay"])


def test_command_prints_the_hit_rate_beside_the_base_rate(app, session):
    create_stock(session, "UP", closes=[*SIGNAL_CLOSES, *[130] * 10])
    create_stock(session, "FLAT", closes=[*SIGNAL_CLOSES, *[120] * 10])

    rows = [line.split() for line in run_replay(app).output.splitlines()]

    assert rows[1] == ["leavingOversold", "2", "50.0%", "0.0%", "+50.0"]


def test_later_prices_do_not_change_a_signal(session):
    create_stock(session, "UP", closes=[*SIGNAL_CLOSES, *range(130, 230, 10)])
    create_stock(session, "DOWN", closes=[*SIGNAL_CLOSES, *range(110, 10, -10)])

    first_call, second_call = replay_stored_histories(session)

    assert first_call.signal == second_call.signal


def test_command_fails_if_no_window_has_ended(app, session):
    create_stock(session, closes=[*SIGNAL_CLOSES, *[130] * 9])

    result = run_replay(app)

    assert result.exit_code == 1
    assert "no graded call" in result.output


def test_replayed_calls_do_not_enter_a_users_record(app, session, user):
    watch_securities(session, user, create_stock(session, closes=[*SIGNAL_CLOSES, *[130] * 10]))

    assert run_replay(app).exit_code == 0
    assert count_rows(session, Insight) == 0
