"""The feed and the pins equal a brute-force filter, around the antimeridian and the poles too."""

import math
import random
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import insert

from hereabouts.core.time import get_current_time
from hereabouts.discovery.pins import MAX_PIN_COUNT
from hereabouts.events.models import Event, EventCounters
from tests.support.api import get_json, list_all_items

EARTH_RADIUS_KM = 6371.0088
CENTERS = [(41.88, -87.63), (0, 0), (-16.5, 180), (65, -179.9), (90, 0), (-89.6, 120), (88.9, 179)]
QUERY_COUNT = 25


def pick_position(generator, center):
    lat = max(-90, min(90, center[0] + generator.uniform(-1.2, 1.2)))
    lng_spread = 180 if abs(center[0]) > 88 else 1.5
    lng = (center[1] + generator.uniform(-lng_spread, lng_spread) + 180) % 360 - 180
    if generator.random() < 0.3:
        # On the edges of grid cells, which include longitudes -180 and 180.
        return round(lat * 2) / 2, round(lng * 2) / 2
    return lat, lng


def compute_distance_km(first, second):
    """Use the chord between unit vectors, which shares no code with the haversine formula."""

    def build_vector(position):
        lat, lng = map(math.radians, position)
        return math.cos(lat) * math.cos(lng), math.cos(lat) * math.sin(lng), math.sin(lat)

    return 2 * EARTH_RADIUS_KM * math.asin(math.dist(build_vector(first), build_vector(second)) / 2)


@pytest.fixture
def insert_events(session, create_organizer):
    """Insert an event at each position, and return the positions by id in start order."""

    async def insert_at(positions):
        organizer, now = await create_organizer(), get_current_time()
        rows = [
            {
                "id": uuid4(),
                "organizer_id": organizer.id,
                "status": "published",
                "is_listed": True,
                "category_id": "music",
                "start_at": now + timedelta(minutes=index),
                "end_at": now + timedelta(days=30),
                "lat": lat,
                "lng": lng,
            }
            for index, (lat, lng) in enumerate(positions)
        ]
        await session.execute(insert(Event), rows)
        await session.execute(insert(EventCounters), [{"event_id": row["id"]} for row in rows])
        await session.commit()
        return {str(row["id"]): (row["lat"], row["lng"]) for row in rows}

    return insert_at


@pytest.mark.parametrize("center", CENTERS, ids=str)
async def test_feed_equals_brute_force(client, insert_events, center):
    generator = random.Random(str(center))
    positions = await insert_events(pick_position(generator, center) for _ in range(300))
    match_count = 0

    for _ in range(QUERY_COUNT):
        origin, radius = pick_position(generator, center), generator.uniform(1, 100)
        items = await list_all_items(
            client, "/events", lat=origin[0], lng=origin[1], radius=radius, limit=40
        )

        expected_ids = [
            event_id
            for event_id, position in positions.items()
            if compute_distance_km(origin, position) <= radius
        ]
        assert [item["id"] for item in items] == expected_ids, (origin, radius)
        match_count += len(items)
    assert match_count > 0


@pytest.mark.parametrize("center", CENTERS, ids=str)
async def test_pins_equal_brute_force(client, insert_events, center):
    generator = random.Random(str(center))
    positions = await insert_events(pick_position(generator, center) for _ in range(300))
    match_count = 0

    for _ in range(QUERY_COUNT):
        # Either corner can be the western one, so half of the views span most of the globe.
        (first_lat, west), (second_lat, east) = (pick_position(generator, center) for _ in range(2))
        south, north = sorted((first_lat, second_lat))
        pins = await get_json(
            client, "/events/pins", west=west, south=south, east=east, north=north
        )

        expected_ids = [
            event_id
            for event_id, (lat, lng) in positions.items()
            if south <= lat <= north
            and (west <= lng <= east if west <= east else not east < lng < west)
        ]
        assert [pin["id"] for pin in pins["items"]] == expected_ids, (west, south, east, north)
        match_count += len(expected_ids)
    assert match_count > 0


@pytest.mark.parametrize("event_count", [MAX_PIN_COUNT, MAX_PIN_COUNT + 1])
async def test_pins_report_truncation(client, insert_events, event_count):
    positions = await insert_events([(1, 1)] * event_count)

    pins = await get_json(client, "/events/pins", west=0, south=0, east=2, north=2)

    assert [pin["id"] for pin in pins["items"]] == list(positions)[:MAX_PIN_COUNT]
    assert pins["isTruncated"] == (event_count > MAX_PIN_COUNT)
