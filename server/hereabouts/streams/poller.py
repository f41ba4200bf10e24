"""Polls the rows that this process's streams subscribe to, and fans them out in memory.

`LISTEN`/`NOTIFY` is not used because it serializes the commits of every notifying transaction.
"""

import asyncio
from collections import defaultdict
from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sse_starlette import ServerSentEvent

from hereabouts.auth.models import TokenFamily
from hereabouts.core.database import SessionFactory
from hereabouts.core.schemas import Schema
from hereabouts.core.time import get_current_time
from hereabouts.draws.models import Draw, DrawEntry
from hereabouts.draws.schemas import DrawTotals
from hereabouts.draws.status import get_draw_status
from hereabouts.notifications.push import list_due_pushes
from hereabouts.streams.subscription import StreamMessage, Subscription
from hereabouts.users.models import IS_ACTIVE_USER, User

DRAW_POLL_INTERVAL_SECONDS = 0.1
USER_POLL_INTERVAL_SECONDS = 1.0
ERROR_RETRY_DELAY_SECONDS = 2.0
# Covers a draw that is entered and resolved between two polls, or during a reconnection.
RESOLVED_DRAW_RETENTION = timedelta(minutes=1)

SELECT_DRAW_TOTALS = select(Draw.id, Draw.total_entries, Draw.status, Draw.closes_at).where(
    Draw.id == any_(bindparam("draw_ids", type_=ARRAY(Uuid)))
)
SELECT_ACTIVE_FAMILY_IDS = (
    select(TokenFamily.id)
    .join(User)
    .where(
        TokenFamily.id == any_(bindparam("family_ids", type_=ARRAY(Uuid))),
        TokenFamily.revoked_at.is_(None),
        IS_ACTIVE_USER,
    )
)
SELECT_ENTERED_DRAW_IDS = (
    select(DrawEntry.user_id, DrawEntry.draw_id)
    .distinct()
    .join(Draw)
    .where(
        DrawEntry.user_id == any_(bindparam("user_ids", type_=ARRAY(Uuid))),
        Draw.resolved_at.is_(None) | (Draw.resolved_at > bindparam("resolved_after")),
    )
)

logger = structlog.stdlib.get_logger()


def encode_message(key: UUID, body: Schema, event_name: str | None = None) -> StreamMessage:
    return StreamMessage(key, ServerSentEvent(body.model_dump_json(), event=event_name).encode())


class StreamPoller:
    def __init__(self, session_factory: SessionFactory) -> None:
        self.session_factory = session_factory
        self.subscriptions: set[Subscription] = set()

    async def run(self) -> None:
        """Poll until cancelled."""
        await asyncio.gather(
            self._repeat_poll(self._poll_draws, DRAW_POLL_INTERVAL_SECONDS),
            self._repeat_poll(self._poll_users, USER_POLL_INTERVAL_SECONDS),
        )

    async def _repeat_poll(
        self, poll: Callable[[AsyncSession], Awaitable[None]], interval_seconds: float
    ) -> None:
        while True:
            await asyncio.sleep(interval_seconds)
            if not self.subscriptions:
                continue
            try:
                async with self.session_factory() as session:
                    await poll(session)
            except Exception:
                # The streams stay open, and catch up when the database is reachable again.
                logger.exception("stream_poll_failed")
                await asyncio.sleep(ERROR_RETRY_DELAY_SECONDS)

    async def _poll_draws(self, session: AsyncSession) -> None:
        subscriptions_by_draw_id = defaultdict(list)
        for subscription in self.subscriptions:
            for draw_id in subscription.draw_ids:
                subscriptions_by_draw_id[draw_id].append(subscription)
        if not subscriptions_by_draw_id:
            return

        parameters = {"draw_ids": list(subscriptions_by_draw_id)}
        rows = await session.execute(SELECT_DRAW_TOTALS, parameters)
        now = get_current_time()
        for draw_id, total_entries, stored_status, closes_at in rows:
            status = get_draw_status(stored_status, closes_at, now)
            totals = DrawTotals(draw_id=draw_id, total_entries=total_entries, status=status)
            message = encode_message(draw_id, totals)
            for subscription in subscriptions_by_draw_id[draw_id]:
                subscription.publish_message(message)

    async def _poll_users(self, session: AsyncSession) -> None:
        user_ids = await self._authenticate_subscriptions(session)
        if not user_ids:
            return

        pushes_by_user_id = await list_due_pushes(session, user_ids.values())
        parameters = {
            "user_ids": list(user_ids.values()),
            "resolved_after": get_current_time() - RESOLVED_DRAW_RETENTION,
        }
        draw_ids_by_user_id = defaultdict(set)
        for user_id, draw_id in await session.execute(SELECT_ENTERED_DRAW_IDS, parameters):
            draw_ids_by_user_id[user_id].add(draw_id)

        for subscription, user_id in user_ids.items():
            subscription.draw_ids = draw_ids_by_user_id[user_id]
            for push in pushes_by_user_id.get(user_id, []):
                subscription.publish_message(encode_message(push.id, push, "notification"))

    async def _authenticate_subscriptions(self, session: AsyncSession) -> dict[Subscription, UUID]:
        """Close the streams of signed-out and inactive users, and map the others to user ids."""
        claims_by_subscription = {
            subscription: subscription.claims
            for subscription in self.subscriptions
            if subscription.claims
        }
        if not claims_by_subscription:
            return {}
        family_ids = [claims.family_id for claims in claims_by_subscription.values()]
        active_ids = set(
            await session.scalars(SELECT_ACTIVE_FAMILY_IDS, {"family_ids": family_ids})
        )

        user_ids = {}
        for subscription, claims in claims_by_subscription.items():
            if claims.family_id in active_ids:
                user_ids[subscription] = claims.user_id
            else:
                subscription.close()
        return user_ids
