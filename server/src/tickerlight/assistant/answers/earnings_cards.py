"""The earnings history card, and the clause that states one of its results."""

from collections.abc import Sequence

from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.drafts import AnswerDraft, CitedCard
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.core.formatting import format_dollars
from tickerlight.market.earnings import compute_eps_surprise
from tickerlight.market.models import EarningsReport
from tickerlight.threads.cards import EarningsCard, EarningsRow, Figure

SHOWN_REPORT_COUNT = 6
EARNINGS_SOURCE = "Earnings reports"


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
    return draft.add_card(
        EarningsCard(title=title, rows=rows, **stock.get_provenance(EARNINGS_SOURCE))
    )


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
