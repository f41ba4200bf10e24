import pytest

from hereabouts.events.models import Event
from hereabouts.events.service import lock_event
from hereabouts.publishing import decisions


@pytest.fixture
def post_event(client, authorize, organizer):
    """Create an event as `organizer`; by default a complete one in June 2035."""

    async def post(**fields):
        defaults = {
            "title": "Open mic",
            "categoryId": "stage",
            "startAt": "2035-06-15T20:00:00",
            "endAt": "2035-06-15T22:00:00",
            "timeZone": "America/Chicago",
            "venueName": "The Blue Room",
            "lat": 41.89,
            "lng": -87.645,
        }
        return await client.post("/events", json=defaults | fields, headers=authorize(organizer))

    return post


@pytest.fixture
def patch_event(client, authorize, organizer, session_factory):
    """Edit an event as `organizer`, by default from its current version."""

    async def patch(event_id, **fields):
        async with session_factory() as session:
            version = (await session.get_one(Event, event_id)).version
        return await client.patch(
            f"/events/{event_id}", json={"version": version} | fields, headers=authorize(organizer)
        )

    return patch


@pytest.fixture
def post_event_action(client, authorize, organizer):
    async def post(event_id, action, **body):
        return await client.post(
            f"/events/{event_id}/{action}", json=body or None, headers=authorize(organizer)
        )

    return post


@pytest.fixture
def get_managed_event(client, authorize, organizer):
    async def get(event_id):
        return (await client.get(f"/me/events/{event_id}", headers=authorize(organizer))).json()

    return get


@pytest.fixture
def decide_event(session_factory):
    """Approve an event, or reject it if there is a `reject_reason`."""

    async def decide(event_id, reject_reason=None):
        async with session_factory.begin() as session:
            event = await lock_event(session, event_id)
            if reject_reason:
                await decisions.reject_event(session, event, reject_reason)
            else:
                await decisions.approve_event(session, event)

    return decide
