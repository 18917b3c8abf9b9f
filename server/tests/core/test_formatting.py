from datetime import datetime
from decimal import Decimal

import pytest

from tickerlight.core import formatting


@pytest.mark.parametrize(
    ("price", "expected"),
    [
        (Decimal("0.0449"), "$0.0449"),
        (1250.5, "$1,250.50"),
        (337.32998657, "$337.33"),
        (2.675, "$2.68"),
    ],
)
def test_price_has_four_decimals_only_under_one_dollar(price, expected):
    assert formatting.format_price(price) == expected


@pytest.mark.parametrize(("percent", "expected"), [(2, "+2.0%"), (-3.14, "−3.1%"), (-0.04, "0.0%")])
def test_signed_percent_takes_its_sign_after_rounding(percent, expected):
    assert formatting.format_percent(percent, signed=True) == expected


def test_negative_amount_has_its_sign_before_the_dollar():
    assert formatting.format_dollars(-0.1) == "−$0.10"


@pytest.mark.parametrize(
    ("value", "expected"),
    [(950, "$950"), (5e6, "$5M"), (999_960_000, "$1B"), (4.92e12, "$4.92T"), (-2.5e9, "−$2.5B")],
)
def test_compact_number_uses_the_largest_suffix(value, expected):
    assert formatting.format_compact(value, prefix="$") == expected


def test_rounding_accepts_more_digits_than_the_default_precision():
    assert formatting.round_half_up(1e30, 2) == 10**30


def test_time_uses_the_new_york_date():
    instant = datetime.fromisoformat("2027-01-12T01:05:00Z")

    assert formatting.format_eastern_time(instant) == "Jan 11, 8:05 PM ET"


@pytest.mark.parametrize(
    ("words", "expected"), [(["A"], "A"), (["A", "B"], "A and B"), (["A", "B", "C"], "A, B and C")]
)
def test_words_are_joined_as_a_list(words, expected):
    assert formatting.join_words(words) == expected
