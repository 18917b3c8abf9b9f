"""Finds the filter to relax when a screen has no exact match."""

import math
import uuid
from collections.abc import Sequence
from dataclasses import replace
from typing import NamedTuple

from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.orm import Session

from tickerlight.screener.conditions import (
    build_graded_conditions,
    build_scope_conditions,
    build_universe_conditions,
)
from tickerlight.screener.criteria import METRIC_DECIMALS, Criteria, Filter, NumericFilter
from tickerlight.screener.metrics.catalogue import NUMERIC_METRICS
from tickerlight.screener.models import METRIC_COLUMNS, StockMetrics

RELAXED_MATCH_COUNT = 3


class Relaxation(NamedTuple):
    filter: Filter
    removed_count: int
    # None proposes to remove the filter.
    replacement: NumericFilter | None


def find_relaxation(session: Session, user_id: uuid.UUID, criteria: Criteria) -> Relaxation | None:
    """Return the filter that removes the most stocks in the scope, or that empties the scope.

    A filter whose removal alone gives a match takes precedence.
    """
    universe, scope = build_universe_conditions(criteria), build_scope_conditions(criteria)
    graded = {
        item: condition.is_met for item, condition in build_graded_conditions(criteria).items()
    }
    return _relax_strictest(
        session, user_id, [*universe, *scope.values()], graded
    ) or _relax_strictest(session, user_id, universe, scope)


def _relax_strictest(
    session: Session,
    user_id: uuid.UUID,
    base_conditions: Sequence[ColumnElement[bool]],
    conditions: dict[Filter, ColumnElement[bool]],
) -> Relaxation | None:
    if not conditions:
        return None
    others = {
        item: [met for other, met in conditions.items() if other != item] for item in conditions
    }
    counts = session.execute(
        select(
            *(func.count().filter(is_met.is_not(true())) for is_met in conditions.values()),
            *(func.count().filter(true(), *others[item]) > 0 for item in conditions),
        )
        .select_from(StockMetrics)
        .where(*base_conditions),
        {"user_id": user_id},
    ).one()
    removed_counts = dict(zip(conditions, counts[: len(conditions)], strict=True))
    gives_match = dict(zip(conditions, counts[len(conditions) :], strict=True))
    strictest = max(conditions, key=lambda item: (gives_match[item], removed_counts[item]))
    if not removed_counts[strictest]:
        return None
    replacement = None
    if isinstance(strictest, NumericFilter):
        replacement = _widen_filter(
            session, user_id, strictest, [*base_conditions, *others[strictest]]
        )
    return Relaxation(strictest, removed_counts[strictest], replacement)


def _widen_filter(
    session: Session,
    user_id: uuid.UUID,
    screen_filter: NumericFilter,
    other_conditions: Sequence[ColumnElement[bool]],
) -> NumericFilter | None:
    """Move the threshold past the nearest few stocks that meet `other_conditions`."""
    column = METRIC_COLUMNS[screen_filter.metric]
    nearest_values = session.scalars(
        select(column)
        .where(column.is_not(None), *other_conditions)
        .order_by(column.desc() if screen_filter.is_lower_bound else column)
        .limit(RELAXED_MATCH_COUNT),
        {"user_id": user_id},
    ).all()
    if not nearest_values:
        return None
    value = nearest_values[-1]
    # Two significant digits, of the value or else of the metric's scale.
    metric = NUMERIC_METRICS[screen_filter.metric]
    magnitude = max(abs(value), metric.scale)
    step = 10 ** (math.floor(math.log10(magnitude)) - 1)
    step_count = round(value / step, METRIC_DECIMALS)
    outer_count = (
        math.ceil(step_count) - 1 if screen_filter.is_lower_bound else math.floor(step_count) + 1
    )
    threshold = round(outer_count * step, METRIC_DECIMALS)
    minimum, maximum = metric.bounds
    return replace(screen_filter, value=threshold) if minimum <= threshold <= maximum else None
