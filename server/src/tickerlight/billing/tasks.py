"""Keeps Google Play subscriptions current. The App Store sends notifications instead."""

import logging
from datetime import timedelta

from celery import shared_task
from sqlalchemy import or_, select

from tickerlight.billing.models import Store, Subscription
from tickerlight.billing.receipts import get_receipt_verifier
from tickerlight.billing.subscriptions import record_receipt
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.errors import ApiError
from tickerlight.core.tasks import PeriodicTask

logger = logging.getLogger(__name__)

RENEWAL_WINDOW = timedelta(hours=1)
REFUND_CHECK_INTERVAL = timedelta(days=1)
# Google Play rejects a purchase token this long after its expiry.
TOKEN_RETENTION = timedelta(days=60)


@shared_task
def refresh_play_subscription(subscription_id: int) -> None:
    """Record the current state of a subscription, then acknowledge it if that is due."""
    session, now = get_session(), get_current_time()
    purchase_token = session.get_one(Subscription, subscription_id).store_id
    try:
        verifier = get_receipt_verifier(Store.PLAY_STORE)
        receipt = verifier.verify_receipt(purchase_token, now)
        record_receipt(session, receipt)
        session.commit()
        if receipt.needs_acknowledgement:
            verifier.acknowledge_receipt(receipt)
    except ApiError as error:
        logger.warning("Refresh failed: subscription_id=%d, code=%s", subscription_id, error.code)


@shared_task
def refresh_due_play_subscriptions() -> None:
    now = get_current_time()
    query = select(Subscription.id).where(
        Subscription.store == Store.PLAY_STORE,
        Subscription.expires_at > now - TOKEN_RETENTION,
        or_(
            Subscription.needs_acknowledgement,
            Subscription.expires_at.between(now - RENEWAL_WINDOW, now + RENEWAL_WINDOW),
            Subscription.reported_at <= now - REFUND_CHECK_INTERVAL,
        ),
    )
    for subscription_id in get_session().scalars(query).all():
        refresh_play_subscription(subscription_id)


PERIODIC_TASKS = [PeriodicTask(refresh_due_play_subscriptions, timedelta(minutes=5))]
