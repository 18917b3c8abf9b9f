"""Scores how strongly the words around a span suggest that it refers to a company."""

import re

# The scale of the scores: 1 is a hint, 2 suffices for a name, and 3 suffices for a ticker.
WEAK, MODERATE, STRONG = 1, 2, 3


def _compile_pattern(pattern: str) -> re.Pattern[str]:
    return re.compile(pattern, re.IGNORECASE | re.VERBOSE)


_PREDICATES = r"""
    do|doing|done|look(s|ing)?|perform(s|ed|ing)?|trad(es?|ed|ing)|mov(es?|ed|ing)|drop(s|ped|ping)?
    |fall(s|ing)?|fell|ris(es?|ing)|rose|jump(s|ed|ing)?|crash(es|ed|ing)?|tank(s|ed|ing)?
    |rall(y|ies|ied|ying)|surg(es?|ed|ing)|soar(s|ed|ing)?|sink(s|ing)?|slump(s|ed)?|gain(s|ed)?
    |report(s|ed|ing)?|beats?|miss(es|ed)?|hits?|clos(es?|ed)|raises|cuts|announces|posts
    |((go|goes|going)\ )?(up|down|above|below)|over(sold|bought|valued)|undervalued|cheap|expensive
    |profitable|worth|a\ (good\ )?(buy|sell)|pay
"""
_TOPICS = r"earnings|revenue|price|quote|news|chart|rsi|macd|p/?e|eps|dividend|technicals|q[1-4]"

_TICKER_PREFIX = re.compile(r"(\$|\b(NYSE|NASDAQ|AMEX): ?)$")
_QUESTION_VERB = _compile_pattern(
    r"(\b(why|how|when|where)(['’]?s|\ (is|was|did|does|has|will))|^\W*(is|did|does|has|will))\ $"
)
_OBJECT_CUE = _compile_pattern(
    r"""\b(about|of|for|on|with|in|if|when|than|compare|analy[sz]e|buy|sell|own|add|remove|watch
    |unwatch|(watch|track|follow|buy|sell)ing|track|follow|check|show\ me|how['’]?s|how\ is
    |how\ much\ is|happen(ed|ing)\ to)\ $"""
)
_MODIFIER = _compile_pattern(
    r"""\b(a|an|the|my|your|its|their|this|that|price|analyst|day|week|good|best|new|growth
    |investment|investing|trading|ai)[\ -]$|\w{5}['’]s\ $"""
)
_NAMED_STOCK = re.compile(r"[A-Z]\w* (stock|shares|chart)\b")
_PREDICATE = _compile_pattern(rf"\ ({_PREDICATES})\b")
_TOPIC = _compile_pattern(rf"\ ({_TOPICS}|vs|versus)\b")
_COMPANY_SUFFIX = _compile_pattern(
    r"['’]s\b|,?\ (stock|shares|inc|corp|corporation|(to|from)\ (my|watch\ ?list))\b"
)
_CLAUSE_END = _compile_pattern(r"(\ (today|now|right\ now))?\s*([?.!,]|$)")
_CONJUNCTION = _compile_pattern(
    r"(['’]s)?\s*([,/&]|,?\ (and|or|vs\.?|versus|against|with|to)\ )\s*"
)


def has_ticker_prefix(text: str, start: int) -> bool:
    """Return whether "$" or an exchange name marks the word at `start` as a ticker."""
    return text[start].isalpha() and _TICKER_PREFIX.search(text, 0, start) is not None


def is_modified(text: str, start: int) -> bool:
    """Return whether the word at `start` is used as a common noun: "the gap", "price target"."""
    return _MODIFIER.search(text, 0, start) is not None and not _NAMED_STOCK.match(text, start)


def is_conjunction(text: str, start: int, end: int) -> bool:
    return _CONJUNCTION.fullmatch(text, start, end) is not None


def ends_clause(text: str, end: int) -> bool:
    return _CLAUSE_END.match(text, end) is not None


def score_context(text: str, start: int, end: int) -> int:
    before, after = text[:start], text[end:]
    has_predicate = _PREDICATE.match(after) is not None
    if has_predicate and _QUESTION_VERB.search(before):
        return STRONG
    if before.lower().endswith("compare ") and _CONJUNCTION.match(after):
        return STRONG
    if before.endswith("(") and after.startswith(")"):
        return MODERATE
    has_left_cue = not before.strip() or _OBJECT_CUE.search(before) is not None
    if _COMPANY_SUFFIX.match(after):
        return STRONG if has_left_cue else MODERATE
    has_right_cue = has_predicate or _TOPIC.match(after) is not None
    if has_left_cue and (has_right_cue or ends_clause(text, end)):
        return MODERATE
    return WEAK if has_left_cue or has_right_cue or _QUESTION_VERB.search(before) else 0
