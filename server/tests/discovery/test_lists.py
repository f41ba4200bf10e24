from datetime import datetime, timedelta

import pytest

from hereabouts.core.time import get_current_time
from hereabouts.users.models import Block
from tests.support.api import list_all_items, list_titles

LIST_PATHS = ["/me/favorites", "/me/participations"]


@pytest.fixture
def add_to_lists(user, create_favorite, create_participation):
    async def add(event):
        await create_favorite(user, event)
        await create_participation(user, event)
        return event

    return add


@pytest.fixture
def list_joined(client, user, authorize):
    async def list_items(**params):
        return await list_all_items(client, "/me/participations", authorize(user), **params)

    return list_items


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_list_has_upcoming_events_first(
    client, user, authorize, add_to_lists, create_event_in, path
):
    for hours in (-50, 30, -1, -10, 5):
        await add_to_lists(await create_event_in(hours, title=str(hours)))
    await create_event_in(1, title="Not in the list")

    titles = await list_titles(client, path, authorize(user), limit=2)

    assert titles == ["-1", "5", "30", "-10", "-50"]


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_list_keeps_cancelled_and_edited_events(
    client, user, authorize, add_to_lists, create_event, create_edited_event, path
):
    await add_to_lists(await create_event(status="cancelled", title="Cancelled"))
    await add_to_lists(await create_edited_event({"title": "Unapproved"}, title="Approved"))

    items = await list_all_items(client, path, authorize(user))

    assert [(item["title"], item["status"], item["hasChangesInReview"]) for item in items] == [
        ("Cancelled", "cancelled", False),
        ("Approved", "submitted", True),
    ]


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_list_omits_event_of_deleted_organizer(
    client, user, authorize, add_to_lists, create_event, create_organizer, path
):
    organizer = await create_organizer(deletion_requested_at=get_current_time())
    await add_to_lists(await create_event(organizer))

    assert await list_titles(client, path, authorize(user)) == []


async def test_block_hides_saved_event_and_keeps_joined_event(
    client, user, authorize, add_to_lists, create_event, save_rows
):
    event = await add_to_lists(await create_event())
    await save_rows(Block(blocker_id=user.id, blocked_id=event.organizer_id))

    lists = [await list_titles(client, path, authorize(user)) for path in LIST_PATHS]

    assert lists == [[], [event.title]]


@pytest.mark.parametrize(
    ("hours", "status", "expected_lead_hours"),
    [
        (30, "published", [24, 2]),
        (5, "published", [2]),
        (1, "published", []),
        (30, "cancelled", []),
    ],
)
async def test_reminder_times(
    list_joined, add_to_lists, create_event_in, hours, status, expected_lead_hours
):
    event = await add_to_lists(await create_event_in(hours, status=status))

    (item,) = await list_joined()

    assert [datetime.fromisoformat(time) for time in item["reminderTimes"]] == [
        event.start_at - timedelta(hours=lead_hours) for lead_hours in expected_lead_hours
    ]


async def test_reminder_times_follow_the_toggle(
    client, create_user, create_event_in, create_participation, authorize
):
    user = await create_user(notify_reminders=False)
    await create_participation(user, await create_event_in(30))

    (item,) = await list_all_items(client, "/me/participations", authorize(user))

    assert item["reminderTimes"] == []


async def test_only_ended_event_can_be_reviewed(list_joined, add_to_lists, create_event_in):
    for hours in (5, -5):
        await add_to_lists(await create_event_in(hours))

    assert [item["canReview"] for item in await list_joined()] == [False, True]


async def test_waitlisted_event_is_listed_on_request(
    list_joined, user, create_user, create_event_in, create_waitlist_entry
):
    event = await create_event_in(30)
    await create_waitlist_entry(await create_user(), event)
    await create_waitlist_entry(user, event)
    await create_waitlist_entry(user, await create_event_in(-5))

    (item,) = await list_joined(includeWaitlisted=True)

    assert (item["waitlistPosition"], item["reminderTimes"]) == (2, [])
    assert await list_joined() == []


async def test_organizer_list_has_upcoming_published_events(
    client, create_organizer, create_event_in
):
    organizer = await create_organizer()
    for hours in (9, -5, 3):
        await create_event_in(hours, organizer=organizer, title=str(hours))
    await create_event_in(4, organizer=organizer, status="submitted")
    await create_event_in(4)

    assert await list_titles(client, f"/organizers/{organizer.id}/events", limit=1) == ["3", "9"]


async def test_suspended_organizers_event_has_no_reminder_times(
    list_joined, add_to_lists, create_event_in, create_organizer
):
    organizer = await create_organizer(suspended_at=get_current_time())
    await add_to_lists(await create_event_in(30, organizer=organizer, is_listed=False))

    (item,) = await list_joined()

    assert item["reminderTimes"] == []
