"""Momentum and volatility, and the choice of the technical aspects that a question asks for."""

from dataclasses import replace

from sqlalchemy import select

from tickerlight.assistant.answers import trend
from tickerlight.assistant.answers.moving_averages import write_moving_averages
from tickerlight.assistant.answers.price_ranges import write_year_range
from tickerlight.assistant.answers.quote import write_price
from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.trading_periods import (
    describe_tense,
    find_past_period,
    write_unsupported_period,
)
from tickerlight.assistant.drafting.wording import (
    Writer,
    add_figures_card,
    describe_verdict,
    get_subject,
    select_writers,
)
from tickerlight.market.attribution import MARKET_SYMBOL, attribute_moves
from tickerlight.market.indicators import (
    MIN_CANDLE_COUNT,
    RSI_OVERBOUGHT,
    RSI_OVERSOLD,
    compute_macd,
)
from tickerlight.screener.models import METRIC_COLUMNS, StockMetrics

# An RSI within this many points of a limit is close to it.
RSI_MARGIN = 7
RECENT_CROSS_DAY_COUNT = 10


def write_technicals(context: AnswerContext, draft: AnswerDraft) -> None:
    writers = select_writers(context.question.terms, _WRITERS) or [_write_overview]
    if set(writers) <= {_write_rsi, _write_macd, write_moving_averages}:
        context = _apply_past_period(context)
    stock = context.stock
    if len(stock.history) < MIN_CANDLE_COUNT:
        card = add_figures_card(draft, stock, "price history")
        stored = card.cite_figure(figures.build_count("Trading days stored", len(stock.history)))
        needed = card.cite_figure(figures.build_count("Trading days needed", MIN_CANDLE_COUNT))
        draft.add_caveat(
            f"Not enough history: indicators need {needed} trading days of prices, "
            f"and I have only {stored} for {stock.name}."
        )
        write_price(context, draft, stock.history)
        return
    if stock.last_date is None:
        write_unsupported_period(context, draft)
    if _write_rsi in writers and context.question.matches_pattern("highest|lowest|when|last time"):
        draft.add_caveat("I can give the RSI of one day, but I can’t search its history.")
    for write_aspect in writers:
        write_aspect(context, draft)


def _apply_past_period(context: AnswerContext) -> AnswerContext:
    """Return `context` with its stock as of the end of the question's period, if that is past."""
    period = find_past_period(context)
    if period and (past_stock := context.stock.load_as_of(period.end)):
        context = replace(context)
        context.stocks = [past_stock]
    return context


def write_volatility(context: AnswerContext, draft: AnswerDraft) -> None:
    stock = context.stock
    funds = [] if stock.symbol == MARKET_SYMBOL else context.load_stocks([MARKET_SYMBOL])
    moves = attribute_moves(context.session, [item.id for item in (stock, *funds)])
    typical_changes = {key: move.typical_change_pct for key, move in moves.items()}
    typical_change = typical_changes.pop(stock.id, None)
    if typical_change is None:
        return
    card = add_figures_card(draft, stock, trend.CARD_TITLE)
    size = card.cite_figure(figures.build_percent("Typical daily move", typical_change))
    subject = get_subject(draft, stock)
    sentence = f"On a typical day {subject} moves about {size} up or down"
    for market_change in filter(None, typical_changes.values()):
        market_size = card.cite_figure(figures.build_percent("S&P 500 daily move", market_change))
        sentence += f", against {market_size} for the market as a whole"
    draft.add_sentence(f"{sentence}.")


def _write_risk(context: AnswerContext, draft: AnswerDraft) -> None:
    write_volatility(context, draft)
    write_year_range(context, draft)


def _write_beta(context: AnswerContext, draft: AnswerDraft) -> None:
    stock = context.stock
    beta = context.session.scalar(
        select(METRIC_COLUMNS["beta"]).where(StockMetrics.security_id == stock.id)
    )
    if beta is None:
        draft.add_caveat(f"I don’t have a beta for {stock.name}.")
    else:
        card = add_figures_card(draft, stock, trend.CARD_TITLE)
        value = card.cite_figure(figures.build_number("Beta", beta, decimals=2))
        market_value = card.cite_figure(figures.build_number("Market beta", 1, decimals=2))
        draft.add_sentence(
            f"{stock.possessive_name} beta is {value} against the market’s {market_value}, so it "
            f"tends to follow market swings {'more' if beta > 1 else 'less'} strongly than average."
        )
    write_volatility(context, draft)


