"""Facts that span several earnings reports: the record of beats, and the reports to come."""

from collections.abc import Sequence
from itertools import takewhile

from tickerlight.assistant.answers.earnings_cards import (
    EARNINGS_SOURCE,
    add_earnings_card,
    describe_result,
)
from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.drafting.wording import add_figures_card, get_subject
from tickerlight.market.earnings import compute_eps_surprise, load_earnings_summaries
from tickerlight.threads.cards import Figure, FiguresCard

RECORD_REPORT_COUNT = 8
UPCOMING_REPORT_COUNT = 3


def write_record(draft: AnswerDraft, stock: Stock) -> None:
    surprises = [value for value in map(compute_eps_surprise, stock.reports) if value is not None]
    surprises = surprises[:RECORD_REPORT_COUNT]
    if len(surprises) < 2:
        draft.add_caveat(f"I have too few results for {stock.name} to show a pattern.")
        return
    card = add_figures_card(draft, stock, "earnings record", EARNINGS_SOURCE)
    beats = card.cite_figure(figures.build_count("Beats", sum(value > 0 for value in surprises)))
    total = card.cite_figure(figures.build_count("Reports counted", len(surprises)))
    draft.add_sentence(
        f"{get_subject(draft, stock)} beat analysts’ profit estimate in {beats} of the last "
        f"{total} results that I have."
    )


def write_beat_streak(draft: AnswerDraft, stock: Stock) -> None:
    surprises = [value for value in map(compute_eps_surprise, stock.reports) if value is not None]
    if beat_count := len(list(takewhile(lambda value: value > 0, surprises))):
        card = add_figures_card(draft, stock, "earnings record", EARNINGS_SOURCE)
        count = card.cite_figure(figures.build_count("Beats in a row", beat_count))
        noun = "quarter" if beat_count == 1 else "quarters"
        limit = ", as far back as my records go" if beat_count == len(surprises) else ""
        draft.add_sentence(f"{stock.possessive_name} run of beats stands at {count} {noun}{limit}.")
    elif surprises:
        draft.add_sentence(f"{stock.name} has no run of beats at the moment.")


def write_last_miss(draft: AnswerDraft, stock: Stock) -> None:
    misses = [report for report in stock.reports if (compute_eps_surprise(report) or 0) < 0]
    if not misses:
        draft.add_sentence(f"{stock.name} hasn’t missed in any result that I have.")
        return
    result = describe_result(add_earnings_card(draft, stock, misses[:1]), misses[0])
    day = draft.describe_day(misses[0].report_date)
    draft.add_sentence(f"{stock.name} last missed expectations {day}: {result}.")


def write_upcoming_reports(
    context: AnswerContext, draft: AnswerDraft, stocks: Sequence[Stock]
) -> None:
    summaries = load_earnings_summaries(context.session, [item.id for item in stocks], context.now)
    upcoming = sorted(
        (report.report_date, stock.name)
        for stock in stocks
        if (report := summaries[stock.id].next_report)
    )
    provenance = stocks[0].get_provenance(EARNINGS_SOURCE)
    for index, (day, name) in enumerate(upcoming[:UPCOMING_REPORT_COUNT]):
        card = draft.add_card(FiguresCard(title="Next reports", figures=[], **provenance))
        cited_day = card.cite_figure(Figure(label=name, text=draft.format_date(day)))
        verb = "follows" if index else "is the next of your stocks to report,"
        draft.add_sentence(f"{draft.add_label(name)} {verb} on {cited_day}.")
    if len(upcoming) < len(stocks):
        scope = "some" if upcoming else "any"
        draft.add_caveat(f"I don’t have a next report date for {scope} of your stocks.")
    if len(draft.sentences) < 2:
        draft.add_sentence("Companies report about every three months.")
