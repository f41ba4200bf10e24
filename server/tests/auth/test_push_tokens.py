import pytest
from sqlalchemy import select

from hereabouts.users.models import User


@pytest.fixture
def sign_in_device(client, sign_in):
    """Sign in, register `push_token` for that session, and return the sign-in response."""

    async def register_device(push_token, **claim_overrides):
        tokens = (await sign_in(**claim_overrides)).json()
        headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
        await client.put("/me/push-token", json={"pushToken": push_token}, headers=headers)
        return tokens

    return register_device


async def post_sign_out(client, tokens):
    await client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})


async def test_sign_out_of_the_only_device_clears_the_token(client, session, sign_in_device):
    await post_sign_out(client, await sign_in_device("phone"))

    assert await session.scalar(select(User.push_token)) is None


@pytest.mark.parametrize(
    ("signed_out_device", "expected_token"), [("phone", "tablet"), ("tablet", "phone")]
)
async def test_sign_out_keeps_the_token_of_another_device(
    client, session, sign_in_device, signed_out_device, expected_token
):
    tokens_by_device = {name: await sign_in_device(name) for name in ("phone", "tablet")}

    await post_sign_out(client, tokens_by_device[signed_out_device])

    assert await session.scalar(select(User.push_token)) == expected_token


async def test_token_moves_to_the_latest_user_of_its_device(session, sign_in_device):
    await sign_in_device("phone", sub="previous")

    await sign_in_device("phone", sub="latest")

    rows = await session.execute(select(User.subject, User.push_token))
    assert dict(rows.all()) == {"previous": None, "latest": "phone"}
