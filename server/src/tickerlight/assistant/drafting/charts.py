"""Chart cards."""

from collections.abc import Sequence
from datetime import date
from functools import reduce

import numpy as np

from tickerlight.assistant.drafting.figures import build_change
from tickerlight.assistant.drafting.stocks import Stock
from tickerlight.assistant.understanding.periods import Period
from tickerlight.market.candles import load_candle_series
from tickerlight.market.history import FloatArray, PriceHistory, load_price_histories
from tickerlight.market.ranges import CandleInterval, ChartRange
from tickerlight.threads.cards import ChartCard, ChartSeries

MAX_POINT_COUNT = 120
# A chart of one day without intraday prices shows the days that led up to it.
CONTEXT_CANDLE_COUNT = 22
MIN_INTRADAY_CANDLE_COUNT = 6


def load_period_histories(stocks: Sequence[Stock], period: Period) -> dict[int, PriceHistory]:
    """Return the candles of `period` and the one before it, for each stock that has a change."""
    histories = load_price_histories(
        stocks[0].session,
        [stock.id for stock in stocks],
        candle_count=int(np.busday_count(period.start, period.end)) + 2,
        last_date=period.end,
    )
    sliced = {
        key: history[max(int(history.dates.searchsorted(np.datetime64(period.start))) - 1, 0) :]
        for key, history in histories.items()
    }
    return {key: history for key, history in sliced.items() if len(history) > 1}


def load_days_until(stock: Stock, day: date) -> PriceHistory | None:
    return load_price_histories(
        stock.session, [stock.id], candle_count=CONTEXT_CANDLE_COUNT, last_date=day
    ).get(stock.id)


def build_price_chart(stock: Stock, history: PriceHistory) -> ChartCard:
    return ChartCard(
        title=f"{stock.symbol} price",
        figures=[],
        series=[_build_series(stock.symbol, history.closes)],
        start_date=history.dates[0].item(),
        end_date=history.last_date,
        **stock.get_provenance(),
    )


def build_day_chart(stock: Stock, history: PriceHistory) -> ChartCard:
    """Chart the last day of `history`, from intraday prices if there are any."""
    chart = build_price_chart(stock, history[-CONTEXT_CANDLE_COUNT:])
    if history.last_date != stock.quote.trading_date:
        return chart
    interval = CandleInterval.FIVE_MINUTES
    intraday = load_candle_series(stock.session, stock.id, ChartRange.ONE_DAY, interval)
    closes = np.array([candle.c for candle in intraday.items[intraday.warmup_count :]], dtype=float)
    if intraday.interval is interval and len(closes) >= MIN_INTRADAY_CANDLE_COUNT:
        chart.series = [_build_series(stock.symbol, closes)]
        chart.start_date = history.last_date
        chart.source = stock.get_provenance("Intraday prices")["source"]
    return chart


def build_move_chart(stock: Stock, history: PriceHistory) -> ChartCard:
    """Chart a result of `load_period_histories`, which has only two candles for a single day."""
    if len(history) > 2:
        return build_price_chart(stock, history)
    return build_day_chart(stock, load_days_until(stock, history.last_date) or history)


def build_rebased_chart(stocks: Sequence[Stock], period: Period) -> ChartCard | None:
    """Chart percent changes over the dates that all `stocks` share; None without two of them."""
    histories = load_period_histories(stocks, period)
    if len(histories) < len(stocks):
        return None
    dates = reduce(np.intersect1d, (history.dates for history in histories.values()))
    if len(dates) < 2:
        return None
    series = []
    for stock in stocks:
        history = histories[stock.id]
        closes = history.closes[history.dates.searchsorted(dates)]
        series.append(_build_series(stock.symbol, (closes / closes[0] - 1) * 100))
    return ChartCard(
        title="Price change",
        figures=[build_change(item.symbol, item.values[-1]) for item in series],
        series=series,
        start_date=dates[0].item(),
        end_date=dates[-1].item(),
        rebased=True,
        **stocks[0].get_provenance(),
    )


def _build_series(symbol: str, values: FloatArray) -> ChartSeries:
    indices = np.linspace(0, len(values) - 1, min(len(values), MAX_POINT_COUNT)).round()
    return ChartSeries(symbol=symbol, values=values[indices.astype(int)].round(4).tolist())
