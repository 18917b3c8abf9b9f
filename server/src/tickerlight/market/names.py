"""Company names: the short form that is displayed, and the key by which text is matched."""

import re
import unicodedata

from tickerlight.market.vocabulary import ABBREVIATIONS, ORDINARY_WORDS

_SECURITY_DESCRIPTION = re.compile(
    r"""\s+(
        -\s.*
        | \(?(Class|Series)\ [A-Z]\b(?!.*\bETF\b).*
        | (New\ )?(Common|Ordinary|Capital|(Subordinate\ )?Voting)\ (Stock|Shares?|Units)\b.*
        | (Sponsored\ )?(American\ Deposit[ao]ry|Depositary\ Shares|AD[RS]s?\b).*
        | (Shares|Units)\ of\ Beneficial.*
        | New\ York\ Registry.*
    )$""",
    re.IGNORECASE | re.VERBOSE,
)
_ANNOTATION = re.compile(r"\s*\((The|New|REIT|Delaware|DE|MD|Holding Company)\)", re.IGNORECASE)
_LEGAL_SUFFIXES = re.compile(
    r"""(,?\s+(
        (&|and)\ (Co|Company) | Inc | Incorporated | Corp | Corporation | Co | Company | Companies
        | Ltd | Limited | p\.?l\.?c | L\.?P | LLC | PBC | N\.?V | S\.?A | SE | AG | A/S | Holdings?
    )\.?)+$""",
    re.IGNORECASE | re.VERBOSE,
)
# Index lists invert some names for sorting: "Lilly (Eli)".
_INVERTED_NAME = re.compile(r"^(\w+) \(([A-Z][a-z]+)\)$")


def shorten_company_name(listed_name: str) -> str:
    """Return "Apple" for "Apple Inc. - Common Stock". An ordinary word keeps its legal suffix."""
    name = _SECURITY_DESCRIPTION.sub("", " ".join(listed_name.split()))
    name = _INVERTED_NAME.sub(r"\2 \1", _ANNOTATION.sub("", name)).removeprefix("The ")
    short_name = remove_legal_suffixes(name)
    is_word = short_name.lower() in ORDINARY_WORDS or short_name.lower() in ABBREVIATIONS
    return name if is_word else short_name


def remove_legal_suffixes(name: str) -> str:
    return _LEGAL_SUFFIXES.sub("", name)


def split_name_words(name: str) -> list[str]:
    """Return the lower-case words of `name`, without accents, apostrophes and "and"."""
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    words = re.findall(r"[a-z0-9]+", ascii_name.lower().replace("'", ""))
    return [word for word in words if word != "and"]


def build_name_key(name: str) -> str:
    """Return one key for every spelling: "JP Morgan", "J.P. Morgan" and "JPMorgan"."""
    return "".join(split_name_words(name))
