"""The development entry: `python -m dev`."""

import asyncio
import os
import signal
import socket
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import click
import psycopg
import uvicorn

from dev.app import create_dev_app
from dev.celery_process import run_celery
from dev.database import create_database_if_missing, create_temporary_database
from dev.environment import build_environment
from dev.seed.service import seed_database
from dev.smtp_sink import SmtpSink
from hereabouts.core.jobs import run_job
from hereabouts.core.settings import Settings
from hereabouts.migrations.commands import upgrade_database

DEFAULT_DATABASE_URL = "postgresql:///hereabouts_dev"
MEDIA_DIRECTORY = Path(__file__).parent / ".media"
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)
# Server-sent streams never end by themselves.
GRACEFUL_SHUTDOWN_SECONDS = 2


def exit_on_signal(*_: object) -> None:
    """Unwind the exit stack. Further signals are ignored, so that the clean-up completes."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit(0)


def check_port_is_free(host: str, port: int, variable_name: str) -> None:
    try:
        socket.create_server((host, port)).close()
    except OSError as error:
        message = f"Cannot listen on {host}:{port}: free the port or set {variable_name}."
        raise click.ClickException(message) from error


def prepare_database(stack: ExitStack, database_url: str, is_temporary: bool) -> str:
    try:
        if is_temporary:
            database_url = stack.enter_context(create_temporary_database(database_url))
        else:
            create_database_if_missing(database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        message = f"PostgreSQL is not usable, so start it or set DATABASE_URL ({reason})."
        raise click.ClickException(message) from error
    upgrade_database(database_url)
    return database_url


@click.command()
@click.option("--database-url", envvar="DATABASE_URL", default=DEFAULT_DATABASE_URL)
@click.option(
    "--api-host",
    envvar="API_HOST",
    default="127.0.0.1",
    help="Use 0.0.0.0 for a phone on a trusted network: the test logins have no password.",
)
@click.option("--api-port", envvar="API_PORT", default=8000)
@click.option("--smtp-port", envvar="SMTP_PORT", default=8025)
@click.option("--seed/--no-seed", "has_seed", default=True, help="Insert the sample data.")
@click.option("--worker/--no-worker", "has_worker", default=True, help="Run Celery and beat.")
@click.option(
    "--temporary",
    "is_temporary",
    is_flag=True,
    help="Use a new database and media directory, and remove both on exit.",
)
def run_dev_server(
    database_url: str,
    api_host: str,
    api_port: int,
    smtp_port: int,
    has_seed: bool,
    has_worker: bool,
    is_temporary: bool,
) -> None:
    """Prepare the database, then run the API, the background jobs and an SMTP sink."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, exit_on_signal)
    check_port_is_free(api_host, api_port, "API_PORT")
    check_port_is_free("127.0.0.1", smtp_port, "SMTP_PORT")

    with ExitStack() as stack:
        temporary_directory = Path(stack.enter_context(TemporaryDirectory(prefix="hereabouts-")))
        media_directory = temporary_directory / "media" if is_temporary else MEDIA_DIRECTORY
        database_url = prepare_database(stack, database_url, is_temporary)
        os.environ.update(build_environment(database_url, media_directory, api_port, smtp_port))
        os.environ.setdefault("LOG_LEVEL", "WARNING")
        settings = Settings()
        if has_seed:
            asyncio.run(run_job(lambda context: seed_database(context.session), settings))

        smtp_sink = SmtpSink()
        stack.enter_context(smtp_sink.listen(smtp_port))
        if has_worker:
            schedule_path = temporary_directory / "beat-schedule"
            stack.enter_context(run_celery("worker", "--pool=solo"))
            stack.enter_context(
                run_celery("beat", f"--schedule={schedule_path}", "--max-interval=1")
            )
        uvicorn.run(
            create_dev_app(settings, smtp_sink),
            host=api_host,
            port=api_port,
            log_config=None,
            timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        )


if __name__ == "__main__":
    run_dev_server()
