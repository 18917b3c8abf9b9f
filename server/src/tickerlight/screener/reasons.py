"""The one-line reason of a result, in the stock's own figures."""

from collections.abc import Mapping

from tickerlight.core.formatting import join_words
from tickerlight.screener.labels import (
    SIGNED_KINDS,
    capitalize_first,
    fill_template,
    format_metric_value,
)
from tickerlight.screener.metrics.catalogue import EVENT_METRICS, NUMERIC_METRICS
from tickerlight.screener.metrics.definitions import MetricKind


def format_reason(figures: Mapping[str, float], missed_metrics: frozenset[str]) -> str:
    """Format `figures`, which are keyed by metric: "0.6% above support, but RSI is 33.3"."""
    met_text = ", ".join(
        _format_figure(key, value) for key, value in figures.items() if key not in missed_metrics
    )
    if not missed_metrics:
        return capitalize_first(met_text)
    missed_texts = [
        _format_figure(key, value, as_clause=True)
        for key, value in figures.items()
        if key in missed_metrics
    ]
    return capitalize_first(f"{met_text or 'close'}, but {join_words(missed_texts)}")


def _format_figure(key: str, value: float, *, as_clause: bool = False) -> str:
    if key in EVENT_METRICS:
        return EVENT_METRICS[key].describe(value)
    metric = NUMERIC_METRICS[key]
    # A yield of 0.03% is still a dividend, so only a plain metric keeps a value that small.
    is_zero = value == 0 or (metric.kind is not MetricKind.PLAIN and round(value, 1) == 0)
    if is_zero and metric.zero_text:
        return metric.zero_text
    if metric.kind in SIGNED_KINDS:
        magnitude_text = format_metric_value(metric, abs(value), decimals=1)
        return fill_template(metric, magnitude_text, is_positive=value >= 0)
    decimals = 2 if metric.scale < 1 or 0 < abs(value) < 0.05 else 1
    value_text = format_metric_value(metric, value, decimals)
    takes_verb = as_clause and metric.kind is MetricKind.PLAIN and metric.template.endswith("}")
    return fill_template(metric, f"is {value_text}" if takes_verb else value_text)
