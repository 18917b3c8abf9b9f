"""Turns a listing's legal name into the name that people use."""

import re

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
        | Ltd | Limited | p\.?l\.?c | L\.?P | LLC | N\.?V | S\.?A | SE | AG | A/S | Holdings?
    )\.?)+$""",
    re.IGNORECASE | re.VERBOSE,
)
# Index lists invert some names for sorting: "Lilly (Eli)".
_INVERTED_NAME = re.compile(r"^(\w+) \(([A-Z][a-z]+)\)$")


def shorten_company_name(listed_name: str) -> str:
    """Return "Apple" for "Apple Inc. - Common Stock"."""
    name = " ".join(listed_name.split())
    for pattern in (_SECURITY_DESCRIPTION, _ANNOTATION, _LEGAL_SUFFIXES):
        name = pattern.sub("", name)
    return _INVERTED_NAME.sub(r"\2 \1", name).removeprefix("The ")
