"""Converts a clause to filters on one metric. An empty list means that the clause does not fit."""

from collections.abc import Callable
from dataclasses import replace

from tickerlight.market.levels import NEAR_LEVEL_PERCENT
from tickerlight.screener.criteria import (
    MAX_THRESHOLD,
    METRIC_DECIMALS,
    NumericFilter,
    NumericOperator,
)
from tickerlight.screener.language.clauses import Clause
from tickerlight.screener.language.meanings import Comparison, Level, Quantity, Superlative
from tickerlight.screener.metrics.definitions import MetricKind, MetricUnit, NumericMetric

# "Around 50" is the range within this fraction of 50.
APPROXIMATION_TOLERANCE = 0.1
# "5% from the high" asks for stocks near it, and "30% from the high" for stocks far from it.
_MAX_NEAR_PERCENT = 5
_COMPARISON_SIGNS: dict[Comparison | None, int] = {"gt": 1, "gte": 1, "lt": -1, "lte": -1}
_ALTERNATIVE_UNITS = {MetricUnit.RATIO: MetricUnit.MULTIPLE, MetricUnit.NUMBER: MetricUnit.PERCENT}


def build_filters(metric: NumericMetric, clause: Clause) -> list[NumericFilter]:
    if metric.unit is MetricUnit.MULTIPLE:
        filters = _compare_multiple(metric, clause)
    elif clause.baseline or not _accepts_unit(metric, clause.quantity):
        return []
    else:
        filters = _COMPARERS[metric.kind](metric, clause)
    minimum, maximum = max(metric.bounds[0], -MAX_THRESHOLD), min(metric.bounds[1], MAX_THRESHOLD)
    return filters if all(minimum <= item.value <= maximum for item in filters) else []


def get_side_sign(clause: Clause) -> int:
    """Return 1 for "above", -1 for "below", and otherwise 0."""
    return _COMPARISON_SIGNS.get(clause.side.comparison, 0) if clause.side else 0


def get_level_sign(metric: NumericMetric, level: Level | Superlative) -> int:
    """Return 1 if `level` asks for high values of `metric`, or -1 if for low ones."""
    return -level.sign if level.kind == "quality" and metric.prefers_low else level.sign


def _accepts_unit(metric: NumericMetric, quantity: Quantity | None) -> bool:
    return not quantity or quantity.unit in (None, metric.unit, _ALTERNATIVE_UNITS.get(metric.unit))


def _compare_quantity(
    metric: NumericMetric, quantity: Quantity, default_operator: NumericOperator
) -> list[NumericFilter]:
    if quantity.upper_value is not None:
        return _build_range(metric, quantity.value, quantity.upper_value)
    if quantity.comparison == "near":
        tolerance = abs(quantity.value) * APPROXIMATION_TOLERANCE
        return _build_range(metric, quantity.value - tolerance, quantity.value + tolerance)
    if quantity.comparison is None or quantity.comparison == "far":
        return [NumericFilter(metric.key, default_operator, quantity.value)]
    return [NumericFilter(metric.key, quantity.comparison, quantity.value)]


def _build_range(metric: NumericMetric, lower: float, upper: float) -> list[NumericFilter]:
    return [
        NumericFilter(metric.key, "gte", round(lower, METRIC_DECIMALS)),
        NumericFilter(metric.key, "lte", round(upper, METRIC_DECIMALS)),
    ]


def _compare_level(metric: NumericMetric, level: Level) -> list[NumericFilter]:
    sign = get_level_sign(metric, level)
    threshold = metric.high if sign > 0 else metric.low
    if level.kind == "sign":
        threshold = 0 if sign > 0 or metric.bounds[0] < 0 else None
    operator: NumericOperator = "gt" if sign > 0 else "lt"
    return [] if threshold is None else [NumericFilter(metric.key, operator, threshold)]


def _compare_magnitude(metric: NumericMetric, quantity: Quantity, sign: int) -> list[NumericFilter]:
    """Read `quantity` as the size of a move in the direction of `sign`: "down more than 10%"."""
    if quantity.upper_value is not None and quantity.is_signed:
        return _compare_quantity(metric, quantity, "gte")
    magnitude = replace(quantity, value=abs(quantity.value))
    return [item.apply_sign(sign) for item in _compare_quantity(metric, magnitude, "gte")]


def _compare_plain(metric: NumericMetric, clause: Clause) -> list[NumericFilter]:
    quantity, level = clause.quantity, clause.level
    if clause.move or clause.side:
        return []
    if quantity is None:
        return _compare_level(metric, level) if level else []
    # "RSI 70" asks for a high value, whereas "P/E 40" is the most that the user accepts.
    is_high = metric.unit is MetricUnit.NUMBER and quantity.value >= (metric.high or 0)
    is_upper_bound = metric.prefers_low or quantity.value < 0 or quantity.value == metric.bounds[0]
    # A negated number is one that the stock has not reached: "RSI has not hit 70".
    sign = -1 if is_upper_bound and not (is_high or clause.negation) else 1
    if level:
        sign = get_level_sign(metric, level)
        # The number in "high yield under 50" cannot be the yield.
        if _COMPARISON_SIGNS.get(quantity.comparison) == -sign:
            return []
    return _compare_quantity(metric, quantity, "gte" if sign > 0 else "lte")


