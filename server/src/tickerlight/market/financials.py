"""Growth and margins of the latest reported quarter."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tickerlight.core.sql import equals_any
from tickerlight.market.changes import compute_change_percent
from tickerlight.market.models import QuarterlyFinancials

_YEAR = timedelta(days=365)
# A fiscal year of 52 or 53 weeks ends its quarters on other dates each year.
_QUARTER_END_TOLERANCE = timedelta(days=15)


@dataclass(frozen=True)
class QuarterSummary:
    """Growth is year over year. Growth and margins are in percent."""

    quarter_end: date
    revenue: Decimal | None
    net_income: Decimal | None
    revenue_growth: Decimal | None
    earnings_growth: Decimal | None
    gross_margin: Decimal | None
    net_margin: Decimal | None


def load_latest_quarters(
    session: Session, security_ids: Iterable[int]
) -> dict[int, QuarterSummary]:
    """Summarize the latest quarter of each security that has financials."""
    latest = (
        select(
            QuarterlyFinancials.security_id,
            func.max(QuarterlyFinancials.quarter_end).label("quarter_end"),
        )
        .where(equals_any(QuarterlyFinancials.security_id, security_ids))
        .group_by(QuarterlyFinancials.security_id)
        .subquery()
    )
    year_earlier = latest.c.quarter_end - _YEAR
    is_latest = QuarterlyFinancials.quarter_end == latest.c.quarter_end
    is_year_earlier = QuarterlyFinancials.quarter_end.between(
        year_earlier - _QUARTER_END_TOLERANCE, year_earlier + _QUARTER_END_TOLERANCE
    )
    quarters_by_id = defaultdict(list)
    for quarter in session.scalars(
        select(QuarterlyFinancials)
        .join(latest, latest.c.security_id == QuarterlyFinancials.security_id)
        .where(is_latest | is_year_earlier)
        .order_by(QuarterlyFinancials.quarter_end.desc())
    ):
        quarters_by_id[quarter.security_id].append(quarter)
    return {key: _summarize_quarters(quarters) for key, quarters in quarters_by_id.items()}


def _summarize_quarters(quarters: Sequence[QuarterlyFinancials]) -> QuarterSummary:
    latest = quarters[0]
    year_earlier = quarters[1] if len(quarters) > 1 else QuarterlyFinancials()
    return QuarterSummary(
        quarter_end=latest.quarter_end,
        revenue=latest.revenue,
        net_income=latest.net_income,
        revenue_growth=_compute_growth(latest.revenue, year_earlier.revenue),
        earnings_growth=_compute_growth(latest.net_income, year_earlier.net_income),
        gross_margin=compute_margin(latest.gross_profit, latest.revenue),
        net_margin=compute_margin(latest.net_income, latest.revenue),
    )


def _compute_growth(current: Decimal | None, earlier: Decimal | None) -> Decimal | None:
    return None if current is None else compute_change_percent(current, earlier)


def compute_margin(profit: Decimal | None, revenue: Decimal | None) -> Decimal | None:
    # A profit above revenue means that the source reports only a part of the revenue, as some do
    # for banks and REITs, or a one-off gain. Neither is a margin.
    if profit is None or revenue is None or revenue <= 0 or profit > revenue:
        return None
    return profit / revenue * 100
