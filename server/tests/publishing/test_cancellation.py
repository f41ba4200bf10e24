import asyncio


async def test_cancellation_notifies_who_joined_or_waits_but_not_who_left(
    organizer,
    create_event,
    create_user,
    create_participation,
    create_waitlist_entry,
    post_event_action,
    list_notifications,
):
    event = await create_event(organizer, capacity=1)
    users = [await create_user() for _ in range(3)]
    await create_participation(users[0], event)
    await create_waitlist_entry(users[1], event)
    await create_participation(users[2], event, status="left")

    response = await post_event_action(event.id, "cancel")

    assert [len(await list_notifications(user)) for user in users] == [1, 1, 0]
    assert response.json()["waitlistCount"] == 0


async def test_cancellation_drops_an_unapproved_edit(
    client, organizer, create_event, patch_event, post_event_action
):
    event = await create_event(organizer)
    await patch_event(event.id, title="Never reviewed")

    await post_event_action(event.id, "cancel")

    assert (await client.get(f"/events/{event.id}")).json()["title"] == event.title


async def test_concurrent_cancellations_refund_the_draw_once(
    client, authorize, organizer, create_event, create_user, create_draw, post_event_action
):
    event = await create_event(organizer)
    draw = await create_draw(event, entry_cost=10)
    entrant = await create_user(coin_balance=25)
    entry_response = await client.post(
        f"/draws/{draw.id}/entries",
        json={"count": 2, "rulesAccepted": True},
        headers=authorize(entrant) | {"Idempotency-Key": "first-entry"},
    )
    entry_response.raise_for_status()

    responses = await asyncio.gather(*(post_event_action(event.id, "cancel") for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert (await client.get("/me", headers=authorize(entrant))).json()["coinBalance"] == 25
