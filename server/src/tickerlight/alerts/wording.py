"""The titles and texts of alert messages, which are also their pushes."""

from typing import NamedTuple

from tickerlight.alerts.conditions import PERCENT_DECIMALS, Tick
from tickerlight.alerts.models import Alert, AlertType
from tickerlight.core.formatting import (
    Number,
    format_date,
    format_percent,
    format_price,
    round_half_up,
)
from tickerlight.market.earnings import compute_eps_surprise, describe_eps_result
from tickerlight.market.gaps import PriceGap
from tickerlight.market.models import EarningsReport, Split
from tickerlight.news.move_reasons import MoveExplanation


class Wording(NamedTuple):
    title: str
    text: str


def describe_trigger(alert: Alert, tick: Tick, gap: PriceGap | None) -> Wording:
    assert alert.value is not None, f"only an earnings alert has no value: alert_id={alert.id}"
    symbol, price = alert.security.symbol, format_price(tick.price)
    period = f"since {format_date(gap.previous_date)}" if gap else "on the day"
    if alert.type is AlertType.DAY_MOVE_PCT:
        return Wording(
            f"{symbol} is {_describe_change(tick.change_percent or 0)} {period}",
            f"It traded at {price}. You asked to hear about a move of "
            f"{alert.value.normalize():f}% or more.",
        )
    crossing = "rose above" if alert.type is AlertType.PRICE_ABOVE else "fell below"
    verb = "reached" if tick.price == alert.value else crossing
    change = f", {_describe_change(tick.change_percent)} {period}" if tick.change_percent else ""
    return Wording(f"{symbol} {verb} {format_price(alert.value)}", f"It traded at {price}{change}.")


def describe_earnings_result(symbol: str, report: EarningsReport) -> Wording:
    title = f"{symbol} reported earnings"
    if surprise := compute_eps_surprise(report):
        title = f"{symbol} {'beat' if surprise > 0 else 'missed'} its earnings estimate"
    return Wording(title, f"{describe_eps_result(report)}.")


def describe_earnings_reaction(
    symbol: str, report: EarningsReport, close: Number, change_percent: Number
) -> Wording:
    return Wording(
        f"{symbol} closed {_describe_change(change_percent)} after earnings",
        f"It ended at {format_price(close)} after its {format_date(report.report_date)} report. "
        f"{describe_eps_result(report)}.",
    )


def describe_unusual_move(symbol: str, explanation: MoveExplanation) -> Wording:
    move = explanation.attribution
    usual_move = format_percent(move.typical_change_pct or 0)
    return Wording(
        f"{symbol} is {_describe_change(move.change_pct)} at {format_price(move.end_price)}",
        f"{explanation.reason} It usually moves about {usual_move} a day.",
    )


def describe_late_split(symbol: str, split: Split) -> Wording:
    ratio = f"{split.new_shares.normalize():f}-for-{split.old_shares.normalize():f}"
    return Wording(
        f"Correction: {symbol} split {ratio} on {format_date(split.effective_date)}",
        "A split changes the share price, not what a holding is worth. We heard of it late, so "
        "messages since then may have mistaken it for a move. Prices and alerts are now adjusted.",
    )


def _describe_change(percent: Number) -> str:
    size = abs(round_half_up(percent, PERCENT_DECIMALS))
    if size == 0:
        return "unchanged"
    return f"{'up' if percent > 0 else 'down'} {format_percent(size, PERCENT_DECIMALS)}"
