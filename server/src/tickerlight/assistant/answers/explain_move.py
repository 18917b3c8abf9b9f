"""Why a stock moved: its market, sector and company parts, and the news that coincided."""

from tickerlight.assistant.answers.earnings import add_earnings_card, describe_result
from tickerlight.assistant.answers.news import add_headlines_card, find_quotable_headline
from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.charts import (
    build_move_chart,
    load_period_histories,
)
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.drafting.suggestions import format_subject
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
from tickerlight.assistant.understanding.directions import find_direction
from tickerlight.assistant.understanding.periods import Period, parse_period
from tickerlight.core.formatting import format_date
from tickerlight.market.attribution import MARKET_SYMBOL, MoveAttribution, MoveDriver
from tickerlight.market.benchmarks import compute_returns
from tickerlight.market.history import PriceHistory
from tickerlight.news.move_reasons import MoveExplanation, explain_moves
from tickerlight.news.move_wording import FLAT_MOVE_PERCENT, SECTOR_STOCK_NAMES
from tickerlight.threads.cards import BarsCard

# The smallest move over a week or a month, in percent, that a question can be taken to mean.
MIN_NOTICEABLE_MOVE_PERCENT = 2
# Over more trading days than this, the biggest day says more than the latest news does.
MAX_SHORT_MOVE_DAY_COUNT = 25


