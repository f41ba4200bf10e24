import asyncio
from datetime import date, timedelta

import pytest

from hereabouts.challenges.models import ChallengeAction
from hereabouts.challenges.templates import get_templates
from hereabouts.users.models import User

TUESDAY = "2027-03-02T10:30Z"
WEDNESDAY = "2027-03-03T10:30Z"
WEEK = [date(2027, 3, 1) + timedelta(days=offset) for offset in range(7)]


@pytest.mark.parametrize("active_date", WEEK, ids=str)
def test_each_date_has_three_different_actions(active_date):
    assert len({template.action for template in get_templates(active_date)}) == 3


def test_a_week_covers_all_five_actions():
    actions = {template.action for active_date in WEEK for template in get_templates(active_date)}

    assert actions == set(ChallengeAction)


async def test_new_user_has_three_challenges_without_progress(create_user, get_challenges):
    challenges = await get_challenges(await create_user())

    assert [(item["title"], item["count"], item["claimedAt"]) for item in challenges["items"]] == [
        ("Open Hereabouts", 0, None),
        ("View 3 events", 0, None),
        ("Save an event", 0, None),
    ]
    assert challenges["profileTask"] == {"reward": 50, "isDone": False}
    assert challenges["shareAppTask"] == {"reward": 10, "isDone": False}


@pytest.mark.parametrize(
    ("now", "action", "route"),
    [
        (TUESDAY, "view_events", "views"),
        (TUESDAY, "favorite", "favorite"),
        (TUESDAY, "share_event", "shares"),
        (WEDNESDAY, "join", "join"),
    ],
)
async def test_repeated_action_on_one_event_counts_once(
    set_time, create_user, create_event, post_as, get_challenge, now, action, route
):
    set_time(now)
    user, event = await create_user(), await create_event()

    await asyncio.gather(*(post_as(user, f"/events/{event.id}/{route}") for _ in range(3)))

    assert (await get_challenge(user, action))["count"] == 1


@pytest.mark.parametrize(
    ("action", "route"),
    [("view_events", "views"), ("favorite", "favorite"), ("share_event", "shares")],
)
async def test_action_on_own_event_does_not_count(
    set_time, create_organizer, create_event, post_as, get_challenge, action, route
):
    set_time(TUESDAY)
    organizer = await create_organizer()
    event = await create_event(organizer)

    await post_as(organizer, f"/events/{event.id}/{route}")

    assert (await get_challenge(organizer, action))["count"] == 0


async def test_toggling_a_favorite_on_a_later_day_does_not_count(
    client, authorize, set_time, create_user, create_event_in, post_as, get_challenge
):
    user, event = await create_user(), await create_event_in(hours=100)
    await post_as(user, f"/events/{event.id}/favorite")
    set_time(TUESDAY)

    await client.delete(f"/events/{event.id}/favorite", headers=authorize(user))
    await post_as(user, f"/events/{event.id}/favorite")

    assert (await get_challenge(user, "favorite"))["count"] == 0


async def test_viewing_the_same_event_counts_again_the_next_day(
    set_time, create_user, create_event_in, post_as, get_challenge
):
    user, event = await create_user(), await create_event_in(hours=100)
    await post_as(user, f"/events/{event.id}/views")
    set_time(TUESDAY)

    await post_as(user, f"/events/{event.id}/views")

    assert (await get_challenge(user, "view_events"))["count"] == 1


async def test_progress_stops_at_the_target(create_user, open_app, get_challenge):
    user = await create_user()

    await open_app(user)
    await open_app(user)

    assert (await get_challenge(user, "open_app"))["count"] == 1


async def test_app_open_stores_the_zone_and_a_rounded_position(session, create_user, open_app):
    user = await create_user()

    await open_app(user, "Europe/Berlin", lat=52.520008, lng=13.404954)

    stored = await session.get_one(User, user.id)
    assert (stored.time_zone, stored.last_lat, stored.last_lng) == ("Europe/Berlin", 52.52, 13.4)


@pytest.mark.parametrize("fields", [{"time_zone": "Mars/Olympus"}, {"lat": 52.5}])
async def test_app_open_refuses_an_unknown_zone_or_a_partial_position(
    create_user, open_app, fields
):
    response = await open_app(await create_user(), **fields)

    assert response.status_code == 422
