"""Seeded random numbers. The values of a date do not depend on when they are drawn."""

from datetime import date
from enum import IntEnum, auto

import numpy as np

SEED = 7
FIRST_DATE = date(2015, 1, 1)


class Stream(IntEnum):
    MARKET = auto()
    SECTORS = auto()
    COMPANIES = auto()
    SESSION = auto()
    TICKS = auto()
    REPORT_SCHEDULE = auto()
    MARGINS = auto()
    QUARTER = auto()


def create_generator(stream: Stream, day: date = FIRST_DATE) -> np.random.Generator:
    return np.random.default_rng([SEED, stream, day.toordinal()])
