"""PostgreSQL and Redis instances that belong to the fault run, so that it may kill them."""

import os
import shutil
import signal
import subprocess
from contextlib import suppress
from pathlib import Path

import psycopg
import pytest
import redis

from tests.support.processes import ManagedProcess, find_free_port


def find_program(name):
    """Debian keeps PostgreSQL's server programs off the PATH."""
    debian_paths = sorted(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"), reverse=True)
    path = shutil.which(name) or next(iter(debian_paths), None)
    if path is None:
        pytest.exit(f"The fault run needs `{name}` on the PATH.", returncode=1)
    return str(path)


class PostgresInstance(ManagedProcess):
    # An immediate shutdown: no checkpoint, and crash recovery at the next start.
    stop_signal = signal.SIGQUIT

    def __init__(self, directory):
        # PostgreSQL refuses to run as root.
        user = "postgres" if os.geteuid() == 0 else None
        if user:
            shutil.chown(directory, user)
        data_directory = directory / "data"
        subprocess.run(
            [
                find_program("initdb"),
                "--auth=trust",
                "--username=postgres",
                "-EUTF8",
                data_directory,
            ],
            check=True,
            capture_output=True,
            cwd=directory,
            user=user,
        )
        port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{port}/postgres"
        options = ["-D", data_directory, "-h", "127.0.0.1", "-p", str(port), "-k", directory]
        command = [find_program("postgres"), *options]
        super().__init__(command, directory / "postgres.log", cwd=directory, user=user)

    def is_ready(self):
        with suppress(psycopg.OperationalError), psycopg.connect(self.url):
            return True
        return False

    def query(self, statement, parameters=None):
        with psycopg.connect(self.url) as connection:
            return connection.execute(statement, parameters).fetchall()

    def terminate_connections(self):
        self.query(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE backend_type = 'client backend' AND pid <> pg_backend_pid()"
        )


class RedisInstance(ManagedProcess):
    """Keeps nothing on disk, so a restart loses every queued message."""

    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}"
        command = [find_program("redis-server"), "--bind", "127.0.0.1", "--port", str(port)]
        super().__init__([*command, "--save", ""], directory / "redis.log", cwd=directory)

    def is_ready(self):
        with suppress(redis.ConnectionError), redis.from_url(self.url) as client:
            return client.ping()
        return False
