import pytest

from hereabouts.auth.providers.registry import IdentityProviders
from hereabouts.main import create_app

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


@pytest.fixture
def configured_client(create_client, settings):
    values = {
        "apple_team_id": "TEAM123456",
        "apple_bundle_id": "app.hereabouts",
        "android_certificate_fingerprints": ["AB:CD"],
    }
    return create_client(create_app(settings.model_copy(update=values), IdentityProviders()))


async def test_apple_file_claims_event_and_organizer_links(configured_client):
    response = await configured_client.get(APPLE_PATH)

    assert response.json()["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.app.hereabouts"], "components": [{"/": "/e/*"}, {"/": "/o/*"}]}
    ]


async def test_android_file_names_the_package_and_certificate(configured_client):
    response = await configured_client.get(ANDROID_PATH)

    assert response.json()[0]["target"] == {
        "namespace": "android_app",
        "package_name": "app.hereabouts",
        "sha256_cert_fingerprints": ["AB:CD"],
    }


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
async def test_file_is_absent_without_its_settings(client, path):
    assert (await client.get(path)).status_code == 404
