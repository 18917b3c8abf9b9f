"""The events of an answer, from `started` to `done` or `failed`."""

import logging
from collections.abc import Generator
from contextlib import closing

from tickerlight.assistant import turns
from tickerlight.assistant.conversation import AcceptedQuestion
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.verification import UnverifiedSentenceError
from tickerlight.assistant.language_model import LanguageModel, LanguageModelError
from tickerlight.assistant.models import ChatTurn
from tickerlight.assistant.rewording import reword_answer
from tickerlight.assistant.schemas import (
    AnyChatEvent,
    ChatCardsEvent,
    ChatDeltaEvent,
    ChatDoneEvent,
    ChatFailedEvent,
    ChatStartedEvent,
)
from tickerlight.core.database import get_session
from tickerlight.threads.models import MessageStatus
from tickerlight.threads.schemas import MessageResponse

logger = logging.getLogger(__name__)

_EMPTY_ANSWER = {"status": MessageStatus.STREAMING, "text": "", "data_cards": [], "follow_ups": []}


def stream_answer(
    accepted: AcceptedQuestion, language_model: LanguageModel | None
) -> Generator[AnyChatEvent, None, None]:
    turn, draft = accepted.turn, accepted.draft
    answer = MessageResponse.model_validate(turn.answer)
    if draft and language_model and answer.status is MessageStatus.STREAMING:
        answer = yield from _stream_reworded_text(language_model, turn, draft)
    else:
        yield from _list_opening_events(turn, draft)
        for segment in draft.list_segments() if draft else []:
            yield ChatDeltaEvent(text=segment)
    is_done = answer.status is MessageStatus.DONE
    yield ChatDoneEvent(message=answer) if is_done else ChatFailedEvent(message=answer)


def _list_opening_events(turn: ChatTurn, draft: AnswerDraft | None) -> list[AnyChatEvent]:
    started = ChatStartedEvent(
        question=MessageResponse.model_validate(turn.question),
        message=MessageResponse.model_validate(turn.answer).model_copy(update=_EMPTY_ANSWER),
    )
    return [started, ChatCardsEvent(data_cards=draft.data_cards)] if draft else [started]


def _stream_reworded_text(
    language_model: LanguageModel, turn: ChatTurn, draft: AnswerDraft
) -> Generator[AnyChatEvent, None, MessageResponse]:
    """Stream the model's sentences, holding no database connection, then store the answer."""
    text: str | None = draft.text
    verified_sentences = []
    try:
        yield from _list_opening_events(turn, draft)
        with closing(reword_answer(language_model, turn.question.text, draft)) as sentences:
            for sentence in sentences:
                verified_sentences.append(sentence)
                yield ChatDeltaEvent(text=f"{sentence} ")
        text = " ".join(verified_sentences)
    except (LanguageModelError, UnverifiedSentenceError) as error:
        logger.warning("Using the built-in text: %s", error)
    except TimeoutError as error:
        logger.warning("Language model timed out: %s", error)
        text = None
    finally:
        # A disconnect at any event stores the built-in text. Otherwise the turn would expire and
        # be refunded, although the client has received its cards.
        answer = _store_outcome(turn, draft, text)
    return answer


def _store_outcome(attempt: ChatTurn, draft: AnswerDraft, text: str | None) -> MessageResponse:
    """Complete the turn with `text`, or fail it if that is None, unless `attempt` has expired."""
    session, deadline = get_session(), attempt.deadline
    turn = turns.lock_turn(session, attempt.user_id, attempt.request_id)
    if turn is None or turn.deadline != deadline:
        failure = {"status": MessageStatus.FAILED, "text": turns.FAILURE_TEXT}
        answer = MessageResponse.model_validate(attempt.answer).model_copy(update=failure)
    else:
        if text is None:
            turns.fail_turn(session, turn)
        else:
            turns.complete_turn(session, turn, draft, text)
        answer = MessageResponse.model_validate(turn.answer)
    session.commit()
    return answer
