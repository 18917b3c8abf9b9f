"""The days that people call by a name, whether or not the market is closed on them."""

import re
from datetime import date

from dateutil.easter import easter
from dateutil.relativedelta import FR, MO, TH, relativedelta

_OFFSETS_BY_PATTERN = {
    "new year['’]?s eve": relativedelta(month=12, day=31),
    "new year['’]?s(?: day)?": relativedelta(month=1, day=1),
    "(?:mlk|martin luther king) day": relativedelta(month=1, day=1, weekday=MO(3)),
    "valentine['’]?s day": relativedelta(month=2, day=14),
    "president['’]?s['’]? day": relativedelta(month=2, day=1, weekday=MO(3)),
    "good friday": relativedelta(days=-2),
    "easter": relativedelta(),
    "memorial day": relativedelta(month=5, day=31, weekday=MO(-1)),
    "juneteenth": relativedelta(month=6, day=19),
    "independence day|fourth of july": relativedelta(month=7, day=4),
    "labor day": relativedelta(month=9, day=1, weekday=MO(1)),
    "halloween": relativedelta(month=10, day=31),
    "thanksgiving(?: day)?": relativedelta(month=11, day=1, weekday=TH(4)),
    "black friday": relativedelta(month=11, day=2, weekday=FR(4)),
    "christmas eve": relativedelta(month=12, day=24),
    "christmas(?: day)?": relativedelta(month=12, day=25),
}
HOLIDAY_PATTERN = "|".join(_OFFSETS_BY_PATTERN)


def get_holiday_date(name: str, year: int) -> date:
    """`name` matches HOLIDAY_PATTERN. An offset without a month counts from Easter."""
    offset = next(item for key, item in _OFFSETS_BY_PATTERN.items() if re.fullmatch(key, name))
    return easter(year) + offset
