"""A killed worker and a PostgreSQL restart both end a connection in mid-transaction."""

from contextlib import contextmanager

import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from tests.support.alerts import put_alert
from tests.support.database import count_rows
from tests.support.ingestion import build_candle, build_quote, ingest_items
from tests.support.insights import close_window, create_insight
from tests.support.market import create_stock
from tests.support.threads import create_device, deliver_pushes, list_messages
from tickerlight.alerts.tasks import evaluate_alerts
from tickerlight.insights.tasks import grade_insights
from tickerlight.market.models import DailyCandle, Security
from tickerlight.notifications.models import PendingPush


@contextmanager
def disconnect_on_insert(session, model):
    """Make PostgreSQL terminate each connection that inserts into the table of `model`."""
    session.execute(
        text(f"""
            CREATE FUNCTION disconnect() RETURNS trigger LANGUAGE plpgsql
            AS 'BEGIN PERFORM pg_terminate_backend(pg_backend_pid()); RETURN NEW; END';
            CREATE TRIGGER disconnect BEFORE INSERT ON {model.__tablename__}
            FOR EACH ROW EXECUTE FUNCTION disconnect()
        """)
    )
    session.commit()
    try:
        yield
    finally:
        session.execute(text("DROP FUNCTION disconnect CASCADE"))
        session.commit()


@pytest.fixture
def stock(session):
    return create_stock(session, "ACME")


def test_interrupted_evaluation_fires_the_alert_once(
    session, user, client, ingest_client, push_sender, stock
):
    create_device(session, user)
    put_alert(client, value=101, symbol="ACME")
    ingest_items(ingest_client, "quotes", build_quote(102))
    with disconnect_on_insert(session, PendingPush), pytest.raises(OperationalError):
        evaluate_alerts()

    evaluate_alerts()

    assert (len(list_messages(session, user, stock)), len(deliver_pushes(push_sender))) == (1, 1)


def test_interrupted_grading_posts_the_result_once(
    session, user, client, clock, push_sender, stock
):
    client.put("/watchlist/ACME")
    insight = create_insight(session, user, stock)
    create_device(session, user)
    with disconnect_on_insert(session, PendingPush), pytest.raises(OperationalError):
        close_window(session, clock, stock, insight, 110)

    grade_insights()

    kinds = [message.kind for message in list_messages(session, user, stock)]
    assert (kinds, len(deliver_pushes(push_sender))) == (["insight", "insightResult"], 1)


def test_interrupted_candle_batch_gets_503_and_stores_nothing(session, ingest_client):
    body = {"items": [build_candle("2027-01-11", 100)]}

    with disconnect_on_insert(session, DailyCandle):
        response = ingest_client.post("/ingest/candles", json=body)

    assert (response.status_code, count_rows(session, Security)) == (503, 0)
