"""A production-like deployment. `npm run test:faults` runs these tests; `pytest` skips them."""

from contextlib import ExitStack
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import pytest

from dev.smtp_sink import SmtpSink
from hereabouts.migrations.commands import upgrade_database
from tests.faults.instances import PostgresInstance, RedisInstance
from tests.support.processes import ApiProcess, CeleryProcess, build_environment, find_free_port


@dataclass(frozen=True)
class Deployment:
    postgres: PostgresInstance
    redis: RedisInstance
    apis: list[ApiProcess]
    workers: list[CeleryProcess]
    beat: CeleryProcess
    smtp_sink: SmtpSink


@pytest.fixture(scope="session")
def postgres():
    # Outside pytest's temporary directory, which the postgres user cannot enter.
    with TemporaryDirectory() as directory, PostgresInstance(Path(directory)) as instance:
        yield instance


@pytest.fixture(scope="session")
def database_url(postgres):
    upgrade_database(postgres.url)
    return postgres.url


@pytest.fixture
async def http_client():
    async with httpx.AsyncClient(timeout=30) as client:
        yield client


@pytest.fixture
def rate_limit_multiplier():
    return 1


@pytest.fixture
async def deployment(postgres, settings, app, session_factory, rate_limit_multiplier, tmp_path):
    """Two API processes, two workers and beat, on Redis."""
    with ExitStack() as stack:
        redis = stack.enter_context(RedisInstance(tmp_path))
        smtp_port = find_free_port()
        smtp_sink = SmtpSink()
        stack.enter_context(smtp_sink.listen(smtp_port))
        environment = build_environment(
            settings,
            celery_broker_url=f"{redis.url}/0",
            rate_limit_storage_url=f"{redis.url}/1",
            rate_limit_multiplier=rate_limit_multiplier,
            smtp_port=smtp_port,
            smtp_starttls=False,
        )

        def start_celery(name, *arguments):
            process = CeleryProcess(arguments, environment, tmp_path / f"{name}.log")
            return stack.enter_context(process)

        workers = [
            start_celery(name, "worker", "--concurrency=2", f"--hostname={name}")
            for name in ("worker-1", "worker-2")
        ]
        beat = start_celery("beat", "beat", f"--schedule={tmp_path / 'schedule'}")
        apis = [
            stack.enter_context(ApiProcess(environment, tmp_path / f"{name}.log"))
            for name in ("api-1", "api-2")
        ]
        yield Deployment(postgres, redis, apis, workers, beat, smtp_sink)
    # The test may have ended the connections in this process's own pool.
    await app.state.engine.dispose()
