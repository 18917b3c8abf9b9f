import jwt
import pytest

from tests.support.accounts import create_client, create_token
from tests.support.database import count_rows
from tickerlight.accounts.models import AuthSession
from tickerlight.accounts.tasks import purge_expired_credentials


def test_sign_out_revokes_the_token(client):
    client.post("/auth/sign-out")

    assert client.get("/account").status_code == 401


def test_sign_out_keeps_the_users_other_sign_ins(app, client, session, user):
    second_client = create_client(app, create_token(session, user))

    client.post("/auth/sign-out")

    assert second_client.get("/account").status_code == 200


def test_token_signed_with_another_key_is_refused(app, session, user):
    claims = jwt.decode(create_token(session, user), options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.from_secret("x" * 32))

    assert create_client(app, forged_token).get("/account").status_code == 401


@pytest.mark.parametrize("token", ["", "not-a-jwt", "a.b.c", "é"])
def test_malformed_token_is_refused(app, token):
    assert create_client(app, token).get("/account").status_code == 401


def test_sign_in_expires_after_180_days_without_use(client, clock):
    clock.advance_time(days=180)

    assert client.get("/account").status_code == 401


def test_reading_the_account_extends_the_sign_in(client, clock):
    clock.advance_time(days=179)
    client.get("/account")
    clock.advance_time(days=179)

    assert client.get("/account").status_code == 200


def test_purge_deletes_only_expired_sign_ins(session, user, clock):
    create_token(session, user)
    clock.advance_time(days=180)
    create_token(session, user)

    purge_expired_credentials()

    assert count_rows(session, AuthSession) == 1
