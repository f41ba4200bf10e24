import asyncio
import random

import pytest

from hereabouts.draws.tasks import close_due_draws


async def test_concurrent_entries_get_distinct_consecutive_numbers(
    draw, create_user, post_draw_entry, assert_totals_reconcile
):
    users = [await create_user(coin_balance=50) for _ in range(12)]

    responses = await asyncio.gather(*(post_draw_entry(user, draw, count=2) for user in users))

    assert sorted(response.json()["firstNumber"] for response in responses) == [*range(1, 25, 2)]
    await assert_totals_reconcile()


async def test_one_balance_cannot_be_spent_in_several_draws_at_once(
    create_draw, create_user, post_draw_entry, get_coin_balance
):
    user = await create_user(coin_balance=25)
    draws = [await create_draw() for _ in range(6)]

    responses = await asyncio.gather(*(post_draw_entry(user, draw) for draw in draws))

    assert sorted(response.status_code for response in responses) == [200] * 2 + [409] * 4
    assert await get_coin_balance(user) == 5


async def test_concurrent_entries_stop_at_the_per_user_limit(
    draw, create_user, post_draw_entry, get_draw
):
    user = await create_user(coin_balance=500)

    await asyncio.gather(*(post_draw_entry(user, draw) for _ in range(8)))

    assert (await get_draw(draw))["totalEntries"] == 5


async def test_concurrent_retries_charge_once(draw, create_user, post_draw_entry, get_coin_balance):
    user = await create_user(coin_balance=50)

    responses = await asyncio.gather(
        *(post_draw_entry(user, draw, idempotency_key="key-1") for _ in range(6))
    )

    assert len({response.json()["id"] for response in responses}) == 1
    assert await get_coin_balance(user) == 40


async def test_one_key_sent_to_several_draws_at_once_charges_once(
    create_draw, create_user, post_draw_entry, get_coin_balance, assert_totals_reconcile
):
    user = await create_user(coin_balance=50)
    draws = [await create_draw() for _ in range(4)]

    responses = await asyncio.gather(
        *(post_draw_entry(user, draw, idempotency_key="key-1") for draw in draws)
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert await get_coin_balance(user) == 40
    await assert_totals_reconcile()


async def test_two_workers_pick_one_winner_and_send_one_notice_per_entrant(
    draw, create_entrant, expire_draw, run_job, get_draw, list_notifications
):
    entrants = [await create_entrant(draw) for _ in range(4)]
    await expire_draw(draw)

    await asyncio.gather(run_job(close_due_draws), run_job(close_due_draws))

    assert sum([(await get_draw(draw, user))["viewer"]["isWinner"] for user in entrants]) == 1
    assert [len(await list_notifications(user)) for user in entrants] == [1, 1, 1, 1]


async def test_entries_that_race_a_cancellation_are_refused_or_refunded(
    event, draw, create_user, post_draw_entry, cancel_event, get_coin_balance
):
    users = [await create_user(coin_balance=50) for _ in range(12)]
    requests = [post_draw_entry(user, draw) for user in users]
    requests.insert(4, cancel_event(event))

    await asyncio.gather(*requests)

    assert [await get_coin_balance(user) for user in users] == [50] * 12


@pytest.mark.parametrize("seed", range(3))
async def test_mixed_workload_reconciles_without_deadlock(
    client,
    authorize,
    organizer,
    create_event,
    create_draw,
    create_user,
    post_draw_entry,
    cancel_event,
    close_draw,
    void_entries,
    assert_totals_reconcile,
    seed,
):
    events = [await create_event(organizer) for _ in range(4)]
    draws = [await create_draw(event) for event in events]
    users = [await create_user(coin_balance=80) for _ in range(6)]
    await asyncio.gather(*(post_draw_entry(user, draw) for user in users for draw in draws))

    async def earn_coins(user):
        headers = authorize(user)
        await client.post("/me/app-opens", json={"timeZone": "UTC"}, headers=headers)
        for event in events:
            for route in ("favorite", "join", "shares"):
                response = await client.post(f"/events/{event.id}/{route}", headers=headers)
                assert not response.is_server_error
        for challenge in (await client.get("/challenges", headers=headers)).json()["items"]:
            response = await client.post(f"/challenges/{challenge['id']}/claim", headers=headers)
            assert not response.is_server_error
        return await client.post("/me/app-shares", headers=headers)

    operations = [
        *(post_draw_entry(user, draw) for user in users for draw in draws for _ in range(2)),
        *(earn_coins(user) for user in users for _ in range(2)),
        *(cancel_event(event) for event in events[:3]),
        *(close_draw(draw) for draw in draws[2:]),
        *(void_entries(user) for user in users[:2]),
    ]
    random.Random(seed).shuffle(operations)

    responses = await asyncio.gather(*operations)

    assert {response.status_code for response in responses if response is not None} <= {200, 409}
    await assert_totals_reconcile()
