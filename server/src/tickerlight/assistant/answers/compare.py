"""Two to four stocks side by side, in a rebased chart and a table."""

from collections.abc import Sequence

from tickerlight.assistant.answers.measures import (
    DEFAULT_MEASURES,
    TABLE_MEASURES,
    Measure,
    select_measures,
)
from tickerlight.assistant.drafting.charts import build_rebased_chart
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft, CitedCard
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.drafting.suggestions import format_subject, format_symbol
from tickerlight.assistant.drafting.trading_periods import describe_covered_period, resolve_period
from tickerlight.assistant.understanding.indexes import find_index_symbols
from tickerlight.assistant.understanding.periods import DEFAULT_PERIOD_TEXT
from tickerlight.core.formatting import join_words
from tickerlight.threads.cards import ComparisonCard, ComparisonRow, Figure

PEER_COUNT = 2


def write_comparison(context: AnswerContext, draft: AnswerDraft) -> None:
    stocks = context.stocks if len(context.stocks) > 1 else _add_counterparts(context, draft)
    if len(stocks) < 2:
        draft.add_caveat(f"Which stock should I compare {context.stock.name} with?")
        others = [item.symbol for item in context.directory.stocks[:4] if item != stocks[0].company]
        subject = format_subject(context, context.stock.symbol)
        draft.follow_ups += [f"Compare {subject} with {format_symbol(key)}" for key in others]
        return
    asked = select_measures(context.question)
    for measure in asked:
        _write_measure(draft, _add_table(draft, stocks, asked), stocks, measure)
    _write_returns(context, draft, stocks)
    table = _add_table(draft, stocks, asked)
    for measure in [] if asked else DEFAULT_MEASURES:
        if sum(measure.get_value(stock) is not None for stock in stocks) > 1:
            _write_measure(draft, table, stocks, measure)
    if len(draft.sentences) == 1:
        draft.add_sentence("The chart starts each at zero, so that you can compare their paths.")


def _add_counterparts(context: AnswerContext, draft: AnswerDraft) -> list[Stock]:
    """Return the one named stock with the index that the question names, or with its peers."""
    stock = context.stock
    symbols = find_index_symbols(context.question) or [
        peer.symbol for peer in stock.find_peers(context.directory)[:PEER_COUNT]
    ]
    counterparts = context.load_stocks(symbol for symbol in symbols if symbol != stock.symbol)
    names = [draft.add_label(counterpart.name) for counterpart in counterparts]
    if counterparts and not counterparts[0].company.is_etf:
        draft.add_sentence(f"I picked {join_words(names)} from the same industry.")
    return [stock, *counterparts]


def _build_cells(stocks: Sequence[Stock], measure: Measure) -> list[Figure]:
    return [measure.build_figure(stock.symbol, measure.get_value(stock)) for stock in stocks]


def _add_table(draft: AnswerDraft, stocks: Sequence[Stock], asked: Sequence[Measure]) -> CitedCard:
    rows = [
        ComparisonRow(label=measure.label, cells=_build_cells(stocks, measure))
        for measure in dict.fromkeys([*asked, *TABLE_MEASURES])
    ]
    card = ComparisonCard(
        title="Side by side",
        symbols=[stock.symbol for stock in stocks],
        rows=[row for row in rows if any(cell.value is not None for cell in row.cells)],
        **stocks[0].get_provenance("Prices and company financials"),
    )
    return draft.add_card(card)


def _write_returns(context: AnswerContext, draft: AnswerDraft, stocks: Sequence[Stock]) -> None:
    period = resolve_period(context, draft, DEFAULT_PERIOD_TEXT)
    chart = build_rebased_chart(stocks, period)
    if chart is None:
        draft.add_caveat("I don’t have prices for all of them over that period.")
        return
    label = describe_covered_period(draft, period, chart.start_date)
    phrase = f"did {'better' if len(stocks) == 2 else 'best'} on share price {label}"
    draft.add_sentence(
        f"{_describe_ranking(draft.add_card(chart), stocks, chart.figures, phrase)}."
    )


def _write_measure(
    draft: AnswerDraft, table: CitedCard, stocks: Sequence[Stock], measure: Measure
) -> None:
    known = [stock for stock in stocks if measure.get_value(stock) is not None]
    missing_names = join_words([stock.name for stock in stocks if stock not in known], "or")
    label = measure.label if measure.label.isupper() else measure.label.lower()
    gap = f"I have no {label} for {missing_names}"
    cells = _build_cells(known, measure)
    if not known:
        draft.add_caveat(f"{gap}.")
    elif len(known) == 1:
        value = table.cite_figure(cells[0])
        draft.add_caveat(f"{known[0].possessive_name} {label} is {value}, but {gap}.")
    else:
        degree = ("low" if measure.is_lowest_first else "high") + (
            "er" if len(known) == 2 else "est"
        )
        phrase = f"has the {degree} {measure.description}"
        ranking = _describe_ranking(
            table, known, cells, phrase, is_lowest_first=measure.is_lowest_first
        )
        draft.add_sentence(f"{ranking}; {gap}." if missing_names else f"{ranking}.")


def _describe_ranking(
    card: CitedCard,
    stocks: Sequence[Stock],
    cells: Sequence[Figure],
    leader_phrase: str,
    *,
    is_lowest_first: bool = False,
) -> str:
    (leader, best), *others = sorted(
        zip(stocks, cells, strict=True),
        key=lambda pair: pair[1].value or 0,
        reverse=not is_lowest_first,
    )
    rest = join_words([f"{card.cite_figure(cell)} for {stock.name}" for stock, cell in others])
    if best.text == others[0][1].text:
        return (
            f"No single stock {leader_phrase}: {card.cite_figure(best)} for {leader.name}, {rest}"
        )
    return f"{leader.name} {leader_phrase}: {card.cite_figure(best)}, against {rest}"
