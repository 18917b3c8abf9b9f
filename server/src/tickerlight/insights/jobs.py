"""The periodic work. Each batch commits, so an interrupted run resumes where it stopped."""

from datetime import datetime

from sqlalchemy.orm import Session

from tickerlight.core.batching import split_into_batches
from tickerlight.insights.creation import list_due_drafts, post_insights
from tickerlight.insights.grading import list_due_outcomes, resolve_insights
from tickerlight.insights.scanning import list_unscanned_security_ids, scan_securities
from tickerlight.market.calendar import get_calendar

BATCH_SIZE = 500


def create_due_insights(session: Session, now: datetime) -> None:
    """Scan the last close and post its signals. A signal expires at the next close."""
    signal_date = get_calendar().get_last_closed_date(now)
    unscanned_ids = list_unscanned_security_ids(session, signal_date)
    for security_ids in split_into_batches(unscanned_ids, BATCH_SIZE):
        scan_securities(session, security_ids, signal_date)
        session.commit()
    for drafts in split_into_batches(list_due_drafts(session, signal_date), BATCH_SIZE):
        post_insights(session, drafts, now)
        session.commit()


def grade_due_insights(session: Session, now: datetime) -> None:
    for outcomes in split_into_batches(list_due_outcomes(session, now), BATCH_SIZE):
        resolve_insights(session, dict(outcomes), now)
        session.commit()
