"""Earnings: the last result, the next date, the record of beats and the price reaction."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select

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
from tickerlight.threads.cards import EarningsCard, EarningsRow, Figure

SHOWN_REPORT_COUNT = 6
RECORD_REPORT_COUNT = 8
# A calendar quarter is reported in about the three months that start this long after it does.
_QUARTER_REPORT_DELAY = timedelta(days=80)
_SOURCE = "Earnings reports"
_TIMINGS = {
    ReportTiming.BEFORE_OPEN: ", before the market opens",
    ReportTiming.DURING_MARKET: ", during market hours",
    ReportTiming.AFTER_CLOSE: ", after the market closes",
    None: "",
}
_VERDICTS = {
    "gain": "beat expectations when it last reported,",
    "loss": "missed expectations when it last reported,",
    "neutral": "last reported",
}
_NEXT_REPORT_PATTERN = (
    r"when(?! did| was| were)|next|upcoming|date|what day|soon|coming|until|till|due|expecting"
    r"|expected for|reporting|scheduled|before or after"
)
_RECORD_PATTERN = "history|often|usually|record|in a row|quarters|streak|consistently|tend|always"


def write_earnings(context: AnswerContext, draft: AnswerDraft) -> None:
    stock, question = context.stock, context.question
    reports = _list_reports(stock)
    if not reports:
        reason = (
            "it is a fund, not a company" if stock.company.is_etf else "my data doesn’t cover it"
        )
        draft.add_caveat(f"I have no earnings reports for {stock.name}, because {reason}.")
        draft.add_sentence("I can still show you its price, its trend and how it has performed.")
        return
    if question.matches_pattern(_NEXT_REPORT_PATTERN) or question.has_term("earningsDate"):
        card = add_earnings_card(draft, stock, reports)
        _write_next_report(draft, stock, card)
        _write_latest_result(draft, stock, card)
        draft.follow_ups.append(f"Alert me when {format_subject(context, stock.symbol)} reports")
    elif question.matches_pattern(_RECORD_PATTERN):
        card = add_earnings_card(draft, stock, reports)
        _write_record(draft, stock, reports)
        _write_latest_result(draft, stock, card)
    elif dated_reports := _select_dated_reports(context, draft, reports):
        report = dated_reports[0]
        result = describe_result(add_earnings_card(draft, stock, dated_reports), report)
        day = draft.describe_day(report.report_date)
        draft.add_sentence(f"{stock.name} reported {day}: {result}.")
        _write_reaction(draft, stock, report)
    else:
        card = add_earnings_card(draft, stock, reports)
        _write_latest_result(draft, stock, card)
        if report_to_show := stock.earnings.missing_result or stock.earnings.last_result:
            _write_reaction(draft, stock, report_to_show)
        if stock.earnings.next_report:
            _write_next_report(draft, stock, card)


def write_earnings_outlook(context: AnswerContext, draft: AnswerDraft) -> None:
    """State the record of beats and what is scheduled, without a forecast."""
    stock, reports = context.stock, _list_reports(context.stock)
    _write_record(draft, stock, reports)
    if reports:
        _write_next_report(draft, stock, add_earnings_card(draft, stock, reports))


def add_earnings_card(
    draft: AnswerDraft, stock: Stock, reports: Sequence[EarningsReport]
) -> CitedCard:
    """Show the first of `reports`, which are newest first, up to at least one known result."""
    result_index = next((i for i, item in enumerate(reports) if item.eps_actual is not None), 0)
    rows = [
        EarningsRow(
            report_date=report.report_date,
            estimate=figures.build_dollars("Expected EPS", report.eps_estimate),
            actual=figures.build_dollars("Actual EPS", report.eps_actual),
            outcome=_build_outcome(stock, report),
        )
        for report in reports[: max(SHOWN_REPORT_COUNT, result_index + 1)]
    ]
    title = f"{stock.symbol} earnings per share"
    return draft.add_card(EarningsCard(title=title, rows=rows, **stock.get_provenance(_SOURCE)))


def describe_result(card: CitedCard, report: EarningsReport) -> str:
    """Return a clause such as "it earned $2.10 [1] a share, beating the $1.99 [1] ..."."""
    if report.eps_actual is None:
        return "result not available"
    verb = "lost" if report.eps_actual < 0 else "earned"
    clause = f"it {verb} {card.cite_text(format_dollars(abs(report.eps_actual)))} a share"
    surprise = compute_eps_surprise(report)
    if surprise is None or report.eps_estimate is None:
        return clause
    comparison = "better than" if surprise > 0 else "worse than" if surprise < 0 else "matching"
    estimate = card.cite_text(format_dollars(abs(report.eps_estimate)))
    noun = " loss" if report.eps_estimate < 0 else " profit" if report.eps_actual < 0 else ""
    return f"{clause}, {comparison} the {estimate}{noun} that analysts expected"


def _list_reports(stock: Stock) -> Sequence[EarningsReport]:
    """Return the next report and all earlier ones, newest first."""
    statement = select(EarningsReport).where(EarningsReport.security_id == stock.id)
    if next_report := stock.earnings.next_report:
        statement = statement.where(EarningsReport.report_date <= next_report.report_date)
    return stock.session.scalars(statement.order_by(EarningsReport.report_date.desc())).all()


def _select_dated_reports(
    context: AnswerContext, draft: AnswerDraft, reports: Sequence[EarningsReport]
) -> list[EarningsReport]:
    """Return the reports of the question's period. "Last quarter" means the latest report."""
    period_text = context.question.period_text
    if period_text is None or period_text.endswith(("quarter", "ly")):
        return []
    period = context.get_period()
    start, end = period.start - timedelta(days=1), period.end
    if period_text.startswith("q"):
        start, end = start + _QUARTER_REPORT_DELAY, end + _QUARTER_REPORT_DELAY
        draft.add_caveat("I go by calendar quarters, which can differ from a company’s own.")
    selected = [
        report
        for report in reports
        if start <= report.report_date <= end and report is not context.stock.earnings.next_report
    ]
    if not selected:
        draft.add_caveat("I have no report for that time, so here is the latest.")
    return selected


