import pytest

from hereabouts.core.time import get_current_time


async def test_guest_sees_only_the_public_fields(create_organizer, get_organizer_profile):
    links = [{"kind": "website", "url": "https://example.com/"}]
    organizer = await create_organizer(
        bio="Live jazz.", social_links=links, email="owner@example.com", last_lat=41.88
    )

    assert await get_organizer_profile(organizer) == {
        "id": str(organizer.id),
        "displayName": "Lakeside Arts",
        "photoUrl": None,
        "bio": "Live jazz.",
        "socialLinks": links,
        "shareUrl": f"https://hereabouts.test/o/{organizer.id}",
        "rating": None,
        "reviewCount": 0,
        "followerCount": 0,
        "isFollowing": False,
        "isBlocked": False,
    }


async def test_is_following_describes_the_viewer(
    create_user, create_organizer, post_follow, get_organizer_profile
):
    follower, organizer = await create_user(), await create_organizer()

    await post_follow(follower, organizer)

    assert (await get_organizer_profile(organizer, follower))["isFollowing"]
    assert not (await get_organizer_profile(organizer, await create_user()))["isFollowing"]


async def test_participant_has_no_public_profile(create_user, get_organizer_profile):
    assert (await get_organizer_profile(await create_user()))["code"] == "organizer_not_found"


@pytest.mark.parametrize("column_name", ["suspended_at", "deletion_requested_at"])
async def test_inactive_organizer_has_no_profile(
    create_organizer, get_organizer_profile, column_name
):
    organizer = await create_organizer(**{column_name: get_current_time()})

    assert (await get_organizer_profile(organizer))["code"] == "organizer_not_found"
