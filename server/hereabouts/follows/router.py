from fastapi import APIRouter

from hereabouts.auth.dependencies import CurrentUser
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.errors import declare_errors
from hereabouts.core.pagination import Page, PageQuery
from hereabouts.core.path import PathId
from hereabouts.follows import service
from hereabouts.follows.errors import OrganizerBlockedError, OrganizerNotFoundError, SelfFollowError
from hereabouts.follows.schemas import FollowState, OrganizerSummary

router = APIRouter(tags=["Follows"])


@router.post(
    "/organizers/{id}/follow",
    responses=declare_errors(OrganizerNotFoundError, SelfFollowError, OrganizerBlockedError),
)
async def follow_organizer(
    organizer_id: PathId, session: DatabaseSession, user: CurrentUser
) -> FollowState:
    state = await service.follow_organizer(session, user, organizer_id)
    await session.commit()
    return state


@router.delete("/organizers/{id}/follow", responses=declare_errors(OrganizerNotFoundError))
async def unfollow_organizer(
    organizer_id: PathId, session: DatabaseSession, user: CurrentUser
) -> FollowState:
    state = await service.unfollow_organizer(session, user, organizer_id)
    await session.commit()
    return state


@router.get("/me/follows")
async def list_followed_organizers(
    session: DatabaseSession, user: CurrentUser, page: PageQuery
) -> Page[OrganizerSummary]:
    return await service.list_followed_organizers(session, user.id, page)
