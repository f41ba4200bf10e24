"""Hiding and showing all of an organizer's events, for suspension and account deletion."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time import get_current_time
from hereabouts.events.models import Event, EventStatus


async def set_listed(
    session: AsyncSession, condition: ColumnElement[bool], is_listed: bool
) -> None:
    # Locking in id order keeps two concurrent calls from deadlocking.
    event_ids = select(Event.id).where(condition).order_by(Event.id).with_for_update(key_share=True)
    await session.execute(update(Event).where(Event.id.in_(event_ids)).values(is_listed=is_listed))


async def unlist_organizer_events(session: AsyncSession, organizer_id: UUID) -> None:
    # Locking submitted events too keeps a concurrent approval from listing one.
    may_be_listed = Event.is_listed | (Event.status == EventStatus.SUBMITTED)
    await set_listed(session, (Event.organizer_id == organizer_id) & may_be_listed, False)


async def relist_organizer_events(session: AsyncSession, organizer_id: UUID) -> None:
    is_listable = (Event.status == EventStatus.PUBLISHED) & (Event.end_at > get_current_time())
    await set_listed(session, (Event.organizer_id == organizer_id) & is_listable, True)
