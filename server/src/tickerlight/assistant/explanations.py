"""“What does this mean?”: a term's definition, and what it currently shows for one stock."""

import uuid
from datetime import datetime

from sqlalchemy.orm import Session

from tickerlight.accounts.models import User
from tickerlight.assistant.answers.definition import write_term_reading
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import DISCLAIMER, AnswerDraft
from tickerlight.assistant.drafting.suggestions import FOLLOW_UP_COUNT, suggest_follow_ups
from tickerlight.assistant.intents import Intent
from tickerlight.assistant.schemas import Explanation, ExplanationTerm
from tickerlight.assistant.understanding.glossary import load_glossary
from tickerlight.assistant.understanding.interpretation import Interpretation
from tickerlight.market.calendar import get_eastern_date
from tickerlight.market.directory import get_directory


def explain_term(
    session: Session, user: User, key: ExplanationTerm, symbol: str, now: datetime
) -> Explanation:
    term = load_glossary()[key]
    context = AnswerContext(
        session=session,
        user=user,
        request_id=uuid.uuid4(),
        now=now,
        directory=get_directory(session),
        question_text=term.title,
        question=Interpretation(intent=Intent(term.topic), symbols=[symbol]),
        thread_symbol=symbol,
    )
    draft = AnswerDraft(get_eastern_date(now))
    write_term_reading(context, draft, key, symbol)
    return Explanation(
        title=term.title,
        definition=term.definition.format(*term.reference.values()),
        text=draft.text,
        data_cards=draft.data_cards,
        follow_ups=[*draft.follow_ups, *suggest_follow_ups(context)][:FOLLOW_UP_COUNT],
        disclaimer=DISCLAIMER,
    )
