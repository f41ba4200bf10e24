"""The per-connection buffer between the poller and one server-sent stream."""

import asyncio
from dataclasses import dataclass, field
from uuid import UUID

from hereabouts.auth.access_tokens import AccessClaims


@dataclass(frozen=True, slots=True)
class StreamMessage:
    """The current state of the row `key`, encoded once for all of its subscribers."""

    key: UUID
    payload: bytes


@dataclass(eq=False, slots=True)
class Subscription:
    """Buffers only the newest message per key, so a slow client cannot grow the buffer."""

    # Set for a user's own stream.
    claims: AccessClaims | None = None
    draw_ids: set[UUID] = field(default_factory=set)
    _latest_payloads: dict[UUID, bytes] = field(default_factory=dict)
    _pending_payloads: dict[UUID, bytes] = field(default_factory=dict)
    _is_ready: asyncio.Event = field(default_factory=asyncio.Event)
    _is_closed: bool = False

    def publish_message(self, message: StreamMessage) -> None:
        """Queue `message` unless it equals the previous message with the same key."""
        if self._latest_payloads.get(message.key) != message.payload:
            self._latest_payloads[message.key] = message.payload
            self._pending_payloads[message.key] = message.payload
            self._is_ready.set()

    def close(self) -> None:
        self._is_closed = True
        self._is_ready.set()

    async def receive_payload(self) -> bytes | None:
        """Wait for queued messages and return them as one chunk, or None after `close`."""
        await self._is_ready.wait()
        if self._is_closed:
            return None
        self._is_ready.clear()
        payload = b"".join(self._pending_payloads.values())
        self._pending_payloads.clear()
        return payload
