import pytest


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
