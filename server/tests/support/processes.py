"""Runs the server's processes as an operator does: as commands, configured by variables."""

import json
import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import suppress

import httpx
from pydantic import SecretStr

WAIT_TIMEOUT_SECONDS = 90


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(get_result, description):
    """Poll `get_result` and return its first truthy value."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited {WAIT_TIMEOUT_SECONDS} s for {description}")
        time.sleep(0.1)
    return result


def format_variable(value):
    if isinstance(value, SecretStr):
        return value.get_secret_value()
    return json.dumps(value) if isinstance(value, list) else str(value)


def build_environment(settings, **overrides):
    values = settings.model_dump(exclude_none=True) | overrides
    return {name.upper(): format_variable(value) for name, value in values.items()}


class ManagedProcess:
    """A restartable process group whose output is appended to `log_path`."""

    stop_signal = signal.SIGKILL

    def __init__(self, command, log_path, **popen_options):
        self.command = command
        self.log_path = log_path
        self.popen_options = popen_options

    def __enter__(self):
        try:
            self.start()
        except BaseException:
            self.kill()
            raise
        return self

    def __exit__(self, *_):
        self.kill()

    def is_ready(self):
        return True

    def read_log(self):
        return self.log_path.read_text()

    def start(self):
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self.command, stdout=log, stderr=log, start_new_session=True, **self.popen_options
            )
        wait_until(lambda: self.process.poll() is not None or self.is_ready(), self.log_path.stem)
        assert self.process.poll() is None, self.read_log()

    def kill(self):
        if self.process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, self.stop_signal)
        self.process.wait()


class ApiProcess(ManagedProcess):
    def __init__(
        self,
        environment,
        log_path,
        python=sys.executable,
        factory="hereabouts.main:create_app",
        **popen_options,
    ):
        port = find_free_port()
        self.url = f"http://127.0.0.1:{port}"
        command = [python, "-m", "uvicorn", "--factory", factory]
        environment = environment | {"PYTHONUNBUFFERED": "1"}
        super().__init__([*command, f"--port={port}"], log_path, env=environment, **popen_options)

    def is_ready(self):
        with suppress(httpx.TransportError):
            return httpx.get(f"{self.url}/health").is_success
        return False


class CeleryProcess(ManagedProcess):
    def __init__(self, arguments, environment, log_path, python=sys.executable, **popen_options):
        command = [python, "-m", "celery", "--app=hereabouts.worker", *arguments]
        environment = environment | {"PYTHONUNBUFFERED": "1"}
        super().__init__(command, log_path, env=environment, **popen_options)
