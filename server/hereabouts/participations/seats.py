"""Changes to seats and the waitlist. The caller holds the locks of the event and its counters."""

from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time import get_current_time
from hereabouts.events.models import Event, EventCounters
from hereabouts.participations.models import Participation, ParticipationStatus, WaitlistEntry


def is_full(event: Event, counters: EventCounters) -> bool:
    return event.capacity is not None and counters.join_count >= event.capacity


async def add_participant(session: AsyncSession, counters: EventCounters, user_id: UUID) -> None:
    values = {"status": ParticipationStatus.JOINED, "joined_at": get_current_time()}
    await session.execute(
        insert(Participation)
        .values(user_id=user_id, event_id=counters.event_id, **values)
        .on_conflict_do_update(index_elements=["user_id", "event_id"], set_=values)
    )
    counters.join_count += 1


async def remove_participant(session: AsyncSession, counters: EventCounters, user_id: UUID) -> None:
    removed_id = await session.scalar(
        update(Participation)
        .where(
            Participation.user_id == user_id,
            Participation.event_id == counters.event_id,
            Participation.status == ParticipationStatus.JOINED,
        )
        .values(status=ParticipationStatus.LEFT, checked_in_at=None)
        .returning(Participation.user_id)
    )
    if removed_id is not None:
        counters.join_count -= 1


def add_waitlist_entry(session: AsyncSession, counters: EventCounters, user_id: UUID) -> None:
    session.add(WaitlistEntry(user_id=user_id, event_id=counters.event_id))
    counters.waitlist_count += 1


async def remove_waitlist_entry(
    session: AsyncSession, counters: EventCounters, user_id: UUID
) -> None:
    removed_id = await session.scalar(
        delete(WaitlistEntry)
        .where(WaitlistEntry.user_id == user_id, WaitlistEntry.event_id == counters.event_id)
        .returning(WaitlistEntry.user_id)
    )
    if removed_id is not None:
        counters.waitlist_count -= 1
