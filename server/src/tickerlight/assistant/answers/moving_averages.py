"""The moving averages that a question names, and the price's distance from each."""

import re

import talib

from tickerlight.assistant.answers.trend import AVERAGE_DAY_COUNTS, AVERAGE_DEFINITION, CARD_TITLE
from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft, CitedCard
from tickerlight.assistant.drafting.trading_periods import describe_tense, find_past_period
from tickerlight.assistant.drafting.wording import (
    MAX_ASPECT_COUNT,
    add_figures_card,
    compute_distance,
    describe_verdict,
    get_subject,
)
from tickerlight.core.formatting import join_words
from tickerlight.market.indicators import compute_moving_average

_DAY_COUNT_PATTERN = re.compile(r"(?<![\d$.])([2-9]|[1-9]\d\d?)(?![\d%]|\.\d|[ -]?(?:week|month))")


def write_moving_averages(context: AnswerContext, draft: AnswerDraft) -> None:
    stock = context.stock
    if averages := _compute_requested_averages(context, draft):
        card = add_figures_card(draft, stock, CARD_TITLE)
        price = card.cite_figure(figures.build_price("Price", stock.quote.price))
        positions = [_describe_position(card, stock.price, *item) for item in averages.items()]
        is_above = stock.price >= max(averages.values())
        truth_by_claim = {"above|over": is_above, "below|under": not is_above}
        # With two averages, the question may compare them with each other and not with the price.
        verdict = describe_verdict(context, truth_by_claim) if len(averages) == 1 else ""
        subject, (verb, day) = get_subject(draft, stock), describe_tense(draft, stock)
        draft.add_sentence(f"{verdict}{subject} {verb} at {price}{day}, {join_words(positions)}.")
    if not context.is_term_defined:
        draft.add_sentence(AVERAGE_DEFINITION)


def _compute_requested_averages(context: AnswerContext, draft: AnswerDraft) -> dict[str, float]:
    """Return each average by its name, and say which ones cannot be computed."""
    question, closes = context.question, context.stock.full_history.closes
    text = question.text.lower()
    if find_past_period(context) or context.get_period().is_single_day:
        text = text.replace(question.period_text or "", "")
    if re.search(r"\d[ -]?(week|month)", text):
        draft.add_caveat("I only have averages of daily closes.")
    is_exponential = question.matches_pattern(r"ema\d*|exponential")
    compute_average = talib.EMA if is_exponential else compute_moving_average
    day_counts = [int(digits) for digits in _DAY_COUNT_PATTERN.findall(text)][:MAX_ASPECT_COUNT]
    averages = {}
    for day_count in day_counts or [count for count in AVERAGE_DAY_COUNTS if count <= len(closes)]:
        name = draft.add_label(f"{day_count}-day {'exponential ' if is_exponential else ''}average")
        if day_count > len(closes):
            draft.add_caveat(f"{context.stock.name} has too little history for its {name}.")
        else:
            averages[name] = float(compute_average(closes, day_count)[-1])
    return averages


def _describe_position(card: CitedCard, price: float, name: str, average: float) -> str:
    text = f"its {name} of {card.cite_figure(figures.build_price(name, average))}"
    distance = figures.build_change(f"From the {name}", compute_distance(price, average))
    if distance.tone == "neutral":
        return f"right at {text}"
    return f"{card.cite_magnitude(distance)} {'above' if price > average else 'below'} {text}"
