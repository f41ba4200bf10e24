from datetime import datetime

import pytest

from hereabouts.users.models import Block
from tests.support.api import CHICAGO, get_json, list_feed_titles, list_titles
from tests.support.statements import record_statements

KM_IN_DEGREES = 1 / 111.195


def build_position_north(distance_km):
    return {"lat": CHICAGO["lat"] + distance_km * KM_IN_DEGREES}


async def test_categories_are_listed(client):
    categories = (await get_json(client, "/categories"))["items"]

    assert len(categories) == 12
    assert categories[1] == {"id": "food", "name": "Food & drink", "icon": "restaurant"}


async def test_feed_lists_live_events_first_and_omits_ended_ones(client, create_event_in):
    await create_event_in(5, title="Later")
    await create_event_in(-1, title="Live")
    await create_event_in(-3, title="Ended")

    assert await list_feed_titles(client) == ["Live", "Later"]


@pytest.mark.parametrize("status", ["draft", "submitted", "rejected", "cancelled"])
async def test_feed_omits_unpublished_event(client, create_event, status):
    await create_event(status=status)

    assert await list_feed_titles(client) == []


async def test_default_radius_is_25_km(client, create_event):
    await create_event(**build_position_north(24.9))
    await create_event(**build_position_north(25.1))

    cards = (await get_json(client, "/events", **CHICAGO))["items"]

    assert [card["distanceKm"] for card in cards] == [24.9]


async def test_tiny_coordinate_difference_does_not_underflow(client, create_event):
    event = await create_event(lat=0, lng=0)

    assert await list_feed_titles(client, lat=1e-200, lng=5e-324) == [event.title]


async def test_feed_filters_by_several_categories(client, create_event):
    for category in ("music", "food", "arts"):
        await create_event(title=category, category_id=category)

    assert await list_feed_titles(client, category=["music", "arts"]) == ["music", "arts"]


async def test_pages_split_events_with_equal_start(client, create_event):
    first = await create_event(title="0")
    for index in range(1, 5):
        await create_event(title=str(index), start_at=first.start_at)

    assert sorted(await list_feed_titles(client, limit=2)) == list("01234")


async def test_card_has_venue_time_poster_and_organizer_rating(
    client, create_event, create_organizer, time_machine
):
    time_machine.move_to("2027-01-15T12:00Z")
    organizer = await create_organizer(rating_sum=5 + 4 + 4 + 4, review_count=4)
    start_at = datetime.fromisoformat("2027-07-06T08:00Z")
    await create_event(organizer, start_at=start_at, time_zone="Europe/Berlin")

    (card,) = (await get_json(client, "/events", **CHICAGO, timeZone="America/New_York"))["items"]

    assert card["startAt"] == "2027-07-06T10:00:00+02:00"
    assert card["coverUrl"] == "https://hereabouts.test/media/posters/music-1/card.jpg"
    assert card["organizer"]["rating"] == 4.3


async def test_feed_falls_back_to_stored_position(client, create_event, create_user, authorize):
    event = await create_event()
    user = await create_user(last_lat=41.88, last_lng=-87.63)

    assert await list_titles(client, "/events", authorize(user)) == [event.title]


@pytest.mark.parametrize(
    ("params", "field_name"),
    [
        ({}, "lat"),
        ({"lat": 1}, "lng"),
        ({"lat": "nan", "lng": 0}, "lat"),
        (CHICAGO | {"radius": 101}, "radius"),
        (CHICAGO | {"category": "unknown"}, "category"),
        (CHICAGO | {"timeZone": "Mars/Olympus"}, "timeZone"),
        (CHICAGO | {"cursor": "forged"}, "cursor"),
        (CHICAGO | {"q": "a" * 101}, "q"),
        (CHICAGO | {"q": "a\0"}, "q"),
    ],
)
async def test_invalid_query_names_its_field(client, params, field_name):
    response = await client.get("/events", params=params)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field_name]


async def test_only_card_stack_omits_interacted_events(
    client, create_event, create_organizer, authorize
):
    user = await create_organizer()
    headers = authorize(user)
    for action in ("skip", "favorite", "join"):
        event = await create_event(title=action)
        await client.post(f"/events/{event.id}/{action}", headers=headers)
    await create_event(user, title="own")
    await create_event(title="new")

    assert await list_feed_titles(client, headers, excludeInteracted=True) == ["new"]
    assert len(await list_feed_titles(client, headers)) == 5
    assert len(await list_feed_titles(client, excludeInteracted=True)) == 5


async def test_blocked_organizer_is_hidden_from_blocker_only(
    client, create_event, create_user, authorize, save_rows
):
    event, user = await create_event(), await create_user()
    await save_rows(Block(blocker_id=user.id, blocked_id=event.organizer_id))

    assert await list_feed_titles(client, authorize(user)) == []
    assert await list_feed_titles(client, authorize(await create_user())) == [event.title]


@pytest.mark.parametrize(("distances", "expected_radius"), [([70, 41.2], 42), ([101], None)])
async def test_suggestion_is_smallest_wider_radius(
    client, create_event, distances, expected_radius
):
    for distance in distances:
        await create_event(**build_position_north(distance))

    suggestion = await get_json(client, "/events/suggestion", **CHICAGO)

    assert suggestion == {"radius": expected_radius, "hasSkippedEvents": False}


async def test_suggestion_looks_past_skipped_events(client, create_event, create_user, authorize):
    headers = authorize(await create_user())
    skipped_event = await create_event()
    await create_event(**build_position_north(29.5))
    await client.post(f"/events/{skipped_event.id}/skip", headers=headers)

    suggestion = await get_json(
        client, "/events/suggestion", headers, **CHICAGO, excludeInteracted=True
    )

    assert suggestion == {"radius": 30, "hasSkippedEvents": True}


@pytest.mark.parametrize("path", ["/events", "/me/favorites", "/me/participations"])
async def test_list_takes_one_statement_after_authentication(
    app, client, create_event, create_user, create_favorite, create_participation, authorize, path
):
    user = await create_user()
    for _ in range(5):
        event = await create_event()
        await create_favorite(user, event)
        await create_participation(user, event)

    with record_statements(app) as statements:
        page = await get_json(client, path, authorize(user), **CHICAGO)

    assert (len(page["items"]), len(statements)) == (5, 2)
