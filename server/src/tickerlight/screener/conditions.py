"""Translates filters into SQL over the metrics table."""

import math
import operator
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, Double, bindparam, func, literal, or_, select

from tickerlight.screener.criteria import (
    METRIC_DECIMALS,
    Criteria,
    Filter,
    NumericFilter,
    ScreenTimeframe,
    SetFilter,
)
from tickerlight.screener.metrics.catalogue import (
    NUMERIC_METRICS,
    SCOPE_METRIC_KEYS,
    SIGNAL_METRICS,
)
from tickerlight.screener.metrics.industries import INDUSTRIES
from tickerlight.screener.metrics.prices import TREND, TREND_BANDS
from tickerlight.screener.models import METRIC_COLUMNS, StockMetrics
from tickerlight.watchlist.models import WatchlistItem

MIN_DOLLAR_VOLUME = 1_000_000
FULL_FIT: ColumnElement[float] = literal(1.0)

_COMPARISONS = {"lt": operator.lt, "lte": operator.le, "gt": operator.gt, "gte": operator.ge}


@dataclass(frozen=True, eq=False)
class GradedCondition:
    # The key of the metric whose figure explains the condition.
    figure_key: str
    is_met: ColumnElement[bool]
    # How far a stock is inside the condition, in units of the metric's scale; negative outside.
    margin: ColumnElement[float]
    # From 0 to 1 for a stock that meets the condition.
    fit: ColumnElement[float]


def excludes_thinly_traded(criteria: Criteria) -> bool:
    """Whether the liquidity minimum applies. A screen of volume or the watchlist lifts it."""
    return all(item.metric not in ("volume", "isWatched") for item in criteria.filters)


def build_universe_conditions(criteria: Criteria) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = []
    if excludes_thinly_traded(criteria):
        conditions.append(StockMetrics.dollar_volume >= MIN_DOLLAR_VOLUME)
    if criteria.sort:
        conditions.append(METRIC_COLUMNS[criteria.sort.metric].is_not(None))
    return conditions


def build_scope_conditions(criteria: Criteria) -> dict[Filter, ColumnElement[bool]]:
    """Return the condition of each scope filter. The statement needs a `user_id` parameter."""
    filters = [
        item
        for item in criteria.filters
        if isinstance(item, SetFilter) and item.metric in SCOPE_METRIC_KEYS
    ]
    group_filters = [
        item for item in filters if item.operator == "in" and item.metric != "isWatched"
    ]
    return {
        item: _build_group_union(group_filters)
        if item in group_filters
        else _build_membership(item)
        for item in filters
    }


def build_graded_conditions(criteria: Criteria) -> dict[Filter, GradedCondition]:
    return {
        item: _grade_number(item, criteria.filters)
        if isinstance(item, NumericFilter)
        else _grade_signal(item, criteria.timeframe)
        for item in criteria.filters
        if item.metric not in SCOPE_METRIC_KEYS
    }


def _build_membership(screen_filter: SetFilter) -> ColumnElement[bool]:
    is_member: ColumnElement[bool]
    if screen_filter.metric == "sector":
        is_member = StockMetrics.sector.in_(screen_filter.value)
    elif screen_filter.metric == "industry":
        is_member = StockMetrics.industries.overlap(list(screen_filter.value))
    else:
        watched_ids = select(WatchlistItem.security_id).where(
            WatchlistItem.user_id == bindparam("user_id")
        )
        is_member = StockMetrics.security_id.in_(watched_ids)
    return is_member if screen_filter.operator == "in" else ~is_member


def _build_group_union(filters: Sequence[SetFilter]) -> ColumnElement[bool]:
    """An industry adds to other sectors ("banks or utilities") and narrows its own."""
    industry_filters = [item for item in filters if item.metric == "industry"]
    narrowed_sectors = {
        INDUSTRIES[str(name)].sector for item in industry_filters for name in item.value
    }
    sectors = tuple(
        name
        for item in filters
        if item.metric == "sector"
        for name in item.value
        if name not in narrowed_sectors
    )
    sector_filters = [SetFilter("sector", "in", sectors)] if sectors else []
    return or_(*map(_build_membership, industry_filters + sector_filters))


def _grade_number(screen_filter: NumericFilter, filters: Sequence[Filter]) -> GradedCondition:
    column = METRIC_COLUMNS[screen_filter.metric]
    threshold = round(float(screen_filter.value), METRIC_DECIMALS)
    metric = NUMERIC_METRICS[screen_filter.metric]
    scale = float(metric.get_scale(threshold))
    margin = (column - threshold if screen_filter.is_lower_bound else threshold - column) / scale
    opposite_threshold = _find_opposite_threshold(screen_filter, filters)
    if opposite_threshold is None:
        metric_bound = metric.bounds[1 if screen_filter.is_lower_bound else 0]
        fit = _compute_margin_fit(margin, max_margin=abs(metric_bound - threshold) / scale)
    else:
        fit = _compute_range_fit(column, threshold, opposite_threshold)
    is_met = _COMPARISONS[screen_filter.operator](column, threshold)
    return GradedCondition(screen_filter.metric, is_met, margin, fit)


def _find_opposite_threshold(bound: NumericFilter, filters: Sequence[Filter]) -> float | None:
    thresholds = (
        round(float(item.value), METRIC_DECIMALS)
        for item in filters
        if isinstance(item, NumericFilter)
        and item.metric == bound.metric
        and item.is_lower_bound != bound.is_lower_bound
    )
    return next(thresholds, None)


def _grade_signal(screen_filter: SetFilter, timeframe: ScreenTimeframe) -> GradedCondition:
    metric = SIGNAL_METRICS[screen_filter.metric]
    figure_key = timeframe.return_metric if metric is TREND else metric.key
    strength = METRIC_COLUMNS[figure_key] / (TREND_BANDS[timeframe] if metric is TREND else 1.0)
    signs = [metric.signs[str(name)] for name in screen_filter.value]
    margins = [strength * sign - 1 if sign else 1 - func.abs(strength) for sign in signs]
    margin = func.greatest(*margins, type_=Double) / float(metric.scale)
    if screen_filter.operator == "in":
        fit = _compute_margin_fit(margin) if any(signs) else _compute_range_fit(strength, -1, 1)
        return GradedCondition(figure_key, margin >= 0, margin, fit)
    # The absence of an event has no degree.
    fit = _compute_margin_fit(-margin) if metric is TREND else FULL_FIT
    return GradedCondition(figure_key, margin < 0, -margin, fit)


def _compute_margin_fit(
    margin: ColumnElement[float], max_margin: float = math.inf
) -> ColumnElement[float]:
    """Return 0 at the threshold, rising to 1 at `max_margin`, the largest possible margin."""
    return func.tanh(margin, type_=Double) / math.tanh(max_margin) if max_margin else FULL_FIT


def _compute_range_fit(
    value: ColumnElement[float], first_bound: float, second_bound: float
) -> ColumnElement[float]:
    """Return 0 at either bound and 1 at their midpoint, on a parabola."""
    half_width = (second_bound - first_bound) / 2
    if not half_width:
        return FULL_FIT
    return (value - first_bound) * (second_bound - value) / half_width**2
