"""The Celery application: `celery -A hereabouts.worker worker`, and exactly one `beat`."""

import asyncio
from datetime import timedelta

from celery import Celery
from celery.signals import setup_logging

from hereabouts.account.tasks import jobs as account_jobs
from hereabouts.auth.tasks import jobs as auth_jobs
from hereabouts.core.jobs import Job, Schedule, run_job
from hereabouts.core.logs import configure_logging
from hereabouts.core.settings import Settings
from hereabouts.draws.tasks import jobs as draws_jobs
from hereabouts.events.tasks import jobs as events_jobs
from hereabouts.maintenance.tasks import jobs as maintenance_jobs
from hereabouts.notifications.tasks import jobs as notifications_jobs
from hereabouts.publishing.tasks import jobs as publishing_jobs

JOB_REGISTRIES = (
    account_jobs,
    auth_jobs,
    draws_jobs,
    events_jobs,
    maintenance_jobs,
    notifications_jobs,
    publishing_jobs,
)
MIN_MESSAGE_LIFETIME = timedelta(minutes=1)

settings = Settings()
app = Celery("hereabouts", broker=settings.celery_broker_url)
app.conf.update(
    task_ignore_result=True,
    worker_prefetch_multiplier=1,
    worker_redirect_stdouts=False,
    broker_connection_retry_on_startup=True,
    broker_connection_max_retries=None,
)


@setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging(settings.log_level)


def register_job(job: Job, schedule: Schedule) -> None:
    @app.task(name=f"{job.__module__}.{job.__name__}")
    def run_task() -> None:
        asyncio.run(run_job(job, settings))

    # Triggers that queue up while no worker runs expire, since one scan does the work of all.
    lifetime = max(schedule, MIN_MESSAGE_LIFETIME) if isinstance(schedule, timedelta) else None
    app.conf.beat_schedule[run_task.name] = {
        "task": run_task.name,
        "schedule": schedule,
        "options": {"expires": lifetime.total_seconds() if lifetime else None},
    }


for registry in JOB_REGISTRIES:
    for registered_job, job_schedule in registry.schedules.items():
        register_job(registered_job, job_schedule)
