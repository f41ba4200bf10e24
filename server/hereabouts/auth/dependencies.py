"""Route dependencies that identify the caller and check the caller's role and request rate."""

from typing import Annotated, cast

from fastapi import Depends, Request, params
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from hereabouts.auth.access_tokens import AccessClaims, decode_access_token
from hereabouts.auth.models import TokenFamily
from hereabouts.core.dependencies import DatabaseSession, get_settings
from hereabouts.core.errors import ForbiddenError, UnauthorizedError
from hereabouts.core.rate_limits import (
    READ_METHODS,
    WRITE_RATE_LIMIT,
    RateLimit,
    count_address_request,
    count_user_request,
)
from hereabouts.users.models import User, UserRole

# Read on every request, so that sign-out, suspension and deletion apply at once.
SELECT_FAMILY_USER = (
    select(User)
    .join(TokenFamily)
    .where(TokenFamily.id == bindparam("family_id"), TokenFamily.revoked_at.is_(None))
)

bearer_scheme = HTTPBearer(auto_error=False)


async def get_optional_claims(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> AccessClaims | None:
    if credentials is None:
        return None
    return decode_access_token(await get_settings(request), credentials.credentials)


OptionalClaims = Annotated[AccessClaims | None, Depends(get_optional_claims)]


async def get_current_claims(claims: OptionalClaims) -> AccessClaims:
    if claims is None:
        raise UnauthorizedError
    return claims


async def get_optional_user(
    request: Request, session: DatabaseSession, claims: OptionalClaims
) -> User | None:
    """Return None for a guest. An invalid token is a 401 here too, so that the app refreshes it."""
    if claims is None:
        return None
    if request.method not in READ_METHODS:
        await count_user_request(request, WRITE_RATE_LIMIT, claims.user_id)

    user = await session.scalar(SELECT_FAMILY_USER, {"family_id": claims.family_id})
    if user is None or not user.is_active:
        raise UnauthorizedError
    return user


CurrentClaims = Annotated[AccessClaims, Depends(get_current_claims)]
OptionalUser = Annotated[User | None, Depends(get_optional_user)]


async def get_current_user(user: OptionalUser) -> User:
    if user is None:
        raise UnauthorizedError
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_organizer_user(user: CurrentUser) -> User:
    if user.role != UserRole.ORGANIZER:
        raise ForbiddenError("Only organizers can do that.")
    return user


async def get_moderator_user(user: CurrentUser) -> User:
    if user.role != UserRole.MODERATOR:
        raise ForbiddenError("Only moderators can do that.")
    return user


OrganizerUser = Annotated[User, Depends(get_organizer_user)]
ModeratorUser = Annotated[User, Depends(get_moderator_user)]


def limit_rate(limit: RateLimit) -> params.Depends:
    """Build a route dependency that applies `limit` to the signed-in user and their address."""

    async def count_request(request: Request, claims: CurrentClaims) -> None:
        await count_user_request(request, limit, claims.user_id)
        await count_address_request(request, limit)

    return cast(params.Depends, Depends(count_request))
