from uuid import UUID

from sqlalchemy import bindparam, delete, literal, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.errors import UnauthorizedError
from hereabouts.core.pagination import Page, PagedQuery, PageRequest
from hereabouts.follows.errors import OrganizerBlockedError, OrganizerNotFoundError, SelfFollowError
from hereabouts.follows.models import Follow
from hereabouts.follows.schemas import FollowState, OrganizerSummary
from hereabouts.media.user_summary import build_user_summary
from hereabouts.users.models import IS_ACTIVE_USER, Block, User, UserRole
from hereabouts.users.rating import compute_average_rating
from hereabouts.users.service import lock_users

FOLLOWED_ORGANIZERS_QUERY = PagedQuery(
    select(User)
    .join(Follow, Follow.organizer_id == User.id)
    .where(Follow.follower_id == bindparam("user_id"), IS_ACTIVE_USER),
    sort_key=(Follow.created_at, Follow.organizer_id),
    descending=True,
)


async def lock_other_user(session: AsyncSession, user: User, other_id: UUID) -> User | None:
    """Lock both users, which serializes their follows, blocks and deletion requests."""
    users = await lock_users(session, User.id.in_([user.id, other_id]))
    if not user.is_active:
        raise UnauthorizedError
    return users.get(other_id)


async def follow_organizer(session: AsyncSession, user: User, organizer_id: UUID) -> FollowState:
    if organizer_id == user.id:
        raise SelfFollowError
    organizer = await lock_other_user(session, user, organizer_id)
    if organizer is None or organizer.role != UserRole.ORGANIZER or not organizer.is_active:
        raise OrganizerNotFoundError
    if await session.get(Block, (user.id, organizer_id)):
        raise OrganizerBlockedError

    if await session.get(Follow, (user.id, organizer_id)) is None:
        session.add(Follow(follower_id=user.id, organizer_id=organizer_id))
        organizer.follower_count += 1
    return FollowState(is_following=True, follower_count=organizer.follower_count)


async def unfollow_organizer(session: AsyncSession, user: User, organizer_id: UUID) -> FollowState:
    organizer = await lock_other_user(session, user, organizer_id)
    if organizer is None:
        raise OrganizerNotFoundError
    await remove_follow(session, user, organizer)
    return FollowState(is_following=False, follower_count=organizer.follower_count)


async def remove_follow(session: AsyncSession, follower: User, organizer: User) -> None:
    """Remove the follow, if there is one. Both users must be locked."""
    if follow := await session.get(Follow, (follower.id, organizer.id)):
        await session.delete(follow)
        organizer.follower_count -= 1


async def remove_user_follows(session: AsyncSession, user_id: UUID) -> None:
    """Remove whom the user follows and who follows them. Call it before locking the user."""
    followed_ids = select(Follow.organizer_id).where(Follow.follower_id == user_id)
    users = await lock_users(session, User.id.in_(followed_ids.union(select(literal(user_id)))))
    await session.execute(
        update(User).where(User.id.in_(followed_ids)).values(follower_count=User.follower_count - 1)
    )
    await session.execute(
        delete(Follow).where(or_(Follow.follower_id == user_id, Follow.organizer_id == user_id))
    )
    users[user_id].follower_count = 0


async def list_followed_organizers(
    session: AsyncSession, user_id: UUID, page: PageRequest
) -> Page[OrganizerSummary]:
    result = await FOLLOWED_ORGANIZERS_QUERY.fetch_page(session, page, user_id=user_id)
    items = [
        OrganizerSummary(
            **dict(build_user_summary(organizer)),
            rating=compute_average_rating(organizer.rating_sum, organizer.review_count),
            review_count=organizer.review_count,
        )
        for (organizer,) in result.rows
    ]
    return Page(items=items, next_cursor=result.next_cursor)
