import asyncio

import pytest

FEED_PATH = "/events?lat=41.8781&lng=-87.6298"


@pytest.fixture
def suspend_user(create_report, decide_report):
    async def suspend(user):
        return await decide_report(await create_report("profile", user.id), "suspend_user")

    return suspend


@pytest.fixture
def count_feed_events(client):
    async def count():
        return len((await client.get(FEED_PATH)).json()["items"])

    return count


async def test_suspension_applies_to_the_next_request(client, authorize, organizer, suspend_user):
    await suspend_user(organizer)

    assert (await client.get("/me", headers=authorize(organizer))).status_code == 401


async def test_suspension_unlists_events(organizer, create_event, suspend_user, count_feed_events):
    await create_event(organizer)

    await suspend_user(organizer)

    assert await count_feed_events() == 0


async def test_suspended_user_gets_the_reason_by_mail(organizer, suspend_user, list_outbox_mails):
    await suspend_user(organizer)

    [mail] = await list_outbox_mails()
    assert mail.context["body"].endswith("Reason: It breaks the rules.")


async def test_suspension_voids_open_entries(create_draw, create_entrant, suspend_user, get_draw):
    draw = await create_draw()
    await create_entrant(draw, count=1)
    entrant = await create_entrant(draw, count=2)

    await suspend_user(entrant)

    assert (await get_draw(draw))["voidedRanges"] == [{"firstNumber": 2, "count": 2}]


async def test_suspended_organizers_draw_takes_no_entries(
    organizer, create_user, create_event, create_draw, suspend_user, post_draw_entry
):
    draw = await create_draw(await create_event(organizer))

    await suspend_user(organizer)

    assert (await post_draw_entry(await create_user(coin_balance=50), draw, 1)).status_code == 409


async def test_suspended_organizers_draw_is_shown_as_paused(
    organizer, create_event, create_draw, suspend_user, get_draw
):
    draw = await create_draw(await create_event(organizer))

    await suspend_user(organizer)

    assert not (await get_draw(draw))["isEventPublished"]


async def test_reversal_restores_access_and_events(
    client,
    authorize,
    organizer,
    create_event,
    suspend_user,
    reverse_decision,
    list_queue,
    count_feed_events,
):
    await create_event(organizer)
    await suspend_user(organizer)
    [decision] = await list_queue("decisions", reversibleOnly=True)

    await reverse_decision(decision)

    assert (await client.get("/me", headers=authorize(organizer))).status_code == 200
    assert await count_feed_events() == 1


async def test_report_stays_open_while_its_review_is_up(
    organizer, create_review, create_report, decide_report, list_queue
):
    report = await create_report("review", (await create_review(organizer))["id"])

    await decide_report(report, "suspend_user")

    [item] = await list_queue("reports")
    assert item["actions"] == ["dismiss_report", "hide_review"]


async def test_moderator_cannot_be_suspended(create_moderator, suspend_user):
    response = await suspend_user(await create_moderator())

    assert response.json()["code"] == "action_unavailable"


async def test_approval_during_suspension_leaves_no_event_listed(
    organizer, create_event, create_report, decide_report, post_as_moderator, count_feed_events
):
    events = [await create_event(organizer, status="submitted") for _ in range(5)]
    report = await create_report("profile", organizer.id)

    await asyncio.gather(
        decide_report(report, "suspend_user"),
        *(post_as_moderator(f"events/{event.id}/approve", version=1) for event in events),
    )

    assert await count_feed_events() == 0
