from datetime import UTC, datetime, timedelta

import pytest

from hereabouts.core.time import get_current_time


async def test_offset_comes_from_the_event_date(time_machine, post_event):
    time_machine.move_to(datetime(2027, 10, 25, tzinfo=UTC))

    response = await post_event(startAt="2027-11-18T17:00", endAt=None, timeZone="Europe/London")

    assert response.json()["startAt"] == "2027-11-18T17:00:00Z"


@pytest.mark.parametrize(
    ("sent_time", "expected_time"),
    [
        ("2027-07-06T10:00", "2027-07-06T10:00:00+02:00"),
        ("2027-07-06T08:00Z", "2027-07-06T10:00:00+02:00"),
        pytest.param("2027-10-31T02:30", "2027-10-31T02:30:00+02:00", id="ambiguous"),
    ],
)
async def test_times_are_returned_in_venue_time(post_event, sent_time, expected_time):
    response = await post_event(startAt=sent_time, endAt=None, timeZone="Europe/Berlin")

    assert response.json()["startAt"] == expected_time


async def test_time_in_a_dst_gap_is_refused(post_event):
    response = await post_event(startAt="2027-03-28T02:30", endAt=None, timeZone="Europe/Berlin")

    assert "doesn't exist" in response.json()["fieldErrors"]["startAt"]


async def test_times_of_an_edit_are_read_in_its_new_zone(post_event, patch_event):
    event_id = (await post_event(endAt=None)).json()["id"]

    response = await patch_event(event_id, startAt="2035-06-15T20:00", timeZone="Asia/Tokyo")

    assert response.json()["startAt"] == "2035-06-15T20:00:00+09:00"


async def test_submit_refuses_a_start_in_the_past(
    organizer, create_event, post_event_action, get_managed_event
):
    start_at = get_current_time() - timedelta(minutes=1)
    event = await create_event(organizer, status="draft", start_at=start_at)

    response = await post_event_action(event.id, "submit")

    assert "in the past" in response.json()["fieldErrors"]["startAt"]
    assert (await get_managed_event(event.id))["status"] == "draft"


async def test_submit_names_every_missing_field(client, authorize, organizer, post_event_action):
    draft = await client.post("/events", json={"title": "Hi"}, headers=authorize(organizer))

    response = await post_event_action(draft.json()["id"], "submit")

    expected_fields = ["title", "categoryId", "startAt", "endAt", "venueName", "lat"]
    assert list(response.json()["fieldErrors"]) == expected_fields


@pytest.mark.parametrize(
    ("now", "start", "expected_start"),
    [
        pytest.param("2027-03-20", "2027-03-23T19:00", "2027-03-30T19:00:00+02:00", id="over DST"),
        pytest.param("2027-04-14", "2027-03-23T19:00", "2027-04-20T19:00:00+02:00", id="past"),
        pytest.param("2027-03-20", "2027-03-21T02:30", "2027-04-04T02:30:00+02:00", id="DST gap"),
    ],
)
async def test_duplicate_keeps_the_wall_clock_time_in_a_future_week(
    time_machine, post_event, post_event_action, now, start, expected_start
):
    time_machine.move_to(datetime.fromisoformat(now).replace(tzinfo=UTC))
    event = (await post_event(startAt=start, endAt=None, timeZone="Europe/Berlin")).json()

    response = await post_event_action(event["id"], "duplicate")

    assert response.json()["startAt"] == expected_start


async def test_duplicate_is_a_draft_without_counts_or_draw(
    organizer, create_event, create_user, create_participation, create_draw, post_event_action
):
    event = await create_event(organizer, capacity=8, price_text="$5")
    await create_participation(await create_user(), event)
    await create_draw(event)

    duplicate = (await post_event_action(event.id, "duplicate")).json()

    expected = {"status": "draft", "title": event.title, "capacity": 8, "priceText": "$5"}
    expected |= {"joinCount": 0, "draw": None, "publishedAt": None}
    assert duplicate.items() >= expected.items()


async def test_draft_without_times_can_be_duplicated(post_event, post_event_action):
    event = (await post_event(startAt=None, endAt=None)).json()

    response = await post_event_action(event["id"], "duplicate")

    assert (response.status_code, response.json()["startAt"]) == (201, None)
