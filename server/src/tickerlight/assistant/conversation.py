"""Accepts a question: idempotency, the quota, and the built-in answer, in one transaction."""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tickerlight.accounts.models import User
from tickerlight.accounts.users import lock_user
from tickerlight.assistant import turns
from tickerlight.assistant.answers.composition import compose_answer
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.language_model import ANSWER_TIMEOUT_SECONDS
from tickerlight.assistant.models import ChatTurn
from tickerlight.assistant.rewording import is_rewordable
from tickerlight.assistant.schemas import ChatRequest
from tickerlight.assistant.understanding.interpretation import Interpretation
from tickerlight.assistant.understanding.interpreter import interpret_question
from tickerlight.core.errors import ApiError, ConflictError
from tickerlight.market.directory import get_directory
from tickerlight.market.models import Security
from tickerlight.quotas.limits import consume_daily_quota
from tickerlight.quotas.models import Quota
from tickerlight.threads.models import MessageStatus, Thread
from tickerlight.threads.threads import get_user_thread

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class AcceptedQuestion:
    """The answer of `turn` is done, failed, or streaming while a language model words `draft`."""

    turn: ChatTurn
    draft: AnswerDraft | None


def accept_question(
    session: Session, user: User, request: ChatRequest, now: datetime, *, can_reword: bool = False
) -> AcceptedQuestion:
    thread = get_user_thread(session, user.id, request.thread_id)
    # Serializes concurrent requests with the same request_id.
    lock_user(session, user.id)
    turn = turns.lock_turn(session, user.id, request.request_id)
    if turn is None:
        consume_daily_quota(session, user, Quota.QUESTIONS, request.request_id, now)
        turn = turns.create_turn(session, thread, request, now)
    else:
        _check_repeated_request(turn, request, now)
        if turn.answer.status is MessageStatus.DONE:
            return AcceptedQuestion(turn, draft=None)

    draft = _try_draft_answer(session, user, thread, turn, now)
    if draft is None:
        turns.fail_turn(session, turn)
    elif can_reword and is_rewordable(Interpretation.model_validate(turn.interpretation), draft):
        turn.answer.status, turn.answer.text = MessageStatus.STREAMING, ""
        turn.deadline = now + timedelta(seconds=ANSWER_TIMEOUT_SECONDS)
    else:
        turns.complete_turn(session, turn, draft, draft.text)
    return AcceptedQuestion(turn, draft)


def _check_repeated_request(turn: ChatTurn, request: ChatRequest, now: datetime) -> None:
    if (turn.question.thread_id, turn.question.text) != (request.thread_id, request.text):
        raise ConflictError("This request was already used for a different question.")
    if turn.deadline is not None and turn.deadline > now:
        raise ConflictError("This question is still being answered.", code="answerInProgress")


def _try_draft_answer(
    session: Session, user: User, thread: Thread, turn: ChatTurn, now: datetime
) -> AnswerDraft | None:
    """Return None after an unexpected error, so that the question is kept and can be retried."""
    try:
        with session.begin_nested():
            return _draft_answer(session, user, thread, turn, now)
    except (ApiError, OperationalError):
        raise
    except Exception:
        logger.exception("Answer failed: thread_id=%s", thread.id)
        return None


def _draft_answer(
    session: Session, user: User, thread: Thread, turn: ChatTurn, now: datetime
) -> AnswerDraft:
    directory, text = get_directory(session), turn.question.text
    thread_symbol = session.scalar(select(Security.symbol).where(Security.id == thread.security_id))
    recent = turns.list_recent_interpretations(session, turn.question)
    question = interpret_question(directory, text, thread_symbol, recent[0] if recent else None)
    draft = compose_answer(
        AnswerContext(
            session, user, turn.request_id, now, directory, text, question, thread_symbol, recent
        )
    )
    question.listed_symbols, question.answer_date = draft.listed_symbols, draft.answer_date
    turn.interpretation = question.model_dump(mode="json")
    turn.answer.intent, turn.answer.symbols = question.intent.value, question.symbols
    return draft
