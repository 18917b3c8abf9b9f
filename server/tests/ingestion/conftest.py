import pytest

from tests.support.market import create_security


@pytest.fixture
def security(session):
    return create_security(session, "ACME", "Acme")
