from uuid import UUID

from sqlalchemy import ColumnElement, Text, bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, PagedQuery, PageRequest
from hereabouts.core.time import convert_to_zone
from hereabouts.events.models import Event
from hereabouts.media.sizes import MediaSize
from hereabouts.media.urls import build_optional_media_url
from hereabouts.organizers.schemas import CheckInState, Participant
from hereabouts.participations.check_in import set_check_in
from hereabouts.participations.models import Participation, ParticipationStatus
from hereabouts.users.models import PUBLIC_DISPLAY_NAME, User

IS_MEMBER = User.deletion_requested_at.is_(None)
JOIN_ORDER = (Participation.joined_at, Participation.user_id)
PARTICIPANTS_QUERY = PagedQuery(
    select(
        *(Participation.user_id, Participation.joined_at, Participation.checked_in_at),
        *(PUBLIC_DISPLAY_NAME, case((IS_MEMBER, User.photo_key))),
    )
    .join_from(Participation, User)
    .where(
        Participation.event_id == bindparam("event_id"),
        Participation.status == ParticipationStatus.JOINED,
    ),
    JOIN_ORDER,
)


def fold_text(text: ColumnElement[str] | str) -> ColumnElement[str]:
    return func.lower(func.unaccent(func.normalize(text)), type_=Text)


async def list_participants(
    session: AsyncSession, event: Event, search_text: str, page: PageRequest
) -> Page[Participant]:
    """List who is joined, earliest first. A name must contain every word of `search_text`."""
    query = PARTICIPANTS_QUERY
    if words := search_text.split():
        matches = (
            func.strpos(fold_text(PUBLIC_DISPLAY_NAME), fold_text(word)) > 0 for word in words
        )
        query = PagedQuery(query.statement.where(*matches), JOIN_ORDER)
    row_page = await query.fetch_page(session, page, event_id=event.id)
    items = [
        Participant(
            user_id=user_id,
            display_name=display_name,
            photo_url=build_optional_media_url(photo_key, MediaSize.THUMBNAIL),
            joined_at=convert_to_zone(joined_at, event.time_zone),
            checked_in_at=checked_in_at,
        )
        for user_id, joined_at, checked_in_at, display_name, photo_key in row_page.rows
    ]
    return Page(items=items, next_cursor=row_page.next_cursor)


async def update_check_in(
    session: AsyncSession, event_id: UUID, user_id: UUID, *, is_checked_in: bool
) -> CheckInState:
    participation = await set_check_in(session, event_id, user_id, is_checked_in)
    result = await session.execute(
        select(func.count(Participation.checked_in_at)).where(Participation.event_id == event_id)
    )
    return CheckInState(
        checked_in_at=participation.checked_in_at, checked_in_count=result.scalar_one()
    )
