import pytest


@pytest.fixture
def request_block(client, authorize, user):
    async def request(method, other_user):
        path = f"/users/{other_user.id}/block"
        return await client.request(method, path, headers=authorize(user))

    return request


@pytest.fixture
def list_items(client, authorize, user):
    async def list_page(path):
        return (await client.get(path, headers=authorize(user))).json()["items"]

    return list_page


async def test_blocking_twice_lists_the_user_once(organizer, request_block, list_items):
    await request_block("POST", organizer)
    await request_block("POST", organizer)

    assert [item["id"] for item in await list_items("/me/blocks")] == [str(organizer.id)]


async def test_blocking_removes_the_follow(
    user, organizer, post_follow, request_block, get_organizer_profile
):
    await post_follow(user, organizer)

    await request_block("POST", organizer)

    profile = await get_organizer_profile(organizer, user)
    assert profile["isBlocked"]
    assert (profile["isFollowing"], profile["followerCount"]) == (False, 0)


async def test_blocked_organizer_cannot_be_followed(user, organizer, post_follow, request_block):
    await request_block("POST", organizer)

    assert (await post_follow(user, organizer)).json()["code"] == "organizer_blocked"


async def test_blocking_hides_events_until_unblocked(
    organizer, create_event, request_block, list_items
):
    event = await create_event(organizer)
    feed_path = f"/events?lat={event.lat}&lng={event.lng}"

    await request_block("POST", organizer)
    assert await list_items(feed_path) == []

    await request_block("DELETE", organizer)
    assert len(await list_items(feed_path)) == 1


async def test_blocking_hides_reviews_from_the_blocker_and_keeps_the_rating(
    user, organizer, create_user, create_review, request_block, list_reviews, get_organizer_profile
):
    author = await create_user()
    review = await create_review(organizer, author, rating=2)

    await request_block("POST", author)

    assert await list_reviews(organizer, user) == []
    assert await list_reviews(organizer, organizer) == [review]
    assert (await get_organizer_profile(organizer, user))["rating"] == 2


async def test_user_cannot_block_themselves(user, request_block):
    assert (await request_block("POST", user)).json()["code"] == "own_profile"


async def test_guest_cannot_block(client, organizer):
    assert (await client.post(f"/users/{organizer.id}/block")).status_code == 401
