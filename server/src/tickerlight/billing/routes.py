from tickerlight.accounts.authentication import get_current_user
from tickerlight.accounts.models import User
from tickerlight.billing import subscriptions
from tickerlight.billing.receipts import get_receipt_verifier
from tickerlight.billing.schemas import EntitlementResponse, ReceiptRequest, SubscriptionStatus
from tickerlight.billing.tasks import refresh_play_subscription
from tickerlight.core.api import create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.errors import ErrorResponse
from tickerlight.core.tasks import enqueue_after_commit

blueprint = create_blueprint("billing", __name__)


@blueprint.get("/entitlements", responses={200: EntitlementResponse})
def get_entitlement() -> EntitlementResponse:
    """Return the account's entitlement and its latest subscription, active or not."""
    return _build_entitlement_response(get_current_user())


@blueprint.post("/entitlements/verify", responses={200: EntitlementResponse, 409: ErrorResponse})
def verify_receipt(body: ReceiptRequest) -> EntitlementResponse:
    """Verify and record a store receipt. After a 200 the app may finish the transaction."""
    session, user = get_session(), get_current_user()
    receipt = get_receipt_verifier(body.store).verify_receipt(body.receipt, get_current_time())
    subscription = subscriptions.record_receipt(session, receipt)
    subscriptions.assign_subscription(session, subscription, user, allows_transfer=body.transfer)
    if receipt.needs_acknowledgement:
        enqueue_after_commit(session, refresh_play_subscription, subscription.id)
    session.commit()
    session.refresh(user)
    return _build_entitlement_response(user)


def _build_entitlement_response(user: User) -> EntitlementResponse:
    latest = subscriptions.find_latest_subscription(get_session(), user)
    status = SubscriptionStatus.model_validate(latest, from_attributes=True) if latest else None
    return EntitlementResponse(
        entitlement=user.get_entitlement(get_current_time()), subscription=status
    )
