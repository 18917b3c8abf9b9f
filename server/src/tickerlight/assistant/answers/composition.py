"""Selects the writer of an answer, and says first what of the question cannot be answered."""

from dataclasses import replace

from tickerlight.assistant.answers.advice import write_advice
from tickerlight.assistant.answers.assessment import write_assessment
from tickerlight.assistant.answers.clarification import ask_for_intent, ask_for_stock
from tickerlight.assistant.answers.compare import write_comparison
from tickerlight.assistant.answers.create_alert import is_alert_management, write_alert_proposal
from tickerlight.assistant.answers.definition import write_definition
from tickerlight.assistant.answers.earnings import write_earnings
from tickerlight.assistant.answers.edit_watchlist import write_watchlist_proposal
from tickerlight.assistant.answers.explain_move import write_move_explanation
from tickerlight.assistant.answers.fundamentals import write_fundamentals
from tickerlight.assistant.answers.insight_statistics import write_insight_statistics
from tickerlight.assistant.answers.market_overview import write_market_overview
from tickerlight.assistant.answers.news import write_news
from tickerlight.assistant.answers.out_of_scope import write_out_of_scope
from tickerlight.assistant.answers.performance import write_performance
from tickerlight.assistant.answers.prediction import write_prediction
from tickerlight.assistant.answers.quote import write_quote
from tickerlight.assistant.answers.run_screen import write_screen
from tickerlight.assistant.answers.technicals import write_technicals
from tickerlight.assistant.answers.watchlist_summary import write_watchlist_summary
from tickerlight.assistant.drafting.context import MAX_STOCK_COUNT, AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.suggestions import (
    FOLLOW_UP_COUNT,
    suggest_follow_ups,
)
from tickerlight.assistant.drafting.trading_periods import find_past_period
from tickerlight.assistant.drafting.wording import Writer
from tickerlight.assistant.intents import Intent
from tickerlight.assistant.understanding.date_parsing import InvalidDateError
from tickerlight.assistant.understanding.glossary import load_glossary
from tickerlight.assistant.understanding.interpretation import Interpretation
from tickerlight.core.formatting import join_words
from tickerlight.market.calendar import get_eastern_date

_WRITERS: dict[Intent, Writer] = {
    Intent.EXPLAIN_MOVE: write_move_explanation,
    Intent.QUOTE: write_quote,
    Intent.PERFORMANCE: write_performance,
    Intent.TECHNICALS: write_technicals,
    Intent.FUNDAMENTALS: write_fundamentals,
    Intent.EARNINGS: write_earnings,
    Intent.NEWS: write_news,
    Intent.COMPARE: write_comparison,
    Intent.DEFINITION: write_definition,
    Intent.MARKET_OVERVIEW: write_market_overview,
    Intent.WATCHLIST_SUMMARY: write_watchlist_summary,
    Intent.RUN_SCREEN: write_screen,
    Intent.CREATE_ALERT: write_alert_proposal,
    Intent.EDIT_WATCHLIST: write_watchlist_proposal,
    Intent.INSIGHT_STATISTICS: write_insight_statistics,
    Intent.ADVICE: write_advice,
    Intent.PREDICTION: write_prediction,
    Intent.OUT_OF_SCOPE: write_out_of_scope,
}
_MULTI_STOCK_INTENTS = (Intent.COMPARE, Intent.EDIT_WATCHLIST, Intent.ADVICE, Intent.PREDICTION)
_MEASURE_INTENTS = (Intent.TECHNICALS, Intent.FUNDAMENTALS, Intent.QUOTE)
_LISTED_PRICE_PATTERN = r"price(?=,| and)|and (its |the )?(current |share |stock )?price(?![ -]to)"
MAX_SENTENCE_COUNT = 5


def compose_answer(context: AnswerContext) -> AnswerDraft:
    draft = AnswerDraft(
        get_eastern_date(context.now), listed_symbols=context.question.listed_symbols
    )
    _write_unknown_names(context, draft)
    try:
        _write_reply(context, draft)
    except InvalidDateError:
        draft.add_caveat("That date isn’t on the calendar.")
        draft.add_sentence("Which day do you mean?")
    follow_ups = dict.fromkeys([*draft.follow_ups, *suggest_follow_ups(context)])
    follow_ups.pop(context.question_text, None)
    draft.follow_ups = list(follow_ups)[:FOLLOW_UP_COUNT]
    return draft


