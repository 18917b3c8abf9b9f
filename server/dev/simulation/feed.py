"""Brings the database up to a given time, through the same ingestion functions as real data."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from itertools import chain

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dev.simulation import price_records
from dev.simulation.companies import COMPANIES
from dev.simulation.company_records import build_listing
from dev.simulation.events import publish_headlines, publish_reports
from tickerlight.core.batching import split_into_batches
from tickerlight.ingestion.batches import RecordT
from tickerlight.ingestion.candles import ingest_candles
from tickerlight.ingestion.derived_tables import refresh_derived_tables
from tickerlight.ingestion.kinds import MAX_BATCH_SIZE
from tickerlight.ingestion.listings import ingest_listings
from tickerlight.ingestion.quotes import ingest_quotes
from tickerlight.market.attribution import MARKET_SYMBOL
from tickerlight.market.calendar import MarketState, get_calendar, get_eastern_date
from tickerlight.market.models import DailyCandle, IntradayCandle, Security

# The spacing of intraday candles in the last five sessions, oldest first. The 1W chart draws five
# minutes at a time, so one stored candle for each keeps seeding fast.
INTRADAY_SPACINGS = [timedelta(minutes=minutes) for minutes in (5, 5, 5, 5, 1)]
# A day split between two batches would overlap stored rows, which forces an upsert instead of COPY.
_CANDLE_BATCH_SIZE = MAX_BATCH_SIZE // len(COMPANIES) * len(COMPANIES)


@dataclass(frozen=True)
class FeedOptions:
    history: timedelta = timedelta(days=5 * 366)
    # Turning this off makes stepping through many days fast.
    backfills_intraday: bool = True
    held_prices: price_records.HeldPrices = field(default_factory=dict)
    # No price is stored for these.
    halted_symbols: frozenset[str] = frozenset()


DEFAULT_OPTIONS = FeedOptions()


def seed_market(session: Session, now: datetime, options: FeedOptions = DEFAULT_OPTIONS) -> None:
    """List the securities and store their history up to `now`, or only catch up. Commits."""
    ingest_listings(session, [build_listing(company) for company in COMPANIES], now)
    advance_market(session, now, options)
    refresh_derived_tables(session, now)


def advance_market(session: Session, now: datetime, options: FeedOptions = DEFAULT_OPTIONS) -> None:
    """Store and commit all that happened up to `now`."""
    _publish_prices(session, now, options)
    publish_reports(session, now - options.history, now)
    publish_headlines(session, now)
    session.commit()


def _publish_prices(session: Session, now: datetime, options: FeedOptions) -> None:
    is_open = get_calendar().get_state(now) is MarketState.OPEN
    closed_days = _list_missing_days(session, get_eastern_date(now - options.history), now)
    periods = _list_missing_periods(session, now) if options.backfills_intraday else []
    # After a gap, quotes alone would give today's candle a wrong open, high and low.
    unfinished_days = [get_eastern_date(now)] if is_open and (closed_days or periods) else []

    candles = chain(
        *(
            price_records.build_daily_candles(day, now, options.held_prices)
            for day in closed_days + unfinished_days
        ),
        *(price_records.build_intraday_candles(*period, options.held_prices) for period in periods),
    )
    for batch in split_into_batches(candles, _CANDLE_BATCH_SIZE):
        ingest_candles(session, _exclude_halted(batch, options), now)
    if is_open:
        quotes = price_records.build_quotes(now, options.held_prices)
        ingest_quotes(session, _exclude_halted(quotes, options), now)


def _exclude_halted(records: Iterable[RecordT], options: FeedOptions) -> list[RecordT]:
    return [record for record in records if record.symbol not in options.halted_symbols]


def _list_missing_days(session: Session, earliest_date: date, now: datetime) -> list[date]:
    last_final_date = session.scalar(
        select(func.max(DailyCandle.trading_date))
        .join(Security)
        .where(Security.symbol == MARKET_SYMBOL, DailyCandle.is_final)
    )
    first_date = last_final_date + timedelta(days=1) if last_final_date else earliest_date
    return get_calendar().list_trading_days(first_date, get_calendar().get_last_closed_date(now))


def _list_missing_periods(session: Session, now: datetime) -> list[tuple[datetime, timedelta]]:
    """Return the start and the duration of each finished intraday candle that is not stored."""
    calendar = get_calendar()
    query = select(IntradayCandle.start_time).join(Security).where(Security.symbol == MARKET_SYMBOL)
    stored_starts = set(session.scalars(query))
    last_date = calendar.get_last_opened_date(now)
    periods = []
    for day_offset, spacing in enumerate(INTRADAY_SPACINGS, start=1 - len(INTRADAY_SPACINGS)):
        day = calendar.add_trading_days(last_date, day_offset)
        open_time, end_time = calendar.get_open_time(day), min(calendar.get_close_time(day), now)
        starts = (open_time + index * spacing for index in range((end_time - open_time) // spacing))
        periods += [(start, spacing) for start in starts if start not in stored_starts]
    return periods
