"""The deletion request and its follow-up. `purge` erases the data later."""

from uuid import UUID

from sqlalchemy import delete, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.auth.refresh_tokens import revoke_user_tokens
from hereabouts.auth.service import hash_subject
from hereabouts.core.time import get_current_time
from hereabouts.events.models import Event, EventStatus
from hereabouts.events.public_values import PUBLIC_END_AT
from hereabouts.events.service import lock_event
from hereabouts.notifications.mail import MailTemplate, queue_mail
from hereabouts.participations.models import Participation, ParticipationStatus, WaitlistEntry
from hereabouts.publishing.cancellation import cancel_event, is_cancellable
from hereabouts.publishing.listing import unlist_organizer_events
from hereabouts.users.service import lock_user


async def request_deletion(session: AsyncSession, user_id: UUID) -> None:
    """Hide the account and end its sessions. A repeated request changes nothing."""
    await unlist_organizer_events(session, user_id)
    user = await lock_user(session, user_id)
    if user.subject is None:
        return

    await queue_mail(session, user, MailTemplate.DELETION_REQUESTED, {})
    user.deletion_requested_at = get_current_time()
    user.subject_hash = hash_subject(user.auth_provider, user.subject)
    user.subject = user.email = user.push_token = None
    await revoke_user_tokens(session, user_id)


async def list_reserved_event_ids(session: AsyncSession, user_id: UUID) -> list[UUID]:
    """List the unfinished events where the user holds a seat or a waitlist entry."""
    reserved_ids = union(
        select(Participation.event_id).where(
            Participation.user_id == user_id, Participation.status == ParticipationStatus.JOINED
        ),
        select(WaitlistEntry.event_id).where(WaitlistEntry.user_id == user_id),
    )
    statement = select(Event.id).where(
        Event.id.in_(reserved_ids), get_current_time() < PUBLIC_END_AT
    )
    return list(await session.scalars(statement))


async def list_unfinished_event_ids(session: AsyncSession, organizer_id: UUID) -> list[UUID]:
    statement = select(Event.id).where(
        Event.organizer_id == organizer_id,
        Event.status != EventStatus.CANCELLED,
        Event.published_at.is_(None) | (get_current_time() < PUBLIC_END_AT),
    )
    return list(await session.scalars(statement))


async def delete_or_cancel_event(session: AsyncSession, event_id: UUID) -> None:
    """Delete an event that was never published, or cancel it with refunds."""
    event = await lock_event(session, event_id)
    if event.published_at is None:
        await session.execute(delete(Event).where(Event.id == event_id))
    elif is_cancellable(event):
        await cancel_event(session, event)
