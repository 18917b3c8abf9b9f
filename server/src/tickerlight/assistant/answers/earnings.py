"""Earnings: the last result, the next date, the record of beats and the price reaction."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

from tickerlight.assistant.answers.business import write_sales
from tickerlight.assistant.answers.earnings_cards import (
    EARNINGS_SOURCE,
    add_earnings_card,
    describe_result,
)
from tickerlight.assistant.answers.past_financials import CALENDAR_CAVEAT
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

RECORD_REPORT_COUNT = 8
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
_RECORD_PATTERN = "history|often|usually|record|in a row|quarters|streak|consistently|tend|always"


def write_earnings(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, question = context.stock, context.question
    reports = _list_reports(stock)
    if not reports:
        _write_missing_reports(draft, stock)
    elif question.matches_pattern(_NEXT_REPORT_PATTERN) or question.has_term("earningsDate"):
        card = add_earnings_card(draft, stock, reports)
        _write_next_report(draft, stock, card)
        _write_latest_result(context, draft, card)
        draft.follow_ups.append(f"Alert me when {format_subject(context, stock.symbol)} reports")
    elif question.matches_pattern(_RECORD_PATTERN):
        card = add_earnings_card(draft, stock, reports)
        _write_record(draft, stock, reports)
        _write_latest_result(context, draft, card)
    elif dated_reports := _select_dated_reports(context, draft, reports):
        _write_dated_report(context, draft, dated_reports)
    else:
        _write_latest_report(context, draft, add_earnings_card(draft, stock, reports))


def write_earnings_outlook(context: AnswerContext, draft: AnswerDraft) -> None:
    """State the record of beats and what is scheduled, without a forecast."""
    stock, reports = context.stock, _list_reports(context.stock)
    _write_record(draft, stock, reports)
    if reports:
        _write_next_report(draft, stock, add_earnings_card(draft, stock, reports))


def _list_reports(stock: Stock) -> Sequence[EarningsReport]:
    """Return the next report and all earlier ones, newest first."""
    statement = select(EarningsReport).where(EarningsReport.security_id == stock.id)
    if next_report := stock.earnings.next_report:
        statement = statement.where(EarningsReport.report_date <= next_report.report_date)
    return stock.session.scalars(statement.order_by(EarningsReport.report_date.desc())).all()


def _select_dated_reports(
    context: AnswerContext, draft: AnswerDraft, reports: Sequence[EarningsReport]
) -> list[EarningsReport]:
    """Return the reports of the question's period, or none if it means the latest report."""
    period_text = context.question.period_text
    if period_text is None or period_text.endswith(("quarter", "ly")):
        return []
    period = context.get_period()
    start, end = period.start - timedelta(days=1), period.end
    if period_text.startswith("q"):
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
    result = describe_result(add_earnings_card(draft, stock, reports), report)
    verdict, day = _describe_beat_verdict(context, report), draft.describe_day(report.report_date)
    draft.add_sentence(f"{verdict}{stock.name} {_describe_outcome(report)} {day}: {result}.")
    _write_reaction(draft, stock, report)
    if (context.question.period_text or "").startswith("q"):
        draft.add_caveat(CALENDAR_CAVEAT)


def _write_latest_report(context: AnswerContext, draft: AnswerDraft, card: CitedCard) -> None:
    stock, earnings = context.stock, context.stock.earnings
    report = earnings.missing_result or earnings.last_result
    if context.question.has_term("revenue"):
        write_sales(context, draft)
        draft.add_caveat("I have analysts’ estimates only for profit, not for sales.")
    if report and context.question.matches_pattern("react|reacted|reaction"):
        _write_reaction(draft, stock, report)
    _write_latest_result(context, draft, card)
    if report:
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


def _write_record(draft: AnswerDraft, stock: Stock, reports: Sequence[EarningsReport]) -> None:
    surprises = [value for value in map(compute_eps_surprise, reports) if value is not None]
    surprises = surprises[:RECORD_REPORT_COUNT]
    if len(surprises) < 2:
        draft.add_caveat(f"I have too few results for {stock.name} to show a pattern.")
        return
    card = add_figures_card(draft, stock, "earnings record", EARNINGS_SOURCE)
    beats = card.cite_figure(figures.build_count("Beats", sum(value > 0 for value in surprises)))
    total = card.cite_figure(figures.build_count("Reports counted", len(surprises)))
    draft.add_sentence(
        f"{stock.name} beat analysts’ profit estimate in {beats} of the last {total} results "
        "that I have."
    )


def _write_reaction(draft: AnswerDraft, stock: Stock, report: EarningsReport) -> None:
    day = get_reaction_date(report)
    history = load_days_until(stock, day)
    if history is None or len(history) < 2 or history.last_date != day:
        return
    before, after = history.closes[-2:]
    card = add_figures_card(draft, stock, "reaction")
    change = figures.build_change("Change", compute_distance(after, before))
    card.add_figures(
        figures.build_price("Close before", before),
        figures.build_price("Price after", after),
        change,
    )
    draft.add_sentence(
        f"The stock {describe_change(card, change)} in the first session after the "
        f"{draft.format_date(report.report_date)} report."
    )
