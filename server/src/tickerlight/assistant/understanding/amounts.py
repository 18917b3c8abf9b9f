"""The holding that a question describes: a sum of money, a share count or a purchase price."""

import re

_SHARE_COUNT_PATTERN = re.compile(
    r"(?<![\d.,$])([1-9]\d{0,5}) (?:<company> )?shares", re.IGNORECASE
)
_PURCHASE_PRICE_PATTERN = re.compile(
    r"\b(?:bought|got in|purchased)\b.* at \$?([1-9]\d{0,5}(?:\.\d{1,4})?)(?![\d,]\d)",
    re.IGNORECASE,
)
_AMOUNT_PATTERN = re.compile(
    r"(?:\$|(?:invested|put) )([1-9][\d,]{0,10})(k\b)?|\b([1-9][\d,]{0,10}) ?(k\b|dollars|bucks)",
    re.IGNORECASE,
)


def find_invested_amount(text: str) -> int | None:
    match = _AMOUNT_PATTERN.search(text)
    if match is None:
        return None
    digits, unit = match[1] or match[3], match[2] or match[4] or ""
    return int(digits.replace(",", "")) * (1000 if unit.lower() == "k" else 1)


def find_share_count(text: str) -> int | None:
    match = _SHARE_COUNT_PATTERN.search(text)
    return int(match[1]) if match else None


def find_purchase_price(text: str) -> float | None:
    match = _PURCHASE_PRICE_PATTERN.search(text)
    return float(match[1]) if match else None
