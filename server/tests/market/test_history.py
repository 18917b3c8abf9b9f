from datetime import date

import pytest

from tests.support.market import create_security, create_stock
from tickerlight.market.history import load_price_histories


def test_each_security_gets_its_own_candles_oldest_first(session):
    first = create_stock(session, "A", closes=[1, 2, 3])
    second = create_stock(session, "B", closes=[7])

    histories = load_price_histories(session, [second.id, first.id])

    assert histories[first.id].closes.tolist() == [1, 2, 3]
    assert histories[second.id].dates.tolist() == [date(2027, 1, 12)]


@pytest.mark.parametrize(
    ("options", "expected_closes"),
    [
        ({"candle_count": 2}, [2, 3]),
        ({"candle_count": None}, [1, 2, 3]),
        ({"final_only": True}, [1, 2]),
        ({"last_date": date(2027, 1, 10)}, [1]),
    ],
)
def test_options_limit_the_candles(session, options, expected_closes):
    security = create_stock(session, closes=[1, 2, 3])

    history = load_price_histories(session, [security.id], **options)[security.id]

    assert history.closes.tolist() == expected_closes


def test_security_without_candles_is_absent(session):
    assert load_price_histories(session, [create_security(session).id]) == {}
