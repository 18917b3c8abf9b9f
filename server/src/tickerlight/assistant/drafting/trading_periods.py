"""Fits the period of a question to the stored prices, and says so where they differ."""

from datetime import date

from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.understanding.periods import Period, create_day_period
from tickerlight.market.calendar import get_calendar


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


def describe_covered_period(draft: AnswerDraft, period: Period, base_date: date) -> str:
    """Describe `period`, or its part after `base_date`, from whose close a change is measured."""
    if base_date < period.start:
        return describe_period(draft, period)
    first_day = draft.format_date(base_date)
    draft.add_caveat(f"My prices only go back to {first_day}, so I’ll start there.")
    return "after that date"


def write_missing_prices(draft: AnswerDraft, stock: Stock, period: Period) -> None:
    draft.add_caveat(
        f"I don’t have a price move for {stock.name} {describe_period(draft, period)}."
    )
    if period.start > stock.quote.trading_date:
        draft.add_sentence(
            f"Its latest price is from {draft.format_date(stock.quote.trading_date)}."
        )
    else:
        draft.add_sentence("My price history for it doesn’t cover that, so try a later date.")
