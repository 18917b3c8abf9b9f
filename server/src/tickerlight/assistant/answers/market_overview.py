"""The indexes, the sectors and the share of stocks that rose."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import func, select

from tickerlight.assistant.answers.market_hours import write_market_hours
from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.charts import build_move_chart, load_period_histories
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.stocks import Provenance
from tickerlight.assistant.drafting.trading_periods import (
    describe_covered_period,
    describe_period,
    resolve_period,
)
from tickerlight.assistant.drafting.wording import (
    compute_distance,
    describe_change,
    describe_direction,
    describe_direction_verdict,
)
from tickerlight.assistant.understanding.directions import find_direction
from tickerlight.assistant.understanding.indexes import INDEX_NAMES, find_index_symbols
from tickerlight.assistant.understanding.periods import Period
from tickerlight.core.formatting import join_words
from tickerlight.market.attribution import MARKET_SYMBOL
from tickerlight.market.models import Quote, Sector, Security
from tickerlight.market.sector_returns import load_sector_returns
from tickerlight.screener.interpretation import interpret_screen
from tickerlight.screener.metrics.industries import INDUSTRIES
from tickerlight.screener.schemas import MAX_QUERY_LENGTH, ScreenDefinition
from tickerlight.threads.cards import BarsCard, FiguresCard

# A move is broad if this share of the stocks that changed went the same way.
BROAD_MOVE_FRACTION = 0.65
MIN_BREADTH_STOCK_COUNT = 10
_HOURS_PATTERN = r"(is|are) .*(open|closed)|(when|what time) .*(open|close)s?|hours|holiday"
_WEAKEST_PATTERN = "weak|weakest|worst|lagging|laggards?|losing|losers?|hardest"
_SECTOR_PATTERN = "sectors?|industries|rotation|parts? of|money flowing"


def write_market_overview(context: AnswerContext, draft: AnswerDraft) -> None:
    question = context.question
    if question.matches_pattern(_HOURS_PATTERN):
        write_market_hours(context, draft)
        return
    period = resolve_period(context, draft)
    # The largest company's quote dates the cards that cover many stocks.
    if stocks := context.load_stocks(item.symbol for item in context.directory.companies[:1]):
        provenance, sectors = stocks[0].get_provenance(), _find_sectors(draft, question.text)
        if sectors or question.matches_pattern(_SECTOR_PATTERN):
            _write_sectors(context, draft, period, provenance, sectors)
            write_index(context, draft, period)
        else:
            write_index(context, draft, period)
            _write_sectors(context, draft, period, provenance, sectors)
            _write_breadth(context, draft, period, provenance)
    if not draft.data_cards:
        draft.add_caveat(f"I don’t have market prices {describe_period(draft, period)}.")
    elif question.matches_pattern("why|how come|news|drove|driving|moving|caused"):
        draft.add_caveat("I can see what moved, but I have no economy-wide news to say why.")
    draft.follow_ups += ["Top gainers today", "Biggest losers today"]


def write_index(context: AnswerContext, draft: AnswerDraft, period: Period) -> None:
    """Describe the index that the question names, or else the S&P 500."""
    symbols = [*find_index_symbols(context.question), MARKET_SYMBOL]
    fund = next(iter(context.load_stocks(symbols)), None)
    history = load_period_histories([fund], period).get(fund.id) if fund else None
    if fund is None or history is None:
        return
    if fund.symbol != symbols[0]:
        draft.add_caveat(f"I don’t have prices for the {draft.add_label(INDEX_NAMES[symbols[0]])}.")
    label = describe_covered_period(draft, period, history.dates[0].item())
    card = draft.add_card(build_move_chart(fund, history))
    change = figures.build_change("Change", compute_distance(history.closes[-1], history.closes[0]))
    card.add_figures(figures.build_price("Price", history.closes[-1]), change)
    is_ongoing = history.last_date == draft.current_date and not fund.quote.is_close
    opening = "" if draft.sentences else describe_direction_verdict(context, change)
    is_contrary = find_direction(context.question.text) * (change.value or 0) < 0
    if is_contrary and not draft.sentences and context.question.matches_pattern("why|how come"):
        opening = "Actually, "
    draft.add_sentence(
        f"{opening}{'the' if opening else 'The'} {draft.add_label(INDEX_NAMES[fund.symbol])} "
        f"{describe_change(card, change, is_ongoing=is_ongoing)} {label}, "
        f"going by {fund.symbol}, a fund that tracks it."
    )


def _find_sectors(draft: AnswerDraft, text: str) -> list[Sector]:
    """Return the sectors that `text` names, in the screener's vocabulary: "tech", "banks"."""
    sectors = []
    for item in interpret_screen(ScreenDefinition(query=text[:MAX_QUERY_LENGTH])).filters:
        names = [str(name) for name in item.value] if isinstance(item.value, list) else []
        if item.metric == "sector":
            sectors += [Sector(name) for name in names]
        elif item.metric == "industry":
            draft.add_caveat(
                "I track whole sectors, not single industries, so here is the closest."
            )
            sectors += [INDUSTRIES[name].sector for name in names]
    return list(dict.fromkeys(sectors))


