"""A valid request for each operation that takes input, for the tests that walk every route."""

import json
import uuid
from dataclasses import dataclass, field
from urllib.parse import quote

import jwt

from tests.support.ingestion import build_candle, build_quote
from tickerlight.openapi import render_openapi_document

OPENAPI_DOCUMENT = json.loads(render_openapi_document())
OPERATIONS_BY_LABEL = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}

ALERT_ID = "00000000-0000-4000-8000-000000000001"
SAVED_SCREEN_ID = "00000000-0000-4000-8000-000000000002"
THREAD_ID = "00000000-0000-4000-8000-000000000003"
# `send_request` replaces it, so that no request is taken for the repeat of another.
REQUEST_ID = "00000000-0000-4000-8000-000000000004"

_INSTANT = "2027-01-12T15:00:00Z"
_STOCK = {"symbol": "ACME"}
_ALERT = {"id": ALERT_ID}
_THREAD = {"threadId": THREAD_ID}
_FILTER = {"metric": "rsi", "operator": "lt", "value": 30}
_SCREEN = {"query": "tech", "filters": [_FILTER], "edits": [{"filter": _FILTER, "value": 40}]}
_HEADLINE = {"headline": "Acme rises", "source": "Wire", "url": "https://example.com/acme"}


@dataclass(frozen=True)
class SampleRequest:
    label: str
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict | None = None


def _build_ingest_request(kind, item):
    return SampleRequest(f"POST /ingest/{kind}", body={"items": [item]})


_REQUESTS = [
    SampleRequest("POST /auth/email/start", body={"email": "a@example.com"}),
    SampleRequest("POST /auth/email/verify", body={"email": "a@example.com", "code": "123456"}),
    SampleRequest("POST /auth/google", body={"idToken": "fake-google:a@example.com"}),
    SampleRequest("PATCH /account", body={"summaryTime": "17:00", "pushEnabled": True}),
    SampleRequest("PUT /devices", body={"pushToken": "phone", "platform": "ios"}),
    SampleRequest(
        "POST /entitlements/verify",
        body={"store": "appStore", "receipt": "fake-receipt:tickerlight_premium_monthly:1"},
    ),
    SampleRequest(
        "POST /entitlements/app-store-notifications",
        body={"signedPayload": jwt.encode({}, jwt.Key.from_secret("k" * 32, "HS256"))},
    ),
    SampleRequest("GET /symbols", query={"query": "acme"}),
    SampleRequest("GET /quotes", query={"symbols": "ACME"}),
    SampleRequest("GET /candles", query=_STOCK | {"range": "1Y", "interval": "1d"}),
    SampleRequest("GET /fundamentals", query=_STOCK),
    SampleRequest("GET /news", query=_STOCK | {"order": "newest", "cursor": None}),
    SampleRequest("GET /explanations", query=_STOCK | {"term": "rsi"}),
    SampleRequest("PUT /watchlist/{symbol}", _STOCK, query={"position": 0}),
    SampleRequest("DELETE /watchlist/{symbol}", _STOCK),
    SampleRequest("PUT /alerts/{id}", _ALERT, body=_STOCK | {"type": "priceAbove", "value": 200}),
    SampleRequest("PATCH /alerts/{id}", _ALERT, body={"active": False}),
    SampleRequest("DELETE /alerts/{id}", _ALERT),
    SampleRequest("POST /screens/parse", body={"query": "RSI below 30"}),
    SampleRequest("POST /screens/run", body=_SCREEN | {"requestId": REQUEST_ID}),
    SampleRequest(
        "PUT /screens/saved/{id}",
        {"id": SAVED_SCREEN_ID},
        body={"name": "Oversold", "definition": _SCREEN},
    ),
    SampleRequest("DELETE /screens/saved/{id}", {"id": SAVED_SCREEN_ID}),
    SampleRequest("PUT /threads", body=_STOCK),
    SampleRequest("GET /threads/{threadId}", _THREAD),
    SampleRequest("PATCH /threads/{threadId}", _THREAD, body={"muted": True}),
    SampleRequest("PUT /threads/{threadId}/read", _THREAD, body={"sequence": 1}),
    SampleRequest("GET /threads/{threadId}/messages", _THREAD, query={"before": 9, "limit": 5}),
    SampleRequest("GET /threads/{threadId}/insights", _THREAD),
    SampleRequest("POST /chat", body=_THREAD | {"requestId": REQUEST_ID, "text": "How is Acme?"}),
    _build_ingest_request("listings", _STOCK | {"name": "Acme", "delistedOn": "2027-06-01"}),
    _build_ingest_request("halts", _STOCK | {"startedAt": _INSTANT, "endedAt": None}),
    _build_ingest_request("quotes", build_quote(101)),
    _build_ingest_request("candles", build_candle("2027-01-11", 100)),
    _build_ingest_request("fundamentals", _STOCK | {"price": 100, "pe": 20, "marketCap": 10**9}),
    _build_ingest_request("financials", _STOCK | {"periodEnd": "2026-09-30", "revenue": 10**8}),
    _build_ingest_request("earnings", _STOCK | {"reportedAt": _INSTANT, "epsActual": 1.5}),
    _build_ingest_request("splits", _STOCK | {"effectiveDate": "2027-01-12", "newShares": 2}),
    _build_ingest_request("news", _HEADLINE | {"symbols": ["ACME"], "publishedAt": _INSTANT}),
]
SAMPLE_REQUESTS = {request.label: request for request in _REQUESTS}


def send_request(client, request, *, raw_body=None):
    method, path_template = request.label.split()
    path_values = {name: quote(str(value), safe="") for name, value in request.path.items()}
    return client.open(
        path_template.format_map(path_values),
        method=method,
        query_string=request.query,
        data=raw_body or json.dumps(request.body).replace(REQUEST_ID, str(uuid.uuid4())),
        content_type="application/json",
    )
