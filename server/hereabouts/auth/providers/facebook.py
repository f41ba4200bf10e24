import hashlib
import hmac
from dataclasses import dataclass, field
from typing import Any

from hereabouts.auth.errors import InvalidCredentialError
from hereabouts.auth.providers.http import ProviderClient, parse_json_object
from hereabouts.auth.providers.identity import VerifiedIdentity
from hereabouts.auth.providers.oidc import verify_oidc_token
from hereabouts.auth.providers.signing_keys import SigningKeyCache, index_jwks
from hereabouts.auth.schemas import ProviderCredential
from hereabouts.core.time import get_current_time

ISSUERS = ("https://www.facebook.com", "https://facebook.com")
JWKS_URL = "https://limited.facebook.com/.well-known/oauth/openid/jwks/"
DEBUG_TOKEN_URL = "https://graph.facebook.com/debug_token"
PROFILE_URL = "https://graph.facebook.com/me"


@dataclass(frozen=True)
class FacebookConfig:
    app_id: str
    app_secret: str = field(repr=False)


class FacebookProvider:
    """Accepts a Limited Login identity token (iOS) or a Graph API access token (Android)."""

    def __init__(self, config: FacebookConfig, client: ProviderClient) -> None:
        self._config = config
        self._client = client
        self._keys = SigningKeyCache(client, JWKS_URL, index_jwks)

    async def verify_credential(self, credential: ProviderCredential) -> VerifiedIdentity:
        if credential.access_token is not None:
            return await self._verify_access_token(credential.access_token)
        if credential.identity_token is None or credential.nonce is None:
            raise InvalidCredentialError
        claims = await verify_oidc_token(
            credential.identity_token,
            self._keys,
            issuers=ISSUERS,
            audiences=[self._config.app_id],
            nonce=credential.nonce,
        )
        return VerifiedIdentity(claims["sub"], claims.get("name"), claims.get("email"))

    async def _verify_access_token(self, access_token: str) -> VerifiedIdentity:
        app_token = f"{self._config.app_id}|{self._config.app_secret}"
        inspection = await self._read_graph_object(
            DEBUG_TOKEN_URL, {"input_token": access_token, "access_token": app_token}
        )
        token_info = inspection.get("data", {})
        if not self._is_valid_user_token(token_info):
            raise InvalidCredentialError

        proof = hmac.new(self._config.app_secret.encode(), access_token.encode(), hashlib.sha256)
        profile = await self._read_graph_object(
            PROFILE_URL,
            {
                "fields": "id,name,email",
                "access_token": access_token,
                "appsecret_proof": proof.hexdigest(),
            },
        )
        return VerifiedIdentity(token_info["user_id"], profile.get("name"), profile.get("email"))

    def _is_valid_user_token(self, token_info: dict[str, Any]) -> bool:
        return (
            token_info.get("is_valid") is True
            and token_info.get("app_id") == self._config.app_id
            and token_info.get("type") == "USER"
            and token_info.get("expires_at", 0) > get_current_time().timestamp()
            and bool(token_info.get("user_id"))
        )

    async def _read_graph_object(self, url: str, params: dict[str, str]) -> dict[str, Any]:
        response = await self._client.get(url, params)
        if not response.is_success:
            raise InvalidCredentialError
        return parse_json_object(response)
