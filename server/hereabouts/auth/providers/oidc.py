from collections.abc import Collection
from typing import Any

from jose import jwt
from jose.exceptions import JOSEError

from hereabouts.auth.errors import InvalidCredentialError
from hereabouts.auth.providers.identity import CLOCK_SKEW_SECONDS
from hereabouts.auth.providers.signing_keys import SIGNING_ALGORITHM, SigningKeyCache


async def verify_oidc_token(
    token: str,
    keys: SigningKeyCache,
    *,
    issuers: Collection[str],
    audiences: Collection[str],
    nonce: str,
) -> dict[str, Any]:
    """Check signature, issuer, audience, expiry and nonce, and return the claims."""
    key = await keys.get_token_key(token)
    try:
        claims: dict[str, Any] = jwt.decode(
            token,
            key,
            algorithms=[SIGNING_ALGORITHM],
            issuer=tuple(issuers),
            options={
                "require_exp": True,
                "require_iss": True,
                "require_sub": True,
                # python-jose takes a single audience and accepts a token that has none.
                "verify_aud": False,
                "verify_at_hash": False,
                "leeway": CLOCK_SKEW_SECONDS,
            },
        )
    except JOSEError as error:
        raise InvalidCredentialError from error
    if claims.get("aud") not in audiences or claims.get("nonce") != nonce:
        raise InvalidCredentialError
    return claims


def get_verified_email(claims: dict[str, Any]) -> str | None:
    # Apple sends `email_verified` as a boolean or as a string.
    return claims.get("email") if claims.get("email_verified") in (True, "true") else None
