from datetime import timedelta

from tests.support.news import create_headline
from tickerlight.news.queries import list_named_headlines

DAY = timedelta(days=1)


def test_window_excludes_its_start_and_includes_its_end(session, clock, amd):
    for age_days in range(4):
        create_headline(session, amd, str(age_days), published_at=clock.now - age_days * DAY)

    headlines = list_named_headlines(session, [amd.id], clock.now - 3 * DAY, clock.now - DAY)

    assert [headline.text for headline in headlines[amd.id]] == ["1", "2"]


def test_limit_keeps_the_newest_headlines_of_each_security(session, clock, amd, intel):
    for security in (amd, intel):
        create_headline(session, security, "New")
        create_headline(session, security, "Old", published_at=clock.now - DAY)

    headlines = list_named_headlines(
        session, [amd.id, intel.id], clock.now - 2 * DAY, clock.now, limit_per_security=1
    )

    assert [[item.text for item in items] for items in headlines.values()] == [["New"], ["New"]]


def test_tagged_only_headline_is_left_out(session, clock, amd):
    create_headline(session, amd, "Stocks plunge", is_named=False)

    assert list_named_headlines(session, [amd.id], clock.now - DAY, clock.now) == {}
