"""Binds a clause to the catalogue. None means that the clause is unsupported."""

from dataclasses import replace

from tickerlight.screener.criteria import NumericFilter
from tickerlight.screener.language.clauses import Binding, Clause
from tickerlight.screener.language.comparisons import build_filters
from tickerlight.screener.language.meanings import (
    ANY_RETURN,
    Level,
    Marker,
    Measure,
    Preset,
    Quantity,
    Superlative,
    Unsupported,
)
from tickerlight.screener.language.periods import (
    find_return_metric,
    find_timeframe,
    is_incidental_period,
)
from tickerlight.screener.language.sorts import bind_sort, get_limit
from tickerlight.screener.metrics.catalogue import NUMERIC_METRICS
from tickerlight.screener.metrics.definitions import MetricUnit, NumericMetric

_DEFAULT_RETURN_DAY_COUNT = 30
# A number without a subject belongs to the first of these that accepts its unit and size.
_IMPLICIT_METRICS = ("price", "marketCap", "volume")


def bind_clause(clause: Clause) -> Binding | None:
    if clause.negation is Marker.INDIFFERENCE:
        return Binding() if clause.subject and clause.has_only("subject", "negation") else None
    binding = None if clause.modifier else _bind_subject(_attach_bound(clause))
    if binding is None or not clause.negation:
        return binding
    if len(binding.filters) != 1 or clause.slots[-1] == "negation":
        return None
    return replace(binding, filters=(binding.filters[0].negate_operator(),))


def _attach_bound(clause: Clause) -> Clause:
    """Join a number and a bound that stand apart: "max price 75", "P/E 20 at most"."""
    side, quantity = clause.side, clause.quantity
    if not (side and quantity) or quantity.comparison or side.comparison not in ("lte", "gte"):
        return clause
    slots = tuple(slot for slot in clause.slots if slot != "side")
    bound = replace(quantity, comparison=side.comparison)
    return clause._replace(quantity=bound, side=None, slots=slots)


def _bind_subject(clause: Clause) -> Binding | None:
    match clause.subject:
        case Unsupported():
            return None
        case Preset() as preset:
            return _bind_preset(preset, clause)
        case Measure(requires_comparison=True) if not _has_comparison(clause):
            return None
        case Measure(requires_unit=True) if not _identifies_metric(clause):
            return None
        case Measure(metrics=(key,)):
            return _bind_metric(key, clause)
        case Measure(metrics=keys):
            filters = [item for key in keys for item in build_filters(NUMERIC_METRICS[key], clause)]
            return Binding(tuple(filters)) if filters and not clause.superlative else None
    return _bind_without_subject(clause)


def _has_comparison(clause: Clause) -> bool:
    return bool(clause.side or clause.move or (clause.quantity and not clause.quantity.is_count))


def _identifies_metric(clause: Clause) -> bool:
    """Reject "revenue over 5" and "highest revenue", which name an amount and not its growth."""
    has_unitless_number = clause.quantity and not clause.quantity.unit
    return bool(clause.move) or not (has_unitless_number or clause.superlative)


def _bind_preset(preset: Preset, clause: Clause) -> Binding | None:
    first_filter = preset.filters[0]
    period = clause.period
    timeframe = find_timeframe(period) if period and first_filter.metric == "trend" else None
    if period and not timeframe and not is_incidental_period(first_filter.metric, period):
        return None
    if clause.superlative is None:
        is_complete = clause.has_only("subject", "period", "negation")
        return Binding(preset.filters, timeframe=timeframe) if is_complete else None
    is_qualified = clause.move or clause.level or clause.side or clause.superlative.kind != "degree"
    if is_qualified or not isinstance(first_filter, NumericFilter):
        return None
    level = Level(1 if first_filter.is_lower_bound else -1, "size")
    return bind_sort(NUMERIC_METRICS[first_filter.metric], clause._replace(level=level))


def _bind_without_subject(clause: Clause) -> Binding | None:
    quantity, period = clause.quantity, clause.period
    if clause.move:
        # "Biggest gainers" sorts by the move, but "cheapest gainers" does not.
        key = clause.superlative and clause.superlative.metric
        is_one_criterion = key in (None, ANY_RETURN, "marketCap")
        return _bind_metric(clause.move.metric, clause) if is_one_criterion else None
    if clause.superlative:
        return _bind_lone_superlative(clause.superlative, clause)
    if period and clause.has_only("period"):
        timeframe = find_timeframe(period)
        return Binding(timeframe=timeframe) if timeframe and period.tense != "interval" else None
    if period or (quantity and quantity.is_signed):
        return _bind_metric(ANY_RETURN, clause) if _is_implicit_return(clause) else None
    if quantity is None or quantity.is_left_operand or not clause.has_only("quantity", "negation"):
        return None
    if quantity.is_count:
        return Binding(limit=get_limit(clause))
    return next(filter(None, (_bind_metric(key, clause) for key in _IMPLICIT_METRICS)), None)


def _is_implicit_return(clause: Clause) -> bool:
    """Accept "10% this month" and "YTD > 20", but not "under 20 today"."""
    quantity = clause.quantity
    if quantity is None or quantity.unit is MetricUnit.PERCENT:
        return True
    return clause.slots == ("period", "quantity") and not quantity.is_count


def _bind_lone_superlative(superlative: Superlative, clause: Clause) -> Binding | None:
    if superlative.kind != "quality" and not superlative.metric:
        return None
    if superlative.metric or clause.period:
        return _bind_metric(superlative.metric or ANY_RETURN, clause)
    # "Best" and "top 10" alone ask for the best fit, which is the default order.
    has_no_threshold = clause.quantity is None or clause.quantity.is_count
    if has_no_threshold and clause.has_only("superlative", "quantity"):
        return Binding(limit=get_limit(clause))
    return None


def _bind_metric(key: str, clause: Clause) -> Binding | None:
    metric = _resolve_metric(key, clause)
    if metric is None:
        return None
    is_filter = clause.quantity or clause.level or clause.side
    if clause.superlative or (clause.slots[0] == "sort_marker" and not is_filter):
        return bind_sort(metric, clause)
    if _starts_with_limit(metric, clause):
        return None
    filters = build_filters(metric, clause)
    return Binding(tuple(filters)) if filters else None


def _starts_with_limit(metric: NumericMetric, clause: Clause) -> bool:
    """Whether the number is a limit, as in "10 dividend stocks", unlike that in "12 P/E"."""
    needs_no_unit = metric.unit in (MetricUnit.RATIO, MetricUnit.NUMBER, MetricUnit.DAYS)
    if needs_no_unit and clause.slots == ("quantity", "subject"):
        return False
    return bool(clause.quantity and clause.quantity.is_count and clause.slots[0] == "quantity")


def _resolve_metric(key: str, clause: Clause) -> NumericMetric | None:
    move, period = clause.move, clause.period
    if move and move.metric != key and not move.is_generic:
        return None
    if clause.level and clause.level.metrics and key not in clause.level.metrics:
        return None
    if key != ANY_RETURN:
        return None if period and not is_incidental_period(key, period) else NUMERIC_METRICS[key]
    default_period = Quantity((move and move.day_count) or _DEFAULT_RETURN_DAY_COUNT)
    return_key = find_return_metric(period or default_period)
    return NUMERIC_METRICS[return_key] if return_key else None
