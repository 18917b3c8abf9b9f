from datetime import time

from tickerlight.accounts.auth_sessions import extend_auth_session, revoke_auth_session
from tickerlight.accounts.authentication import get_current_identity, get_current_user
from tickerlight.accounts.deletion import request_account_deletion
from tickerlight.accounts.schemas import AccountResponse, AccountUpdateRequest
from tickerlight.core.api import NO_CONTENT, NoContent, create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session

blueprint = create_blueprint("accounts", __name__)


@blueprint.get("/account", responses={200: AccountResponse})
def get_account() -> AccountResponse:
    """Return the account and extend this sign-in. The app calls it at launch."""
    session, now, identity = get_session(), get_current_time(), get_current_identity()
    extend_auth_session(session, identity.auth_session_id, now)
    session.commit()
    return AccountResponse.from_user(identity.user, now)


@blueprint.patch("/account", responses={200: AccountResponse})
def update_account(body: AccountUpdateRequest) -> AccountResponse:
    """Change the summary time or the push switch."""
    user = get_current_user()
    if body.summary_time is not None:
        user.summary_time = time.fromisoformat(body.summary_time)
    if body.push_enabled is not None:
        user.push_enabled = body.push_enabled
    get_session().commit()
    return AccountResponse.from_user(user, get_current_time())


@blueprint.delete("/account", responses={204: None})
def delete_account() -> NoContent:
    """Revoke every sign-in of the account and schedule the purge of its data."""
    session = get_session()
    request_account_deletion(session, get_current_user(), get_current_time())
    session.commit()
    return NO_CONTENT


@blueprint.post("/auth/sign-out", responses={204: None})
def sign_out() -> NoContent:
    """Revoke the token of this request."""
    session = get_session()
    revoke_auth_session(session, get_current_identity().auth_session_id)
    session.commit()
    return NO_CONTENT
