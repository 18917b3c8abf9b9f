"""Binds a clause to the catalogue. None means that the clause is unsupported."""

from dataclasses import replace

from tickerlight.screener.criteria import Filter, NumericFilter
from tickerlight.screener.language.clauses import Clause, Reading
from tickerlight.screener.language.comparisons import build_filters
from tickerlight.screener.language.meanings import (
    ANY_RETURN,
    Level,
    Measure,
    Preset,
    Quantity,
    Superlative,
    Unsupported,
)
from tickerlight.screener.language.periods import find_return_metric, find_timeframe
from tickerlight.screener.language.sorts import bind_sort, get_limit
from tickerlight.screener.metrics.catalogue import EVENT_METRICS, NUMERIC_METRICS
from tickerlight.screener.metrics.definitions import MetricKind, MetricUnit, NumericMetric

_DEFAULT_RETURN_DAY_COUNT = 30
_MAX_INCIDENTAL_DAY_COUNT = 366
# A number without a subject belongs to the first of these that accepts its unit and size.
_IMPLICIT_METRICS = ("price", "marketCap", "volume")


def bind_clause(clause: Clause) -> Reading | None:
    reading = _bind_subject(_attach_bound(clause))
    if reading is None or not clause.negation:
        return reading
    if len(reading.filters) != 1 or clause.slots[-1] == "negation":
        return None
    return replace(reading, filters=(reading.filters[0].negate_operator(),))


def _attach_bound(clause: Clause) -> Clause:
    """Join a number and a bound that stand apart: "max price 75", "P/E 20 at most"."""
    side, quantity = clause.side, clause.quantity
    if not (side and quantity) or quantity.comparison or side.comparison not in ("lte", "gte"):
        return clause
    slots = tuple(slot for slot in clause.slots if slot != "side")
    return clause._replace(
        quantity=replace(quantity, comparison=side.comparison), side=None, slots=slots
    )


def _bind_subject(clause: Clause) -> Reading | None:
    match clause.subject:
        case Unsupported():
            return None
        case Preset() as preset:
            return _bind_preset(preset, clause)
        case Measure(requires_comparison=True) if not _has_comparison(clause):
            return None
        case Measure(requires_unit=True) if _has_unitless_threshold(clause):
            return None
        case Measure(metrics=(key,)):
            return _bind_metric(key, clause)
        case Measure(metrics=keys):
            filters = [item for key in keys for item in build_filters(NUMERIC_METRICS[key], clause)]
            return Reading(tuple(filters)) if filters and not clause.superlative else None
    return _bind_without_subject(clause)


def _has_comparison(clause: Clause) -> bool:
    return bool(clause.side or clause.move or (clause.quantity and not clause.quantity.is_count))


def _has_unitless_threshold(clause: Clause) -> bool:
    quantity = clause.quantity
    return bool(quantity and not (quantity.unit or clause.move or clause.superlative))


def _bind_preset(preset: Preset, clause: Clause) -> Reading | None:
    first_filter = preset.filters[0]
    period = clause.period
    timeframe = find_timeframe(period) if period and first_filter.metric == "trend" else None
    if period and not timeframe and not _is_incidental_period(first_filter.metric, period):
        return None
    if clause.superlative:
        return _sort_by_preset(first_filter, clause.superlative, clause)
    is_complete = clause.has_only("subject", "period", "negation")
    return Reading(preset.filters, timeframe=timeframe) if is_complete else None


def _sort_by_preset(
    preset_filter: Filter, superlative: Superlative, clause: Clause
) -> Reading | None:
    is_graded = superlative.kind == "degree" and not (clause.move or clause.level or clause.side)
    if not is_graded or not isinstance(preset_filter, NumericFilter):
        return None
    level = Level(1 if preset_filter.is_lower_bound else -1, "size")
    return bind_sort(NUMERIC_METRICS[preset_filter.metric], clause._replace(level=level))


def _bind_without_subject(clause: Clause) -> Reading | None:
    quantity, period = clause.quantity, clause.period
    if clause.move:
        return _bind_metric(clause.move.metric, clause)
    if clause.superlative:
        return _bind_lone_superlative(clause.superlative, clause)
    if period and clause.has_only("period"):
        timeframe = find_timeframe(period)
        return Reading(timeframe=timeframe) if timeframe else None
    if period or (quantity and quantity.is_signed):
        is_return = quantity is None or quantity.unit is MetricUnit.PERCENT
        return _bind_metric(ANY_RETURN, clause) if is_return else None
    if quantity is None or quantity.is_left_operand or not clause.has_only("quantity", "negation"):
        return None
    if quantity.is_count:
        return Reading(limit=get_limit(clause))
    return next(filter(None, (_bind_metric(key, clause) for key in _IMPLICIT_METRICS)), None)


def _bind_lone_superlative(superlative: Superlative, clause: Clause) -> Reading | None:
    if superlative.metric:
        return _bind_metric(superlative.metric, clause)
    if superlative.kind != "quality":
        return None
    if clause.period:
        return _bind_metric(ANY_RETURN, clause)
    # "Best" and "top 10" alone ask for the best fit, which is the default order.
    has_no_threshold = clause.quantity is None or clause.quantity.is_count
    if has_no_threshold and clause.has_only("superlative", "quantity"):
        return Reading(limit=get_limit(clause))
    return None


def _bind_metric(key: str, clause: Clause) -> Reading | None:
    metric = _resolve_metric(key, clause)
    if metric is None:
        return None
    is_filter = clause.quantity or clause.level or clause.side
    if clause.superlative or (clause.slots[0] == "sort_marker" and not is_filter):
        return bind_sort(metric, clause)
    # The number in "10 dividend stocks" is a limit.
    if clause.quantity and clause.quantity.is_count and clause.slots[0] == "quantity":
        return None
    filters = build_filters(metric, clause)
    return Reading(tuple(filters)) if filters else None


def _resolve_metric(key: str, clause: Clause) -> NumericMetric | None:
    move, period = clause.move, clause.period
    if move and move.metric != key and not move.is_generic:
        return None
    if clause.level and not clause.level.describes_metric(key):
        return None
    if key != ANY_RETURN:
        return None if period and not _is_incidental_period(key, period) else NUMERIC_METRICS[key]
    default_period = Quantity(move.day_count if move else _DEFAULT_RETURN_DAY_COUNT)
    return_key = find_return_metric(period or default_period)
    return NUMERIC_METRICS[return_key] if return_key else None


def _is_incidental_period(key: str, period: Quantity) -> bool:
    """Whether `period` only restates when the metric applies: "beat estimates last quarter"."""
    metric = NUMERIC_METRICS.get(key)
    if metric and metric.kind is MetricKind.COUNTDOWN:
        return True
    if period.tense == "future" or period.value > _MAX_INCIDENTAL_DAY_COUNT:
        return False
    return metric.has_own_period if metric else key in EVENT_METRICS
