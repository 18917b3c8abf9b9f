"""Moving averages, the trend, and support and resistance."""

from collections import defaultdict
from datetime import date

import numpy as np

from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft, CitedCard
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.drafting.suggestions import format_subject
from tickerlight.assistant.drafting.wording import (
    add_figures_card,
    compute_distance,
    describe_verdict,
    get_possessive,
)
from tickerlight.core.formatting import format_price, join_words
from tickerlight.market.history import FloatArray, PriceHistory
from tickerlight.market.indicators import compute_moving_average
from tickerlight.market.levels import NEAR_LEVEL_PERCENT

CARD_TITLE = "technicals"
AVERAGE_DAY_COUNTS = (20, 50, 200)
AVERAGE_DEFINITION = (
    "A moving average is the average closing price over that many days, "
    "and traders read a price above it as strength and one below it as weakness."
)


def write_trend(context: AnswerContext, draft: AnswerDraft) -> None:
    stock = context.stock
    averages = dict(list(_compute_averages(stock).items())[-2:])
    if not averages:
        return
    sides = {stock.price >= average for average in averages.values()}
    state = "has no clear trend"
    if len(sides) == 1:
        state = "is in an uptrend" if True in sides else "is in a downtrend"
    card = add_figures_card(draft, stock, CARD_TITLE)
    price = card.cite_figure(figures.build_price("Price", stock.quote.price))
    positions = _describe_positions(card, stock, averages)
    truth_by_claim = {"uptrend|up": sides == {True}, "downtrend|down": sides == {False}}
    verdict = "" if draft.sentences else describe_verdict(context, truth_by_claim)
    draft.add_sentence(f"{verdict}{stock.name} {state}: at {price} it is {positions}.")


def write_trend_in_detail(context: AnswerContext, draft: AnswerDraft) -> None:
    write_trend(context, draft)
    draft.add_sentence(AVERAGE_DEFINITION)


def write_average_cross(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, averages = context.stock, _compute_averages(context.stock)
    if 200 not in averages:
        draft.add_caveat(f"{stock.name} has too little history for a 200-day average.")
        write_trend(context, draft)
        return
    closes = stock.full_history.closes
    gaps = compute_moving_average(closes, 50) - compute_moving_average(closes, 200)
    side, kind = ("above", "golden") if gaps[-1] > 0 else ("below", "death")
    if cross_date := find_last_cross(stock.full_history, gaps, len(gaps)):
        day = draft.describe_day(cross_date)
        draft.add_sentence(f"{stock.possessive_name} latest cross was a {kind} cross, {day}.")
    else:
        draft.add_sentence(f"{stock.name} has had no golden or death cross in my records.")
    card = add_figures_card(draft, stock, CARD_TITLE)
    draft.add_sentence(
        f"Its 50-day average price of {_cite_average(card, 50, averages[50])} is {side} its "
        f"200-day average of {_cite_average(card, 200, averages[200])}, which traders read as a "
        f"long-term {'uptrend' if gaps[-1] > 0 else 'downtrend'}."
    )


def write_levels(context: AnswerContext, draft: AnswerDraft) -> None:
    stock = context.stock
    supports, resistances = stock.levels
    card = add_figures_card(draft, stock, CARD_TITLE)
    card.add_figures(figures.build_price("Price", stock.quote.price))
    sides = [
        ("support", "falling", "below", supports),
        ("resistance", "rising", "above", resistances),
    ]
    if context.question.has_term("resistance", "breakout"):
        sides.reverse()
    owners = (f"On the one-year chart, {get_possessive(draft, stock)}", "Its")
    for owner, (name, motion, side, levels) in zip(owners, sides, strict=True):
        gloss = "" if context.is_term_defined else f" (a price where it stopped {motion} before)"
        if levels:
            level_text = _describe_levels(card, stock, name, levels)
            draft.add_sentence(f"{owner} nearest {name}{gloss} is {level_text}.")
        else:
            draft.add_sentence(
                f"{owner} price is {side} every point where it stopped {motion} before, "
                f"so there is no {name} level to show."
            )
    _, _, side, levels = sides[0]
    if levels:
        subject = format_subject(context, stock.symbol)
        draft.follow_ups.append(f"Alert me if {subject} goes {side} {format_price(levels[0])}")


def find_last_cross(history: PriceHistory, gaps: FloatArray, day_count: int) -> date | None:
    """Return the last date, within `day_count` trading days, on which `gaps` changed its sign."""
    crossed = (gaps[1:] * gaps[:-1] < 0)[-day_count:]
    cross_dates = history.dates[-len(crossed) :][np.flatnonzero(crossed)]
    return cross_dates[-1].item() if len(cross_dates) else None


def _compute_averages(stock: Stock) -> dict[int, float]:
    closes = stock.history.closes
    return {
        day_count: float(compute_moving_average(closes, day_count)[-1])
        for day_count in AVERAGE_DAY_COUNTS
        if len(closes) >= day_count
    }


def _cite_average(card: CitedCard, day_count: int, average: float) -> str:
    return card.cite_figure(figures.build_price(f"{day_count}-day average", average))


def _describe_positions(card: CitedCard, stock: Stock, averages: dict[int, float]) -> str:
    """Return "below its 20-day average of ... and its 50-day ... but above its 200-day ..."."""
    texts_by_side = defaultdict(list)
    for day_count, average in averages.items():
        text = f"its {day_count}-day average of {_cite_average(card, day_count, average)}"
        texts_by_side["above" if stock.price >= average else "below"].append(text)
    return " but ".join(f"{side} {join_words(texts)}" for side, texts in texts_by_side.items())


def _describe_levels(card: CitedCard, stock: Stock, name: str, levels: list[float]) -> str:
    nearest, *further = levels
    distance = compute_distance(nearest, stock.price)
    distance_figure = figures.build_change(f"Distance to {name}", distance)
    text = card.cite_figure(figures.build_price(f"Nearest {name}", nearest))
    if distance_figure.tone == "neutral":
        text += ", right at the current price"
    else:
        adverb = "just " if abs(distance) <= NEAR_LEVEL_PERCENT else ""
        side = "higher" if distance > 0 else "lower"
        text += f", {adverb}{card.cite_magnitude(distance_figure)} {side}"
    for level in further:
        text += f", with the next at {card.cite_figure(figures.build_price(f'Next {name}', level))}"
    return text
