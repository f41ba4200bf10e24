import asyncio
from datetime import UTC, datetime


async def test_announcement_reaches_only_who_is_still_joined(
    client, authorize, organizer, create_event, create_user, post_event_action, list_notifications
):
    event = await create_event(organizer)
    users = [await create_user() for _ in range(3)]
    for user in users:
        await client.post(f"/events/{event.id}/join", headers=authorize(user))
    await client.delete(f"/events/{event.id}/join", headers=authorize(users[2]))

    response = await post_event_action(event.id, "announcements", text="Use the side door.")

    assert response.json()["recipientCount"] == 2
    bodies = [[notice["body"] for notice in await list_notifications(user)] for user in users]
    assert bodies == [["Use the side door."], ["Use the side door."], []]


async def test_concurrent_announcements_stop_at_three(organizer, create_event, post_event_action):
    event = await create_event(organizer)

    responses = await asyncio.gather(
        *(post_event_action(event.id, "announcements", text="Hello") for _ in range(4))
    )

    assert sorted(response.status_code for response in responses) == [201, 201, 201, 429]


async def test_limit_resets_at_the_venues_midnight(
    time_machine, organizer, create_event, post_event_action
):
    time_machine.move_to(datetime(2027, 6, 1, 14, 50, tzinfo=UTC))
    event = await create_event(organizer, time_zone="Asia/Tokyo")
    for _ in range(3):
        await post_event_action(event.id, "announcements", text="Hello")

    time_machine.move_to(datetime(2027, 6, 1, 15, 0, tzinfo=UTC))
    response = await post_event_action(event.id, "announcements", text="Hello")

    assert response.status_code == 201


async def test_blank_announcement_is_refused(organizer, create_event, post_event_action):
    event = await create_event(organizer)

    response = await post_event_action(event.id, "announcements", text=" \n")

    assert list(response.json()["fieldErrors"]) == ["text"]


async def test_unpublished_event_takes_no_announcement(organizer, create_event, post_event_action):
    event = await create_event(organizer, status="submitted")

    response = await post_event_action(event.id, "announcements", text="Hello")

    assert response.json()["code"] == "invalid_transition"
