import asyncio

import pytest

from dev.identity_provider import LocalIdentityProvider
from hereabouts.core.time import get_current_time
from hereabouts.main import create_app


async def test_first_sign_in_creates_a_participant_without_coins(client, sign_in):
    body = (await sign_in(body={"timeZone": "Europe/Berlin"}, name="Zoë Kim")).json()

    response = await client.get("/me", headers={"Authorization": f"Bearer {body['accessToken']}"})

    expected = {
        "role": "participant",
        "displayName": "Zoë Kim",
        "coinBalance": 0,
        "timeZone": "Europe/Berlin",
    }
    assert body["isNewUser"] is True
    assert response.json() == body["user"] == body["user"] | expected


async def test_later_sign_in_keeps_the_name_and_updates_the_email(sign_in):
    first = (await sign_in(name="Chosen name")).json()

    second = (await sign_in(name="Provider name", email="new@example.com")).json()

    assert second["isNewUser"] is False
    assert second["user"] == first["user"] | {"email": "new@example.com"}


async def test_same_subject_and_email_at_another_provider_is_another_user(sign_in):
    await sign_in("google")

    assert (await sign_in("apple")).json()["isNewUser"] is True


async def test_concurrent_first_sign_ins_create_one_user(sign_in):
    bodies = [response.json() for response in await asyncio.gather(*(sign_in() for _ in range(6)))]

    assert len({body["user"]["id"] for body in bodies}) == 1
    assert sum(body["isNewUser"] for body in bodies) == 1


@pytest.mark.parametrize(
    ("email_verified", "is_stored"),
    [(True, True), ("true", True), (False, False), ("false", False)],
)
async def test_only_a_verified_email_is_stored(sign_in, email_verified, is_stored):
    response = await sign_in("apple", email_verified=email_verified)

    assert (response.json()["user"]["email"] is not None) == is_stored


@pytest.mark.parametrize(
    ("name", "expected"),
    [(" Ada \n Okoye ", "Ada Okoye"), ("é" * 80, "é" * 50), (None, "New member")],
)
async def test_apple_name_comes_from_the_request(sign_in, name, expected):
    response = await sign_in("apple", {"displayName": name})

    assert response.json()["user"]["displayName"] == expected


async def test_unknown_device_time_zone_does_not_block_sign_in(sign_in):
    response = await sign_in(body={"timeZone": "GMT+05:45"})

    assert response.json()["user"]["timeZone"] == "UTC"


async def test_suspended_user_is_refused(sign_in, create_user):
    await create_user(subject="subject-1", suspended_at=get_current_time())

    response = await sign_in()

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


@pytest.mark.parametrize("provider", ["google", "apple", "facebook"])
async def test_local_provider_issues_a_verifiable_credential(settings, create_client, provider):
    local_provider = LocalIdentityProvider()
    app = create_app(settings, local_provider.identity_providers)
    app.include_router(local_provider.router)
    identity = {"provider": provider, "subject": "local-user", "displayName": "Zoë"}

    async with create_client(app) as client:
        credential = await client.post("/dev/identity-tokens", json=identity)
        response = await client.post(f"/auth/{provider}", json=credential.json())

    assert response.json()["user"]["displayName"] == "Zoë"


async def test_production_app_issues_no_identity_tokens(client):
    assert (await client.post("/dev/identity-tokens", json={})).status_code == 404
