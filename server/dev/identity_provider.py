"""A local stand-in for Google, Apple and Facebook.

It signs identity tokens with a key generated at start-up and serves the public key in process,
so the production verifiers check its tokens without any network request.
"""

import hashlib
import secrets
from datetime import timedelta
from typing import Any

import httpx
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from fastapi import APIRouter
from jose import jwk, jwt

from hereabouts.auth.providers import apple, facebook, google
from hereabouts.auth.providers.http import ProviderClient
from hereabouts.auth.providers.registry import IdentityProviders
from hereabouts.auth.providers.signing_keys import SIGNING_ALGORITHM
from hereabouts.auth.schemas import ProviderCredential
from hereabouts.core.schemas import Schema
from hereabouts.core.time import get_current_time
from hereabouts.users.models import AuthProvider

CLIENT_ID = "local-client"
TOKEN_LIFETIME = timedelta(minutes=10)
ISSUERS = {
    AuthProvider.GOOGLE: google.ISSUERS[0],
    AuthProvider.APPLE: apple.ISSUER,
    AuthProvider.FACEBOOK: facebook.ISSUERS[0],
}


class IdentityTokenRequest(Schema):
    provider: AuthProvider
    subject: str
    display_name: str | None = None


class LocalIdentityProvider:
    def __init__(self) -> None:
        self.key_id = secrets.token_hex(8)
        private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self._signing_key = jwk.construct(serialize_key(private_key), SIGNING_ALGORITHM)
        self.apple_config = apple.AppleConfig(
            bundle_id=CLIENT_ID,
            team_id="local-team",
            key_id="local-key",
            private_key=serialize_key(ec.generate_private_key(ec.SECP256R1())),
        )
        self.identity_providers = self.create_providers(httpx.MockTransport(self.serve_keys))
        self.router = APIRouter(include_in_schema=False)
        self.router.add_api_route(
            "/dev/identity-tokens",
            self.issue_credential,
            methods=["POST"],
            response_model_exclude_none=True,
        )

    def create_providers(self, transport: httpx.AsyncBaseTransport) -> IdentityProviders:
        client = ProviderClient(transport)
        return IdentityProviders(
            google.GoogleProvider(google.GoogleConfig([CLIENT_ID]), client),
            apple.AppleProvider(self.apple_config, client),
            facebook.FacebookProvider(facebook.FacebookConfig(CLIENT_ID, "local-secret"), client),
        )

    def serve_keys(self, request: httpx.Request) -> httpx.Response:
        public_key = self._signing_key.public_key()
        if request.url == google.CERTIFICATES_URL:
            return httpx.Response(200, json={self.key_id: public_key.to_pem().decode()})
        if request.url in (apple.JWKS_URL, facebook.JWKS_URL):
            return httpx.Response(200, json={"keys": [public_key.to_dict() | {"kid": self.key_id}]})
        return httpx.Response(404)

    def issue_credential(self, body: IdentityTokenRequest) -> ProviderCredential:
        """Return the request body for `POST /auth/{provider}`."""
        nonce = secrets.token_hex(16)
        claims = build_claims(body.provider, body.subject, nonce)
        if body.provider != AuthProvider.APPLE:
            claims["name"] = body.display_name
        return ProviderCredential(
            identity_token=self.sign_claims(claims), nonce=nonce, display_name=body.display_name
        )

    def sign_claims(self, claims: dict[str, Any]) -> str:
        return jwt.encode(claims, self._signing_key, SIGNING_ALGORITHM, {"kid": self.key_id})


def build_claims(provider: AuthProvider, subject: str, nonce: str) -> dict[str, Any]:
    now = get_current_time()
    is_nonce_hashed = provider == AuthProvider.APPLE
    return {
        "iss": ISSUERS[provider],
        "aud": CLIENT_ID,
        "sub": subject,
        "iat": now,
        "exp": now + TOKEN_LIFETIME,
        "nonce": hashlib.sha256(nonce.encode()).hexdigest() if is_nonce_hashed else nonce,
        "email": f"{subject}@example.com",
        "email_verified": True,
    }


def serialize_key(private_key: rsa.RSAPrivateKey | ec.EllipticCurvePrivateKey) -> str:
    return private_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()
