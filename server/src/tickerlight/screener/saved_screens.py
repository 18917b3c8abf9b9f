import uuid
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tickerlight.accounts.users import lock_user
from tickerlight.core.errors import ConflictError, InvalidRequestError, NotFoundError
from tickerlight.screener.history import hash_criteria
from tickerlight.screener.interpretation import resolve_criteria
from tickerlight.screener.labels import summarize_criteria
from tickerlight.screener.models import SavedScreen
from tickerlight.screener.schemas import SavedScreenRequest, SavedScreenResponse, ScreenDefinition

MAX_SAVED_SCREEN_COUNT = 50


def list_saved_screens(session: Session, user_id: uuid.UUID) -> list[SavedScreenResponse]:
    screens = session.scalars(
        select(SavedScreen)
        .where(SavedScreen.user_id == user_id)
        .order_by(SavedScreen.created_at.desc(), SavedScreen.name)
    )
    return [_build_response(screen) for screen in screens]


def save_screen(
    session: Session,
    user_id: uuid.UUID,
    screen_id: uuid.UUID,
    request: SavedScreenRequest,
    now: datetime,
) -> SavedScreenResponse:
    """Create the screen with `screen_id`, or replace its name and definition."""
    criteria = resolve_criteria(request.definition)
    if not criteria.is_understood:
        raise InvalidRequestError("Add at least one criterion before you save this screen.")
    screen = _lock_screen(session, user_id, screen_id) or _create_screen(
        session, user_id, screen_id, now
    )
    screen.name = request.name
    screen.criteria_hash = hash_criteria(criteria)
    screen.definition_json = request.definition.model_dump_json()
    session.add(screen)
    return _build_response(screen)


def delete_screen(session: Session, user_id: uuid.UUID, screen_id: uuid.UUID) -> None:
    if screen := _lock_screen(session, user_id, screen_id):
        session.delete(screen)


def _lock_screen(session: Session, user_id: uuid.UUID, screen_id: uuid.UUID) -> SavedScreen | None:
    """Return the screen if it exists; raise NotFoundError if it belongs to another user."""
    lock_user(session, user_id)
    screen = session.get(SavedScreen, screen_id)
    if screen and screen.user_id != user_id:
        raise NotFoundError("That saved screen no longer exists.")
    return screen


def _create_screen(
    session: Session, user_id: uuid.UUID, screen_id: uuid.UUID, now: datetime
) -> SavedScreen:
    screen_count = session.scalars(select(func.count()).where(SavedScreen.user_id == user_id)).one()
    if screen_count >= MAX_SAVED_SCREEN_COUNT:
        raise ConflictError(
            f"You can save up to {MAX_SAVED_SCREEN_COUNT} screens. Delete one to make room.",
            code="savedScreensFull",
        )
    return SavedScreen(id=screen_id, user_id=user_id, created_at=now)


def _build_response(screen: SavedScreen) -> SavedScreenResponse:
    definition = ScreenDefinition.model_validate_json(screen.definition_json)
    return SavedScreenResponse(
        id=screen.id,
        name=screen.name,
        definition=definition,
        summary=summarize_criteria(resolve_criteria(definition)),
        created_at=screen.created_at,
    )
