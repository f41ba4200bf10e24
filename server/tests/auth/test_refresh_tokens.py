import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from hereabouts.auth.models import RefreshToken, TokenFamily
from hereabouts.auth.tasks import delete_expired_tokens
from hereabouts.core.time import get_current_time
from hereabouts.users.models import User


@pytest.fixture
async def tokens(sign_in):
    return (await sign_in()).json()


async def post_refresh(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def rotate_tokens(client, tokens):
    response = await post_refresh(client, tokens)
    assert response.status_code == 200
    return response.json()


async def post_sign_out(client, tokens):
    return await client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})


def build_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}


async def is_signed_in(client, tokens):
    return (await client.get("/me", headers=build_headers(tokens))).is_success


async def test_refresh_replaces_an_expired_access_token(client, tokens, time_machine):
    time_machine.move_to(get_current_time() + timedelta(minutes=16))
    assert not await is_signed_in(client, tokens)

    successor = await rotate_tokens(client, tokens)

    assert successor["refreshToken"] != tokens["refreshToken"]
    assert await is_signed_in(client, successor)


async def test_token_works_again_while_its_successor_is_unused(client, tokens):
    await rotate_tokens(client, tokens)

    retried = await rotate_tokens(client, tokens)

    assert await is_signed_in(client, await rotate_tokens(client, retried))


async def test_reuse_after_the_successor_was_used_revokes_the_family(client, tokens):
    latest = await rotate_tokens(client, await rotate_tokens(client, tokens))

    assert (await post_refresh(client, tokens)).status_code == 401
    assert (await post_refresh(client, latest)).status_code == 401
    assert not await is_signed_in(client, latest)


async def test_only_one_of_two_successors_can_continue(client, tokens):
    successors = [await rotate_tokens(client, tokens) for _ in range(2)]

    responses = await asyncio.gather(*(post_refresh(client, pair) for pair in successors))

    assert sorted(response.status_code for response in responses) == [200, 401]


async def test_token_expires_after_90_days(client, tokens, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=90))

    assert (await post_refresh(client, tokens)).json()["code"] == "invalid_refresh_token"


async def test_suspended_user_cannot_refresh(client, session, tokens):
    await session.execute(update(User).values(suspended_at=get_current_time()))
    await session.commit()

    assert (await post_refresh(client, tokens)).status_code == 401


async def test_token_is_stored_hashed(session, tokens):
    assert tokens["refreshToken"] not in await session.scalar(select(RefreshToken.token_hash))


async def test_sign_out_ends_only_that_session(client, sign_in, tokens):
    other_device = (await sign_in()).json()

    await post_sign_out(client, tokens)

    assert not await is_signed_in(client, tokens)
    assert (await post_refresh(client, tokens)).status_code == 401
    assert await is_signed_in(client, other_device)


async def test_sign_out_with_an_unknown_token_succeeds(client):
    assert (await post_sign_out(client, {"refreshToken": "unknown"})).status_code == 204


async def test_clean_up_keeps_only_sessions_in_use(
    client, session, sign_in, tokens, run_job, time_machine
):
    await sign_in()
    await post_sign_out(client, (await sign_in()).json())
    time_machine.move_to(get_current_time() + timedelta(days=60))
    successor = await rotate_tokens(client, tokens)
    time_machine.move_to(get_current_time() + timedelta(days=60))

    await run_job(delete_expired_tokens)

    assert await session.scalar(select(func.count(TokenFamily.id))) == 1
    assert await is_signed_in(client, await rotate_tokens(client, successor))
