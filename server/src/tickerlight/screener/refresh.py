"""Recalculates the metrics table. It commits each batch and takes no lock that blocks a screen."""

import math
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from datetime import date, datetime

from flask import current_app
from flask.ctx import AppContext
from sqlalchemy import Select, delete, or_, select, text, tuple_
from sqlalchemy.orm import Session

from tickerlight.core.batching import split_into_batches
from tickerlight.core.database import get_engine, get_session
from tickerlight.core.formatting import Number
from tickerlight.core.sql import build_bulk_insert
from tickerlight.market.models import Quote, Security
from tickerlight.market.securities import get_latest_trading_date, get_stopped_trading_cutoff
from tickerlight.screener.criteria import METRIC_DECIMALS
from tickerlight.screener.metrics.activity import compute_dollar_volume
from tickerlight.screener.metrics.catalogue import STORED_METRICS
from tickerlight.screener.metrics.industries import classify_industry
from tickerlight.screener.metrics.stock_data import StockData, load_stock_data
from tickerlight.screener.models import METRIC_COLUMNS, StockMetrics

BATCH_SIZE = 500
# One thread calculates while the other waits for PostgreSQL.
THREAD_COUNT = 2

# Column.name is a subclass of str, which is many times slower to serialize as a JSON key.
_CALCULATIONS = {str(METRIC_COLUMNS[item.key].name): item.calculate for item in STORED_METRICS}


def refresh_metrics(session: Session, now: datetime, *, batch_size: int = BATCH_SIZE) -> int:
    """Refresh every stock that is trading, remove the others, and return the stock count."""
    latest_date = get_latest_trading_date(session)
    if latest_date is None:
        return 0
    trading_stocks = _select_trading_stocks(latest_date)
    session.execute(delete(StockMetrics).where(StockMetrics.security_id.not_in(trading_stocks)))
    security_ids = session.scalars(trading_stocks.order_by(Security.id)).all()
    session.commit()
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        futures = [
            executor.submit(_refresh_batch, current_app.app_context(), batch_ids, latest_date, now)
            for batch_ids in split_into_batches(security_ids, batch_size)
        ]
    for future in futures:
        future.result()
    _vacuum_metrics()
    return len(security_ids)


def _refresh_batch(
    app_context: AppContext, security_ids: Sequence[int], latest_date: date, now: datetime
) -> None:
    with app_context:
        session = get_session()
        if stocks := load_stock_data(session, security_ids, latest_date, now):
            _store_metrics(session, stocks)
        session.commit()


def _vacuum_metrics() -> None:
    """Remove the replaced rows, which every screen would scan until autovacuum runs."""
    with get_engine().connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        # Truncation would take a lock that blocks screens.
        connection.execute(text("VACUUM (SKIP_LOCKED, TRUNCATE false) stock_metrics"))


def _select_trading_stocks(latest_date: date) -> Select[int]:
    return (
        select(Security.id)
        .join(Quote)
        .where(~Security.is_etf, Quote.trading_date > get_stopped_trading_cutoff(latest_date))
        .where(or_(Security.delisted_on.is_(None), Security.delisted_on > latest_date))
    )


def _store_metrics(session: Session, stocks: Sequence[StockData]) -> None:
    """Upsert the row of each of `stocks`, without rewriting the rows that are unchanged."""
    statement = build_bulk_insert(StockMetrics, [_calculate_row(stock) for stock in stocks])
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[StockMetrics.security_id],
            set_=dict(statement.excluded.items()),
            where=tuple_(*StockMetrics.__table__.c).is_distinct_from(tuple_(*statement.excluded)),
        )
    )


def _calculate_row(stock: StockData) -> dict[str, object]:
    industry = stock.security.industry
    return {
        "security_id": stock.security.id,
        "dollar_volume": compute_dollar_volume(stock),
        "as_of": stock.quote.as_of,
        "sector": stock.security.sector,
        "industries": classify_industry(industry) if industry else None,
        **{name: _round_value(calculate(stock)) for name, calculate in _CALCULATIONS.items()},
    }


def _round_value(value: Number | None) -> float | None:
    if value is None:
        return None
    number = float(value)
    return round(number, METRIC_DECIMALS) if math.isfinite(number) else None
