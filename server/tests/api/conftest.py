import uuid

import pytest

from dev.fake_receipt_verifier import FakeReceiptVerifier
from tests.support.accounts import create_user
from tests.support.api import SAMPLE_REQUESTS, THREAD_ID, send_request
from tests.support.market import create_stock
from tests.support.screener import create_screened_stock
from tests.support.threads import create_thread
from tickerlight.billing.models import Store


@pytest.fixture
def user(session):
    """Has Premium, so that no quota stops a request before its route runs."""
    return create_user(session, premium=True)


@pytest.fixture
def receipt_verifiers():
    return {store: FakeReceiptVerifier(store) for store in Store}


@pytest.fixture
def sample_data(session, user, client):
    """The stock, and the thread, alert and saved screen of `user`, that the samples name."""
    stock = create_stock(session, "ACME", "Acme", closes=range(61, 101))
    create_screened_stock(session, "ACME", rsi=25)
    create_thread(session, user, stock).id = uuid.UUID(THREAD_ID)
    session.commit()
    send_request(client, SAMPLE_REQUESTS["PUT /alerts/{id}"])
    send_request(client, SAMPLE_REQUESTS["PUT /screens/saved/{id}"])


@pytest.fixture
def route_client(label, client, ingest_client, sample_data):
    """Holds the token that the operation `label` needs."""
    return ingest_client if "/ingest/" in label else client
