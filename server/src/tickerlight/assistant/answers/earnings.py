"""Earnings: the last result, the next date, the record of beats and the price reaction."""

import re
from collections.abc import Sequence
from datetime import timedelta

from tickerlight.assistant.answers import earnings_record
from tickerlight.assistant.answers.business import write_sales
from tickerlight.assistant.answers.earnings_cards import (
    EARNINGS_SOURCE,
    add_earnings_card,
    describe_result,
)
from tickerlight.assistant.answers.fundamentals import write_fundamentals
from tickerlight.assistant.answers.past_financials import CALENDAR_CAVEAT
from tickerlight.assistant.answers.performance import SINCE_EARNINGS_PATTERN, write_performance
from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.charts import load_days_until
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft, CitedCard
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.drafting.suggestions import format_subject
from tickerlight.assistant.drafting.wording import (
    add_figures_card,
    compute_distance,
    describe_change,
    describe_verdict,
    get_subject,
)
from tickerlight.core.formatting import format_dollars
from tickerlight.market.earnings import (
    ReportTiming,
    compute_eps_surprise,
    get_reaction_date,
    get_report_timing,
)
from tickerlight.market.models import EarningsReport

# A calendar quarter is reported in about the three months that start this long after it does.
_QUARTER_REPORT_DELAY = timedelta(days=80)
_TIMINGS = {
    ReportTiming.BEFORE_OPEN: ", before the market opens",
    ReportTiming.DURING_MARKET: ", during market hours",
    ReportTiming.AFTER_CLOSE: ", after the market closes",
    None: "",
}
_NEXT_REPORT_PATTERN = (
    r"when(?! did| was| were)|next|upcoming|date|what day|soon|coming|until|till|due|expecting"
    r"|expected for|reporting|scheduled|before or after|(reports?|earnings) (first|earlier)"
)
_STREAK_PATTERN = "in a row|streak|consecutive|straight"
_RECORD_PATTERN = (
    f"history|often|usually|record|quarters|consistently|tend|always|{_STREAK_PATTERN}"
)
_LAST_MISS_PATTERN = "(when|ever|last time).* miss(ed)?|last (earnings )?miss"
_REPORT_PATTERN = r"beat|miss\w*|expect\w*|estimates?|earnings|eps|guidance|next"
_FINANCIAL_TERMS = ("revenue", "netIncome", "netMargin", "grossMargin")
# A quarter or a year, whose results are reported after it has ended.
_FISCAL_PERIOD_PATTERN = re.compile(r"^q\d|quarter\b|^\d{4}$")


