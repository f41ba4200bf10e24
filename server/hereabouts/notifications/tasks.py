from datetime import timedelta

from hereabouts.core.jobs import JobContext, JobRegistry
from hereabouts.notifications import mail_delivery, push

jobs = JobRegistry()


@jobs.schedule(timedelta(seconds=2))
async def dispatch_pushes(context: JobContext) -> None:
    while await push.dispatch_push_batch(context.session) == push.DISPATCH_BATCH_SIZE:
        await context.session.commit()


@jobs.schedule(timedelta(minutes=15))
async def expire_pushes(context: JobContext) -> None:
    await push.expire_pushes(context.session)


@jobs.schedule(timedelta(seconds=15))
async def send_due_mail(context: JobContext) -> None:
    """Stops at the first failure, so that an SMTP outage cannot occupy the worker."""
    session = context.session
    while mail := await mail_delivery.lock_next_due_mail(session):
        if not await mail_delivery.send_mail(session, context.settings, mail):
            return
        await session.commit()
