import asyncio

import pytest

from tests.support.api import get_json, list_titles


async def test_favorite_is_listed_and_counted_once(client, create_event, create_user, authorize):
    event, headers = await create_event(), authorize(await create_user())

    for _ in range(2):
        response = await client.post(f"/events/{event.id}/favorite", headers=headers)

    assert response.json() == {"isFavorite": True, "favoriteCount": 1}
    assert await list_titles(client, "/me/favorites", headers) == [event.title]


async def test_removal_is_counted_once(
    client, create_event, create_user, create_favorite, authorize
):
    event, user = await create_event(), await create_user()
    await create_favorite(user, event)
    await create_favorite(await create_user(), event)

    for _ in range(2):
        response = await client.delete(f"/events/{event.id}/favorite", headers=authorize(user))

    assert response.json() == {"isFavorite": False, "favoriteCount": 1}
    assert await list_titles(client, "/me/favorites", authorize(user)) == []


async def test_concurrent_favorites_count_each_user_once(
    client, create_event, create_user, authorize
):
    event = await create_event()
    users = [await create_user() for _ in range(6)]

    responses = await asyncio.gather(
        *(
            client.post(f"/events/{event.id}/favorite", headers=authorize(user))
            for user in users * 3
        )
    )

    assert {response.status_code for response in responses} == {200}
    assert (await get_json(client, f"/events/{event.id}"))["favoriteCount"] == 6


@pytest.mark.parametrize("action", ["favorite", "skip", "join", "waitlist", "views", "shares"])
async def test_action_on_unpublished_event_is_not_found(
    client, create_event, create_user, authorize, action
):
    event = await create_event(status="submitted")

    response = await client.post(
        f"/events/{event.id}/{action}", headers=authorize(await create_user())
    )

    assert response.status_code == 404


@pytest.mark.parametrize("action", ["favorite", "skip", "join", "waitlist"])
async def test_guest_action_is_refused(client, create_event, action):
    event = await create_event()

    assert (await client.post(f"/events/{event.id}/{action}")).status_code == 401
