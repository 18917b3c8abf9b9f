"""One spelling for each ticker symbol."""

import re

_SYMBOL_PATTERN = re.compile(r"([A-Z]{1,5})(?:[./\- ]([A-Z]))?", re.ASCII | re.IGNORECASE)


def normalize_symbol(text: str) -> str | None:
    """Return the canonical spelling ("brk-b" gives "BRK.B"), or None if `text` is no symbol."""
    match = _SYMBOL_PATTERN.fullmatch(text.strip())
    return ".".join(filter(None, match.groups())).upper() if match else None
