"""Joining, leaving and the waitlist.

Every change holds the event's lock and promotes before it commits. A free seat therefore implies
an empty waitlist, and a join cannot pass over a waiting user.
"""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.challenges.models import ChallengeAction
from hereabouts.challenges.service import record_action
from hereabouts.events import errors as event_errors
from hereabouts.events.models import Event, EventCounters, EventStatus
from hereabouts.events.public_values import get_public_values
from hereabouts.events.service import has_ended, lock_counters, lock_event
from hereabouts.notifications.models import NotificationTarget, NotificationType
from hereabouts.notifications.service import NotificationContent, create_notifications
from hereabouts.participations import seats
from hereabouts.participations.errors import EventFullError, EventNotFullError
from hereabouts.participations.models import WaitlistEntry
from hereabouts.participations.queries import build_is_joined, build_waitlist_position
from hereabouts.participations.schemas import ParticipationState
from hereabouts.users.models import User

SELECT_USER_STATE = select(
    build_is_joined(bindparam("user_id", type_=Uuid), bindparam("event_id", type_=Uuid)),
    build_waitlist_position(bindparam("user_id", type_=Uuid), bindparam("event_id", type_=Uuid)),
)


async def join_event(session: AsyncSession, user: User, event_id: UUID) -> ParticipationState:
    event, counters = await lock_published_event(session, event_id)
    state = await get_participation_state(session, counters, user.id)
    if state.is_joined:
        return state
    check_can_join(event, user)
    if seats.is_full(event, counters):
        raise EventFullError

    await seats.add_participant(session, counters, user.id)
    await record_action(session, user, ChallengeAction.JOIN, event.id)
    return await get_participation_state(session, counters, user.id)


async def leave_event(session: AsyncSession, user: User, event_id: UUID) -> ParticipationState:
    event, counters = await lock_published_event(session, event_id)
    if has_ended(event):
        raise event_errors.EventEndedError

    await seats.remove_participant(session, counters, user.id)
    await promote_waitlist(session, event)
    return await get_participation_state(session, counters, user.id)


async def join_waitlist(session: AsyncSession, user: User, event_id: UUID) -> ParticipationState:
    event, counters = await lock_published_event(session, event_id)
    state = await get_participation_state(session, counters, user.id)
    if state.is_joined or state.waitlist_position is not None:
        return state
    check_can_join(event, user)
    if not seats.is_full(event, counters):
        raise EventNotFullError

    seats.add_waitlist_entry(session, counters, user.id)
    return await get_participation_state(session, counters, user.id)


async def leave_waitlist(session: AsyncSession, user: User, event_id: UUID) -> ParticipationState:
    _, counters = await lock_published_event(session, event_id)
    await seats.remove_waitlist_entry(session, counters, user.id)
    return await get_participation_state(session, counters, user.id)


async def release_user_seat(session: AsyncSession, event_id: UUID, user_id: UUID) -> None:
    """Remove a deleted user from the event's waitlist, and from its seats unless it has ended."""
    event, counters = await lock_published_event(session, event_id)
    await seats.remove_waitlist_entry(session, counters, user_id)
    if not has_ended(event):
        await seats.remove_participant(session, counters, user_id)
        await promote_waitlist(session, event)


async def promote_waitlist(session: AsyncSession, event: Event) -> None:
    """Give the free seats of the locked `event` to the earliest entries, and notify those users."""
    counters = await lock_counters(session, event.id)
    if event.status == EventStatus.CANCELLED or has_ended(event):
        return

    promoted_ids = []
    while counters.waitlist_count > 0 and not seats.is_full(event, counters):
        user = await get_first_waiting_user(session, event.id)
        await seats.remove_waitlist_entry(session, counters, user.id)
        if user.is_active:
            await seats.add_participant(session, counters, user.id)
            promoted_ids.append(user.id)

    if promoted_ids:
        content = NotificationContent(
            type=NotificationType.EVENT_STATUS,
            target=NotificationTarget.EVENT_DETAIL,
            ref_id=event.id,
            title="You're in",
            body=f"A spot opened up at {get_public_values(event).title}, and it's yours.",
        )
        await create_notifications(session, promoted_ids, content)


async def get_first_waiting_user(session: AsyncSession, event_id: UUID) -> User:
    result = await session.scalars(
        select(User)
        .join(WaitlistEntry)
        .where(WaitlistEntry.event_id == event_id)
        .order_by(WaitlistEntry.sequence_number)
        .limit(1)
    )
    return result.one()


async def lock_published_event(
    session: AsyncSession, event_id: UUID
) -> tuple[Event, EventCounters]:
    event = await lock_event(session, event_id)
    if event.published_at is None:
        raise event_errors.EventNotFoundError
    return event, await lock_counters(session, event_id)


def check_can_join(event: Event, user: User) -> None:
    if event.organizer_id == user.id:
        raise event_errors.OwnEventError
    if event.status == EventStatus.CANCELLED:
        raise event_errors.EventCancelledError
    if has_ended(event):
        raise event_errors.EventEndedError
    if not event.is_listed:
        raise event_errors.EventNotOpenError


async def get_participation_state(
    session: AsyncSession, counters: EventCounters, user_id: UUID
) -> ParticipationState:
    result = await session.execute(
        SELECT_USER_STATE, {"user_id": user_id, "event_id": counters.event_id}
    )
    is_joined, waitlist_position = result.one()
    return ParticipationState(
        is_joined=is_joined,
        waitlist_position=waitlist_position,
        join_count=counters.join_count,
        waitlist_count=counters.waitlist_count,
    )
