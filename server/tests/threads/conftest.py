import os
import shutil
import socket
import subprocess
import sys

import pytest
import requests

from dev.settings import SERVER_DIRECTORY, DevelopmentSettings

STARTUP_TIMEOUT_SECONDS = 60


@pytest.fixture(scope="module")
def api_url(database_url):
    """The API in a gevent gunicorn process, on the test database and a loopback port."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        arguments = ["-k", "gevent", "-b", f"fd://{listener.fileno()}", "--graceful-timeout", "1"]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *arguments, "dev.wsgi:app"],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, "DATABASE_URL": database_url},
            pass_fds=[listener.fileno()],
        )
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    try:
        requests.get(f"{url}/health", timeout=STARTUP_TIMEOUT_SECONDS).raise_for_status()
        yield url
    finally:
        process.terminate()
        process.wait()
        shutil.rmtree(DevelopmentSettings(database_url=database_url).state_directory)
