"""The app's indicators are tested against the same fixture file."""

import json
from operator import itemgetter
from pathlib import Path

import numpy as np
import pytest

from tickerlight.market.history import PriceHistory
from tickerlight.market.indicators import compute_macd, compute_moving_average, compute_rsi
from tickerlight.market.levels import find_levels, slice_last_year

FIXTURE = json.loads((Path(__file__).parents[1] / "fixtures" / "indicators.json").read_text())
REFERENCE = FIXTURE["reference"]
REFERENCE_CLOSES = np.array(REFERENCE["closes"], dtype=float)


def build_history(closes):
    prices = np.array(closes, dtype=float)
    dates = np.datetime64("2026-12-31") - np.arange(len(closes))[::-1]
    return PriceHistory(dates, prices, prices, prices, prices, volumes=np.ones(len(closes)))


def test_rsi_matches_the_reference():
    assert compute_rsi(REFERENCE_CLOSES)[-1] == pytest.approx(REFERENCE["rsi"], abs=1e-4)


def test_macd_matches_the_reference():
    macd = compute_macd(REFERENCE_CLOSES)

    assert macd.line[-1] == pytest.approx(REFERENCE["macd"], abs=1e-4)
    assert macd.signal[-1] == pytest.approx(REFERENCE["signal"], abs=1e-4)


@pytest.mark.parametrize("case", REFERENCE["movingAverages"], ids=itemgetter("period"))
def test_moving_average_matches_the_reference(case):
    averages = compute_moving_average(REFERENCE_CLOSES, case["period"])

    assert averages[-1] == pytest.approx(case["value"], abs=1e-4)


@pytest.mark.parametrize("case", FIXTURE["rsiLimits"], ids=itemgetter("name"))
def test_rsi_of_a_monotonic_price(case):
    assert compute_rsi(build_history(case["closes"]).closes)[-1] == case["rsi"]


@pytest.mark.parametrize("case", FIXTURE["levels"], ids=itemgetter("name"))
def test_levels_are_the_nearest_pivots(case):
    levels = find_levels(build_history(case["closes"]), price=case["closes"][-1])

    assert levels == (case["support"], case["resistance"])


def test_last_year_starts_after_the_same_date_a_year_earlier():
    history = slice_last_year(build_history([100] * 400))

    assert history.dates[0] == np.datetime64("2026-01-01")
