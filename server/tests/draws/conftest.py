import pytest

from hereabouts.draws.service import void_user_entries


@pytest.fixture
async def event(create_event, organizer):
    return await create_event(organizer)


@pytest.fixture
async def draw(create_draw, event):
    return await create_draw(event)


@pytest.fixture
def void_entries(session_factory):
    async def void(user):
        async with session_factory.begin() as session:
            await void_user_entries(session, user.id)

    return void


@pytest.fixture
def cancel_event(client, authorize, organizer):
    async def cancel(event):
        return await client.post(f"/events/{event.id}/cancel", headers=authorize(organizer))

    return cancel
