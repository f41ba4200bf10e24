from datetime import datetime

import pytest


@pytest.fixture
def set_time(time_machine):
    def move_to(iso_time):
        time_machine.move_to(datetime.fromisoformat(iso_time).timestamp())

    return move_to


@pytest.fixture(autouse=True)
def start_on_monday(set_time):
    """Monday's challenges: open the app (5), view 3 events (8), save an event (10)."""
    set_time("2027-03-01T10:30Z")


@pytest.fixture
def get_challenges(client, authorize):
    async def get(user):
        return (await client.get("/challenges", headers=authorize(user))).raise_for_status().json()

    return get


@pytest.fixture
def get_challenge(get_challenges):
    async def get(user, action):
        items = (await get_challenges(user))["items"]
        return next(challenge for challenge in items if challenge["action"] == action)

    return get


@pytest.fixture
def post_as(client, authorize):
    async def post(user, path, **body):
        return await client.post(path, json=body or None, headers=authorize(user))

    return post


@pytest.fixture
def open_app(post_as):
    async def post(user, time_zone="America/Chicago", **position):
        return await post_as(user, "/me/app-opens", timeZone=time_zone, **position)

    return post


@pytest.fixture
def claim_challenge(post_as):
    async def claim(user, challenge):
        return await post_as(user, f"/challenges/{challenge['id']}/claim")

    return claim