def _write_reply(context: AnswerContext, draft: AnswerDraft) -> None:
    question = context.question
    manages_alerts = question.intent is Intent.CREATE_ALERT and is_alert_management(context)
    if question.unknown_names and not question.symbols:
        ask_for_stock(context, draft)
    elif question.alternatives and question.intent not in (Intent.ADVICE, Intent.OUT_OF_SCOPE):
        ask_for_intent(context, draft)
    elif question.lacks_stock and not manages_alerts:
        ask_for_stock(context, draft)
    else:
        _write_parts(context, draft)


def _write_parts(context: AnswerContext, draft: AnswerDraft) -> None:
    """Answer each clause and each stock of the question, sharing the sentences between them."""
    parts = _split_question(_convert_past_comparison(context))
    for index, part in enumerate(parts):
        part_context = context if part is context.question else replace(context, question=part)
        start_index = len(draft.sentences)
        for stock in part_context.stocks:
            draft.add_label(stock.name)
        _write_missing_data(part_context, draft)
        write_part = write_assessment if part.is_assessment else _WRITERS[part.intent]
        write_part(part_context, draft)
        sentence_count = (MAX_SENTENCE_COUNT - start_index) // (len(parts) - index)
        draft.truncate_sentences(sentence_count, start_index)
    if omitted := join_words(context.question.symbols[MAX_STOCK_COUNT:]):
        draft.add_caveat(f"I take up to four stocks at a time, so I left out {omitted}.")


def _convert_past_comparison(context: AnswerContext) -> Interpretation:
    """A comparison's table is current, so a past figure is looked up for each stock instead."""
    question = context.question
    if question.intent is not Intent.COMPARE or question.means_latest_quarter:
        return question
    period, topics = (
        find_past_period(context),
        {load_glossary()[key].topic for key in question.terms},
    )
    if period and period.is_single_day and question.matches_pattern("close[ds]?|prices?"):
        topics.add(Intent.QUOTE)
    intent = next((intent for intent in _MEASURE_INTENTS if intent in topics), None)
    return question.model_copy(update={"intent": intent}) if period and intent else question


def _split_question(question: Interpretation) -> list[Interpretation]:
    if question.clauses:
        return [part for clause in question.clauses for part in _split_question(clause)]
    if len(question.symbols) < 2 or question.intent in _MULTI_STOCK_INTENTS:
        return _split_topics(question)
    symbols = question.symbols[:MAX_STOCK_COUNT]
    return [question.model_copy(update={"symbols": [symbol]}) for symbol in symbols]


def _split_topics(question: Interpretation) -> list[Interpretation]:
    """Split a list of measures that different writers cover: "price, RSI and P/E"."""
    topics = {key: load_glossary()[key].topic for key in question.terms}
    named_topics = set(topics.values())
    if question.matches_pattern(_LISTED_PRICE_PATTERN):
        named_topics.add(Intent.QUOTE)
    intents = [intent for intent in _MEASURE_INTENTS if intent in named_topics]
    is_list = question.intent in _MEASURE_INTENTS and question.matches_pattern("and")
    if not is_list or len(intents) < 2:
        return [question]
    return [
        question.model_copy(
            update={"intent": intent, "terms": [key for key in topics if topics[key] == intent]}
        )
        for intent in intents
    ]


def _write_unknown_names(context: AnswerContext, draft: AnswerDraft) -> None:
    names = context.question.unknown_names[:MAX_STOCK_COUNT]
    if not names:
        return
    quoted_names = join_words([draft.quote_text(name) for name in names], "or")
    if all(name.lower() in context.directory.unpriced_keys for name in names):
        draft.add_caveat(f"No U.S. stock found for {quoted_names} among those I have prices for.")
    else:
        draft.add_caveat(
            f"No U.S. stock found for {quoted_names}: "
            "it may be private, listed abroad or spelled differently."
        )


def _write_missing_data(context: AnswerContext, draft: AnswerDraft) -> None:
    if not context.stocks or context.question.intent in (Intent.NEWS, Intent.ADVICE):
        return
    terms = [load_glossary()[key] for key in context.question.terms]
    if missing := [term.missing_data for term in terms if term.missing_data]:
        is_prediction = context.question.intent is Intent.PREDICTION
        transition = "" if is_prediction else ", so here is what I do have"
        draft.add_caveat(f"I don’t have {join_words(missing, 'or')}{transition}.")
