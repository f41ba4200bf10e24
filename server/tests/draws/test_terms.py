from datetime import UTC, datetime, timedelta

import pytest

from hereabouts.draws.models import DrawCancelReason, DrawStatus


@pytest.fixture
def put_draw(client, authorize, organizer):
    async def put(event, user=organizer, **fields):
        terms = {
            "prize": "Dinner for two",
            "entryCost": 15,
            "maxEntriesPerUser": 3,
            "closesAt": event.start_at.isoformat(),
            "redemptionInstructions": "Ask at the bar.",
        }
        return await client.put(
            f"/events/{event.id}/draw", json=terms | fields, headers=authorize(user)
        )

    return put


@pytest.fixture
def delete_draw(client, authorize, organizer, event):
    async def delete():
        return await client.delete(f"/events/{event.id}/draw", headers=authorize(organizer))

    return delete


async def test_new_draw_publishes_the_seed_hash_and_not_the_seed(event, put_draw):
    body = (await put_draw(event)).json()

    assert (body["status"], body["prize"], body["entryCost"]) == ("open", "Dinner for two", 15)
    assert len(body["seedHash"]) == 64
    assert body["seed"] is None


async def test_saving_again_edits_the_same_draw(event, draw, put_draw):
    body = (await put_draw(event, prize="Brunch for two")).json()

    assert (body["id"], body["prize"]) == (str(draw.id), "Brunch for two")


async def test_wall_clock_close_time_uses_the_offset_on_that_date(
    create_event, organizer, put_draw
):
    start_at = datetime(2100, 7, 6, 18, tzinfo=UTC)
    event = await create_event(organizer, start_at=start_at, time_zone="Europe/Berlin")

    response = await put_draw(event, closesAt="2100-07-06T10:00")

    assert response.json()["closesAt"] == "2100-07-06T10:00:00+02:00"


@pytest.mark.parametrize(
    ("offset_from_end", "expected_message"),
    [
        (timedelta(minutes=1), "The draw must close by the end of the event."),
        (timedelta(days=-2), "Pick a closing time in the future."),
    ],
)
async def test_close_time_must_be_between_now_and_the_event_end(
    event, put_draw, offset_from_end, expected_message
):
    response = await put_draw(event, closesAt=(event.end_at + offset_from_end).isoformat())

    assert response.json()["fieldErrors"] == {"closesAt": expected_message}


async def test_draft_without_an_end_time_cannot_have_a_draw(create_event, organizer, put_draw):
    event = await create_event(organizer, status="draft", end_at=None)

    assert "closesAt" in (await put_draw(event)).json()["fieldErrors"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("prize", "  "),
        ("entryCost", 0),
        ("maxEntriesPerUser", 101),
        ("redemptionInstructions", "x" * 501),
        ("prizeImage", "https://example.com/prize.jpg"),
    ],
)
async def test_invalid_term_names_its_field(event, put_draw, field_name, value):
    response = await put_draw(event, **{field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_another_organizer_cannot_set_up_the_draw(event, create_organizer, put_draw):
    assert (await put_draw(event, await create_organizer())).status_code == 404


async def test_cancelled_event_cannot_get_a_draw(create_event, organizer, put_draw):
    event = await create_event(organizer, status="cancelled")

    assert (await put_draw(event)).json()["code"] == "event_cancelled"


async def test_terms_are_frozen_after_the_first_entry(
    event, draw, create_entrant, put_draw, delete_draw
):
    await create_entrant(draw)

    assert (await put_draw(event)).json()["code"] == "draw_terms_frozen"
    assert (await delete_draw()).json()["code"] == "draw_terms_frozen"


async def test_draw_without_entries_can_be_removed(client, draw, delete_draw):
    await delete_draw()

    assert (await client.get(f"/draws/{draw.id}")).status_code == 404


async def test_draw_that_closed_without_entries_can_be_reopened(event, draw, close_draw, put_draw):
    await close_draw(draw)

    body = (await put_draw(event)).json()

    assert (body["status"], body["cancelReason"]) == ("open", None)


async def test_draw_cancelled_by_a_moderator_cannot_be_reopened(event, create_draw, put_draw):
    await create_draw(event, status=DrawStatus.CANCELLED, cancel_reason=DrawCancelReason.MODERATION)

    assert (await put_draw(event)).json()["code"] == "draw_terms_frozen"


async def test_draw_of_a_never_published_event_is_not_found_for_others(
    client, authorize, create_event, create_draw, create_user, post_draw_entry
):
    draw = await create_draw(await create_event(status="submitted"))
    user = await create_user(coin_balance=50)

    responses = [
        await client.get(f"/draws/{draw.id}", headers=authorize(user)),
        await client.get(f"/draws/{draw.id}/stream", headers=authorize(user)),
        await post_draw_entry(user, draw),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


async def test_draw_shows_the_approved_event_title_during_a_review(
    create_edited_event, create_draw, get_draw
):
    draw = await create_draw(await create_edited_event({"title": "Unreviewed title"}))

    assert (await get_draw(draw))["eventTitle"] == "Jazz on the river"


async def test_pasted_prize_becomes_one_line(event, put_draw):
    assert (await put_draw(event, prize="Dinner\r\nfor two")).json()["prize"] == "Dinner for two"
