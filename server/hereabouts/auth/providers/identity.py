from dataclasses import dataclass

CLOCK_SKEW_SECONDS = 60


@dataclass(frozen=True)
class AppleGrant:
    """An Apple refresh token and the client ID that can revoke it."""

    refresh_token: str
    client_id: str


@dataclass(frozen=True)
class VerifiedIdentity:
    """The result of a credential check. `email` is set only when the provider verified it."""

    subject: str
    display_name: str | None = None
    email: str | None = None
    apple_grant: AppleGrant | None = None
