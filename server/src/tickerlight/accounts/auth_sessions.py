"""Session tokens: JWTs that refer to a revocable `auth_sessions` row."""

import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta

import jwt
from blinker import Signal
from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.orm import Session

from tickerlight.accounts.models import AuthSession, User
from tickerlight.core.database import run_after_commit
from tickerlight.core.settings import get_settings

AUTH_SESSION_LIFETIME = timedelta(days=180)

auth_sessions_revoked = Signal("Sent after the commit, with `auth_session_ids: list[UUID]`.")

# Built once, because every authenticated request executes it.
_SELECT_USER_BY_AUTH_SESSION = (
    select(User)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("id"), AuthSession.expires_at > bindparam("now"))
)


@dataclass(frozen=True)
class Identity:
    user: User
    auth_session_id: uuid.UUID


def issue_token(session: Session, user: User, now: datetime) -> str:
    auth_session = AuthSession(
        user_id=user.id, created_at=now, expires_at=now + AUTH_SESSION_LIFETIME
    )
    session.add(auth_session)
    session.flush()
    claims = {"sub": str(user.id), "sid": str(auth_session.id)}
    return jwt.encode(claims, _get_signing_key())


def authenticate_token(session: Session, token: str, now: datetime) -> Identity | None:
    """Return the identity behind `token`, or None if it is forged, expired or revoked."""
    try:
        claims = jwt.decode(token, _get_signing_key(), options={"require": ["sid"]})
    except jwt.InvalidTokenError:
        return None
    auth_session_id = uuid.UUID(claims["sid"])
    user = session.scalar(_SELECT_USER_BY_AUTH_SESSION, {"id": auth_session_id, "now": now})
    return Identity(user, auth_session_id) if user else None


def extend_auth_session(session: Session, auth_session_id: uuid.UUID, now: datetime) -> None:
    session.execute(
        update(AuthSession)
        .where(AuthSession.id == auth_session_id)
        .values(expires_at=now + AUTH_SESSION_LIFETIME)
    )


def revoke_auth_session(session: Session, auth_session_id: uuid.UUID) -> None:
    _delete_auth_sessions(session, AuthSession.id == auth_session_id)


def revoke_user_auth_sessions(session: Session, user_id: uuid.UUID) -> None:
    _delete_auth_sessions(session, AuthSession.user_id == user_id)


def revoke_expired_auth_sessions(session: Session, now: datetime) -> None:
    _delete_auth_sessions(session, AuthSession.expires_at <= now)


def _get_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().secret_key.get_secret_value(), "HS256")


def _delete_auth_sessions(session: Session, condition: ColumnElement[bool]) -> None:
    ids = list(session.scalars(delete(AuthSession).where(condition).returning(AuthSession.id)))
    run_after_commit(session, lambda: auth_sessions_revoked.send(auth_session_ids=ids))
