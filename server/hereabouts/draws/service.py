"""Cancellation and voiding, which other packages trigger. Lock order: event, draw, users."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.coins.models import CoinReason
from hereabouts.coins.service import CoinSource, credit_coins_in_bulk
from hereabouts.core.time import get_current_time
from hereabouts.draws.models import Draw, DrawCancelReason, DrawEntry, DrawStatus
from hereabouts.draws.notices import notify_cancellation
from hereabouts.users.service import lock_user


def select_draws_for_update(*conditions: ColumnElement[bool]) -> Select[Draw]:
    return (
        select(Draw)
        .where(*conditions)
        .with_for_update(key_share=True, of=Draw)
        .execution_options(populate_existing=True)
    )


async def lock_event_draw(session: AsyncSession, event_id: UUID) -> Draw | None:
    return await session.scalar(select_draws_for_update(Draw.event_id == event_id))


async def get_open_draw_close_time(session: AsyncSession, event_id: UUID) -> datetime | None:
    return await session.scalar(
        select(Draw.closes_at).where(Draw.event_id == event_id, Draw.status == DrawStatus.OPEN)
    )


async def cancel_draw(session: AsyncSession, draw_id: UUID, reason: DrawCancelReason) -> bool:
    """Cancel the draw and refund every entry. Return False if it is already drawn or cancelled."""
    draw = await session.scalar(
        select_draws_for_update(Draw.id == draw_id, Draw.status == DrawStatus.OPEN)
    )
    if draw is None:
        return False

    draw.status = DrawStatus.CANCELLED
    draw.cancel_reason = reason
    draw.resolved_at = get_current_time()
    refunds_by_user = (
        select(DrawEntry.user_id, func.sum(DrawEntry.count) * draw.entry_cost)
        .where(DrawEntry.draw_id == draw.id)
        .group_by(DrawEntry.user_id)
    )
    source = CoinSource(CoinReason.REFUND, str(draw.id), draw.prize)
    await credit_coins_in_bulk(session, refunds_by_user, source)
    await notify_cancellation(session, draw, reason)
    return True


async def cancel_event_draw(session: AsyncSession, event_id: UUID) -> None:
    """Cancel and refund the draw of a locked event, if it has one that is not yet drawn."""
    draw_id = await session.scalar(select(Draw.id).where(Draw.event_id == event_id))
    if draw_id:
        await cancel_draw(session, draw_id, DrawCancelReason.EVENT_CANCELLED)


async def void_user_entries(session: AsyncSession, user_id: UUID) -> None:
    """Void the user's entries in draws that have not closed. Call it before locking the user."""
    await lock_entered_draws(session, user_id)
    await lock_user(session, user_id)
    # A first entry into another draw can commit while the user's lock is awaited.
    draws = await lock_entered_draws(session, user_id)

    now = get_current_time()
    await session.execute(
        update(DrawEntry)
        .where(
            DrawEntry.user_id == user_id,
            DrawEntry.draw_id.in_([draw.id for draw in draws if now < draw.closes_at]),
            DrawEntry.voided_at.is_(None),
        )
        .values(voided_at=now)
    )


async def lock_entered_draws(session: AsyncSession, user_id: UUID) -> list[Draw]:
    entered_draw_ids = select(DrawEntry.draw_id).where(DrawEntry.user_id == user_id)
    statement = select_draws_for_update(
        Draw.id.in_(entered_draw_ids), Draw.status == DrawStatus.OPEN
    )
    return list(await session.scalars(statement.order_by(Draw.id)))
