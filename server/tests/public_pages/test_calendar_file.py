from datetime import UTC, datetime, timedelta

import icalendar
import pytest


async def fetch_entry(client, event):
    response = await client.get(f"/events/{event.id}/calendar.ics")
    (entry,) = icalendar.Calendar.from_ical(response.content).events
    return entry


async def test_entry_has_the_title_instants_and_venue(client, create_event):
    event = await create_event(start_at=datetime(2099, 7, 6, 8, tzinfo=UTC), address="1 Main St")

    entry = await fetch_entry(client, event)

    assert entry["summary"] == event.title
    assert (entry.start, entry.end) == (event.start_at, event.end_at)
    assert entry["location"] == "Riverside Hall, 1 Main St"


@pytest.mark.parametrize("line_break", ["\n", "\r\n", "\r"])
async def test_user_text_cannot_add_a_property(client, create_event, line_break):
    event = await create_event(description=f"Zoë, Jo; Kim{line_break}STATUS:CANCELLED")

    entry = await fetch_entry(client, event)

    assert entry["status"] == "CONFIRMED"
    assert entry["description"].startswith("Zoë, Jo; Kim\nSTATUS:CANCELLED")


async def test_cancelled_event_has_cancelled_status(client, create_event):
    event = await create_event(status="cancelled")

    assert (await fetch_entry(client, event))["status"] == "CANCELLED"


async def test_event_in_review_has_its_approved_values(client, create_event_in_review):
    event = await create_event_in_review()

    entry = await fetch_entry(client, event)

    assert (entry["summary"], entry.start) == ("Approved title", event.approved_start_at)
    assert entry["description"].startswith("Changes in review")


@pytest.mark.parametrize("status", ["draft", "submitted", "rejected"])
async def test_event_that_was_never_published_is_not_found(client, create_event, status):
    event = await create_event(status=status)

    assert (await client.get(f"/events/{event.id}/calendar.ics")).status_code == 404


async def test_incomplete_draft_is_not_found_for_its_organizer(
    client, authorize, create_organizer, create_event
):
    organizer = await create_organizer()
    event = await create_event(organizer, "draft", end_at=None)

    response = await client.get(f"/events/{event.id}/calendar.ics", headers=authorize(organizer))

    assert response.status_code == 404


async def test_moved_event_keeps_its_uid_and_raises_its_sequence(
    client, organizer, create_event, patch_event, decide_event
):
    event = await create_event(organizer)
    first_entry = await fetch_entry(client, event)
    await patch_event(event.id, startAt=(event.start_at + timedelta(hours=1)).isoformat())
    await decide_event(event.id)

    second_entry = await fetch_entry(client, event)

    assert second_entry["uid"] == first_entry["uid"]
    assert second_entry["sequence"] > first_entry["sequence"]
