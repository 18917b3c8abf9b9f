"""Parses a plain-English query into criteria. Each word is used, is filler or is reported."""

from functools import lru_cache

from tickerlight.screener.criteria import Criteria
from tickerlight.screener.language.ellipsis import resolve_ellipsis
from tickerlight.screener.language.groups import extract_groups
from tickerlight.screener.language.merging import merge_criteria
from tickerlight.screener.language.quantities import merge_quantities
from tickerlight.screener.language.segmentation import split_segments
from tickerlight.screener.language.terms import match_terms, remove_filler


# The app parses a query while it is typed, so its run finds it cached.
@lru_cache(maxsize=1024)
def parse_screen_query(query: str) -> Criteria:
    """The comments trace the query "show banks RSI over 40 and under 60"."""
    terms = match_terms(query)  # show | banks | RSI | over | 40 | and | under | 60
    group_filters, terms = extract_groups(terms)  # industry in Banks
    terms = merge_quantities(remove_filler(terms))  # RSI | over 40 | and | under 60
    segments = split_segments(terms)  # rsi > 40, price < 60
    segments = resolve_ellipsis(segments)  # rsi > 40, rsi < 60
    return merge_criteria(query, group_filters, segments)
