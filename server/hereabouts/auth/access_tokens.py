from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from jose import JOSEError, jwt

from hereabouts.core.errors import UnauthorizedError
from hereabouts.core.settings import Settings
from hereabouts.core.time import get_current_time

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    family_id: UUID


def create_access_token(settings: Settings, user_id: UUID, family_id: UUID) -> str:
    claims = {
        "sub": str(user_id),
        "sid": str(family_id),
        "exp": get_current_time() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    try:
        claims = jwt.decode(
            token,
            settings.secret_key.get_secret_value(),
            algorithms=[ALGORITHM],
            options={"require_exp": True, "require_sub": True},
        )
    except JOSEError as error:
        raise UnauthorizedError from error
    return AccessClaims(user_id=UUID(claims["sub"]), family_id=UUID(claims["sid"]))
