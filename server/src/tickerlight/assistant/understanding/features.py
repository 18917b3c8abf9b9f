"""The features of a question, in which company names are already replaced by COMPANY_MASK."""

import re
import tomllib
from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from itertools import combinations, pairwise
from pathlib import Path

from tickerlight.assistant.understanding.glossary import load_glossary, load_term_index
from tickerlight.assistant.understanding.holiday_dates import HOLIDAY_PATTERN
from tickerlight.assistant.understanding.period_parsing import find_period_text
from tickerlight.assistant.understanding.phrases import PhraseIndex, tokenize_text

COMPANY_MASK = "<company>"
START_TOKEN, END_TOKEN = "^", "."
_WORD_CLASSES_PATH = Path(__file__).with_name("word_classes.toml")
_STEM_LENGTH = 5
_SHORT_QUESTION_LENGTH = 4
_PERIOD_MASKS = {
    "<today>": "today|this morning|this afternoon",
    "<day>": r"(last )?[a-z]+day|[a-z]{3,9}\.? \d\d?[a-z]{0,2}(,? \d{4})?|\d+[/-]\d[\d/-]*"
    rf"|{HOLIDAY_PATTERN}",
    "<quarter>": r".* quarters?|quarter .*end.*|q\d.*",
    "<recently>": "lately|recently|these days",
}


@cache
def load_word_classes() -> PhraseIndex:
    """Index the glossary's terms by topic, and the phrases of word_classes.toml by class."""
    phrases_by_topic = defaultdict(list)
    for term in load_glossary().values():
        phrases_by_topic[f"{term.topic}Term"].extend(term.phrases)
    with _WORD_CLASSES_PATH.open("rb") as file:
        return PhraseIndex(phrases_by_topic | tomllib.load(file))


def remove_possessives(text: str) -> str:
    return re.sub(rf"{COMPANY_MASK}['’]?[sS]\b", COMPANY_MASK, text)


def mask_values(text: str) -> list[str]:
    """Tokenize `text`, with a mask in place of its period."""
    text = remove_possessives(text.lower())
    if period_text := find_period_text(text):
        text = text.replace(period_text, _select_period_mask(period_text), 1)
    return tokenize_text(text)


def extract_features(text: str, *, has_implied_stock: bool) -> set[str]:
    """`has_implied_stock` is whether the thread or the previous question supplies a stock."""
    tokens = mask_values(text)
    words = _mask_numbers(tokens)
    masked_terms = _mask_numbers(load_term_index().mask_phrases(tokens, "term"))
    masked_classes = _mask_numbers(load_word_classes().mask_phrases(tokens))
    classes = {token for token in masked_classes if token.startswith("<")} - {COMPANY_MASK}
    company_count = min(tokens.count(COMPANY_MASK), 2)
    subject = f"stocks={company_count or ('implied' if has_implied_stock else 0)}"
    return {
        subject,
        f"classes={min(len(classes), 2)} & long={len(words) > _SHORT_QUESTION_LENGTH} & {subject}",
        *(f"first={word} & {name}" for word in words[:1] for name in (subject, *classes)),
        *_list_ngrams(words),
        *_list_ngrams(masked_terms),
        *_list_ngrams(masked_classes),
        *(f"{word[:_STEM_LENGTH]}*" for word in words if word.isalpha() and len(word) > 3),
        *(" & ".join(pair) for pair in combinations(sorted({*classes, subject}), 2)),
    }


def _select_period_mask(period_text: str) -> str:
    masks = (mask for mask, pattern in _PERIOD_MASKS.items() if re.fullmatch(pattern, period_text))
    return next(masks, "<period>")


def _mask_numbers(tokens: Sequence[str]) -> list[str]:
    return ["<number>" if token[0].isdigit() else token for token in tokens]


def _list_ngrams(tokens: Sequence[str]) -> list[str]:
    return [*tokens, *(" ".join(pair) for pair in pairwise([START_TOKEN, *tokens, END_TOKEN]))]
