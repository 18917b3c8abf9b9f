"""Ingests the simulated reports and headlines that have been published and are not yet stored."""

from collections import defaultdict
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dev.simulation.company_records import build_earnings, build_financials, build_fundamentals
from dev.simulation.headlines import SOURCE, build_headlines
from dev.simulation.quarters import Quarter, list_quarters
from tickerlight.ingestion import company_figures
from tickerlight.market.calendar import get_calendar, get_eastern_date
from tickerlight.market.models import EarningsReport
from tickerlight.news.models import Headline
from tickerlight.news.storage import store_headlines

NEWS_HISTORY = timedelta(days=30)


def publish_reports(session: Session, history_start: datetime, now: datetime) -> None:
    """Store each new result with its financials, the trailing figures and the next report date."""
    last_report_time = session.scalar(
        select(func.max(EarningsReport.reported_at)).where(EarningsReport.eps_actual.is_not(None))
    )
    start_time = last_report_time or history_start
    earnings, financials, fundamentals = [], [], []
    for quarters in _group_by_company(list_quarters(start_time.year - 2, now.year)):
        reported = [quarter for quarter in quarters if quarter.reported_at <= now]
        new_quarters = [quarter for quarter in reported if quarter.reported_at > start_time]
        if new_quarters:
            earnings += [build_earnings(quarter, is_reported=True) for quarter in new_quarters]
            earnings.append(build_earnings(quarters[len(reported)], is_reported=False))
            financials += [build_financials(quarter) for quarter in new_quarters]
            fundamentals.append(build_fundamentals(reported[-4:]))
    if earnings:
        company_figures.ingest_financials(session, financials, now)
        company_figures.ingest_fundamentals(session, fundamentals, now)
        company_figures.ingest_earnings(session, earnings, now)


def publish_headlines(session: Session, now: datetime) -> None:
    last_time = func.greatest(func.max(Headline.published_at), now - NEWS_HISTORY)
    start_time = session.scalars(select(last_time).where(Headline.source == SOURCE)).one()
    days = get_calendar().list_trading_days(get_eastern_date(start_time), get_eastern_date(now))
    headlines = [
        headline
        for day in days
        for headline in build_headlines(day)
        if start_time < headline.published_at <= now
    ]
    if headlines:
        store_headlines(session, headlines, now)


def _group_by_company(quarters: list[Quarter]) -> list[list[Quarter]]:
    quarters_by_company = defaultdict(list)
    for quarter in quarters:
        quarters_by_company[quarter.company_index].append(quarter)
    return list(quarters_by_company.values())
