from decimal import Decimal

import pytest

from tickerlight.assistant.understanding.alert_conditions import parse_alert_condition

CURRENT_PRICE = Decimal(200)


@pytest.mark.parametrize(
    ("text", "expected_type", "expected_value"),
    [
        ("ping me if it goes under 150", "priceBelow", "150"),
        ("alert me above $1,250.50", "priceAbove", "1250.50"),
        ("tell me when it hits 220", "priceAbove", "220"),
        ("tell me when it hits 180.", "priceBelow", "180"),
        ("set up an alert at 180", "priceBelow", "180"),
        ("drop me a note at 220", "priceAbove", "220"),
        ("alert me if it goes above 190", "priceAbove", "190"),
        ("alert me below 0,50", "priceBelow", "0.50"),
        ("alert me at 1.2k", "priceAbove", "1200"),
        ("warn me if it drops $10", "priceBelow", "190"),
        ("warn me if it drops to $10", "priceBelow", "10"),
        ("if it drops 10% from here", "priceBelow", "180"),
        ("if it moves 4% in a day", "dayMovePct", "4"),
        ("if it falls 2.5 percent", "dayMovePct", "2.5"),
    ],
)
def test_condition_is_read_from_the_wording(text, expected_type, expected_value):
    assert parse_alert_condition(text, CURRENT_PRICE) == (expected_type, Decimal(expected_value))


@pytest.mark.parametrize("text", ["set an alert", "at a 52 week high", "below -5"])
def test_wording_without_a_value_has_no_condition(text):
    assert parse_alert_condition(text, CURRENT_PRICE) is None
