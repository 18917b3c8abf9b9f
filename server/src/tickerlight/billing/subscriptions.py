"""Records what the stores report and derives each owner's Premium expiry from it."""

import uuid
from collections.abc import Iterable

from sqlalchemy import func, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickerlight.accounts.models import User
from tickerlight.accounts.users import lock_user
from tickerlight.billing.models import Subscription, SubscriptionOwner
from tickerlight.billing.receipts import VerifiedReceipt
from tickerlight.core.errors import ConflictError


def record_receipt(session: Session, receipt: VerifiedReceipt) -> Subscription:
    """Store `receipt` unless a later statement is stored. Locks the subscription's row."""
    state = {
        "product_id": receipt.product_id,
        "expires_at": receipt.expires_at,
        "purchased_at": receipt.purchased_at,
        "reported_at": receipt.reported_at,
        "needs_acknowledgement": receipt.needs_acknowledgement,
    }
    stored_version = tuple_(Subscription.purchased_at, Subscription.reported_at)
    session.execute(
        insert(Subscription)
        .values(store=receipt.store, store_id=receipt.store_id, **state)
        .on_conflict_do_update(
            index_elements=[Subscription.store, Subscription.store_id],
            set_=state,
            where=stored_version <= (receipt.purchased_at, receipt.reported_at),
        )
    )
    subscription = session.scalars(
        select(Subscription)
        .filter_by(store=receipt.store, store_id=receipt.store_id)
        .execution_options(populate_existing=True)
    ).one()
    _update_entitlements(session, _list_owner_ids(session, subscription.id))
    if receipt.replaced_store_id:
        _end_replaced_subscription(session, receipt)
    return subscription


def assign_subscription(
    session: Session, subscription: Subscription, user: User, *, allows_transfer: bool
) -> None:
    """Make `user` the only owner of `subscription`, whose row the caller has locked."""
    previous_owner_ids = _list_owner_ids(session, subscription.id)
    if previous_owner_ids not in ([], [user.id]) and not allows_transfer:
        raise ConflictError(
            "This subscription belongs to another account. Tap Restore to move it here.",
            code="ownedByAnotherAccount",
        )
    session.merge(SubscriptionOwner(subscription_id=subscription.id, user_id=user.id))
    _update_entitlements(session, [*previous_owner_ids, user.id])


def find_latest_subscription(session: Session, user: User) -> Subscription | None:
    return session.scalar(
        select(Subscription)
        .join(SubscriptionOwner)
        .where(SubscriptionOwner.user_id == user.id)
        .order_by(Subscription.expires_at.desc())
        .limit(1)
    )


def _end_replaced_subscription(session: Session, receipt: VerifiedReceipt) -> None:
    replaced_id = session.scalar(
        update(Subscription)
        .filter_by(store=receipt.store, store_id=receipt.replaced_store_id)
        .values(expires_at=func.least(Subscription.expires_at, receipt.reported_at))
        .returning(Subscription.id)
    )
    if replaced_id is not None:
        _update_entitlements(session, _list_owner_ids(session, replaced_id))


def _list_owner_ids(session: Session, subscription_id: int) -> list[uuid.UUID]:
    query = select(SubscriptionOwner.user_id).filter_by(subscription_id=subscription_id)
    return list(session.scalars(query))


def _update_entitlements(session: Session, user_ids: Iterable[uuid.UUID]) -> None:
    # Sorting gives concurrent transfers one lock order.
    for user_id in sorted(set(user_ids)):
        lock_user(session, user_id)
        latest_expiry = (
            select(func.max(Subscription.expires_at))
            .join(SubscriptionOwner)
            .where(SubscriptionOwner.user_id == user_id)
            .scalar_subquery()
        )
        session.execute(update(User).filter_by(id=user_id).values(premium_expires_at=latest_expiry))
