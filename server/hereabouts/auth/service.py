"""Maps a verified provider identity to a user."""

import hashlib
from uuid import uuid4

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.auth.errors import AccountSuspendedError
from hereabouts.auth.providers.identity import VerifiedIdentity
from hereabouts.core.schemas import collapse_whitespace, get_time_zone_names
from hereabouts.users.models import AuthProvider, User
from hereabouts.users.schemas import MAX_DISPLAY_NAME_LENGTH

DEFAULT_DISPLAY_NAME = "New member"


def hash_subject(provider: AuthProvider, subject: str) -> str:
    return hashlib.sha256(f"{provider}:{subject}".encode()).hexdigest()


async def sign_in_user(
    session: AsyncSession, provider: AuthProvider, identity: VerifiedIdentity, time_zone: str | None
) -> tuple[User, bool]:
    """Return the user with this identity, and whether this call created it."""
    if await has_suspended_deleted_account(session, provider, identity.subject):
        raise AccountSuspendedError

    new_user_id = uuid4()
    display_name = collapse_whitespace(identity.display_name or "")[:MAX_DISPLAY_NAME_LENGTH]
    result = await session.scalars(
        insert(User)
        .values(
            id=new_user_id,
            auth_provider=provider,
            subject=identity.subject,
            display_name=display_name.strip() or DEFAULT_DISPLAY_NAME,
        )
        # The update changes nothing; unlike DO NOTHING, it locks and returns the existing row.
        .on_conflict_do_update(
            index_elements=[User.auth_provider, User.subject], set_={User.email: User.email}
        )
        .returning(User)
    )
    user = result.one()
    if user.suspended_at is not None:
        raise AccountSuspendedError

    user.email = identity.email or user.email
    if time_zone is not None and time_zone in get_time_zone_names():
        user.time_zone = time_zone
    if identity.apple_grant is not None:
        user.apple_refresh_token = identity.apple_grant.refresh_token
        user.apple_client_id = identity.apple_grant.client_id
    return user, user.id == new_user_id


async def has_suspended_deleted_account(
    session: AsyncSession, provider: AuthProvider, subject: str
) -> bool:
    condition = exists().where(
        User.subject_hash == hash_subject(provider, subject), User.suspended_at.is_not(None)
    )
    return bool(await session.scalar(select(condition)))
