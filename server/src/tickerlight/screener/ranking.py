"""Finds and scores the matches of a screen. docs/screener.md explains the formula."""

import operator
import uuid
from collections.abc import Sequence
from functools import lru_cache, reduce
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    Double,
    Label,
    RowMapping,
    Select,
    and_,
    case,
    desc,
    func,
    select,
)
from sqlalchemy.orm import Session

from tickerlight.market.models import Security
from tickerlight.screener.conditions import (
    FULL_FIT,
    GradedCondition,
    build_graded_conditions,
    build_scope_conditions,
    build_universe_conditions,
)
from tickerlight.screener.criteria import MAX_RESULT_COUNT, Criteria, Sort
from tickerlight.screener.metrics.catalogue import EVENT_METRICS
from tickerlight.screener.models import METRIC_COLUMNS, StockMetrics
from tickerlight.screener.reasons import format_reason

MIN_RESULT_COUNT = 10
MIN_EXACT_SCORE = 50
MAX_SCORE = 100


class Match(NamedTuple):
    security_id: int
    symbol: str
    name: str
    price: float
    change_pct: float | None
    score: int
    reason: str
    is_exact: bool


class Ranking(NamedTuple):
    # All exact matches, including those beyond the limit.
    match_count: int
    matches: list[Match]


class _MatchQuery(NamedTuple):
    statement: Select[*tuple[Any, ...]]
    figure_keys: tuple[str, ...]


def rank_stocks(session: Session, user_id: uuid.UUID, criteria: Criteria) -> Ranking:
    """Return the exact matches and, if they are few, the closest other stocks."""
    connection, parameters = session.connection(), {"user_id": user_id}
    query = _build_exact_query(criteria)
    rows = connection.execute(query.statement, parameters).mappings().all()
    matches = [_build_match(row, query.figure_keys) for row in rows]
    close_match_limit = min(MIN_RESULT_COUNT, criteria.limit or MIN_RESULT_COUNT) - len(matches)
    if close_match_limit > 0 and (close_query := _build_close_query(criteria)):
        close_rows = connection.execute(close_query.statement, parameters).mappings().all()
        matches += [
            _build_match(row, close_query.figure_keys, frozenset(row["missed_keys"].split()))
            for row in close_rows[:close_match_limit]
        ]
    return Ranking(rows[0]["match_count"] if rows else 0, matches)


# Building a statement takes about as long as running it.
@lru_cache(maxsize=256)
def _build_exact_query(criteria: Criteria) -> _MatchQuery:
    conditions = list(build_graded_conditions(criteria).values())
    limit = criteria.limit or MAX_RESULT_COUNT
    fit = FULL_FIT
    if criteria.sort:
        fit = _compute_percentile(criteria.sort, limit)
    elif conditions:
        fit = _compute_mean([item.fit for item in conditions])
    return _build_query(
        criteria,
        columns=[fit.label("fit"), func.count().over().label("match_count")],
        conditions=[item.is_met for item in conditions],
        limit=limit,
    )


@lru_cache(maxsize=256)
def _build_close_query(criteria: Criteria) -> _MatchQuery | None:
    conditions = list(build_graded_conditions(criteria).values())
    if not conditions:
        return None
    # A missing value makes the fit NULL, which excludes the stock.
    fit = _compute_mean([_compute_closeness(item) for item in conditions])
    missed_keys = func.concat_ws(
        " ", *(case((~item.is_met, item.figure_key)) for item in conditions)
    )
    return _build_query(
        criteria,
        columns=[fit.label("fit"), missed_keys.label("missed_keys")],
        conditions=[~and_(*(item.is_met for item in conditions)), fit > 0],
        limit=MIN_RESULT_COUNT,
    )


def _build_query(
    criteria: Criteria,
    columns: Sequence[Label[Any]],
    conditions: Sequence[ColumnElement[bool]],
    limit: int,
) -> _MatchQuery:
    figure_keys = _list_figure_keys(criteria)
    column_keys = dict.fromkeys(["price", "return1D", "marketCap", *figure_keys])
    best = (
        select(StockMetrics.security_id, *columns)
        .add_columns(*(METRIC_COLUMNS[key].label(key) for key in column_keys))
        .where(*build_universe_conditions(criteria), *build_scope_conditions(criteria).values())
        .where(*conditions)
        .order_by(desc("fit"), desc("marketCap").nulls_last(), "security_id")
        .limit(limit)
        .subquery()
    )
    # Subqueries read the listed securities by primary key. For a join, PostgreSQL scans them all.
    security_columns = (
        select(column).where(Security.id == best.c.security_id).label(column.key)
        for column in (Security.symbol, Security.name)
    )
    statement = select(best, *security_columns).order_by(
        best.c.fit.desc(), best.c.marketCap.desc().nulls_last(), best.c.security_id
    )
    return _MatchQuery(statement, figure_keys)


def _list_figure_keys(criteria: Criteria) -> tuple[str, ...]:
    keys = [criteria.sort.metric] if criteria.sort else []
    keys += [item.figure_key for item in build_graded_conditions(criteria).values()]
    return tuple(dict.fromkeys(keys or ["marketCap", criteria.timeframe.return_metric]))


def _compute_mean(terms: Sequence[ColumnElement[float]]) -> ColumnElement[float]:
    return reduce(operator.add, terms) / float(len(terms))


def _compute_percentile(sort: Sort, limit: int) -> ColumnElement[float]:
    """Return 1 for the first match in the order of `sort` and 0 for the last within `limit`."""
    column = METRIC_COLUMNS[sort.metric]
    ordering = column.desc() if sort.direction == "desc" else column.asc()
    last_index = func.greatest(func.least(func.count().over(), limit) - 1, 1)
    return 1.0 - (func.rank().over(order_by=ordering) - 1).cast(Double) / last_index.cast(Double)


def _compute_closeness(condition: GradedCondition) -> ColumnElement[float]:
    # An event has either occurred or not, so there is no nearly meeting it.
    weight = 0.0 if condition.figure_key in EVENT_METRICS else 1.0
    return case((condition.is_met, 1.0), else_=weight / (1.0 - condition.margin))


def _build_match(
    row: RowMapping, figure_keys: Sequence[str], missed_keys: frozenset[str] = frozenset()
) -> Match:
    figures = {key: row[key] for key in figure_keys if row[key] is not None}
    lowest, highest = (0, MIN_EXACT_SCORE - 1) if missed_keys else (MIN_EXACT_SCORE, MAX_SCORE)
    return Match(
        security_id=row["security_id"],
        symbol=row["symbol"],
        name=row["name"],
        price=row["price"],
        change_pct=row["return1D"],
        score=round(lowest + (highest - lowest) * row["fit"]),
        reason=format_reason(figures or {"price": row["price"]}, missed_keys),
        is_exact=not missed_keys,
    )
