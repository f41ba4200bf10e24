import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager

STOP_TIMEOUT_SECONDS = 10


@contextmanager
def run_celery(*arguments: str) -> Iterator[None]:
    """Run the `celery` command in a child process, and stop it on exit."""
    process = subprocess.Popen(
        [sys.executable, "-m", "celery", "--app=hereabouts.worker", "--quiet", *arguments]
    )
    try:
        yield
    finally:
        process.terminate()
        try:
            process.wait(STOP_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()
