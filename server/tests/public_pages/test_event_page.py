import json
import re
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from hereabouts.core.time import get_current_time

MARKUP = """</script><script>alert(1)</script>" onload="alert(2)"""


def parse_structured_data(html):
    return json.loads(re.search(r'application/ld\+json">(.*?)</script>', html)[1])


def get_open_graph_value(html, name):
    return re.search(rf'property="og:{name}" content="(.*?)"', html)[1]


async def test_page_links_to_the_event_in_the_app(client, create_event):
    event = await create_event()

    response = await client.get(f"/e/{event.id}")

    assert f'href="hereabouts://e/{event.id}">Open in Hereabouts' in response.text


async def test_link_preview_has_the_title_cover_and_venue_time(client, create_event):
    event = await create_event(
        start_at=datetime(2099, 7, 6, 8, tzinfo=UTC), time_zone="Europe/Berlin"
    )

    html = (await client.get(f"/e/{event.id}")).text

    assert get_open_graph_value(html, "title") == "Jazz on the river"
    assert get_open_graph_value(html, "description") == (
        "Monday, July 6, 2099 · 10:00 AM \N{EN DASH} 12:00 PM Berlin time · Riverside Hall"
    )
    assert (await client.get(get_open_graph_value(html, "image"))).is_success


async def test_structured_data_has_the_venue_offset(client, create_event):
    event = await create_event(
        start_at=datetime(2099, 7, 6, 8, tzinfo=UTC), time_zone="Europe/Berlin"
    )

    data = parse_structured_data((await client.get(f"/e/{event.id}")).text)

    assert (data["@type"], data["startDate"]) == ("Event", "2099-07-06T10:00:00+02:00")


async def test_multi_day_event_shows_both_dates(client, create_event):
    start_at = datetime(2099, 7, 3, 23, tzinfo=UTC)
    event = await create_event(start_at=start_at, end_at=start_at + timedelta(days=2))

    response = await client.get(f"/e/{event.id}")

    assert "Fri, Jul 3 \N{EN DASH} Sun, Jul 5, 2099" in response.text


@pytest.mark.parametrize(
    ("status", "start_offset_hours", "expected_text"),
    [
        ("published", -1, "Live now"),
        ("published", -5, "This event has ended."),
        ("cancelled", -1, "This event was cancelled."),
    ],
)
async def test_page_shows_the_phase(
    client, create_event, status, start_offset_hours, expected_text
):
    start_at = get_current_time() + timedelta(hours=start_offset_hours)
    event = await create_event(status=status, start_at=start_at)

    response = await client.get(f"/e/{event.id}")

    assert re.findall("Live now|This event [^<]*", response.text) == [expected_text]


async def test_event_in_review_shows_only_approved_values(client, create_event_in_review):
    event = await create_event_in_review()

    html = (await client.get(f"/e/{event.id}")).text

    assert "Changes in review" in html
    assert "Approved title" in html
    assert "Unapproved" not in html


async def test_user_text_is_escaped(client, create_event, create_organizer):
    organizer = await create_organizer(display_name=MARKUP)
    text_fields = ("title", "description", "venue_name", "address", "price_text")
    event = await create_event(organizer, **dict.fromkeys(text_fields, MARKUP))

    html = (await client.get(f"/e/{event.id}")).text

    assert "<script>" not in html
    assert '" onload="' not in html
    assert parse_structured_data(html)["name"] == MARKUP


@pytest.mark.parametrize("status", ["draft", "submitted", "rejected"])
async def test_event_that_was_never_published_is_not_found(client, create_event, status):
    event = await create_event(status=status)

    response = await client.get(f"/e/{event.id}")

    assert response.status_code == 404
    assert event.title not in response.text


@pytest.mark.parametrize("event_id", [uuid4(), "3f0c1c52-6f0b"], ids=["unknown", "truncated"])
async def test_broken_link_gets_a_not_found_page(client, event_id):
    response = await client.get(f"/e/{event_id}")

    assert response.status_code == 404
    assert "find that event" in response.text
