import pytest

from tests.support.api import get_json


@pytest.fixture
def send_action(client, authorize):
    """Send a request such as `POST join` for a user and an event."""

    async def send(action, user, event):
        method, path = action.split()
        return await client.request(method, f"/events/{event.id}/{path}", headers=authorize(user))

    return send


@pytest.fixture
def get_detail(client, authorize):
    async def get(event, viewer=None):
        return await get_json(client, f"/events/{event.id}", authorize(viewer))

    return get


@pytest.fixture
def create_users(create_user):
    async def create(count):
        return [await create_user() for _ in range(count)]

    return create
