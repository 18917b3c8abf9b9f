"""Formats filters and sorts for the "How we read it" chips."""

import math
from functools import lru_cache

from tickerlight.core.formatting import format_compact, format_number, format_price, join_words
from tickerlight.screener.criteria import Criteria, Filter, NumericFilter, SetFilter, Sort
from tickerlight.screener.metrics.catalogue import NUMERIC_METRICS, SIGNAL_METRICS
from tickerlight.screener.metrics.definitions import MetricKind, MetricUnit, NumericMetric

SIGNED_KINDS = (MetricKind.CHANGE, MetricKind.OFFSET)
_MIN_COMPACT_DOLLARS = 1e6
_OPERATOR_WORDS = {"lt": "under", "lte": "at most", "gt": "over", "gte": "at least"}
_UNIT_SUFFIXES = {MetricUnit.PERCENT: "%", MetricUnit.MULTIPLE: "×"}
_SORT_TEMPLATES = {
    MetricKind.DISTANCE: {"asc": "Closest to {}", "desc": "Furthest from {}"},
    MetricKind.OFFSET: {"asc": "Furthest below {}", "desc": "Furthest above {}"},
    MetricKind.COUNTDOWN: {"asc": "Fewest {}", "desc": "Most {}"},
}
_DEFAULT_SORT_TEMPLATES = {"asc": "Lowest {}", "desc": "Highest {}"}


# A run needs each label several times: for its chip, the summary and the criteria hash.
@lru_cache(maxsize=1024)
def format_filter_label(screen_filter: Filter) -> str:
    if isinstance(screen_filter, SetFilter):
        return capitalize_first(_format_set_label(screen_filter))
    return capitalize_first(_format_numeric_label(screen_filter))


def format_sort_label(sort: Sort) -> str:
    metric = NUMERIC_METRICS[sort.metric]
    templates = _SORT_TEMPLATES.get(metric.kind, _DEFAULT_SORT_TEMPLATES)
    return templates[sort.direction].format(metric.name)


def summarize_criteria(criteria: Criteria) -> str:
    return " · ".join(list_criteria_labels(criteria))


def list_criteria_labels(criteria: Criteria) -> list[str]:
    labels = [format_filter_label(screen_filter) for screen_filter in criteria.filters]
    if any(screen_filter.metric == "trend" for screen_filter in criteria.filters):
        labels.append(criteria.timeframe)
    if criteria.sort:
        labels.append(format_sort_label(criteria.sort))
    if criteria.limit:
        labels.append(f"Top {criteria.limit}")
    return labels


def format_metric_value(metric: NumericMetric, value: float, decimals: int) -> str:
    if metric.unit is MetricUnit.SHARES:
        return format_compact(value)
    if metric.unit is MetricUnit.DOLLARS:
        is_compact = value >= _MIN_COMPACT_DOLLARS or value <= 0
        return format_compact(value, prefix="$") if is_compact else format_price(value)
    if metric.unit is MetricUnit.DAYS:
        return "1 day" if value == 1 else f"{format_number(value, 0)} days"
    return format_number(value, decimals) + _UNIT_SUFFIXES.get(metric.unit, "")


def fill_template(metric: NumericMetric, value_text: str, *, is_positive: bool = True) -> str:
    direction, side = ("up", "above") if is_positive else ("down", "below")
    return " ".join(
        metric.template.format(value=value_text, direction=direction, side=side).split()
    )


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def _format_numeric_label(screen_filter: NumericFilter) -> str:
    metric = NUMERIC_METRICS[screen_filter.metric]
    admits_only_zero = (
        screen_filter.operator == "lte" and screen_filter.value == metric.bounds[0] == 0
    )
    if admits_only_zero and metric.zero_text:
        return metric.zero_text
    if metric.kind is MetricKind.DISTANCE and not screen_filter.is_lower_bound:
        return f"within {_format_threshold(screen_filter)} of {metric.name}"
    if metric.kind is MetricKind.COUNTDOWN and screen_filter.operator == "lte":
        return f"earnings within {_format_threshold(screen_filter)}"
    if metric.kind not in SIGNED_KINDS:
        return fill_template(metric, _format_comparison(screen_filter))
    if screen_filter.value == 0:
        return fill_template(metric, "", is_positive=screen_filter.is_lower_bound)
    is_positive = screen_filter.value > 0
    magnitude_filter = screen_filter.apply_sign(1 if is_positive else -1)
    return fill_template(metric, _format_comparison(magnitude_filter), is_positive=is_positive)


def _format_comparison(screen_filter: NumericFilter) -> str:
    return f"{_OPERATOR_WORDS[screen_filter.operator]} {_format_threshold(screen_filter)}"


def _format_threshold(screen_filter: NumericFilter) -> str:
    metric, value = NUMERIC_METRICS[screen_filter.metric], screen_filter.value
    if metric.unit in (MetricUnit.DOLLARS, MetricUnit.SHARES) and _is_rounded_when_compact(value):
        text = format_price(value) if metric.unit is MetricUnit.DOLLARS else format_number(value, 0)
    else:
        text = format_metric_value(metric, value, _count_decimals(value))
    return text.removesuffix(".00")


def _count_decimals(value: float) -> int:
    return len(f"{value:.4f}".rstrip("0").partition(".")[2])


def _is_rounded_when_compact(value: float) -> bool:
    """Whether a label would misquote the user's number, as "1.3M" does 1,250,000."""
    return value >= 1000 and _count_decimals(value / 1000 ** (math.log10(value) // 3)) > 1


def _format_set_label(screen_filter: SetFilter) -> str:
    is_included = screen_filter.operator == "in"
    if screen_filter.metric == "isWatched":
        return "on my watchlist" if is_included else "not on my watchlist"
    names = [str(member) for member in screen_filter.value]
    signal = SIGNAL_METRICS.get(screen_filter.metric)
    text = join_words([signal.labels[name] for name in names] if signal else names, "or")
    return text if is_included else f"{'no' if signal else 'not'} {text}"
