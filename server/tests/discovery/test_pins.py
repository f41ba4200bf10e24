from datetime import datetime

from hereabouts.discovery.schemas import EventPinList
from tests.support.api import get_json

VIEWPORT = {"west": -88, "south": 41, "east": -87, "north": 42}


async def test_pins_match_their_schema_and_show_venue_time(client, create_event, time_machine):
    time_machine.move_to("2027-01-15T12:00Z")
    await create_event(
        start_at=datetime.fromisoformat("2027-07-06T08:00Z"), time_zone="Europe/Berlin"
    )

    pins = await get_json(client, "/events/pins", **VIEWPORT)

    assert EventPinList.model_validate(pins).model_dump(mode="json") == pins
    assert pins["items"][0]["startAt"] == "2027-07-06T10:00:00+02:00"


async def test_pins_apply_the_feed_filters(client, create_event_in):
    await create_event_in(1, title="Match", category_id="food")
    await create_event_in(1, category_id="music")
    await create_event_in(-3, category_id="food")
    await create_event_in(24 * 8, category_id="food")
    await create_event_in(1, category_id="food", status="cancelled")

    pins = await get_json(client, "/events/pins", **VIEWPORT, category="food", date="week")

    assert [pin["title"] for pin in pins["items"]] == ["Match"]


async def test_inverted_viewport_is_refused(client):
    params = {"west": 0, "south": 2, "east": 2, "north": 0}

    response = await client.get("/events/pins", params=params)

    assert list(response.json()["fieldErrors"]) == ["south"]
