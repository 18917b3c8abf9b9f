"""The headline, the breadth line and the thread message of a summary."""

from collections.abc import Sequence

from tickerlight.core.formatting import format_date, format_percent
from tickerlight.market.attribution import MoveDriver
from tickerlight.news.move_reasons import MoveExplanation
from tickerlight.summaries.day_changes import DayChange
from tickerlight.summaries.schemas import MAX_MOVER_COUNT, WatchlistSummary

# A smaller move, in percent, is left out of the headline.
NOTABLE_MOVE_PERCENT = 0.5
# Two longer names do not fit on one line of the card, so their symbols replace them.
MAX_NAME_PAIR_LENGTH = 20


def format_headline(changes: Sequence[DayChange], explanation: MoveExplanation) -> str:
    """Describe `changes`, largest first, in a few words. `explanation` is that of the largest."""
    leader = changes[0]
    if abs(leader.change_pct) < NOTABLE_MOVE_PERCENT:
        return f"A quiet day for {leader.name if len(changes) == 1 else 'your stocks'}"

    leader_move = f"{leader.name} {_get_verb(leader)} {format_percent(abs(leader.change_pct))}"
    if explanation.earnings:
        return f"{leader_move} after earnings"
    move = explanation.attribution
    if len(changes) == 1 or (move.is_unusual_move and move.driver is MoveDriver.COMPANY):
        return leader_move
    return _describe_group(changes, move.driver) or leader_move


def format_breadth(changes: Sequence[DayChange], *, is_today: bool) -> str:
    """Say how many of `changes` went in the more common direction."""
    up_count = sum(change.change_pct > 0 for change in changes)
    down_count = sum(change.change_pct < 0 for change in changes)
    count, direction = max((up_count, "up"), (down_count, "down"))
    if count == 0:
        count, direction = len(changes), "unchanged"
    singular_verb, plural_verb = ("is", "are") if is_today else ("was", "were")
    predicate = f"{singular_verb if count == 1 else plural_verb} {direction}"
    if count < len(changes):
        return f"{count} of your {len(changes)} stocks {predicate}"
    subject = {1: changes[0].symbol, 2: "Both your stocks"}.get(
        count, f"All {count} of your stocks"
    )
    return f"{subject} {predicate}"


def format_message(summary: WatchlistSummary) -> str:
    day = f"{summary.trading_date:%A}, {format_date(summary.trading_date)}"
    mover_lines = [
        f"{mover.symbol} {format_percent(mover.change_pct, signed=True)} · {mover.reason}"
        for mover in summary.movers
    ]
    return "\n".join([f"{day}: {summary.breadth}.", *mover_lines])


def _describe_group(changes: Sequence[DayChange], leader_driver: MoveDriver) -> str | None:
    leader, *movers = changes[:MAX_MOVER_COUNT]
    opposite = next((other for other in movers if other.change_pct * leader.change_pct < 0), None)
    if opposite and abs(opposite.change_pct) >= NOTABLE_MOVE_PERCENT:
        return _describe_contrast(leader, opposite)
    same_direction_count = sum(other.change_pct * leader.change_pct > 0 for other in changes)
    if same_direction_count <= len(changes) / 2:
        return None
    if leader_driver is MoveDriver.MARKET:
        return f"Your stocks {_get_verb(leader)} with the market"
    return f"{leader.name} led your stocks {'higher' if leader.change_pct > 0 else 'lower'}"


def _describe_contrast(*pair: DayChange) -> str:
    uses_names = sum(len(change.name) for change in pair) <= MAX_NAME_PAIR_LENGTH
    return " while ".join(
        f"{change.name if uses_names else change.symbol} {_get_verb(change)}" for change in pair
    )


def _get_verb(change: DayChange) -> str:
    return "rose" if change.change_pct > 0 else "fell"
