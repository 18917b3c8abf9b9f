"""References to the previous answer: "the first one", "only tech", "the day before"."""

import re

from tickerlight.assistant.intents import Intent
from tickerlight.assistant.understanding.interpretation import Interpretation
from tickerlight.assistant.understanding.periods import UNIT_LENGTHS
from tickerlight.market.calendar import get_calendar
from tickerlight.screener.schemas import MAX_QUERY_LENGTH

_SLICES_BY_POSITION = {
    "first": slice(1),
    "top": slice(1),
    "second": slice(1, 2),
    "third": slice(2, 3),
    "fourth": slice(3, 4),
    "fifth": slice(4, 5),
    "last": slice(-1, None),
    "two": slice(2),
    "three": slice(3),
    "four": slice(4),
}
_POSITION_PATTERN = re.compile(
    r"\bthe (?:(?:first|top) (two|three|four)\b(?! \w+s\b| in\b)"
    r"|(first|top|second|third|fourth|fifth|last)(?: one\b|(?: stock| result)?(?=\W*$)))",
    re.IGNORECASE | re.ASCII,
)
_REFINEMENT_PATTERN = re.compile(
    r"(?:(?:ok|and|but|now),? )*(?:(?:which|any) of (?:those|these|them) (?:are |is )?"
    r"|(?=(?:only|just|exclude|excluding|except|without|no|with|under|over|above|below) "
    r"|.* only$))",
    re.IGNORECASE,
)
_ADJACENT_PERIOD_PATTERN = re.compile(
    r"(?:and |what about |how about )*(?:on |in )?the "
    r"(?:(?:next|previous|prior) (?:day|quarter)|(?:day|quarter) (?:before|after)(?: that)?)\W*",
    re.IGNORECASE,
)


def replace_positions(text: str, previous: Interpretation) -> str:
    """Replace "the first one" or "the top two" with symbols that the previous answer listed."""

    def format_symbols(match: re.Match[str]) -> str:
        position = (match[1] or match[2]).lower()
        # After an answer about one stock, "the last one" is a report or a day.
        if position == "last" and len(previous.symbols) == 1:
            return match[0]
        symbols = previous.listed_symbols[_SLICES_BY_POSITION[position]]
        return " and ".join(f"${symbol}" for symbol in symbols) or match[0]

    return _POSITION_PATTERN.sub(format_symbols, text)


def refine_screen(text: str, previous: Interpretation) -> Interpretation | None:
    """Return the previous screen with the condition that `text` adds, if it adds one."""
    match = _REFINEMENT_PATTERN.match(text)
    if previous.intent is not Intent.RUN_SCREEN or match is None:
        return None
    query = f"{previous.screen_query.rstrip('?.! ')}, {text[match.end() :]}"
    if len(query) > MAX_QUERY_LENGTH:
        return None
    return Interpretation(intent=Intent.RUN_SCREEN, text=query, screen_query=query)


def find_adjacent_period_text(question: Interpretation, previous: Interpretation) -> str | None:
    """Resolve "and the next day?" or "the quarter before?" against the previous answer."""
    if previous.answer_date is None or not _ADJACENT_PERIOD_PATTERN.fullmatch(question.text):
        return None
    step = 1 if question.matches_pattern("next|after") else -1
    is_quarterly = previous.intent in (Intent.EARNINGS, Intent.FUNDAMENTALS)
    if is_quarterly != question.matches_pattern("quarter"):
        return None
    if not is_quarterly:
        return get_calendar().add_trading_days(previous.answer_date, step).isoformat()
    day = previous.answer_date + step * UNIT_LENGTHS["quarter"]
    return f"q{(day.month + 2) // 3} {day.year}"
