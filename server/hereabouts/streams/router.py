import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Any

from fastapi import APIRouter, Depends, FastAPI, Request
from sse_starlette import EventSourceResponse, ServerSentEvent

from hereabouts.auth.dependencies import CurrentClaims, OptionalUser, get_current_user
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.errors import declare_errors
from hereabouts.core.path import PathId
from hereabouts.draws.errors import DrawNotFoundError
from hereabouts.draws.queries import get_visible_draw
from hereabouts.streams.poller import StreamPoller
from hereabouts.streams.subscription import Subscription

HEARTBEAT_INTERVAL_SECONDS = 15
SEND_TIMEOUT_SECONDS = 30
# The phone's client keeps the whole response in memory, and a reconnection checks the token again.
MAX_STREAM_DURATION_SECONDS = 300

# Named events, because a comment line reaches no listener in the phone's client.
HEARTBEAT_EVENT = ServerSentEvent("{}", event="heartbeat")
RECONNECT_EVENT = ServerSentEvent("{}", event="reconnect")

STREAM_RESPONSE: dict[int | str, dict[str, Any]] = {
    200: {
        "description": "Server-sent events. `heartbeat` comes every 15 s. "
        "After 5 minutes, `reconnect` ends the stream.",
        "content": {"text/event-stream": {"schema": {"type": "string"}}},
    }
}


@asynccontextmanager
async def run_poller(app: FastAPI) -> AsyncIterator[None]:
    app.state.stream_poller = StreamPoller(app.state.session_factory)
    task = asyncio.create_task(app.state.stream_poller.run())
    yield
    task.cancel()
    with suppress(asyncio.CancelledError):
        await task


router = APIRouter(tags=["Streams"], lifespan=run_poller)


@router.get(
    "/draws/{id}/stream",
    response_class=EventSourceResponse,
    responses=STREAM_RESPONSE | declare_errors(DrawNotFoundError),
)
async def stream_draw(
    draw_id: PathId, request: Request, session: DatabaseSession, viewer: OptionalUser
) -> EventSourceResponse:
    """Send `{drawId, totalEntries, status}` on connection and after each change."""
    await get_visible_draw(session, draw_id, viewer)
    return create_response(request, Subscription(draw_ids={draw_id}))


@router.get(
    "/me/stream",
    response_class=EventSourceResponse,
    responses=STREAM_RESPONSE,
    dependencies=[Depends(get_current_user)],
)
async def stream_user_updates(request: Request, claims: CurrentClaims) -> EventSourceResponse:
    """Send the totals of the user's open draws, and each due push as a `notification` event."""
    return create_response(request, Subscription(claims=claims))


def create_response(request: Request, subscription: Subscription) -> EventSourceResponse:
    return EventSourceResponse(
        generate_payloads(request.app.state.stream_poller, subscription),
        ping=HEARTBEAT_INTERVAL_SECONDS,
        ping_message_factory=lambda: HEARTBEAT_EVENT,
        send_timeout=SEND_TIMEOUT_SECONDS,
    )


async def generate_payloads(
    poller: StreamPoller, subscription: Subscription
) -> AsyncIterator[bytes]:
    expiry = asyncio.get_running_loop().call_later(MAX_STREAM_DURATION_SECONDS, subscription.close)
    poller.subscriptions.add(subscription)
    try:
        # The phone's client reports an open stream only once the body has started.
        yield HEARTBEAT_EVENT.encode()
        while payload := await subscription.receive_payload():
            yield payload
        yield RECONNECT_EVENT.encode()
    finally:
        expiry.cancel()
        poller.subscriptions.discard(subscription)
