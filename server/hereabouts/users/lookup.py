"""Finds the user whom an operator names on the command line."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.users.models import User


class AccountError(Exception):
    """The named account is unknown, ambiguous, or unsuitable for the operation."""


def build_account_condition(account: str) -> ColumnElement[bool]:
    try:
        return User.id == UUID(account)
    except ValueError:
        return func.lower(User.email) == account.lower()


async def find_user_id(session: AsyncSession, account: str) -> UUID:
    """Return the id of the one user whose id or email is `account`."""
    result = await session.scalars(
        select(User).where(
            build_account_condition(account.strip()), User.deletion_requested_at.is_(None)
        )
    )
    users = result.all()
    if not users:
        raise AccountError(f"No user has the id or email {account!r}.")
    if len(users) > 1:
        candidates = ", ".join(f"{user.id} ({user.auth_provider})" for user in users)
        raise AccountError(f"{len(users)} users have this email. Pass one id: {candidates}.")
    return users[0].id
