"""The condition of an alert that is requested in words."""

import re
from decimal import Decimal
from typing import NamedTuple

from tickerlight.alerts.models import AlertType
from tickerlight.assistant.understanding.directions import find_direction
from tickerlight.assistant.understanding.features import COMPANY_MASK
from tickerlight.core.formatting import round_half_up, round_price

_NUMBER = r"(?<![\w.,])(\d{1,3}(?:,\d{3}){1,2}(?:\.\d+)?|\d{1,9}(?:[.,]\d+)?|\.\d+)"
_PERCENT_PATTERN = re.compile(rf"{_NUMBER} ?(?:%|percent|pct)")
_PRICE_PATTERN = re.compile(
    rf"(?<!-){_NUMBER}(k)?\b(?![.,]\d|[ -]?(?:day|week|wk|month|year|hour|minute|am|pm|shares))"
)
_RELATIVE_PATTERN = re.compile(r"\b(?:by|drops|falls|gains|rises|jumps|another|up|down) \$?$")
_ABOVE_PATTERN = re.compile(r"\b(?:above|over|north of|more than|higher than)\b|>")
_BELOW_PATTERN = re.compile(r"\b(?:below|under|beneath|south of|less than|lower than)\b|<")


class AlertCondition(NamedTuple):
    type: AlertType
    value: Decimal | None


def parse_alert_condition(text: str, current_price: Decimal) -> AlertCondition | None:
    """Return the percent move or the price that `text` names. A bare price is compared with now."""
    text = text.lower().replace(COMPANY_MASK, "it")
    if match := _PERCENT_PATTERN.search(text):
        return AlertCondition(AlertType.DAY_MOVE_PCT, round_half_up(_parse_number(match[1]), 2))
    match = _PRICE_PATTERN.search(text)
    if match is None:
        return None
    price = _parse_number(match[1]) * (1000 if match[2] else 1)
    direction = _find_side(text[: match.start()]) or _find_side(text)
    # "Drops $10" is a distance, unless the amount is so large that it must be the level itself.
    if direction and _RELATIVE_PATTERN.search(text, 0, match.start()) and price < current_price / 2:
        price = current_price + direction * price
    is_above = direction > 0 if direction else price > current_price
    alert_type = AlertType.PRICE_ABOVE if is_above else AlertType.PRICE_BELOW
    return AlertCondition(alert_type, round_price(price))


def _find_side(text: str) -> int:
    if _BELOW_PATTERN.search(text):
        return -1
    return 1 if _ABOVE_PATTERN.search(text) else find_direction(text)


def _parse_number(text: str) -> Decimal:
    """Read a comma as a thousands separator before three digits, and otherwise as a point."""
    is_grouped = re.fullmatch(r"[1-9]\d{0,2}(,\d{3})+(\.\d+)?", text)
    return Decimal(text.replace(",", "" if is_grouped else "."))
