from datetime import timedelta

from hereabouts.core.time import get_current_time
from tests.support.statements import record_statements


async def test_pages_list_events_by_group_with_the_nearest_first(
    client, authorize, organizer, create_event
):
    statuses_and_days = [
        *(("rejected", 9), ("draft", 8), ("submitted", 7), ("published", 1), ("published", 2)),
        *(("published", -1), ("published", -2), ("cancelled", 3)),
    ]
    events = [
        await create_event(organizer, status, start_at=get_current_time() + timedelta(days=days))
        for status, days in reversed(statuses_and_days)
    ]
    await create_event()

    items, params = [], {"limit": 3}
    for _ in range(3):
        page = (await client.get("/me/events", params=params, headers=authorize(organizer))).json()
        items += page["items"]
        params["cursor"] = page["nextCursor"]

    assert [item["id"] for item in items] == [str(event.id) for event in reversed(events)]
    assert [item["group"] for item in items[3:]] == [
        *["published"] * 2,
        *["ended"] * 2,
        "cancelled",
    ]
    assert params["cursor"] is None


async def test_statement_count_does_not_depend_on_page_size(
    app, client, authorize, organizer, create_event
):
    for _ in range(5):
        await create_event(organizer)

    statement_counts = []
    for limit in (1, 5):
        with record_statements(app) as statements:
            await client.get("/me/events", params={"limit": limit}, headers=authorize(organizer))
        statement_counts.append(len(statements))

    assert statement_counts == [2, 2]


async def test_draw_past_its_closing_time_is_closed(
    organizer, create_event, create_draw, expire_draw, get_managed_event
):
    event = await create_event(organizer)
    await expire_draw(await create_draw(event))

    assert (await get_managed_event(event.id))["draw"]["status"] == "closed"
