"""Expands phrase patterns: "a|b" are alternatives, "(a)" is a group and "[a]" is optional."""

import re
from collections.abc import Iterator

_PATTERN_PART = re.compile(r"[()\[\]|\n]|[^()\[\]|\n]+")


def expand_pattern(pattern: str) -> list[str]:
    """Return every phrase of `pattern`. A line break separates alternatives, as "|" does."""
    phrases = _expand_group(iter(_PATTERN_PART.findall(pattern)))
    return [" ".join(phrase.split()) for phrase in phrases if phrase.strip()]


def _expand_group(parts: Iterator[str]) -> list[str]:
    phrases: list[str] = []
    prefixes = [""]
    for part in parts:
        if part in (")", "]"):
            break
        if part in ("|", "\n"):
            phrases += prefixes
            prefixes = [""]
            continue
        suffixes = _expand_group(parts) if part in ("(", "[") else [part]
        if part == "[":
            suffixes.append("")
        prefixes = [prefix + suffix for prefix in prefixes for suffix in suffixes]
    return phrases + prefixes
