from datetime import UTC, datetime

import pytest


@pytest.fixture
def create_event_in_review(create_event):
    """Create a published event whose new title, time and venue await approval."""

    async def create():
        return await create_event(
            status="submitted",
            published_at=datetime(2020, 1, 1, tzinfo=UTC),
            title="Unapproved title",
            venue_name="Unapproved venue",
            approved_title="Approved title",
            approved_venue_name="Approved venue",
            approved_start_at=datetime(2099, 7, 6, 8, tzinfo=UTC),
            approved_end_at=datetime(2099, 7, 6, 10, tzinfo=UTC),
            approved_time_zone="Europe/Berlin",
            approved_lat=52.52,
            approved_lng=13.4,
        )

    return create
