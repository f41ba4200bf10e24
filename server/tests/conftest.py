"""Tests run against a migrated PostgreSQL database of their own, with real commits."""

import functools

import httpx
import pytest
from sqlalchemy import text

from hereabouts.core import jobs
from hereabouts.core.public_url import set_public_base_url
from hereabouts.core.settings import Settings
from hereabouts.main import create_app
from hereabouts.migrations.commands import upgrade_database
from hereabouts.migrations.schema import metadata
from tests.factories import list_factory_modules
from tests.support.database import create_temporary_database

pytest_plugins = list_factory_modules()

BASE_URL = "https://hereabouts.test"
# Deleting a few rows is much faster than TRUNCATE.
DELETE_ALL_ROWS = text(
    "DO $$ BEGIN "
    + " ".join(f"DELETE FROM {table.name};" for table in reversed(metadata.sorted_tables))
    + " END $$"
)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        upgrade_database(url)
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        database_pool_size=8,
        secret_key="test-only-secret-key-0123456789abcdef",
        public_base_url=BASE_URL,
        celery_broker_url="memory://",
        rate_limit_storage_url="memory://",
        rate_limit_multiplier=10_000,
        media_directory=tmp_path_factory.mktemp("media"),
        operator_name="Example Operator",
        operator_email="support@example.com",
        smtp_host="127.0.0.1",
        mail_from="no-reply@example.com",
    )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture(autouse=True)
def configure_public_base_url():
    set_public_base_url(BASE_URL)


@pytest.fixture
async def session_factory(app):
    """Every fixture that reaches the database depends on this one, which empties it afterwards."""
    yield app.state.session_factory
    async with app.state.engine.begin() as connection:
        await connection.execute(DELETE_ALL_ROWS)


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def save_rows(session_factory):
    """Insert model instances in order, and commit."""

    async def save(*rows):
        async with session_factory.begin() as session:
            for row in rows:
                session.add(row)
                await session.flush()

    return save


@pytest.fixture
async def create_client(session_factory):
    """Build a client of another app, such as `create_app` with changed settings."""
    apps = []

    def create(app):
        apps.append(app)
        return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=BASE_URL)

    yield create
    for app in apps:
        await app.state.engine.dispose()


@pytest.fixture
async def client(app, session_factory):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=BASE_URL) as client:
        yield client


@pytest.fixture
def run_job(settings, session_factory):
    return functools.partial(jobs.run_job, settings=settings)
