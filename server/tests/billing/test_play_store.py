import json
import re

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from werkzeug import Response

from tests.support.accounts import get_entitlement
from tickerlight.billing.models import Store
from tickerlight.billing.play_store import PlayStoreSettings, PlayStoreVerifier
from tickerlight.billing.tasks import refresh_due_play_subscriptions

PURCHASES_PATH = "/v3/applications/com.tickerlight.app/purchases"
PRODUCT_ID = "tickerlight_premium_monthly"


class FakePlayServer:
    """Serves purchases.subscriptionsv2.get and purchases.subscriptions.acknowledge."""

    def __init__(self, httpserver):
        self.purchases = {}
        self.acknowledged_tokens = []
        headers = {"Authorization": "Bearer access-token"}
        httpserver.expect_request("/token").respond_with_json({"access_token": "access-token"})
        httpserver.expect_request(
            re.compile(f"{PURCHASES_PATH}/subscriptionsv2/tokens/.+"), "GET", headers=headers
        ).respond_with_handler(self.get_purchase)
        httpserver.expect_request(
            re.compile(f"{PURCHASES_PATH}/subscriptions/{PRODUCT_ID}/tokens/.+:acknowledge"),
            "POST",
            headers=headers,
        ).respond_with_handler(self.acknowledge_purchase)

    def set_purchase(
        self, token="token", state="ACTIVE", expiry="2027-02-10", product_id=PRODUCT_ID, **fields
    ):
        self.purchases[token] = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": [{"productId": product_id, "expiryTime": f"{expiry}T05:00:00.000Z"}],
            **fields,
        }

    def get_purchase(self, request):
        purchase = self.purchases.get(request.path.rpartition("/")[2])
        return Response(json.dumps(purchase), 200 if purchase else 400)

    def acknowledge_purchase(self, request):
        token = request.path.rpartition("/")[2].removesuffix(":acknowledge")
        self.acknowledged_tokens.append(token)
        self.purchases[token]["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return Response(status=204)


@pytest.fixture(scope="module")
def private_key_pem():
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


@pytest.fixture
def play_server(httpserver):
    return FakePlayServer(httpserver)


@pytest.fixture
def receipt_verifiers(play_server, httpserver, private_key_pem, tmp_path):
    service_account = {
        "client_email": "billing@example.com",
        "private_key": private_key_pem,
        "token_uri": httpserver.url_for("/token"),
    }
    path = tmp_path / "service_account.json"
    path.write_text(json.dumps(service_account))
    settings = PlayStoreSettings(play_api_url=httpserver.url_for("/v3"))
    return {Store.PLAY_STORE: PlayStoreVerifier(settings, path)}


def post_receipt(client, token="token"):
    return client.post("/entitlements/verify", json={"store": "playStore", "receipt": token})


@pytest.mark.parametrize(
    ("state", "expected_entitlement"),
    [
        ("ACTIVE", "premium"),
        ("IN_GRACE_PERIOD", "premium"),
        ("CANCELED", "premium"),
        ("PENDING", "free"),
        ("ON_HOLD", "free"),
        ("PAUSED", "free"),
        ("EXPIRED", "free"),
    ],
)
def test_entitlement_follows_the_state(client, play_server, state, expected_entitlement):
    play_server.set_purchase(state=state)

    assert post_receipt(client).json["entitlement"] == expected_entitlement


@pytest.mark.parametrize("token", ["unknown", "token?x=1", "token#x"])
def test_unknown_token_is_refused(client, play_server, token):
    play_server.set_purchase()

    assert post_receipt(client, token).json["code"] == "invalidReceipt"


def test_another_product_is_refused(client, play_server):
    play_server.set_purchase(product_id="other_product")

    assert post_receipt(client).json["code"] == "invalidReceipt"


def test_outage_is_reported_as_unavailable(client, httpserver):
    httpserver.expect_oneshot_request(re.compile(f"{PURCHASES_PATH}/.+")).respond_with_data("", 500)

    assert post_receipt(client).status_code == 503


@pytest.mark.parametrize(("state", "expected_tokens"), [("ACTIVE", ["token"]), ("PENDING", [])])
def test_paid_purchase_is_acknowledged_once(client, play_server, state, expected_tokens):
    play_server.set_purchase(state=state)
    post_receipt(client)

    refresh_due_play_subscriptions()
    refresh_due_play_subscriptions()

    assert play_server.acknowledged_tokens == expected_tokens


def test_renewal_keeps_premium_without_the_app(client, play_server, clock):
    play_server.set_purchase()
    post_receipt(client)
    play_server.set_purchase(expiry="2027-03-10")
    clock.set_eastern_time("2027-02-10 00:01")

    refresh_due_play_subscriptions()

    assert get_entitlement(client) == "premium"


def test_refund_ends_premium_within_a_day(client, play_server, clock):
    play_server.set_purchase(acknowledgementState="ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED")
    post_receipt(client)
    play_server.set_purchase(state="EXPIRED", expiry="2027-01-13")
    clock.advance_time(days=1)

    refresh_due_play_subscriptions()

    assert get_entitlement(client) == "free"


def test_replaced_purchase_stops_unlocking_its_account(client, other_client, play_server):
    play_server.set_purchase("old")
    play_server.set_purchase("new", linkedPurchaseToken="old")
    post_receipt(client, "old")

    post_receipt(other_client, "new")

    assert get_entitlement(client) == "free"
