"""Periodic jobs. Each is an idempotent scan of due rows, so a lost message loses no work."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import TypeVar

from celery.schedules import crontab
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.database import create_database_engine, create_session_factory
from hereabouts.core.public_url import set_public_base_url
from hereabouts.core.settings import Settings

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class JobContext:
    session: AsyncSession
    settings: Settings


Job = Callable[[JobContext], Awaitable[None]]
Schedule = timedelta | crontab


class JobRegistry:
    """Collects a package's jobs for the worker, as an `APIRouter` collects its routes."""

    def __init__(self) -> None:
        self.schedules: dict[Job, Schedule] = {}

    def schedule(self, schedule: Schedule) -> Callable[[Job], Job]:
        def register_job(job: Job) -> Job:
            self.schedules[job] = schedule
            return job

        return register_job


async def run_job(job: Callable[[JobContext], Awaitable[ResultT]], settings: Settings) -> ResultT:
    """Run `job` in a new session, and commit what it leaves uncommitted."""
    set_public_base_url(settings.public_base_url)
    # An asyncpg connection belongs to one event loop, and each task run has its own loop.
    engine = create_database_engine(settings.database_url, poolclass=NullPool)
    try:
        async with create_session_factory(engine)() as session:
            result = await job(JobContext(session, settings))
            await session.commit()
            return result
    finally:
        await engine.dispose()
