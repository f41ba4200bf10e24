from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.time import convert_to_zone, get_current_time
from hereabouts.discovery import cards
from hereabouts.discovery.schemas import EventDetail, EventDraw
from hereabouts.draws.models import Draw, DrawEntry
from hereabouts.draws.status import get_draw_status
from hereabouts.events.errors import EventNotFoundError
from hereabouts.events.models import Announcement, Event, EventCounters, EventStatus
from hereabouts.events.public_values import REVIEWED_FIELD_NAMES
from hereabouts.events.service import build_share_url, is_visible_to
from hereabouts.follows.models import Follow
from hereabouts.media.posters import get_cover_key
from hereabouts.media.sizes import MediaSize
from hereabouts.media.urls import build_media_url, build_optional_media_url
from hereabouts.reviews.eligibility import build_is_reviewable
from hereabouts.users.models import User, UserRole

MAX_ANNOUNCEMENT_COUNT = 30

IS_FOLLOWING = exists().where(
    Follow.follower_id == cards.USER_ID, Follow.organizer_id == Event.organizer_id
)
MY_ENTRY_COUNT = select(func.coalesce(func.sum(DrawEntry.count), 0)).where(
    DrawEntry.draw_id == Draw.id, DrawEntry.user_id == cards.USER_ID, DrawEntry.voided_at.is_(None)
)
SELECT_DETAIL = (
    cards.SELECT_CARDS.add_columns(
        Event,
        EventCounters.view_count,
        EventCounters.waitlist_count,
        User.follower_count,
        IS_FOLLOWING.label("is_following"),
        build_is_reviewable(cards.USER_ID, cards.NOW).label("can_review"),
        Draw,
        MY_ENTRY_COUNT.scalar_subquery().label("my_entry_count"),
    )
    .outerjoin(Draw, Draw.event_id == Event.id)
    .where(Event.id == bindparam("event_id"), User.deletion_requested_at.is_(None))
)
SELECT_ANNOUNCEMENTS = (
    select(Announcement.id, Announcement.text, Announcement.created_at)
    .where(Announcement.event_id == bindparam("event_id"))
    .order_by(Announcement.created_at.desc(), Announcement.id.desc())
    .limit(MAX_ANNOUNCEMENT_COUNT)
)


async def load_event_detail(
    session: AsyncSession, event_id: UUID, viewer: User | None
) -> EventDetail:
    """The organizer, and a moderator during review, see the latest values instead of the public."""
    parameters = cards.build_viewer_parameters(viewer) | {"event_id": event_id}
    mapping = (await session.execute(SELECT_DETAIL, parameters)).mappings().one_or_none()
    if mapping is None or not is_visible_to(mapping["Event"], viewer):
        raise EventNotFoundError

    row: dict[str, Any] = dict(mapping)
    event: Event = row["Event"]
    is_organizer = row["is_organizer"]
    if is_organizer or is_under_review_by(event, viewer):
        row |= {name: getattr(event, name) for name in REVIEWED_FIELD_NAMES}

    image_keys = event.image_keys or [get_cover_key(None, event.category_id)]
    detail = cards.build_card_fields(row)
    detail["organizer"] |= {name: row[name] for name in ("follower_count", "is_following")}
    detail |= {
        "status": event.status if is_organizer or event.published_at is None else detail["status"],
        "has_changes_in_review": detail["has_changes_in_review"] and event.published_at is not None,
        "version": event.version,
        "description": event.description,
        "images": [build_media_url(key, MediaSize.FULL) for key in image_keys],
        "image_card_urls": [build_media_url(key, MediaSize.CARD) for key in image_keys],
        "share_url": build_share_url(event.id),
        "draw": row["Draw"] and build_draw(row),
        "announcements": [],
    }
    if is_organizer or row["is_joined"]:
        detail["announcements"] = await cards.fetch_rows(session, SELECT_ANNOUNCEMENTS, parameters)
    return EventDetail.model_validate(detail)


def is_under_review_by(event: Event, viewer: User | None) -> bool:
    is_moderator = viewer is not None and viewer.role == UserRole.MODERATOR
    return is_moderator and event.status == EventStatus.SUBMITTED


def build_draw(row: dict[str, Any]) -> EventDraw:
    draw: Draw = row["Draw"]
    return EventDraw(
        id=draw.id,
        prize=draw.prize,
        prize_image_url=build_optional_media_url(draw.prize_image_key, MediaSize.CARD),
        entry_cost=draw.entry_cost,
        max_entries_per_user=draw.max_entries_per_user,
        closes_at=convert_to_zone(draw.closes_at, row["time_zone"]),
        status=get_draw_status(draw.status, draw.closes_at, get_current_time()),
        total_entries=draw.total_entries,
        my_entry_count=row["my_entry_count"],
    )
