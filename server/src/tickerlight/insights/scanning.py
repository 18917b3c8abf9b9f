"""Scans each watched security once for each close, however many users watch it."""

from collections.abc import Sequence
from dataclasses import asdict, fields
from datetime import date

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tickerlight.core.sql import build_bulk_insert
from tickerlight.insights.models import SignalScan
from tickerlight.insights.signals import MAX_SIGNAL_CANDLE_COUNT, Signal, detect_signal
from tickerlight.insights.splits import has_unapplied_split
from tickerlight.market.history import load_price_histories
from tickerlight.market.models import DailyCandle, Security
from tickerlight.watchlist.models import WatchlistItem

_NO_SIGNAL_COLUMNS = dict.fromkeys(field.name for field in fields(Signal))


def list_unscanned_security_ids(session: Session, trading_date: date) -> Sequence[int]:
    """Return the watched securities whose close of `trading_date` is final but not yet scanned."""
    is_scanned = exists().where(
        SignalScan.security_id == Security.id, SignalScan.trading_date == trading_date
    )
    return session.scalars(
        select(Security.id)
        .join(DailyCandle)
        .where(DailyCandle.trading_date == trading_date, DailyCandle.is_final)
        .where(exists().where(WatchlistItem.security_id == Security.id))
        .where(~is_scanned, ~has_unapplied_split(Security.id, trading_date))
        .order_by(Security.id)
    ).all()


def scan_securities(session: Session, security_ids: Sequence[int], trading_date: date) -> None:
    histories = load_price_histories(
        session, security_ids, candle_count=MAX_SIGNAL_CANDLE_COUNT, last_date=trading_date
    )
    rows = []
    for security_id in security_ids:
        signal = detect_signal(histories[security_id])
        signal_columns = asdict(signal) if signal else _NO_SIGNAL_COLUMNS
        rows.append({"security_id": security_id, "trading_date": trading_date, **signal_columns})
    statement = build_bulk_insert(SignalScan, rows)
    updates = {name: statement.excluded[name] for name in ("trading_date", *_NO_SIGNAL_COLUMNS)}
    session.execute(
        statement.on_conflict_do_update(index_elements=[SignalScan.security_id], set_=updates)
    )
