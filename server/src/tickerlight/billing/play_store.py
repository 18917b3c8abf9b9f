"""Verification of Google Play purchase tokens through the Android Publisher API."""

import logging
from datetime import datetime
from http import HTTPStatus
from pathlib import Path
from urllib.parse import quote

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import FilePath

from tickerlight.billing.models import Store
from tickerlight.billing.receipts import (
    PREMIUM_PRODUCT_IDS,
    InvalidReceiptError,
    StoreUnavailableError,
    VerifiedReceipt,
)
from tickerlight.core.schemas import Schema
from tickerlight.core.settings import EnvironmentSettings

logger = logging.getLogger(__name__)

REQUEST_TIMEOUT_SECONDS = 10
_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
_INVALID_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
# A canceled subscription runs until its expiry; a pending, paused or on-hold one is unpaid.
_ENTITLED_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)


class PlayStoreSettings(EnvironmentSettings):
    play_service_account_path: FilePath | None = None
    play_package_name: str = "com.tickerlight.app"
    play_api_url: str = "https://androidpublisher.googleapis.com/androidpublisher/v3"


class _LineItem(Schema):
    product_id: str
    expiry_time: datetime | None = None


class _SubscriptionPurchase(Schema):
    """Fields of SubscriptionPurchaseV2."""

    subscription_state: str
    acknowledgement_state: str
    line_items: list[_LineItem]
    linked_purchase_token: str | None = None


class PlayStoreVerifier:
    def __init__(self, settings: PlayStoreSettings, service_account_path: Path) -> None:
        credentials = Credentials.from_service_account_file(service_account_path, scopes=[_SCOPE])
        self._http = AuthorizedSession(credentials)
        self._url = f"{settings.play_api_url}/applications/{settings.play_package_name}/purchases"

    def verify_receipt(self, receipt: str, now: datetime) -> VerifiedReceipt:
        response = self._send_request("GET", f"subscriptionsv2/tokens/{quote(receipt, safe='')}")
        purchase = _SubscriptionPurchase.model_validate_json(response.content)
        items = [item for item in purchase.line_items if item.product_id in PREMIUM_PRODUCT_IDS]
        if not items:
            raise InvalidReceiptError
        is_entitled = purchase.subscription_state in _ENTITLED_STATES
        is_acknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        expires_at = items[0].expiry_time or now
        return VerifiedReceipt(
            store=Store.PLAY_STORE,
            store_id=receipt,
            product_id=items[0].product_id,
            expires_at=expires_at if is_entitled else min(expires_at, now),
            # Google Play reports the current state, which supersedes every earlier one.
            purchased_at=now,
            reported_at=now,
            needs_acknowledgement=is_entitled and not is_acknowledged,
            replaced_store_id=purchase.linked_purchase_token if is_entitled else None,
        )

    def acknowledge_receipt(self, receipt: VerifiedReceipt) -> None:
        token = quote(receipt.store_id, safe="")
        self._send_request("POST", f"subscriptions/{receipt.product_id}/tokens/{token}:acknowledge")

    def _send_request(self, method: str, path: str) -> requests.Response:
        try:
            response: requests.Response = self._http.request(
                method, f"{self._url}/{path}", timeout=REQUEST_TIMEOUT_SECONDS
            )
        except (requests.RequestException, GoogleAuthError) as error:
            # The text of the error quotes the URL, which holds the purchase token.
            logger.error("Google Play request failed: error=%s", type(error).__name__)
            raise StoreUnavailableError from None
        if response.status_code in _INVALID_TOKEN_STATUSES:
            raise InvalidReceiptError
        if not response.ok:
            logger.error("Google Play request failed: status=%d", response.status_code)
            raise StoreUnavailableError
        return response
