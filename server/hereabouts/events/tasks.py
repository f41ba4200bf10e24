from datetime import timedelta

from sqlalchemy import select, update

from hereabouts.core.jobs import JobContext, JobRegistry
from hereabouts.core.time import get_current_time
from hereabouts.events.models import Event

BATCH_SIZE = 1000

jobs = JobRegistry()


@jobs.schedule(timedelta(minutes=5))
async def unlist_ended_events(context: JobContext) -> None:
    """Keep the discovery indexes small. Queries still test `end_at`, so a delay is harmless."""
    now = get_current_time()
    ended_ids = (
        select(Event.id)
        .where(Event.is_listed, Event.start_at < now, Event.end_at <= now)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while event_ids := (await context.session.scalars(ended_ids)).all():
        await context.session.execute(
            update(Event).where(Event.id.in_(event_ids)).values(is_listed=False)
        )
        await context.session.commit()
