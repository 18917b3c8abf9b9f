from datetime import timedelta

from tickerlight.accounts.auth_sessions import issue_token
from tickerlight.accounts.users import get_or_create_user
from tickerlight.core.clock import get_current_time


def create_user(session, email="investor@example.com", *, premium=False):
    now = get_current_time()
    user = get_or_create_user(session, email, now)
    if premium:
        user.premium_expires_at = now + timedelta(days=365)
    session.commit()
    return user


def create_token(session, user):
    token = issue_token(session, user, get_current_time())
    session.commit()
    return token


def create_client(app, token):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client


def get_entitlement(client):
    return client.get("/account").json["entitlement"]
