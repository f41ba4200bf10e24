from datetime import timedelta

from hereabouts.core.jobs import JobContext, JobRegistry
from hereabouts.draws.closing import close_next_due_draw

jobs = JobRegistry()


@jobs.schedule(timedelta(seconds=5))
async def close_due_draws(context: JobContext) -> None:
    while await close_next_due_draw(context.session):
        await context.session.commit()
