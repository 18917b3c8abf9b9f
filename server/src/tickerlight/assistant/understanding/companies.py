"""The companies that a question names, and the names that match no stock."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from operator import attrgetter

from tickerlight.assistant.understanding.classifier import load_classifier
from tickerlight.assistant.understanding.features import (
    COMPANY_MASK,
    END_TOKEN,
    START_TOKEN,
    remove_possessives,
)
from tickerlight.assistant.understanding.period_parsing import find_period_text
from tickerlight.assistant.understanding.phrases import tokenize_text
from tickerlight.assistant.understanding.spelling import correct_spelling, load_vocabulary
from tickerlight.market.directory import Company, CompanyDirectory
from tickerlight.market.mention_context import (
    MODERATE,
    STRONG,
    WEAK,
    ends_clause,
    is_modified,
    score_context,
)
from tickerlight.market.mentions import Mention, find_question_mentions, find_unknown_symbols
from tickerlight.market.vocabulary import ABBREVIATIONS, ORDINARY_WORDS

_MIN_WEAK_NAME_LENGTH = 3
# The word after this is compared with a company, so it names a company too.
_COMPARISON_PREFIX = re.compile(
    rf"({COMPANY_MASK} (vs\.?|versus)|compare ({COMPANY_MASK} and|(\S+ )?(with|to))) $",
    re.IGNORECASE,
)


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
    mentions = sorted(
        [*mentions, *_find_weak_mentions(directory, text, mentions)], key=attrgetter("start")
    )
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


def _find_weak_mentions(
    directory: CompanyDirectory, text: str, mentions: Sequence[Mention]
) -> Iterator[Mention]:
    """Find names that are also words ("target", "ups") where only a company fits the sentence."""
    matches = list(re.finditer(r"[a-z]+(?:['’][a-z]+)?", text, re.IGNORECASE | re.ASCII))
    words = [START_TOKEN, *(tokenize_text(match.group())[0] for match in matches), END_TOKEN]
    for match, before, word, after in zip(matches, words, words[1:], words[2:], strict=False):
        company = _find_company_by_word(directory, word)
        is_taken = any(mention.start <= match.start() < mention.end for mention in mentions)
        is_noun = is_modified(text, match.start())
        if company and not is_taken and not is_noun and _is_company_slot(before, word, after):
            yield Mention(company, match.start(), match.end(), is_fuzzy=False)


def _find_company_by_word(directory: CompanyDirectory, word: str) -> Company | None:
    if len(word) < _MIN_WEAK_NAME_LENGTH or word in ABBREVIATIONS:
        return None
    company = directory.companies_by_name_key.get(word)
    if company is None and word not in load_vocabulary():
        company = directory.companies_by_symbol.get(word.upper())
    return company if company in directory.prominent_companies else None


def _is_company_slot(before: str, word: str, after: str) -> bool:
    """Return whether the examples have a company beside both neighbours, and `word` by neither."""
    features = load_classifier().feature_indices.keys()
    company_bigrams = {f"{before} {COMPANY_MASK}", f"{COMPANY_MASK} {after}"}
    word_bigrams = {f"{before} {word}", f"{word} {after}"}
    return features >= company_bigrams and features.isdisjoint(word_bigrams)


def _find_unknown_names(directory: CompanyDirectory, text: str) -> list[str]:
    symbols = find_unknown_symbols(directory, text, reserved_words=load_vocabulary())
    names = [
        match.group()
        for match in re.finditer(r"\b[A-Za-z]{4,20}\b", text)
        if match.group().upper() not in symbols and _is_used_as_name(directory, match)
    ]
    return list(dict.fromkeys([*symbols, *names]))


def _is_used_as_name(directory: CompanyDirectory, match: re.Match[str]) -> bool:
    word, text = match.group(), match.string
    if is_ordinary_word(word) or find_period_text(word):
        return False
    if word.lower() in (find_period_text(text) or ""):
        return False
    if _COMPARISON_PREFIX.search(text, 0, match.start()) and ends_clause(text, match.end()):
        return True
    score = score_context(text, *match.span())
    if word.lower() in directory.unpriced_keys:
        return score >= WEAK
    # Beside a known company, a capitalized word is more often a place or a product.
    is_capitalized = word[0].isupper() and match.start() > 0 and not text.isupper()
    return score >= (MODERATE if is_capitalized and COMPANY_MASK not in text else STRONG)
