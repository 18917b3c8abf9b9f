import uuid
from datetime import datetime
from typing import Self

from pydantic import Field

from tickerlight.core.schemas import Schema
from tickerlight.watchlist.items import MAX_WATCHLIST_SIZE
from tickerlight.watchlist.models import WatchlistItem


class WatchlistPositionQuery(Schema):
    position: int | None = Field(
        default=None,
        ge=0,
        lt=MAX_WATCHLIST_SIZE,
        description="The zero-based index. By default a new stock goes last.",
    )


class WatchlistItemResponse(Schema):
    id: uuid.UUID
    symbol: str
    name: str
    added_at: datetime
    position: int
    sparkline: list[float] = Field(description="Recent daily closes, oldest first.")

    @classmethod
    def from_item(cls, item: WatchlistItem, sparkline: list[float]) -> Self:
        return cls(
            id=item.id,
            symbol=item.security.symbol,
            name=item.security.name,
            added_at=item.added_at,
            position=item.position,
            sparkline=sparkline,
        )


class WatchlistResponse(Schema):
    items: list[WatchlistItemResponse]