def write_earnings(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, question = context.stock, context.question
    reports = stock.reports
    if question.has_term(*_FINANCIAL_TERMS) and not question.matches_pattern(_REPORT_PATTERN):
        write_fundamentals(context, draft)
    elif not reports:
        _write_missing_reports(draft, stock)
    elif question.matches_pattern(SINCE_EARNINGS_PATTERN):
        write_performance(context, draft)
    elif question.matches_pattern(_LAST_MISS_PATTERN):
        earnings_record.write_last_miss(draft, stock)
        _write_latest_result(context, draft, add_earnings_card(draft, stock, reports))
    elif question.matches_pattern(_NEXT_REPORT_PATTERN) or question.has_term("earningsDate"):
        card = add_earnings_card(draft, stock, reports)
        _write_next_report(draft, stock, card)
        _write_latest_result(context, draft, card)
        draft.follow_ups.append(f"Alert me when {format_subject(context, stock.symbol)} reports")
    elif question.matches_pattern(_RECORD_PATTERN):
        card = add_earnings_card(draft, stock, reports)
        if question.matches_pattern(_STREAK_PATTERN):
            earnings_record.write_beat_streak(draft, stock)
        earnings_record.write_record(draft, stock)
        _write_latest_result(context, draft, card)
    elif dated_reports := _select_dated_reports(context, draft, reports):
        _write_dated_report(context, draft, dated_reports)
    else:
        _write_latest_report(context, draft, add_earnings_card(draft, stock, reports))


def write_earnings_outlook(context: AnswerContext, draft: AnswerDraft) -> None:
    """State the record of beats and what is scheduled, without a forecast."""
    stock, reports = context.stock, context.stock.reports
    earnings_record.write_record(draft, stock)
    if reports:
        _write_next_report(draft, stock, add_earnings_card(draft, stock, reports))


def _select_dated_reports(
    context: AnswerContext, draft: AnswerDraft, reports: Sequence[EarningsReport]
) -> list[EarningsReport]:
    """Return the reports of the question's period, or none if it means the latest report."""
    period_text = context.question.period_text
    if (
        period_text is None
        or context.question.means_latest_quarter
        or re.search("(?<!ju)ly$", period_text)
    ):
        return []
    period = context.get_period()
    start, end = period.start - timedelta(days=1), period.end
    if _FISCAL_PERIOD_PATTERN.search(period_text):
        start, end = start + _QUARTER_REPORT_DELAY, end + _QUARTER_REPORT_DELAY
    selected = [
        report
        for report in reports
        if start <= report.report_date <= end and report is not context.stock.earnings.next_report
    ]
    if not selected:
        draft.add_caveat("I have no report for that time, so here is the latest.")
    return [] if selected[:1] == [context.stock.earnings.missing_result] else selected


def _write_missing_reports(draft: AnswerDraft, stock: Stock) -> None:
    if stock.company.is_etf:
        draft.add_caveat(f"{stock.name} is a fund, not a company, so it doesn’t report earnings.")
    else:
        draft.add_caveat(f"I don’t have earnings reports or dates for {stock.name}.")
    draft.add_sentence("I can still show you its price, its trend and how it has performed.")


def _write_dated_report(
    context: AnswerContext, draft: AnswerDraft, reports: Sequence[EarningsReport]
) -> None:
    stock, report = context.stock, reports[0]
    draft.answer_date = report.report_date - _QUARTER_REPORT_DELAY
    results = [item.eps_actual for item in reports if item.eps_actual is not None]
    if len(results) > 1 and context.question.has_term("eps"):
        card = add_figures_card(draft, stock, "earnings record", EARNINGS_SOURCE)
        total = card.cite_figure(figures.build_dollars("Total per share", sum(results)))
        count = card.cite_figure(figures.build_count("Reports counted", len(results)))
        draft.add_sentence(
            f"{stock.possessive_name} {count} results for that time add up to {total} a share."
        )
    result = describe_result(add_earnings_card(draft, stock, reports), report)
    subject = get_subject(draft, stock)
    verdict, day = _describe_beat_verdict(context, report), draft.describe_day(report.report_date)
    draft.add_sentence(f"{verdict}{subject} {_describe_outcome(report)} {day}: {result}.")
    _write_reaction(draft, stock, report)
    if _FISCAL_PERIOD_PATTERN.search(context.question.period_text or ""):
        draft.add_caveat(CALENDAR_CAVEAT)


def _write_latest_report(context: AnswerContext, draft: AnswerDraft, card: CitedCard) -> None:
    stock, earnings = context.stock, context.stock.earnings
    report = earnings.missing_result or earnings.last_result
    if context.question.has_term("revenue"):
        write_sales(context, draft)
        draft.add_caveat("I have analysts’ estimates only for profit, not for sales.")
    asks_for_reaction = context.question.matches_pattern("react|reacted|reaction|close|price")
    if report and asks_for_reaction:
        _write_reaction(draft, stock, report)
    _write_latest_result(context, draft, card)
    if report and not asks_for_reaction:
        _write_reaction(draft, stock, report)
    if earnings.next_report:
        _write_next_report(draft, stock, card)


def _describe_outcome(report: EarningsReport) -> str:
    surprise = compute_eps_surprise(report)
    if surprise is None:
        return "reported"
    return f"{'beat' if surprise > 0 else 'missed' if surprise < 0 else 'met'} expectations"


def _describe_beat_verdict(context: AnswerContext, report: EarningsReport) -> str:
    surprise = compute_eps_surprise(report)
    if surprise is None or context.question.has_term("revenue"):
        return ""
    return describe_verdict(context, {"beat|top": surprise > 0, "miss|missed": surprise < 0})


def _write_latest_result(context: AnswerContext, draft: AnswerDraft, card: CitedCard) -> None:
    stock = context.stock
    missing, known = stock.earnings.missing_result, stock.earnings.last_result
    subject = get_subject(draft, stock)
    if missing:
        day = draft.describe_day(missing.report_date)
        draft.add_caveat(f"{subject} last reported {day} (result not available in my data).")
    if known is None:
        return
    draft.answer_date = known.report_date - _QUARTER_REPORT_DELAY
    day, result = draft.describe_day(known.report_date), describe_result(card, known)
    if missing:
        draft.add_sentence(f"In the latest result that I have, reported {day}, {result}.")
    else:
        verdict = _describe_beat_verdict(context, known) if subject == stock.name else ""
        outcome = _describe_outcome(known)
        draft.add_sentence(f"{verdict}{subject} {outcome} last time, {day}: {result}.")


def _write_next_report(draft: AnswerDraft, stock: Stock, card: CitedCard) -> None:
    report = stock.earnings.next_report
    if report is None:
        draft.add_caveat(
            f"I don’t have a date for {stock.possessive_name} next report yet; "
            "companies report about every three months."
        )
        return
    subject = get_subject(draft, stock)
    day = card.cite_text(draft.describe_day(report.report_date))
    draft.add_sentence(f"{subject} reports next {day}{_TIMINGS[get_report_timing(report)]}.")
    if report.eps_estimate is not None:
        estimate = card.cite_text(format_dollars(abs(report.eps_estimate)))
        outcome = "a loss" if report.eps_estimate < 0 else "a profit"
        draft.add_sentence(f"Analysts expect {outcome} of {estimate} a share.")


def _write_reaction(draft: AnswerDraft, stock: Stock, report: EarningsReport) -> None:
    day = get_reaction_date(report)
    history = load_days_until(stock, day)
    if history is None or len(history) < 2 or history.last_date != day:
        return
    before, after = history.closes[-2:]
    card = add_figures_card(draft, stock, "reaction")
    change = figures.build_change("Change", compute_distance(after, before))
    start_price = card.cite_figure(figures.build_price("Close before", before))
    end_price = card.cite_figure(figures.build_price("Price after", after))
    subject = "The stock" if stock.name in draft.text else stock.name
    draft.add_sentence(
        f"{subject} {describe_change(card, change)} in the first session after the "
        f"{draft.format_date(report.report_date)} report, from {start_price} to {end_price}."
    )
