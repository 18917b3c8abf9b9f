import uuid
from datetime import datetime
from typing import Annotated, Self

from pydantic import AfterValidator, Field

from tickerlight.accounts.email_addresses import normalize_email
from tickerlight.accounts.models import Entitlement, User
from tickerlight.accounts.sign_in_codes import CODE_LENGTH
from tickerlight.core.schemas import NoNul, Schema

EmailAddress = Annotated[str, Field(max_length=320), AfterValidator(normalize_email)]
# "HH:MM" in America/New_York.
SummaryTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class EmailSignInRequest(Schema):
    email: EmailAddress


class CodeVerificationRequest(Schema):
    email: EmailAddress
    code: str = Field(pattern=rf"^[0-9]{{{CODE_LENGTH}}}$")


class GoogleSignInRequest(Schema):
    id_token: Annotated[str, Field(min_length=1, max_length=8192), NoNul]


class TokenResponse(Schema):
    token: str
    user_id: uuid.UUID


class AccountUpdateRequest(Schema):
    summary_time: SummaryTime | None = None
    push_enabled: bool | None = None


class AccountResponse(Schema):
    id: uuid.UUID
    email: str | None
    created_at: datetime
    summary_time: SummaryTime
    push_enabled: bool
    entitlement: Entitlement

    @classmethod
    def from_user(cls, user: User, now: datetime) -> Self:
        return cls(
            id=user.id,
            email=user.email,
            created_at=user.created_at,
            summary_time=f"{user.summary_time:%H:%M}",
            push_enabled=user.push_enabled,
            entitlement=user.get_entitlement(now),
        )
