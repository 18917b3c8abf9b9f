from functools import partial

import pytest

from tests.support.assistant import fetch_answer
from tests.support.market import create_stock
from tests.support.threads import create_thread


@pytest.fixture
def thread(session, user):
    return create_thread(session, user)


@pytest.fixture
def ask(client, thread):
    """Asks a question in the general thread and returns the answer."""
    return partial(fetch_answer, client, thread)


@pytest.fixture
def apple(session):
    return create_stock(session, "AAPL", "Apple", closes=[200, 204])
