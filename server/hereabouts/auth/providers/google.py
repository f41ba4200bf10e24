from dataclasses import dataclass

from google.auth import jwt

from hereabouts.auth.errors import InvalidCredentialError
from hereabouts.auth.providers.http import ProviderClient
from hereabouts.auth.providers.identity import CLOCK_SKEW_SECONDS, VerifiedIdentity
from hereabouts.auth.providers.oidc import get_verified_email
from hereabouts.auth.providers.signing_keys import SigningKeyCache
from hereabouts.auth.schemas import ProviderCredential

CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v1/certs"
ISSUERS = ("https://accounts.google.com", "accounts.google.com")


@dataclass(frozen=True)
class GoogleConfig:
    client_ids: list[str]


class GoogleProvider:
    def __init__(self, config: GoogleConfig, client: ProviderClient) -> None:
        self._config = config
        self._certificates = SigningKeyCache(client, CERTIFICATES_URL, parse_keys=dict)

    async def verify_credential(self, credential: ProviderCredential) -> VerifiedIdentity:
        if credential.identity_token is None:
            raise InvalidCredentialError
        certificate = await self._certificates.get_token_key(credential.identity_token)
        try:
            claims = jwt.decode(  # type: ignore[no-untyped-call]
                credential.identity_token,
                certs=certificate,
                audience=self._config.client_ids,
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except ValueError:
            # The cause is dropped because google-auth messages can contain the token.
            raise InvalidCredentialError from None
        if claims.get("iss") not in ISSUERS or not claims.get("sub"):
            raise InvalidCredentialError
        return VerifiedIdentity(claims["sub"], claims.get("name"), get_verified_email(claims))
