import pytest
from pydantic import ValidationError
from sqlalchemy import select

from tests.support.database import count_rows, record_statements
from tests.support.market import create_stock
from tickerlight.core.clock import get_current_time
from tickerlight.market.models import Security
from tickerlight.news.models import Headline, HeadlineLink
from tickerlight.news.schemas import HeadlineRecord
from tickerlight.news.storage import store_headlines

OTHER_URL = "https://wire.example.org/42"


def build_record(**fields):
    defaults = {
        "headline": "AMD soars as Intel slumps",
        "source": "Example Wire",
        "publishedAt": "2027-01-11T15:00:00Z",
        "url": "https://news.example.com/chips",
    }
    return HeadlineRecord.model_validate(defaults | fields)


def store_records(session, *records):
    return store_headlines(session, records, get_current_time())


def get_links(session, column):
    return dict(session.execute(select(Security.symbol, column).join(HeadlineLink)).all())


@pytest.mark.parametrize(
    ("markup", "expected_text"),
    [
        ("AT&amp;T calls it &quot;solid&quot;", 'AT&T calls it "solid"'),
        ("Lowe&#8217;s <b>beats</b>\n  estimates", "Lowe’s beats estimates"),
        ("S&P stocks with P/E < 10 and yield > 4%", "S&P stocks with P/E < 10 and yield > 4%"),
    ],
)
def test_headline_is_converted_to_plain_text(markup, expected_text):
    assert build_record(headline=markup).headline == expected_text


@pytest.mark.parametrize(
    "url", ["javascript:alert(1)", "file:///story.html", "ftp://example.com/a", "/story", ""]
)
def test_url_must_be_http_or_https(url):
    with pytest.raises(ValidationError, match="url"):
        build_record(url=url)


def test_blank_headline_is_invalid():
    with pytest.raises(ValidationError, match="blank"):
        build_record(headline="&nbsp;<br>")


def test_sentiment_is_scored_for_each_named_company(session, amd, intel):
    store_records(session, build_record())

    assert get_links(session, HeadlineLink.sentiment) == {"AMD": "positive", "INTC": "negative"}


def test_tag_links_a_company_without_naming_it(session, amd, intel):
    store_records(session, build_record(headline="Intel cuts its outlook", symbols=["amd", "ZZZZ"]))

    assert get_links(session, HeadlineLink.is_named) == {"AMD": False, "INTC": True}


def test_company_name_links_each_share_class(session):
    create_stock(session, "GOOGL", "Alphabet")
    create_stock(session, "GOOG", "Alphabet")

    store_records(session, build_record(headline="Alphabet beats estimates"))

    assert get_links(session, HeadlineLink.is_named) == {"GOOGL": True, "GOOG": True}


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"headline": "UPDATE: AMD soars"},
        {"headline": "UPDATE: AMD soars", "url": "http://NEWS.example.com/chips/?utm_source=rss"},
        {"headline": "AMD Soars, as Intel Slumps", "url": OTHER_URL},
        {"publishedAt": "2027-01-12T04:00:00Z", "url": OTHER_URL},
    ],
)
def test_same_story_is_stored_once(session, fields):
    store_records(session, build_record(), build_record(**fields))

    assert count_rows(session, Headline) == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"publishedAt": "2027-01-12T06:00:00Z", "url": OTHER_URL},
        {"headline": "Intel recovers", "url": "https://news.example.com/chips?id=2"},
    ],
)
def test_different_story_is_not_a_duplicate(session, fields):
    store_records(session, build_record(), build_record(**fields))

    assert count_rows(session, Headline) == 2


def test_duplicate_adds_its_symbols_to_the_stored_headline(session, client, amd, intel):
    store_records(session, build_record(headline="Chip stocks rally", symbols=["AMD"]))
    store_records(session, build_record(headline="Chip stocks rally", symbols=["INTC"]))
    session.commit()

    items = client.get("/news?symbol=INTC").json["items"]

    assert [item["symbols"] for item in items] == [["AMD", "INTC"]]


@pytest.mark.parametrize("published_at", ["2027-01-13T00:00:00Z", "0001-01-01T00:00:00Z"])
def test_implausible_time_is_rejected_and_the_rest_are_stored(session, published_at):
    rejections = store_records(session, build_record(publishedAt=published_at), build_record())

    assert (list(rejections), count_rows(session, Headline)) == ([0], 1)


def test_statement_count_does_not_grow_with_the_batch(session, amd):
    records = [
        build_record(headline=f"AMD gains {index}%", url=f"{OTHER_URL}/{index}")
        for index in range(12)
    ]
    store_records(session, records[0])

    with record_statements() as small_batch_statements:
        store_records(session, *records[1:3])
    with record_statements() as large_batch_statements:
        store_records(session, *records[3:])

    assert len(large_batch_statements) == len(small_batch_statements)
