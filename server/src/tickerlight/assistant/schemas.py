import uuid
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, RootModel, StringConstraints

from tickerlight.core.schemas import NoNul, Schema
from tickerlight.market.schemas import SymbolParameters
from tickerlight.threads.cards import DataCard
from tickerlight.threads.schemas import MessageResponse

MAX_QUESTION_LENGTH = 500


class ChatRequest(Schema):
    request_id: uuid.UUID
    thread_id: uuid.UUID
    text: Annotated[
        str,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH),
        NoNul,
    ]


class ChatStartedEvent(Schema):
    """The stored question, and its answer, which is still empty."""

    type: Literal["started"] = "started"
    question: MessageResponse
    message: MessageResponse


class ChatCardsEvent(Schema):
    type: Literal["cards"] = "cards"
    data_cards: list[DataCard]


class ChatDeltaEvent(Schema):
    """Text to append to the answer."""

    type: Literal["delta"] = "delta"
    text: str


class ChatDoneEvent(Schema):
    """The stored answer. Its text replaces the text that was streamed."""

    type: Literal["done"] = "done"
    message: MessageResponse


class ChatFailedEvent(Schema):
    """The failed answer. Repeating the request retries it."""

    type: Literal["failed"] = "failed"
    message: MessageResponse


AnyChatEvent = ChatStartedEvent | ChatCardsEvent | ChatDeltaEvent | ChatDoneEvent | ChatFailedEvent


class ChatEvent(RootModel[Annotated[AnyChatEvent, Field(discriminator="type")]]):
    """One line of the NDJSON stream."""


class ExplanationTerm(StrEnum):
    """The glossary keys of the figures on Ticker Detail."""

    RSI = "rsi"
    MACD = "macd"
    MOVING_AVERAGE = "movingAverage"
    SUPPORT_RESISTANCE = "supportResistance"
    PE = "pe"
    REVENUE_GROWTH = "revenueGrowth"
    EPS = "eps"
    EARNINGS_DATE = "earningsDate"
    MARKET_CAP = "marketCap"
    DIVIDEND_YIELD = "dividendYield"
    RANGE_52_WEEK = "range52Week"
    NEWS_SENTIMENT = "newsSentiment"


class ExplanationQuery(SymbolParameters):
    term: ExplanationTerm


class Explanation(Schema):
    """`definition` is the general meaning; `text` reads this stock's value and cites its cards."""

    title: str
    definition: str
    text: str
    data_cards: list[DataCard]
    follow_ups: list[str]
    disclaimer: str
