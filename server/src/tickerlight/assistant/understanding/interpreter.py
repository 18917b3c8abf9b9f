"""Combines the classifier with the thread's stock and the previous question."""

import re
from collections.abc import Sequence, Set
from functools import partial

from tickerlight.assistant.intents import Intent
from tickerlight.assistant.understanding.classifier import IntentScore, load_classifier
from tickerlight.assistant.understanding.companies import NamedCompanies, find_companies
from tickerlight.assistant.understanding.features import COMPANY_MASK
from tickerlight.assistant.understanding.follow_ups import continue_question
from tickerlight.assistant.understanding.glossary import load_glossary, load_term_index
from tickerlight.assistant.understanding.indexes import find_index_symbols
from tickerlight.assistant.understanding.interpretation import GENERAL_VARIANT, Interpretation
from tickerlight.assistant.understanding.period_parsing import find_period_text
from tickerlight.assistant.understanding.phrases import tokenize_text
from tickerlight.assistant.understanding.references import refine_screen, replace_positions
from tickerlight.market.directory import CompanyDirectory

# Below this probability the assistant offers choices instead of answering.
MIN_INTENT_PROBABILITY = 0.3
ALTERNATIVE_COUNT = 3

# With several stocks, the answer to these is a comparison.
_COMPARABLE_INTENTS = (Intent.QUOTE, Intent.PERFORMANCE, Intent.TECHNICALS, Intent.FUNDAMENTALS)
_STOCKLESS_INTENTS = (Intent.DEFINITION, Intent.MARKET_OVERVIEW, Intent.WATCHLIST_SUMMARY)
# A question about these measures of the watchlist is a screen of it.
_SCREEN_TERMS = ("rsi", "oversold", "overbought", "pe", "dividend", "dividendYield", "marketCap")
_TERM_LIST_WORDS = frozenset({"<term>", "and", "please"})
_BARE_TERM_WORDS = frozenset({"what", "whats", "is", "are", "the", "<term>"})
_CLAUSE_START = (
    r"(?:wh(?:at|en|y|ere|o|ich)|how|is|are|was|did|does|has|should|will|any"
    r"|add|remove|alert|notify|remind|ping|tell|show|compare|set)(?:['’]?s)?\b"
)
_CLAUSE_SEPARATOR = re.compile(
    rf"(?:[,?]? (?:and|also|and also)|\?) (?={_CLAUSE_START} \w)", re.IGNORECASE
)


def interpret_question(
    directory: CompanyDirectory,
    text: str,
    thread_symbol: str | None = None,
    previous: Interpretation | None = None,
) -> Interpretation:
    text = " ".join(text.split())
    text = replace_positions(text, previous) if previous else text
    question = _interpret_clauses(directory, text, thread_symbol, previous)
    if question.intent is Intent.WATCHLIST_SUMMARY and question.has_term(*_SCREEN_TERMS):
        question.intent = Intent.RUN_SCREEN
    question.screen_query = text if question.intent is Intent.RUN_SCREEN else ""
    question.listed_symbols = _select_listed_symbols(question, previous)
    if previous and COMPANY_MASK not in question.text and not _is_conversational(question):
        return refine_screen(text, previous) or question
    return question


def _is_conversational(question: Interpretation) -> bool:
    """Distinguish "just tell me what to buy" and "no thanks" from the conditions of a screen."""
    is_request = question.matches_pattern("thanks|tell|should|will|buy|why|what")
    return is_request or question.intent in (Intent.ADVICE, Intent.PREDICTION)


def _select_listed_symbols(question: Interpretation, previous: Interpretation | None) -> list[str]:
    """Keep the previous list for as long as the questions are about one of its stocks."""
    if previous and len(question.symbols) == 1 and question.symbols[0] in previous.listed_symbols:
        return previous.listed_symbols
    return question.symbols if len(question.symbols) > 1 else []


def _interpret_clauses(
    directory: CompanyDirectory,
    text: str,
    thread_symbol: str | None,
    previous: Interpretation | None,
) -> Interpretation:
    question = _interpret_clause(directory, text, thread_symbol, previous)
    first_text, *other_texts = _CLAUSE_SEPARATOR.split(text, maxsplit=1)
    if other_texts:
        first = _interpret_clause(directory, first_text, thread_symbol, previous)
        # "It" in the second clause is the stock of the first, whatever the thread's stock is.
        second = _interpret_clause(directory, other_texts[0], None, first)
        if _are_separate_questions(first, second):
            main_clause = second if question.intent is second.intent else first
            symbols = list(dict.fromkeys([*first.symbols, *second.symbols]))
            return main_clause.model_copy(update={"symbols": symbols, "clauses": [first, second]})
    return question


