"""Explains a call's state to the user, with that call's own figures."""

from decimal import Decimal

from tickerlight.core.formatting import format_date, format_price, round_half_up
from tickerlight.insights.models import Insight, InsightDirection, InsightState, VoidReason
from tickerlight.insights.thresholds import compute_margin
from tickerlight.market.calendar import get_eastern_date
from tickerlight.market.changes import compute_change_percent, describe_change

_VOID_CAUSES = {
    VoidReason.HALTED: "Trading in {name} was halted",
    VoidReason.DELISTED: "{name} was delisted",
}


def explain_insight(insight: Insight, company_name: str) -> str:
    if insight.void_reason is not None:
        cause = _VOID_CAUSES[insight.void_reason].format(name=company_name)
        return (
            f"{cause} for this call’s whole window, so there was no closing price to grade. "
            "It doesn’t count toward the hit rate."
        )
    if insight.final_price is None:
        return (
            f"This call will be Right if {company_name} closes at "
            f"{_describe_requirement(insight)}, and Wrong if it doesn’t. "
            "Reaching that price earlier doesn’t count."
        )
    return _explain_grade(insight, company_name, insight.final_price)


def _explain_grade(insight: Insight, company_name: str, final_price: Decimal) -> str:
    move = _describe_move(insight.price_at_call, final_price)
    conjunction = "and" if insight.state is InsightState.RIGHT else "but"
    margin = _describe_margin(insight, final_price)
    summary = (
        f"{company_name} {move}, {conjunction} the call needed a close of "
        f"{_describe_requirement(insight)}."
    )
    if insight.final_date and insight.final_date < get_eastern_date(insight.window_end):
        return f"{summary} It last traded on {format_date(insight.final_date)}, closing {margin}."
    return f"{summary} It closed {margin}."


def _describe_requirement(insight: Insight) -> str:
    bound = "more" if insight.direction is InsightDirection.UP else "less"
    end_date = format_date(get_eastern_date(insight.window_end))
    return f"{format_price(insight.threshold)} or {bound} on {end_date}"


def _describe_move(price_at_call: Decimal, final_price: Decimal) -> str:
    move_pct = compute_change_percent(final_price, price_at_call)
    if move_pct is None or round_half_up(move_pct, 1) == 0:
        return "ended flat"
    return describe_change(move_pct)


def _describe_margin(insight: Insight, final_price: Decimal) -> str:
    margin = compute_margin(final_price, insight.direction, insight.threshold)
    # The margin has the precision of the prices: "$0.40", where format_price gives "$0.4000".
    amount = f"${abs(margin):,}"
    is_up_call = insight.direction is InsightDirection.UP
    if margin == 0:
        return "exactly there"
    if margin > 0:
        return f"{amount} {'above' if is_up_call else 'below'} that"
    return f"{amount} {'short' if is_up_call else 'too high'}"
