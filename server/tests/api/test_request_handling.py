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


def test_request_id_from_the_proxy_is_returned(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-Id": "abc-123"})

    assert response.headers["X-Request-Id"] == "abc-123"


def test_access_log_holds_only_the_client_route_status_and_duration(client, caplog):
    with caplog.at_level(logging.INFO):
        client.get("/account?query=private")

    assert re.fullmatch(r"127.0.0.1 GET /account 200 [\d.]+ms", "\n".join(caplog.messages))


def test_response_forbids_caching(client):
    assert client.get("/account").headers["Cache-Control"] == "no-store"


def test_unlisted_origin_gets_no_cors_header(anonymous_client):
    response = anonymous_client.get("/health", headers={"Origin": "https://example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers
