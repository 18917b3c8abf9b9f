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
_FROM_NOW_PATTERN = re.compile(r"\bfrom (?:here|now|today|where|(?:the|its) current|current)")
_CONDITION_SEPARATOR = re.compile(r" (?:or|and) ", re.IGNORECASE)
MAX_CONDITION_COUNT = 2


class AlertCondition(NamedTuple):
    type: AlertType
    value: Decimal | None


def parse_alert_conditions(text: str, current_price: Decimal) -> list[AlertCondition]:
    """Return the conditions of `text`, such as the two of "above 150 or below 120"."""
    parts = _CONDITION_SEPARATOR.split(text)
    conditions = [item for part in parts if (item := parse_alert_condition(part, current_price))]
    if len(conditions) > 1:
        return list(dict.fromkeys(conditions))[:MAX_CONDITION_COUNT]
    # The direction of a single condition can be in another part: "at 150 or lower".
    return list(filter(None, [parse_alert_condition(text, current_price)]))


def parse_alert_condition(text: str, current_price: Decimal) -> AlertCondition | None:
    """Return the percent move or the price that `text` names. A bare price is compared with now."""
    text = text.lower().replace(COMPANY_MASK, "it")
    if match := _PERCENT_PATTERN.search(text):
        return _build_percent_condition(text, _parse_number(match[1]), current_price)
    match = _PRICE_PATTERN.search(text)
    if match is None:
        return None
    price = _parse_number(match[1]) * (1000 if match[2] else 1)
    direction = _find_threshold_direction(text[: match.start()]) or _find_threshold_direction(text)
    # "Drops $10" is a distance, unless the amount is so large that it must be the level itself.
    if direction and _RELATIVE_PATTERN.search(text, 0, match.start()) and price < current_price / 2:
        price = current_price + direction * price
    is_above = direction > 0 if direction else price > current_price
    alert_type = AlertType.PRICE_ABOVE if is_above else AlertType.PRICE_BELOW
    return AlertCondition(alert_type, round_price(price))


def _build_percent_condition(text: str, percent: Decimal, current_price: Decimal) -> AlertCondition:
    """A percentage is a day's move, unless it is measured "from here", which makes it a price."""
    direction = _find_threshold_direction(text)
    if not direction or not _FROM_NOW_PATTERN.search(text):
        return AlertCondition(AlertType.DAY_MOVE_PCT, round_half_up(percent, 2))
    alert_type = AlertType.PRICE_ABOVE if direction > 0 else AlertType.PRICE_BELOW
    return AlertCondition(alert_type, round_price(current_price * (1 + direction * percent / 100)))


def _find_threshold_direction(text: str) -> int:
    if _BELOW_PATTERN.search(text):
        return -1
    return 1 if _ABOVE_PATTERN.search(text) else find_direction(text)


def _parse_number(text: str) -> Decimal:
    """Read a comma as a thousands separator before three digits, and otherwise as a point."""
    is_grouped = re.fullmatch(r"[1-9]\d{0,2}(,\d{3})+(\.\d+)?", text)
    return Decimal(text.replace(",", "" if is_grouped else "."))
