from datetime import timedelta

from hereabouts.core.jobs import JobContext, JobRegistry
from hereabouts.participations.reminders import REMINDER_LEAD_TIMES
from hereabouts.publishing.digest import send_digest_batch
from hereabouts.publishing.fan_out import fan_out_next_event
from hereabouts.publishing.reminders import create_due_reminders

jobs = JobRegistry()


@jobs.schedule(timedelta(seconds=2))
async def fan_out_new_events(context: JobContext) -> None:
    while await fan_out_next_event(context.session):
        await context.session.commit()


@jobs.schedule(timedelta(minutes=1))
async def send_digests(context: JobContext) -> None:
    while await send_digest_batch(context.session):
        await context.session.commit()


@jobs.schedule(timedelta(minutes=1))
async def create_reminders(context: JobContext) -> None:
    for lead_time in REMINDER_LEAD_TIMES:
        await create_due_reminders(context.session, lead_time)
