import pytest

from tests.support.provider_mock import ProviderMock


@pytest.fixture
def provider_mock(app):
    mock = ProviderMock()
    original_providers = app.state.identity_providers
    app.state.identity_providers = mock.providers
    yield mock
    app.state.identity_providers = original_providers


@pytest.fixture
def sign_in(client, provider_mock):
    """Post a signed credential to `/auth/{provider}` and return the response."""

    async def post_credential(provider="google", body=None, **claim_overrides):
        credential = provider_mock.build_credential(provider, **claim_overrides)
        return await client.post(f"/auth/{provider}", json=credential | (body or {}))

    return post_credential