def _build_outcome(stock: Stock, report: EarningsReport) -> Figure:
    surprise = compute_eps_surprise(report)
    if surprise:
        text = f"{'Beat' if surprise > 0 else 'Missed'} by {format_dollars(abs(surprise))}"
        value = float(surprise)
        return Figure(label="Result", text=text, value=value, tone="gain" if value > 0 else "loss")
    if report.eps_actual is not None:
        return Figure(label="Result", text="No estimate" if surprise is None else "In line")
    is_upcoming = report is stock.earnings.next_report
    return Figure(label="Result", text="Upcoming" if is_upcoming else "Result not available")


def _write_latest_result(draft: AnswerDraft, stock: Stock, card: CitedCard) -> None:
    missing, known = stock.earnings.missing_result, stock.earnings.last_result
    subject = get_subject(draft, stock)
    if missing:
        day = draft.describe_day(missing.report_date)
        draft.add_caveat(f"{subject} last reported {day} (result not available in my data).")
    if known:
        day, result = draft.describe_day(known.report_date), describe_result(card, known)
        if missing:
            draft.add_sentence(f"In the latest result that I have, reported {day}, {result}.")
        else:
            verdict = _VERDICTS[_build_outcome(stock, known).tone]
            draft.add_sentence(f"{subject} {verdict} {day}: {result}.")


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
    card = add_figures_card(draft, stock, "earnings record", _SOURCE)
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
    determiner = "its most recent" if report is stock.earnings.missing_result else "that"
    before, after = history.closes[-2:]
    card = add_figures_card(draft, stock, "reaction")
    change = figures.build_change("Change", compute_distance(after, before))
    card.add_figures(
        figures.build_price("Close before", before),
        figures.build_price("Price after", after),
        change,
    )
    draft.add_sentence(
        f"The stock {describe_change(card, change)} {draft.describe_day(day)}, "
        f"in the first session after {determiner} report."
    )
