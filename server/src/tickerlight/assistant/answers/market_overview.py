"""The indexes, the sectors and the market's hours."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import func, select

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
)
from tickerlight.assistant.understanding.indexes import INDEX_NAMES, find_index_symbols
from tickerlight.assistant.understanding.periods import Period
from tickerlight.core.formatting import format_eastern_time, join_words
from tickerlight.market.attribution import MARKET_SYMBOL
from tickerlight.market.calendar import MarketState, get_calendar
from tickerlight.market.models import Quote, Sector, Security
from tickerlight.market.sector_returns import load_sector_returns
from tickerlight.screener.interpretation import interpret_screen
from tickerlight.screener.metrics.industries import INDUSTRIES
from tickerlight.screener.schemas import MAX_QUERY_LENGTH, ScreenDefinition
from tickerlight.threads.cards import BarsCard, Figure, FiguresCard

# A move is broad if this share of the stocks that changed went the same way.
BROAD_MOVE_FRACTION = 0.65
_HOURS_PATTERN = r"(is|are) .*(open|closed)|(when|what time) .*(open|close)s?|hours|holiday"
_SECTOR_PATTERN = "sectors?|industries|rotation|parts? of|money flowing"


def write_market_overview(context: AnswerContext, draft: AnswerDraft) -> None:
    question = context.question
    if question.matches_pattern(_HOURS_PATTERN):
        _write_hours(context, draft)
        return
    largest_stocks = context.load_stocks(item.symbol for item in context.directory.companies[:1])
    period = resolve_period(context, draft)
    for stock in largest_stocks:
        sectors = _find_sectors(question.text)
        if sectors or question.matches_pattern(_SECTOR_PATTERN):
            _write_sectors(context, draft, period, stock.get_provenance(), sectors)
            write_index(context, draft, period)
        else:
            write_index(context, draft, period)
            _write_sectors(context, draft, period, stock.get_provenance(), sectors)
            _write_breadth(context, draft, period, stock.get_provenance())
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
    draft.add_sentence(
        f"The {draft.add_label(INDEX_NAMES[fund.symbol])} "
        f"{describe_change(card, change, is_ongoing=is_ongoing)} {label}, "
        f"going by {fund.symbol}, a fund that tracks it."
    )


def _write_hours(context: AnswerContext, draft: AnswerDraft) -> None:
    calendar, now = get_calendar(), context.now
    is_open = calendar.get_state(now) is MarketState.OPEN
    instant = calendar.get_next_close_time(now) if is_open else calendar.get_next_open_time(now)
    state, event = ("open", "closes") if is_open else ("closed", "opens")
    card = draft.add_card(
        FiguresCard(title="Market hours", source="Exchange calendar", as_of=now, figures=[])
    )
    card.add_figures(Figure(label="Now", text=state.capitalize()))
    time = card.cite_figure(Figure(label=event.capitalize(), text=format_eastern_time(instant)))
    draft.add_sentence(f"The U.S. stock market is {state} for regular trading right now.")
    draft.add_sentence(f"It next {event} on {time}.")


def _find_sectors(text: str) -> list[Sector]:
    """Return the sectors that `text` names, in the screener's vocabulary: "tech", "banks"."""
    sectors = []
    for item in interpret_screen(ScreenDefinition(query=text[:MAX_QUERY_LENGTH])).filters:
        names = [str(name) for name in item.value] if isinstance(item.value, list) else []
        if item.metric == "sector":
            sectors += [Sector(name) for name in names]
        elif item.metric == "industry":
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
    asked_sectors: Sequence[Sector],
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
    if asked := [sector for sector in asked_sectors if sector in bars]:
        moves = [f"in the {key} sector {describe_change(card, bars[key])}" for key in asked]
        draft.add_sentence(f"The average stock {join_words(moves)} {label}.")
    suffix = "" if draft.sentences else f" {label}"
    lead = "was the strongest sector" if best.tone == "gain" else "held up best of the sectors"
    draft.add_sentence(
        f"{best.label} {lead}{suffix}, {describe_direction(card, best)} on average, "
        f"while {worst.label} was the weakest, {describe_direction(card, worst)}."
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
    card = draft.add_card(FiguresCard(title="Risers and fallers", figures=[], **provenance))
    rising = card.cite_figure(figures.build_count("Stocks up", rising_count))
    falling = card.cite_figure(figures.build_count("Stocks down", falling_count))
    verdict = "It was a mixed day"
    if max(rising_count, falling_count) > BROAD_MOVE_FRACTION * (rising_count + falling_count):
        verdict = f"The {'gains' if rising_count > falling_count else 'losses'} were widespread"
    draft.add_sentence(f"{verdict}: of the stocks I cover, {rising} rose and {falling} fell.")
