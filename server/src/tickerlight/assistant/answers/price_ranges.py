"""Where the price stands against its 52-week range and its record high or low."""

import numpy as np

from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft, CitedCard
from tickerlight.assistant.drafting.wording import add_figures_card, compute_distance, get_subject
from tickerlight.assistant.understanding.periods import UNIT_LENGTHS

MIN_FULL_YEAR_DAY_COUNT = 360
_CARD_TITLE = "trading"


def write_year_range(context: AnswerContext, draft: AnswerDraft) -> None:
    stock = context.stock
    low, high = map(float, stock.year_range)
    card = add_figures_card(draft, stock, _CARD_TITLE)
    first_date = stock.history.dates[0].item()
    has_full_year = (stock.quote.trading_date - first_date).days >= MIN_FULL_YEAR_DAY_COUNT
    prefix = "52-week" if has_full_year else "Period"
    low_text = card.cite_figure(figures.build_price(f"{prefix} low", low))
    high_text = card.cite_figure(figures.build_price(f"{prefix} high", high))
    if context.question.matches_pattern("when|date|what day"):
        _write_extreme_date(context, draft, prefix.lower())
    position = _describe_position(context, card, low if _asks_for_low(context) else high)
    span = "Over the past year" if has_full_year else f"Since {draft.format_date(first_date)}"
    draft.add_sentence(
        f"{span} {get_subject(draft, stock)} has traded between {low_text} and {high_text}, "
        f"and it is now {position}."
    )


def write_record_price(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, history, is_low = context.stock, context.stock.full_history, _asks_for_low(context)
    index = history.lows.argmin() if is_low else history.highs.argmax()
    price = history.lows[index] if is_low else history.highs[index]
    label = "Lowest price" if is_low else "Highest price"
    card = add_figures_card(draft, stock, _CARD_TITLE)
    draft.add_sentence(
        f"{stock.possessive_name} {label.lower()} in my records is "
        f"{card.cite_figure(figures.build_price(label, price))} "
        f"{draft.describe_day(history.dates[index].item())}, "
        f"and it is now {_describe_position(context, card, price)}."
    )
    draft.add_caveat(f"Those records start {draft.describe_day(history.dates[0].item())}.")


def _write_extreme_date(context: AnswerContext, draft: AnswerDraft, prefix: str) -> None:
    stock, is_low = context.stock, _asks_for_low(context)
    start_date = np.datetime64(stock.quote.trading_date - UNIT_LENGTHS["year"])
    history = stock.history[int(stock.history.dates.searchsorted(start_date, side="right")) :]
    day = history.dates[history.lows.argmin() if is_low else history.highs.argmax()].item()
    name = "low" if is_low else "high"
    draft.add_sentence(f"{stock.name} set its {prefix} {name} {draft.describe_day(day)}.")


def _asks_for_low(context: AnswerContext) -> bool:
    question = context.question
    return question.matches_pattern("lows?") and not question.matches_pattern("highs?")


def _describe_position(context: AnswerContext, card: CitedCard, extreme_price: float) -> str:
    name, side = ("low", "above") if _asks_for_low(context) else ("high", "below")
    percent = compute_distance(context.stock.price, extreme_price)
    distance = figures.build_change(f"From the {name}", percent)
    if distance.tone == "neutral":
        return f"right at the {name}"
    return f"{card.cite_magnitude(distance)} {side} the {name}"
