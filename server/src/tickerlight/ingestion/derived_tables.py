"""Brings the tables that derive from market data up to date after a bulk load."""

from datetime import datetime

from sqlalchemy import text
from sqlalchemy.orm import Session

from tickerlight.market.sector_returns import refresh_sector_returns
from tickerlight.screener.refresh import refresh_metrics


def refresh_derived_tables(session: Session, now: datetime) -> None:
    # Until autovacuum runs, the planner would treat freshly loaded tables as empty.
    session.execute(text("ANALYZE securities, quotes, daily_candles"))
    session.commit()
    refresh_sector_returns(session)
    session.commit()
    refresh_metrics(session, now)
