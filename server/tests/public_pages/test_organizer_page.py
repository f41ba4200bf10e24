from datetime import timedelta

import pytest

from hereabouts.core.time import get_current_time


async def test_page_lists_only_upcoming_published_events(client, create_organizer, create_event):
    organizer = await create_organizer()
    await create_event(organizer, title="Upcoming concert")
    await create_event(organizer, "submitted", title="Hidden submission")
    await create_event(organizer, title="Hidden past", start_at=get_current_time() - timedelta(1))

    html = (await client.get(f"/o/{organizer.id}")).text

    assert "Upcoming concert" in html
    assert "Hidden" not in html


async def test_user_text_is_escaped(client, create_organizer):
    organizer = await create_organizer(display_name="<b>Name", bio='"><b>Bio')

    response = await client.get(f"/o/{organizer.id}")

    assert response.is_success
    assert "<b>" not in response.text


async def test_participant_has_no_page(client, create_user):
    user = await create_user()

    assert (await client.get(f"/o/{user.id}")).status_code == 404


@pytest.mark.parametrize("column_name", ["suspended_at", "deletion_requested_at"])
async def test_inactive_organizer_has_no_page(client, create_organizer, column_name):
    organizer = await create_organizer(**{column_name: get_current_time()})

    assert (await client.get(f"/o/{organizer.id}")).status_code == 404
