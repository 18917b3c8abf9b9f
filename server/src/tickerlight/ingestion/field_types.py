"""The validated field types of market data records."""

from datetime import date
from decimal import Decimal
from functools import lru_cache
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints

from tickerlight.core.schemas import JsonDecimal, NoNul, StorableOffset
from tickerlight.market.models import Sector
from tickerlight.market.symbols import normalize_symbol

MIN_YEAR = 1900
MAX_YEAR = 2099


# Our own names, then those of GICS, Nasdaq and Yahoo that differ from them.
_SECTORS_BY_NAME: dict[str, Sector | None] = {
    **{sector.lower(): sector for sector in Sector},
    "information technology": Sector.TECHNOLOGY,
    "healthcare": Sector.HEALTH_CARE,
    "finance": Sector.FINANCIALS,
    "financial": Sector.FINANCIALS,
    "financial services": Sector.FINANCIALS,
    "consumer cyclical": Sector.CONSUMER_DISCRETIONARY,
    "consumer defensive": Sector.CONSUMER_STAPLES,
    "telecommunications": Sector.COMMUNICATION_SERVICES,
    "telecommunication services": Sector.COMMUNICATION_SERVICES,
    "basic materials": Sector.MATERIALS,
    "miscellaneous": None,
}


@lru_cache(maxsize=2**14)
def _validate_symbol(text: str) -> str:
    symbol = normalize_symbol(text)
    if symbol is None:
        raise ValueError(f"{text!r} is not 1 to 5 letters with an optional share class")
    return symbol


def _validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be from {MIN_YEAR} to {MAX_YEAR}")
    return value


def _resolve_sector_alias(name: object) -> object:
    return _SECTORS_BY_NAME.get(name.lower(), name) if isinstance(name, str) else name


def format_stored_price(price: Decimal | float) -> str:
    """Round off the noise of sources that store prices as binary floats (337.32998657)."""
    return f"{price:.6f}" if price < 1 else f"{price:.4f}"


_PriceBounds = Field(ge=0.000001, le=10**8)
_StoredPrecision = AfterValidator(lambda price: Decimal(format_stored_price(price)))
_SixDecimals = AfterValidator(lambda value: round(value, 6))

Symbol = Annotated[str, Field(max_length=40), AfterValidator(_validate_symbol)]
Label = Annotated[str, StringConstraints(strip_whitespace=True, max_length=300), NoNul]
SectorName = Annotated[Sector | None, BeforeValidator(_resolve_sector_alias)]
Date = Annotated[date, AfterValidator(_validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(_validate_year), StorableOffset]
DateOrInstant = Annotated[date | AwareDatetime, AfterValidator(_validate_year), StorableOffset]
Price = Annotated[JsonDecimal, _PriceBounds, _StoredPrecision]
# Validates several times faster than Decimal, and is exact for the 12 digits that are stored.
CandlePrice = Annotated[float, _PriceBounds]
Volume = Annotated[int, Field(ge=0, le=10**13)]
Amount = Annotated[JsonDecimal, Field(ge=-(10**15), le=10**15), _SixDecimals]
NonNegativeAmount = Annotated[JsonDecimal, Field(ge=0, le=10**15), _SixDecimals]
Percentage = Annotated[JsonDecimal, Field(ge=0, le=100), _SixDecimals]
ShareCount = Annotated[JsonDecimal, Field(ge=0.0001, le=10**4), _SixDecimals]
