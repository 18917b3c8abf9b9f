from datetime import datetime
from typing import Annotated

from pydantic import Field

from tickerlight.accounts.models import Entitlement
from tickerlight.billing.models import Store
from tickerlight.core.schemas import NoNul, Schema

SignedText = Annotated[str, Field(min_length=1, max_length=50_000), NoNul]


class ReceiptRequest(Schema):
    store: Store
    receipt: SignedText = Field(description="A StoreKit 2 JWS or a Google Play purchase token.")
    transfer: bool = Field(
        default=False, description="Move the subscription here if another account owns it."
    )


class AppStoreNotificationRequest(Schema):
    signed_payload: SignedText


class SubscriptionStatus(Schema):
    store: Store
    product_id: str
    expires_at: datetime


class EntitlementResponse(Schema):
    entitlement: Entitlement
    subscription: SubscriptionStatus | None
