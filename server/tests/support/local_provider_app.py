from dev.identity_provider import LocalIdentityProvider
from hereabouts.main import create_app


def create_local_provider_app():
    """Create the API with sign-in verifiers that make no network request."""
    return create_app(identity_providers=LocalIdentityProvider().identity_providers)
