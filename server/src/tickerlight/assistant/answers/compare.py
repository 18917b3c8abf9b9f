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
from tickerlight.assistant.drafting.wording import describe_change, describe_direction
from tickerlight.assistant.understanding.indexes import find_index_symbols
from tickerlight.assistant.understanding.periods import DEFAULT_PERIOD_TEXT
from tickerlight.core.formatting import join_words
from tickerlight.threads.cards import ComparisonCard, ComparisonRow, Figure

PEER_COUNT = 2


def write_comparison(context: AnswerContext, draft: AnswerDraft) -> None:
    stocks = context.stocks
    if len(stocks) == 1 and not context.question.unknown_names:
        stocks = _add_counterparts(context, draft)
    if len(stocks) < 2:
        draft.add_caveat(f"Which stock should I compare {context.stock.name} with?")
        others = [item.symbol for item in context.directory.stocks[:4] if item != stocks[0].company]
        subject = format_subject(context, context.stock.symbol)
        draft.follow_ups += [f"Compare {subject} with {format_symbol(key)}" for key in others]
        return
    requested_measures = select_measures(context.question)
    for measure in requested_measures:
        _write_measure(draft, _add_table(draft, stocks, requested_measures), stocks, measure)
    _write_returns(context, draft, stocks)
    table = _add_table(draft, stocks, requested_measures)
    for measure in [] if requested_measures else DEFAULT_MEASURES:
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
        draft.add_sentence(
            f"Here is {stock.name} beside {join_words(names)}, from its own industry."
        )
    return [stock, *counterparts]


def _build_cells(stocks: Sequence[Stock], measure: Measure) -> list[Figure]:
    return [measure.build_figure(stock.symbol, measure.get_value(stock)) for stock in stocks]


def _add_table(
    draft: AnswerDraft, stocks: Sequence[Stock], requested_measures: Sequence[Measure]
) -> CitedCard:
    rows = [
        ComparisonRow(label=measure.label, cells=_build_cells(stocks, measure))
        for measure in dict.fromkeys([*requested_measures, *TABLE_MEASURES])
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
    card = draft.add_card(chart)
    (leader, best), *others = _rank_stocks(stocks, chart.figures)
    rest = join_words([f"{stock.name} {describe_change(card, change)}" for stock, change in others])
    if best.text == others[0][1].text:
        draft.add_sentence(f"{leader.name} {describe_change(card, best)} {label}, and {rest}.")
    else:
        rank = "better" if len(stocks) == 2 else "best"
        verb, direction = (
            "did" if best.tone == "gain" else "held up",
            describe_direction(card, best),
        )
        draft.add_sentence(
            f"{leader.possessive_name} stock {verb} {rank} {label}, {direction}, while {rest}."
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
        ranking = _describe_ranking(table, known, measure)
        draft.add_sentence(f"{ranking}; {gap}." if missing_names else f"{ranking}.")


def _rank_stocks(stocks: Sequence[Stock], cells: Sequence[Figure]) -> list[tuple[Stock, Figure]]:
    """Pair `stocks` with their `cells`, highest value first."""
    pairs = zip(stocks, cells, strict=True)
    return sorted(pairs, key=lambda pair: pair[1].value or 0, reverse=True)


def _describe_ranking(table: CitedCard, stocks: Sequence[Stock], measure: Measure) -> str:
    ranking = _rank_stocks(stocks, _build_cells(stocks, measure))
    (leader, best), *others = ranking[::-1] if measure.is_lowest_first else ranking
    value = table.cite_figure(best)
    rest = join_words([f"{table.cite_figure(cell)} for {stock.name}" for stock, cell in others])
    if best.text == others[0][1].text:
        return f"{measure.label} is a tie: {value} for {leader.name}, {rest}"
    phrase = measure.leader_phrase.format("er" if len(stocks) == 2 else "est")
    return f"{leader.name} {phrase} {value} against {rest}"
