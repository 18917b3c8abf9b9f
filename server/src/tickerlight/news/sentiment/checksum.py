import zlib
from functools import cache

from tickerlight.news.sentiment.model import WEIGHTS_PATH


@cache
def compute_model_checksum() -> int:
    """Return a number that changes whenever the model is retrained."""
    return zlib.crc32(WEIGHTS_PATH.read_bytes())
