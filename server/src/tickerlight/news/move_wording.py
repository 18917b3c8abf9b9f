"""The one-line reason for a move. News is named as coinciding with it, never as its cause."""

import textwrap
from collections.abc import Sequence

from tickerlight.core.formatting import format_date, format_dollars, format_number
from tickerlight.market.attribution import MoveAttribution, MoveDriver
from tickerlight.market.changes import describe_change
from tickerlight.market.earnings import compute_eps_surprise
from tickerlight.market.models import EarningsReport, Sector
from tickerlight.news.queries import ScoredHeadline
from tickerlight.news.sentiment.labels import Sentiment

# A smaller move, in percent, needs no reason.
FLAT_MOVE_PERCENT = 0.25
# Large companies have headlines every day, so one beside a smaller move says nothing about it.
MIN_NEWSWORTHY_MOVE_PERCENT = 1
MAX_QUOTED_HEADLINE_LENGTH = 90

SECTOR_STOCK_NAMES = {
    Sector.TECHNOLOGY: "tech stocks",
    Sector.HEALTH_CARE: "health care stocks",
    Sector.FINANCIALS: "financial stocks",
    Sector.CONSUMER_DISCRETIONARY: "retail and leisure stocks",
    Sector.CONSUMER_STAPLES: "consumer staples stocks",
    Sector.COMMUNICATION_SERVICES: "media and telecom stocks",
    Sector.INDUSTRIALS: "industrial stocks",
    Sector.ENERGY: "energy stocks",
    Sector.MATERIALS: "materials stocks",
    Sector.UTILITIES: "utility stocks",
    Sector.REAL_ESTATE: "real estate stocks",
}


def describe_reason(
    move: MoveAttribution, report: EarningsReport | None, headlines: Sequence[ScoredHeadline]
) -> str:
    if move.gap:
        return f"That is since {format_date(move.gap.previous_date)}: we have no prices in between."
    if report and move.start_date == move.end_date:
        return f"{_describe_reaction(move, report)} {_describe_report(report)}."
    if report and move.driver is MoveDriver.COMPANY:
        return f"The period included {_describe_report(report)}."
    if abs(move.change_pct) < FLAT_MOVE_PERCENT:
        return "Little changed."
    if move.driver is MoveDriver.MARKET and move.market_change_pct is not None:
        market_change = describe_change(move.market_change_pct)
        return f"Mostly the market: {move.market_name} {market_change}."
    if move.driver is MoveDriver.SECTOR and move.sector and move.sector_change_pct is not None:
        return _describe_sector_move(move, SECTOR_STOCK_NAMES[move.sector], move.sector_change_pct)
    return _describe_company_move(move, headlines)


def _describe_reaction(move: MoveAttribution, report: EarningsReport) -> str:
    if float(compute_eps_surprise(report) or 0) * move.change_pct >= 0:
        return "Came after"
    return "Rose despite" if move.change_pct > 0 else "Fell despite"


def _describe_report(report: EarningsReport) -> str:
    if report.eps_actual is None:
        return "an earnings report (result not available)"
    if report.eps_estimate is None:
        return f"earnings of {format_dollars(report.eps_actual)} a share"
    actual, estimate = format_dollars(report.eps_actual), format_dollars(report.eps_estimate)
    surprise = compute_eps_surprise(report)
    if not surprise:
        return f"earnings of {actual} a share, as expected"
    outcome = "beat" if surprise > 0 else "miss"
    return f"an earnings {outcome}: {actual} a share against {estimate} expected"


def _describe_sector_move(move: MoveAttribution, peers: str, sector_change_pct: float) -> str:
    if sector_change_pct * move.change_pct <= 0:
        comparison = "held up better than" if move.change_pct > 0 else "lagged"
        return f"Mostly its sector: {peers} {comparison} the market."
    if move.is_volume_unusual:
        verb = "Rose" if move.change_pct > 0 else "Fell"
        return f"{verb} with {peers}{_describe_volume(move)}."
    return f"Mostly its sector: {peers} {describe_change(sector_change_pct)}."


def _describe_company_move(move: MoveAttribution, headlines: Sequence[ScoredHeadline]) -> str:
    matching_sentiment = Sentiment.POSITIVE if move.change_pct > 0 else Sentiment.NEGATIVE
    is_newsworthy = abs(move.change_pct) >= MIN_NEWSWORTHY_MOVE_PERCENT
    if is_newsworthy and headlines and headlines[0].sentiment is matching_sentiment:
        text = textwrap.shorten(headlines[0].text, MAX_QUOTED_HEADLINE_LENGTH, placeholder="…")
        return f"In the news: “{text}”"
    news_status = "No clear cause in the news" if headlines else "No company news found"
    size = "An unusually large move of its own" if move.is_unusual_move else "Mostly its own move"
    return f"{size}{_describe_volume(move)}. {news_status}."


def _describe_volume(move: MoveAttribution) -> str:
    if move.relative_volume is None or not move.is_volume_unusual:
        return ""
    return f" on {format_number(move.relative_volume)}× its usual volume"
