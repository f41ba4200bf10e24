import os
import signal
import smtplib
import subprocess
import sys
import time
from email.message import EmailMessage
from pathlib import Path

import httpx
import psutil
import pytest

from tests.support.processes import find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]
COMMAND = [sys.executable, "-m", "dev"]
TIMEOUT_SECONDS = 60


def wait_until_healthy(api_url):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        try:
            httpx.get(f"{api_url}/health").raise_for_status()
            return
        except httpx.TransportError:
            time.sleep(0.2)
    pytest.fail(f"{api_url}/health did not answer within {TIMEOUT_SECONDS} seconds")


@pytest.fixture
def environment():
    return os.environ | {"API_PORT": str(find_free_port()), "SMTP_PORT": str(find_free_port())}


@pytest.fixture
def api_url(environment):
    return f"http://127.0.0.1:{environment['API_PORT']}"


@pytest.fixture
def dev_process(environment, api_url):
    arguments = [*COMMAND, "--temporary", "--no-seed"]
    with subprocess.Popen(arguments, cwd=SERVER_DIRECTORY, env=environment) as process:
        try:
            wait_until_healthy(api_url)
            yield process
        finally:
            process.terminate()


@pytest.mark.parametrize("stop_signal", [signal.SIGINT, signal.SIGTERM])
def test_stop_signal_ends_the_worker_and_beat(dev_process, stop_signal):
    children = psutil.Process(dev_process.pid).children()

    dev_process.send_signal(stop_signal)

    assert dev_process.wait(TIMEOUT_SECONDS) == 0
    assert [child.is_running() for child in children] == [False, False]


def test_received_mail_is_listed(dev_process, environment, api_url):
    message = EmailMessage()
    message["Subject"] = "Café Öl"
    message.set_content("Approved.")

    with smtplib.SMTP("127.0.0.1", int(environment["SMTP_PORT"])) as smtp:
        smtp.send_message(message, "from@example.com", ["to@example.com"])

    [mail] = httpx.get(f"{api_url}/dev/mail").json()
    assert (mail["to"], mail["subject"]) == (["to@example.com"], "Café Öl")


def test_unreachable_postgresql_is_reported_in_one_line(environment, tmp_path):
    environment["DATABASE_URL"] = f"postgresql:///hereabouts?host={tmp_path}"

    result = subprocess.run(
        COMMAND, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )

    assert result.returncode == 1
    [line] = result.stderr.splitlines()
    assert "PostgreSQL" in line