def _are_separate_questions(first: Interpretation, second: Interpretation) -> bool:
    are_clear = all(clause.symbols and not clause.alternatives for clause in (first, second))
    return are_clear and (first.intent, first.symbols) != (second.intent, second.symbols)


def _interpret_clause(
    directory: CompanyDirectory,
    text: str,
    thread_symbol: str | None,
    previous: Interpretation | None,
) -> Interpretation:
    previous_symbols = previous.symbols if previous else []
    implied_symbols = [thread_symbol] if thread_symbol else previous_symbols
    companies = find_companies(directory, text)
    question = _classify_question(companies, has_implied_stock=bool(implied_symbols))
    continued = continue_question(question, previous) if previous else None
    if continued:
        question = continued.model_copy(
            update={"alternatives": [], "unknown_names": [], "clauses": []}
        )
    elif thread_symbol and (intent := _find_bare_measure_intent(question, _TERM_LIST_WORDS)):
        question.intent, question.symbols, question.alternatives = intent, [thread_symbol], []
    elif thread_symbol or question.intent is not Intent.INSIGHT_STATISTICS:
        _resolve_symbols(question, implied_symbols)
    if question.lacks_stock and question.intent in _COMPARABLE_INTENTS:
        question.symbols = find_index_symbols(question)
    question.symbols = [key for key in question.symbols if key in directory.companies_by_symbol]
    if len(question.symbols) > 1 and question.intent in _COMPARABLE_INTENTS:
        question.intent = Intent.COMPARE
    if question.lacks_stock and _find_bare_measure_intent(question, _BARE_TERM_WORDS):
        question.intent, question.alternatives = Intent.DEFINITION, []
    if previous and question.intent is Intent.DEFINITION and question.matches_pattern("that|this"):
        question.terms = question.terms or previous.terms
    return question


def _classify_question(companies: NamedCompanies, *, has_implied_stock: bool) -> Interpretation:
    scores = _rank_intents(companies, has_implied_stock=has_implied_stock)
    best = scores[0]
    is_unsure = best.probability < MIN_INTENT_PROBABILITY * sum(item.probability for item in scores)
    is_general = best.variant == GENERAL_VARIANT
    is_about_future = best.intent in (Intent.ADVICE, Intent.PREDICTION)
    return Interpretation(
        intent=best.intent,
        variant="" if is_general and companies.symbols else best.variant,
        text=companies.masked_text,
        symbols=companies.symbols,
        unknown_names=companies.unknown_names,
        terms=load_term_index().find_keys(tokenize_text(companies.masked_text)),
        period_text=None if is_about_future else find_period_text(companies.masked_text),
        alternatives=[score.intent for score in scores[:ALTERNATIVE_COUNT]] if is_unsure else [],
    )


def _rank_intents(companies: NamedCompanies, *, has_implied_stock: bool) -> list[IntentScore]:
    rank_intents = partial(load_classifier().rank_intents, has_implied_stock=has_implied_stock)
    scores = rank_intents(companies.masked_text)
    if companies.unknown_names:
        # An unknown name may be a company or not; the more confident reading wins.
        as_company = rank_intents(companies.mask_unknown_names())
        scores = max(scores, as_company, key=lambda ranking: ranking[0].probability)
    if companies.symbols:
        return [score for score in scores if score.intent not in _STOCKLESS_INTENTS]
    return scores


def _resolve_symbols(question: Interpretation, implied_symbols: Sequence[str]) -> None:
    if not question.accepts_stock:
        question.symbols, question.unknown_names = [], []
    elif question.unknown_names:
        return
    elif not question.symbols:
        question.symbols = list(implied_symbols)
    elif _compares_with_implied_stock(question):
        question.symbols = list(dict.fromkeys([*implied_symbols, *question.symbols]))


def _compares_with_implied_stock(question: Interpretation) -> bool:
    """Return whether the named companies follow an unnamed one: "compare with AMD"."""
    if question.matches_pattern(
        r"(it|this|this one|this stock) "
        r"(or|vs|versus|for|with|against|(next )?to|beat\w*|outperform\w*) <company"
    ):
        return True
    if len(question.symbols) > 1:
        return False
    names_first_stock = question.matches_pattern(
        r"company>\S*( \w+){0,3} (with|to|vs|versus|against)(?! (it|this))|peers|competitors|rivals"
    )
    return question.intent is Intent.COMPARE and not names_first_stock


def _find_bare_measure_intent(question: Interpretation, allowed_words: Set[str]) -> Intent | None:
    """Return the topic of a question that is only an indicator or a ratio, in `allowed_words`."""
    words = load_term_index().mask_phrases(tokenize_text(question.text), "term")
    topics = {load_glossary()[key].topic for key in question.terms}
    intents = (intent for intent in (Intent.TECHNICALS, Intent.FUNDAMENTALS) if intent in topics)
    return next(intents, None) if allowed_words >= set(words) else None
