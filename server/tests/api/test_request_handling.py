import logging
import re
import uuid

import pytest

PUBLIC_PATHS = {
    "/health",
    "/auth/email/start",
    "/auth/email/verify",
    "/auth/google",
    "/entitlements/app-store-notifications",
}


def post_raw_body(client, body):
    return client.post("/auth/email/start", data=body, content_type="application/json")


def test_only_the_listed_routes_respond_without_a_token(app, anonymous_client):
    open_paths = set()
    for rule in app.url_map.iter_rules():
        path = re.sub(r"<[^>]+>", str(uuid.uuid4()), rule.rule)
        for method in rule.methods - {"OPTIONS"}:
            if anonymous_client.open(path, method=method).status_code != 401:
                open_paths.add(rule.rule)

    assert open_paths == PUBLIC_PATHS


def test_health_reports_a_reachable_database(anonymous_client):
    assert anonymous_client.get("/health").json == {"status": "ok"}


@pytest.mark.parametrize(
    ("method", "path", "expected_code"),
    [("GET", "/unknown", "notFound"), ("POST", "/health", "methodNotAllowed")],
)
def test_routing_error_has_the_json_error_shape(anonymous_client, method, path, expected_code):
    body = anonymous_client.open(path, method=method).json

    assert (set(body), body["code"]) == ({"code", "message"}, expected_code)


def test_oversized_body_is_refused(anonymous_client):
    assert post_raw_body(anonymous_client, " " * 65_537).status_code == 413


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("{", id="truncated"),
        pytest.param("[" * 20_000 + "]" * 20_000, id="deep nesting"),
        pytest.param('{"email": ' + "9" * 20_000 + "}", id="huge number"),
        pytest.param('{"email": "\\ud800@example.com"}', id="lone surrogate"),
        pytest.param(b"\xff\xfe", id="not UTF-8"),
    ],
)
def test_malformed_json_is_refused(anonymous_client, body):
    assert post_raw_body(anonymous_client, body).status_code == 422


def test_request_id_from_the_proxy_is_returned(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-Id": "abc-123"})

    assert response.headers["X-Request-Id"] == "abc-123"


def test_access_log_holds_only_the_route_status_and_duration(client, caplog):
    with caplog.at_level(logging.INFO):
        client.get("/account?query=private")

    assert re.fullmatch(r"GET /account 200 [\d.]+ms", "\n".join(caplog.messages))


def test_unlisted_origin_gets_no_cors_header(anonymous_client):
    response = anonymous_client.get("/health", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers
