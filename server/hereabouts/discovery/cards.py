"""Loads a page of event cards in one statement.

Statements are built once, because building one takes longer than running it. They take the
parameters `user_id` (None for a guest), `now` and `row_limit`.
"""

from typing import Any, TypeVar

from sqlalchemy import (
    DateTime,
    Integer,
    Select,
    Subquery,
    Uuid,
    bindparam,
    exists,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, encode_cursor
from hereabouts.core.time import convert_to_zone, get_current_time
from hereabouts.discovery.schemas import EventCard
from hereabouts.draws.models import Draw, DrawStatus
from hereabouts.events.models import Event, EventCounters, EventStatus
from hereabouts.events.public_values import REVIEWED_FIELD_NAMES, build_public_column
from hereabouts.favorites.models import Favorite
from hereabouts.media.posters import get_cover_key
from hereabouts.media.sizes import MediaSize
from hereabouts.media.urls import build_media_url, build_optional_media_url
from hereabouts.participations.models import Participation, ParticipationStatus
from hereabouts.participations.queries import build_is_joined, build_waitlist_position
from hereabouts.users.models import Block, User
from hereabouts.users.rating import compute_average_rating

AnySelect = Select[*tuple[Any, ...]]
Parameters = dict[str, Any]
CardT = TypeVar("CardT", bound=EventCard)

USER_ID = bindparam("user_id", type_=Uuid)
NOW = bindparam("now", type_=DateTime(timezone=True))
ROW_LIMIT = bindparam("row_limit", type_=Integer)

# PostgreSQL hashes the subquery of NOT IN once. With NOT EXISTS it can rescan it for each event.
IS_NOT_BLOCKED = Event.organizer_id.not_in(
    select(Block.blocked_id).where(Block.blocker_id == USER_ID)
)
SAVED_IDS = select(Favorite.event_id).where(Favorite.user_id == USER_ID)
JOINED_IDS = select(Participation.event_id).where(
    Participation.user_id == USER_ID, Participation.status == ParticipationStatus.JOINED
)
IS_FAVORITE = exists().where(Favorite.user_id == USER_ID, Favorite.event_id == Event.id)
IS_ORGANIZER = Event.organizer_id.is_not_distinct_from(USER_ID)
IS_JOINED = build_is_joined(USER_ID, Event.id)
HAS_OPEN_DRAW = exists().where(
    Draw.event_id == Event.id, Draw.status == DrawStatus.OPEN, Draw.closes_at > NOW, Event.is_listed
)
IN_REVIEW_STATUSES = (EventStatus.DRAFT, EventStatus.SUBMITTED, EventStatus.REJECTED)

SELECT_CARDS = (
    select(
        Event.id,
        Event.status,
        Event.category_id,
        Event.price_text,
        Event.capacity,
        Event.image_keys[1].label("first_image_key"),
        *(build_public_column(name).label(name) for name in REVIEWED_FIELD_NAMES),
        EventCounters.favorite_count,
        EventCounters.join_count,
        HAS_OPEN_DRAW.correlate(Event).label("has_open_draw"),
        IS_ORGANIZER.label("is_organizer"),
        IS_FAVORITE.label("is_favorite"),
        IS_JOINED.label("is_joined"),
        build_waitlist_position(USER_ID, Event.id).label("waitlist_position"),
        Event.organizer_id,
        User.display_name,
        User.photo_key,
        User.rating_sum,
        User.review_count,
    )
    .join_from(Event, EventCounters)
    .join_from(Event, User)
)


def select_cards(page: Subquery) -> AnySelect:
    """Select the cards of `page`, whose columns are its sort key, ending with the event id."""
    *leading_columns, event_id = page.c
    return (
        SELECT_CARDS.add_columns(
            *(column.label(f"sort_{index}") for index, column in enumerate(leading_columns))
        )
        .join(page, event_id == Event.id)
        .order_by(*page.c)
    )


def build_viewer_parameters(viewer: User | None) -> Parameters:
    return {"user_id": viewer.id if viewer else None, "now": get_current_time()}


async def fetch_rows(
    session: AsyncSession, statement: AnySelect, parameters: Parameters
) -> list[dict[str, Any]]:
    # The connection returns the same rows as the session, without the ORM's per-row work.
    connection = await session.connection()
    result = await connection.execute(statement, parameters)
    names = tuple(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


def build_next_cursor(rows: list[dict[str, Any]], limit: int) -> str | None:
    """`rows` holds `limit + 1` rows when there is a next page."""
    if len(rows) <= limit:
        return None
    last_row = rows[limit - 1]
    sort_values = (value for name, value in last_row.items() if name.startswith("sort_"))
    return encode_cursor(*sort_values, last_row["id"])


def build_card_fields(row: dict[str, Any]) -> dict[str, Any]:
    cover_key = get_cover_key(row["first_image_key"], row["category_id"])
    # The public does not learn whether an edit was rejected or withdrawn.
    is_in_review = row["status"] in IN_REVIEW_STATUSES
    return row | {
        "status": EventStatus.SUBMITTED if is_in_review else row["status"],
        "has_changes_in_review": is_in_review,
        "start_at": row["start_at"] and convert_to_zone(row["start_at"], row["time_zone"]),
        "end_at": row["end_at"] and convert_to_zone(row["end_at"], row["time_zone"]),
        "cover_url": build_media_url(cover_key, MediaSize.CARD),
        "thumbnail_url": build_media_url(cover_key, MediaSize.THUMBNAIL),
        "distance_km": row.get("distance_km"),
        "organizer": {
            "id": row["organizer_id"],
            "display_name": row["display_name"],
            "photo_url": build_optional_media_url(row["photo_key"], MediaSize.THUMBNAIL),
            "rating": compute_average_rating(row["rating_sum"], row["review_count"]),
            "review_count": row["review_count"],
        },
    }


def build_card_page(
    page_class: type[Page[CardT]], rows: list[dict[str, Any]], limit: int
) -> Page[CardT]:
    items = [build_card_fields(row) for row in rows[:limit]]
    return page_class.model_validate(
        {"items": items, "next_cursor": build_next_cursor(rows, limit)},
        by_alias=False,
        by_name=True,
    )
