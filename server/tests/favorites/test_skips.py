import pytest

from tests.support.api import list_feed_titles


@pytest.fixture
async def skipped_events(client, authorize, user, create_event):
    events = [await create_event(title=title) for title in "abc"]
    for event in events:
        await client.post(f"/events/{event.id}/skip", headers=authorize(user))
    return events


async def test_undone_skip_returns_to_the_card_stack(client, authorize, user, skipped_events):
    await client.delete(f"/events/{skipped_events[1].id}/skip", headers=authorize(user))

    assert await list_feed_titles(client, authorize(user), excludeInteracted=True) == ["b"]


async def test_reset_returns_every_skipped_event(client, authorize, user, skipped_events):
    await client.delete("/me/skips", headers=authorize(user))

    assert await list_feed_titles(client, authorize(user), excludeInteracted=True) == list("abc")
