from sqlalchemy import select

from tests.support.news import create_headline
from tickerlight.news.link_storage import rescore_outdated_headlines
from tickerlight.news.models import HeadlineLink
from tickerlight.news.sentiment.labels import Sentiment
from tickerlight.news.tasks import rescore_headlines


def test_headline_scored_by_another_model_is_rescored(session, amd):
    create_headline(session, amd, "AMD soars on record profit", sentiment_score=-0.9)

    rescore_headlines()

    assert session.scalars(select(HeadlineLink.sentiment)).all() == [Sentiment.POSITIVE]


def test_rescoring_keeps_a_tagged_symbol(session, amd):
    create_headline(session, amd, "Stocks open higher", is_named=False)

    rescore_headlines()

    links = session.execute(select(HeadlineLink.security_id, HeadlineLink.is_named))
    assert links.all() == [(amd.id, False)]


def test_headline_is_rescored_once(session, amd):
    create_headline(session, amd, "AMD soars on record profit")

    rescore_headlines()

    assert rescore_outdated_headlines(session) == 0
