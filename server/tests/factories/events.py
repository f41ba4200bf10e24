from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from hereabouts.core.categories import CategoryId
from hereabouts.core.time import get_current_time
from hereabouts.events.models import Event, EventCounters, EventStatus
from hereabouts.events.public_values import get_latest_values, store_approved_values
from hereabouts.favorites.models import Favorite
from hereabouts.participations.models import Participation, ParticipationStatus, WaitlistEntry


@pytest.fixture
def create_event(save_rows, create_organizer):
    """Create an event, by default a published one that starts tomorrow in central Chicago."""

    async def create(organizer=None, status=EventStatus.PUBLISHED, **values):
        now = get_current_time()
        start_at = values.get("start_at") or now + timedelta(days=1)
        defaults = {
            "id": uuid4(),
            "title": "Jazz on the river",
            "description": "An evening with a local quartet.",
            "category_id": CategoryId.MUSIC,
            "start_at": start_at,
            "end_at": start_at + timedelta(hours=2),
            "time_zone": "America/Chicago",
            "venue_name": "Riverside Hall",
            "lat": 41.8781,
            "lng": -87.6298,
            "is_listed": status == EventStatus.PUBLISHED,
            "submitted_at": None if status == EventStatus.DRAFT else now,
            "published_at": now if status in ("published", "cancelled") else None,
            "cancelled_at": now if status == EventStatus.CANCELLED else None,
        }
        organizer = organizer or await create_organizer()
        event = Event(organizer_id=organizer.id, status=EventStatus(status), **defaults | values)
        await save_rows(event, EventCounters(event_id=event.id))
        return event

    return create


@pytest.fixture
def save_counted_row(session_factory):
    async def save(row, counter, increment=1):
        async with session_factory.begin() as session:
            session.add(row)
            await session.execute(
                update(EventCounters)
                .where(EventCounters.event_id == row.event_id)
                .values({counter: counter + increment})
            )
        return row

    return save


@pytest.fixture
def create_participation(save_counted_row):
    async def create(user, event, status=ParticipationStatus.JOINED, **values):
        row = Participation(user_id=user.id, event_id=event.id, status=status, **values)
        increment = int(status == ParticipationStatus.JOINED)
        return await save_counted_row(row, EventCounters.join_count, increment)

    return create


@pytest.fixture
def create_waitlist_entry(save_counted_row):
    async def create(user, event):
        row = WaitlistEntry(user_id=user.id, event_id=event.id)
        return await save_counted_row(row, EventCounters.waitlist_count)

    return create


@pytest.fixture
def create_favorite(save_counted_row):
    async def create(user, event, **values):
        row = Favorite(user_id=user.id, event_id=event.id, **values)
        return await save_counted_row(row, EventCounters.favorite_count)

    return create


@pytest.fixture
def create_event_in(create_event):
    """Create a two-hour event that starts `hours` from now; a negative number is in the past."""

    async def create(hours, **values):
        return await create_event(start_at=get_current_time() + timedelta(hours=hours), **values)

    return create


@pytest.fixture
def create_edited_event(session_factory, create_event):
    """Create a published event, and apply `changes` that await approval."""

    async def create(changes, status=EventStatus.SUBMITTED, **values):
        event = await create_event(**values)
        async with session_factory.begin() as session:
            session.add(event)
            store_approved_values(event, get_latest_values(event))
            for name, value in (changes | {"status": status, "is_listed": False}).items():
                setattr(event, name, value)
        return event

    return create
