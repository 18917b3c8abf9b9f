"""Definitions from the glossary, with a stock's own value where there is one."""

import re
from dataclasses import replace
from datetime import datetime

from tickerlight.assistant.answers.earnings import write_earnings
from tickerlight.assistant.answers.fundamentals import write_fundamentals
from tickerlight.assistant.answers.news import write_news
from tickerlight.assistant.answers.price_ranges import write_year_range
from tickerlight.assistant.answers.technicals import write_technicals
from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.suggestions import STOCK_QUESTIONS, format_subject
from tickerlight.assistant.drafting.wording import Writer
from tickerlight.assistant.intents import Intent
from tickerlight.assistant.schemas import ExplanationTerm
from tickerlight.assistant.understanding.glossary import Term, load_glossary
from tickerlight.assistant.understanding.interpretation import Interpretation
from tickerlight.threads.cards import FiguresCard

MAX_TERM_COUNT = 2
# These often occur in a question about another term: "what makes a stock oversold".
_INCIDENTAL_TERMS = (
    "stock",
    "stockMarket",
    "technicalAnalysis",
    "sector",
    "index",
    "portfolio",
    "call",
    "screenScore",
)
_CONTRAST_PATTERN = "and|or|vs|versus|between|from|than"

_READING_WRITERS: dict[str, Writer] = {
    ExplanationTerm.RSI: write_technicals,
    ExplanationTerm.MACD: write_technicals,
    ExplanationTerm.MOVING_AVERAGE: write_technicals,
    ExplanationTerm.SUPPORT_RESISTANCE: write_technicals,
    ExplanationTerm.PE: write_fundamentals,
    ExplanationTerm.REVENUE_GROWTH: write_fundamentals,
    ExplanationTerm.MARKET_CAP: write_fundamentals,
    ExplanationTerm.DIVIDEND_YIELD: write_fundamentals,
    ExplanationTerm.EPS: write_earnings,
    ExplanationTerm.EARNINGS_DATE: write_earnings,
    ExplanationTerm.RANGE_52_WEEK: write_year_range,
    ExplanationTerm.NEWS_SENTIMENT: write_news,
}


def write_definition(context: AnswerContext, draft: AnswerDraft) -> None:
    keys = _select_terms(context.question)
    if not keys:
        draft.add_caveat("That term isn’t in my glossary, and I’d rather not guess.")
        draft.add_sentence("Ask me about an indicator, a ratio or a basic investing idea.")
        draft.follow_ups += ["What is RSI?", "What is a P/E ratio?", "What is a dividend?"]
        return
    terms = [load_glossary()[key] for key in keys]
    for term in terms:
        write_term(draft, term, context.now)
    if context.thread_symbol and len(keys) == 1 and keys[0] in _READING_WRITERS:
        write_term_reading(context, draft, keys[0], context.thread_symbol)
    _suggest_example(context, draft, terms[0])


def write_term_reading(context: AnswerContext, draft: AnswerDraft, key: str, symbol: str) -> None:
    """Say what the term `key` currently shows for `symbol`, without defining it again."""
    question = Interpretation(intent=Intent.DEFINITION, symbols=[symbol], terms=[key])
    stock_context = replace(context, question=question, is_term_defined=True)
    for stock in stock_context.stocks:
        draft.add_label(stock.name)
        _READING_WRITERS[key](stock_context, draft)


def _select_terms(question: Interpretation) -> list[str]:
    if question.matches_pattern(_CONTRAST_PATTERN) and len(question.terms) == MAX_TERM_COUNT:
        return question.terms
    specific_keys = [key for key in question.terms if key not in _INCIDENTAL_TERMS]
    term_count = MAX_TERM_COUNT if question.matches_pattern(_CONTRAST_PATTERN) else 1
    return (specific_keys or question.terms)[:term_count]


def write_term(draft: AnswerDraft, term: Term, now: datetime) -> None:
    citations = [
        draft.add_card(
            FiguresCard(title=term.title, source="Glossary", as_of=now, figures=[])
        ).cite_figure(figures.build_count(label, value))
        for label, value in term.reference.items()
    ]
    for sentence in re.split(r"(?<=[a-z\]]\.) ", term.definition.format(*citations)):
        draft.add_sentence(sentence)


def _suggest_example(context: AnswerContext, draft: AnswerDraft, term: Term) -> None:
    largest_symbol = next((company.symbol for company in context.directory.stocks), None)
    symbol = context.thread_symbol or largest_symbol
    if symbol and term.topic in STOCK_QUESTIONS:
        template = STOCK_QUESTIONS[Intent(term.topic)]
        draft.follow_ups.append(template.format(stock=format_subject(context, symbol)))
