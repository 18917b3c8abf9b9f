"""Extremes, averages and counts of a period.

Each `history` starts with the candle before the period, and each `label` describes the period.
"""

from itertools import takewhile

import numpy as np

from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.wording import add_figures_card, describe_change, get_possessive
from tickerlight.assistant.understanding.directions import find_direction
from tickerlight.assistant.understanding.periods import create_calendar_period, create_day_period
from tickerlight.market.benchmarks import compute_returns
from tickerlight.market.history import PriceHistory

CARD_TITLE = "in context"
_LOW_PATTERN = "low|lowest|bottom|lightest"
_HIGH_PATTERN = "high|highest|peak|biggest|heaviest|most"


def write_extreme_changes(
    context: AnswerContext, draft: AnswerDraft, history: PriceHistory, label: str
) -> None:
    """State the best and the worst day, week, month or year, the requested one first."""
    stock, question = context.stock, context.question
    units = (
        unit
        for unit in ("week", "month", "year")
        if question.matches_pattern(f"(best|worst|biggest|largest|which|what) {unit}(s|ly)?")
    )
    unit = next(units, "day")
    closes_by_period = {
        create_day_period(day) if unit == "day" else create_calendar_period(day, unit): close
        for day, close in zip(history.dates[1:].tolist(), history.closes[1:], strict=True)
    }
    periods = list(closes_by_period)
    returns = compute_returns(np.array([history.closes[0], *closes_by_period.values()])) * 100
    extremes = [("best", returns.argmax()), ("worst", returns.argmin())]
    if question.matches_pattern("worst") or find_direction(question.text) < 0:
        extremes.reverse()
    if unit == "day":
        draft.answer_date = periods[extremes[0][1]].start
    card = add_figures_card(draft, stock, CARD_TITLE)
    owner, suffix = stock.possessive_name, f" {label}"
    for adjective, index in extremes:
        change = figures.build_change(f"{adjective.capitalize()} {unit}", returns[index])
        name = draft.add_label(periods[index].label.partition(" ")[2])
        movement = describe_change(card, change)
        draft.add_sentence(f"{owner} {adjective} {unit}{suffix} was {name}, when it {movement}.")
        owner, suffix = "Its", ""


def write_extreme_price(
    context: AnswerContext, draft: AnswerDraft, history: PriceHistory, label: str
) -> None:
    stock, question, history = context.stock, context.question, history[1:]
    is_close = question.matches_pattern("close|closing")
    highs, lows = (history.closes, history.closes) if is_close else (history.highs, history.lows)
    for pattern, adjective, price, index in (
        (_HIGH_PATTERN, "highest", highs.max(), highs.argmax()),
        (_LOW_PATTERN, "lowest", lows.min(), lows.argmin()),
    ):
        if question.matches_pattern(pattern):
            name = f"{adjective} {'close' if is_close else 'price'}"
            card = add_figures_card(draft, stock, CARD_TITLE)
            text = card.cite_figure(figures.build_price(name.capitalize(), price))
            day = draft.describe_day(history.dates[index].item())
            owner, suffix = get_possessive(draft, stock), "" if day == label else f", {day}"
            draft.add_sentence(f"{owner} {name} {label} was {text}{suffix}.")


def write_volume(
    context: AnswerContext, draft: AnswerDraft, history: PriceHistory, label: str
) -> None:
    stock, question, volumes = context.stock, context.question, history.volumes[1:]
    name, volume, suffix = "average daily volume", volumes.mean(), ""
    if question.matches_pattern(f"{_HIGH_PATTERN}|{_LOW_PATTERN}"):
        is_low = question.matches_pattern(_LOW_PATTERN)
        index = volumes.argmin() if is_low else volumes.argmax()
        name, volume = f"{'lowest' if is_low else 'highest'} daily volume", volumes[index]
        suffix = f", {draft.describe_day(history.dates[index + 1].item())}"
    elif question.matches_pattern("total"):
        name, volume = "total volume", volumes.sum()
    figure = figures.build_compact(name.capitalize(), volume)
    text = add_figures_card(draft, stock, CARD_TITLE).cite_figure(figure)
    draft.add_sentence(f"{stock.possessive_name} {name} {label} was {text} shares{suffix}.")


def write_average_close(
    context: AnswerContext, draft: AnswerDraft, history: PriceHistory, label: str
) -> None:
    figure = figures.build_price("Average close", history.closes[1:].mean())
    price = add_figures_card(draft, context.stock, CARD_TITLE).cite_figure(figure)
    draft.add_sentence(f"{context.stock.possessive_name} average close {label} was {price}.")


def write_max_drawdown(
    context: AnswerContext, draft: AnswerDraft, history: PriceHistory, label: str
) -> None:
    stock, closes = context.stock, history.closes
    drawdowns = (closes / np.maximum.accumulate(closes) - 1) * 100
    low_index = int(drawdowns.argmin())
    if low_index == 0:
        draft.add_sentence(f"{stock.name} never closed below an earlier peak {label}.")
        return
    figure = figures.build_change("Largest drawdown", drawdowns[low_index])
    size = add_figures_card(draft, stock, CARD_TITLE).cite_magnitude(figure)
    start, end = history.dates[[int(closes[:low_index].argmax()), low_index]].tolist()
    draft.add_sentence(
        f"{stock.possessive_name} largest fall from a peak {label} was {size}, between the closes "
        f"of {draft.format_date(start)} and {draft.format_date(end)}."
    )


def write_day_counts(
    context: AnswerContext, draft: AnswerDraft, history: PriceHistory, label: str
) -> None:
    card, changes = add_figures_card(draft, context.stock, CARD_TITLE), np.diff(history.closes)
    rising = card.cite_figure(figures.build_count("Days up", int((changes > 0).sum())))
    falling = card.cite_figure(figures.build_count("Days down", int((changes < 0).sum())))
    total = card.cite_figure(figures.build_count("Trading days", len(changes)))
    draft.add_sentence(
        f"{context.stock.name} rose on {rising} and fell on {falling} of the {total} trading days "
        f"{label}."
    )


def write_streak(
    context: AnswerContext, draft: AnswerDraft, history: PriceHistory, _label: str
) -> None:
    if context.question.matches_pattern("longest|most"):
        draft.add_caveat("I can only count the latest streak, not the longest.")
    signs = np.sign(np.diff(history.closes))[::-1]
    day_count = len(list(takewhile(lambda sign: sign == signs[0], signs)))
    figure = figures.build_count("Days in a row", day_count)
    count = add_figures_card(draft, context.stock, CARD_TITLE).cite_figure(figure)
    verb = {1: "risen", 0: "been flat", -1: "fallen"}[int(signs[0])]
    span = f"just {count} trading day" if day_count == 1 else f"{count} trading days in a row"
    day = draft.format_date(history.last_date)
    draft.add_sentence(f"As of {day}, {context.stock.name} had {verb} for {span}.")
