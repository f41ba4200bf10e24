"""Each token family holds its device's push token. `User.push_token` is the newest of them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.auth.models import TokenFamily
from hereabouts.users.models import User
from hereabouts.users.service import lock_users

NEWEST_PUSH_TOKEN = (
    select(TokenFamily.push_token)
    .where(
        TokenFamily.user_id == User.id,
        TokenFamily.revoked_at.is_(None),
        TokenFamily.push_token.is_not(None),
    )
    .order_by(TokenFamily.created_at.desc())
    .limit(1)
    .scalar_subquery()
)


async def assign_push_token(
    session: AsyncSession, user_id: UUID, family_id: UUID, push_token: str
) -> None:
    """Give the token to this family only: an offline sign-out leaves it on the previous one."""
    has_token = TokenFamily.push_token == push_token
    previous_user_ids = await session.scalars(select(TokenFamily.user_id).where(has_token))
    user_ids = {user_id, *previous_user_ids}
    await lock_users(session, User.id.in_(user_ids))

    await session.execute(update(TokenFamily).where(has_token).values(push_token=None))
    await session.execute(
        update(TokenFamily).where(TokenFamily.id == family_id).values(push_token=push_token)
    )
    await update_user_push_tokens(session, user_ids)


async def update_user_push_tokens(session: AsyncSession, user_ids: Collection[UUID]) -> None:
    """Recompute `push_token` of the locked users."""
    await session.execute(
        update(User).where(User.id.in_(user_ids)).values(push_token=NEWEST_PUSH_TOKEN)
    )
