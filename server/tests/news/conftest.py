import pytest

from tests.support.market import create_stock


@pytest.fixture
def amd(session):
    return create_stock(session, "AMD", "Advanced Micro Devices")


@pytest.fixture
def intel(session):
    return create_stock(session, "INTC", "Intel")
