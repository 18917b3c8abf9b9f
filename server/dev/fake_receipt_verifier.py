from datetime import datetime, timedelta

from tickerlight.billing.models import Store
from tickerlight.billing.receipts import PREMIUM_PRODUCT_IDS, InvalidReceiptError, VerifiedReceipt


class FakeReceiptVerifier:
    """Accepts the receipts of the app's fake store: "fake-receipt:<product id>:<purchase id>"."""

    def __init__(self, store: Store) -> None:
        self._store = store

    def verify_receipt(self, receipt: str, now: datetime) -> VerifiedReceipt:
        match receipt.split(":"):
            case ["fake-receipt", product_id, purchase_id] if product_id in PREMIUM_PRODUCT_IDS:
                return VerifiedReceipt(
                    store=self._store,
                    store_id=purchase_id,
                    product_id=product_id,
                    expires_at=now + timedelta(days=365 if product_id.endswith("yearly") else 30),
                    purchased_at=now,
                    reported_at=now,
                )
        raise InvalidReceiptError

    def acknowledge_receipt(self, receipt: VerifiedReceipt) -> None:
        """Fake receipts need no acknowledgement."""
