"""Splits text into numbers, words and symbols."""

import re
from typing import NamedTuple

_TOKEN = re.compile(
    r"""
    (?P<sign> (?<![\w%]) [-−+] )? (?: \$ (?: (?<!\d\$) \s )? )?
    (?P<digits>
        [0-9]{1,3} (?: ,[0-9]{3} )+ (?: \.[0-9]+ )?     # 1,250.5
        | [0-9]+ (?P<decimal_comma> , ) [0-9] (?![0-9])  # 3,5
        | [0-9]* \.? [0-9]+ (?: e[0-9]+ )?
    )
    | [^\W0-9_]+ (?: ['’] [^\W0-9_]+ )?
    | (?<=[0-9]) \.\. | [<>!]= | =[<>] | [<>≤≥%$×+~&,;]
    | (?: (?<=[0-9%\s]) | (?<=[0-9][kmbx]) ) [-–] (?= \s* \$? [0-9] )  # the dash of a range
    | (?P<sentence_end> [.?!] (?=\s) | \n )
    """,
    re.VERBOSE | re.IGNORECASE,
)
_RANGE_SYMBOLS = ("-", "–", "..")
_CHARACTER_REPLACEMENTS = str.maketrans({"'": "", "’": "", "&": "and"})
# Plurals that mean something other than their singular.
_DISTINCT_PLURALS = frozenset(
    {"days", "futures", "goods", "highs", "lows", "news", "ones", "sales", "times", "tops"}
)
_MIN_PLURAL_LENGTH = 4
_ABBREVIATION = re.compile(
    r"\b([a-z]|approx|avg|cap|div|ex|excl|incl|max|min|mkt|mo|rel|rev|vol|vs|wk|yr)\.",
    re.IGNORECASE,
)


class Token(NamedTuple):
    text: str
    start: int
    end: int
    number: float | None = None


def tokenize_text(text: str) -> list[Token]:
    """Return the tokens of `text`, with ";" for the end of a sentence or line."""
    return [
        Token(_normalize_text(match), *match.span(), _parse_number(match))
        for match in _TOKEN.finditer(_ABBREVIATION.sub(r"\1 ", text))
    ]


def strip_plural(word: str) -> str:
    if len(word) < _MIN_PLURAL_LENGTH or word in _DISTINCT_PLURALS or word.endswith("ss"):
        return word
    if word.endswith(("sses", "ches", "shes")):
        return word[:-2]
    return word[:-3] + "y" if word.endswith("ies") else word.removesuffix("s")


def _normalize_text(match: re.Match[str]) -> str:
    if match["sentence_end"]:
        return ";"
    if match[0] in _RANGE_SYMBOLS:
        return "to"
    # upper() first, so that the dotless i folds as its capital does.
    return match[0].upper().casefold().translate(_CHARACTER_REPLACEMENTS)


def _parse_number(match: re.Match[str]) -> float | None:
    if not match["digits"]:
        return None
    magnitude = float(match["digits"].replace(",", "." if match["decimal_comma"] else ""))
    return -magnitude if match["sign"] in ("-", "−") else magnitude
