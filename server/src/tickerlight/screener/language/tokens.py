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
    """,
    re.VERBOSE | re.IGNORECASE,
)
_RANGE_SYMBOLS = ("-", "–", "..")
_CHARACTER_REPLACEMENTS = str.maketrans({"'": "", "’": "", "&": "and"})
# Plurals that mean something other than their singular.
_DISTINCT_PLURALS = frozenset(
    {"days", "futures", "goods", "highs", "lows", "news", "ones", "sales", "times"}
)
_MIN_PLURAL_LENGTH = 4


class Token(NamedTuple):
    text: str
    start: int
    end: int
    number: float | None = None


def tokenize_text(text: str) -> list[Token]:
    return [
        Token(_normalize_text(match[0]), *match.span(), _parse_number(match))
        for match in _TOKEN.finditer(text)
    ]


def strip_plural(word: str) -> str:
    if len(word) < _MIN_PLURAL_LENGTH or word in _DISTINCT_PLURALS or word.endswith("ss"):
        return word
    if word.endswith(("sses", "ches", "shes")):
        return word[:-2]
    return word[:-3] + "y" if word.endswith("ies") else word.removesuffix("s")


def _normalize_text(text: str) -> str:
    # upper() first, so that the dotless i folds as its capital does.
    return (
        "to"
        if text in _RANGE_SYMBOLS
        else text.upper().casefold().translate(_CHARACTER_REPLACEMENTS)
    )


def _parse_number(match: re.Match[str]) -> float | None:
    if not match["digits"]:
        return None
    magnitude = float(match["digits"].replace(",", "." if match["decimal_comma"] else ""))
    return -magnitude if match["sign"] in ("-", "−") else magnitude
