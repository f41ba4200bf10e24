"""Views and shares. Those of the event's own organizer do not count."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.challenges.models import ChallengeAction
from hereabouts.challenges.service import record_action
from hereabouts.core.time import get_local_date
from hereabouts.events.models import Event, EventCounters, EventView
from hereabouts.events.service import add_to_counter, get_visible_event
from hereabouts.users.models import User


async def record_view(session: AsyncSession, user: User, event_id: UUID) -> None:
    event = await get_visible_event(session, event_id, user)
    if not is_counted(event, user):
        return

    inserted_id = await session.scalar(
        insert(EventView)
        .values(event_id=event_id, user_id=user.id, view_date=get_local_date(user.time_zone))
        .on_conflict_do_nothing()
        .returning(EventView.event_id)
    )
    if inserted_id is not None:
        await add_to_counter(session, event_id, EventCounters.view_count, 1)
    await record_action(session, user, ChallengeAction.VIEW_EVENTS, event_id)


async def record_share(session: AsyncSession, user: User, event_id: UUID) -> None:
    event = await get_visible_event(session, event_id, user)
    if is_counted(event, user):
        await record_action(session, user, ChallengeAction.SHARE_EVENT, event_id)


def is_counted(event: Event, user: User) -> bool:
    return event.published_at is not None and event.organizer_id != user.id
