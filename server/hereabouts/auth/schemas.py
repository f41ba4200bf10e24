from typing import Annotated

from pydantic import Field

from hereabouts.core.schemas import Schema, Text

Token = Annotated[Text, Field(min_length=1, max_length=8192)]


class ProviderCredential(Schema):
    identity_token: Token | None = None
    access_token: Token | None = Field(default=None, description="Facebook on Android only.")
    nonce: Token | None = Field(default=None, description="Apple and Facebook; not hashed.")
    authorization_code: Token | None = Field(default=None, description="Apple only.")
    display_name: Text | None = Field(default=None, description="Apple's first sign-in only.")


class SignInRequest(ProviderCredential):
    time_zone: Text | None = Field(default=None, description="Ignored if it is not an IANA name.")


class RefreshTokenRequest(Schema):
    refresh_token: Token


class TokenPair(Schema):
    access_token: str
    refresh_token: str
