"""Questions that only make sense after the previous one: "and Microsoft?", "why?"."""

import re

from tickerlight.assistant.intents import Intent
from tickerlight.assistant.understanding.features import COMPANY_MASK, mask_values
from tickerlight.assistant.understanding.glossary import load_glossary, load_term_index
from tickerlight.assistant.understanding.interpretation import STOCK_INTENTS, Interpretation
from tickerlight.assistant.understanding.periods import DEFAULT_PERIOD_TEXT
from tickerlight.assistant.understanding.references import find_adjacent_period_text

_CUE_PATTERN = re.compile(r"^(ok |okay )?(and|now|what about|how about)\b|\b(same|too|instead)\b")
_FILLER_PATTERN = re.compile(
    r"<\w+>|\b(and|what|how|about|same|thing|question|for|with|on|in|over|of|the|now|then|ok|okay"
    r"|also|too|instead|please|do|that|stock)\b|\s"
)
_ALERT_VALUE_PATTERN = re.compile(
    r"(make it |at |above |below |over |under )*(\$ )?[\d.,]+( %| percent| dollars)?( instead)?"
)
_WHY_PATTERN = (
    r"^\W*(but |and |so )?(why|how come|what (caused|drove))( is| was)?( that| though)?\W*$"
)
_ASSESSMENT_PATTERN = (
    r"^(so |and )?(is|was) that (good|bad|high|low|a lot|big|normal|unusual)( or \w+)?(?=\W*$)"
)
_ELABORATION_PATTERN = r"^(tell me more|more( details?| info)?|go on|what else)(?=\W*$)"
_PERIOD_INTENTS = frozenset(
    {
        Intent.EXPLAIN_MOVE,
        Intent.QUOTE,
        Intent.PERFORMANCE,
        Intent.NEWS,
        Intent.COMPARE,
        Intent.MARKET_OVERVIEW,
        Intent.WATCHLIST_SUMMARY,
    }
)
_MEASURE_INTENTS = frozenset({Intent.TECHNICALS, Intent.FUNDAMENTALS, Intent.EARNINGS})


def continue_question(question: Interpretation, previous: Interpretation) -> Interpretation | None:
    """Return `previous` with the details that `question` changes, or None if it stands alone."""
    tokens = mask_values(question.text)
    if re.search(_WHY_PATTERN, question.text, re.IGNORECASE):
        return _continue_with_reason(question, previous)
    if question.matches_pattern(_ASSESSMENT_PATTERN) and previous.symbols:
        return previous.model_copy(update={"is_assessment": True})
    previous = previous.model_copy(update={"is_assessment": False})
    if period_text := find_adjacent_period_text(question, previous):
        return previous.model_copy(update={"period_text": period_text})
    if question.matches_pattern(_ELABORATION_PATTERN) and previous.symbols:
        return _continue_with_overview(previous)
    if previous.intent is Intent.CREATE_ALERT and _ALERT_VALUE_PATTERN.fullmatch(" ".join(tokens)):
        return previous.model_copy(update={"text": question.text, "terms": []})
    return _continue_with_detail(question, previous)


def _continue_with_detail(
    question: Interpretation, previous: Interpretation
) -> Interpretation | None:
    """Continue a question that is only a term, a stock or a period: "and the volume?"."""
    tokens = mask_values(question.text)
    skeleton = " ".join(load_term_index().mask_phrases(tokens, "term"))
    if _FILLER_PATTERN.sub("", skeleton):
        return None
    has_cue = _CUE_PATTERN.search(skeleton) is not None
    if question.terms and question.terms not in (["stock"], ["yearToDate"]):
        is_continued = has_cue or previous.intent is Intent.DEFINITION
        return (
            None
            if COMPANY_MASK in tokens or not is_continued
            else _continue_with_terms(question, previous)
        )
    if question.symbols:
        return (
            _continue_with_stocks(question, previous) if has_cue or previous.lacks_stock else None
        )
    if question.period_text and previous.intent in _PERIOD_INTENTS | _MEASURE_INTENTS:
        return previous.model_copy(update={"period_text": question.period_text})
    return None


def _continue_with_terms(
    question: Interpretation, previous: Interpretation
) -> Interpretation | None:
    if previous.intent is Intent.DEFINITION:
        return question.model_copy(update={"intent": Intent.DEFINITION})
    topic = load_glossary()[question.terms[0]].topic
    is_look_up = {topic, previous.intent} <= {Intent.QUOTE, *_MEASURE_INTENTS}
    if not is_look_up or not previous.symbols:
        return None
    return Interpretation(
        intent=question.intent if question.intent is Intent.EARNINGS else Intent(topic),
        text=question.text,
        symbols=previous.symbols,
        terms=question.terms,
        period_text=question.period_text or previous.period_text,
    )


def _continue_with_overview(previous: Interpretation) -> Interpretation:
    """Widen one measure to its whole topic, or else turn to a topic that was not covered."""
    is_technical = previous.intent is (Intent.TECHNICALS if previous.terms else Intent.FUNDAMENTALS)
    intent = Intent.TECHNICALS if is_technical else Intent.FUNDAMENTALS
    return Interpretation(intent=intent, symbols=previous.symbols)


def _continue_with_reason(
    question: Interpretation, previous: Interpretation
) -> Interpretation | None:
    if previous.intent in (Intent.MARKET_OVERVIEW, Intent.WATCHLIST_SUMMARY):
        return previous.model_copy(update={"text": question.text})
    if not previous.symbols:
        return None
    period_text = previous.answer_date.isoformat() if previous.answer_date else previous.period_text
    if previous.intent in (Intent.PERFORMANCE, Intent.COMPARE):
        period_text = period_text or DEFAULT_PERIOD_TEXT
    return Interpretation(
        intent=Intent.EXPLAIN_MOVE,
        text=question.text,
        symbols=previous.symbols,
        period_text=period_text if previous.intent in _PERIOD_INTENTS else None,
    )


def _continue_with_stocks(
    question: Interpretation, previous: Interpretation
) -> Interpretation | None:
    intent, symbols = previous.intent, question.symbols
    if intent is Intent.DEFINITION and previous.terms:
        topic = load_glossary()[previous.terms[0]].topic
        intent = Intent(topic) if topic in STOCK_INTENTS else Intent.QUOTE
    elif not previous.accepts_stock:
        return None
    if intent is Intent.COMPARE and len(symbols) == 1:
        symbols = list(dict.fromkeys([*previous.symbols, *symbols]))
    period_text = question.period_text or previous.period_text
    return previous.model_copy(
        update={"intent": intent, "symbols": symbols, "period_text": period_text}
    )
