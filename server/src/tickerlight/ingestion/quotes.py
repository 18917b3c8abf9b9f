"""Stores live quotes. Regular-hours quotes also build the daily and one-minute candles."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import select, union_all
from sqlalchemy.orm import Session

from tickerlight.alerts.hooks import PriceUpdate, record_price_updates
from tickerlight.core.sql import equals_any
from tickerlight.ingestion.batches import Match, Rejections, get_security_ids, match_securities
from tickerlight.ingestion.bulk_writes import upsert_rows
from tickerlight.ingestion.derived_quotes import load_stored_quotes
from tickerlight.ingestion.quote_aggregator import QuoteAggregator
from tickerlight.ingestion.records import QuoteRecord
from tickerlight.ingestion.splits import apply_splits_through, load_last_split_dates
from tickerlight.market.calendar import get_calendar, get_eastern_date
from tickerlight.market.models import ExtendedQuote, Quote

# A quote dated in the future would make every correct quote after it out of order.
MAX_CLOCK_SKEW = timedelta(minutes=1)

QuoteMatches = Sequence[Match[QuoteRecord]]


def ingest_quotes(session: Session, records: Sequence[QuoteRecord], now: datetime) -> Rejections:
    """Store `records` in order. One with the `as_of` of the stored quote is a correction."""
    matches, rejections = match_securities(session, records)
    if not matches:
        return rejections
    latest_time = min(max(record.as_of for _, _, record in matches), now + MAX_CLOCK_SKEW)
    apply_splits_through(session, get_security_ids(matches), get_eastern_date(latest_time), now)
    rejections |= _check_times(session, matches, now)

    accepted = [(index, key, record) for index, key, record in matches if index not in rejections]
    regular, extended = _partition_by_hours(accepted)
    if regular:
        rejections |= _store_regular_quotes(session, regular, now)
    if extended:
        rejections |= _store_extended_quotes(session, extended)
    return rejections


def _check_times(session: Session, matches: QuoteMatches, now: datetime) -> Rejections:
    earliest_time = min(record.as_of for _, _, record in matches)
    split_dates = load_last_split_dates(session, get_eastern_date(earliest_time))
    max_time = now + MAX_CLOCK_SKEW
    rejections = {}
    for index, security_id, record in matches:
        split_date = split_dates.get(security_id)
        if record.as_of > max_time:
            rejections[index] = "asOf: in the future"
        elif split_date and get_eastern_date(record.as_of) < split_date:
            rejections[index] = f"asOf: before the split of {split_date}"
    return rejections


def _partition_by_hours(matches: QuoteMatches) -> tuple[QuoteMatches, QuoteMatches]:
    """Return the quotes from the open to the close inclusive, and the others."""
    calendar = get_calendar()
    regular, extended = [], []
    for index, security_id, record in matches:
        as_of, day = record.as_of, get_eastern_date(record.as_of)
        open_time, close_time = calendar.get_open_time(day), calendar.get_close_time(day)
        if calendar.is_trading_day(day) and open_time <= as_of <= close_time:
            regular.append((index, security_id, record))
        else:
            extended.append((index, security_id, record))
    return regular, extended


def _store_regular_quotes(session: Session, matches: QuoteMatches, now: datetime) -> Rejections:
    prices, volumes = load_stored_quotes(session, get_security_ids(matches))
    aggregator = QuoteAggregator(get_calendar())
    price_updates, rejections = [], {}
    for index, security_id, record in matches:
        stored, day = prices.get(security_id), get_eastern_date(record.as_of)
        if stored and record.as_of < stored.as_of:
            rejections[index] = _describe_out_of_order(stored.as_of)
            continue
        if stored and stored.trading_date == day:
            previous_close, previous_volume = stored.previous_close, volumes[security_id]
        else:
            previous_close, previous_volume = stored.price if stored else None, None
        update = PriceUpdate(security_id, record.price, previous_close, day, record.as_of)
        aggregator.add_quote(update, record.volume, previous_volume)
        price_updates.append(update)
        prices[security_id], volumes[security_id] = update, record.volume
    aggregator.store_rows(session)
    record_price_updates(session, price_updates, now)
    return rejections


def _store_extended_quotes(session: Session, matches: QuoteMatches) -> Rejections:
    stored_times = _load_latest_quote_times(session, get_security_ids(matches))
    rows, rejections = {}, {}
    for index, security_id, record in matches:
        if record.as_of < stored_times.get(security_id, record.as_of):
            rejections[index] = _describe_out_of_order(stored_times[security_id])
            continue
        stored_times[security_id] = record.as_of
        rows[security_id] = {
            "security_id": security_id,
            "price": record.price,
            "as_of": record.as_of,
        }
    upsert_rows(session, ExtendedQuote, list(rows.values()))
    return rejections


def _load_latest_quote_times(session: Session, security_ids: set[int]) -> dict[int, datetime]:
    """Return the time of each security's latest quote, in regular or extended hours."""
    selects = [
        select(model.security_id, model.as_of).where(equals_any(model.security_id, security_ids))
        for model in (Quote, ExtendedQuote)
    ]
    return dict(session.execute(union_all(*selects).order_by("as_of")).all())


def _describe_out_of_order(stored_time: datetime) -> str:
    return f"asOf: older than the stored quote of {stored_time.isoformat()}"
