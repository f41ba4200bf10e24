from datetime import timedelta

import pytest

from hereabouts.core.time import get_current_time
from hereabouts.events.models import Announcement
from hereabouts.follows.models import Follow
from tests.support.api import get_json


@pytest.mark.parametrize(
    ("status", "expected_status_codes"),
    [
        ("draft", [404, 404, 404, 200]),
        ("submitted", [404, 404, 200, 200]),
        ("rejected", [404, 404, 200, 200]),
        ("published", [200, 200, 200, 200]),
        ("cancelled", [200, 200, 200, 200]),
    ],
)
async def test_visibility_for_guest_stranger_moderator_and_organizer(
    client,
    create_event,
    create_organizer,
    create_moderator,
    authorize,
    status,
    expected_status_codes,
):
    organizer = await create_organizer()
    event = await create_event(organizer, status)
    viewers = [None, await create_organizer(), await create_moderator(), organizer]

    responses = [
        await client.get(f"/events/{event.id}", headers=authorize(viewer)) for viewer in viewers
    ]

    assert [response.status_code for response in responses] == expected_status_codes
    assert responses[-1].json()["status"] == status


async def test_event_of_deleted_organizer_is_not_found(client, create_event, create_organizer):
    event = await create_event(await create_organizer(deletion_requested_at=get_current_time()))

    response = await client.get(f"/events/{event.id}")

    assert response.json()["code"] == "event_not_found"


async def test_organizer_can_open_incomplete_draft(
    client, create_event, create_organizer, authorize
):
    organizer = await create_organizer()
    empty_values = dict.fromkeys(["category_id", "start_at", "end_at", "lat", "lng"])
    event = await create_event(organizer, "draft", **empty_values)

    detail = await get_json(client, f"/events/{event.id}", authorize(organizer))

    assert (detail["startAt"], detail["hasChangesInReview"]) == (None, False)


async def test_detail_has_viewer_state(
    client, create_event, create_user, create_favorite, create_participation, save_rows, authorize
):
    event, user = await create_event(), await create_user()
    await create_favorite(user, event)
    await create_participation(user, event)
    await save_rows(Follow(follower_id=user.id, organizer_id=event.organizer_id))

    own_view = await get_json(client, f"/events/{event.id}", authorize(user))
    other_view = await get_json(client, f"/events/{event.id}", authorize(await create_user()))

    for detail, expected in ((own_view, True), (other_view, False)):
        assert detail["isFavorite"] is detail["isJoined"] is expected
        assert detail["organizer"]["isFollowing"] is expected
        assert (detail["favoriteCount"], detail["joinCount"]) == (1, 1)
    assert own_view["shareUrl"] == f"https://hereabouts.test/e/{event.id}"


@pytest.mark.parametrize("status", ["submitted", "rejected", "draft"])
async def test_public_sees_approved_values_during_review(client, create_edited_event, status):
    changes = {"title": "Unapproved", "address": "1 New Street"}
    event = await create_edited_event(changes, status, title="Approved")

    detail = await get_json(client, f"/events/{event.id}")

    assert (detail["title"], detail["address"]) == ("Approved", None)
    assert (detail["status"], detail["hasChangesInReview"]) == ("submitted", True)


async def test_organizer_and_moderator_see_latest_values_during_review(
    client, create_edited_event, create_organizer, create_moderator, authorize
):
    organizer = await create_organizer()
    event = await create_edited_event({"title": "Unapproved"}, organizer=organizer)

    for viewer in (organizer, await create_moderator()):
        detail = await get_json(client, f"/events/{event.id}", authorize(viewer))
        assert detail["title"] == "Unapproved"


async def test_announcements_are_shown_to_participants_only(
    client, create_event, create_user, create_participation, save_rows, authorize
):
    event, participant = await create_event(), await create_user()
    await create_participation(participant, event)
    await save_rows(*(Announcement(event_id=event.id, text=text) for text in ("Old", "New")))

    joined_view = await get_json(client, f"/events/{event.id}", authorize(participant))
    guest_view = await get_json(client, f"/events/{event.id}")

    assert [item["text"] for item in joined_view["announcements"]] == ["New", "Old"]
    assert guest_view["announcements"] == []


async def test_detail_has_draw_with_viewer_entries(client, create_draw, create_user, authorize):
    draw = await create_draw(entry_cost=1)
    headers = authorize(await create_user(coin_balance=5))
    await client.post(
        f"/draws/{draw.id}/entries",
        json={"count": 2, "rulesAccepted": True},
        headers=headers | {"Idempotency-Key": "first-entry"},
    )

    detail = await get_json(client, f"/events/{draw.event_id}", headers)

    assert detail["hasOpenDraw"]
    assert (detail["draw"]["myEntryCount"], detail["draw"]["totalEntries"]) == (2, 2)


async def test_view_counts_once_per_user_and_day(
    client, create_event, create_user, authorize, time_machine
):
    event, user = await create_event(), await create_user()

    for _ in range(2):
        await client.post(f"/events/{event.id}/views", headers=authorize(user))
    time_machine.move_to(get_current_time() + timedelta(days=1))
    await client.post(f"/events/{event.id}/views", headers=authorize(user))

    assert (await get_json(client, f"/events/{event.id}"))["viewCount"] == 2


async def test_views_of_guest_and_organizer_do_not_count(
    client, create_event, create_organizer, authorize
):
    organizer = await create_organizer()
    event = await create_event(organizer)

    for viewer in (None, organizer):
        response = await client.post(f"/events/{event.id}/views", headers=authorize(viewer))
        assert response.status_code == 204

    assert (await get_json(client, f"/events/{event.id}"))["viewCount"] == 0
