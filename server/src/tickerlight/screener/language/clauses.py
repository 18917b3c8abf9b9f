"""A clause: consecutive terms that state one criterion, with at most one term in each slot."""

from dataclasses import dataclass
from typing import NamedTuple

from tickerlight.screener.criteria import Filter, ScreenTimeframe, Sort
from tickerlight.screener.language.meanings import (
    Comparator,
    Level,
    Marker,
    Meaning,
    Measure,
    Move,
    Preset,
    Quantity,
    Superlative,
    Unsupported,
)
from tickerlight.screener.metrics.definitions import MetricUnit

_SLOTS: dict[type | Marker, str] = {
    Measure: "subject",
    Preset: "subject",
    Unsupported: "subject",
    Quantity: "quantity",
    Comparator: "side",
    Move: "move",
    Level: "level",
    Superlative: "superlative",
    Marker.NEGATION: "negation",
    Marker.EXCLUSION: "negation",
    Marker.INDIFFERENCE: "negation",
    Marker.SORT: "sort_marker",
    Marker.BASELINE: "baseline",
    Marker.MODIFIER: "modifier",
}


class Clause(NamedTuple):
    subject: Measure | Preset | Unsupported | None = None
    quantity: Quantity | None = None
    period: Quantity | None = None
    # A comparator without a number of its own: "5% above the 50-day".
    side: Comparator | None = None
    move: Move | None = None
    level: Level | None = None
    superlative: Superlative | None = None
    negation: Marker | None = None
    sort_marker: Marker | None = None
    baseline: Marker | None = None
    modifier: Marker | None = None
    # The names of the filled slots, in the order of their terms.
    slots: tuple[str, ...] = ()

    def add_meaning(self, meaning: Meaning) -> "Clause | None":
        """Return the clause with `meaning` in its slot, or None if there is no free slot."""
        slot = _get_slot(meaning)
        if slot is None or slot in self.slots:
            return None
        # A negation precedes what it negates.
        if slot == "negation" and not self.has_only("subject", "move", "period"):
            return None
        return Clause(**{**self._asdict(), slot: meaning, "slots": (*self.slots, slot)})

    def has_only(self, *slots: str) -> bool:
        return all(slot in slots for slot in self.slots)

    def has_order(self, *slots: str) -> bool:
        """Whether all of `slots` are filled, in that order."""
        return tuple(slot for slot in self.slots if slot in slots) == slots


@dataclass(frozen=True)
class Binding:
    """What a clause contributes to the criteria."""

    filters: tuple[Filter, ...] = ()
    sort: Sort | None = None
    limit: int | None = None
    timeframe: ScreenTimeframe | None = None


def _get_slot(meaning: Meaning) -> str | None:
    if isinstance(meaning, Quantity) and meaning.unit is MetricUnit.DAYS:
        return "period"
    return _SLOTS.get(meaning if isinstance(meaning, Marker) else type(meaning))
