from uuid import UUID

from sqlalchemy import Uuid, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.public_url import get_public_base_url
from hereabouts.follows.errors import OrganizerNotFoundError
from hereabouts.follows.models import Follow
from hereabouts.media.user_summary import build_user_summary
from hereabouts.organizers.schemas import OrganizerProfile
from hereabouts.users.models import Block, User, UserRole
from hereabouts.users.rating import compute_average_rating
from hereabouts.users.schemas import SocialLink

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
SELECT_PROFILE = select(
    User,
    exists()
    .where(Follow.follower_id == VIEWER_ID, Follow.organizer_id == User.id)
    .label("is_following"),
    exists().where(Block.blocker_id == VIEWER_ID, Block.blocked_id == User.id).label("is_blocked"),
).where(User.id == bindparam("organizer_id"), User.role == UserRole.ORGANIZER)


def build_profile_url(organizer_id: UUID) -> str:
    return f"{get_public_base_url()}/o/{organizer_id}"


async def get_organizer_profile(
    session: AsyncSession, organizer_id: UUID, viewer: User | None
) -> OrganizerProfile:
    parameters = {"organizer_id": organizer_id, "viewer_id": viewer.id if viewer else None}
    row = (await session.execute(SELECT_PROFILE, parameters)).one_or_none()
    if row is None or not row.User.is_active:
        raise OrganizerNotFoundError

    organizer: User = row.User
    return OrganizerProfile(
        **dict(build_user_summary(organizer)),
        bio=organizer.bio,
        social_links=[SocialLink.model_validate(link) for link in organizer.social_links],
        share_url=build_profile_url(organizer.id),
        rating=compute_average_rating(organizer.rating_sum, organizer.review_count),
        review_count=organizer.review_count,
        follower_count=organizer.follower_count,
        is_following=row.is_following,
        is_blocked=row.is_blocked,
    )
