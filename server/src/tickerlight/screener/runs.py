"""Runs a screen once for each request id, and counts it towards the daily quota."""

import uuid
from datetime import datetime

from sqlalchemy.orm import Session

from tickerlight.accounts.models import User
from tickerlight.market.calendar import get_eastern_date
from tickerlight.market.quotes import get_stale_cutoff
from tickerlight.quotas.limits import consume_daily_quota
from tickerlight.quotas.models import Quota
from tickerlight.screener.conditions import excludes_thinly_traded
from tickerlight.screener.criteria import Criteria
from tickerlight.screener.history import find_stored_response, load_run_context, store_run
from tickerlight.screener.interpretation import describe_criteria, describe_filter, resolve_criteria
from tickerlight.screener.ranking import Match, rank_stocks
from tickerlight.screener.relaxation import find_relaxation
from tickerlight.screener.schemas import (
    ScreenRelaxation,
    ScreenResult,
    ScreenRunRequest,
    ScreenRunResponse,
)


def run_screen(
    session: Session, user: User, request: ScreenRunRequest, now: datetime
) -> ScreenRunResponse:
    """Run `request`, or replay it. A screen that cannot have results is free and is not stored."""
    criteria = resolve_criteria(request)
    is_repeat, previous_ids, as_of = load_run_context(
        session, user.id, request.request_id, criteria
    )
    if is_repeat and (stored_response := find_stored_response(session, user.id, request)):
        return stored_response
    interpretation = describe_criteria(criteria)
    if as_of is None or not criteria.is_understood or interpretation.contradictions:
        return ScreenRunResponse(**dict(interpretation))

    consume_daily_quota(session, user, Quota.SCREENS, request.request_id, now)
    match_count, matches = rank_stocks(session, user.id, criteria)
    response = ScreenRunResponse(
        **dict(interpretation),
        match_count=match_count,
        results=[_build_result(rank, match, previous_ids) for rank, match in enumerate(matches, 1)],
        relaxation=None if match_count else _build_relaxation(session, user.id, criteria),
        excludes_thinly_traded=excludes_thinly_traded(criteria),
        trading_date=get_eastern_date(as_of),
        as_of=as_of,
        stale=as_of < get_stale_cutoff(now),
    )
    security_ids = [match.security_id for match in matches if match.is_exact]
    return store_run(session, user.id, request, criteria, response, security_ids, now)


def _build_result(rank: int, match: Match, previous_ids: list[int] | None) -> ScreenResult:
    was_absent = previous_ids is not None and match.security_id not in previous_ids
    return ScreenResult(
        rank=rank,
        symbol=match.symbol,
        name=match.name,
        price=match.price,
        change_pct=match.change_pct,
        score=match.score,
        reason=match.reason,
        exact_match=match.is_exact,
        is_new=match.is_exact and was_absent,
    )


def _build_relaxation(
    session: Session, user_id: uuid.UUID, criteria: Criteria
) -> ScreenRelaxation | None:
    relaxation = find_relaxation(session, user_id, criteria)
    if relaxation is None:
        return None
    return ScreenRelaxation(
        filter=describe_filter(relaxation.filter),
        removed_count=relaxation.removed_count,
        replacement=describe_filter(relaxation.replacement) if relaxation.replacement else None,
    )
