"""Stored runs: replay, the previous results of a screen, and the list of recent screens."""

import hashlib
import uuid
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import bindparam, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, aliased

from tickerlight.core.errors import ConflictError
from tickerlight.screener.criteria import Criteria
from tickerlight.screener.interpretation import resolve_criteria
from tickerlight.screener.labels import list_criteria_labels, summarize_criteria
from tickerlight.screener.models import SavedScreen, ScreenRun, StockMetrics
from tickerlight.screener.schemas import (
    RecentScreen,
    ScreenDefinition,
    ScreenRunRequest,
    ScreenRunResponse,
)

RECENT_SCREEN_COUNT = 10
# The latest run of a screen is kept for longer, and for as long as that screen is saved.
SUPERSEDED_RUN_RETENTION = timedelta(days=1)
LATEST_RUN_RETENTION = timedelta(days=30)

# Every run executes these three, so they are built once.
_SELECT_STORED_RUN = select(ScreenRun.definition_json, ScreenRun.response_json).filter_by(
    user_id=bindparam("user_id"), request_id=bindparam("request_id")
)
_SELECT_RUN_CONTEXT = select(
    _SELECT_STORED_RUN.exists(),
    select(ScreenRun.security_ids)
    .filter_by(user_id=bindparam("user_id"), criteria_hash=bindparam("criteria_hash"))
    .order_by(ScreenRun.sequence.desc())
    .limit(1)
    .scalar_subquery(),
    select(func.max(StockMetrics.as_of)).scalar_subquery(),
)
_INSERT_RUN = insert(ScreenRun).on_conflict_do_nothing().returning(ScreenRun.sequence)


class RunContext(NamedTuple):
    is_repeated_request: bool
    # The exact matches that the last run of the same criteria listed; None if they never ran.
    previous_match_ids: list[int] | None
    # The time of the newest quote in the metrics table; None if it is empty.
    data_time: datetime | None


def hash_criteria(criteria: Criteria) -> str:
    """Return a key that is equal for all wordings of one screen."""
    return hashlib.sha256("\n".join(sorted(list_criteria_labels(criteria))).encode()).hexdigest()


def find_stored_response(
    session: Session, user_id: uuid.UUID, request: ScreenRunRequest
) -> ScreenRunResponse | None:
    """Return the response to an earlier `request`; raise ConflictError if its body differed."""
    run = session.execute(
        _SELECT_STORED_RUN, {"user_id": user_id, "request_id": request.request_id}
    ).first()
    if run is None:
        return None
    if run.definition_json != _serialize_definition(request):
        raise ConflictError("That request was already used for another screen.")
    return ScreenRunResponse.model_validate_json(run.response_json)


def load_run_context(
    session: Session, user_id: uuid.UUID, request_id: uuid.UUID, criteria: Criteria
) -> RunContext:
    keys = {"user_id": user_id, "request_id": request_id, "criteria_hash": hash_criteria(criteria)}
    return RunContext(*session.connection().execute(_SELECT_RUN_CONTEXT, keys).one())


def store_run(
    session: Session,
    user_id: uuid.UUID,
    request: ScreenRunRequest,
    criteria: Criteria,
    response: ScreenRunResponse,
    security_ids: list[int],
    now: datetime,
) -> ScreenRunResponse:
    """Store and return `response`, or return that of a concurrent request with the same id."""
    values = {
        "user_id": user_id,
        "request_id": request.request_id,
        "criteria_hash": hash_criteria(criteria),
        "definition_json": _serialize_definition(request),
        "response_json": response.model_dump_json(),
        "match_count": response.match_count,
        "security_ids": security_ids,
        "created_at": now,
    }
    if session.connection().scalar(_INSERT_RUN, values):
        return response
    return find_stored_response(session, user_id, request) or response


def list_recent_screens(session: Session, user_id: uuid.UUID) -> list[RecentScreen]:
    latest_sequences = (
        select(func.max(ScreenRun.sequence))
        .where(ScreenRun.user_id == user_id)
        .group_by(ScreenRun.criteria_hash)
    )
    runs = session.execute(
        select(ScreenRun.definition_json, ScreenRun.match_count, ScreenRun.created_at)
        .where(ScreenRun.user_id == user_id, ScreenRun.sequence.in_(latest_sequences))
        .order_by(ScreenRun.sequence.desc())
        .limit(RECENT_SCREEN_COUNT)
    )
    return [_build_recent_screen(*run) for run in runs]


def delete_expired_runs(session: Session, now: datetime) -> None:
    later_run = aliased(ScreenRun)
    is_superseded = exists().where(
        later_run.user_id == ScreenRun.user_id,
        later_run.criteria_hash == ScreenRun.criteria_hash,
        later_run.sequence > ScreenRun.sequence,
    )
    is_saved = exists().where(
        SavedScreen.user_id == ScreenRun.user_id,
        SavedScreen.criteria_hash == ScreenRun.criteria_hash,
    )
    session.execute(
        delete(ScreenRun)
        .where(ScreenRun.created_at < now - SUPERSEDED_RUN_RETENTION)
        .where(is_superseded | (~is_saved & (ScreenRun.created_at < now - LATEST_RUN_RETENTION)))
    )


def _serialize_definition(request: ScreenRunRequest) -> str:
    return request.model_dump_json(exclude={"request_id"})


def _build_recent_screen(
    definition_json: str, match_count: int, last_run_at: datetime
) -> RecentScreen:
    definition = ScreenDefinition.model_validate_json(definition_json)
    return RecentScreen(
        definition=definition,
        summary=summarize_criteria(resolve_criteria(definition)),
        match_count=match_count,
        last_run_at=last_run_at,
    )
