from typing import Any
from uuid import UUID

from sqlalchemy import Float, Row, bindparam, case, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, PagedQuery, PageRequest
from hereabouts.draws.errors import DrawNotFoundError
from hereabouts.draws.models import Draw, DrawEntry, DrawStatus
from hereabouts.draws.responses import (
    IS_VIEWER_ENTRY,
    IS_VIEWER_WINNER,
    RESPONSE_COLUMNS,
    build_draw_response,
)
from hereabouts.draws.schemas import DrawManagement, DrawResponse
from hereabouts.draws.terms import has_editable_terms
from hereabouts.events.models import Event
from hereabouts.events.service import is_visible_to
from hereabouts.users.models import PUBLIC_DISPLAY_NAME, User

HAS_VIEWER_ENTERED = Draw.id.in_(select(DrawEntry.draw_id).where(IS_VIEWER_ENTRY))
SELECT_DRAW = (
    select(*RESPONSE_COLUMNS, Draw, Event)
    .select_from(Draw)
    .join(Event, Event.id == Draw.event_id)
    .join(User, User.id == Event.organizer_id)
    # Entrants keep access to their result after the organizer's account is deleted.
    .where(
        Draw.id == bindparam("draw_id"), User.deletion_requested_at.is_(None) | HAS_VIEWER_ENTERED
    )
)

IS_OPEN = Draw.status == DrawStatus.OPEN
CLOSE_TIMESTAMP = cast(func.extract("epoch", Draw.closes_at), Float)
IS_UNCOLLECTED_WIN = IS_VIEWER_WINNER & Draw.redeemed_at.is_(None)
ENTERED_DRAWS_QUERY = PagedQuery(
    select(*RESPONSE_COLUMNS)
    .select_from(Draw)
    .join(Event, Event.id == Draw.event_id)
    .where(HAS_VIEWER_ENTERED),
    sort_key=(
        case((IS_UNCOLLECTED_WIN, 0), (IS_OPEN, 1), else_=2),
        case((IS_OPEN, CLOSE_TIMESTAMP), else_=-CLOSE_TIMESTAMP),
        Draw.id,
    ),
)


async def get_visible_draw(
    session: AsyncSession, draw_id: UUID, viewer: User | None
) -> Row[*tuple[Any, ...]]:
    parameters = {"draw_id": draw_id, "viewer_id": viewer.id if viewer else None}
    row = (await session.execute(SELECT_DRAW, parameters)).one_or_none()
    if row is None or not is_visible_to(row.Event, viewer):
        raise DrawNotFoundError
    return row


async def load_draw(session: AsyncSession, draw_id: UUID, viewer: User | None) -> DrawResponse:
    row = await get_visible_draw(session, draw_id, viewer)
    response = build_draw_response(row)
    if row.is_organizer:
        response.management = await load_management(session, row.Draw)
    return response


async def list_entered_draws(
    session: AsyncSession, user: User, page: PageRequest
) -> Page[DrawResponse]:
    """List uncollected wins, then open draws closing soonest, then the rest, newest first."""
    row_page = await ENTERED_DRAWS_QUERY.fetch_page(session, page, viewer_id=user.id)
    items = [build_draw_response(row) for row in row_page.rows]
    return Page(items=items, next_cursor=row_page.next_cursor)


async def load_management(session: AsyncSession, draw: Draw) -> DrawManagement:
    entrant_count = await session.execute(
        select(func.count(DrawEntry.user_id.distinct())).where(
            DrawEntry.draw_id == draw.id, DrawEntry.voided_at.is_(None)
        )
    )
    winner_name = None
    if draw.winner_user_id:
        winner_name = await session.scalar(
            select(PUBLIC_DISPLAY_NAME).where(User.id == draw.winner_user_id)
        )
    return DrawManagement(
        entrant_count=entrant_count.scalar_one(),
        winner_name=winner_name,
        is_editable=has_editable_terms(draw),
    )
