from hereabouts.draws.tasks import close_due_draws
from hereabouts.draws.winning_number import compute_winning_number, hash_seed
from hereabouts.events.models import EventStatus
from hereabouts.events.service import lock_event
from hereabouts.users.service import lock_user


async def test_winner_holds_the_number_that_follows_from_the_published_seed(
    draw, create_entrant, close_draw, get_draw
):
    first, second = await create_entrant(draw, 2), await create_entrant(draw, 3)

    await close_draw(draw)

    body = await get_draw(draw)
    seed = bytes.fromhex(body["seed"])
    assert hash_seed(seed) == draw.seed_hash
    assert body["winningNumber"] == compute_winning_number(seed, draw.id, 5, [])
    expected_winner = first if body["winningNumber"] <= 2 else second
    assert (await get_draw(draw, expected_winner))["viewer"]["isWinner"]


async def test_each_entrant_and_the_organizer_get_one_notice(
    draw, organizer, create_entrant, post_draw_entry, close_draw, list_notifications
):
    entrants = [await create_entrant(draw) for _ in range(3)]
    await post_draw_entry(entrants[0], draw)

    await close_draw(draw)

    users = [*entrants, organizer]
    titles = [notice["title"] for user in users for notice in await list_notifications(user)]
    assert sorted(titles) == [
        "Not this time",
        "Not this time",
        "You won!",
        "Your draw has a winner",
    ]


async def test_winner_is_mailed_the_code_and_instructions(
    draw, create_entrant, close_draw, get_draw, list_outbox_mails
):
    winner = await create_entrant(draw, email="winner@example.com")

    await close_draw(draw)

    [mail] = await list_outbox_mails()
    assert mail.recipient == "winner@example.com"
    assert mail.context["redemption_code"] == (await get_draw(draw, winner))["redemption"]["code"]
    assert mail.context["redemption_instructions"] == "Show the code at the box office."


async def test_job_catches_up_on_every_due_draw_and_leaves_the_others(
    create_draw, create_entrant, expire_draw, run_job, get_draw
):
    draws = [await create_draw() for _ in range(4)]
    for draw in draws:
        await create_entrant(draw)
    for draw in draws[:3]:
        await expire_draw(draw)

    await run_job(close_due_draws)

    assert [(await get_draw(draw))["status"] for draw in draws] == ["drawn"] * 3 + ["open"]


async def test_draw_without_entries_is_cancelled_and_its_organizer_told(
    draw, organizer, close_draw, get_draw, list_notifications
):
    await close_draw(draw)

    assert (await get_draw(draw))["cancelReason"] == "no_entries"
    assert (await list_notifications(organizer))[0]["title"] == "Your draw was cancelled"


async def test_draw_of_an_event_in_review_at_closing_is_refunded(
    session_factory, event, draw, create_entrant, close_draw, get_draw, get_coin_balance
):
    entrant = await create_entrant(draw, 3)
    async with session_factory.begin() as session:
        locked_event = await lock_event(session, event.id)
        locked_event.status, locked_event.is_listed = EventStatus.SUBMITTED, False

    await close_draw(draw)

    assert (await get_draw(draw))["cancelReason"] == "event_not_published"
    assert await get_coin_balance(entrant) == 100


async def test_draw_of_a_suspended_organizer_is_refunded(
    session_factory, organizer, draw, create_entrant, close_draw, get_coin_balance
):
    entrant = await create_entrant(draw)
    async with session_factory.begin() as session:
        (await lock_user(session, organizer.id)).suspended_at = draw.created_at

    await close_draw(draw)

    assert await get_coin_balance(entrant) == 100


async def test_edit_after_closes_at_does_not_cancel_a_draw_that_the_job_has_not_reached(
    client, authorize, organizer, event, draw, create_entrant, expire_draw, run_job, get_draw
):
    await create_entrant(draw)
    await expire_draw(draw)

    response = await client.patch(
        f"/events/{event.id}", json={"version": 1, "title": "New"}, headers=authorize(organizer)
    )
    await run_job(close_due_draws)

    assert response.json()["status"] == "submitted"
    assert (await get_draw(draw))["status"] == "drawn"


async def test_cancellation_after_closes_at_does_not_refund_a_draw_that_the_job_has_not_reached(
    event, draw, create_entrant, expire_draw, cancel_event, get_draw
):
    await create_entrant(draw)
    await expire_draw(draw)

    (await cancel_event(event)).raise_for_status()

    assert (await get_draw(draw))["status"] == "drawn"


async def test_cancelling_the_event_refunds_each_entrant_once(
    event,
    draw,
    create_entrant,
    post_draw_entry,
    cancel_event,
    close_draw,
    get_coin_balance,
    list_notifications,
    assert_totals_reconcile,
):
    entrant = await create_entrant(draw, 2)
    await post_draw_entry(entrant, draw)

    await cancel_event(event)
    await cancel_event(event)
    await close_draw(draw)

    assert await get_coin_balance(entrant) == 100
    notices = await list_notifications(entrant)
    assert [notice["title"] for notice in notices] == ["Your coins are back"]
    await assert_totals_reconcile()


async def test_drawn_result_stands_when_the_event_is_cancelled(
    event, draw, create_entrant, close_draw, cancel_event, get_draw, get_coin_balance
):
    winner = await create_entrant(draw)
    await close_draw(draw)

    (await cancel_event(event)).raise_for_status()

    assert (await get_draw(draw, winner))["viewer"]["isWinner"]
    assert await get_coin_balance(winner) == 90


async def test_voided_range_is_public_at_once(draw, create_entrant, void_entries, get_draw):
    await create_entrant(draw, 1)

    await void_entries(await create_entrant(draw, 4))

    body = await get_draw(draw)
    assert (body["totalEntries"], body["voidedRanges"]) == (5, [{"firstNumber": 2, "count": 4}])


async def test_voided_entries_cannot_win(
    create_draw, create_entrant, void_entries, close_draw, get_draw
):
    draw = await create_draw(entry_cost=1, max_entries_per_user=100)
    await void_entries(await create_entrant(draw, 100))
    await create_entrant(draw, 1)

    await close_draw(draw)

    assert (await get_draw(draw))["winningNumber"] == 101


async def test_draw_with_only_voided_entries_is_cancelled_and_refunded(
    draw, create_entrant, void_entries, close_draw, get_draw, get_coin_balance
):
    entrant = await create_entrant(draw, 2)
    await void_entries(entrant)

    await close_draw(draw)

    assert (await get_draw(draw))["cancelReason"] == "no_entries"
    assert await get_coin_balance(entrant) == 100


async def test_entries_are_not_voided_after_closes_at(
    draw, create_entrant, expire_draw, void_entries, get_draw
):
    entrant = await create_entrant(draw)
    await expire_draw(draw)

    await void_entries(entrant)

    assert (await get_draw(draw))["voidedRanges"] == []
