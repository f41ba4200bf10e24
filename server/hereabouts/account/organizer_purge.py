"""Erases what a deleted organizer wrote. Event and draw rows stay: other users refer to them."""

from uuid import UUID

from sqlalchemy import Text, cast, delete, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from hereabouts.coins.models import CoinTransaction
from hereabouts.draws.models import Draw, DrawEntry
from hereabouts.events.models import Announcement, Event
from hereabouts.events.public_values import REVIEWED_FIELD_NAMES
from hereabouts.notifications.models import Notification, NotificationType

REMOVED_EVENT_TITLE = "Removed event"
REMOVED_PRIZE = "Removed prize"


async def anonymize_organizer_content(session: AsyncSession, organizer_id: UUID) -> None:
    event_ids = list(
        await session.scalars(select(Event.id).where(Event.organizer_id == organizer_id))
    )
    if not event_ids:
        return
    # Digests are found by title, so they go before the titles do.
    await delete_notifications(session, event_ids)
    await anonymize_events(session, event_ids)
    await anonymize_draws(session, event_ids)
    await session.execute(delete(Announcement).where(Announcement.event_id.in_(event_ids)))


async def delete_notifications(session: AsyncSession, event_ids: list[UUID]) -> None:
    """Delete other users' notifications that quote the organizer's name, events or messages."""
    event_notification = aliased(Notification)
    recipient_ids = select(event_notification.user_id).where(
        event_notification.ref_id.in_(event_ids)
    )
    await session.execute(
        delete(Notification).where(
            Notification.user_id.in_(recipient_ids),
            Notification.type == NotificationType.NEW_EVENT,
            Notification.ref_id.is_(None),
            exists().where(
                Event.id.in_(event_ids), func.strpos(Notification.body, Event.title) > 0
            ),
        )
    )
    await session.execute(delete(Notification).where(Notification.ref_id.in_(event_ids)))


async def anonymize_events(session: AsyncSession, event_ids: list[UUID]) -> None:
    await session.execute(
        update(Event)
        .where(Event.id.in_(event_ids))
        .values(
            title=REMOVED_EVENT_TITLE,
            description="",
            venue_name="",
            address=None,
            # A published event requires a position; whole degrees locate no address.
            lat=func.round(Event.lat),
            lng=func.round(Event.lng),
            price_text=None,
            image_keys=[],
            reject_reason=None,
            **{f"approved_{name}": None for name in REVIEWED_FIELD_NAMES},
        )
    )


async def anonymize_draws(session: AsyncSession, event_ids: list[UUID]) -> None:
    await session.execute(
        update(Draw)
        .where(Draw.event_id.in_(event_ids))
        .values(
            prize=REMOVED_PRIZE,
            prize_image_key=None,
            redemption_instructions="",
            redemption_code=None,
        )
    )
    # The entrants' charges and refunds are described by the prize.
    await session.execute(
        update(CoinTransaction)
        .where(
            Draw.event_id.in_(event_ids),
            DrawEntry.draw_id == Draw.id,
            CoinTransaction.user_id == DrawEntry.user_id,
            CoinTransaction.ref_id.in_([cast(DrawEntry.id, Text), cast(Draw.id, Text)]),
        )
        .values(description=REMOVED_PRIZE)
    )
