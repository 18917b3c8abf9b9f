from datetime import timedelta

from sqlalchemy import select

from dev.demo_account import seed_market_with_demo_account
from dev.simulation.feed import FeedOptions
from tickerlight.insights.models import Insight, InsightState
from tickerlight.threads.models import Message, MessageKind, MessageRole, MessageStatus

SHORT_HISTORY = FeedOptions(history=timedelta(days=200), backfills_intraday=False)


def test_demo_account_shows_every_kind_of_card(session, clock):
    seed_market_with_demo_account(session, clock.now, SHORT_HISTORY)

    assert set(session.scalars(select(Insight.state))) == set(InsightState)
    assert set(session.scalars(select(Message.role))) == set(MessageRole)
    assert MessageKind.USER_ALERT in set(session.scalars(select(Message.kind)))
    assert set(session.scalars(select(Message.status))) == {MessageStatus.DONE}
