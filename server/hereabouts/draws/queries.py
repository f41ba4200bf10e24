from collections import defaultdict
from uuid import UUID

from sqlalchemy import Float, Uuid, any_, bindparam, case, cast, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, PageRequest, fetch_page
from hereabouts.draws.errors import DrawNotFoundError
from hereabouts.draws.models import Draw, DrawEntry, DrawStatus
from hereabouts.draws.responses import build_draw_response
from hereabouts.draws.schemas import DrawManagement, DrawResponse
from hereabouts.draws.terms import has_editable_terms
from hereabouts.events.models import Event
from hereabouts.events.service import is_visible_to
from hereabouts.users.models import FORMER_MEMBER_NAME, User

HAS_VIEWER_ENTERED = Draw.id.in_(
    select(DrawEntry.draw_id).where(DrawEntry.user_id == bindparam("viewer_id"))
)
SELECT_DRAW = (
    select(Draw, Event)
    .join(Event, Event.id == Draw.event_id)
    .join(User, User.id == Event.organizer_id)
    # Entrants keep access to their result after the organizer's account is deleted.
    .where(
        Draw.id == bindparam("draw_id"), User.deletion_requested_at.is_(None) | HAS_VIEWER_ENTERED
    )
)
SELECT_VIEWER_AND_VOIDED_ENTRIES = (
    select(DrawEntry)
    .where(
        DrawEntry.draw_id == any_(bindparam("draw_ids", type_=ARRAY(Uuid))),
        (DrawEntry.user_id == bindparam("viewer_id")) | DrawEntry.voided_at.is_not(None),
    )
    .order_by(DrawEntry.first_number)
)

IS_OPEN = Draw.status == DrawStatus.OPEN
CLOSE_TIMESTAMP = cast(func.extract("epoch", Draw.closes_at), Float)
SELECT_ENTERED_DRAWS = (
    select(Draw, Event).join(Event, Event.id == Draw.event_id).where(HAS_VIEWER_ENTERED)
)


async def get_visible_draw(
    session: AsyncSession, draw_id: UUID, viewer: User | None
) -> tuple[Draw, Event]:
    parameters = {"draw_id": draw_id, "viewer_id": viewer.id if viewer else None}
    row = (await session.execute(SELECT_DRAW, parameters)).one_or_none()
    if row is None or not is_visible_to(row.Event, viewer):
        raise DrawNotFoundError
    return row.Draw, row.Event


async def load_draw(session: AsyncSession, draw_id: UUID, viewer: User | None) -> DrawResponse:
    draw, event = await get_visible_draw(session, draw_id, viewer)
    entries_by_draw_id = await _load_entries(session, [draw_id], viewer)
    response = build_draw_response(draw, event, viewer, entries_by_draw_id[draw_id])
    if viewer and viewer.id == event.organizer_id:
        response.management = await _load_management(session, draw)
    return response


async def list_entered_draws(
    session: AsyncSession, user: User, page: PageRequest
) -> Page[DrawResponse]:
    """List uncollected wins, then open draws closing soonest, then the rest, newest first."""
    is_uncollected_win = (Draw.winner_user_id == user.id) & Draw.redeemed_at.is_(None)
    row_page = await fetch_page(
        session,
        SELECT_ENTERED_DRAWS.params(viewer_id=user.id),
        page,
        sort_key=(
            case((is_uncollected_win, 0), (IS_OPEN, 1), else_=2),
            case((IS_OPEN, CLOSE_TIMESTAMP), else_=-CLOSE_TIMESTAMP),
            Draw.id,
        ),
    )
    entries_by_draw_id = await _load_entries(session, [draw.id for draw, _ in row_page.rows], user)
    items = [
        build_draw_response(draw, event, user, entries_by_draw_id[draw.id])
        for draw, event in row_page.rows
    ]
    return Page(items=items, next_cursor=row_page.next_cursor)


async def _load_entries(
    session: AsyncSession, draw_ids: list[UUID], viewer: User | None
) -> defaultdict[UUID, list[DrawEntry]]:
    parameters = {"draw_ids": draw_ids, "viewer_id": viewer.id if viewer else None}
    entries_by_draw_id = defaultdict(list)
    for entry in await session.scalars(SELECT_VIEWER_AND_VOIDED_ENTRIES, parameters):
        entries_by_draw_id[entry.draw_id].append(entry)
    return entries_by_draw_id


async def _load_management(session: AsyncSession, draw: Draw) -> DrawManagement:
    entrant_count = await session.execute(
        select(func.count(DrawEntry.user_id.distinct())).where(
            DrawEntry.draw_id == draw.id, DrawEntry.voided_at.is_(None)
        )
    )
    winner_name = None
    if draw.winner_user_id:
        winner = await session.get_one(User, draw.winner_user_id)
        winner_name = FORMER_MEMBER_NAME if winner.deletion_requested_at else winner.display_name
    return DrawManagement(
        entrant_count=entrant_count.scalar_one(),
        winner_name=winner_name,
        is_editable=has_editable_terms(draw),
    )
