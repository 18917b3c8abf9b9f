import pytest

from tests.support.insights import create_insight
from tests.support.market import create_stock


@pytest.fixture
def stock(session):
    return create_stock(session, "NVDA", "Nvidia", closes=[100, 100])


@pytest.fixture
def insight(session, user, stock):
    """An up call from 100 to 105, made on 2027-01-12. Its window ends on 2027-01-20."""
    return create_insight(session, user, stock)
