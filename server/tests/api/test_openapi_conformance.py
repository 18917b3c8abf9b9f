"""Schemathesis over the OpenAPI document. SCHEMATHESIS_EXAMPLE_COUNT makes the run longer."""

import os

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode, checks

from tests.support.api import ALERT_ID, OPENAPI_DOCUMENT, OPERATIONS_BY_LABEL, THREAD_ID

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "10"))
STORED_KEYS = {"symbol": "ACME", "threadId": THREAD_ID, "id": ALERT_ID}
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture
def rate_limits():
    return []


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


def insert_stored_keys(node):
    if isinstance(node, list):
        return [insert_stored_keys(child) for child in node]
    if isinstance(node, dict):
        return {key: STORED_KEYS.get(key, insert_stored_keys(child)) for key, child in node.items()}
    return node


def address_stored_rows(case):
    """Replace the generated ids and symbols of `case`, which would only ever give 404."""
    parts = insert_stored_keys([case.path_parameters, case.query, case.body])
    case.path_parameters, case.query, case.body = parts
    return case


@pytest.mark.parametrize("label", OPERATIONS_BY_LABEL)
def test_generated_requests_get_documented_responses(app, schema, route_client, label):
    method, path = label.split()
    operation = schema[path][method]
    valid_cases = operation.as_strategy(GenerationMode.POSITIVE).map(address_stored_rows)
    invalid_cases = operation.as_strategy(GenerationMode.NEGATIVE)

    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT, suppress_health_check=list(hypothesis.HealthCheck)
    )
    @hypothesis.given(valid_cases | invalid_cases)
    def validate_case(case):
        case.call_and_validate(app=app, session=route_client, checks=CHECKS)

    validate_case()
