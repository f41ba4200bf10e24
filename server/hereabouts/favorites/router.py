from fastapi import APIRouter

from hereabouts.auth.dependencies import CurrentUser
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.errors import declare_errors
from hereabouts.core.path import PathId
from hereabouts.events.errors import EventNotFoundError
from hereabouts.events.service import get_published_event
from hereabouts.favorites import service
from hereabouts.favorites.schemas import FavoriteState

router = APIRouter(tags=["Favorites"])

NOT_FOUND = declare_errors(EventNotFoundError)


@router.post("/events/{id}/favorite", responses=NOT_FOUND)
async def add_favorite(
    event_id: PathId, session: DatabaseSession, user: CurrentUser
) -> FavoriteState:
    event = await get_published_event(session, event_id)
    state = await service.add_favorite(session, user, event)
    await session.commit()
    return state


@router.delete("/events/{id}/favorite", responses=NOT_FOUND)
async def remove_favorite(
    event_id: PathId, session: DatabaseSession, user: CurrentUser
) -> FavoriteState:
    event = await get_published_event(session, event_id)
    state = await service.remove_favorite(session, user.id, event.id)
    await session.commit()
    return state


@router.post("/events/{id}/skip", status_code=204, responses=NOT_FOUND)
async def add_skip(event_id: PathId, session: DatabaseSession, user: CurrentUser) -> None:
    """Omits the event from the card stack only."""
    event = await get_published_event(session, event_id)
    await service.add_skip(session, user.id, event.id)
    await session.commit()


@router.delete("/events/{id}/skip", status_code=204)
async def remove_skip(event_id: PathId, session: DatabaseSession, user: CurrentUser) -> None:
    await service.remove_skip(session, user.id, event_id)
    await session.commit()


@router.delete("/me/skips", status_code=204)
async def remove_all_skips(session: DatabaseSession, user: CurrentUser) -> None:
    await service.remove_all_skips(session, user.id)
    await session.commit()
