"""The organizer's setup of a draw."""

import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import InvalidFieldsError
from hereabouts.core.time import get_current_time, resolve_wall_clock_time
from hereabouts.draws import errors
from hereabouts.draws.models import Draw, DrawCancelReason, DrawStatus
from hereabouts.draws.schemas import DrawTerms
from hereabouts.draws.service import lock_event_draw
from hereabouts.draws.winning_number import SEED_SIZE_BYTES, hash_seed
from hereabouts.events.errors import EventCancelledError, EventEndedError, EventNotFoundError
from hereabouts.events.models import Event, EventStatus
from hereabouts.events.public_values import get_public_values
from hereabouts.events.service import has_ended, lock_event
from hereabouts.media.service import resolve_media_keys
from hereabouts.users.models import User


def has_editable_terms(draw: Draw) -> bool:
    """Tell whether nobody has entered. A draw that lapsed without entries can be reopened."""
    return draw.total_entries == 0 and draw.cancel_reason != DrawCancelReason.MODERATION


async def save_draw(
    session: AsyncSession, organizer: User, event_id: UUID, terms: DrawTerms
) -> Draw:
    """Create the event's draw, or replace its terms."""
    event = await lock_editable_event(session, organizer, event_id)
    draw = await lock_event_draw(session, event_id)
    if draw and not has_editable_terms(draw):
        raise errors.DrawTermsFrozenError

    closes_at = resolve_close_time(event, terms.closes_at)
    image_urls = [terms.prize_image] if terms.prize_image else []
    image_keys = await resolve_media_keys(session, organizer.id, image_urls, "prizeImage")
    if draw is None:
        seed = secrets.token_bytes(SEED_SIZE_BYTES)
        draw = Draw(event_id=event_id, seed=seed, seed_hash=hash_seed(seed))
        session.add(draw)

    draw.prize = terms.prize
    draw.prize_image_key = image_keys[0] if image_keys else None
    draw.entry_cost = terms.entry_cost
    draw.max_entries_per_user = terms.max_entries_per_user
    draw.closes_at = closes_at
    draw.redemption_instructions = terms.redemption_instructions
    draw.status = DrawStatus.OPEN
    draw.cancel_reason = None
    draw.resolved_at = None
    await session.flush()
    return draw


async def delete_draw(session: AsyncSession, organizer: User, event_id: UUID) -> None:
    await lock_editable_event(session, organizer, event_id)
    draw = await lock_event_draw(session, event_id)
    if draw is None:
        raise errors.DrawNotFoundError
    if not has_editable_terms(draw):
        raise errors.DrawTermsFrozenError
    await session.delete(draw)


async def lock_editable_event(session: AsyncSession, organizer: User, event_id: UUID) -> Event:
    event = await lock_event(session, event_id)
    if event.organizer_id != organizer.id:
        raise EventNotFoundError
    if event.status == EventStatus.CANCELLED:
        raise EventCancelledError
    if has_ended(event):
        raise EventEndedError
    return event


def resolve_close_time(event: Event, value: datetime) -> datetime:
    if event.end_at is None:
        raise InvalidFieldsError({"closesAt": "Give the event an end time first."})

    closes_at = resolve_wall_clock_time(value, event.time_zone, "closesAt")
    if closes_at <= get_current_time():
        raise InvalidFieldsError({"closesAt": "Pick a closing time in the future."})
    if closes_at > min(event.end_at, get_public_values(event).end_at):
        raise InvalidFieldsError({"closesAt": "The draw must close by the end of the event."})
    return closes_at
