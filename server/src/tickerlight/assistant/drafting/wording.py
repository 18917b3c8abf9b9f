"""Phrases and cards that several kinds of answer share."""

import re
from collections.abc import Callable, Mapping, Sequence

from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft, CitedCard
from tickerlight.assistant.drafting.stocks import PRICE_SOURCE, Stock
from tickerlight.threads.cards import Figure, FiguresCard

MAX_ASPECT_COUNT = 3
_AMOUNT_PATTERN = re.compile(r"[%$]|percent|\bthan\b", re.IGNORECASE)

# Adds cards and sentences to a draft.
Writer = Callable[[AnswerContext, AnswerDraft], None]


def add_figures_card(
    draft: AnswerDraft, stock: Stock, title: str, source: str = PRICE_SOURCE
) -> CitedCard:
    card = FiguresCard(title=f"{stock.symbol} {title}", figures=[], **stock.get_provenance(source))
    return draft.add_card(card)


def get_subject(draft: AnswerDraft, stock: Stock) -> str:
    """Return the stock's name, or "it" once the answer has named it."""
    return "it" if stock.name in draft.text else stock.name


def get_possessive(draft: AnswerDraft, stock: Stock) -> str:
    return "its" if stock.name in draft.text else stock.possessive_name


def describe_verdict(context: AnswerContext, truth_by_claim: Mapping[str, bool]) -> str:
    """Return "Yes, " or "No, " if the question matches exactly one claim's pattern."""
    question = context.question
    truths = [truth for claim, truth in truth_by_claim.items() if question.matches_pattern(claim)]
    # "Is it up 10%?" claims more than its direction.
    has_amount = _AMOUNT_PATTERN.search(question.text) is not None
    if len(truths) != 1 or has_amount or not question.expects_yes_or_no:
        return ""
    return "Yes, " if truths[0] else "No, "


def describe_direction_verdict(context: AnswerContext, change: Figure) -> str:
    """Return "Yes, " or "No, " for a question whether the price rose or fell."""
    return describe_verdict(
        context,
        {"up|green|rise|gain": change.tone == "gain", "down|red|fall|drop": change.tone == "loss"},
    )


def describe_change(card: CitedCard, change: Figure, *, is_ongoing: bool = False) -> str:
    """Return a predicate: "rose 3.1% [1]", or "is up 3.1% [1]" if `is_ongoing`."""
    if is_ongoing:
        return f"is {describe_direction(card, change)}"
    if change.tone == "neutral":
        return "was flat"
    return f"{'rose' if change.tone == 'gain' else 'fell'} {card.cite_magnitude(change)}"


def describe_direction(card: CitedCard, change: Figure) -> str:
    """Return "up 3.1% [1]", "down 3.1% [1]" or "flat"."""
    if change.tone == "neutral":
        return "flat"
    return f"{'up' if change.tone == 'gain' else 'down'} {card.cite_magnitude(change)}"


def compute_distance(price: float, reference_price: float) -> float:
    """Return how far `price` is above `reference_price`, in percent."""
    return (price / reference_price - 1) * 100


def select_writers(terms: Sequence[str], writers_by_term: Mapping[str, Writer]) -> list[Writer]:
    """Return the writers of the aspects that a question names, in the order that it names them."""
    writers = dict.fromkeys(writers_by_term[key] for key in terms if key in writers_by_term)
    return list(writers)[:MAX_ASPECT_COUNT]
