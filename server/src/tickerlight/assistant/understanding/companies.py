"""The companies that a question names, and the names that match no stock."""

import re
from dataclasses import dataclass

from tickerlight.assistant.understanding.features import COMPANY_MASK, remove_possessives
from tickerlight.assistant.understanding.spelling import correct_spelling, load_vocabulary
from tickerlight.market.directory import CompanyDirectory
from tickerlight.market.mention_context import MODERATE, STRONG, WEAK, score_context
from tickerlight.market.mentions import find_question_mentions, find_unknown_symbols
from tickerlight.market.vocabulary import ABBREVIATIONS, ORDINARY_WORDS


@dataclass(frozen=True)
class NamedCompanies:
    symbols: list[str]
    unknown_names: list[str]
    # The question with COMPANY_MASK in place of each of `symbols`, and its typos corrected.
    masked_text: str

    def mask_unknown_names(self) -> str:
        pattern = "|".join(rf"\$?\b{re.escape(name)}\b" for name in self.unknown_names)
        return re.sub(pattern, COMPANY_MASK, self.masked_text, flags=re.IGNORECASE)


def find_companies(directory: CompanyDirectory, text: str) -> NamedCompanies:
    mentions = find_question_mentions(directory, text, reserved_words=load_vocabulary())
    masked_text = text
    for mention in reversed(mentions):
        before, after = masked_text[: mention.start], masked_text[mention.end :]
        masked_text = f"{before.removesuffix('$')}{COMPANY_MASK}{after}"
    masked_text = correct_spelling(remove_possessives(masked_text))
    return NamedCompanies(
        symbols=list(dict.fromkeys(mention.company.symbol for mention in mentions)),
        unknown_names=_find_unknown_names(directory, masked_text),
        masked_text=masked_text,
    )


def is_ordinary_word(word: str) -> bool:
    word_lists = (load_vocabulary(), ORDINARY_WORDS, ABBREVIATIONS)
    return len(word) == 1 or any(word.lower() in words for words in word_lists)


def _find_unknown_names(directory: CompanyDirectory, text: str) -> list[str]:
    symbols = find_unknown_symbols(directory, text, reserved_words=load_vocabulary())
    names = [
        match.group()
        for match in re.finditer(r"\b[A-Za-z]{4,20}\b", text)
        if match.group().upper() not in symbols and _is_used_as_name(directory, match)
    ]
    return list(dict.fromkeys([*symbols, *names]))


def _is_used_as_name(directory: CompanyDirectory, match: re.Match[str]) -> bool:
    word = match.group()
    if is_ordinary_word(word):
        return False
    score = score_context(match.string, *match.span())
    if word.lower() in directory.unpriced_keys:
        return score >= WEAK
    is_capitalized = word[0].isupper() and match.start() > 0 and not match.string.isupper()
    return score >= (MODERATE if is_capitalized else STRONG)
