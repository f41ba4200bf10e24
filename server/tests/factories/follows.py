import pytest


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
