from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.core.pagination import Page, PagedQuery, PageRequest
from hereabouts.follows.service import lock_other_user, remove_follow
from hereabouts.media.user_summary import build_user_summary
from hereabouts.moderation.errors import SelfBlockError, UserNotFoundError
from hereabouts.moderation.schemas import BlockedUser
from hereabouts.users.models import Block, User

BLOCKED_USERS_QUERY = PagedQuery(
    select(User, Block.created_at)
    .join(Block, Block.blocked_id == User.id)
    .where(Block.blocker_id == bindparam("blocker_id"), User.deletion_requested_at.is_(None)),
    sort_key=(Block.created_at, Block.blocked_id),
    descending=True,
)


async def block_user(session: AsyncSession, blocker: User, blocked_id: UUID) -> None:
    if blocked_id == blocker.id:
        raise SelfBlockError
    blocked_user = await lock_other_user(session, blocker, blocked_id)
    if blocked_user is None or blocked_user.deletion_requested_at is not None:
        raise UserNotFoundError

    if await session.get(Block, (blocker.id, blocked_id)) is None:
        session.add(Block(blocker_id=blocker.id, blocked_id=blocked_id))
    await remove_follow(session, blocker, blocked_user)


async def unblock_user(session: AsyncSession, blocker: User, blocked_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.blocker_id == blocker.id, Block.blocked_id == blocked_id)
    )


async def list_blocked_users(
    session: AsyncSession, blocker: User, page: PageRequest
) -> Page[BlockedUser]:
    result = await BLOCKED_USERS_QUERY.fetch_page(session, page, blocker_id=blocker.id)
    items = [
        BlockedUser(**dict(build_user_summary(user)), blocked_at=blocked_at)
        for user, blocked_at in result.rows
    ]
    return Page(items=items, next_cursor=result.next_cursor)
