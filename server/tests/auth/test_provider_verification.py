import asyncio
import time
from datetime import timedelta

import httpx
import pytest
from jose import jwt

from dev.identity_provider import CLIENT_ID, LocalIdentityProvider, build_claims
from hereabouts.auth.providers import google
from hereabouts.auth.providers.registry import IdentityProviders, create_identity_providers
from hereabouts.core.time import get_current_time
from tests.support.provider_mock import NONCE

for_each_provider = pytest.mark.parametrize("provider", ["google", "apple", "facebook"])


def assert_error(response, status_code, code):
    assert (response.status_code, response.json()["code"]) == (status_code, code)


@for_each_provider
async def test_valid_token_is_accepted(sign_in, provider):
    response = await sign_in(provider, at_hash="present-in-real-tokens")

    assert response.json()["user"]["authProvider"] == provider


@pytest.mark.parametrize(
    ("provider", "issuer"),
    [("google", "accounts.google.com"), ("facebook", "https://facebook.com")],
)
async def test_alternative_issuer_is_accepted(sign_in, provider, issuer):
    assert (await sign_in(provider, iss=issuer)).status_code == 200


@for_each_provider
@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "another-app"},
        {"aud": CLIENT_ID[:5]},
        {"aud": None},
        {"iss": "https://issuer.example"},
        {"iss": None},
        {"exp": 1_600_000_000},
        {"exp": None},
        {"sub": None},
    ],
    ids=str,
)
async def test_invalid_claim_is_refused(sign_in, provider, claims):
    assert_error(await sign_in(provider, **claims), 401, "invalid_credential")


@for_each_provider
async def test_small_clock_skew_is_tolerated(sign_in, provider):
    assert (await sign_in(provider, iat=int(time.time()) + 30)).status_code == 200


@pytest.mark.parametrize("provider", ["apple", "facebook"])
@pytest.mark.parametrize("nonce", ["another-nonce", None])
async def test_nonce_must_match(sign_in, provider, nonce):
    assert_error(await sign_in(provider, {"nonce": nonce}), 401, "invalid_credential")


async def test_apple_nonce_claim_must_be_hashed(sign_in):
    assert_error(await sign_in("apple", nonce=NONCE), 401, "invalid_credential")


@for_each_provider
async def test_token_signed_by_another_key_is_refused(sign_in, provider_mock, provider):
    other_issuer = LocalIdentityProvider()
    other_issuer.key_id = provider_mock.issuer.key_id
    token = other_issuer.sign_claims(build_claims(provider, "subject-1", NONCE))

    assert_error(await sign_in(provider, {"identityToken": token}), 401, "invalid_credential")


@for_each_provider
async def test_token_with_symmetric_algorithm_is_refused(sign_in, provider_mock, provider):
    claims = build_claims(provider, "subject-1", NONCE)
    token = jwt.encode(claims, "secret", "HS256", {"kid": provider_mock.issuer.key_id})

    assert_error(await sign_in(provider, {"identityToken": token}), 401, "invalid_credential")


@for_each_provider
@pytest.mark.parametrize("token", [None, "not-a-token", "a.b.c", "é.é.é"])
async def test_malformed_token_is_refused(sign_in, provider, token):
    assert_error(await sign_in(provider, {"identityToken": token}), 401, "invalid_credential")


@for_each_provider
async def test_unreachable_provider_is_503_until_it_recovers(sign_in, provider_mock, provider):
    provider_mock.is_reachable = False
    assert_error(await sign_in(provider), 503, "provider_unavailable")

    provider_mock.is_reachable = True
    assert (await sign_in(provider)).status_code == 200


@pytest.mark.parametrize("status_code", [200, 404, 429, 500])
async def test_unusable_key_response_is_503(sign_in, provider_mock, status_code):
    provider_mock.responses[google.CERTIFICATES_URL] = httpx.Response(status_code, text="<html>")

    assert_error(await sign_in(), 503, "provider_unavailable")


async def test_concurrent_sign_ins_download_the_keys_once(sign_in, provider_mock):
    await asyncio.gather(*(sign_in(sub=f"subject-{index}") for index in range(5)))

    assert len(provider_mock.requests) == 1


async def test_keys_are_cached_for_max_age(sign_in, provider_mock, time_machine):
    response = provider_mock.issuer.serve_keys(httpx.Request("GET", google.CERTIFICATES_URL))
    response.headers["Cache-Control"] = "public, max-age=600"
    provider_mock.responses[google.CERTIFICATES_URL] = response
    download_counts = []

    for elapsed_seconds in (0, 590, 20):
        time_machine.move_to(get_current_time() + timedelta(seconds=elapsed_seconds))
        await sign_in()
        download_counts.append(len(provider_mock.requests))

    assert download_counts == [1, 1, 2]


async def test_unknown_key_id_refreshes_the_keys_once_a_minute(
    sign_in, provider_mock, time_machine
):
    await sign_in()
    provider_mock.issuer = LocalIdentityProvider()
    assert (await sign_in()).status_code == 401

    time_machine.move_to(get_current_time() + timedelta(seconds=61))

    assert (await sign_in()).status_code == 200
    assert len(provider_mock.requests) == 2


async def test_unconfigured_provider_is_503(app, sign_in):
    app.state.identity_providers = IdentityProviders()

    assert_error(await sign_in(), 503, "provider_not_configured")


@pytest.mark.parametrize(
    ("setting", "missing_name"),
    [("apple_bundle_id", "APPLE_PRIVATE_KEY"), ("facebook_app_id", "FACEBOOK_APP_SECRET")],
)
def test_incomplete_provider_settings_name_the_missing_variable(settings, setting, missing_name):
    with pytest.raises(ValueError, match=missing_name):
        create_identity_providers(settings.model_copy(update={setting: "value"}))
