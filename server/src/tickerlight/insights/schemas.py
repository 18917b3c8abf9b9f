import uuid
from datetime import date, datetime

from pydantic import Field

from tickerlight.core.schemas import JsonDecimal, Schema
from tickerlight.insights.models import InsightDirection, InsightState, VoidReason


class InsightResponse(Schema):
    id: uuid.UUID
    thread_id: uuid.UUID
    message_id: uuid.UUID
    symbol: str
    direction: InsightDirection
    reason: str
    setup_description: str
    created_at: datetime
    price_at_call: JsonDecimal
    threshold: JsonDecimal
    threshold_pct: JsonDecimal | None
    window_end: datetime
    base_rate: float = Field(description="How often the stock made such a move before, in percent.")
    split_adjusted: bool
    state: InsightState
    explanation: str
    current_price: JsonDecimal | None = Field(description="Null unless the insight is open.")
    tracking_pct: JsonDecimal | None
    stale: bool = Field(description="Whether `currentPrice` is out of date.")
    awaiting_close: bool = Field(description="The window has ended, but its close has not arrived.")
    final_price: JsonDecimal | None
    final_date: date | None
    move_pct: JsonDecimal | None
    void_reason: VoidReason | None
    resolved_at: datetime | None


class InsightStatistics(Schema):
    right_count: int
    wrong_count: int
    open_count: int
    void_count: int
    hit_rate: float | None = Field(description="Right / (Right + Wrong), in percent.")
    chance_rate: float | None = Field(description="The average base rate of those same calls.")


class ThreadInsights(Schema):
    items: list[InsightResponse]
    statistics: InsightStatistics
