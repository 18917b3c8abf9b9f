import uuid
from datetime import datetime
from decimal import Decimal
from typing import Annotated, Self

from pydantic import Field, model_validator

from tickerlight.alerts.conditions import PERCENT_DECIMALS
from tickerlight.alerts.models import Alert, AlertType
from tickerlight.core.formatting import round_half_up, round_price
from tickerlight.core.schemas import JsonDecimal, Schema
from tickerlight.market.schemas import SymbolText

MIN_PRICE = Decimal("0.0001")
MAX_PRICE = 10_000_000
MIN_DAY_MOVE_PERCENT = Decimal("0.01")
MAX_DAY_MOVE_PERCENT = 1000


class AlertPath(Schema):
    id: uuid.UUID


class AlertRequest(Schema):
    symbol: SymbolText
    type: AlertType
    value: Annotated[JsonDecimal, Field(ge=MIN_PRICE, le=MAX_PRICE)] | None = Field(
        default=None, description="Dollars, or percent for dayMovePct. Ignored for earnings."
    )
    active: bool = True

    @model_validator(mode="after")
    def round_value(self) -> Self:
        """Require the value that `type` needs, and round it to its displayed precision."""
        if self.type is AlertType.EARNINGS:
            self.value = None
        elif self.value is None:
            raise ValueError(f"value is required for type={self.type}")
        elif self.type is not AlertType.DAY_MOVE_PCT:
            self.value = round_price(self.value)
        elif MIN_DAY_MOVE_PERCENT <= self.value <= MAX_DAY_MOVE_PERCENT:
            self.value = round_half_up(self.value, PERCENT_DECIMALS)
        else:
            limits = f"from {MIN_DAY_MOVE_PERCENT} to {MAX_DAY_MOVE_PERCENT}"
            raise ValueError(f"value must be {limits} for type={self.type}")
        return self


class AlertUpdateRequest(Schema):
    active: bool


class AlertResponse(Schema):
    id: uuid.UUID
    symbol: str
    type: AlertType
    value: JsonDecimal | None
    active: bool
    armed: bool = Field(description="False while a price alert waits for the price to cross back.")
    last_fired_at: datetime | None

    @classmethod
    def from_alert(cls, alert: Alert) -> Self:
        return cls(
            id=alert.id,
            symbol=alert.security.symbol,
            type=alert.type,
            value=alert.value,
            active=alert.is_active,
            armed=alert.is_armed,
            last_fired_at=alert.last_fired_at,
        )


class AlertList(Schema):
    items: list[AlertResponse]