def _compute_sector_changes(context: AnswerContext, period: Period) -> dict[Sector, float]:
    """Return each sector's compounded average daily return in percent, highest first."""
    growth: defaultdict[Sector, float] = defaultdict(lambda: 1.0)
    rows = load_sector_returns(context.session, list(Sector), period.start, period.end)
    for sector, _, return_sum, stock_count in rows:
        growth[sector] *= 1 + return_sum / stock_count
    ranked = sorted(growth, key=growth.__getitem__, reverse=True)
    return {sector: (growth[sector] - 1) * 100 for sector in ranked}


def _write_sectors(
    context: AnswerContext,
    draft: AnswerDraft,
    period: Period,
    provenance: Provenance,
    requested_sectors: Sequence[Sector],
) -> None:
    changes = _compute_sector_changes(context, period)
    bars = {sector: figures.build_change(sector.value, value) for sector, value in changes.items()}
    if len(bars) < 2:
        return
    best, *_, worst = bars.values()
    card = draft.add_card(
        BarsCard(title="Average stock by sector", figures=list(bars.values()), **provenance)
    )
    label = describe_period(draft, period)
    if known_sectors := [sector for sector in requested_sectors if sector in bars]:
        moves = [f"in the {key} sector {describe_change(card, bars[key])}" for key in known_sectors]
        draft.add_sentence(f"The average stock {join_words(moves)} {label}.")
    extremes = [(best, "strongest"), (worst, "weakest")]
    if context.question.matches_pattern(_WEAKEST_PATTERN):
        extremes.reverse()
    (first, first_rank), (second, second_rank) = extremes
    suffix = "" if label in draft.text else f" {label}"
    draft.add_sentence(
        f"{first.label} was the {first_rank} sector{suffix}, {describe_direction(card, first)} on "
        f"average, and {second.label} the {second_rank}, {describe_direction(card, second)}."
    )


def _write_breadth(
    context: AnswerContext, draft: AnswerDraft, period: Period, provenance: Provenance
) -> None:
    if not period.start == period.end == context.dates.latest_trading_date:
        return
    rising_count, falling_count = context.session.execute(
        select(
            func.count().filter(Quote.price > Quote.previous_close),
            func.count().filter(Quote.price < Quote.previous_close),
        )
        .join_from(Quote, Security)
        .where(Quote.trading_date == period.end, ~Security.is_etf)
    ).one()
    if rising_count + falling_count < MIN_BREADTH_STOCK_COUNT:
        return
    card = draft.add_card(FiguresCard(title="Risers and fallers", figures=[], **provenance))
    rising = card.cite_figure(figures.build_count("Stocks up", rising_count))
    falling = card.cite_figure(figures.build_count("Stocks down", falling_count))
    verdict = "It was a mixed day"
    if max(rising_count, falling_count) > BROAD_MOVE_FRACTION * (rising_count + falling_count):
        verdict = f"The {'gains' if rising_count > falling_count else 'losses'} were widespread"
    draft.add_sentence(f"{verdict}: of the stocks I cover, {rising} rose and {falling} fell.")
