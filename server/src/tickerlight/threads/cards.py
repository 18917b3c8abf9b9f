"""The data cards of a message. Its text cites `data_cards[n - 1]` as `[n]`."""

import uuid
from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import Field

from tickerlight.core.schemas import JsonDecimal, Schema


class Figure(Schema):
    """One value of a card. The app shows `text`; `value` is the unrounded number, if any."""

    label: str
    text: str
    value: float | None = None
    tone: Literal["gain", "loss", "neutral"] = "neutral"


class Card(Schema):
    title: str
    source: str
    as_of: datetime
    stale: bool = False


class FiguresCard(Card):
    type: Literal["figures"] = "figures"
    figures: list[Figure]


class BarsCard(Card):
    """Signed percentages drawn as bars: the parts of a move, sectors or watched stocks."""

    type: Literal["bars"] = "bars"
    figures: list[Figure]


class ChartSeries(Schema):
    symbol: str
    values: list[float]


class ChartCard(Card):
    """Prices from `startDate` to `endDate`; if `rebased`, percent changes from the first date."""

    type: Literal["chart"] = "chart"
    figures: list[Figure]
    series: list[ChartSeries]
    start_date: date
    end_date: date
    rebased: bool = False


class ComparisonRow(Schema):
    label: str
    cells: list[Figure]


class ComparisonCard(Card):
    type: Literal["comparison"] = "comparison"
    symbols: list[str]
    rows: list[ComparisonRow]


class EarningsRow(Schema):
    """`outcome.text` is "Beat by $0.10", "Missed by $0.10", "In line", "Upcoming" and so on."""

    report_date: date
    estimate: Figure
    actual: Figure
    outcome: Figure


class EarningsCard(Card):
    type: Literal["earnings"] = "earnings"
    rows: list[EarningsRow]


class CardHeadline(Schema):
    headline: str
    source: str
    published_at: datetime
    url: str
    sentiment: Literal["positive", "neutral", "negative"]


class HeadlinesCard(Card):
    type: Literal["headlines"] = "headlines"
    headlines: list[CardHeadline]


class CardScreenResult(Schema):
    rank: int
    symbol: str
    name: str
    score: int
    reason: str


class ScreenCard(Card):
    """`POST /screens/run` with `query` and `requestId` replays all results, using no quota."""

    type: Literal["screen"] = "screen"
    request_id: uuid.UUID
    query: str
    filter_labels: list[str]
    match_count: int
    results: list[CardScreenResult]


class AlertProposalCard(Card):
    """An alert that the app saves with `PUT /alerts/{alertId}` when the user taps the card."""

    type: Literal["alertProposal"] = "alertProposal"
    alert_id: uuid.UUID
    symbol: str
    alert_type: Literal["priceAbove", "priceBelow", "dayMovePct", "earnings"]
    value: JsonDecimal | None
    current_price: JsonDecimal


class WatchlistProposalCard(Card):
    type: Literal["watchlistProposal"] = "watchlistProposal"
    symbol: str
    name: str
    action: Literal["add", "remove"]


DataCard = Annotated[
    FiguresCard
    | BarsCard
    | ChartCard
    | ComparisonCard
    | EarningsCard
    | HeadlinesCard
    | ScreenCard
    | AlertProposalCard
    | WatchlistProposalCard,
    Field(discriminator="type"),
]