def _compare_multiple(metric: NumericMetric, clause: Clause) -> list[NumericFilter]:
    """Read "2x average", "50% above average" or "above average"."""
    quantity, level, move = clause.quantity, clause.level, clause.move
    # Only in "volume up 50%" does a move describe the volume and not the price.
    if (move and clause.slots[:2] != ("subject", "move")) or (clause.side and not clause.baseline):
        return []
    sign = move.sign if move else get_side_sign(clause)
    if level and level.kind == "average":
        sign = level.sign
    if quantity is None and sign:
        return [NumericFilter(metric.key, "gt" if sign > 0 else "lt", 1)]
    if quantity and quantity.unit is MetricUnit.PERCENT and quantity.upper_value is None:
        # "Vol under 20%" names no average, so it is a volatility.
        is_relative = sign or clause.baseline or quantity.value >= 100
        filters = _compare_magnitude(metric, quantity, sign or 1) if is_relative else []
        return [replace(item, value=abs(sign) + item.value / 100) for item in filters]
    if not _accepts_unit(metric, quantity):
        return []
    return _compare_plain(metric, clause._replace(move=None, side=None))


def _compare_change(metric: NumericMetric, clause: Clause) -> list[NumericFilter]:
    move, level = clause.move, clause.level
    if move is None:
        return _compare_plain(metric, clause)
    if clause.side or (level and level.sign < 0):
        return []
    if clause.quantity:
        return _compare_magnitude(metric, clause.quantity, move.sign)
    if level:
        return _compare_level(metric, Level(move.sign, "size"))
    return [NumericFilter(metric.key, "gt", move.threshold).apply_sign(move.sign)]


def _compare_offset(metric: NumericMetric, clause: Clause) -> list[NumericFilter]:
    quantity, sign = clause.quantity, get_side_sign(clause)
    if clause.move or (clause.side and clause.side.comparison == "far"):
        return []
    if clause.level:
        return _compare_level(metric, Level(sign, "size")) if sign and not quantity else []
    if quantity is None and sign:
        return [NumericFilter(metric.key, "gt", 0).apply_sign(sign)]
    quantity = quantity or Quantity(NEAR_LEVEL_PERCENT)
    if quantity.comparison in ("near", "lt", "lte") or not (sign or quantity.comparison):
        distance = quantity.upper_value or quantity.value
        return _build_range(metric, 0 if sign > 0 else -distance, 0 if sign < 0 else distance)
    return _compare_magnitude(metric, quantity, sign) if sign else []


def _compare_distance(metric: NumericMetric, clause: Clause) -> list[NumericFilter]:
    quantity, move = clause.quantity, clause.move
    comparison = clause.side.comparison if clause.side else None
    sign = move.sign if move else get_side_sign(clause)
    if clause.level or sign == -metric.side or (comparison == "near" and (move or quantity)):
        return []
    if quantity is None and move and move.threshold > (metric.high or 0):
        return [NumericFilter(metric.key, "gt", move.threshold)]
    if quantity is None:
        is_far = clause.has_order("move", "subject") or comparison == "far"
        return _compare_level(metric, Level(1 if is_far else -1, "size"))
    if quantity.is_count:
        return []
    if quantity.comparison == "near":
        return [NumericFilter(metric.key, "lte", quantity.upper_value or quantity.value)]
    is_far = bool(move) or abs(quantity.value) > _MAX_NEAR_PERCENT
    distance = replace(quantity, value=abs(quantity.value))
    return _compare_quantity(metric, distance, "gte" if is_far else "lte")


def _compare_countdown(metric: NumericMetric, clause: Clause) -> list[NumericFilter]:
    period = clause.period
    if clause.level or clause.move or (period and (clause.quantity or period.tense == "past")):
        return []
    if period is None:
        is_near = clause.side and clause.side.comparison == "near" and not clause.quantity
        return _compare_plain(metric, Clause(level=Level(-1, "size")) if is_near else clause)
    # "Over the next 2 weeks" and "within 2 weeks" name a window; "over 2 weeks away" does not.
    if period.tense or period.comparison == "near":
        period = replace(period, comparison=None)
    return _compare_quantity(metric, period, "lte")


_COMPARERS: dict[MetricKind, Callable[[NumericMetric, Clause], list[NumericFilter]]] = {
    MetricKind.PLAIN: _compare_plain,
    MetricKind.CHANGE: _compare_change,
    MetricKind.OFFSET: _compare_offset,
    MetricKind.DISTANCE: _compare_distance,
    MetricKind.COUNTDOWN: _compare_countdown,
}
