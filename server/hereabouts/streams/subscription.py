"""The per-connection buffer between the poller and one server-sent stream."""

import asyncio
from dataclasses import dataclass, field
from uuid import UUID


@dataclass(frozen=True, slots=True)
class StreamMessage:
    """The current state of the row `key`, encoded once for all of its subscribers."""

    key: UUID
    payload: bytes


@dataclass(eq=False, slots=True)
class Subscription:
    """Buffers only the newest message per key, so a slow client cannot grow the buffer."""

    user_id: UUID | None = None
    draw_ids: set[UUID] = field(default_factory=set)
    _latest_payloads: dict[UUID, bytes] = field(default_factory=dict)
    _pending_payloads: dict[UUID, bytes] = field(default_factory=dict)
    _has_pending: asyncio.Event = field(default_factory=asyncio.Event)

    def publish_message(self, message: StreamMessage) -> None:
        """Queue `message` unless it equals the previous message with the same key."""
        if self._latest_payloads.get(message.key) != message.payload:
            self._latest_payloads[message.key] = message.payload
            self._pending_payloads[message.key] = message.payload
            self._has_pending.set()

    async def receive_payload(self) -> bytes:
        """Wait for queued messages and return them as one chunk."""
        await self._has_pending.wait()
        self._has_pending.clear()
        payload = b"".join(self._pending_payloads.values())
        self._pending_payloads.clear()
        return payload
