"""Offline verification of App Store transactions."""

from datetime import datetime
from typing import Literal

from cryptography import x509
from pydantic import Field, FilePath, ValidationError

from tickerlight.billing.app_store_signatures import decode_signed_data
from tickerlight.billing.models import Store
from tickerlight.billing.receipts import PREMIUM_PRODUCT_IDS, InvalidReceiptError, VerifiedReceipt
from tickerlight.core.schemas import Schema
from tickerlight.core.settings import CommaSeparated, EnvironmentSettings


class AppStoreSettings(EnvironmentSettings):
    # The DER file of "Apple Root CA - G3".
    app_store_root_certificate_path: FilePath | None = None
    app_store_bundle_id: str = "com.tickerlight.app"
    app_store_environments: CommaSeparated[Literal["Production", "Sandbox"]] = Field(
        default=["Production"]
    )


class _Transaction(Schema):
    """Fields of JWSTransactionDecodedPayload. Its times are Unix milliseconds."""

    original_transaction_id: str
    bundle_id: str
    environment: str
    product_id: str
    purchase_date: datetime
    expires_date: datetime
    signed_date: datetime
    revocation_date: datetime | None = None


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings, root_certificate_der: bytes) -> None:
        self._settings = settings
        self._root = x509.load_der_x509_certificate(root_certificate_der)

    def verify_receipt(self, receipt: str, now: datetime) -> VerifiedReceipt:
        try:
            transaction = _Transaction.model_validate(decode_signed_data(receipt, self._root))
        except ValidationError as error:
            raise InvalidReceiptError from error
        if (
            transaction.bundle_id != self._settings.app_store_bundle_id
            or transaction.environment not in self._settings.app_store_environments
            or transaction.product_id not in PREMIUM_PRODUCT_IDS
        ):
            raise InvalidReceiptError
        return VerifiedReceipt(
            store=Store.APP_STORE,
            store_id=transaction.original_transaction_id,
            product_id=transaction.product_id,
            expires_at=transaction.revocation_date or transaction.expires_date,
            purchased_at=transaction.purchase_date,
            reported_at=transaction.signed_date,
        )

    def acknowledge_receipt(self, receipt: VerifiedReceipt) -> None:
        """The App Store has no server-side acknowledgement: the app finishes the transaction."""
