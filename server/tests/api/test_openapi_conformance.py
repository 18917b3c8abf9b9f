"""Schemathesis over the OpenAPI document. SCHEMATHESIS_EXAMPLE_COUNT makes the run longer."""

import os

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode, checks

from tests.support.api import OPENAPI_DOCUMENT, OPERATIONS_BY_LABEL, SAMPLE_REQUESTS, SampleRequest

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "10"))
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


def build_sample_case(operation):
    """Return the case that reaches stored data, which a generated id or symbol does not."""
    request = SAMPLE_REQUESTS.get(operation.label, SampleRequest(operation.label))
    body = {"body": request.body} if request.body else {}
    return operation.Case(path_parameters=request.path, query=request.query, **body)


@pytest.mark.parametrize("label", OPERATIONS_BY_LABEL)
def test_generated_requests_get_documented_responses(app, schema, route_client, label):
    method, path = label.split()
    operation = schema[path][method]

    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT, suppress_health_check=list(hypothesis.HealthCheck)
    )
    @hypothesis.example(build_sample_case(operation))
    @hypothesis.given(operation.as_strategy() | operation.as_strategy(GenerationMode.NEGATIVE))
    def validate_case(case):
        case.call_and_validate(app=app, session=route_client, checks=CHECKS)

    validate_case()
