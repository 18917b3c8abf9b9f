"""Requires a user's Bearer token on every route that is not explicitly exempt."""

from collections.abc import Collection

from flask import Flask, g, request

from tickerlight.accounts.auth_sessions import Identity, authenticate_token
from tickerlight.accounts.models import User
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.errors import UnauthorizedError


def init_authentication(app: Flask, exempt_blueprint_names: Collection[str]) -> None:
    # A before_request hook precedes schema validation, so a 401 precedes a 422.
    @app.before_request
    def authenticate_request() -> None:
        is_unrouted = request.routing_exception is not None
        if is_unrouted or request.method == "OPTIONS":
            return
        if request.blueprint not in exempt_blueprint_names:
            g.identity = _require_identity()


def get_bearer_token() -> str:
    """Return the token of the Authorization header, or "" if there is none."""
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    return token.strip() if scheme.lower() == "bearer" else ""


def get_current_identity() -> Identity:
    identity: Identity = g.identity
    return identity


def get_current_user() -> User:
    return get_current_identity().user


def _require_identity() -> Identity:
    identity = authenticate_token(get_session(), get_bearer_token(), get_current_time())
    if identity is None:
        raise UnauthorizedError("Please sign in again.")
    return identity
