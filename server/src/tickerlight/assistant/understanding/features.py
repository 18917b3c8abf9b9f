"""The features of a question, in which company names are already replaced by COMPANY_MASK."""

import re
import tomllib
from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from itertools import combinations, pairwise
from pathlib import Path

from tickerlight.assistant.glossary import load_glossary, load_term_index
from tickerlight.assistant.phrases import PhraseIndex, tokenize_text
from tickerlight.assistant.understanding.periods import find_period_text

COMPANY_MASK = "<company>"
_WORD_CLASSES_PATH = Path(__file__).with_name("word_classes.toml")
_STEM_LENGTH = 5
_LATEST_DAY_TEXTS = {"today", "this morning", "this afternoon", "yesterday"}


@cache
def load_word_classes() -> PhraseIndex:
    """Index the glossary's terms by topic, and the phrases of word_classes.toml by class."""
    phrases_by_topic = defaultdict(list)
    for term in load_glossary().values():
        phrases_by_topic[f"{term.topic}Term"].extend(term.phrases)
    with _WORD_CLASSES_PATH.open("rb") as file:
        return PhraseIndex(phrases_by_topic | tomllib.load(file))


def mask_values(text: str) -> list[str]:
    """Tokenize `text`, with a mask in place of its period."""
    text = re.sub(rf"{COMPANY_MASK}['’]?s\b", COMPANY_MASK, text.lower())
    if period_text := find_period_text(text):
        mask = "<day>" if period_text in _LATEST_DAY_TEXTS else "<period>"
        text = text.replace(period_text, mask, 1)
    return tokenize_text(text)


def extract_features(text: str) -> set[str]:
    tokens = mask_values(text)
    words = _mask_numbers(tokens)
    masked_terms = _mask_numbers(load_term_index().mask_phrases(tokens, "term"))
    masked_classes = _mask_numbers(load_word_classes().mask_phrases(tokens))
    classes = {token for token in masked_classes if token.startswith("<")} - {COMPANY_MASK}
    company_count = f"companies={min(tokens.count(COMPANY_MASK), 2)}"
    return {
        company_count,
        f"classes={min(len(classes), 2)} & {company_count}",
        f"first={words[0] if words else ''} & {company_count}",
        *_list_ngrams(words),
        *_list_ngrams(masked_terms),
        *_list_ngrams(masked_classes),
        *(f"{word[:_STEM_LENGTH]}*" for word in words if word.isalpha() and len(word) > 3),
        *(" & ".join(pair) for pair in combinations(sorted({*classes, company_count}), 2)),
    }


def _mask_numbers(tokens: Sequence[str]) -> list[str]:
    return ["<number>" if token[0].isdigit() else token for token in tokens]


def _list_ngrams(tokens: Sequence[str]) -> list[str]:
    return [*tokens, *(" ".join(pair) for pair in pairwise(["^", *tokens, "."]))]
