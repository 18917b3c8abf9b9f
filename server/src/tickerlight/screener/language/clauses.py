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

_SLOTS_BY_CLASS: dict[type, str] = {
    Measure: "subject",
    Preset: "subject",
    Unsupported: "subject",
    Quantity: "quantity",
    Comparator: "side",
    Move: "move",
    Level: "level",
    Superlative: "superlative",
}
_SLOTS_BY_MARKER = {
    Marker.NEGATION: "negation",
    Marker.EXCLUSION: "negation",
    Marker.INDIFFERENCE: "negation",
    Marker.SORT: "sort_marker",
    Marker.BASELINE: "baseline",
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

    def has_order(self, first_slot: str, second_slot: str) -> bool:
        """Whether both slots are filled, and `first_slot` earlier."""
        return (
            second_slot in self.slots and first_slot in self.slots[: self.slots.index(second_slot)]
        )


@dataclass(frozen=True)
class Binding:
    """What a clause contributes to the criteria."""

    filters: tuple[Filter, ...] = ()
    sort: Sort | None = None
    limit: int | None = None
    timeframe: ScreenTimeframe | None = None


def _get_slot(meaning: Meaning) -> str | None:
    if isinstance(meaning, Marker):
        return _SLOTS_BY_MARKER.get(meaning)
    if isinstance(meaning, Quantity) and meaning.unit is MetricUnit.DAYS:
        return "period"
    return _SLOTS_BY_CLASS.get(type(meaning))
