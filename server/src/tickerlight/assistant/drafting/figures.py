"""Formats values as the figures of a card. A missing value is a dash."""

from collections.abc import Callable

from tickerlight.core import formatting
from tickerlight.core.formatting import MINUS_SIGN, Number
from tickerlight.threads.cards import Figure

MISSING_VALUE_TEXT = "—"


def build_price(label: str, price: Number | None) -> Figure:
    return _build_figure(label, price, formatting.format_price)


def build_dollars(label: str, amount: Number | None) -> Figure:
    return _build_figure(label, amount, formatting.format_dollars)


def build_whole_dollars(label: str, amount: Number) -> Figure:
    return _build_figure(label, amount, lambda item: f"${formatting.format_number(item, 0)}")


def build_compact(label: str, value: Number | None, prefix: str = "") -> Figure:
    return _build_figure(label, value, lambda item: formatting.format_compact(item, prefix=prefix))


def build_number(label: str, value: Number | None, decimals: int = 1, unit: str = "") -> Figure:
    return _build_figure(label, value, lambda item: formatting.format_number(item, decimals) + unit)


def build_count(label: str, count: int) -> Figure:
    return build_number(label, count, decimals=0)


def build_percent(label: str, percent: Number | None, decimals: int = 1) -> Figure:
    return build_number(label, percent, decimals, unit="%")


def build_change(label: str, percent: Number | None) -> Figure:
    """Build a signed percentage, whose tone is neutral if it rounds to zero."""
    figure = _build_figure(
        label, percent, lambda item: formatting.format_percent(item, signed=True)
    )
    if figure.text.startswith("+"):
        figure.tone = "gain"
    elif figure.text.startswith(MINUS_SIGN):
        figure.tone = "loss"
    return figure


def _build_figure(label: str, value: Number | None, format_text: Callable[[Number], str]) -> Figure:
    if value is None:
        return Figure(label=label, text=MISSING_VALUE_TEXT)
    return Figure(label=label, text=format_text(value), value=float(value))
