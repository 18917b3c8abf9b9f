import uuid
from datetime import datetime
from typing import Annotated

from pydantic import ConfigDict, Field

from tickerlight.core.schemas import Schema
from tickerlight.market.schemas import SymbolText
from tickerlight.threads.cards import DataCard
from tickerlight.threads.models import MessageKind, MessageRole, MessageStatus

MessageSequence = Annotated[int, Field(ge=0, le=2**53 - 1)]


class MessageResponse(Schema):
    model_config = ConfigDict(from_attributes=True)

    id: uuid.UUID
    thread_id: uuid.UUID
    sequence: int
    role: MessageRole
    status: MessageStatus
    text: str
    data_cards: list[DataCard]
    created_at: datetime
    kind: MessageKind | None = None
    title: str | None = None
    request_id: uuid.UUID | None = None
    intent: str | None = None
    symbols: list[str] = Field(default_factory=list)
    follow_ups: list[str] = Field(default_factory=list)
    disclaimer: str | None = None


class MessagePageQuery(Schema):
    before: MessageSequence | None = None
    limit: int = Field(default=20, ge=1, le=100)


class MessagePage(Schema):
    """`items` are oldest first. `nextCursor` is the `before` of the page that precedes them."""

    items: list[MessageResponse]
    next_cursor: int | None


class MessagePreview(Schema):
    status: MessageStatus
    preview: str


class ThreadResponse(Schema):
    """`symbol` and `name` are null for the general thread."""

    id: uuid.UUID
    symbol: str | None
    name: str | None
    last_message: MessagePreview | None
    last_message_at: datetime | None
    unread_count: int
    muted: bool


class ThreadList(Schema):
    items: list[ThreadResponse]


class ThreadPath(Schema):
    thread_id: uuid.UUID


class ThreadRequest(Schema):
    symbol: SymbolText | None


class ThreadUpdateRequest(Schema):
    muted: bool


class ThreadReadRequest(Schema):
    """`sequence` is that of the newest message that the user has seen."""

    sequence: MessageSequence


class ThreadEvent(Schema):
    thread_id: uuid.UUID
