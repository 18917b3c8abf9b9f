"""Six-digit sign-in codes. Only the newest code of an address is valid."""

import hmac
import secrets
from datetime import datetime, timedelta
from enum import Enum, auto

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from tickerlight.accounts.mailer import Email
from tickerlight.accounts.models import SignInCode
from tickerlight.core.errors import TooManyRequestsError
from tickerlight.core.locks import acquire_advisory_lock
from tickerlight.core.settings import get_settings

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPTS = 5
# Counted in PostgreSQL, so that flushing Redis grants no further guesses.
MAX_CODES_BY_WINDOW = {timedelta(hours=1): 5, timedelta(days=1): 15}


class CodeCheck(Enum):
    ACCEPTED = auto()
    INCORRECT = auto()
    EXPIRED = auto()


def create_sign_in_code(session: Session, email: str, now: datetime) -> str:
    """Store the keyed hash of a new code for `email` and return the code."""
    # The advisory lock serializes concurrent rate checks for `email`.
    acquire_advisory_lock(session, f"sign_in_codes:{email}")
    for window, max_code_count in MAX_CODES_BY_WINDOW.items():
        if _count_codes_since(session, email, now - window) >= max_code_count:
            raise TooManyRequestsError("Too many codes were sent to this address. Try again later.")
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    session.add(SignInCode(email=email, code_hash=_hash_code(email, code), created_at=now))
    return code


def discard_sign_in_code(session: Session, email: str, code: str) -> None:
    """Delete an undelivered code, so that it does not count towards the rate limit.

    A code with failed attempts is kept: deleting it would grant unlimited guesses.
    """
    session.execute(
        delete(SignInCode).where(
            SignInCode.email == email,
            SignInCode.code_hash == _hash_code(email, code),
            SignInCode.failed_attempt_count == 0,
        )
    )


def redeem_sign_in_code(session: Session, email: str, code: str, now: datetime) -> CodeCheck:
    """Check `code` and record the attempt. The caller commits, whatever the result."""
    stored = session.scalar(
        select(SignInCode)
        .where(SignInCode.email == email)
        .order_by(SignInCode.id.desc())
        .limit(1)
        .with_for_update()
    )
    if stored is None or not _is_redeemable(stored, now):
        return CodeCheck.EXPIRED
    if not hmac.compare_digest(stored.code_hash, _hash_code(email, code)):
        stored.failed_attempt_count += 1
        return CodeCheck.INCORRECT
    stored.is_used = True
    return CodeCheck.ACCEPTED


def delete_old_sign_in_codes(session: Session, now: datetime) -> None:
    cutoff = now - max(MAX_CODES_BY_WINDOW)
    session.execute(delete(SignInCode).where(SignInCode.created_at <= cutoff))


def build_sign_in_email(email: str, code: str) -> Email:
    return Email(
        to=email,
        subject=f"{code} is your Tickerlight code",
        body=(
            f"Your Tickerlight sign-in code is {code}.\n\n"
            f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you didn't ask for it, you can ignore this e-mail.\n"
        ),
    )


def _is_redeemable(stored: SignInCode, now: datetime) -> bool:
    return (
        not stored.is_used
        and stored.failed_attempt_count < MAX_FAILED_ATTEMPTS
        and now < stored.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES)
    )


def _count_codes_since(session: Session, email: str, start: datetime) -> int:
    query = select(func.count()).where(SignInCode.email == email, SignInCode.created_at > start)
    return session.scalars(query).one()


def _hash_code(email: str, code: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{email}:{code}".encode(), "sha256").hexdigest()
