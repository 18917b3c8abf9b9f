"""Fits the period of a question to the stored prices, and says so where they differ."""

from datetime import date

from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.understanding.periods import Period, create_day_period
from tickerlight.core.formatting import format_date
from tickerlight.market.calendar import get_calendar
from tickerlight.market.gaps import find_price_gap
from tickerlight.market.history import PriceHistory


def find_past_period(context: AnswerContext) -> Period | None:
    """Return the question's period if it ended before the latest trading date.

    Here "a year ago" is that one day, where a return would be measured over the year since.
    """
    period = context.get_period()
    if (context.question.period_text or "").endswith(("ago", "back")):
        return create_day_period(get_calendar().add_trading_days(period.start, -1))
    return period if period.end < context.dates.latest_trading_date else None


def resolve_period(
    context: AnswerContext, draft: AnswerDraft, default_text: str = "today"
) -> Period:
    """Return the question's period. A day without trading becomes the trading day before it."""
    period, calendar = context.get_period(default_text), get_calendar()
    if period.is_single_day and not calendar.is_trading_day(period.start):
        closed_day = draft.describe_day(period.start)
        draft.add_caveat(f"The market was closed {closed_day}, so here is the trading day before.")
        return create_day_period(calendar.add_trading_days(period.start, -1))
    if context.stocks and period.start == context.dates.latest_trading_date == period.end:
        return create_day_period(context.stock.quote.trading_date)
    return period


def describe_period(draft: AnswerDraft, period: Period) -> str:
    if period.is_single_day:
        return draft.describe_day(period.start)
    return draft.add_label(period.label)


def describe_tense(draft: AnswerDraft, stock: Stock) -> tuple[str, str]:
    """Return the verb and the date suffix of a reading: ("is", "") or ("was", " on Feb 3")."""
    return ("was", f" {draft.describe_day(stock.last_date)}") if stock.last_date else ("is", "")


def describe_covered_period(draft: AnswerDraft, period: Period, base_date: date) -> str:
    """Describe `period`, or its part after `base_date`, from whose close a change is measured."""
    if base_date < period.start:
        return describe_period(draft, period)
    first_day = draft.format_date(base_date)
    draft.add_caveat(f"My prices only go back to {first_day}, so I’ll start there.")
    return "over that time"


def write_missing_prices(draft: AnswerDraft, stock: Stock, period: Period) -> None:
    draft.add_caveat(f"I don’t have price data for {stock.name} {describe_period(draft, period)}.")
    first_day, last_day = (
        draft.add_label(format_date(day, with_year=True))
        for day in (stock.full_history.dates[0].item(), stock.quote.trading_date)
    )
    draft.add_sentence(f"My history for it runs from {first_day} to {last_day}.")


def write_price_gap(draft: AnswerDraft, stock: Stock, history: PriceHistory) -> None:
    """Say so if the last change of `history` spans trading days without a price."""
    if gap := find_price_gap(history):
        start, end = draft.format_date(gap.previous_date), draft.format_date(history.last_date)
        draft.add_caveat(
            f"I have no prices for {stock.name} between {start} and {end}, "
            "so that change covers the whole time."
        )


def write_unsupported_period(context: AnswerContext, draft: AnswerDraft) -> None:
    """Say so if the question asks for a past value of a figure that is only known for now."""
    is_latest_quarter = context.question.means_latest_quarter
    if not is_latest_quarter and not draft.caveats and (period := find_past_period(context)):
        label = describe_period(draft, period)
        draft.add_caveat(f"I can’t show that as it stood {label}, so here is the latest.")
