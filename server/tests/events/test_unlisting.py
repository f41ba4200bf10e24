from sqlalchemy import select

from hereabouts.events.models import Event
from hereabouts.events.tasks import unlist_ended_events


async def test_only_ended_events_are_unlisted(session, run_job, create_event_in):
    for title, hours in (("Ended", -3), ("Live", -1), ("Upcoming", 1)):
        await create_event_in(hours, title=title)

    await run_job(unlist_ended_events)

    listed_titles = await session.scalars(select(Event.title).where(Event.is_listed))
    assert set(listed_titles) == {"Live", "Upcoming"}
