from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.users.models import User


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Lock the user row until the transaction ends, and return its current values."""
    # `populate_existing` overwrites pending changes, which `get_one` does not flush.
    await session.flush()
    return await session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def lock_users(session: AsyncSession, condition: ColumnElement[bool]) -> dict[UUID, User]:
    """Lock the users that match `condition` in id order, and return them by id."""
    users = await session.scalars(
        select(User)
        .where(condition)
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {user.id: user for user in users}
