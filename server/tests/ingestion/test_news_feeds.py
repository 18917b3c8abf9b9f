import socket

import pytest
from sqlalchemy import event

from tests.support.clock import parse_eastern_time
from tests.support.ingestion import select_rows, select_values
from tests.support.market import create_stock
from tickerlight.core.database import get_engine
from tickerlight.ingestion import news_feeds
from tickerlight.ingestion.tasks import poll_news_feeds
from tickerlight.news.models import Headline

HEADLINE = "Nvidia & partners open a factory"
RSS = """<?xml version="1.0"?><rss version="2.0"><channel><title>Markets</title>
<item><title>Nvidia item without a date</title><link>https://example.com/undated</link></item>
<item><title>Nvidia &amp; partners open a factory</title><link>https://www.example.com/1</link>
<pubDate>Tue, 12 Jan 2027 09:15:00 -0500</pubDate></item></channel></rss>"""
ATOM = """<?xml version="1.0"?><feed xmlns="http://www.w3.org/2005/Atom"><title>Markets</title>
<entry><title>Nvidia &amp; partners open a factory</title><link href="https://example.com/1"/>
<updated>2027-01-12T14:15:00Z</updated></entry></feed>"""


@pytest.fixture(autouse=True)
def stock(session):
    return create_stock(session, "NVDA", "Nvidia")


@pytest.fixture
def serve_feed(httpserver, settings):
    def add_feed(body, status=200):
        path = f"/feed-{len(settings.news_feed_urls)}"
        httpserver.expect_request(path).respond_with_data(body, status)
        settings.news_feed_urls.append(httpserver.url_for(f"{path}?key=secret"))

    return add_feed


@pytest.mark.parametrize("body", [RSS, ATOM], ids=["rss", "atom"])
def test_entry_is_stored_once_with_its_source_and_time(serve_feed, session, body):
    serve_feed(body)

    poll_news_feeds()
    poll_news_feeds()

    assert select_rows(session, Headline.text, Headline.source, Headline.published_at) == [
        (HEADLINE, "example.com", parse_eastern_time("2027-01-12 09:15"))
    ]


@pytest.mark.parametrize(
    ("body", "status", "expected_reason"),
    [
        ("", 503, "HTTP status 503"),
        ("<html><body>Sign in</body></html>", 200, "the response is neither RSS nor Atom"),
        (RSS + " " * news_feeds.MAX_FEED_BYTES, 200, "the response exceeds"),
    ],
    ids=["error status", "not a feed", "oversized"],
)
def test_failing_feed_does_not_stop_the_next(
    serve_feed, session, caplog, body, status, expected_reason
):
    serve_feed(body, status)
    serve_feed(ATOM)

    poll_news_feeds()

    assert f"NEWS_FEED_URLS[0] failed: {expected_reason}" in caplog.text
    assert select_values(session, Headline.text) == [HEADLINE]


def test_unresponsive_feed_times_out_without_logging_its_url(settings, monkeypatch, caplog):
    monkeypatch.setattr(news_feeds, "FEED_TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as server:
        settings.news_feed_urls = [f"http://127.0.0.1:{server.getsockname()[1]}/?key=secret"]

        poll_news_feeds()

    assert caplog.messages == ["NEWS_FEED_URLS[0] failed: ReadTimeout"]


def test_feed_is_stored_while_an_earlier_one_hangs(serve_feed, settings, caplog):
    with socket.create_server(("127.0.0.1", 0)) as server:
        settings.news_feed_urls = [f"http://127.0.0.1:{server.getsockname()[1]}"]
        serve_feed(ATOM)
        # The commit of the second feed ends the first download before its timeout.
        event.listen(get_engine(), "commit", lambda _connection: server.close())

        poll_news_feeds()

    assert "NEWS_FEED_URLS[0] failed: ConnectionError" in caplog.messages


def test_response_that_names_a_local_file_is_not_opened(serve_feed, session, tmp_path):
    path = tmp_path / "feed.xml"
    path.write_text(RSS)
    serve_feed(str(path))

    poll_news_feeds()

    assert select_values(session, Headline.text) == []
