"""Runs the live detection and grading rules over stored history. It writes nothing."""

from collections.abc import Iterator
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from tickerlight.core.batching import split_into_batches
from tickerlight.insights.signals import Signal, detect_signal
from tickerlight.insights.thresholds import compute_threshold, meets_threshold
from tickerlight.market.history import PriceHistory, load_price_histories
from tickerlight.market.models import Quote

SECURITY_BATCH_SIZE = 100


@dataclass(frozen=True)
class ReplayedCall:
    signal: Signal
    is_right: bool


def replay_stored_histories(session: Session) -> Iterator[ReplayedCall]:
    security_ids = session.scalars(select(Quote.security_id)).all()
    for batch in split_into_batches(security_ids, SECURITY_BATCH_SIZE):
        histories = load_price_histories(session, batch, candle_count=None, final_only=True)
        for history in histories.values():
            yield from replay_history(history)


def replay_history(history: PriceHistory) -> Iterator[ReplayedCall]:
    """Yield the graded calls of a user who watched the stock throughout `history`."""
    index = 0
    while index < len(history):
        signal = detect_signal(history[: index + 1])
        if signal is None:
            index += 1
            continue
        end_index = index + signal.setup.window_days
        if end_index >= len(history):
            return
        direction = signal.setup.direction
        threshold = compute_threshold(history.closes[index], direction, signal.required_move_pct)
        yield ReplayedCall(signal, meets_threshold(history.closes[end_index], direction, threshold))
        # A thread has one open call, so the next can be made on the close that grades this one.
        index = end_index
