from datetime import date

from pydantic import Field

from tickerlight.core.schemas import JsonDecimal, Schema

MAX_MOVER_COUNT = 3


class SummaryMover(Schema):
    symbol: str
    name: str
    change_pct: JsonDecimal
    reason: str


class WatchlistSummary(Schema):
    trading_date: date
    is_today: bool
    stale: bool
    headline: str
    breadth: str = Field(examples=["4 of your 6 stocks are down"])
    movers: list[SummaryMover]


class SummaryResponse(Schema):
    summary: WatchlistSummary | None = Field(description="Null for an empty watchlist.")
