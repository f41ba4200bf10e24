import asyncio
from datetime import UTC, datetime

import pytest

from hereabouts.core.time import get_current_time


@pytest.fixture
async def event(create_event, organizer):
    return await create_event(organizer, status="submitted")


@pytest.fixture
def get_status(client, authorize, organizer):
    async def get(event):
        response = await client.get(f"/events/{event.id}", headers=authorize(organizer))
        return response.json()["status"]

    return get


async def test_queue_lists_submitted_events_soonest_first(create_event_in, list_queue):
    await create_event_in(48, status="submitted", title="Later")
    await create_event_in(24, status="submitted", title="Sooner")
    for status in ("draft", "published", "rejected"):
        await create_event_in(1, status=status)

    assert [item["title"] for item in await list_queue("events")] == ["Sooner", "Later"]


async def test_queue_omits_a_suspended_organizers_event(create_event, create_organizer, list_queue):
    await create_event(await create_organizer(suspended_at=get_current_time()), status="submitted")

    assert await list_queue("events") == []


async def test_edited_event_shows_old_and_new_values_in_venue_time(create_edited_event, list_queue):
    await create_edited_event(
        {"title": "Jazz at nine", "start_at": datetime(2100, 7, 6, 14, tzinfo=UTC)},
        start_at=datetime(2100, 7, 6, 13, tzinfo=UTC),
    )

    [item] = await list_queue("events")

    old_values = item["approvedValues"]
    assert (item["title"], item["startAt"]) == ("Jazz at nine", "2100-07-06T09:00:00-05:00")
    assert old_values["title"] == "Jazz on the river"
    assert old_values["startAt"] == "2100-07-06T08:00:00-05:00"


async def test_queue_shows_the_organizers_record(
    event, organizer, create_event, post_as_moderator, list_queue
):
    await create_event(organizer)
    await create_event(organizer)
    await post_as_moderator(f"events/{event.id}/reject", version=1, reason="Too vague.")
    await create_event(organizer, status="submitted")

    [item] = await list_queue("events")

    assert (item["organizer"]["publishedCount"], item["organizer"]["rejectedCount"]) == (2, 1)


async def test_approval_publishes_the_event(event, post_as_moderator, get_status, list_queue):
    await post_as_moderator(f"events/{event.id}/approve", version=1)

    assert await get_status(event) == "published"
    assert await list_queue("events") == []


async def test_rejection_is_recorded_with_moderator_and_reason(
    event, post_as_moderator, get_status, list_queue
):
    await post_as_moderator(f"events/{event.id}/reject", version=1, reason="Too vague.")

    [decision] = await list_queue("decisions")
    assert await get_status(event) == "rejected"
    assert decision["action"] == "reject_event"
    assert (decision["moderatorName"], decision["reason"]) == ("Robin Park", "Too vague.")


async def test_rejection_needs_a_reason(event, post_as_moderator):
    response = await post_as_moderator(f"events/{event.id}/reject", version=1, reason="  ")

    assert list(response.json()["fieldErrors"]) == ["reason"]


@pytest.mark.parametrize("action", ["approve", "reject"])
async def test_stale_version_changes_nothing(
    create_event, organizer, post_as_moderator, get_status, action
):
    event = await create_event(organizer, status="submitted", version=2)

    response = await post_as_moderator(f"events/{event.id}/{action}", version=1, reason="No.")

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")
    assert await get_status(event) == "submitted"


async def test_concurrent_decisions_record_one(event, post_as_moderator, list_queue):
    responses = await asyncio.gather(
        post_as_moderator(f"events/{event.id}/approve", version=1),
        post_as_moderator(f"events/{event.id}/reject", version=1, reason="Too vague."),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert len(await list_queue("decisions")) == 1


async def test_draft_is_not_found(create_event, post_as_moderator):
    draft = await create_event(status="draft")

    assert (await post_as_moderator(f"events/{draft.id}/approve", version=1)).status_code == 404


async def test_summary_counts_events_and_reported_targets(
    client, authorize, moderator, event, organizer, create_report
):
    await create_report("profile", organizer.id)
    await create_report("profile", organizer.id)

    response = await client.get("/moderation/summary", headers=authorize(moderator))

    assert response.json() == {"eventCount": 1, "reportCount": 1}
