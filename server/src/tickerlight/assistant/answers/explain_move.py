"""Why a stock moved: the move, its parts, and the earnings and headlines that coincided."""

from tickerlight.assistant.answers.earnings_cards import add_earnings_card, describe_result
from tickerlight.assistant.answers.move_parts import describe_driver, write_company_part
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
    write_price_gap,
)
from tickerlight.assistant.drafting.wording import (
    add_figures_card,
    compute_distance,
    describe_change,
    get_subject,
)
from tickerlight.assistant.understanding.directions import find_direction
from tickerlight.assistant.understanding.period_parsing import parse_period
from tickerlight.assistant.understanding.periods import Period
from tickerlight.core.formatting import format_date
from tickerlight.market.attribution import MARKET_SYMBOL, MoveDriver
from tickerlight.market.benchmarks import compute_returns
from tickerlight.market.history import PriceHistory
from tickerlight.news.move_reasons import MoveExplanation, explain_moves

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
    subject = f"Actually, {stock.name}" if is_contrary else get_subject(draft, stock)
    if stock.symbol == MARKET_SYMBOL:
        draft.add_sentence(f"{subject} {movement} {label}.")
        draft.add_sentence("It tracks the S&P 500, so its move is simply that of the whole market.")
        draft.follow_ups.append("How are the sectors doing?")
        return
    draft.add_sentence(f"{subject} {movement} {label}{describe_driver(move)}.")
    if period.is_single_day:
        write_price_gap(draft, stock, history)
    if len(history) > MAX_SHORT_MOVE_DAY_COUNT:
        write_company_part(draft, stock, move)
        _write_biggest_day(context, draft, history)
    else:
        _write_report(draft, stock, explanation)
        write_company_part(draft, stock, move)
        _write_headlines(draft, stock, explanation)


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
            draft.add_caveat(f"{stock.name} actually {verb} {day}, so I looked further back.")
            return longer_period
    return period


def _write_biggest_day(context: AnswerContext, draft: AnswerDraft, history: PriceHistory) -> None:
    stock, returns = context.stock, compute_returns(history.closes) * 100
    has_risen = history.closes[-1] > history.closes[0]
    index = int(returns.argmax() if has_risen else returns.argmin())
    day, adjective = history.dates[index + 1].item(), "best" if has_risen else "worst"
    change = figures.build_change(f"{adjective.capitalize()} day", returns[index])
    movement = describe_change(add_figures_card(draft, stock, "trading"), change)
    draft.add_sentence(f"Its {adjective} day was {draft.format_date(day)}, when it {movement}.")
    explanation = explain_moves(context.session, [stock.id], day, day)[stock.id]
    _write_report(draft, stock, explanation)
    _write_headlines(draft, stock, explanation)
    subject = format_subject(context, stock.symbol)
    draft.follow_ups.append(f"Why did {subject} move on {format_date(day, with_year=True)}?")


def _write_report(draft: AnswerDraft, stock: Stock, explanation: MoveExplanation) -> None:
    move, report = explanation.attribution, explanation.earnings
    if report:
        result = describe_result(add_earnings_card(draft, stock, [report]), report)
        opening = "The move followed" if move.start_date == move.end_date else "The period included"
        day = draft.describe_day(report.report_date)
        draft.add_sentence(f"{opening} its earnings report {day}: {result}.")


def _write_headlines(draft: AnswerDraft, stock: Stock, explanation: MoveExplanation) -> None:
    move, headlines = explanation.attribution, explanation.headlines
    if not headlines:
        if not explanation.earnings and not stock.company.is_etf:
            draft.add_sentence("No company news found for that time.")
        return
    card = add_headlines_card(draft, stock, headlines)
    # Quoting a headline beside a market-wide move would suggest a cause that the data contradicts.
    is_company_move = move.driver is MoveDriver.COMPANY or move.is_company_part_unusual
    news = "Its headlines from that time are below"
    if is_company_move and (headline := find_quotable_headline(headlines)):
        news = f"One headline at the time read “{headline.text}”"
    draft.add_sentence(f"{card.cite_text(news)}, though timing alone doesn’t prove a cause.")
