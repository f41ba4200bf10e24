import asyncio
from collections import Counter

import pytest


async def test_join_is_idempotent_on_the_last_seat(send_action, create_event, create_user):
    event, user = await create_event(capacity=1), await create_user()

    for _ in range(2):
        response = await send_action("POST join", user, event)

    assert response.json() == {
        "isJoined": True,
        "waitlistPosition": None,
        "joinCount": 1,
        "waitlistCount": 0,
    }


async def test_leave_is_idempotent_and_allows_rejoining(send_action, create_event, create_user):
    event, user = await create_event(), await create_user()
    actions = ["POST join", "DELETE join", "DELETE join", "POST join"]

    states = [(await send_action(action, user, event)).json() for action in actions]

    assert [state["joinCount"] for state in states] == [1, 0, 0, 1]
    assert [state["isJoined"] for state in states] == [True, False, False, True]


async def test_live_event_can_be_joined(send_action, create_event_in, create_user):
    response = await send_action("POST join", await create_user(), await create_event_in(-1))

    assert response.json()["isJoined"]


@pytest.mark.parametrize("action", ["POST join", "POST waitlist"])
@pytest.mark.parametrize(
    ("hours", "values", "expected_code"),
    [
        (-3, {}, "event_ended"),
        (3, {"status": "cancelled"}, "event_cancelled"),
        (3, {"is_listed": False}, "event_not_open"),
    ],
)
async def test_closed_event_refuses(
    send_action, create_event_in, create_user, action, hours, values, expected_code
):
    event = await create_event_in(hours, **values)

    response = await send_action(action, await create_user(), event)

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


async def test_event_in_review_takes_no_join(send_action, create_edited_event, create_user):
    event = await create_edited_event({"title": "Unapproved"})

    response = await send_action("POST join", await create_user(), event)

    assert response.json()["code"] == "event_not_open"


async def test_organizer_cannot_join_own_event(send_action, create_event, create_organizer):
    organizer = await create_organizer()

    response = await send_action("POST join", organizer, await create_event(organizer))

    assert (response.status_code, response.json()["code"]) == (403, "own_event")


async def test_ended_event_cannot_be_left(
    send_action, create_event_in, create_user, create_participation
):
    event, user = await create_event_in(-3), await create_user()
    await create_participation(user, event)

    response = await send_action("DELETE join", user, event)

    assert response.json()["code"] == "event_ended"


@pytest.mark.parametrize(("capacity", "user_count"), [(1, 2), (2, 20)])
async def test_concurrent_joins_fill_exactly_the_capacity(
    send_action, get_detail, create_event, create_users, capacity, user_count
):
    event, users = await create_event(capacity=capacity), await create_users(user_count)

    responses = await asyncio.gather(*(send_action("POST join", user, event) for user in users))

    results = Counter((response.status_code, response.json().get("code")) for response in responses)
    assert results == {(200, None): capacity, (409, "event_full"): user_count - capacity}
    assert (await get_detail(event))["joinCount"] == capacity
