"""Refresh tokens rotate on every use.

A token stays valid until a successor is used, because a phone can be suspended before it stores
the response. Using a token after that indicates theft, and revokes its family.
"""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.auth.access_tokens import create_access_token
from hereabouts.auth.models import RefreshToken, TokenFamily
from hereabouts.auth.push_tokens import update_user_push_tokens
from hereabouts.auth.schemas import TokenPair
from hereabouts.core.settings import Settings
from hereabouts.core.time import get_current_time
from hereabouts.users.models import User
from hereabouts.users.service import lock_user

REFRESH_TOKEN_LIFETIME = timedelta(days=90)


async def start_token_family(session: AsyncSession, settings: Settings, user: User) -> TokenPair:
    family = TokenFamily(user_id=user.id)
    session.add(family)
    await session.flush()
    return issue_tokens(session, settings, family, parent_id=None)


async def rotate_refresh_token(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> TokenPair | None:
    """Return None when `refresh_token` is refused. The caller commits in both cases."""
    row = await lock_token_family(session, refresh_token)
    if row is None:
        return None
    token, family, user = row
    now = get_current_time()
    if token.expires_at <= now or not user.is_active:
        return None
    if await is_superseded(session, token):
        family.revoked_at = now
        return None

    token.used_at = now
    return issue_tokens(session, settings, family, parent_id=token.id)


async def revoke_token_family(session: AsyncSession, refresh_token: str) -> None:
    """Sign out the device that holds `refresh_token`. An unknown token changes nothing."""
    family = await session.scalar(
        select(TokenFamily)
        .join(RefreshToken)
        .where(RefreshToken.token_hash == hash_token(refresh_token))
        .where(TokenFamily.revoked_at.is_(None))
    )
    if family is not None:
        # The user is locked before the family, as in account deletion.
        await lock_user(session, family.user_id)
        family.revoked_at = get_current_time()
        await update_user_push_tokens(session, [family.user_id])


async def revoke_user_tokens(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(
        update(TokenFamily)
        .where(TokenFamily.user_id == user_id, TokenFamily.revoked_at.is_(None))
        .values(revoked_at=get_current_time())
    )


def hash_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()


def issue_tokens(
    session: AsyncSession, settings: Settings, family: TokenFamily, parent_id: UUID | None
) -> TokenPair:
    refresh_token = secrets.token_urlsafe(32)
    session.add(
        RefreshToken(
            family_id=family.id,
            parent_id=parent_id,
            token_hash=hash_token(refresh_token),
            expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME,
        )
    )
    access_token = create_access_token(settings, family.user_id, family.id)
    return TokenPair(access_token=access_token, refresh_token=refresh_token)


async def lock_token_family(
    session: AsyncSession, refresh_token: str
) -> tuple[RefreshToken, TokenFamily, User] | None:
    result = await session.execute(
        select(RefreshToken, TokenFamily, User)
        .join(TokenFamily, TokenFamily.id == RefreshToken.family_id)
        .join(User, User.id == TokenFamily.user_id)
        .where(RefreshToken.token_hash == hash_token(refresh_token))
        .where(TokenFamily.revoked_at.is_(None))
        .with_for_update(key_share=True, of=TokenFamily)
    )
    row = result.one_or_none()
    return None if row is None else (row.RefreshToken, row.TokenFamily, row.User)


async def is_superseded(session: AsyncSession, token: RefreshToken) -> bool:
    """Report whether a successor of `token`, or another successor of its parent, was used."""
    condition = exists().where(
        RefreshToken.parent_id.in_([token.id, token.parent_id]),
        RefreshToken.id != token.id,
        RefreshToken.used_at.is_not(None),
    )
    return bool(await session.scalar(select(condition)))
