"""What moved in the user's watchlist."""

from collections.abc import Sequence
from datetime import timedelta
from statistics import fmean

from tickerlight.assistant.answers.earnings_record import write_upcoming_reports
from tickerlight.assistant.answers.move_parts import describe_driver
from tickerlight.assistant.answers.news import add_headlines_card
from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.drafting.suggestions import FOLLOW_UP_COUNT, format_symbol
from tickerlight.assistant.drafting.trading_periods import describe_period, resolve_period
from tickerlight.assistant.drafting.wording import compute_distance, describe_change
from tickerlight.assistant.understanding.periods import Period
from tickerlight.assistant.understanding.phrases import spell_count
from tickerlight.core.formatting import join_words
from tickerlight.market.attribution import MoveDriver
from tickerlight.market.history import load_price_histories
from tickerlight.news.move_reasons import explain_moves
from tickerlight.threads.cards import BarsCard, FiguresCard
from tickerlight.watchlist.items import list_watched_securities

SHOWN_STOCK_COUNT = 8
_WORST_PATTERN = "worst|losers?|weakest|(fell|down|dropped|lost) the most"
_BEST_PATTERN = "best|winners?|strongest|gainers?|(up|rose|gained) the most"
_CONTENTS_PATTERN = r"what(['’]?s| is| stocks are) (on|in) my|(what|which)( stocks)? (am|do) i"
_LARGEST_PATTERN = "moved the most|(biggest|top) mover"

# A stock and its change in percent.
Mover = tuple[Stock, float]


def write_watchlist_summary(context: AnswerContext, draft: AnswerDraft) -> None:
    securities = list_watched_securities(context.session, context.user.id)
    stocks = context.load_stocks(security.symbol for security in securities)
    if not stocks:
        draft.add_sentence("Your watchlist is empty.")
        draft.add_sentence("Add a stock or two, and I’ll tell you what moved and why.")
        largest = context.directory.stocks[:FOLLOW_UP_COUNT]
        draft.follow_ups += [
            f"Add {format_symbol(item.symbol)} to my watchlist" for item in largest
        ]
        return
    if context.question.has_term("earnings", "earningsDate") or context.question.matches_pattern(
        "reports? (next|soon)"
    ):
        write_upcoming_reports(context, draft, stocks)
        return
    if context.question.matches_pattern(_CONTENTS_PATTERN):
        _write_contents(draft, stocks)
    period = resolve_period(context, draft)
    movers = _rank_movers(context, stocks, period)
    if not movers:
        draft.add_caveat(
            f"I don’t have price moves for your stocks {describe_period(draft, period)}."
        )
        return
    asks_for_mover = context.question.matches_pattern(
        f"{_WORST_PATTERN}|{_BEST_PATTERN}|{_LARGEST_PATTERN}"
    )
    if len(movers) > 1 and not asks_for_mover:
        _write_breadth(draft, movers, period)
    _write_extremes(context, draft, movers, period)
    if len(movers) == 1:
        draft.add_sentence("It is the only stock on your watchlist with a move to report.")
    elif asks_for_mover:
        _write_breadth(draft, movers, period)


def _write_contents(draft: AnswerDraft, stocks: Sequence[Stock]) -> None:
    names = [draft.add_label(stock.name) for stock in stocks[:SHOWN_STOCK_COUNT]]
    others = ["the others on your Home tab"] if len(stocks) > SHOWN_STOCK_COUNT else []
    draft.add_sentence(f"You’re watching {join_words([*names, *others])}.")


def _rank_movers(context: AnswerContext, stocks: Sequence[Stock], period: Period) -> list[Mover]:
    """Return the stocks that traded both in `period` and before it, best first."""
    ids = [stock.id for stock in stocks]
    before, after = (
        load_price_histories(context.session, ids, candle_count=1, last_date=day)
        for day in (period.start - timedelta(days=1), period.end)
    )
    movers = [
        (stock, compute_distance(after[stock.id].closes[0], before[stock.id].closes[0]))
        for stock in stocks
        if stock.id in before and after[stock.id].last_date >= period.start
    ]
    return sorted(movers, key=lambda mover: mover[1], reverse=True)


def _write_breadth(draft: AnswerDraft, movers: Sequence[Mover], period: Period) -> None:
    changes = [change for _, change in movers]
    provenance = movers[0][0].get_provenance()
    card = draft.add_card(FiguresCard(title="Your watchlist", figures=[], **provenance))
    rising_count, falling_count = (
        sum(item > 0 for item in changes),
        sum(item < 0 for item in changes),
    )
    card.add_figures(
        figures.build_count("Stocks up", rising_count),
        figures.build_count("Stocks down", falling_count),
    )
    rising, falling = (
        spell_count(count) if count else "none" for count in (rising_count, falling_count)
    )
    outcome = card.cite_numbers(f"Of your stocks, {rising} rose and {falling} fell")
    if len(changes) in (rising_count, falling_count):
        outcome = f"All of your stocks {'rose' if rising_count else 'fell'}"
    average = card.cite_figure(figures.build_change("Average move", fmean(changes)))
    draft.add_sentence(
        f"{outcome} {describe_period(draft, period)}, for an average move of {average}."
    )


def _write_extremes(
    context: AnswerContext, draft: AnswerDraft, movers: Sequence[Mover], period: Period
) -> None:
    half = SHOWN_STOCK_COUNT // 2
    shown = movers if len(movers) <= SHOWN_STOCK_COUNT else [*movers[:half], *movers[-half:]]
    bars = {stock.id: figures.build_change(stock.symbol, change) for stock, change in shown}
    (best, best_change), (worst, worst_change) = movers[0], movers[-1]
    card = draft.add_card(
        BarsCard(title="Best to worst", figures=list(bars.values()), **best.get_provenance())
    )
    extremes = [(best, " did best: it"), (worst, " did worst: it")]
    question = context.question
    if best is worst:
        extremes = [(best, "")]
    elif question.matches_pattern(_WORST_PATTERN) or (
        -worst_change > best_change and not question.matches_pattern(_BEST_PATTERN)
    ):
        extremes.reverse()
    draft.listed_symbols = [stock.symbol for stock, _ in extremes]
    explanations = explain_moves(context.session, {best.id, worst.id}, period.start, period.end)
    period_label = describe_period(draft, period)
    for stock, rank in extremes:
        explanation = explanations[stock.id]
        reason = describe_driver(explanation.attribution)
        if explanation.earnings and period.is_single_day:
            reason = " after its earnings report"
        if explanation.headlines and explanation.attribution.driver is MoveDriver.COMPANY:
            headlines = add_headlines_card(draft, stock, explanation.headlines[:1])
            reason += headlines.cite_text(", and was in the news")
        label = "" if period_label in draft.text else f" {period_label}"
        movement = describe_change(card, bars[stock.id])
        draft.add_sentence(f"{draft.add_label(stock.name)}{rank} {movement}{label}{reason}.")
        period_suffix = f" {period.label}" if question.period_text else ""
        draft.follow_ups.append(f"Why did {format_symbol(stock.symbol)} move{period_suffix}?")
