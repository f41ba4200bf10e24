import asyncio
from datetime import timedelta

import pytest

from hereabouts.core.time import get_current_time


@pytest.fixture
def list_reviewable_ids(client, authorize):
    async def list_ids(user, event):
        path = f"/organizers/{event.organizer_id}/own-reviews"
        response = await client.get(path, headers=authorize(user))
        return [item["id"] for item in response.json()["reviewableEvents"]]

    return list_ids


async def test_user_who_did_not_join_cannot_review(
    user, create_event_in, post_review, list_reviewable_ids
):
    event = await create_event_in(-24)

    assert await list_reviewable_ids(user, event) == []
    assert (await post_review(user, event)).json()["code"] == "not_attended"


@pytest.mark.parametrize(
    ("start_hours", "participation_status", "cancel_hours", "is_allowed"),
    [
        pytest.param(-24, "joined", None, True, id="ended"),
        pytest.param(-1, "joined", None, False, id="live"),
        pytest.param(24, "joined", None, False, id="upcoming"),
        pytest.param(-24, "left", None, False, id="left"),
        pytest.param(-24, "joined", -25, False, id="cancelled before its start"),
        pytest.param(-24, "joined", -23, True, id="cancelled after its start"),
    ],
)
async def test_only_an_attended_event_is_reviewable(
    user,
    create_event_in,
    create_participation,
    post_review,
    list_reviewable_ids,
    start_hours,
    participation_status,
    cancel_hours,
    is_allowed,
):
    cancellation = cancel_hours and {
        "status": "cancelled",
        "cancelled_at": get_current_time() + timedelta(hours=cancel_hours),
    }
    event = await create_event_in(start_hours, **cancellation or {})
    await create_participation(user, event, status=participation_status)

    assert await list_reviewable_ids(user, event) == ([str(event.id)] if is_allowed else [])
    assert (await post_review(user, event)).status_code == (201 if is_allowed else 403)


async def test_unapproved_end_time_does_not_open_reviews(
    user, create_edited_event, create_participation, post_review
):
    now = get_current_time()
    event = await create_edited_event(
        {"start_at": now - timedelta(hours=3), "end_at": now - timedelta(hours=1)}
    )
    await create_participation(user, event)

    assert (await post_review(user, event)).json()["code"] == "not_attended"


async def test_concurrent_reviews_of_one_event_create_one(
    user, create_event_in, create_participation, post_review, list_reviewable_ids
):
    event = await create_event_in(-24)
    await create_participation(user, event)

    responses = await asyncio.gather(post_review(user, event), post_review(user, event))

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert await list_reviewable_ids(user, event) == []


async def test_organizer_cannot_review_their_own_event(
    create_organizer, create_event_in, post_review
):
    organizer = await create_organizer()
    event = await create_event_in(-24, organizer=organizer)

    assert (await post_review(organizer, event)).json()["code"] == "own_event"


async def test_guest_cannot_review(create_event_in, post_review):
    assert (await post_review(None, await create_event_in(-24))).status_code == 401


async def test_unpublished_event_is_not_found(user, create_event, post_review):
    assert (await post_review(user, await create_event(status="draft"))).status_code == 404
