"""Answers "Is that good?" with a basis for comparison, never with a rating."""

from collections.abc import Callable
from functools import partial
from typing import NamedTuple

from sqlalchemy import select

from tickerlight.assistant.answers.earnings_record import write_record
from tickerlight.assistant.answers.move_parts import write_company_part
from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.trading_periods import resolve_period, write_unsupported_period
from tickerlight.assistant.drafting.wording import add_figures_card
from tickerlight.assistant.intents import Intent
from tickerlight.assistant.understanding.periods import DEFAULT_PERIOD_TEXT
from tickerlight.market.attribution import attribute_moves
from tickerlight.news.move_wording import SECTOR_STOCK_NAMES
from tickerlight.screener.models import METRIC_COLUMNS, StockMetrics
from tickerlight.threads.cards import Figure


class RankedMeasure(NamedTuple):
    name: str
    build_figure: Callable[[str, float], Figure]
    meaning: str


_MARGIN_MEANING = "A higher margin leaves more room for a bad year, so investors count it a plus."
# Each key is both a glossary key and a screener metric.
_MEASURES = {
    "pe": RankedMeasure(
        "P/E",
        figures.build_number,
        "A high P/E needs strong growth to justify it, and a low one can mean doubts about it.",
    ),
    "rsi": RankedMeasure(
        "RSI",
        figures.build_number,
        "RSI is neither good nor bad: it describes the past few weeks, not what comes next.",
    ),
    "dividendYield": RankedMeasure(
        "dividend yield",
        partial(figures.build_percent, decimals=2),
        "A higher yield means more income, but it can also come from a falling share price.",
    ),
    "marketCap": RankedMeasure(
        "market cap",
        partial(figures.build_compact, prefix="$"),
        "Size is neither good nor bad, though bigger companies tend to swing less.",
    ),
    "netMargin": RankedMeasure("profit margin", figures.build_percent, _MARGIN_MEANING),
    "grossMargin": RankedMeasure("gross margin", figures.build_percent, _MARGIN_MEANING),
    "revenueGrowth": RankedMeasure(
        "sales growth",
        figures.build_change,
        "Faster growth is a plus, though the share price may already reflect it.",
    ),
}
_KEYS_BY_SYNONYM = {"valuation": "pe", "dividend": "dividendYield", "revenue": "revenueGrowth"}
_MOVE_INTENTS = (Intent.QUOTE, Intent.PERFORMANCE, Intent.EXPLAIN_MOVE)


def write_assessment(context: AnswerContext, draft: AnswerDraft) -> None:
    question = context.question
    draft.answer_date = question.answer_date
    keys = (_KEYS_BY_SYNONYM.get(term, term) for term in question.terms)
    if key := next((key for key in keys if key in _MEASURES), None):
        _write_sector_rank(context, draft, key)
    elif question.intent is Intent.EARNINGS:
        draft.add_sentence(
            "Most large companies beat estimates, so the record says more than one result."
        )
        write_record(draft, context.stock)
    elif question.intent in _MOVE_INTENTS:
        _write_relative_move(context, draft)
    if not draft.data_cards:
        draft.add_caveat("I can’t call that good or bad on its own.")
        draft.add_sentence("Comparing the stock with similar companies is the fairest test.")


def _write_sector_rank(context: AnswerContext, draft: AnswerDraft, key: str) -> None:
    stock, measure, column = context.stock, _MEASURES[key], METRIC_COLUMNS[key]
    sector = stock.company.sector
    statement = select(StockMetrics.security_id, column).where(
        StockMetrics.sector == sector, column.is_not(None)
    )
    peer_values = dict(context.session.execute(statement).all())
    value = peer_values.pop(stock.id, None)
    if sector is None or value is None or len(peer_values) < 2:
        return
    write_unsupported_period(context, draft)
    lower_count = sum(item < value for item in peer_values.values())
    higher_count = sum(item > value for item in peer_values.values())
    count, relation = max((lower_count, "higher"), (higher_count, "lower"))
    card = add_figures_card(draft, stock, "against its sector", "Screener")
    own = card.cite_figure(measure.build_figure(f"Its {measure.name}", value))
    rank = card.cite_figure(figures.build_count(f"{relation.capitalize()} than", count))
    total = card.cite_figure(figures.build_count("Stocks compared", len(peer_values)))
    share = "all" if count == len(peer_values) else f"{rank} of the"
    draft.add_sentence(
        f"{stock.possessive_name} {measure.name} of {own} is {relation} than that of {share} "
        f"{total} other {SECTOR_STOCK_NAMES[sector]} that I can compare it with."
    )
    draft.add_sentence(measure.meaning)


def _write_relative_move(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, is_return = context.stock, context.question.intent is Intent.PERFORMANCE
    period = resolve_period(context, draft, DEFAULT_PERIOD_TEXT if is_return else "today")
    move = attribute_moves(context.session, [stock.id], period.start, period.end).get(stock.id)
    if move and not stock.company.is_etf:
        draft.add_sentence(f"The fairest test is how {stock.name} did beside other stocks.")
        write_company_part(draft, stock, move)
