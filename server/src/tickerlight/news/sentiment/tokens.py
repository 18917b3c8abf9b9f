"""Splits a headline into stemmed tokens, with placeholders in place of company names."""

import re
import tomllib
from collections.abc import Sequence
from functools import cache, lru_cache
from importlib.resources import files

# Start and end offsets of a company name in a headline.
Span = tuple[int, int]

TARGET = "<target>"
OTHER_COMPANY = "<other>"

_IGNORED_TEXT = re.compile(r"https?://\S+|'s\b|,? \b(?:inc|corp|corporation|ltd)\b\.?")
_TOKEN = re.compile(
    r"""
    (?P<gain>\+\d[\d.]*%)
    | (?P<drop>(?<!\w)-\d[\d.]*%)
    | (?P<percent>\d[\d.,]*\s?(?:%|per\s?cent|pct))
    | (?P<cashtag>\$[a-z][a-z.]*)
    | (?P<amount>\$\d(?:[\d.,]*\d)?)
    | (?P<quarter>\bq[1-4]\b)
    | (?P<number>\d(?:[\d.,]*\d)?)
    | (?P<stop>(?<!\bvs)(?<!\b[a-z])\.(?=\s\D)|\s[-–]+\s|[—|])
    | (?P<off_peak>\b(?:from|off)\ (?:[\w-]+\ ){0,2}(?:high|peak)s?\b)
    | (?P<treatment>weight[- ]loss|heart\ failure)
    | [^\W\d_]+
    | [,;:?!]
    """,
    re.VERBOSE,
)
_INFLECTION = re.compile(r"(?<=\w{3})(?:ie[sd]|ying|ing|ed|es|(?<!s)s|e|y)$")
_DOUBLED_CONSONANT = re.compile(r"([bdglmnpt])\1$")


def tokenize_headline(
    text: str, target_spans: Sequence[Span], other_spans: Sequence[Span]
) -> list[str]:
    placeholders = dict.fromkeys(other_spans, OTHER_COMPANY) | dict.fromkeys(target_spans, TARGET)
    tokens: list[str] = []
    offset = 0
    for (start, end), placeholder in sorted(placeholders.items()):
        tokens += _split_text(text[offset:start])
        # "Apple Inc. (AAPL)" is one placeholder.
        if tokens[-1:] != [placeholder]:
            tokens.append(placeholder)
        offset = max(offset, end)
    return tokens + _split_text(text[offset:])


@lru_cache(maxsize=50_000)
def stem_word(word: str) -> str:
    return _DOUBLED_CONSONANT.sub(r"\1", _INFLECTION.sub("", word))


def get_word_class(word: str) -> str | None:
    word_classes = _load_word_classes()
    return word_classes.get(word) or word_classes.get(stem_word(word))


def _split_text(text: str) -> list[str]:
    normalized = text.lower().replace("’", "'").replace("n't", " not")
    return [
        f"<{match.lastgroup}>" if match.lastgroup else match.group()
        for match in _TOKEN.finditer(_IGNORED_TEXT.sub("", normalized))
    ]


@cache
def _load_word_classes() -> dict[str, str]:
    """Map each listed word and its stem to its class. A listed word overrides an equal stem."""
    classes = tomllib.loads(files(__package__).joinpath("word_classes.toml").read_text("utf-8"))
    class_by_word = {word: name for name, words in classes.items() for word in words.split()}
    class_by_stem = {stem_word(word): name for word, name in reversed(class_by_word.items())}
    return class_by_stem | class_by_word
