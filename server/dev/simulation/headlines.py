"""Invented headlines for earnings reports and for large company shocks."""

from collections.abc import Iterator
from datetime import date, datetime, time

from dev.simulation.closes import simulate_closes
from dev.simulation.companies import COMPANIES, SimulatedCompany
from dev.simulation.quarters import Quarter, list_quarters
from tickerlight.core.clock import EASTERN_TIME
from tickerlight.news.schemas import HeadlineRecord

SOURCE = "Simulated Wire"
_PUBLICATION_TIME = time(8, 15)
_MIN_SHOCK_SCORE = 1.1
_POSITIVE_TEMPLATES = (
    "{} gains after an analyst upgrade",
    "{} rises on strong demand",
    "{} jumps as it raises its outlook",
    "{} rallies after winning a large contract",
    "{} climbs on a bigger share buyback",
)
_NEGATIVE_TEMPLATES = (
    "{} falls after an analyst downgrade",
    "{} slides on weak demand",
    "{} drops as it cuts its outlook",
    "{} slumps on concerns over rising costs",
    "{} declines after losing a large customer",
)


def build_headlines(day: date) -> Iterator[HeadlineRecord]:
    quarters = list_quarters(day.year - 1, day.year)
    for quarter in quarters:
        if quarter.reported_at.date() == day:
            yield _build_headline(
                quarter.company, _get_result_template(quarter), quarter.reported_at
            )

    reacting_companies = {quarter.company for quarter in quarters if quarter.reaction_date == day}
    published_at = datetime.combine(day, _PUBLICATION_TIME, EASTERN_TIME)
    scores = simulate_closes(day).shock_scores
    for index, (company, score) in enumerate(zip(COMPANIES, scores, strict=True)):
        if abs(score) < _MIN_SHOCK_SCORE or company.is_etf or company in reacting_companies:
            continue
        templates = _POSITIVE_TEMPLATES if score > 0 else _NEGATIVE_TEMPLATES
        template = templates[(day.toordinal() + index) % len(templates)]
        yield _build_headline(company, template, published_at)


def _get_result_template(quarter: Quarter) -> str:
    if quarter.eps_actual == quarter.eps_estimate:
        return "{} reports quarterly earnings in line with estimates"
    verb = "beats" if quarter.eps_actual > quarter.eps_estimate else "misses"
    return f"{{}} {verb} quarterly earnings estimates"


def _build_headline(
    company: SimulatedCompany, template: str, published_at: datetime
) -> HeadlineRecord:
    return HeadlineRecord(
        symbols=[company.symbol],
        # Summaries quote a headline without its source, so the text says that it is invented.
        headline=f"{template.format(company.name)} (simulated)",
        source=SOURCE,
        published_at=published_at,
        url=f"https://example.com/simulated-news/{company.symbol}/{published_at:%Y%m%d%H%M}",
    )
