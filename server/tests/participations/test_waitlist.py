import asyncio
import random

import pytest
from sqlalchemy import update

from hereabouts.core.time import get_current_time
from hereabouts.events.service import lock_event
from hereabouts.participations.service import promote_waitlist, release_user_seat
from hereabouts.users.models import User
from tests.support.api import list_titles


@pytest.fixture
def create_full_event(send_action, create_event, create_users):
    """Return an event, the users who hold its seats, and its waitlist in order."""

    async def create(capacity=1, waitlist_count=2):
        event = await create_event(capacity=capacity)
        joined_users, waiting_users = (
            await create_users(capacity),
            await create_users(waitlist_count),
        )
        for user in joined_users:
            await send_action("POST join", user, event)
        for user in waiting_users:
            await send_action("POST waitlist", user, event)
        return event, joined_users, waiting_users

    return create


@pytest.fixture
def list_states(get_detail):
    """List "joined", the waitlist position or None for each user."""

    async def list_user_states(event, users):
        details = [await get_detail(event, user) for user in users]
        return [
            "joined" if detail["isJoined"] else detail["waitlistPosition"] for detail in details
        ]

    return list_user_states


async def test_repeated_request_keeps_position(send_action, create_full_event):
    event, _, waiting_users = await create_full_event()

    state = (await send_action("POST waitlist", waiting_users[0], event)).json()

    assert (state["waitlistPosition"], state["waitlistCount"]) == (1, 2)


async def test_waitlist_is_refused_while_a_seat_is_free(send_action, create_event, create_user):
    response = await send_action(
        "POST waitlist", await create_user(), await create_event(capacity=1)
    )

    assert response.json()["code"] == "event_not_full"


async def test_leaving_waitlist_advances_later_entries(send_action, create_full_event, list_states):
    event, _, waiting_users = await create_full_event()

    await send_action("DELETE waitlist", waiting_users[0], event)

    assert await list_states(event, waiting_users) == [None, 1]


async def test_freed_seat_promotes_and_notifies_earliest_entry(
    client, authorize, send_action, create_full_event, list_states
):
    event, joined_users, waiting_users = await create_full_event()

    await send_action("DELETE join", joined_users[0], event)

    assert await list_states(event, waiting_users) == ["joined", 1]
    notices = [
        await list_titles(client, "/me/notifications", authorize(user)) for user in waiting_users
    ]
    assert notices == [["You're in"], []]


@pytest.mark.parametrize(("capacity", "expected_last_state"), [(3, 1), (None, "joined")])
async def test_raised_capacity_promotes_in_order(
    session, create_full_event, list_states, capacity, expected_last_state
):
    event, _, waiting_users = await create_full_event(waitlist_count=3)

    locked_event = await lock_event(session, event.id)
    locked_event.capacity = capacity
    await promote_waitlist(session, locked_event)
    await session.commit()

    assert await list_states(event, waiting_users) == ["joined", "joined", expected_last_state]


async def test_suspended_user_is_not_promoted(session, send_action, create_full_event, list_states):
    event, joined_users, (suspended_user, next_user) = await create_full_event()
    await session.execute(
        update(User).where(User.id == suspended_user.id).values(suspended_at=get_current_time())
    )
    await session.commit()

    await send_action("DELETE join", joined_users[0], event)

    assert await list_states(event, [next_user]) == ["joined"]


async def test_released_seat_goes_to_waitlist(session, create_full_event, list_states):
    event, joined_users, waiting_users = await create_full_event()

    await release_user_seat(session, event.id, joined_users[0].id)
    await session.commit()

    assert await list_states(event, joined_users + waiting_users) == [None, "joined", 1]


@pytest.mark.parametrize("seed", range(3))
async def test_concurrent_leaves_and_joins_never_pass_over_waitlist(
    send_action, get_detail, create_full_event, create_users, list_states, seed
):
    event, joined_users, waiting_users = await create_full_event(capacity=4, waitlist_count=6)
    new_users = await create_users(8)
    actions = [("DELETE join", user) for user in joined_users] + [
        ("POST join", user) for user in new_users
    ]
    random.Random(seed).shuffle(actions)

    responses = await asyncio.gather(
        *(send_action(action, user, event) for action, user in actions)
    )

    assert sorted(response.status_code for response in responses) == [200] * 4 + [409] * 8
    assert await list_states(event, waiting_users) == ["joined"] * 4 + [1, 2]
    detail = await get_detail(event)
    assert (detail["joinCount"], detail["waitlistCount"]) == (4, 2)
