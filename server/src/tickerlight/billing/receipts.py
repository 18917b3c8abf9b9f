"""What the verifiers of both stores have in common."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from flask import current_app

from tickerlight.billing.models import Store
from tickerlight.core.errors import InvalidRequestError, ServiceUnavailableError

PREMIUM_PRODUCT_IDS = ("tickerlight_premium_monthly", "tickerlight_premium_yearly")


class InvalidReceiptError(InvalidRequestError):
    def __init__(self) -> None:
        super().__init__("The store couldn’t confirm this purchase.", code="invalidReceipt")


class StoreUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("We can’t confirm purchases right now. Try Restore again later.")


@dataclass(frozen=True)
class VerifiedReceipt:
    """An authentic statement of a store, which may say that the subscription has ended."""

    store: Store
    store_id: str
    product_id: str
    # The end of access: the end of the paid period, or the time of a refund.
    expires_at: datetime
    # Of two statements, the one with the later (purchased_at, reported_at) holds.
    purchased_at: datetime
    reported_at: datetime
    needs_acknowledgement: bool = False
    replaced_store_id: str | None = None


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str, now: datetime) -> VerifiedReceipt:
        """Verify `receipt`, or raise InvalidReceiptError or StoreUnavailableError."""

    def acknowledge_receipt(self, receipt: VerifiedReceipt) -> None:
        """Tell the store that the purchase is recorded, or raise StoreUnavailableError."""


def get_receipt_verifier(store: Store) -> ReceiptVerifier:
    """Return the verifier of `store`, or raise StoreUnavailableError if none is configured."""
    verifier: ReceiptVerifier | None = current_app.extensions["services"].receipt_verifiers.get(
        store
    )
    if verifier is None:
        raise StoreUnavailableError
    return verifier
