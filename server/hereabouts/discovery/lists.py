"""A user's saved and joined events, and an organizer's upcoming events."""

import math
from uuid import UUID

from sqlalchemy import (
    Boolean,
    ColumnElement,
    CompoundSelect,
    Double,
    Select,
    Uuid,
    bindparam,
    case,
    cast,
    extract,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, PageRequest, decode_cursor
from hereabouts.core.time import get_current_time
from hereabouts.discovery import cards, listed_events
from hereabouts.discovery.schemas import EventCard, JoinedEventCard
from hereabouts.events.models import Event, EventStatus
from hereabouts.events.public_values import PUBLIC_END_AT, PUBLIC_START_AT
from hereabouts.participations.models import WaitlistEntry
from hereabouts.participations.reminders import list_reminder_times
from hereabouts.reviews.eligibility import build_is_reviewable
from hereabouts.users.models import IS_ACTIVE_USER, User

HAS_ENDED = PUBLIC_END_AT <= cards.NOW
START_SECONDS = cast(extract("epoch", PUBLIC_START_AT), Double)
# Upcoming events, soonest first, and then ended events, latest first.
UPCOMING_FIRST_KEY = (
    HAS_ENDED.label("has_ended"),
    case((HAS_ENDED, -START_SECONDS), else_=START_SECONDS).label("signed_start"),
    Event.id,
)
FIRST_SORT_KEY = (False, -math.inf, UUID(int=0))
CURSOR_KEY = (
    bindparam("after_has_ended", type_=Boolean),
    bindparam("after_signed_start", type_=Double),
    bindparam("after_id", type_=Uuid),
)


def select_upcoming_first(
    event_ids: Select[UUID] | CompoundSelect[UUID], *conditions: ColumnElement[bool]
) -> cards.AnySelect:
    page = (
        select(*UPCOMING_FIRST_KEY)
        .join_from(Event, User)
        .where(
            Event.id.in_(event_ids),
            User.deletion_requested_at.is_(None),
            tuple_(*UPCOMING_FIRST_KEY) > tuple_(*CURSOR_KEY),
            *conditions,
        )
        .order_by(*UPCOMING_FIRST_KEY)
        .limit(cards.ROW_LIMIT)
    )
    return cards.select_cards(page.subquery())


WAITLISTED_IDS = (
    select(WaitlistEntry.event_id)
    .join(Event)
    .where(
        WaitlistEntry.user_id == cards.USER_ID,
        ~HAS_ENDED,
        bindparam("include_waitlisted", type_=Boolean),
    )
)
SELECT_SAVED = select_upcoming_first(cards.SAVED_IDS, cards.IS_NOT_BLOCKED)
# A blocked organizer's event stays in this list while the user holds a seat, so they can leave.
SELECT_JOINED = select_upcoming_first(union_all(cards.JOINED_IDS, WAITLISTED_IDS)).add_columns(
    build_is_reviewable(cards.USER_ID, cards.NOW).label("can_review"),
    (cards.IS_JOINED & (Event.status != EventStatus.CANCELLED) & IS_ACTIVE_USER).label(
        "has_reminders"
    ),
)
SELECT_ORGANIZER_EVENTS = cards.select_cards(
    listed_events.select_first_events(
        Event.organizer_id == bindparam("organizer_id"),
        Event.is_listed.expression,
        Event.end_at > cards.NOW,
        cards.IS_NOT_BLOCKED,
        listed_events.IS_AFTER_CURSOR,
    ).subquery()
)


def build_list_parameters(user: User, page: PageRequest) -> cards.Parameters:
    values = decode_cursor(page.cursor, bool, float, UUID) if page.cursor else FIRST_SORT_KEY
    parameters = {parameter.key: value for parameter, value in zip(CURSOR_KEY, values, strict=True)}
    return parameters | cards.build_viewer_parameters(user) | {"row_limit": page.limit + 1}


async def list_saved_events(
    session: AsyncSession, user: User, page: PageRequest
) -> Page[EventCard]:
    rows = await cards.fetch_rows(session, SELECT_SAVED, build_list_parameters(user, page))
    return cards.build_card_page(Page[EventCard], rows, page.limit)


async def list_joined_events(
    session: AsyncSession, user: User, page: PageRequest, include_waitlisted: bool
) -> Page[JoinedEventCard]:
    parameters = build_list_parameters(user, page) | {"include_waitlisted": include_waitlisted}
    rows = await cards.fetch_rows(session, SELECT_JOINED, parameters)
    for row in rows:
        is_reminded = user.notify_reminders and row["has_reminders"]
        reminder_times = list_reminder_times(row["start_at"], get_current_time())
        row["reminder_times"] = reminder_times if is_reminded else []
    return cards.build_card_page(Page[JoinedEventCard], rows, page.limit)


async def list_organizer_events(
    session: AsyncSession, organizer_id: UUID, viewer: User | None, page: PageRequest
) -> Page[EventCard]:
    parameters = cards.build_viewer_parameters(viewer) | {"organizer_id": organizer_id}
    parameters |= listed_events.build_page_parameters(page.cursor, page.limit)
    rows = await cards.fetch_rows(session, SELECT_ORGANIZER_EVENTS, parameters)
    return cards.build_card_page(Page[EventCard], rows, page.limit)
