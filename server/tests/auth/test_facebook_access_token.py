import hmac
import logging

import httpx
import pytest

from dev.identity_provider import CLIENT_ID
from hereabouts.auth.providers import facebook

ACCESS_TOKEN = "graph-access-token"
TOKEN_INFO = {
    "is_valid": True,
    "app_id": CLIENT_ID,
    "type": "USER",
    "expires_at": 4_000_000_000,
    "user_id": "subject-1",
}


@pytest.fixture
def post_access_token(client, provider_mock):
    async def post(**token_info):
        provider_mock.responses = {
            facebook.DEBUG_TOKEN_URL: httpx.Response(200, json={"data": TOKEN_INFO | token_info}),
            facebook.PROFILE_URL: httpx.Response(200, json={"id": "subject-1", "name": "Zoë"}),
        } | provider_mock.responses
        return await client.post("/auth/facebook", json={"accessToken": ACCESS_TOKEN})

    return post


async def test_access_token_signs_in_without_email(post_access_token):
    user = (await post_access_token()).json()["user"]

    assert (user["displayName"], user["email"]) == ("Zoë", None)


async def test_both_credential_types_reach_the_same_account(post_access_token, sign_in):
    await sign_in("facebook")

    assert (await post_access_token()).json()["isNewUser"] is False


async def test_profile_request_carries_the_app_secret_proof(post_access_token, provider_mock):
    await post_access_token()

    expected = hmac.digest(b"local-secret", ACCESS_TOKEN.encode(), "sha256").hex()
    assert provider_mock.requests[-1].url.params["appsecret_proof"] == expected


async def test_graph_urls_are_not_logged(post_access_token, caplog):
    with caplog.at_level(logging.INFO):
        await post_access_token()

    assert ACCESS_TOKEN not in caplog.text


@pytest.mark.parametrize(
    "token_info",
    [
        {"is_valid": False},
        {"app_id": "another-app"},
        {"type": "PAGE"},
        {"expires_at": 1_600_000_000},
        {"user_id": None},
    ],
    ids=str,
)
async def test_unusable_access_token_is_refused(post_access_token, token_info):
    assert (await post_access_token(**token_info)).status_code == 401


@pytest.mark.parametrize(("graph_status", "expected"), [(400, 401), (500, 503)])
async def test_graph_error_status(post_access_token, provider_mock, graph_status, expected):
    provider_mock.responses[facebook.DEBUG_TOKEN_URL] = httpx.Response(graph_status, json={})

    assert (await post_access_token()).status_code == expected