def _write_overview(context: AnswerContext, draft: AnswerDraft) -> None:
    trend.write_trend(context, draft)
    card = add_figures_card(draft, context.stock, trend.CARD_TITLE)
    rsi = context.stock.rsi or 0
    is_improving = compute_macd(context.stock.history.closes).histogram[-1] > 0
    draft.add_sentence(
        f"Momentum (MACD) is {'improving' if is_improving else 'weakening'}, and its RSI, a score "
        "of how one-sided recent trading has been, is "
        f"{card.cite_figure(figures.build_number('RSI', rsi))}: {_describe_rsi(rsi)}."
    )
    trend.write_levels(context, draft)


def _describe_rsi(rsi: float) -> str:
    if rsi < RSI_OVERSOLD:
        return "oversold"
    if rsi > RSI_OVERBOUGHT:
        return "overbought"
    if rsi < RSI_OVERSOLD + RSI_MARGIN:
        return "close to oversold"
    if rsi > RSI_OVERBOUGHT - RSI_MARGIN:
        return "close to overbought"
    return "neither oversold nor overbought"


def _write_rsi(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, rsi = context.stock, context.stock.rsi or 0
    card = add_figures_card(draft, stock, trend.CARD_TITLE)
    value = card.cite_figure(figures.build_number("RSI", rsi))
    state = _describe_rsi(rsi)
    verdict = describe_verdict(context, {key: state == key for key in ("oversold", "overbought")})
    owner, (verb, day) = stock.possessive_name, describe_tense(draft, stock)
    draft.add_sentence(f"{verdict}{owner} RSI {verb} {value}{day}, which is {state}.")
    if not context.is_term_defined and "RSI scores" not in draft.text:
        lower = card.cite_figure(figures.build_count("Oversold below", RSI_OVERSOLD))
        upper = card.cite_figure(figures.build_count("Overbought above", RSI_OVERBOUGHT))
        draft.add_sentence(
            f"RSI scores how one-sided recent trading has been: under {lower} a stock has fallen "
            f"unusually fast (oversold), and over {upper} it has risen unusually fast (overbought)."
        )
    if state in ("oversold", "overbought"):
        draft.add_sentence(f"A stock can stay {state} for weeks, so it doesn’t promise a turn.")


def _write_macd(context: AnswerContext, draft: AnswerDraft) -> None:
    stock = context.stock
    macd = compute_macd(stock.history.closes)
    card = add_figures_card(draft, stock, trend.CARD_TITLE)
    decimals = 2 if abs(macd.histogram[-1]) >= 0.01 else 4
    line = card.cite_figure(figures.build_number("MACD", macd.line[-1], decimals))
    signal = card.cite_figure(figures.build_number("Signal line", macd.signal[-1], decimals))
    is_above = macd.histogram[-1] > 0
    side, state = ("above", "improving") if is_above else ("below", "weakening")
    gloss = "" if context.is_term_defined else ", which compares a fast and a slow price average,"
    verb, day = describe_tense(draft, stock)
    draft.add_sentence(
        f"{stock.possessive_name} momentum {verb} {state}{day}: its MACD{gloss} {verb} {line}, "
        f"{side} its signal line (a smoothed copy of it) at {signal}."
    )
    cross_date = trend.find_last_cross(stock.history, macd.histogram, RECENT_CROSS_DAY_COUNT)
    if cross_date:
        reading = "bullish (positive)" if is_above else "bearish (negative)"
        draft.add_sentence(
            f"It crossed {side} that line {draft.describe_day(cross_date)}, which traders read as "
            f"a {reading} sign, though such crosses often reverse."
        )
    else:
        position, direction = ("above", "up") if macd.line[-1] > 0 else ("below", "down")
        draft.add_sentence(f"MACD {verb} {position} zero, so the recent trend {verb} {direction}.")


_WRITERS: dict[str, Writer] = {
    "rsi": _write_rsi,
    "oversold": _write_rsi,
    "overbought": _write_rsi,
    "macd": _write_macd,
    "momentum": _write_macd,
    "movingAverage": write_moving_averages,
    "goldenCross": trend.write_average_cross,
    "deathCross": trend.write_average_cross,
    "trend": trend.write_trend_in_detail,
    "supportResistance": trend.write_levels,
    "support": trend.write_levels,
    "resistance": trend.write_levels,
    "breakout": trend.write_levels,
    "volatility": _write_risk,
    "atr": _write_risk,
    "beta": _write_beta,
}
