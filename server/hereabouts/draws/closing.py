"""Resolves a draw that is past `closes_at`: picks its winner, or cancels and refunds it."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time import get_current_time
from hereabouts.draws.models import Draw, DrawCancelReason, DrawEntry, DrawStatus
from hereabouts.draws.notices import notify_result
from hereabouts.draws.redemption import generate_redemption_code
from hereabouts.draws.service import cancel_draw, select_draws_for_update
from hereabouts.draws.winning_number import compute_winning_number
from hereabouts.events.models import Event, EventStatus
from hereabouts.users.models import User


async def close_next_due_draw(session: AsyncSession) -> bool:
    """Resolve the longest-due draw that no other transaction holds. Return False if none is due."""
    draw = await session.scalar(
        select_draws_for_update(
            Draw.status == DrawStatus.OPEN, Draw.closes_at <= get_current_time()
        )
        .with_for_update(key_share=True, skip_locked=True)
        .order_by(Draw.closes_at)
        .limit(1)
    )
    if draw is None:
        return False
    event = await session.get_one(Event, draw.event_id, populate_existing=True)
    await close_draw(session, draw, event)
    return True


async def close_due_event_draw(session: AsyncSession, locked_event: Event) -> None:
    """Resolve the event's draw if it is due. Call it before changing the event's status.

    The outcome then depends on the status at `closes_at`, even when the closing job is late.
    """
    draw = await session.scalar(
        select_draws_for_update(
            Draw.event_id == locked_event.id,
            Draw.status == DrawStatus.OPEN,
            Draw.closes_at <= get_current_time(),
        )
    )
    if draw:
        await close_draw(session, draw, locked_event)


async def close_draw(session: AsyncSession, draw: Draw, event: Event) -> None:
    organizer = await session.get_one(User, event.organizer_id)
    if event.status != EventStatus.PUBLISHED or not organizer.is_active:
        await cancel_draw(session, draw.id, DrawCancelReason.EVENT_NOT_PUBLISHED)
        return

    voided_entries = await session.scalars(
        select(DrawEntry).where(DrawEntry.draw_id == draw.id, DrawEntry.voided_at.is_not(None))
    )
    voided_ranges = [
        range(entry.first_number, entry.first_number + entry.count) for entry in voided_entries
    ]
    winning_number = compute_winning_number(draw.seed, draw.id, draw.total_entries, voided_ranges)
    if winning_number is None:
        await cancel_draw(session, draw.id, DrawCancelReason.NO_ENTRIES)
        return

    winner = await get_number_owner(session, draw, winning_number)
    draw.status = DrawStatus.DRAWN
    draw.winning_number = winning_number
    draw.winner_user_id = winner.id
    draw.redemption_code = generate_redemption_code()
    draw.resolved_at = get_current_time()
    await notify_result(session, draw, event, winner)


async def get_number_owner(session: AsyncSession, draw: Draw, number: int) -> User:
    owners = await session.scalars(
        select(User)
        .join(DrawEntry, DrawEntry.user_id == User.id)
        .where(DrawEntry.draw_id == draw.id, DrawEntry.first_number <= number)
        .order_by(DrawEntry.first_number.desc())
        .limit(1)
    )
    return owners.one()
