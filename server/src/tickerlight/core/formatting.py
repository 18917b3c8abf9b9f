"""Numbers and dates as they appear in text that users read."""

from collections.abc import Sequence
from datetime import date, datetime
from decimal import MAX_PREC, ROUND_HALF_UP, Context, Decimal

from tickerlight.core.clock import EASTERN_TIME

MINUS_SIGN = "−"
_MAGNITUDE_SUFFIXES = ("", "K", "M", "B", "T")
# The default context raises InvalidOperation for a result of more than 28 digits.
_ROUNDING_CONTEXT = Context(prec=MAX_PREC, rounding=ROUND_HALF_UP)

Number = Decimal | float


def round_half_up(value: Number, decimals: int) -> Decimal:
    return _ROUNDING_CONTEXT.quantize(Decimal(str(value)), Decimal(1).scaleb(-decimals))


def round_price(price: Number) -> Decimal:
    """Round `price` to its displayed precision: four decimals under $1, otherwise two."""
    return round_half_up(price, 4 if price < 1 else 2)


def format_price(price: Number) -> str:
    """Format a share price: "$1,250.50", "$0.0449"."""
    return f"${round_price(price):,}"


def format_number(value: Number, decimals: int = 1, *, signed: bool = False) -> str:
    """Format `value`: "1,250.5", "−3.1", or "+3.1" if `signed`. Zero has no sign."""
    rounded = round_half_up(value, decimals)
    return f"{_get_sign(rounded, signed)}{abs(rounded):,}"


def format_percent(percent: Number, decimals: int = 1, *, signed: bool = False) -> str:
    return f"{format_number(percent, decimals, signed=signed)}%"


def format_dollars(amount: Number, *, signed: bool = False) -> str:
    """Format an amount that may be negative, such as EPS, in cents: "−$0.10"."""
    rounded = round_half_up(amount, 2)
    return f"{_get_sign(rounded, signed)}${abs(rounded):,}"


def format_compact(value: Number, *, prefix: str = "") -> str:
    """Format `value` with a magnitude suffix: "52.3M", or "$4.92T" with `prefix` "$"."""
    for exponent, suffix in enumerate(_MAGNITUDE_SUFFIXES):  # noqa: B007
        exact = value / 1000**exponent
        scaled = round_half_up(exact, 2 if -10 < exact < 10 else 1)
        if abs(scaled) < 1000:
            break
    digits = f"{abs(scaled):,}".rstrip("0").removesuffix(".")
    return f"{_get_sign(scaled, signed=False)}{prefix}{digits}{suffix}"


def format_date(day: date, *, with_year: bool = False) -> str:
    """Format `day`: "Feb 3", or "Feb 3, 2022" if `with_year`."""
    month_and_day = f"{day:%b} {day.day}"
    return f"{month_and_day}, {day.year}" if with_year else month_and_day


def format_eastern_time(instant: datetime) -> str:
    """Format `instant`: "Dec 28, 10:12 AM ET"."""
    local = instant.astimezone(EASTERN_TIME)
    return f"{format_date(local)}, {local.hour % 12 or 12}:{local:%M %p} ET"


def join_words(words: Sequence[str], conjunction: str = "and") -> str:
    """Join `words`: "A", "A and B", "A, B and C"."""
    if len(words) <= 1:
        return "".join(words)
    return f"{', '.join(words[:-1])} {conjunction} {words[-1]}"


def _get_sign(value: Decimal, signed: bool) -> str:
    if value < 0:
        return MINUS_SIGN
    return "+" if signed and value > 0 else ""
