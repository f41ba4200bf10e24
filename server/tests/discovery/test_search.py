import pytest

from hereabouts.discovery import search
from tests.support.api import list_feed_titles


@pytest.fixture(params=["feed", "indexes"])
async def is_found(request, client, create_event, create_organizer):
    """Search for one event, by each method: only a full page comes from the feed scan."""
    organizer = await create_organizer(display_name="Zoë Straße")
    for _ in range(2):
        await create_event(
            organizer,
            title="Café Öl",
            description="Rock/pop at joe.example, Джаз",
            venue_name="The Docks",
        )

    async def search_events(text):
        limit = 1 if request.param == "feed" else 20
        return len(await list_feed_titles(client, q=text, limit=limit)) == 2

    return search_events


@pytest.mark.parametrize(
    "text",
    [
        "cafe",
        "CAFÉ",
        "öl",
        "cafe\u0301",
        "caf",
        "pop",
        "example",
        "ДЖ",
        "docks",
        "zoe strasse",
        "zoe café",
        "(café) & !öl:*'",
    ],
)
async def test_word_prefixes_match(is_found, text):
    assert await is_found(text)


@pytest.mark.parametrize("text", ["afe", "cafe tea", "cafe | tea", "zoe tea", "%", "'\\", "🎷"])
async def test_other_text_does_not_match(is_found, text):
    assert not await is_found(text)


async def test_search_respects_radius(client, create_event):
    await create_event(lat=48.85, lng=2.35)

    assert await list_feed_titles(client, q="jazz") == []


async def test_search_finds_match_beyond_feed_scan(client, create_event, create_organizer):
    organizer = await create_organizer()
    await create_event(organizer, title="Tango first")
    for _ in range(search.FEED_SCAN_LIMIT):
        await create_event(organizer)
    await create_event(organizer, title="Tango last")

    assert await list_feed_titles(client, q="tango", limit=1) == ["Tango first", "Tango last"]
