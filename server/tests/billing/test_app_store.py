import pytest

from tests.support.accounts import get_entitlement
from tests.support.app_store import CertificateChain
from tests.support.clock import parse_eastern_time
from tests.support.database import run_concurrently
from tickerlight.billing.app_store import AppStoreSettings, AppStoreVerifier
from tickerlight.billing.models import Store


def convert_to_milliseconds(day):
    return int(parse_eastern_time(day).timestamp() * 1000)


PURCHASE = {
    "originalTransactionId": "2000000001",
    "bundleId": "com.tickerlight.app",
    "environment": "Production",
    "productId": "tickerlight_premium_monthly",
    "purchaseDate": convert_to_milliseconds("2027-01-10"),
    "signedDate": convert_to_milliseconds("2027-01-10"),
    "expiresDate": convert_to_milliseconds("2027-02-10"),
}
REFUND = PURCHASE | {
    "revocationDate": convert_to_milliseconds("2027-01-11"),
    "signedDate": convert_to_milliseconds("2027-01-11"),
}
RENEWAL = PURCHASE | {
    "purchaseDate": convert_to_milliseconds("2027-02-10"),
    "signedDate": convert_to_milliseconds("2027-02-10"),
    "expiresDate": convert_to_milliseconds("2027-03-10"),
}


@pytest.fixture
def chain():
    return CertificateChain()


@pytest.fixture
def receipt_verifiers(chain):
    return {Store.APP_STORE: AppStoreVerifier(AppStoreSettings(), chain.root)}


def post_receipt(client, receipt, **fields):
    body = {"store": "appStore", "receipt": receipt, **fields}
    return client.post("/entitlements/verify", json=body)


def post_notification(client, chain, transaction):
    notification = {"data": {"signedTransactionInfo": chain.sign_payload(transaction)}}
    body = {"signedPayload": chain.sign_payload(notification)}
    return client.post("/entitlements/app-store-notifications", json=body)


def test_valid_receipt_unlocks_premium(client, chain):
    assert post_receipt(client, chain.sign_payload(PURCHASE)).json == {
        "entitlement": "premium",
        "subscription": {
            "store": "appStore",
            "productId": "tickerlight_premium_monthly",
            "expiresAt": "2027-02-10T05:00:00Z",
        },
    }


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Sandbox"},
        {"productId": "other_product"},
        {"expiresDate": None},
        {"signedDate": convert_to_milliseconds("2028-06-01")},
    ],
    ids=str,
)
def test_receipt_with_an_invalid_field_is_refused(client, chain, fields):
    response = post_receipt(client, chain.sign_payload(PURCHASE | fields))

    assert response.json["code"] == "invalidReceipt"


@pytest.mark.parametrize(
    "copied_names", [[], ["root"], ["root", "intermediate"], ["root", "intermediate", "leaf"]]
)
def test_forged_receipt_is_refused(client, chain, copied_names):
    forged_chain = CertificateChain()
    for name in copied_names:
        setattr(forged_chain, name, getattr(chain, name))

    response = post_receipt(client, forged_chain.sign_payload(PURCHASE))

    assert response.json["code"] == "invalidReceipt"


@pytest.mark.parametrize(
    "chain", [CertificateChain(leaf_oid="1.2.3"), CertificateChain(intermediate_oid="1.2.3")]
)
def test_chain_without_the_app_store_oids_is_refused(client, chain):
    assert post_receipt(client, chain.sign_payload(PURCHASE)).json["code"] == "invalidReceipt"


@pytest.mark.parametrize("receipt", ["text", "e30.e30.e30", "eyJ4NWMiOjF9.e30.e30"])
def test_malformed_receipt_is_refused(client, receipt):
    assert post_receipt(client, receipt).json["code"] == "invalidReceipt"


@pytest.mark.parametrize(
    "transaction", [REFUND, PURCHASE | {"expiresDate": convert_to_milliseconds("2027-01-11")}]
)
def test_refunded_or_expired_receipt_leaves_the_user_on_free(client, chain, transaction):
    assert post_receipt(client, chain.sign_payload(transaction)).json["entitlement"] == "free"


@pytest.mark.parametrize("receipt_verifiers", [{}])
def test_unconfigured_verifier_leaves_the_user_on_free(client, chain):
    response = post_receipt(client, chain.sign_payload(PURCHASE))

    assert (response.status_code, get_entitlement(client)) == (503, "free")


def test_premium_ends_when_the_subscription_expires(client, chain, clock):
    post_receipt(client, chain.sign_payload(PURCHASE))

    clock.set_eastern_time("2027-02-10")

    assert get_entitlement(client) == "free"


def test_renewal_notification_keeps_premium(client, anonymous_client, chain, clock):
    post_receipt(client, chain.sign_payload(PURCHASE))
    clock.set_eastern_time("2027-02-11")

    post_notification(anonymous_client, chain, RENEWAL)

    assert get_entitlement(client) == "premium"


def test_forged_notification_is_refused(anonymous_client):
    assert post_notification(anonymous_client, CertificateChain(), REFUND).status_code == 422


def test_receipt_from_before_a_refund_does_not_restore_premium(client, anonymous_client, chain):
    post_receipt(client, chain.sign_payload(PURCHASE))
    post_notification(anonymous_client, chain, REFUND)

    assert post_receipt(client, chain.sign_payload(PURCHASE)).json["entitlement"] == "free"


def test_refund_of_an_earlier_period_keeps_the_current_one(client, anonymous_client, chain, clock):
    clock.set_eastern_time("2027-02-13")
    post_receipt(client, chain.sign_payload(RENEWAL))

    late_refund = REFUND | {"signedDate": convert_to_milliseconds("2027-02-12")}
    post_notification(anonymous_client, chain, late_refund)

    assert get_entitlement(client) == "premium"


def test_purchase_unlocks_one_account_under_concurrent_requests(client, other_client, chain):
    clients, receipt = [client, other_client], chain.sign_payload(PURCHASE)

    statuses = run_concurrently(lambda index: post_receipt(clients[index], receipt).status_code, 2)

    assert sorted(statuses) == [200, 409]


def test_restore_moves_the_subscription(client, other_client, chain):
    post_receipt(client, chain.sign_payload(PURCHASE))

    post_receipt(other_client, chain.sign_payload(PURCHASE), transfer=True)

    assert (get_entitlement(client), get_entitlement(other_client)) == ("free", "premium")
