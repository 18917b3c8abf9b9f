"""Sales and profit of a named quarter, year or longer period."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import select

from tickerlight.assistant.answers.business import add_fundamentals_card
from tickerlight.assistant.drafting import figures
from tickerlight.assistant.drafting.context import AnswerContext
from tickerlight.assistant.drafting.drafts import AnswerDraft
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.drafting.trading_periods import describe_period
from tickerlight.assistant.drafting.wording import describe_direction, get_possessive
from tickerlight.assistant.understanding.periods import UNIT_LENGTHS
from tickerlight.assistant.understanding.phrases import spell_count
from tickerlight.market.changes import compute_change_percent
from tickerlight.market.financials import compute_margin
from tickerlight.market.models import QuarterlyFinancials

CALENDAR_CAVEAT = "I go by the calendar, which can differ from a company’s own financial year."
QUARTERS_PER_YEAR = 4
# A fiscal quarter belongs to the period that contains its midpoint.
_HALF_QUARTER = timedelta(days=45)
_COLUMNS = {
    "sales": QuarterlyFinancials.revenue,
    "profit": QuarterlyFinancials.net_income,
    "gross profit": QuarterlyFinancials.gross_profit,
}
_MARGINS_BY_TERM = {"netMargin": "profit", "grossMargin": "gross profit"}
_MEASURES_BY_TERM = {"revenue": "sales", "revenueGrowth": "sales", "netIncome": "profit"}

# The last day of a quarter, and its sales or profit.
QuarterAmount = tuple[date, Decimal]


def write_period_financials(context: AnswerContext, draft: AnswerDraft) -> bool:
    """State the sales or profit of the question's period, and return whether there were any."""
    question, period = context.question, context.get_period()
    if context.stock.quarter:
        draft.answer_date = context.stock.quarter.quarter_end - _HALF_QUARTER
    names = dict.fromkeys(filter(None, map(_MEASURES_BY_TERM.get, question.terms)))
    means_latest_quarter = question.means_latest_quarter or question.matches_pattern("ago")
    if means_latest_quarter or period.end - period.start < _HALF_QUARTER:
        return False
    has_written = False
    for name in names:
        quarters = _load_quarters(context, name, period.start, period.end)
        if len(quarters) > QUARTERS_PER_YEAR:
            _write_first_and_last(draft, context.stock, name, quarters)
        elif quarters:
            _write_total(context, draft, name, quarters)
        elif context.stock.quarter:
            label = describe_period(draft, period)
            draft.add_caveat(f"I don’t have its {name} {label}, so here is the latest.")
        has_written |= bool(quarters)
    for name in filter(None, map(_MARGINS_BY_TERM.get, question.terms)):
        has_written |= _write_margin(context, draft, name)
    if has_written:
        draft.answer_date = period.end - _HALF_QUARTER
        draft.add_caveat(CALENDAR_CAVEAT)
    return has_written


def _load_quarters(
    context: AnswerContext, name: str, start: date, end: date
) -> list[QuarterAmount]:
    quarter_end = QuarterlyFinancials.quarter_end
    rows = context.session.execute(
        select(quarter_end, _COLUMNS[name])
        .where(QuarterlyFinancials.security_id == context.stock.id)
        .where(quarter_end.between(start + _HALF_QUARTER, end + _HALF_QUARTER))
        .order_by(quarter_end)
    )
    return [(day, amount) for day, amount in rows if amount is not None]


def _describe_quarters(draft: AnswerDraft, quarters: Sequence[QuarterAmount]) -> str:
    span = "quarter" if len(quarters) == 1 else f"{spell_count(len(quarters))} quarters"
    return f"in the {draft.add_label(span)} that ended {draft.format_date(quarters[-1][0])}"


def _write_margin(context: AnswerContext, draft: AnswerDraft, name: str) -> bool:
    """State the margin of the question's period, and return whether there is one."""
    period = context.get_period()
    sales_by_day = dict(_load_quarters(context, "sales", period.start, period.end))
    quarters = _load_quarters(context, name, period.start, period.end)
    quarters = [(day, amount) for day, amount in quarters if day in sales_by_day]
    profit = Decimal(sum(amount for _, amount in quarters))
    sales = Decimal(sum(sales_by_day[day] for day, _ in quarters))
    margin = figures.build_percent(f"{name.capitalize()} margin", compute_margin(profit, sales))
    if margin.value is None:
        return False
    card = add_fundamentals_card(draft, context.stock)
    draft.add_sentence(
        f"{get_possessive(draft, context.stock)} {name} margin was {card.cite_figure(margin)} "
        f"{_describe_quarters(draft, quarters)}: "
        f"{card.cite_figure(figures.build_compact(name.capitalize(), profit, '$'))} of {name} on "
        f"{card.cite_figure(figures.build_compact('Sales', sales, '$'))} of sales."
    )
    return True


def _write_total(
    context: AnswerContext, draft: AnswerDraft, name: str, quarters: Sequence[QuarterAmount]
) -> None:
    card = add_fundamentals_card(draft, context.stock)
    total = sum(amount for _, amount in quarters)
    amount = card.cite_figure(figures.build_compact(name.capitalize(), total, "$"))
    (first_end, _), (last_end, _) = quarters[0], quarters[-1]
    owner = get_possessive(draft, context.stock)
    sentence = f"{owner} {name} came to {amount} {_describe_quarters(draft, quarters)}"
    year = UNIT_LENGTHS["year"]
    earlier = _load_quarters(context, name, first_end - year - 2 * _HALF_QUARTER, last_end - year)
    growth = compute_change_percent(Decimal(total), Decimal(sum(item for _, item in earlier)))
    if len(earlier) == len(quarters) and growth is not None and total > 0:
        change = figures.build_change(f"{name.capitalize()} growth", growth)
        sentence += f", {describe_direction(card, change)} from a year earlier"
    draft.add_sentence(f"{sentence}.")


def _write_first_and_last(
    draft: AnswerDraft, stock: Stock, name: str, quarters: Sequence[QuarterAmount]
) -> None:
    card = add_fundamentals_card(draft, stock)
    clauses = []
    for quarter_end, amount in (quarters[0], quarters[-1]):
        day = draft.format_date(quarter_end)
        figure = figures.build_compact(f"{name.capitalize()} to {day}", amount, "$")
        clauses.append(f"{card.cite_figure(figure)} in the quarter that ended {day}")
    draft.add_sentence(f"{get_possessive(draft, stock)} {name} went from {' to '.join(clauses)}.")
