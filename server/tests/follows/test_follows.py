import asyncio

import pytest

from hereabouts.core.time import get_current_time
from hereabouts.follows.service import remove_user_follows


@pytest.fixture
def list_followed_names(client, authorize):
    async def list_names(user):
        response = await client.get("/me/follows", headers=authorize(user))
        return [item["displayName"] for item in response.json()["items"]]

    return list_names


async def test_following_twice_counts_once(create_user, organizer, post_follow):
    user = await create_user()
    await post_follow(user, organizer)

    response = await post_follow(user, organizer)

    assert response.json() == {"isFollowing": True, "followerCount": 1}


async def test_unfollowing_twice_counts_once(
    client, authorize, create_user, organizer, post_follow
):
    user = await create_user()
    await post_follow(user, organizer)
    await post_follow(await create_user(), organizer)

    for _ in range(2):
        response = await client.delete(
            f"/organizers/{organizer.id}/follow", headers=authorize(user)
        )

    assert response.json() == {"isFollowing": False, "followerCount": 1}


async def test_concurrent_follows_keep_the_count_exact(
    create_user, organizer, post_follow, get_organizer_profile
):
    users = [await create_user() for _ in range(4)]

    await asyncio.gather(*(post_follow(user, organizer) for user in users * 2))

    assert (await get_organizer_profile(organizer))["followerCount"] == 4


async def test_concurrent_mutual_follows_do_not_deadlock(create_organizer, post_follow):
    first, second = await create_organizer(), await create_organizer()

    responses = await asyncio.gather(post_follow(first, second), post_follow(second, first))

    assert [response.status_code for response in responses] == [200, 200]


async def test_organizer_cannot_follow_themselves(organizer, post_follow):
    assert (await post_follow(organizer, organizer)).json()["code"] == "own_profile"


async def test_guest_cannot_follow(organizer, post_follow):
    assert (await post_follow(None, organizer)).status_code == 401


async def test_participant_cannot_be_followed(create_user, post_follow):
    assert (await post_follow(await create_user(), await create_user())).status_code == 404


async def test_following_list_is_newest_first(
    create_user, create_organizer, post_follow, list_followed_names
):
    user = await create_user()
    for name in ("Clay House", "Blue Room"):
        await post_follow(user, await create_organizer(display_name=name))

    assert await list_followed_names(user) == ["Blue Room", "Clay House"]


async def test_following_list_omits_a_suspended_organizer(
    create_user, organizer, post_follow, save_rows, list_followed_names
):
    user = await create_user()
    await post_follow(user, organizer)

    organizer.suspended_at = get_current_time()
    await save_rows(organizer)

    assert await list_followed_names(user) == []


async def test_removing_a_users_follows_updates_both_directions(
    session, create_organizer, organizer, post_follow, get_organizer_profile, list_followed_names
):
    leaving_organizer = await create_organizer()
    await post_follow(leaving_organizer, organizer)
    await post_follow(organizer, leaving_organizer)

    await remove_user_follows(session, leaving_organizer.id)
    await session.commit()

    assert (await get_organizer_profile(organizer))["followerCount"] == 0
    assert (await get_organizer_profile(leaving_organizer))["followerCount"] == 0
    assert await list_followed_names(organizer) == []
