"""Price changes in decimal arithmetic."""

from decimal import Decimal

from tickerlight.core.formatting import Number, format_percent, round_price


def compute_change(price: Decimal, reference_price: Decimal | None) -> Decimal | None:
    """Return the difference between the two prices as they are displayed."""
    if reference_price is None:
        return None
    return round_price(price) - round_price(reference_price)


def compute_change_percent(price: Decimal, reference_price: Decimal | None) -> Decimal | None:
    """Return the unrounded change in percent, or None unless `reference_price` is positive."""
    if reference_price is None or reference_price <= 0:
        return None
    return (price - reference_price) / reference_price * 100


def describe_change(change_pct: Number) -> str:
    """Return "rose 2.0%" or "fell 2.0%"."""
    return f"{'rose' if change_pct > 0 else 'fell'} {format_percent(abs(float(change_pct)))}"
