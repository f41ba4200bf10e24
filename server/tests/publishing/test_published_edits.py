from datetime import timedelta

import pytest

from hereabouts.core.time import get_current_time


def format_time_from_now(**duration):
    return (get_current_time() + timedelta(**duration)).isoformat()


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"title": "Blues on the river"}, "submitted"),
        ({"timeZone": "America/Denver"}, "submitted"),
        ({"venueName": "Lakeside Hall"}, "submitted"),
        ({"address": "1 Main St"}, "submitted"),
        ({"lat": 41.9}, "submitted"),
        ({"title": " Jazz on the river ", "address": ""}, "published"),
        ({"description": "Updated", "categoryId": "arts"}, "published"),
        ({"capacity": 40, "priceText": "$5"}, "published"),
    ],
)
async def test_only_a_new_title_time_or_venue_needs_review(
    organizer, create_event, patch_event, fields, expected_status
):
    event = await create_event(organizer)

    response = await patch_event(event.id, **fields)

    assert response.json()["status"] == expected_status


async def test_others_see_the_approved_title_through_several_edits(
    client, organizer, create_event, patch_event
):
    event = await create_event(organizer)

    await patch_event(event.id, title="Second title")
    await patch_event(event.id, title="Third title")

    assert (await client.get(f"/events/{event.id}")).json()["title"] == event.title


async def test_event_leaves_the_feed_until_its_edit_is_approved(
    client, organizer, create_event, patch_event, decide_event
):
    event = await create_event(organizer)
    feed_url = f"/events?lat={event.lat}&lng={event.lng}"

    await patch_event(event.id, title="Second title")
    feed_in_review = (await client.get(feed_url)).json()["items"]
    await decide_event(event.id)
    feed_approved = (await client.get(feed_url)).json()["items"]

    assert feed_in_review == []
    assert [item["title"] for item in feed_approved] == ["Second title"]


async def test_running_event_can_be_extended_and_resubmitted(
    organizer, create_event, patch_event, post_event_action
):
    event = await create_event(organizer, start_at=get_current_time() - timedelta(hours=1))

    await patch_event(event.id, endAt=format_time_from_now(hours=5))
    await post_event_action(event.id, "withdraw")
    response = await post_event_action(event.id, "submit")

    assert response.json()["status"] == "submitted"


async def test_extension_can_be_approved_after_the_old_end(
    time_machine, organizer, create_event, patch_event, decide_event, get_managed_event
):
    event = await create_event(organizer, start_at=get_current_time() - timedelta(hours=1))
    await patch_event(event.id, endAt=format_time_from_now(hours=5))
    time_machine.move_to(event.end_at + timedelta(minutes=10))

    await decide_event(event.id)

    assert (await get_managed_event(event.id))["group"] == "published"


async def test_start_cannot_move_into_the_past(organizer, create_event, patch_event):
    event = await create_event(organizer)

    response = await patch_event(event.id, startAt=format_time_from_now(hours=-1))

    assert list(response.json()["fieldErrors"]) == ["startAt"]


async def test_refused_edit_leaves_the_event_published(
    organizer, create_event, patch_event, get_managed_event
):
    event = await create_event(organizer)

    response = await patch_event(event.id, title=None, categoryId=None)

    assert list(response.json()["fieldErrors"]) == ["title", "categoryId"]
    assert (await get_managed_event(event.id))["status"] == "published"


async def test_event_cannot_end_before_its_open_draw_closes(
    organizer, create_event, create_draw, patch_event
):
    event = await create_event(organizer)
    await create_draw(event, closes_at=event.end_at)

    response = await patch_event(event.id, endAt=(event.end_at - timedelta(minutes=1)).isoformat())

    assert "prize draw" in response.json()["fieldErrors"]["endAt"]


async def test_capacity_cannot_go_below_the_join_count(
    organizer, create_event, create_user, create_participation, patch_event
):
    event = await create_event(organizer, capacity=5)
    for _ in range(2):
        await create_participation(await create_user(), event)

    response = await patch_event(event.id, capacity=1)

    assert response.json()["fieldErrors"]["capacity"].startswith("2 people have joined")


@pytest.mark.parametrize(("capacity", "expected_counts"), [(2, (2, 1)), (None, (3, 0))])
async def test_raised_capacity_promotes_from_the_waitlist(
    organizer,
    create_event,
    create_user,
    create_participation,
    create_waitlist_entry,
    patch_event,
    capacity,
    expected_counts,
):
    event = await create_event(organizer, capacity=1)
    await create_participation(await create_user(), event)
    for _ in range(2):
        await create_waitlist_entry(await create_user(), event)

    edited = (await patch_event(event.id, capacity=capacity)).json()

    assert (edited["joinCount"], edited["waitlistCount"]) == expected_counts
