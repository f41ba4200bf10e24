import pytest
from sqlalchemy import select

from hereabouts.moderation.models import Report


@pytest.fixture
def get_organizer_profile(client, authorize):
    async def get(organizer, viewer=None):
        response = await client.get(f"/organizers/{organizer.id}", headers=authorize(viewer))
        return response.json()

    return get


@pytest.fixture
def post_follow(client, authorize):
    async def post(user, organizer):
        return await client.post(f"/organizers/{organizer.id}/follow", headers=authorize(user))

    return post


@pytest.fixture
def post_review(client, authorize):
    async def post(author, event, rating=5, text="Warm room, great sound."):
        return await client.post(
            f"/events/{event.id}/reviews",
            json={"rating": rating, "text": text},
            headers=authorize(author),
        )

    return post


@pytest.fixture
def create_review(create_user, create_event_in, create_participation, post_review):
    """Have `author` attend a past event of `organizer` and review it. Returns the JSON body."""

    async def create(organizer, author=None, **values):
        author = author or await create_user()
        event = await create_event_in(-24, organizer=organizer)
        await create_participation(author, event)
        return (await post_review(author, event, **values)).raise_for_status().json()

    return create


@pytest.fixture
def list_reviews(client, authorize):
    async def list_items(organizer, viewer=None):
        path = f"/organizers/{organizer.id}/reviews"
        return (await client.get(path, headers=authorize(viewer))).json()["items"]

    return list_items


@pytest.fixture
def post_report(client, authorize):
    async def post(reporter, target_type, target_id, **values):
        body = {"targetType": target_type, "targetId": str(target_id), "reason": "spam"} | values
        return await client.post("/reports", json=body, headers=authorize(reporter))

    return post


@pytest.fixture
def create_report(session_factory, create_user, post_report):
    """Have a new user report a target."""

    async def create(target_type, target_id, **values):
        reporter = await create_user()
        (await post_report(reporter, target_type, target_id, **values)).raise_for_status()
        async with session_factory() as session:
            return await session.scalar(select(Report).where(Report.reporter_id == reporter.id))

    return create
