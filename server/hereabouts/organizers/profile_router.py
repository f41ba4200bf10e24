from fastapi import APIRouter

from hereabouts.auth.dependencies import OptionalUser
from hereabouts.core.dependencies import DatabaseSession
from hereabouts.core.errors import declare_errors
from hereabouts.core.path import PathId
from hereabouts.follows.errors import OrganizerNotFoundError
from hereabouts.organizers.profile_schemas import OrganizerProfile
from hereabouts.organizers.profile_service import get_organizer_profile

router = APIRouter(tags=["Organizers"])


@router.get("/organizers/{id}", responses=declare_errors(OrganizerNotFoundError))
async def get_organizer(
    organizer_id: PathId, session: DatabaseSession, viewer: OptionalUser
) -> OrganizerProfile:
    return await get_organizer_profile(session, organizer_id, viewer)
