import re
import socket

import pytest
from sqlalchemy.exc import OperationalError

from tickerlight.alerts.tasks import evaluate_alerts
from tickerlight.app import create_app
from tickerlight.core.connectivity import log_connection_failures


@pytest.fixture
def address():
    """A port that this test holds without listening on it."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield f"127.0.0.1:{reserved_socket.getsockname()[1]}"


@pytest.fixture
def app(settings, services, address):
    urls = {
        "database_url": f"postgresql://user:hunter2@{address}/tickerlight",
        "redis_url": f"redis://user:hunter2@{address}/0",
    }
    return create_app(settings.model_copy(update=urls), services)


@pytest.fixture
def expected_line(address):
    return f"DATABASE_URL: PostgreSQL at {address} failed: Connection refused"


def test_start_up_names_each_server_without_its_password(app, caplog, address, expected_line):
    log_connection_failures(app.extensions["settings"])

    database_line, redis_line = caplog.messages
    assert database_line == expected_line
    assert re.fullmatch(f"REDIS_URL: Redis at {address} failed: .*refused.", redis_line)
    assert "hunter2" not in redis_line


def test_request_gets_503_and_logs_one_line(anonymous_client, caplog, expected_line):
    response = anonymous_client.get("/health")

    assert (response.status_code, caplog.messages) == (503, [expected_line])


def test_task_fails_and_logs_one_line(app, caplog, expected_line):
    with pytest.raises(OperationalError):
        evaluate_alerts()

    assert caplog.messages == [expected_line]


@pytest.mark.parametrize("command", ["market import data", "insights replay"])
def test_command_exits_with_one_line(app, expected_line, command):
    result = app.test_cli_runner().invoke(args=command)

    assert (result.exit_code, result.output) == (1, f"{expected_line}\n")
