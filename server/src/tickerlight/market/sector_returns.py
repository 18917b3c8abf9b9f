"""Each sector's daily returns, aggregated ahead of time so that no request scans a sector."""

from collections.abc import Collection, Sequence
from datetime import date

from sqlalchemy import Double, FromClause, Row, Select, cast, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickerlight.market.models import DailyCandle, Quote, Sector, SectorReturn, Security

# Returns are clipped to this fraction, so that one stock that triples does not move its sector.
MAX_DAILY_RETURN = 0.25


def refresh_sector_returns(session: Session) -> None:
    """Recompute every row from the daily candles. Readers see the old rows until the commit."""
    previous_close = func.lag(DailyCandle.close).over(
        partition_by=DailyCandle.security_id, order_by=DailyCandle.trading_date
    )
    prices = select(
        DailyCandle.security_id,
        DailyCandle.trading_date,
        DailyCandle.close.label("price"),
        previous_close.label("previous_close"),
    ).subquery()
    session.execute(delete(SectorReturn))
    session.execute(
        insert(SectorReturn)
        .from_select(SectorReturn.__table__.c.keys(), _aggregate_returns(prices))
        .on_conflict_do_nothing()
    )


def load_sector_returns(
    session: Session, sectors: Collection[Sector], first_date: date, last_date: date
) -> Sequence[Row[Sector, date, float, int]]:
    """Return the rows from `first_date` to `last_date`. The latest day is read from quotes."""
    latest_date = select(func.max(Quote.trading_date)).correlate(None).scalar_subquery()
    past_days = select(SectorReturn.__table__).where(
        SectorReturn.sector.in_(sectors),
        SectorReturn.trading_date.between(first_date, last_date),
        SectorReturn.trading_date < latest_date,
    )
    latest_day = _aggregate_returns(Quote.__table__).where(
        Security.sector.in_(sectors),
        Quote.trading_date.between(first_date, last_date),
        Quote.trading_date == latest_date,
    )
    return session.execute(past_days.union_all(latest_day)).all()


def _aggregate_returns(prices: FromClause) -> Select[Sector | None, date, float, int]:
    daily_return = cast(prices.c.price, Double) / cast(prices.c.previous_close, Double) - 1
    clipped_return = func.greatest(func.least(daily_return, MAX_DAILY_RETURN), -MAX_DAILY_RETURN)
    return (
        select(Security.sector, prices.c.trading_date, func.sum(clipped_return), func.count())
        .join_from(prices, Security, Security.id == prices.c.security_id)
        .where(Security.sector.is_not(None), ~Security.is_etf, prices.c.previous_close > 0)
        .group_by(Security.sector, prices.c.trading_date)
    )
