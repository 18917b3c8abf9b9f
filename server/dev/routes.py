"""Test logins, the fakes' outboxes, the clock and periodic tasks on demand."""

from datetime import timedelta
from typing import Any

from flask_openapi.blueprint import APIBlueprint
from pydantic import AwareDatetime

from dev.adjustable_clock import AdjustableClock
from dev.outbox import Outbox
from tickerlight import registry
from tickerlight.accounts.auth_sessions import issue_token
from tickerlight.accounts.models import Entitlement
from tickerlight.accounts.schemas import EmailAddress, TokenResponse
from tickerlight.accounts.users import get_or_create_user
from tickerlight.core.api import NO_CONTENT, NoContent, create_blueprint
from tickerlight.core.database import get_session
from tickerlight.core.errors import NotFoundError
from tickerlight.core.schemas import Schema

TEST_PREMIUM_DURATION = timedelta(days=3650)


class LoginRequest(Schema):
    email: EmailAddress
    entitlement: Entitlement = Entitlement.FREE


class ClockRequest(Schema):
    now: AwareDatetime | None


class TaskPath(Schema):
    name: str


class OutboxResponse(Schema):
    items: list[dict[str, Any]]


def create_development_blueprint(
    clock: AdjustableClock, email_outbox: Outbox, push_outbox: Outbox
) -> APIBlueprint:
    blueprint = create_blueprint("development", __name__, security_scheme=None)

    @blueprint.post("/dev/logins", responses={200: TokenResponse})
    def create_login(body: LoginRequest) -> TokenResponse:
        session, now = get_session(), clock.get_time()
        user = get_or_create_user(session, body.email, now)
        is_premium = body.entitlement is Entitlement.PREMIUM
        user.premium_expires_at = now + TEST_PREMIUM_DURATION if is_premium else None
        token = issue_token(session, user, now)
        session.commit()
        return TokenResponse(token=token, user_id=user.id)

    @blueprint.get("/dev/emails", responses={200: OutboxResponse})
    def list_emails() -> OutboxResponse:
        return OutboxResponse(items=email_outbox.read_items())

    @blueprint.get("/dev/pushes", responses={200: OutboxResponse})
    def list_pushes() -> OutboxResponse:
        return OutboxResponse(items=push_outbox.read_items())

    @blueprint.put("/dev/clock", responses={204: None})
    def set_clock(body: ClockRequest) -> NoContent:
        clock.set_time(body.now)
        return NO_CONTENT

    @blueprint.post("/dev/tasks/<name>", responses={204: None})
    def enqueue_periodic_task(path: TaskPath) -> NoContent:
        """Enqueue the periodic task whose function is called `name`, without waiting for beat."""
        for entry in registry.PERIODIC_TASKS:
            if entry.task.name.endswith(f".{path.name}"):
                entry.task.delay()
                return NO_CONTENT
        raise NotFoundError(f"Unknown periodic task: name={path.name}")

    return blueprint
