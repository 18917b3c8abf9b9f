"""Daily candles as NumPy arrays, for indicators and statistics."""

from collections.abc import Iterable
from dataclasses import dataclass, fields
from datetime import date

import numpy as np
from numpy.typing import NDArray
from sqlalchemy.orm import Session

# A year of trading plus the warm-up of the indicators.
HISTORY_CANDLE_COUNT = 300

FloatArray = NDArray[np.float64]

# One row for each security, with its candles packed as big-endian doubles. A row for each candle
# would take several times longer to read in Python.
_SELECT_PACKED_CANDLES = """
    SELECT requested.id, (
        SELECT string_agg(
            float8send(trading_date - DATE '1970-01-01') || float8send(open) || float8send(high)
                || float8send(low) || float8send(close) || float8send(volume),
            ''
        )
        FROM (
            SELECT * FROM daily_candles
            WHERE security_id = requested.id
                AND trading_date <= %(last_date)s
                AND (is_final OR NOT %(final_only)s)
            ORDER BY trading_date DESC
            LIMIT %(candle_count)s
        ) AS candles
    )
    FROM unnest(%(security_ids)s::integer[]) AS requested (id)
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
    rows = session.connection().exec_driver_sql(_SELECT_PACKED_CANDLES, parameters)
    return {security_id: _unpack_candles(packed) for security_id, packed in rows if packed}


def _unpack_candles(packed: bytes) -> PriceHistory:
    candles = np.frombuffer(packed, dtype=">f8").reshape(-1, len(fields(PriceHistory)))
    epoch_days, *values = candles[candles[:, 0].argsort()].T.astype(np.float64, order="C")
    return PriceHistory(epoch_days.astype("datetime64[D]"), *values)
