import hashlib
from dataclasses import dataclass, field
from datetime import timedelta

import structlog
from jose import jwt

from hereabouts.auth.errors import InvalidCredentialError, ProviderUnavailableError
from hereabouts.auth.providers.http import ProviderClient, parse_json_object
from hereabouts.auth.providers.identity import AppleGrant, VerifiedIdentity
from hereabouts.auth.providers.oidc import get_verified_email, verify_oidc_token
from hereabouts.auth.providers.signing_keys import SigningKeyCache, index_jwks
from hereabouts.auth.schemas import ProviderCredential
from hereabouts.core.time import get_current_time

ISSUER = "https://appleid.apple.com"
JWKS_URL = f"{ISSUER}/auth/keys"
TOKEN_URL = f"{ISSUER}/auth/token"
REVOCATION_URL = f"{ISSUER}/auth/revoke"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)

logger = structlog.stdlib.get_logger()


@dataclass(frozen=True)
class AppleConfig:
    """`bundle_id` is the client ID on iOS; `services_id` and `redirect_uri` serve Android."""

    bundle_id: str
    team_id: str
    key_id: str
    private_key: str = field(repr=False)
    services_id: str | None = None
    redirect_uri: str | None = None


class AppleProvider:
    def __init__(self, config: AppleConfig, client: ProviderClient) -> None:
        self._config = config
        self._client = client
        self._keys = SigningKeyCache(client, JWKS_URL, index_jwks)

    async def verify_credential(self, credential: ProviderCredential) -> VerifiedIdentity:
        if credential.identity_token is None or credential.nonce is None:
            raise InvalidCredentialError
        claims = await verify_oidc_token(
            credential.identity_token,
            self._keys,
            issuers=[ISSUER],
            audiences=list(filter(None, [self._config.bundle_id, self._config.services_id])),
            nonce=hashlib.sha256(credential.nonce.encode()).hexdigest(),
        )
        grant = None
        if credential.authorization_code is not None:
            grant = await self._exchange_code(credential.authorization_code, claims["aud"])
        # Apple gives the name to the device on first authorization, never in the token.
        return VerifiedIdentity(
            claims["sub"], credential.display_name, get_verified_email(claims), grant
        )

    async def revoke_grant(self, grant: AppleGrant) -> None:
        """Revoke `grant`, or raise `ProviderUnavailableError` so that the caller can retry."""
        response = await self._client.post_form(
            REVOCATION_URL,
            self._build_client_fields(grant.client_id)
            | {"token": grant.refresh_token, "token_type_hint": "refresh_token"},
        )
        if not response.is_success:
            raise ProviderUnavailableError

    async def _exchange_code(self, code: str, client_id: str) -> AppleGrant | None:
        """Return None on failure: only account deletion needs the grant, so sign-in continues."""
        fields = {"grant_type": "authorization_code", "code": code}
        if client_id == self._config.services_id and self._config.redirect_uri:
            fields["redirect_uri"] = self._config.redirect_uri
        try:
            response = await self._client.post_form(
                TOKEN_URL, self._build_client_fields(client_id) | fields
            )
            refresh_token = parse_json_object(response).get("refresh_token")
        except ProviderUnavailableError:
            refresh_token = None
        if refresh_token is None:
            logger.warning("apple_code_exchange_failed", client_id=client_id)
            return None
        return AppleGrant(refresh_token, client_id)

    def _build_client_fields(self, client_id: str) -> dict[str, str]:
        now = get_current_time()
        client_secret = jwt.encode(
            {
                "iss": self._config.team_id,
                "sub": client_id,
                "aud": ISSUER,
                "iat": now,
                "exp": now + CLIENT_SECRET_LIFETIME,
            },
            self._config.private_key,
            algorithm="ES256",
            headers={"kid": self._config.key_id},
        )
        return {"client_id": client_id, "client_secret": client_secret}
