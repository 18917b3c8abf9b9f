"""Converts a clause to a sort by one metric, with its limit."""

from tickerlight.screener.criteria import MAX_RESULT_COUNT, Sort
from tickerlight.screener.language.clauses import Binding, Clause
from tickerlight.screener.language.comparisons import get_level_sign, get_side_sign
from tickerlight.screener.language.meanings import Comparator, Superlative
from tickerlight.screener.metrics.definitions import MetricKind, NumericMetric

_BEST_FIRST = Superlative(1, "quality")


def bind_sort(metric: NumericMetric, clause: Clause) -> Binding | None:
    sign = _get_sort_sign(metric, clause, clause.superlative or _BEST_FIRST)
    if not sign or (clause.quantity and not clause.quantity.is_count):
        return None
    return Binding(sort=Sort(metric.key, "desc" if sign > 0 else "asc"), limit=get_limit(clause))


def get_limit(clause: Clause) -> int | None:
    return min(int(clause.quantity.value), MAX_RESULT_COUNT) if clause.quantity else None


def _get_sort_sign(metric: NumericMetric, clause: Clause, superlative: Superlative) -> int:
    """Return 1 for descending, -1 for ascending, or 0 if the clause is not a sort."""
    if clause.level:
        is_graded = superlative.kind == "degree" and metric.high is not None
        return superlative.sign * get_level_sign(metric, clause.level) if is_graded else 0
    if metric.kind in (MetricKind.OFFSET, MetricKind.DISTANCE):
        return _get_position_sign(metric, clause, superlative)
    if clause.move and metric.kind is MetricKind.CHANGE:
        # "Top losers" and "worst losers" both ask for the largest losses.
        return clause.move.sign * (1 if superlative.kind == "quality" else superlative.sign)
    return 0 if clause.move or clause.side else get_level_sign(metric, superlative)


def _get_position_sign(metric: NumericMetric, clause: Clause, superlative: Superlative) -> int:
    # "Top 10 above the 200-day" limits the matches of a filter.
    is_limit = superlative.kind == "quality" and not clause.sort_marker
    if is_limit or clause.side == Comparator("near"):
        return 0
    if metric.kind is MetricKind.OFFSET:
        return superlative.sign * get_side_sign(clause)
    return superlative.sign if clause.move or clause.side else get_level_sign(metric, superlative)
