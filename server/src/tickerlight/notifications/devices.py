from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tickerlight.accounts.auth_sessions import Identity
from tickerlight.notifications.models import Device, DevicePlatform


def register_device(
    session: Session, identity: Identity, push_token: str, platform: DevicePlatform, now: datetime
) -> None:
    """Make `push_token` the only token of this sign-in, and this sign-in its only owner."""
    has_token = Device.push_token == push_token
    has_auth_session = Device.auth_session_id == identity.auth_session_id
    # Deleting, not reassigning, also discards the pending pushes of the token's previous owner.
    session.execute(
        delete(Device).where(has_token | has_auth_session, ~(has_token & has_auth_session))
    )
    session.execute(
        insert(Device)
        .values(
            user_id=identity.user.id,
            auth_session_id=identity.auth_session_id,
            push_token=push_token,
            platform=platform,
            updated_at=now,
        )
        .on_conflict_do_nothing()
    )
