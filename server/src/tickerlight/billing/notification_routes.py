import jwt

from tickerlight.billing.models import Store
from tickerlight.billing.receipts import InvalidReceiptError, get_receipt_verifier
from tickerlight.billing.schemas import AppStoreNotificationRequest
from tickerlight.billing.subscriptions import record_receipt
from tickerlight.core.api import NO_CONTENT, NoContent, create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.schemas import Schema

blueprint = create_blueprint("store_notifications", __name__, security_scheme=None)


class _NotificationData(Schema):
    signed_transaction_info: str | None = None


class _Notification(Schema):
    data: _NotificationData = _NotificationData()


@blueprint.post("/entitlements/app-store-notifications", responses={204: None})
def receive_app_store_notification(body: AppStoreNotificationRequest) -> NoContent:
    """Record the renewal, refund or expiry in an App Store Server Notification (version 2)."""
    signed_transaction = _extract_signed_transaction(body.signed_payload)
    if signed_transaction:
        session, verifier = get_session(), get_receipt_verifier(Store.APP_STORE)
        record_receipt(session, verifier.verify_receipt(signed_transaction, get_current_time()))
        session.commit()
    return NO_CONTENT


def _extract_signed_transaction(signed_payload: str) -> str | None:
    """Unwrap without verification: only the transaction is used, and it has its own signature."""
    try:
        payload = jwt.decode(signed_payload, options={"verify_signature": False})
        return _Notification.model_validate(payload).data.signed_transaction_info
    except (jwt.PyJWTError, ValueError) as error:
        raise InvalidReceiptError from error
