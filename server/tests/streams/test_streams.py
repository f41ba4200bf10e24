import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import update

from hereabouts.auth.models import TokenFamily
from hereabouts.core.time import get_current_time
from hereabouts.notifications.models import PushStatus
from hereabouts.streams import router
from hereabouts.streams.subscription import StreamMessage, Subscription
from hereabouts.users.models import User


def build_totals(draw, total_entries, status="open"):
    return "message", {"drawId": str(draw.id), "totalEntries": total_entries, "status": status}


async def test_draw_stream_sends_a_snapshot_and_then_each_new_total(
    open_stream, create_draw, create_entrant
):
    draw = await create_draw()
    streams = [await open_stream(f"/draws/{draw.id}/stream") for _ in range(2)]
    assert [await stream.read_event() for stream in streams] == [build_totals(draw, 0)] * 2

    await create_entrant(draw, count=3)

    assert [await stream.read_event() for stream in streams] == [build_totals(draw, 3)] * 2


async def test_draw_stream_reports_closed_and_then_drawn(
    open_stream, create_draw, create_entrant, expire_draw, close_draw
):
    draw = await create_draw()
    await create_entrant(draw)
    await expire_draw(draw)
    stream = await open_stream(f"/draws/{draw.id}/stream")
    assert await stream.read_event() == build_totals(draw, 1, "closed")

    await close_draw(draw)

    assert await stream.read_event() == build_totals(draw, 1, "drawn")


async def test_user_stream_follows_only_the_draws_that_the_user_enters(
    open_stream, create_draw, create_user, create_entrant, post_draw_entry
):
    user, draw = await create_user(coin_balance=10), await create_draw()
    stream = await open_stream("/me/stream", user)

    await create_entrant(await create_draw())
    await post_draw_entry(user, draw)
    assert await stream.read_event() == build_totals(draw, 1)

    await create_entrant(draw, count=2)
    assert await stream.read_event() == build_totals(draw, 3)


async def test_user_stream_sends_each_own_push_once(open_stream, create_user, create_notification):
    user = await create_user()
    sent = {"push_status": PushStatus.SENT, "sent_at": get_current_time()}
    stream = await open_stream("/me/stream", user)
    await create_notification(await create_user(), title="For another user", **sent)

    events = []
    for title in ("First", "Second"):
        await create_notification(user, title=title, **sent)
        name, data = await stream.read_event()
        events.append((name, data["title"]))

    assert events == [("notification", "First"), ("notification", "Second")]


@pytest.mark.parametrize(
    "column", [TokenFamily.revoked_at, User.suspended_at, User.deletion_requested_at], ids=str
)
async def test_user_stream_ends_when_its_session_does(session_factory, open_stream, user, column):
    stream = await open_stream("/me/stream", user)

    async with session_factory.begin() as session:
        await session.execute(update(column.class_).values({column: get_current_time()}))

    assert await stream.read_event() == ("reconnect", {})


async def test_user_stream_needs_a_token(client):
    assert (await client.get("/me/stream")).status_code == 401


async def test_streams_hold_no_database_connection(settings, open_stream, create_draw, create_user):
    user, draw = await create_user(), await create_draw()
    stream_count = settings.database_pool_size + 2

    streams = [await open_stream(f"/draws/{draw.id}/stream", user) for _ in range(stream_count)]

    assert await streams[-1].read_event() == build_totals(draw, 0)


async def test_stream_ends_with_a_reconnect_event(monkeypatch, open_stream, create_user):
    monkeypatch.setattr(router, "MAX_STREAM_DURATION_SECONDS", 0.05)

    stream = await open_stream("/me/stream", await create_user())

    assert await stream.read_event() == ("reconnect", {})
    assert await stream.read_event() is None


async def test_disconnect_removes_the_subscription(app, open_stream, create_draw):
    stream = await open_stream(f"/draws/{(await create_draw()).id}/stream")
    await stream.read_event()
    assert len(app.state.stream_poller.subscriptions) == 1

    await stream.response.aclose()

    for _ in range(1000):
        if not app.state.stream_poller.subscriptions:
            break
        await asyncio.sleep(0.01)
    assert app.state.stream_poller.subscriptions == set()


async def test_slow_subscriber_receives_only_the_newest_message_per_key():
    subscription, key = Subscription(), uuid4()

    for payload in (b"1", b"2", b"3"):
        subscription.publish_message(StreamMessage(key, payload))

    assert await subscription.receive_payload() == b"3"
