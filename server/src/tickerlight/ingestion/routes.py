import hmac
from collections.abc import Sequence

from flask import request

from tickerlight.accounts.authentication import get_bearer_token
from tickerlight.core.api import INGEST_TOKEN_SCHEME, create_blueprint
from tickerlight.core.clock import get_current_time
from tickerlight.core.database import get_session
from tickerlight.core.errors import UnauthorizedError
from tickerlight.core.settings import get_settings
from tickerlight.ingestion import kinds, schemas
from tickerlight.ingestion.kinds import RecordKind, RecordT
from tickerlight.ingestion.schemas import IngestResponse, RejectedItem

MAX_BODY_BYTES = 8 * 1024 * 1024

blueprint = create_blueprint("ingestion", __name__, security_scheme=INGEST_TOKEN_SCHEME)


@blueprint.before_request
def authenticate_feed() -> None:
    """Check INGEST_TOKEN, and only then raise the body limit."""
    expected_token = get_settings().ingest_token.get_secret_value()
    if not hmac.compare_digest(get_bearer_token().encode(), expected_token.encode()):
        raise UnauthorizedError("Send INGEST_TOKEN as a Bearer token.")
    request.max_content_length = MAX_BODY_BYTES


@blueprint.post("/ingest/listings", responses={200: IngestResponse})
def ingest_listings(body: schemas.ListingBatch) -> IngestResponse:
    """List, update, rename or delist securities."""
    return _ingest_batch(kinds.LISTINGS, body.items)


@blueprint.post("/ingest/halts", responses={200: IngestResponse})
def ingest_halts(body: schemas.HaltBatch) -> IngestResponse:
    """Start or end trading halts."""
    return _ingest_batch(kinds.HALTS, body.items)


@blueprint.post("/ingest/quotes", responses={200: IngestResponse})
def ingest_quotes(body: schemas.QuoteBatch) -> IngestResponse:
    """Store live quotes, which also build the daily and one-minute candles."""
    return _ingest_batch(kinds.QUOTES, body.items)


@blueprint.post("/ingest/candles", responses={200: IngestResponse})
def ingest_candles(body: schemas.CandleBatch) -> IngestResponse:
    """Store split-adjusted daily or one-minute candles."""
    return _ingest_batch(kinds.CANDLES, body.items)


@blueprint.post("/ingest/fundamentals", responses={200: IngestResponse})
def ingest_fundamentals(body: schemas.FundamentalsBatch) -> IngestResponse:
    """Store trailing per-share figures."""
    return _ingest_batch(kinds.FUNDAMENTALS, body.items)


@blueprint.post("/ingest/financials", responses={200: IngestResponse})
def ingest_financials(body: schemas.FinancialsBatch) -> IngestResponse:
    """Store quarterly revenue and profit."""
    return _ingest_batch(kinds.FINANCIALS, body.items)


@blueprint.post("/ingest/earnings", responses={200: IngestResponse})
def ingest_earnings(body: schemas.EarningsBatch) -> IngestResponse:
    """Store scheduled earnings reports and their results."""
    return _ingest_batch(kinds.EARNINGS, body.items)


@blueprint.post("/ingest/splits", responses={200: IngestResponse})
def ingest_splits(body: schemas.SplitBatch) -> IngestResponse:
    """Store splits. Each rescales the stored data once it takes effect."""
    return _ingest_batch(kinds.SPLITS, body.items)


@blueprint.post("/ingest/news", responses={200: IngestResponse})
def ingest_news(body: schemas.HeadlineBatch) -> IngestResponse:
    """Store headlines, linked to the companies that they name."""
    return _ingest_batch(kinds.NEWS, body.items)


def _ingest_batch(kind: RecordKind[RecordT], items: Sequence[object]) -> IngestResponse:
    session = get_session()
    rejections = kind.ingest_items(session, items, get_current_time())
    session.commit()
    return IngestResponse(
        accepted_count=len(items) - len(rejections),
        rejected_count=len(rejections),
        rejected=[RejectedItem(index=index, reason=reason) for index, reason in rejections.items()],
    )
