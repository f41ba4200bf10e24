import asyncio
from uuid import uuid4

import pytest


async def test_draft_may_be_empty(client, authorize, organizer):
    response = await client.post("/events", json={}, headers=authorize(organizer))

    assert response.status_code == 201
    assert response.json()["status"] == "draft"
    assert response.json()["timeZone"] == organizer.time_zone


async def test_draft_is_not_visible_to_other_users(client, authorize, create_user, post_event):
    event_id = (await post_event()).json()["id"]

    response = await client.get(f"/events/{event_id}", headers=authorize(await create_user()))

    assert response.status_code == 404


async def test_concurrent_creates_with_one_id_make_one_draft(
    client, authorize, organizer, post_event
):
    event_id = str(uuid4())

    responses = await asyncio.gather(*(post_event(id=event_id) for _ in range(4)))

    assert [response.json()["title"] for response in responses] == ["Open mic"] * 4
    own_events = await client.get("/me/events", headers=authorize(organizer))
    assert [event["id"] for event in own_events.json()["items"]] == [event_id]


async def test_repeated_create_does_not_overwrite_later_edits(post_event, patch_event):
    event_id = (await post_event()).json()["id"]
    await patch_event(event_id, title="Edited")

    response = await post_event(id=event_id)

    assert response.json()["title"] == "Edited"


async def test_create_refuses_the_id_of_another_organizers_event(create_event, post_event):
    other_event = await create_event(status="draft")

    response = await post_event(id=str(other_event.id))

    assert response.json()["code"] == "event_id_taken"


async def test_refused_create_stores_nothing(client, authorize, organizer, post_event):
    await post_event(endAt="2035-06-15T19:00:00")

    own_events = await client.get("/me/events", headers=authorize(organizer))

    assert own_events.json()["items"] == []


async def test_one_of_two_concurrent_edits_is_a_version_conflict(post_event, patch_event):
    event_id = (await post_event()).json()["id"]

    responses = await asyncio.gather(
        patch_event(event_id, version=1, title="First"),
        patch_event(event_id, version=1, title="Second"),
    )

    assert {response.json().get("code") for response in responses} == {None, "version_conflict"}


async def test_edit_changes_only_the_fields_it_names(post_event, patch_event):
    event = (await post_event(capacity=20, priceText="$5")).json()

    response = await patch_event(event["id"], capacity=None)

    assert response.json() == event | {"capacity": None, "version": 2}


async def test_pasted_title_becomes_one_line(post_event):
    response = await post_event(title="\t Open\r\nmic\u00a0night ")

    assert response.json()["title"] == "Open mic night"


async def test_title_limit_counts_code_points(post_event):
    response = await post_event(title="🎷" * 80)

    assert response.json()["title"] == "🎷" * 80


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"title": "x" * 81}, "title"),
        ({"description": "x" * 2001}, "description"),
        ({"address": "x" * 121}, "address"),
        ({"priceText": "x" * 41}, "priceText"),
        ({"capacity": 0}, "capacity"),
        ({"categoryId": "unknown"}, "categoryId"),
        ({"timeZone": "Chicago"}, "timeZone"),
        ({"lng": None}, "lat"),
        ({"endAt": "2035-06-15T20:00:00"}, "endAt"),
        ({"endAt": "2035-07-16T20:01:00"}, "endAt"),
        ({"images": ["https://example.com/photo.jpg"]}, "images"),
    ],
)
async def test_invalid_field_is_named(post_event, fields, expected_field):
    response = await post_event(**fields)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [expected_field]


async def test_images_keep_their_order_and_the_first_is_the_cover(
    client, organizer, upload_image, post_event
):
    poster = (await client.get("/posters")).json()["items"][5]
    urls = [poster["url"], await upload_image(organizer)]

    event = (await post_event(images=urls)).json()

    assert event["images"] == urls
    assert event["coverUrl"] == poster["cardUrl"]


async def test_images_refuse_another_users_upload(create_user, upload_image, post_event):
    response = await post_event(images=[await upload_image(await create_user())])

    assert "images" in response.json()["fieldErrors"]


async def test_sixth_image_is_refused(client, post_event):
    posters = (await client.get("/posters")).json()["items"]

    response = await post_event(images=[poster["url"] for poster in posters[:6]])

    assert response.json()["fieldErrors"] == {"images": "Use at most 5."}
