from datetime import UTC, datetime, timedelta

import pytest

from hereabouts.core.time import get_current_time


@pytest.fixture
def get_dashboard(client, authorize):
    async def get(organizer, **params):
        path = f"/organizers/{organizer.id}/dashboard"
        return (await client.get(path, params=params, headers=authorize(organizer))).json()

    return get


async def test_new_organizer_has_zero_totals_and_no_rating(organizer, get_dashboard):
    dashboard = await get_dashboard(organizer)

    assert dashboard["totals"].pop("rating") is None
    assert set(dashboard["totals"].values()) == {0}
    assert [day["joinCount"] for day in dashboard["dailyJoins"]] == [0] * 14
    assert dashboard["joinChangePercent"] is None


async def test_totals_cover_the_organizers_own_events(
    client,
    authorize,
    create_organizer,
    create_event,
    create_user,
    create_participation,
    create_favorite,
    get_dashboard,
):
    organizer = await create_organizer(follower_count=7, rating_sum=17, review_count=4)
    events = [await create_event(organizer), await create_event(organizer), await create_event()]
    await create_event(organizer, status="draft")
    user = await create_user()
    for event in events:
        await create_participation(user, event)
        await client.post(f"/events/{event.id}/views", headers=authorize(user))
    await create_favorite(user, events[0])

    assert (await get_dashboard(organizer))["totals"] == {
        "publishedCount": 2,
        "joinCount": 2,
        "favoriteCount": 1,
        "viewCount": 2,
        "followerCount": 7,
        "rating": 4.3,
    }


async def test_chart_counts_joins_by_local_day_across_a_dst_change(
    time_machine, organizer, create_event, create_user, create_participation, get_dashboard
):
    time_machine.move_to(datetime(2027, 3, 16, 18, tzinfo=UTC))
    event = await create_event(organizer)
    # Chicago's midnight is 06:00Z until March 14, and 05:00Z after.
    for joined_at in ("03-03T05:59", "03-03T06:00", "03-16T04:59", "03-16T05:00"):
        instant = datetime.fromisoformat(f"2027-{joined_at}Z")
        await create_participation(await create_user(), event, joined_at=instant)
    await create_participation(await create_user(), event, status="left")

    dashboard = await get_dashboard(organizer)

    counts = {day["date"]: day["joinCount"] for day in dashboard["dailyJoins"] if day["joinCount"]}
    assert counts == {"2027-03-03": 1, "2027-03-15": 1, "2027-03-16": 1}
    assert dashboard["joinChangePercent"] == 200


async def test_table_pages_upcoming_events_before_past_ones(organizer, create_event, get_dashboard):
    for days in (-9, 5, -2, 1):
        start_at = get_current_time() + timedelta(days=days)
        await create_event(organizer, title=f"Day {days}", start_at=start_at)
    await create_event(organizer, status="submitted")

    first_page = (await get_dashboard(organizer, limit=3))["events"]
    second_page = (await get_dashboard(organizer, cursor=first_page["nextCursor"]))["events"]

    titles = [row["title"] for row in first_page["items"] + second_page["items"]]
    assert titles == ["Day 1", "Day 5", "Day -2", "Day -9"]


async def test_entries_are_null_without_a_draw(organizer, create_event, create_draw, get_dashboard):
    await create_draw(await create_event(organizer), total_entries=12)
    await create_event(organizer)

    rows = (await get_dashboard(organizer))["events"]["items"]

    assert [row["drawEntryCount"] for row in rows] == [12, None]


async def test_table_marks_a_cancelled_event(organizer, create_event, get_dashboard):
    await create_event(organizer, status="cancelled")

    [row] = (await get_dashboard(organizer))["events"]["items"]

    assert row["isCancelled"] is True
