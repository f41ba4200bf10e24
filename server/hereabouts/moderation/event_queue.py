from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, PagedQuery, PageRequest
from hereabouts.core.time import convert_to_zone
from hereabouts.events.errors import EventNotFoundError
from hereabouts.events.models import Event, EventStatus
from hereabouts.events.public_values import (
    ReviewedValues,
    get_latest_values,
    get_public_values,
    has_unapproved_changes,
)
from hereabouts.events.service import lock_event
from hereabouts.media.posters import get_cover_key
from hereabouts.media.sizes import MediaSize
from hereabouts.media.urls import build_media_url
from hereabouts.media.user_summary import build_user_summary, bundle_summary_columns
from hereabouts.moderation.models import ModerationAction, ModerationDecision, TargetType
from hereabouts.moderation.schemas import QueuedEvent, QueuedEventOrganizer
from hereabouts.publishing import decisions
from hereabouts.publishing.errors import VersionConflictError
from hereabouts.users.models import IS_ACTIVE_USER, User

# A generic plan uses the partial index only when the status is a literal in the SQL.
IS_QUEUED = (Event.status == literal_column(f"'{EventStatus.SUBMITTED}'")) & IS_ACTIVE_USER
SELECT_ORGANIZER_HISTORY = select(
    bundle_summary_columns("organizer", User),
    select(func.count(Event.published_at)).where(Event.organizer_id == User.id).scalar_subquery(),
    select(func.count())
    .where(
        ModerationDecision.target_user_id == User.id,
        ModerationDecision.action == ModerationAction.REJECT_EVENT,
    )
    .scalar_subquery(),
).where(User.id == any_(bindparam("organizer_ids", type_=ARRAY(Uuid))))
QUEUE_QUERY = PagedQuery(select(Event).join(User).where(IS_QUEUED), (Event.start_at, Event.id))


def build_value_fields(values: ReviewedValues) -> dict[str, Any]:
    return vars(values) | {
        "start_at": convert_to_zone(values.start_at, values.time_zone),
        "end_at": convert_to_zone(values.end_at, values.time_zone),
    }


def build_queued_event(event: Event, organizer: QueuedEventOrganizer) -> QueuedEvent:
    cover_key = get_cover_key(next(iter(event.image_keys), None), event.category_id)
    is_edit = has_unapproved_changes(event)
    return QueuedEvent(
        **build_value_fields(get_latest_values(event)),
        id=event.id,
        version=event.version,
        cover_url=build_media_url(cover_key, MediaSize.CARD),
        thumbnail_url=build_media_url(cover_key, MediaSize.THUMBNAIL),
        submitted_at=event.submitted_at,
        organizer=organizer,
        approved_values=build_value_fields(get_public_values(event)) if is_edit else None,
    )


async def load_organizers(
    session: AsyncSession, organizer_ids: set[UUID]
) -> dict[UUID, QueuedEventOrganizer]:
    rows = await session.execute(SELECT_ORGANIZER_HISTORY, {"organizer_ids": list(organizer_ids)})
    return {
        organizer.id: QueuedEventOrganizer(
            **dict(build_user_summary(organizer)),
            published_count=published_count,
            rejected_count=rejected_count,
        )
        for organizer, published_count, rejected_count in rows
    }


async def list_queued_events(session: AsyncSession, page: PageRequest) -> Page[QueuedEvent]:
    result = await QUEUE_QUERY.fetch_page(session, page)
    events = [event for (event,) in result.rows]
    organizers = await load_organizers(session, {event.organizer_id for event in events})
    items = [build_queued_event(event, organizers[event.organizer_id]) for event in events]
    return Page(items=items, next_cursor=result.next_cursor)


async def lock_event_version(session: AsyncSession, event_id: UUID, version: int) -> Event:
    event = await lock_event(session, event_id)
    if event.submitted_at is None:
        raise EventNotFoundError
    if event.version != version:
        raise VersionConflictError
    return event


def build_decision(
    moderator: User, action: ModerationAction, event: Event, reason: str = ""
) -> ModerationDecision:
    return ModerationDecision(
        moderator_id=moderator.id,
        action=action,
        target_type=TargetType.EVENT,
        target_id=event.id,
        target_user_id=event.organizer_id,
        reason=reason,
    )


async def approve_event(
    session: AsyncSession, moderator: User, event_id: UUID, version: int
) -> None:
    event = await lock_event_version(session, event_id, version)
    await decisions.approve_event(session, event)
    session.add(build_decision(moderator, ModerationAction.APPROVE_EVENT, event))


async def reject_event(
    session: AsyncSession, moderator: User, event_id: UUID, version: int, reason: str
) -> None:
    event = await lock_event_version(session, event_id, version)
    await decisions.reject_event(session, event, reason)
    session.add(build_decision(moderator, ModerationAction.REJECT_EVENT, event, reason))
