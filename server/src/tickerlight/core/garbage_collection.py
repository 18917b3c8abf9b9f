import gc

# At the default of 700 allocations, one whole-market batch is scanned many times over.
ALLOCATION_THRESHOLD = 50_000


def tune_garbage_collector() -> None:
    """Collect less often, and exempt the start-up heap, which each full pass would scan."""
    gc.freeze()
    gc.set_threshold(ALLOCATION_THRESHOLD)
