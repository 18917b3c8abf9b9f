"""How a stock did over a period."""

from tickerlight.assistant.answers.performance_details import write_peak, write_requested_detail
from tickerlight.assistant.answers.period_statistics import CARD_TITLE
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
    describe_direction_verdict,
)
from tickerlight.assistant.understanding.amounts import find_invested_amount
from tickerlight.assistant.understanding.period_parsing import parse_period
from tickerlight.assistant.understanding.periods import DEFAULT_PERIOD_TEXT, Period
from tickerlight.market.attribution import MARKET_SYMBOL
from tickerlight.market.calendar import get_calendar
from tickerlight.market.earnings import get_reaction_date
from tickerlight.market.history import PriceHistory

# A return within this many points of the market's is in line with it.
IN_LINE_POINTS = 0.5
SINCE_EARNINGS_PATTERN = r"since (\w+ ){0,3}(earnings|report|reported)"


def write_performance(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, period = context.stock, _select_period(context, draft)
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
    write_requested_detail(context, draft, history, label)
    card = add_figures_card(draft, stock, CARD_TITLE)
    start_price = card.cite_figure(figures.build_price("Starting price", history.closes[0]))
    is_finished = period.is_single_day or period.label.startswith("in ")
    is_ongoing = period.end >= stock.quote.trading_date and not is_finished
    movement = describe_change(chart, change, is_ongoing=is_ongoing)
    subject = "The stock" if stock.name in draft.text else stock.name
    verdict = "" if draft.sentences else describe_direction_verdict(context, change)
    draft.add_sentence(f"{verdict}{subject} {movement} {label}, from {start_price} to {end_price}.")
    for market_history in histories.values():
        _write_market_comparison(draft, stock, history, market_history)
    if not period.is_single_day and len(draft.sentences) - len(draft.caveats) < 3:
        write_peak(draft, stock, history)
    draft.follow_ups.append("What drove that?")


def _select_period(context: AnswerContext, draft: AnswerDraft) -> Period:
    """Money invested "in 2022" is followed from then until now, not only through 2022."""
    period_text = context.question.period_text or ""
    stock, question = context.stock, context.question
    if not period_text and question.matches_pattern("ever|all[ -]time|in (its )?history|on record"):
        return parse_period(f"since {stock.full_history.dates[0]}", context.dates)
    if question.matches_pattern(SINCE_EARNINGS_PATTERN) and (
        report := stock.earnings.missing_result or stock.earnings.last_result
    ):
        base_date = get_calendar().add_trading_days(get_reaction_date(report), -1)
        return parse_period(f"since {base_date}", context.dates)
    is_range = period_text.startswith(("since", "from", "between"))
    if find_invested_amount(context.question.text) and not is_range:
        period = context.get_period()
        if period.end < context.dates.latest_trading_date:
            return parse_period(f"since {period.start.isoformat()}", context.dates)
    return resolve_period(context, draft, DEFAULT_PERIOD_TEXT)


def _compute_change(history: PriceHistory) -> float:
    return compute_distance(history.closes[-1], history.closes[0])


def _write_market_comparison(
    draft: AnswerDraft, stock: Stock, history: PriceHistory, market_history: PriceHistory
) -> None:
    market_history = market_history[int(market_history.dates.searchsorted(history.dates[0])) :]
    if len(market_history) < 2 or (market_history.dates[[0, -1]] != history.dates[[0, -1]]).any():
        return
    market_change = _compute_change(market_history)
    lead = _compute_change(history) - market_change
    relation = "beats" if lead > 0 else "trails"
    if abs(lead) < IN_LINE_POINTS:
        relation = "is in line with"
    card = add_figures_card(draft, stock, CARD_TITLE)
    movement = describe_change(card, figures.build_change("S&P 500", market_change))
    draft.add_sentence(f"That {relation} the wider market, where the S&P 500 {movement}.")
