from collections.abc import Iterator, Sequence
from typing import TypeVar

ItemT = TypeVar("ItemT")


def split_into_batches(items: Sequence[ItemT], batch_size: int) -> Iterator[Sequence[ItemT]]:
    for start in range(0, len(items), batch_size):
        yield items[start : start + batch_size]
