import time

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from tickerlight.accounts.google import (
    GoogleAuthTokenVerifier,
    GoogleSettings,
    GoogleUnavailableError,
)

KEY_ID = "test-key"


def generate_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture(scope="module")
def signing_key():
    return generate_key()


@pytest.fixture
def google_token_verifier(httpserver, signing_key):
    pem = signing_key.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
    httpserver.expect_request("/certs").respond_with_json(
        {KEY_ID: pem.decode()}, headers={"Cache-Control": "public, max-age=3600"}
    )
    return GoogleAuthTokenVerifier(
        GoogleSettings(
            google_client_ids=["ios-client", "android-client"],
            google_certificates_url=httpserver.url_for("/certs"),
        )
    )


def sign_in_with_google(client, key, **overrides):
    # google-auth compares the expiry with the system time, not with the injected clock.
    now = int(time.time())
    claims = {
        "iss": "https://accounts.google.com",
        "aud": "android-client",
        "iat": now - 60,
        "exp": now + 3600,
        "email": "Investor@example.com",
        "email_verified": True,
    }
    id_token = jwt.encode(claims | overrides, jwt.Key.load(key, "RS256"), headers={"kid": KEY_ID})
    return client.post("/auth/google", json={"idToken": id_token})


def test_verified_address_reaches_its_email_account(anonymous_client, signing_key, user):
    response = sign_in_with_google(anonymous_client, signing_key)

    assert response.json["userId"] == str(user.id)


@pytest.mark.parametrize(
    "claims",
    [{"aud": "another-app"}, {"iss": "https://example.com"}, {"exp": 1}, {"email_verified": False}],
    ids=str,
)
def test_token_with_an_invalid_claim_is_refused(anonymous_client, signing_key, claims):
    response = sign_in_with_google(anonymous_client, signing_key, **claims)

    assert response.json["code"] == "invalidGoogleToken"


def test_token_signed_with_another_key_is_refused(anonymous_client):
    response = sign_in_with_google(anonymous_client, generate_key())

    assert response.json["code"] == "invalidGoogleToken"


@pytest.mark.parametrize("id_token", ["text", "a.b.c", "W10.W10.W10", "eyJhbGciOltdfQ.e30.e30"])
def test_malformed_token_is_refused(anonymous_client, id_token):
    response = anonymous_client.post("/auth/google", json={"idToken": id_token})

    assert response.json["code"] == "invalidGoogleToken"


def test_certificates_are_fetched_once(anonymous_client, signing_key, httpserver):
    sign_in_with_google(anonymous_client, signing_key)
    sign_in_with_google(anonymous_client, signing_key)

    assert len(httpserver.log) == 1


def test_certificate_outage_is_reported_as_unavailable(anonymous_client, signing_key, httpserver):
    httpserver.clear_all_handlers()

    assert sign_in_with_google(anonymous_client, signing_key).status_code == 503


def test_verifier_without_client_ids_accepts_no_token(httpserver):
    settings = GoogleSettings(google_certificates_url=httpserver.url_for("/certs"))

    with pytest.raises(GoogleUnavailableError):
        GoogleAuthTokenVerifier(settings).verify_id_token("a.b.c")
