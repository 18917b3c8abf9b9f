"""Walks every route with malformed bodies, and every field with extreme values."""

from dataclasses import replace

import pytest

from tests.support.api import OPERATIONS_BY_LABEL, SAMPLE_REQUESTS, send_request
from tickerlight.core.api import MAX_BODY_BYTES
from tickerlight.ingestion.routes import MAX_BODY_BYTES as MAX_INGEST_BODY_BYTES

EXTREME_TEXTS = ["a\x00b", "\n", "/a", "é" * 450, "a" * 10_000]
EXTREME_NUMBERS = [-1, 2**31, 2**63 - 1, 10**400, 1e308, 5e-324, float("nan"), "1e-999999999"]
EXTREME_DATES = [
    "0001-01-01",
    "1900-01-01",
    "2099-12-31",
    "0001-01-01T00:00:00+23:59",
    "2027-01-13T15:59:00+23:59",
    "9999-12-31T23:59:59-23:59",
]
EXTREME_VALUES = [*EXTREME_TEXTS, *EXTREME_NUMBERS, *EXTREME_DATES, [[]]]


def replace_each_leaf(node, value):
    """Yield a copy of `node` for each of its leaves, with that leaf replaced by `value`."""
    if isinstance(node, dict):
        for key, child in node.items():
            yield from (node | {key: copy} for copy in replace_each_leaf(child, value))
    elif isinstance(node, list):
        yield from ([copy] for copy in replace_each_leaf(node[0], value))
    else:
        yield value


def list_extreme_requests(request):
    parts = {"path": request.path, "query": request.query, "body": request.body or {}}
    return [
        replace(request, **changed_parts)
        for value in EXTREME_VALUES
        for changed_parts in replace_each_leaf(parts, value)
    ]


def collect_statuses(client, raw_body, *, is_ingest):
    """Send `raw_body` to each ingest route, or to each other route that takes a body."""
    return {
        send_request(client, request, raw_body=raw_body).status_code
        for label, request in SAMPLE_REQUESTS.items()
        if request.body and ("/ingest/" in label) == is_ingest
    }


def test_every_operation_with_input_has_a_sample_request():
    labels = {
        label
        for label, operation in OPERATIONS_BY_LABEL.items()
        if "parameters" in operation or "requestBody" in operation
    }

    assert labels == set(SAMPLE_REQUESTS)


def test_oversized_body_is_refused_by_every_route(client):
    assert collect_statuses(client, " " * (MAX_BODY_BYTES + 1), is_ingest=False) == {413}


def test_oversized_batch_is_refused_by_every_ingest_route(ingest_client):
    raw_body = " " * (MAX_INGEST_BODY_BYTES + 1)

    assert collect_statuses(ingest_client, raw_body, is_ingest=True) == {413}


@pytest.mark.parametrize(
    "raw_body",
    [
        pytest.param("{", id="truncated"),
        pytest.param('{"items": ' + "[" * 20_000 + "]" * 20_000 + "}", id="deep nesting"),
        pytest.param('{"items": [' + "9" * 20_000 + "]}", id="huge number"),
        pytest.param('{"items": ["\\ud800"]}', id="lone surrogate"),
        pytest.param('{"items": ["\x00"]}', id="NUL byte"),
        pytest.param(b"\xff\xfe", id="not UTF-8"),
    ],
)
def test_malformed_json_is_refused_by_every_route(client, ingest_client, raw_body):
    assert collect_statuses(client, raw_body, is_ingest=False) == {422}
    assert collect_statuses(ingest_client, raw_body, is_ingest=True) == {422}


@pytest.mark.parametrize("rate_limits", [[]], ids=["unlimited"])
@pytest.mark.parametrize("label", SAMPLE_REQUESTS)
def test_extreme_value_in_any_field_gets_a_documented_status(app, route_client, label):
    app.testing = False
    expected_statuses = set(OPERATIONS_BY_LABEL[label]["responses"]) - {"503"}

    failed_requests = [
        request
        for request in list_extreme_requests(SAMPLE_REQUESTS[label])
        if str(send_request(route_client, request).status_code) not in expected_statuses
    ]

    assert failed_requests == []
