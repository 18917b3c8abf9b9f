"""Applies a split to price levels, and corrects the messages that preceded a late record of it."""

from datetime import datetime
from decimal import Decimal

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tickerlight.alerts.conditions import is_beyond_level
from tickerlight.alerts.models import PRICE_LEVEL_TYPES, Alert, PendingPriceUpdate
from tickerlight.alerts.pending_updates import lock_pending_updates
from tickerlight.alerts.schemas import MIN_PRICE
from tickerlight.alerts.wording import describe_late_split
from tickerlight.core.formatting import round_price
from tickerlight.market.calendar import get_calendar
from tickerlight.market.models import DailyCandle, Security, Split
from tickerlight.threads.models import Message, MessageKind, Thread
from tickerlight.threads.posting import MessageDraft, post_messages


def rescale_alerts(session: Session, split: Split) -> None:
    """Rescale the levels set before `split` took effect. The candles are already rescaled."""
    lock_pending_updates(session)
    updates = session.scalars(
        select(PendingPriceUpdate).filter_by(security_id=split.security_id)
    ).all()
    for update in updates:
        _rescale_update(update, split)
    is_close_evaluated = all(update.trading_date >= split.effective_date for update in updates)
    last_close = _get_last_close_before(session, split)

    alerts = session.scalars(
        select(Alert)
        .where(Alert.security_id == split.security_id, Alert.type.in_(PRICE_LEVEL_TYPES))
        .where(Alert.condition_set_at < get_calendar().get_open_time(split.effective_date))
        .with_for_update()
    )
    for alert in alerts:
        alert.value = max(round_price((alert.value or 0) * split.price_factor), MIN_PRICE)
        if is_close_evaluated and last_close is not None:
            # Discards any state from comparing post-split prices with the pre-split level.
            alert.is_armed = not is_beyond_level(alert, round_price(last_close))


def post_split_corrections(session: Session, split: Split, now: datetime) -> None:
    """Post a correction to each thread that received a message while `split` was not applied."""
    has_affected_message = exists().where(
        Message.thread_id == Thread.id,
        Message.kind.is_not(None),
        Message.created_at >= get_calendar().get_open_time(split.effective_date),
    )
    user_ids = session.scalars(
        select(Thread.user_id).where(Thread.security_id == split.security_id, has_affected_message)
    )
    wording = describe_late_split(session.get_one(Security, split.security_id).symbol, split)
    drafts = [
        MessageDraft(
            user_id=user_id,
            security_id=split.security_id,
            kind=MessageKind.UNUSUAL_MOVE,
            title=wording.title,
            text=wording.text,
            deduplication_key=f"split:{split.effective_date}",
        )
        for user_id in user_ids
    ]
    post_messages(session, drafts, now)


def _rescale_update(update: PendingPriceUpdate, split: Split) -> None:
    if update.trading_date < split.effective_date:
        update.price *= split.price_factor
    if update.trading_date <= split.effective_date and update.previous_close is not None:
        update.previous_close *= split.price_factor


def _get_last_close_before(session: Session, split: Split) -> Decimal | None:
    return session.scalar(
        select(DailyCandle.close)
        .where(DailyCandle.security_id == split.security_id)
        .where(DailyCandle.trading_date < split.effective_date)
        .order_by(DailyCandle.trading_date.desc())
        .limit(1)
    )
