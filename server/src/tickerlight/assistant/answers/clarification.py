"""One short question with choices, for when the stock or the intent is unclear."""

from collections.abc import Iterator

from rapidfuzz import fuzz, process

from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.suggestions import (
    FOLLOW_UP_COUNT,
    GENERAL_QUESTIONS,
    STOCK_QUESTIONS,
    format_subject,
    format_symbol,
)
from tickerlight.watchlist.items import list_watched_securities

# A name at least this similar, out of 100, to an unknown one is offered as a choice.
MIN_SIMILARITY = 70


def ask_for_stock(context: AnswerContext, draft: AnswerDraft) -> None:
    draft.add_caveat("Which stock do you mean?")
    draft.add_sentence("Pick one below, or type its name or ticker.")
    watched = [item.symbol for item in list_watched_securities(context.session, context.user.id)]
    largest = [company.symbol for company in context.directory.stocks[:FOLLOW_UP_COUNT]]
    symbols = filter(
        None,
        [
            *_find_similar_symbols(context),
            context.thread_symbol,
            *watched[:FOLLOW_UP_COUNT],
            *largest,
        ],
    )
    draft.follow_ups += map(format_symbol, symbols)


def _find_similar_symbols(context: AnswerContext) -> Iterator[str]:
    directory = context.directory
    for name in context.question.unknown_names[:FOLLOW_UP_COUNT]:
        match = process.extractOne(
            name.lower(),
            directory.prominent_name_keys,
            scorer=fuzz.ratio,
            score_cutoff=MIN_SIMILARITY,
        )
        if match:
            yield directory.companies_by_name_key[match[0]].symbol


def ask_for_intent(context: AnswerContext, draft: AnswerDraft) -> None:
    choices = dict(GENERAL_QUESTIONS)
    topic = ""
    if context.stocks:
        subject = format_subject(context, context.stock.symbol)
        choices = {intent: text.format(stock=subject) for intent, text in STOCK_QUESTIONS.items()}
        topic = f" about {draft.add_label(context.stock.name)}"
    draft.add_caveat(f"I’m not sure what you’d like to know{topic}.")
    draft.add_sentence("Is it one of these?")
    draft.follow_ups += [choices[key] for key in context.question.alternatives if key in choices]
