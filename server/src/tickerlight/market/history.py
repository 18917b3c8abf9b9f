"""Daily candles as NumPy arrays, for indicators and statistics."""

import io
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

import numpy as np
from numpy.typing import NDArray
from psycopg import Connection
from sqlalchemy.orm import Session

# A year of trading plus the warm-up of the indicators.
HISTORY_CANDLE_COUNT = 300

FloatArray = NDArray[np.float64]

_COPY_CANDLES = """
    COPY (
        SELECT requested.id, trading_date - DATE '1970-01-01', open, high, low, close, volume
        FROM unnest(%(security_ids)s::integer[]) AS requested (id), LATERAL (
            SELECT * FROM daily_candles
            WHERE security_id = requested.id
                AND trading_date <= %(last_date)s
                AND (is_final OR NOT %(final_only)s)
            ORDER BY trading_date DESC
            LIMIT %(candle_count)s
        ) AS candles
    ) TO STDOUT
"""


@dataclass(frozen=True)
class PriceHistory:
    """Arrays of equal length, oldest first."""

    dates: NDArray[np.datetime64]
    opens: FloatArray
    highs: FloatArray
    lows: FloatArray
    closes: FloatArray
    volumes: FloatArray

    def __len__(self) -> int:
        return len(self.dates)

    def __getitem__(self, rows: slice) -> "PriceHistory":
        return PriceHistory(
            self.dates[rows],
            self.opens[rows],
            self.highs[rows],
            self.lows[rows],
            self.closes[rows],
            self.volumes[rows],
        )

    @property
    def last_date(self) -> date:
        last_date: date = self.dates[-1].item()
        return last_date


def load_price_histories(
    session: Session,
    security_ids: Iterable[int],
    *,
    candle_count: int | None = HISTORY_CANDLE_COUNT,
    last_date: date | None = None,
    final_only: bool = False,
) -> dict[int, PriceHistory]:
    """Return the last `candle_count` candles (None for all) of each security that has any."""
    parameters = {
        "security_ids": sorted(set(security_ids)),
        "last_date": last_date or date.max,
        "final_only": final_only,
        "candle_count": candle_count,
    }
    connection = session.connection().connection.driver_connection
    assert isinstance(connection, Connection)
    # COPY and loadtxt create no Python object for each value, as a SELECT would.
    with connection.cursor() as cursor, cursor.copy(_COPY_CANDLES, parameters) as copy:
        content = b"".join(copy)
    return _split_by_security(np.loadtxt(io.BytesIO(content), ndmin=2)) if content else {}


def _split_by_security(table: FloatArray) -> dict[int, PriceHistory]:
    ids, epoch_days, *values = table[np.lexsort((table[:, 1], table[:, 0]))].T.copy()
    all_candles = PriceHistory(epoch_days.astype("datetime64[D]"), *values)
    security_ids, starts, counts = np.unique(ids, return_index=True, return_counts=True)
    return {
        int(security_id): all_candles[start : start + count]
        for security_id, start, count in zip(security_ids, starts, counts, strict=True)
    }
