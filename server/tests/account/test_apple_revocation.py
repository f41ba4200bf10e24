from dataclasses import replace
from urllib.parse import parse_qsl

import httpx
import pytest
from jose import jwk, jwt

from dev.identity_provider import CLIENT_ID
from hereabouts.account.tasks import revoke_apple_grants
from hereabouts.auth.providers import apple, registry


@pytest.fixture(autouse=True)
def mock_apple_endpoints(provider_mock, monkeypatch):
    monkeypatch.setattr(registry, "create_identity_providers", lambda _: provider_mock.providers)
    provider_mock.responses = {
        apple.TOKEN_URL: httpx.Response(200, json={"refresh_token": "apple-refresh-token"}),
        apple.REVOCATION_URL: httpx.Response(200),
    }


@pytest.fixture
async def deleted_apple_user(call_api, create_user, sign_in):
    user = await create_user(auth_provider="apple", subject="subject-1")
    await sign_in("apple", {"authorizationCode": "apple-code"})
    await call_api(user, "POST /me/deletion-request")


def list_forms(provider_mock, url):
    requests = [request for request in provider_mock.requests if request.url == url]
    return [dict(parse_qsl(request.content.decode())) for request in requests]


async def test_code_exchange_carries_a_signed_client_secret(sign_in, provider_mock):
    config = provider_mock.issuer.apple_config

    await sign_in("apple", {"authorizationCode": "apple-code"})

    [form] = list_forms(provider_mock, apple.TOKEN_URL)
    public_key = jwk.construct(config.private_key, "ES256").public_key()
    claims = jwt.decode(form["client_secret"], public_key, ["ES256"], audience=apple.ISSUER)
    assert (form["grant_type"], form["code"]) == ("authorization_code", "apple-code")
    assert (claims["iss"], claims["sub"]) == (config.team_id, CLIENT_ID)
    assert jwt.get_unverified_header(form["client_secret"])["kid"] == config.key_id


async def test_android_exchange_uses_the_services_id_and_redirect_uri(app, sign_in, provider_mock):
    android_fields = {"services_id": "services-id", "redirect_uri": "https://hereabouts.test/apple"}
    issuer = provider_mock.issuer
    issuer.apple_config = replace(issuer.apple_config, **android_fields)
    app.state.identity_providers = issuer.create_providers(provider_mock.transport)

    await sign_in("apple", {"authorizationCode": "apple-code"}, aud="services-id")

    [form] = list_forms(provider_mock, apple.TOKEN_URL)
    assert (form["client_id"], form["redirect_uri"]) == tuple(android_fields.values())


@pytest.mark.parametrize("status_code", [400, 500])
async def test_failed_code_exchange_does_not_block_sign_in(sign_in, provider_mock, status_code):
    provider_mock.responses[apple.TOKEN_URL] = httpx.Response(status_code, json={"error": "x"})

    assert (await sign_in("apple", {"authorizationCode": "apple-code"})).status_code == 200


async def test_grant_is_revoked_once(deleted_apple_user, provider_mock, run_job):
    await run_job(revoke_apple_grants)
    await run_job(revoke_apple_grants)

    [form] = list_forms(provider_mock, apple.REVOCATION_URL)
    assert (form["client_id"], form["token"]) == (CLIENT_ID, "apple-refresh-token")


async def test_revocation_is_retried_after_an_outage(deleted_apple_user, provider_mock, run_job):
    provider_mock.is_reachable = False
    await run_job(revoke_apple_grants)
    provider_mock.is_reachable = True

    await run_job(revoke_apple_grants)

    assert len(list_forms(provider_mock, apple.REVOCATION_URL)) == 2


async def test_active_users_grant_is_not_revoked(sign_in, provider_mock, run_job):
    await sign_in("apple", {"authorizationCode": "apple-code"})

    await run_job(revoke_apple_grants)

    assert list_forms(provider_mock, apple.REVOCATION_URL) == []
