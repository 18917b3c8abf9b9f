"""Account deletion: access ends in the request, and a periodic task purges the rows."""

from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.orm import Session

from tickerlight.accounts.auth_sessions import revoke_user_auth_sessions
from tickerlight.accounts.models import SignInCode, User


def request_account_deletion(session: Session, user: User, now: datetime) -> None:
    session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    revoke_user_auth_sessions(session, user.id)
    user.email = None
    user.push_enabled = False
    user.deletion_requested_at = now


def purge_deleted_users(session: Session) -> None:
    """Delete the users that requested it. ON DELETE CASCADE removes every row that they own."""
    session.execute(delete(User).where(User.deletion_requested_at.is_not(None)))
