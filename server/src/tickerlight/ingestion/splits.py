"""Stores splits, and rescales once what was stored before each split took effect."""

from collections.abc import Collection, Sequence
from datetime import date, datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tickerlight.core.sql import equals_any
from tickerlight.ingestion.batches import (
    Rejections,
    get_security_ids,
    lock_market_data,
    match_securities,
)
from tickerlight.ingestion.records import SplitRecord
from tickerlight.ingestion.rescaling import rescale_security
from tickerlight.market.calendar import get_calendar
from tickerlight.market.models import Split


def ingest_splits(session: Session, records: Sequence[SplitRecord], now: datetime) -> Rejections:
    """Store `records`, and apply those that have taken effect."""
    matches, rejections = match_securities(session, records)
    security_ids = get_security_ids(matches)
    stored = session.scalars(select(Split).where(equals_any(Split.security_id, security_ids)))
    splits = {(split.security_id, split.effective_date): split for split in stored}
    for index, security_id, record in matches:
        new_split = Split(security_id=security_id, effective_date=record.effective_date)
        split = splits.setdefault((security_id, record.effective_date), new_split)
        if split.applied_at is None:
            split.new_shares, split.old_shares = record.new_shares, record.old_shares
            session.add(split)
        elif split.new_shares * record.old_shares != record.new_shares * split.old_shares:
            rejections[index] = "the split has already been applied with another ratio"
    apply_due_splits(session, security_ids, now)
    return rejections


def apply_all_due_splits(session: Session, now: datetime) -> None:
    lock_market_data(session)
    pending_ids = session.scalars(select(Split.security_id).where(Split.applied_at.is_(None)))
    apply_due_splits(session, pending_ids.all(), now)


def apply_due_splits(session: Session, security_ids: Collection[int], now: datetime) -> None:
    """Apply the pending splits of `security_ids` whose first session has opened."""
    apply_splits_through(session, security_ids, get_calendar().get_last_opened_date(now), now)


def apply_splits_through(
    session: Session, security_ids: Collection[int], last_date: date, now: datetime
) -> None:
    query = select(Split).where(Split.applied_at.is_(None), Split.effective_date <= last_date)
    for split in session.scalars(query.order_by(Split.effective_date)).all():
        if split.security_id in security_ids:
            rescale_security(session, split, now)
            split.applied_at = now


def load_last_split_dates(session: Session, after_date: date) -> dict[int, date]:
    """Return, by security id, the effective date of the latest applied split after `after_date`."""
    query = (
        select(Split.security_id, func.max(Split.effective_date))
        .where(Split.applied_at.is_not(None), Split.effective_date > after_date)
        .group_by(Split.security_id)
    )
    return dict(session.execute(query).all())
