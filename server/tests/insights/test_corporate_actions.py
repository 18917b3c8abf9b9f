import pytest

from tests.support.insights import close_window, create_insight, fetch_insight
from tests.support.market import create_stock
from tests.support.threads import list_messages
from tickerlight.insights.tasks import grade_insights


@pytest.fixture
def stock(session, clock):
    clock.set_eastern_time("2027-01-12 16:05")
    return create_stock(session, "NVDA", "Nvidia", closes=[1000, 1000])


def ingest_item(ingest_client, kind, **fields):
    response = ingest_client.post(f"/ingest/{kind}", json={"items": [{"symbol": "NVDA"} | fields]})
    assert response.json["acceptedCount"] == 1


def ingest_split(ingest_client, effective_date="2027-01-13"):
    ingest_item(ingest_client, "splits", effectiveDate=effective_date, newShares=10)


@pytest.mark.parametrize("delivery_count", [1, 2])
def test_split_rescales_an_open_call_once(clock, client, ingest_client, insight, delivery_count):
    clock.set_eastern_time("2027-01-13 10:00")

    for _ in range(delivery_count):
        ingest_split(ingest_client)
    ingest_item(ingest_client, "quotes", price=102, volume=1, asOf=clock.now.isoformat())

    rescaled = fetch_insight(client, insight)
    assert (rescaled["priceAtCall"], rescaled["threshold"]) == (100, 105)
    assert (rescaled["trackingPct"], rescaled["splitAdjusted"]) == (2, True)


def test_split_leaves_a_graded_call_unchanged(
    session, clock, client, ingest_client, stock, insight
):
    close_window(session, clock, stock, insight, 1040)
    clock.set_eastern_time("2027-01-21 10:00")

    ingest_split(ingest_client, "2027-01-21")

    graded = fetch_insight(client, insight)
    assert (graded["priceAtCall"], graded["threshold"], graded["finalPrice"]) == (1000, 1050, 1040)


def test_late_split_record_leaves_a_call_at_the_new_price_unchanged(
    session, clock, client, ingest_client, user, stock
):
    clock.set_eastern_time("2027-01-13 10:00")
    ingest_item(ingest_client, "quotes", price=102, volume=1, asOf=clock.now.isoformat())
    insight = create_insight(session, user, stock)

    ingest_split(ingest_client)

    assert fetch_insight(client, insight)["priceAtCall"] == 102


@pytest.fixture
def misgraded_insight(clock, client, ingest_client, insight):
    """A call from 1000 to 1050, graded on a close of 106 before the split was recorded."""
    client.put("/watchlist/NVDA")
    clock.now = insight.window_end
    ingest_item(ingest_client, "quotes", price=106, volume=1, asOf=clock.now.isoformat())
    grade_insights()
    return insight


def test_late_split_record_regrades_a_call(client, ingest_client, misgraded_insight):
    ingest_split(ingest_client, "2027-01-20")

    regraded = fetch_insight(client, misgraded_insight)
    assert (regraded["state"], regraded["movePct"]) == ("right", 6)


def test_regraded_call_is_posted(session, user, stock, ingest_client, misgraded_insight):
    ingest_split(ingest_client, "2027-01-20")

    title = list_messages(session, user, stock)[-1].title
    assert title == "Allowing for the split, the up call on NVDA was Right"


def test_grading_waits_for_an_announced_split_to_be_applied(
    session, clock, client, ingest_client, stock, insight
):
    ingest_split(ingest_client)

    close_window(session, clock, stock, insight, 106)

    assert fetch_insight(client, insight)["state"] == "open"


def test_call_follows_a_renamed_symbol(clock, client, ingest_client, insight):
    ingest_item(ingest_client, "listings", symbol="NEW", previousSymbol="NVDA")
    clock.now = insight.window_end
    ingest_item(
        ingest_client, "quotes", symbol="NEW", price=1060, volume=1, asOf=clock.now.isoformat()
    )

    grade_insights()

    graded = fetch_insight(client, insight)
    assert (graded["symbol"], graded["state"]) == ("NEW", "right")
