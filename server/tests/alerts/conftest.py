import pytest

from tests.support.alerts import ScriptedFeed
from tests.support.market import create_stock
from tests.support.threads import create_device, list_messages


@pytest.fixture
def closes():
    """The closes of `stock` up to the current price. A test parametrizes it to change them."""
    return (198, 198)


@pytest.fixture(autouse=True)
def stock(session, closes):
    return create_stock(session, "AAPL", "Apple", closes=closes)


@pytest.fixture(autouse=True)
def device(session, user):
    return create_device(session, user)


@pytest.fixture
def feed(ingest_client, clock):
    return ScriptedFeed(ingest_client, clock)


@pytest.fixture
def list_titles(session, user, stock):
    return lambda: [message.title for message in list_messages(session, user, stock)]
