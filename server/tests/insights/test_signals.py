from decimal import Decimal

import numpy as np
import pytest

from tickerlight.insights.models import InsightDirection, SetupName
from tickerlight.insights.setups import SETUPS, ChartReadings
from tickerlight.insights.signals import compute_base_rate, compute_required_move, detect_signal
from tickerlight.insights.thresholds import compute_threshold
from tickerlight.market.history import PriceHistory

STEADY_DECLINE = list(np.linspace(130, 100, 150))
ACCELERATING_DECLINE = [130 - (day / 30) ** 2 for day in range(150)]

# The closes before the signal, the close that gives it, its setup, and that of the mirror image.
SETUP_CASES = [
    (STEADY_DECLINE, 102, SetupName.LEAVING_OVERSOLD, SetupName.LEAVING_OVERBOUGHT),
    ([100] * 149 + [99], 101, SetupName.CROSS_ABOVE_AVERAGE, SetupName.CROSS_BELOW_AVERAGE),
    (ACCELERATING_DECLINE, 108, SetupName.BULLISH_MACD_CROSS, SetupName.BEARISH_MACD_CROSS),
    ([100] * 145 + [105, 102, 103, 104], 106, SetupName.RESISTANCE_BREAK, SetupName.SUPPORT_BREAK),
]
SIGNAL_CLOSES = {
    name: [100 + (close - 100) * sign for close in [*closes, last_close]]
    for closes, last_close, up_name, down_name in SETUP_CASES
    for name, sign in [(up_name, 1), (down_name, -1)]
}


def build_history(closes, last_volume=200):
    prices = np.array(closes, dtype=float)
    dates = np.busday_offset("2026-01-05", np.arange(len(prices)))
    volumes = np.array([100.0] * (len(prices) - 1) + [last_volume])
    return PriceHistory(dates, prices, prices, prices, prices, volumes)


def is_setup_present(setup_name, closes):
    return SETUPS[setup_name].is_present(ChartReadings(build_history(closes)))


@pytest.mark.parametrize("setup_name", SetupName)
def test_setup_is_present_on_the_close_that_crosses(setup_name):
    assert is_setup_present(setup_name, SIGNAL_CLOSES[setup_name])


@pytest.mark.parametrize("setup_name", SetupName)
def test_setup_is_absent_on_the_close_before(setup_name):
    assert not is_setup_present(setup_name, SIGNAL_CLOSES[setup_name][:-1])


@pytest.mark.parametrize("setup_name", SetupName)
def test_setup_is_absent_while_the_price_stays_beyond(setup_name):
    closes = SIGNAL_CLOSES[setup_name]

    assert not is_setup_present(setup_name, [*closes, closes[-1]])


def test_level_passed_on_ordinary_volume_is_no_break():
    history = build_history(SIGNAL_CLOSES[SetupName.RESISTANCE_BREAK], last_volume=120)

    assert ChartReadings(history).break_direction is None


def test_first_listed_setup_is_used_when_several_are_present():
    signal = detect_signal(build_history([*STEADY_DECLINE, 110]))

    assert signal.setup_name is SetupName.LEAVING_OVERSOLD


def test_short_history_gives_no_signal():
    assert detect_signal(build_history([*STEADY_DECLINE[-124:], 102])) is None


def test_security_that_barely_moves_gives_no_signal():
    assert detect_signal(build_history([100] * 149 + [99.99, 100.01])) is None


@pytest.mark.parametrize(
    ("daily_log_return", "window_days", "expected_move_pct"),
    [(0.01, 5, "0.6"), (0.01, 10, "0.8"), (0.04, 10, "3.2"), (1.0, 10, "25.0")],
)
def test_required_move_scales_with_volatility(daily_log_return, window_days, expected_move_pct):
    closes = 100 * np.exp(np.array([0, daily_log_return] * 50))

    assert compute_required_move(closes, window_days) == Decimal(expected_move_pct)


@pytest.mark.parametrize(
    ("setup_name", "expected_rate"),
    [(SetupName.RESISTANCE_BREAK, 50), (SetupName.SUPPORT_BREAK, 25)],
)
def test_base_rate_is_the_share_of_past_windows_with_the_move(setup_name, expected_rate):
    closes = np.array([100, 100, 100, 100, 100, 103, 101, 105, 96], dtype=float)

    assert compute_base_rate(closes, SETUPS[setup_name], Decimal(2)) == expected_rate


@pytest.mark.parametrize(
    ("price", "direction", "required_move_pct", "expected_threshold"),
    [
        ("3.00", "up", "5", "3.15"),
        ("100", "down", "5", "95.00"),
        ("1.50", "up", "0.1", "1.51"),
        ("1.50", "down", "0.1", "1.49"),
        ("0.0449", "up", "10", "0.0494"),
    ],
)
def test_threshold_rounds_away_from_the_price(
    price, direction, required_move_pct, expected_threshold
):
    threshold = compute_threshold(
        Decimal(price), InsightDirection(direction), Decimal(required_move_pct)
    )

    assert str(threshold) == expected_threshold