def write_move_explanation(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, period = context.stock, _select_period(context, draft)
    explanation = explain_moves(context.session, [stock.id], period.start, period.end).get(stock.id)
    if explanation is None:
        write_missing_prices(draft, stock, period)
        return
    move = explanation.attribution
    history = load_period_histories([stock], period)[stock.id]
    label = describe_covered_period(draft, period, history.dates[0].item())
    chart = draft.add_card(build_move_chart(stock, history))
    change = figures.build_change("Change", move.change_pct)
    chart.add_figures(figures.build_price("Price", move.end_price), change)

    is_ongoing = move.end_date == stock.quote.trading_date and not stock.quote.is_close
    movement = describe_change(chart, change, is_ongoing=is_ongoing and not stock.quote.stale)
    is_contrary = find_direction(context.question.text) * move.change_pct < 0
    subject = f"Actually, {stock.name}" if is_contrary else stock.name
    if stock.symbol == MARKET_SYMBOL:
        draft.add_sentence(f"{subject} {movement} {label}.")
        draft.add_sentence("It tracks the S&P 500, so its move is simply that of the whole market.")
        draft.follow_ups.append("How are the sectors doing?")
        return
    draft.add_sentence(f"{subject} {movement} {label}{describe_driver(move)}.")
    _write_parts(draft, stock, move)
    _write_unusualness(draft, stock, move, is_ongoing=is_ongoing)
    if len(history) > MAX_SHORT_MOVE_DAY_COUNT:
        _write_biggest_day(context, draft, history)
    else:
        _write_events(draft, stock, explanation)


def describe_driver(move: MoveAttribution) -> str:
    """Return a clause, with its leading comma, that names the largest part of `move`."""
    if abs(move.change_pct) < FLAT_MOVE_PERCENT:
        return ", so there is little to explain"
    if move.market_change_pct is None:
        return ""
    if move.driver is MoveDriver.MARKET:
        return ", mostly along with the whole market"
    if move.driver is MoveDriver.SECTOR and move.sector:
        peers = SECTOR_STOCK_NAMES[move.sector]
        if (move.sector_change_pct or 0) * move.change_pct > 0:
            return f", mostly along with other {peers}"
        return f", as {peers} {'outpaced' if move.change_pct > 0 else 'lagged'} the market"
    return ", mostly for reasons of its own"


def _select_period(context: AnswerContext, draft: AnswerDraft) -> Period:
    """Without a named period, prefer the shortest one that moved the way the question says."""
    stock, period = context.stock, resolve_period(context, draft)
    direction = find_direction(context.question.text)
    if context.question.period_text or direction * (stock.quote.change_pct or 0) >= 0:
        return period
    for period_text in ("past week", "past month"):
        longer_period = parse_period(period_text, context.dates)
        history = load_period_histories([stock], longer_period).get(stock.id)
        change = compute_distance(history.closes[-1], history.closes[0]) if history else 0
        if direction * change >= MIN_NOTICEABLE_MOVE_PERCENT:
            verb, day = "fell" if direction > 0 else "rose", draft.describe_day(period.end)
            draft.add_caveat(f"The stock {verb} {day}, so I looked further back.")
            return longer_period
    return period


def _write_parts(draft: AnswerDraft, stock: Stock, move: MoveAttribution) -> None:
    if move.market_change_pct is None:
        draft.add_caveat("I have no market prices for that time, so I can’t split the move up.")
        return
    market_part, sector_part, company_part = move.round_parts()
    provenance = stock.get_provenance()
    card = draft.add_card(BarsCard(title="What drove the move", figures=[], **provenance))
    market = card.cite_figure(figures.build_change("Whole market", market_part))
    shared_parts = f"the market’s pull on it accounts for {market}"
    if move.sector and move.sector_change_pct is not None:
        peers = SECTOR_STOCK_NAMES[move.sector]
        sector = card.cite_figure(figures.build_change(peers.capitalize(), sector_part))
        shared_parts += f" and other {peers} for {sector}" if sector_part else ""
    own = card.cite_figure(figures.build_change(f"{stock.symbol} itself", company_part))
    draft.add_sentence(f"By my estimate {shared_parts}, which leaves {own} as its own move.")


def _write_unusualness(
    draft: AnswerDraft, stock: Stock, move: MoveAttribution, *, is_ongoing: bool
) -> None:
    if move.typical_company_part is None:
        draft.add_caveat("There isn’t enough history to say whether that is unusual for it.")
        return
    size = "unusually large" if move.is_company_part_unusual else "within the normal range"
    sentence = f"That is {size} for this stock"
    conjunction = "and" if move.is_volume_unusual == move.is_company_part_unusual else "but"
    if move.is_volume_unusual:
        ratio = figures.build_number("Volume against usual", move.relative_volume, unit="×")
        card = add_figures_card(draft, stock, "trading")
        card.add_figures(ratio, figures.build_percent("Typical move", move.typical_change_pct))
        volume = card.cite_figure(ratio)
        sentence += f", {conjunction} trading was heavy, at {volume} the usual number of shares"
    elif move.relative_volume is not None:
        volume = "hasn’t been heavy so far" if is_ongoing else "wasn’t unusually heavy"
        sentence += f", {conjunction} trading {volume}"
    draft.add_sentence(f"{sentence}.")


def _write_biggest_day(context: AnswerContext, draft: AnswerDraft, history: PriceHistory) -> None:
    stock, returns = context.stock, compute_returns(history.closes) * 100
    has_risen = history.closes[-1] > history.closes[0]
    index = int(returns.argmax() if has_risen else returns.argmin())
    day, adjective = history.dates[index + 1].item(), "best" if has_risen else "worst"
    change = figures.build_change(f"{adjective.capitalize()} day", returns[index])
    movement = describe_change(add_figures_card(draft, stock, "trading"), change)
    draft.add_sentence(f"Its {adjective} day was {draft.format_date(day)}, when it {movement}.")
    _write_events(draft, stock, explain_moves(context.session, [stock.id], day, day)[stock.id])
    subject = format_subject(context, stock.symbol)
    draft.follow_ups.append(f"Why did {subject} move on {format_date(day, with_year=True)}?")


def _write_events(draft: AnswerDraft, stock: Stock, explanation: MoveExplanation) -> None:
    move, report, headlines = explanation.attribution, explanation.earnings, explanation.headlines
    if report:
        result = describe_result(add_earnings_card(draft, stock, [report]), report)
        opening = "The move followed" if move.start_date == move.end_date else "The period included"
        day = draft.describe_day(report.report_date)
        draft.add_sentence(f"{opening} its earnings report {day}: {result}.")
    if headlines:
        card = add_headlines_card(draft, stock, headlines)
        news = card.cite_text("The headlines from that time are below")
        if headline := find_quotable_headline(headlines):
            news = card.cite_text(f"One headline at the time read “{headline.text}”")
        draft.add_sentence(f"{news}, though timing alone doesn’t prove a cause.")
    if not report and not headlines and not stock.company.is_etf:
        draft.add_sentence("No company news found for that time.")
