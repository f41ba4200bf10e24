from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from tests.support.api import list_feed_titles

TIME_ZONE = "America/Chicago"


def parse_march_time(text):
    """Parse a day and time of March 2027, when the 12th is a Friday and DST starts on the 14th."""
    return datetime.fromisoformat(f"2027-03-{text}").replace(tzinfo=ZoneInfo(TIME_ZONE))


@pytest.mark.parametrize(
    ("date_filter", "now", "start", "end", "is_listed"),
    [
        pytest.param("today", "13 12:00", "12 18:00", "14 22:00", True, id="multi-day"),
        pytest.param("today", "13 00:00", "12 20:00", "13 00:00", False, id="midnight end"),
        ("today", "12 09:00", "12 23:59", "13 02:00", True),
        ("today", "12 09:00", "13 00:00", "13 02:00", False),
        pytest.param("today", "14 00:30", "15 00:00", "15 02:00", False, id="23-hour day"),
        ("weekend", "10 09:00", "12 15:00", "12 17:00", False),
        ("weekend", "10 09:00", "12 15:00", "12 17:01", True),
        ("weekend", "14 20:00", "14 23:00", "15 01:00", True),
        ("weekend", "14 20:00", "15 00:00", "15 01:00", False),
        ("weekend", "14 20:00", "20 12:00", "20 14:00", False),
        ("weekend", "15 00:00", "20 12:00", "20 14:00", True),
        ("week", "10 09:00", "16 23:59", "17 02:00", True),
        ("week", "10 09:00", "17 00:00", "17 02:00", False),
        ("any", "10 09:00", "31 12:00", "31 14:00", True),
    ],
)
async def test_date_filter_tests_overlap_in_viewer_zone(
    client, create_event, time_machine, date_filter, now, start, end, is_listed
):
    time_machine.move_to(parse_march_time(now).timestamp(), tick=False)
    await create_event(
        start_at=parse_march_time(start), end_at=parse_march_time(end), time_zone="UTC"
    )

    titles = await list_feed_titles(client, date=date_filter, timeZone=TIME_ZONE)

    assert bool(titles) == is_listed
