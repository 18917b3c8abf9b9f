"""The price now or on one day, with its volume and day range."""

from tickerlight.assistant.answers.business import write_profile
from tickerlight.assistant.answers.performance import write_performance
from tickerlight.assistant.answers.performance_details import VOLUME_PATTERN
from tickerlight.assistant.answers.price_ranges import write_record_price, write_year_range
from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.charts import build_day_chart, load_days_until
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.drafting.trading_periods import (
    resolve_period,
    write_missing_prices,
    write_price_gap,
)
from tickerlight.assistant.drafting.wording import (
    add_figures_card,
    compute_distance,
    describe_direction,
    describe_direction_verdict,
    get_subject,
)
from tickerlight.assistant.understanding.amounts import find_share_count
from tickerlight.core.formatting import round_price
from tickerlight.market.attribution import attribute_moves
from tickerlight.market.calendar import MarketState
from tickerlight.market.history import PriceHistory
from tickerlight.market.schemas import TradingStatus

_CARD_TITLE = "trading"
_DAY_RANGE_PATTERN = "open(ed|ing)?|high(est)?|low(est)?|range"


def write_quote(context: AnswerContext, draft: AnswerDraft) -> None:
    if not context.get_period().is_single_day:
        write_performance(context, draft)
        return
    stock, question, period = context.stock, context.question, resolve_period(context, draft)
    history = load_days_until(stock, period.end)
    if history is None or history.last_date != period.end:
        write_missing_prices(draft, stock, period)
        return
    draft.answer_date = period.end
    _write_requested_detail(context, draft, history)
    write_price(context, draft, history)
    if period.end == stock.quote.trading_date:
        _write_trading_status(draft, stock)
        if len(draft.sentences) < 3 and not question.has_term("range52Week", "allTimeHigh"):
            write_year_range(context, draft)
    elif not question.matches_pattern(_DAY_RANGE_PATTERN):
        _write_day_range(draft, stock, history)


def write_price(context: AnswerContext, draft: AnswerDraft, history: PriceHistory) -> None:
    """State the price on the last day of `history`."""
    stock, quote, closes = context.stock, context.stock.quote, history.closes
    is_latest = history.last_date == quote.trading_date and stock.last_date is None
    past_change = compute_distance(closes[-1], closes[-2]) if len(closes) > 1 else None
    change = figures.build_change("Day change", quote.change_pct if is_latest else past_change)
    card = draft.add_card(build_day_chart(stock, history))
    price = card.cite_figure(figures.build_price("Price", quote.price if is_latest else closes[-1]))
    card.add_figures(change)
    verb = "closed at"
    if is_latest and not quote.is_close:
        verb = "last traded at" if quote.stale else "is trading at"
    movement = "" if change.value is None else f", {describe_direction(card, change)} on the day"
    verdict = "" if draft.sentences else describe_direction_verdict(context, change)
    subject, day = get_subject(draft, stock), draft.describe_day(history.last_date)
    draft.add_sentence(f"{verdict}{subject} {verb} {price} {day}{movement}.")
    write_price_gap(draft, stock, history)


def _write_requested_detail(
    context: AnswerContext, draft: AnswerDraft, history: PriceHistory
) -> None:
    stock, question = context.stock, context.question
    if question.has_term("allTimeHigh"):
        write_record_price(context, draft)
    elif question.has_term("range52Week"):
        write_year_range(context, draft)
    elif question.has_term("volume", "relativeVolume") or question.matches_pattern(VOLUME_PATTERN):
        _write_volume(draft, stock, history)
    elif question.has_term("afterHours") and stock.quote.extended_hours is None:
        draft.add_caveat(f"I have no pre-market or after-hours price for {stock.name} right now.")
    elif question.has_term("ticker"):
        draft.add_sentence(f"{stock.name} trades under the ticker {stock.symbol}.")
    elif question.matches_pattern(_DAY_RANGE_PATTERN):
        _write_requested_prices(context, draft, history)
    elif question.matches_pattern("tell me about|overview|info|snapshot"):
        write_profile(context, draft)
    elif share_count := find_share_count(question.text):
        card = add_figures_card(draft, stock, _CARD_TITLE)
        count = card.cite_figure(figures.build_count("Shares", share_count))
        price = round_price(history.closes[-1])
        total = card.cite_figure(figures.build_dollars("Total", share_count * price))
        draft.add_sentence(f"{count} shares of {stock.name} come to {total}.")


def _write_requested_prices(
    context: AnswerContext, draft: AnswerDraft, history: PriceHistory
) -> None:
    """State the open, the high or the low, or the whole range if several are asked for."""
    stock = context.stock
    prices = {"open": history.opens[-1], "high": history.highs[-1], "low": history.lows[-1]}
    names = [name for name in prices if context.question.matches_pattern(rf"{name}\w*")]
    if len(names) != 1:
        _write_day_range(draft, stock, history)
        return
    [name], day = names, draft.describe_day(history.last_date)
    figure = figures.build_price(name.capitalize(), prices[name])
    price = add_figures_card(draft, stock, _CARD_TITLE).cite_figure(figure)
    verb = "opened at" if name == "open" else f"reached a {name} of"
    draft.add_sentence(f"{stock.name} {verb} {price} {day}.")


def _write_day_range(draft: AnswerDraft, stock: Stock, history: PriceHistory) -> None:
    card = add_figures_card(draft, stock, _CARD_TITLE)
    subject = get_subject(draft, stock)
    opening = card.cite_figure(figures.build_price("Open", history.opens[-1]))
    low = card.cite_figure(figures.build_price("Day low", history.lows[-1]))
    high = card.cite_figure(figures.build_price("Day high", history.highs[-1]))
    draft.add_sentence(f"{subject} opened at {opening} and traded between {low} and {high}.")


def _write_volume(draft: AnswerDraft, stock: Stock, history: PriceHistory) -> None:
    day = history.last_date
    card = add_figures_card(draft, stock, _CARD_TITLE)
    volume = card.cite_figure(figures.build_compact("Shares traded", history.volumes[-1]))
    sentence = f"{volume} {stock.name} shares changed hands {draft.describe_day(day)}"
    move = attribute_moves(stock.session, [stock.id], day, day).get(stock.id)
    if move and move.relative_volume:
        ratio = figures.build_number("Against a usual day", move.relative_volume, unit="×")
        usual = figures.build_compact("Average volume", history.volumes[-1] / move.relative_volume)
        sentence += f", {card.cite_figure(ratio)} its daily average of {card.cite_figure(usual)}"
    draft.add_sentence(f"{sentence}.")


def _write_trading_status(draft: AnswerDraft, stock: Stock) -> None:
    quote = stock.quote
    if quote.trading_status is TradingStatus.DELISTED:
        draft.add_caveat("It has since been delisted, so it no longer trades on an exchange.")
    elif quote.trading_status is TradingStatus.HALTED:
        draft.add_caveat("Trading in it is halted for now.")
    elif quote.stale:
        draft.add_caveat("That is the latest price I have, and it may be out of date.")
    elif extended := quote.extended_hours:
        label = "Before the open" if extended.session is MarketState.PRE else "After hours"
        card = add_figures_card(draft, stock, _CARD_TITLE)
        price = card.cite_figure(figures.build_price(label, extended.price))
        draft.add_sentence(f"{label}, when far fewer people trade, it was at {price}.")
