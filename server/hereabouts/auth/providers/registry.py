from dataclasses import dataclass

from hereabouts.auth.errors import ProviderNotConfiguredError
from hereabouts.auth.providers.apple import AppleConfig, AppleProvider
from hereabouts.auth.providers.facebook import FacebookConfig, FacebookProvider
from hereabouts.auth.providers.google import GoogleConfig, GoogleProvider
from hereabouts.auth.providers.http import ProviderClient
from hereabouts.auth.providers.identity import VerifiedIdentity
from hereabouts.auth.schemas import ProviderCredential
from hereabouts.core.settings import Settings
from hereabouts.users.models import AuthProvider


@dataclass(frozen=True)
class IdentityProviders:
    """The credential verifiers. A provider that the operator has not configured is None."""

    google: GoogleProvider | None = None
    apple: AppleProvider | None = None
    facebook: FacebookProvider | None = None

    async def verify_credential(
        self, provider: AuthProvider, credential: ProviderCredential
    ) -> VerifiedIdentity:
        verifier = {
            AuthProvider.GOOGLE: self.google,
            AuthProvider.APPLE: self.apple,
            AuthProvider.FACEBOOK: self.facebook,
        }[provider]
        if verifier is None:
            raise ProviderNotConfiguredError
        return await verifier.verify_credential(credential)


def create_identity_providers(settings: Settings) -> IdentityProviders:
    client = ProviderClient()
    google = apple = facebook = None
    if settings.google_client_ids:
        google = GoogleProvider(GoogleConfig(settings.google_client_ids), client)
    if settings.apple_bundle_id:
        apple = AppleProvider(build_apple_config(settings, settings.apple_bundle_id), client)
    if settings.facebook_app_id:
        if settings.facebook_app_secret is None:
            raise ValueError("FACEBOOK_APP_ID requires FACEBOOK_APP_SECRET")
        app_secret = settings.facebook_app_secret.get_secret_value()
        facebook = FacebookProvider(FacebookConfig(settings.facebook_app_id, app_secret), client)
    return IdentityProviders(google, apple, facebook)


def build_apple_config(settings: Settings, bundle_id: str) -> AppleConfig:
    if not (settings.apple_team_id and settings.apple_key_id and settings.apple_private_key):
        raise ValueError(
            "APPLE_BUNDLE_ID requires APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY"
        )
    return AppleConfig(
        bundle_id=bundle_id,
        team_id=settings.apple_team_id,
        key_id=settings.apple_key_id,
        private_key=settings.apple_private_key.get_secret_value(),
        services_id=settings.apple_services_id,
        redirect_uri=settings.apple_redirect_uri,
    )
