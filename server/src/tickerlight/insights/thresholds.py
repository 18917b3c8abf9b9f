"""A call's threshold, in decimal arithmetic at the displayed precision."""

from decimal import ROUND_CEILING, ROUND_FLOOR, Decimal

from tickerlight.core.formatting import Number, round_price
from tickerlight.insights.models import InsightDirection


def compute_threshold(
    price: Number, direction: InsightDirection, required_move_pct: Decimal
) -> Decimal:
    """Return the close that a call needs, rounded away from `price` so that it always differs."""
    exact_threshold = round_price(price) * (1 + direction.sign * required_move_pct / 100)
    rounding = ROUND_CEILING if direction is InsightDirection.UP else ROUND_FLOOR
    return exact_threshold.quantize(round_price(exact_threshold), rounding)


def compute_margin(close: Number, direction: InsightDirection, threshold: Decimal) -> Decimal:
    """Return how far `close` is beyond `threshold`; it is negative if `close` falls short."""
    return (round_price(close) - round_price(threshold)) * direction.sign


def meets_threshold(close: Number, direction: InsightDirection, threshold: Decimal) -> bool:
    return compute_margin(close, direction, threshold) >= 0
