"""The moderator role, which only the command line changes."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.users.models import User, UserRole


class RoleChangeError(Exception):
    pass


def build_account_condition(account: str) -> ColumnElement[bool]:
    try:
        return User.id == UUID(account)
    except ValueError:
        return func.lower(User.email) == account.lower()


async def lock_account(session: AsyncSession, account: str) -> User:
    """Lock the one user whose id or email is `account`."""
    result = await session.scalars(
        select(User)
        .where(build_account_condition(account.strip()), User.deletion_requested_at.is_(None))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    users = result.all()
    if not users:
        raise RoleChangeError(f"No user has the id or email {account!r}. They must sign in first.")
    if len(users) > 1:
        candidates = ", ".join(f"{user.id} ({user.auth_provider})" for user in users)
        raise RoleChangeError(f"{len(users)} users have this email. Pass one id: {candidates}.")
    return users[0]


async def grant_moderator_role(session: AsyncSession, account: str) -> User:
    user = await lock_account(session, account)
    if user.role == UserRole.ORGANIZER:
        raise RoleChangeError(
            f"User {user.id} is an organizer, who could approve their own events."
        )
    if user.suspended_at is not None:
        raise RoleChangeError(f"User {user.id} is suspended.")
    user.role = UserRole.MODERATOR
    return user


async def revoke_moderator_role(session: AsyncSession, account: str) -> User:
    user = await lock_account(session, account)
    if user.role != UserRole.MODERATOR:
        raise RoleChangeError(f"User {user.id} has the role {user.role}, not moderator.")
    user.role = UserRole.PARTICIPANT
    return user


async def list_moderators(session: AsyncSession) -> list[User]:
    users = await session.scalars(
        select(User)
        .where(User.role == UserRole.MODERATOR, User.deletion_requested_at.is_(None))
        .order_by(User.display_name)
    )
    return list(users)
