"""The moderator role, which only the command line changes."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.users.lookup import AccountError, find_user_id
from hereabouts.users.models import User, UserRole
from hereabouts.users.service import lock_user


async def grant_moderator_role(session: AsyncSession, account: str) -> User:
    user = await lock_user(session, await find_user_id(session, account))
    if user.role == UserRole.ORGANIZER:
        raise AccountError(f"User {user.id} is an organizer, who could approve their own events.")
    if user.suspended_at is not None:
        raise AccountError(f"User {user.id} is suspended.")
    user.role = UserRole.MODERATOR
    return user


async def revoke_moderator_role(session: AsyncSession, account: str) -> User:
    user = await lock_user(session, await find_user_id(session, account))
    if user.role != UserRole.MODERATOR:
        raise AccountError(f"User {user.id} has the role {user.role}, not moderator.")
    user.role = UserRole.PARTICIPANT
    return user


async def list_moderators(session: AsyncSession) -> list[User]:
    users = await session.scalars(
        select(User)
        .where(User.role == UserRole.MODERATOR, User.deletion_requested_at.is_(None))
        .order_by(User.display_name)
    )
    return list(users)
