"""Finds pairs of filters that no stock can satisfy together."""

from collections.abc import Sequence
from itertools import combinations

from tickerlight.screener.criteria import (
    Criteria,
    Filter,
    NumericFilter,
    ScreenTimeframe,
    SetFilter,
)
from tickerlight.screener.labels import format_filter_label
from tickerlight.screener.metrics.prices import TREND, TREND_BANDS


def describe_contradictions(criteria: Criteria) -> list[str]:
    return [
        f"“{format_filter_label(first)}” and “{format_filter_label(second)}” can’t both be true."
        for first, second in combinations(criteria.filters, 2)
        if any(
            _are_disjoint(first_part, second_part)
            for first_part in _list_implied_filters(first, criteria.timeframe)
            for second_part in _list_implied_filters(second, criteria.timeframe)
        )
    ]


def _list_implied_filters(screen_filter: Filter, timeframe: ScreenTimeframe) -> Sequence[Filter]:
    """Return `screen_filter` and, for an uptrend or a downtrend, its bound on the return."""
    for trend, sign in TREND.signs.items():
        if sign and screen_filter == SetFilter(TREND.key, "in", (trend,)):
            return_bound = NumericFilter(timeframe.return_metric, "gte", TREND_BANDS[timeframe])
            return [screen_filter, return_bound.apply_sign(sign)]
    return [screen_filter]


def _are_disjoint(first: Filter, second: Filter) -> bool:
    if first.metric != second.metric:
        return False
    if isinstance(first, NumericFilter) and isinstance(second, NumericFilter):
        return _is_empty_range(first, second) or _is_empty_range(second, first)
    if isinstance(first, SetFilter) and isinstance(second, SetFilter):
        return _excludes_all(first, second) or _excludes_all(second, first)
    return False


def _is_empty_range(lower: NumericFilter, upper: NumericFilter) -> bool:
    if not lower.is_lower_bound or upper.is_lower_bound:
        return False
    if lower.value == upper.value:
        return not (lower.is_inclusive and upper.is_inclusive)
    return lower.value > upper.value


def _excludes_all(exclusion: SetFilter, inclusion: SetFilter) -> bool:
    has_roles = (exclusion.operator, inclusion.operator) == ("notIn", "in")
    return has_roles and set(inclusion.value) <= set(exclusion.value)
