import uuid
from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickerlight.accounts.models import User

# FOR NO KEY UPDATE does not block inserts of rows that reference the user.
_LOCK_USER = select(User.id).where(User.id == bindparam("user_id")).with_for_update(key_share=True)


def get_or_create_user(session: Session, email: str, now: datetime) -> User:
    """Return the user with the normalized address `email`. Safe under concurrent sign-ins."""
    session.execute(insert(User).values(email=email, created_at=now).on_conflict_do_nothing())
    return session.scalars(select(User).where(User.email == email)).one()


def lock_user(session: Session, user_id: uuid.UUID) -> None:
    """Serialize the transactions that check a limit for `user_id` and then write."""
    session.execute(_LOCK_USER, {"user_id": user_id})
