"""The model's input: the words of the clauses that are about the target company."""

import re
from collections.abc import Iterator, Sequence
from itertools import combinations, pairwise

from tickerlight.news.sentiment.tokens import (
    OTHER_COMPANY,
    TARGET,
    Span,
    get_word_class,
    stem_word,
    tokenize_headline,
)

_CLAUSE_BOUNDARIES = frozenset(
    [",", ";", ":", "<stop>", "as", "while", "but", "whereas", "after", "amid", "despite", "and"]
)
_COMPANIES = frozenset([TARGET, OTHER_COMPANY])
_COMPARISON = re.compile(
    r"(?<!\d)(\d+(?:\.\d+)?)\D{0,25}?\b(?:vs|versus|from|consensus)\b\D{0,20}(\d+(?:\.\d+)?)",
    re.IGNORECASE,
)
_PREFIX_LENGTH = 4
_CONTEXT_LENGTH = 4
_NEIGHBOR_COUNT = 3
_CLASS_PAIR_DISTANCE = 5


def extract_features(
    text: str, target_spans: Sequence[Span] = (), other_spans: Sequence[Span] = ()
) -> set[str]:
    """Return the features of `text` for the company at `target_spans`, or of all of `text`."""
    tokens = _remove_closing_question(tokenize_headline(text, target_spans, other_spans))
    own_tokens, other_tokens = _partition_tokens(tokens)
    return {
        *_list_word_features(own_tokens),
        *_list_class_features(own_tokens),
        *_list_class_neighbor_features(own_tokens),
        *(f"other:{feature}" for feature in _list_class_features(other_tokens)),
        *_list_context_features(own_tokens),
        *_list_comparison_features(text),
    }


def _remove_closing_question(tokens: list[str]) -> list[str]:
    """Keep only the statement of "Acme fell 20%. Time to buy?", which holds the news."""
    boundaries = [index for index, token in enumerate(tokens) if token in {":", "<stop>"}]
    if not boundaries or tokens[-1] != "?":
        return tokens
    statement = tokens[: boundaries[-1]]
    return statement if TARGET in statement and any(map(get_word_class, statement)) else tokens


def _split_clauses(tokens: Sequence[str]) -> list[list[str]]:
    """Split `tokens` at conjunctions and punctuation, keeping a list of companies together."""
    clauses: list[list[str]] = [[]]
    for index, token in enumerate(tokens):
        neighbors = [*tokens[index - 1 : index], *tokens[index + 1 : index + 2]]
        joins_companies = token in {",", "and"} and _COMPANIES.issuperset(neighbors)
        has_predicate = not (_COMPANIES | _CLAUSE_BOUNDARIES).issuperset(clauses[-1])
        if token in _CLAUSE_BOUNDARIES and has_predicate and not joins_companies:
            clauses.append([])
        clauses[-1].append(token)
    return clauses


def _partition_tokens(tokens: list[str]) -> tuple[list[str], list[str]]:
    """Return the tokens about the target, and those about other companies.

    A clause that names no company continues the subject of the clause before it.
    """
    if TARGET not in tokens:
        return tokens, []
    own_tokens: list[str] = []
    other_tokens: list[str] = []
    is_about_target = True
    for clause in _split_clauses(tokens):
        if _COMPANIES.intersection(clause):
            is_about_target = TARGET in clause
        (own_tokens if is_about_target else other_tokens).extend(clause)
    return own_tokens, other_tokens


def _list_word_features(tokens: Sequence[str]) -> Iterator[str]:
    stems = [stem_word(token) for token in tokens]
    yield from stems
    yield from (
        f"prefix:{token[:_PREFIX_LENGTH]}" for token in tokens if len(token) > _PREFIX_LENGTH
    )
    yield from (f"word:{token}" for token in tokens if get_word_class(token))
    yield from (f"{first} {second}" for first, second in pairwise(["^", *stems, "$"]))
    generalized = [get_word_class(token) or stem_word(token) for token in tokens]
    yield from (f"{first} {second}" for first, second in pairwise(["^", *generalized, "$"]))


def _list_class_features(tokens: Sequence[str]) -> Iterator[str]:
    """Yield word classes and nearby pairs of them: "loss narrows" is not "profit narrows"."""
    classes = [(index, name) for index, name in enumerate(map(get_word_class, tokens)) if name]
    yield from (name for _, name in classes)
    yield f"first:{classes[0][1] if classes else None}"
    for (first_index, first), (second_index, second) in combinations(classes, 2):
        if second_index - first_index <= _CLASS_PAIR_DISTANCE:
            yield f"{first}..{second}"
    if "?" in tokens:
        yield from (f"{name}..?" for _, name in classes)


def _list_class_neighbor_features(tokens: Sequence[str]) -> Iterator[str]:
    """Pair each word class with the words near it, which say what rose or fell."""
    stems = [stem_word(token) for token in tokens]
    for index, name in enumerate(map(get_word_class, tokens)):
        if name:
            yield from (f"{stem}..{name}" for stem in stems[:index][-_NEIGHBOR_COUNT:])
            yield from (f"{name}..{stem}" for stem in stems[index + 1 :][:_NEIGHBOR_COUNT])


def _list_context_features(tokens: Sequence[str]) -> Iterator[str]:
    """Yield the features of the target's own clause, and the words on each side of the target."""
    clauses = _split_clauses(tokens)
    clause = next((clause for clause in clauses if TARGET in clause), clauses[0])
    yield from (f"clause:{feature}" for feature in _list_class_features(clause))
    if TARGET not in clause:
        return
    index = clause.index(TARGET)
    for side, context in (("before", clause[:index][::-1]), ("after", clause[index + 1 :])):
        for token in context[:_CONTEXT_LENGTH]:
            yield f"{side}:{stem_word(token)}"
        yield from (f"{side}:{name}" for name in map(get_word_class, context) if name)


def _list_comparison_features(text: str) -> Iterator[str]:
    """Yield the direction of comparisons such as "EPS 82 cents vs. 51 cents"."""
    for figures in _COMPARISON.findall(text.replace(",", "")):
        value, reference = map(float, figures)
        if value != reference:
            yield "comparison:higher" if value > reference else "comparison:lower"
