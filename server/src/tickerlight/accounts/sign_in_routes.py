import logging

from tickerlight.accounts import sign_in_codes
from tickerlight.accounts.auth_sessions import issue_token
from tickerlight.accounts.email_addresses import normalize_email
from tickerlight.accounts.google import get_google_token_verifier
from tickerlight.accounts.mailer import MailDeliveryError, get_mailer
from tickerlight.accounts.schemas import (
    CodeVerificationRequest,
    EmailSignInRequest,
    GoogleSignInRequest,
    TokenResponse,
)
from tickerlight.accounts.sign_in_codes import CodeCheck
from tickerlight.accounts.users import get_or_create_user
from tickerlight.core.api import NO_CONTENT, NoContent, create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.errors import InvalidRequestError, ServiceUnavailableError

logger = logging.getLogger(__name__)

blueprint = create_blueprint("sign_in", __name__, security_scheme=None)


@blueprint.post("/auth/email/start", responses={204: None})
def start_email_sign_in(body: EmailSignInRequest) -> NoContent:
    """Send a sign-in code to an e-mail address."""
    session = get_session()
    code = sign_in_codes.create_sign_in_code(session, body.email, get_current_time())
    # Committing first returns the connection to the pool while the mail server responds.
    session.commit()
    try:
        get_mailer().send_email(sign_in_codes.build_sign_in_email(body.email, code))
    except MailDeliveryError as error:
        logger.error("%s", error)
        sign_in_codes.discard_sign_in_code(session, body.email, code)
        session.commit()
        raise ServiceUnavailableError("We couldn’t send the e-mail. Please try again.") from error
    return NO_CONTENT


@blueprint.post("/auth/email/verify", responses={200: TokenResponse})
def verify_email_code(body: CodeVerificationRequest) -> TokenResponse:
    """Exchange a sign-in code for a session token."""
    session = get_session()
    result = sign_in_codes.redeem_sign_in_code(session, body.email, body.code, get_current_time())
    session.commit()
    if result is CodeCheck.INCORRECT:
        raise InvalidRequestError("That code isn’t right. Try again.", code="incorrectCode")
    if result is CodeCheck.EXPIRED:
        raise InvalidRequestError("That code has expired. Ask for a new one.", code="expiredCode")
    return _sign_in_user(body.email)


@blueprint.post("/auth/google", responses={200: TokenResponse})
def verify_google_token(body: GoogleSignInRequest) -> TokenResponse:
    """Exchange a Google ID token for a session token."""
    email = get_google_token_verifier().verify_id_token(body.id_token)
    return _sign_in_user(normalize_email(email))


def _sign_in_user(email: str) -> TokenResponse:
    session, now = get_session(), get_current_time()
    user = get_or_create_user(session, email, now)
    token = issue_token(session, user, now)
    session.commit()
    return TokenResponse(token=token, user_id=user.id)
