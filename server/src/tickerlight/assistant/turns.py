"""Stores a question and its answer, and moves the answer between its states."""

import uuid
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickerlight.assistant.drafting.drafts import DISCLAIMER, AnswerDraft
from tickerlight.assistant.intents import Intent
from tickerlight.assistant.models import ChatTurn
from tickerlight.assistant.schemas import ChatRequest
from tickerlight.assistant.understanding.interpretation import Interpretation
from tickerlight.quotas.limits import refund_daily_quota
from tickerlight.threads.messages import append_messages, emit_message
from tickerlight.threads.models import Message, MessageRole, MessageStatus, Thread

RECENT_QUESTION_COUNT = 3
FAILURE_TEXT = "I couldn’t finish this answer."


def create_turn(session: Session, thread: Thread, request: ChatRequest, now: datetime) -> ChatTurn:
    request_id = request.request_id
    question = Message(role=MessageRole.USER, text=request.text, request_id=request_id)
    answer = Message(
        role=MessageRole.ASSISTANT,
        status=MessageStatus.STREAMING,
        text="",
        request_id=request_id,
        disclaimer=DISCLAIMER,
    )
    append_messages(session, thread, [question, answer], now)
    turn = ChatTurn(user_id=thread.user_id, request_id=request_id, question=question, answer=answer)
    session.add(turn)
    emit_message(session, thread.user_id, question)
    return turn


def list_recent_interpretations(session: Session, question: Message) -> list[Interpretation]:
    """Return the last few on-topic questions before `question`, newest first."""
    stored = session.scalars(
        select(ChatTurn.interpretation)
        .join(Message, Message.id == ChatTurn.answer_id)
        .where(Message.thread_id == question.thread_id, Message.sequence < question.sequence)
        .where(Message.intent != Intent.OUT_OF_SCOPE.value)
        .order_by(Message.sequence.desc())
        .limit(RECENT_QUESTION_COUNT)
    )
    return [Interpretation.model_validate(item) for item in stored]


def lock_turn(session: Session, user_id: uuid.UUID, request_id: uuid.UUID) -> ChatTurn | None:
    return session.get(
        ChatTurn, (user_id, request_id), with_for_update=True, populate_existing=True
    )


def complete_turn(session: Session, turn: ChatTurn, draft: AnswerDraft, text: str) -> None:
    turn.answer.data_cards = [card.model_dump(mode="json") for card in draft.data_cards]
    turn.answer.follow_ups = draft.follow_ups
    _end_turn(session, turn, MessageStatus.DONE, text)


def fail_turn(session: Session, turn: ChatTurn) -> None:
    refund_daily_quota(session, turn.user_id, turn.request_id)
    _end_turn(session, turn, MessageStatus.FAILED, FAILURE_TEXT)


def fail_expired_turns(session: Session, now: datetime) -> None:
    """Fail the answers that are still streaming after their deadline: their process has died."""
    expired = select(ChatTurn).where(ChatTurn.deadline <= now)
    for turn in session.scalars(expired.with_for_update(skip_locked=True)):
        fail_turn(session, turn)


def _end_turn(session: Session, turn: ChatTurn, status: MessageStatus, text: str) -> None:
    turn.deadline = None
    turn.answer.status = status
    turn.answer.text = text
    emit_message(session, turn.user_id, turn.answer)
