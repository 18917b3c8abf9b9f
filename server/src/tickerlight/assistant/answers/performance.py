"""How a stock did over a period."""

import re

from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.charts import build_move_chart, load_period_histories
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.drafting.trading_periods import (
    describe_covered_period,
    resolve_period,
    write_missing_prices,
)
from tickerlight.assistant.drafting.wording import (
    add_figures_card,
    compute_distance,
    describe_change,
)
from tickerlight.assistant.understanding.periods import DEFAULT_PERIOD_TEXT
from tickerlight.market.attribution import MARKET_SYMBOL
from tickerlight.market.benchmarks import compute_returns
from tickerlight.market.history import PriceHistory

# A return within this many points of the market's is in line with it.
IN_LINE_POINTS = 0.5
_CARD_TITLE = "in context"
_AMOUNT_PATTERN = re.compile(
    r"(?:\$|(?:invested|put) )([1-9][\d,]{0,10})(k\b)?|\b([1-9][\d,]{0,10}) ?(k\b|dollars|bucks)",
    re.IGNORECASE,
)


def write_performance(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, period = context.stock, resolve_period(context, draft, DEFAULT_PERIOD_TEXT)
    funds = [] if stock.symbol == MARKET_SYMBOL else context.load_stocks([MARKET_SYMBOL])
    histories = load_period_histories([stock, *funds], period)
    history = histories.pop(stock.id, None)
    if history is None:
        write_missing_prices(draft, stock, period)
        return

    label = describe_covered_period(draft, period, history.dates[0].item())
    chart = draft.add_card(build_move_chart(stock, history))
    end_price = chart.cite_figure(figures.build_price("Price", history.closes[-1]))
    change = figures.build_change("Change", _compute_change(history))
    chart.add_figures(change)
    _write_requested_detail(context, draft, history)
    card = add_figures_card(draft, stock, _CARD_TITLE)
    start_price = card.cite_figure(figures.build_price("Starting price", history.closes[0]))
    is_ongoing = period.end >= stock.quote.trading_date and not period.is_single_day
    movement = describe_change(chart, change, is_ongoing=is_ongoing)
    subject = "The stock" if stock.name in draft.text else stock.name
    draft.add_sentence(f"{subject} {movement} {label}, from {start_price} to {end_price}.")
    for market_history in histories.values():
        _write_market_comparison(draft, stock, history, market_history)
    if not period.is_single_day:
        _write_peak(draft, stock, history)
    draft.follow_ups.append("What drove that?")


def _compute_change(history: PriceHistory) -> float:
    return compute_distance(history.closes[-1], history.closes[0])


def _write_requested_detail(
    context: AnswerContext, draft: AnswerDraft, history: PriceHistory
) -> None:
    stock, question = context.stock, context.question
    card = add_figures_card(draft, stock, _CARD_TITLE)
    if match := _AMOUNT_PATTERN.search(question.text):
        digits, unit = match[1] or match[3], match[2] or match[4] or ""
        amount = int(digits.replace(",", "")) * (1000 if unit.lower() == "k" else 1)
        final_amount = amount * history.closes[-1] / history.closes[0]
        invested = card.cite_figure(figures.build_whole_dollars("Invested", amount))
        value = card.cite_figure(figures.build_whole_dollars("Final value", final_amount))
        draft.add_sentence(
            f"{invested} in {stock.name} would have become {value}, not counting dividends."
        )
    elif question.matches_pattern("(best|worst) days?"):
        returns = compute_returns(history.closes) * 100
        for adjective, index in (("Best", returns.argmax()), ("Worst", returns.argmin())):
            change = card.cite_figure(figures.build_change(f"{adjective} day", returns[index]))
            day = draft.format_date(history.dates[index + 1].item())
            draft.add_sentence(f"The {adjective.lower()} day was {day}, at {change}.")
    elif question.has_term("drawdown") or question.matches_pattern("peak|highs?|top"):
        _write_peak(draft, stock, history)


def _write_market_comparison(
    draft: AnswerDraft, stock: Stock, history: PriceHistory, market_history: PriceHistory
) -> None:
    market_history = market_history[int(market_history.dates.searchsorted(history.dates[0])) :]
    if len(market_history) < 2 or (market_history.dates[[0, -1]] != history.dates[[0, -1]]).any():
        return
    market_change = _compute_change(market_history)
    lead = _compute_change(history) - market_change
    relation = "ahead of" if lead > 0 else "behind"
    if abs(lead) < IN_LINE_POINTS:
        relation = "in line with"
    card = add_figures_card(draft, stock, _CARD_TITLE)
    movement = describe_change(card, figures.build_change("S&P 500", market_change))
    draft.add_sentence(f"That is {relation} the wider market: the S&P 500 {movement}.")


def _write_peak(draft: AnswerDraft, stock: Stock, history: PriceHistory) -> None:
    peak_index = int(history.closes.argmax())
    peak = history.closes[peak_index]
    from_peak = figures.build_change("From the peak", compute_distance(history.closes[-1], peak))
    if from_peak.tone == "neutral":
        draft.add_sentence("It finished at its highest close of that stretch.")
    elif peak_index == 0:
        draft.add_sentence("It never closed above its starting price in that stretch.")
    else:
        card = add_figures_card(draft, stock, _CARD_TITLE)
        peak_price = card.cite_figure(figures.build_price("Highest close", peak))
        verb = "are" if history.last_date == stock.quote.trading_date else "ended"
        draft.add_sentence(
            f"The shares {verb} {card.cite_magnitude(from_peak)} below their peak close of "
            f"{peak_price}, reached {draft.describe_day(history.dates[peak_index].item())}."
        )
