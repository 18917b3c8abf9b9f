"""Whether the market is open, now or on a named day."""

from datetime import date, timedelta

from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.understanding.period_parsing import parse_period
from tickerlight.assistant.understanding.periods import ONE_DAY, ReferenceDates
from tickerlight.core.formatting import format_eastern_time
from tickerlight.market.calendar import MarketState, get_calendar
from tickerlight.threads.cards import Figure, FiguresCard


def write_market_hours(context: AnswerContext, draft: AnswerDraft) -> None:
    calendar, now = get_calendar(), context.now
    is_open = calendar.get_state(now) is MarketState.OPEN
    instant = calendar.get_next_close_time(now) if is_open else calendar.get_next_open_time(now)
    state, event = ("open", "closes") if is_open else ("closed", "opens")
    card = draft.add_card(
        FiguresCard(title="Market hours", source="Exchange calendar", as_of=now, figures=[])
    )
    card.add_figures(Figure(label="Now", text=state.capitalize()))
    time = card.cite_figure(Figure(label=event.capitalize(), text=format_eastern_time(instant)))
    if day := _find_other_day(context):
        kind = "a trading day" if calendar.is_trading_day(day) else "not a trading day"
        draft.add_sentence(f"{day:%A}, {draft.format_date(day)} is {kind} in the U.S.")
    else:
        draft.add_sentence(f"The U.S. stock market is {state} for regular trading right now.")
    draft.add_sentence(f"Trading next {event} on {time}.")


def _find_other_day(context: AnswerContext) -> date | None:
    """Return the named day, unless it is today. A weekday is the next one; a date, the nearest."""
    today, period_text = context.dates.current_date, context.question.period_text
    if context.question.matches_pattern("tomorrow"):
        return today + ONE_DAY
    if period_text == "yesterday":
        return today - ONE_DAY
    if period_text is None or period_text.startswith(("today", "this")):
        return None
    future_dates = ReferenceDates(today + timedelta(days=6), today + timedelta(weeks=26))
    period = parse_period(period_text, future_dates)
    return period.start if period.is_single_day else None
