"""Turns simulated companies and their quarters into ingestion records."""

from collections.abc import Sequence
from decimal import Decimal

from dev.simulation.companies import SimulatedCompany
from dev.simulation.quarters import Quarter
from tickerlight.ingestion.records import (
    EarningsRecord,
    FinancialsRecord,
    FundamentalsRecord,
    ListingRecord,
)
from tickerlight.market.models import Sector


def build_listing(company: SimulatedCompany) -> ListingRecord:
    return ListingRecord(
        symbol=company.symbol,
        name=company.name,
        exchange=company.exchange,
        sector=None if company.is_etf else Sector(company.sector),
        industry=company.industry,
        is_etf=company.is_etf,
    )


def build_earnings(quarter: Quarter, *, is_reported: bool) -> EarningsRecord:
    return EarningsRecord(
        symbol=quarter.company.symbol,
        reported_at=quarter.reported_at,
        eps_estimate=Decimal(quarter.eps_estimate),
        eps_actual=Decimal(quarter.eps_actual) if is_reported else None,
    )


def build_financials(quarter: Quarter) -> FinancialsRecord:
    return FinancialsRecord(
        symbol=quarter.company.symbol,
        period_end=quarter.period_end,
        revenue=Decimal(quarter.revenue),
        gross_profit=Decimal(quarter.gross_profit),
        net_income=Decimal(quarter.net_income),
    )


def build_fundamentals(trailing_quarters: Sequence[Quarter]) -> FundamentalsRecord:
    company = trailing_quarters[0].company
    revenue = sum(quarter.revenue for quarter in trailing_quarters)
    revenue_per_share = Decimal(revenue) / company.share_count
    return FundamentalsRecord(
        symbol=company.symbol,
        eps=Decimal(sum(quarter.eps_actual for quarter in trailing_quarters)),
        dividend_per_share=Decimal(company.price * company.dividend_yield / 100),
        revenue_per_share=revenue_per_share,
        book_value_per_share=revenue_per_share * Decimal("1.2"),
        shares_outstanding=Decimal(company.share_count),
    )
