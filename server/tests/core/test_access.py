from datetime import timedelta

import pytest
from sqlalchemy import update

from hereabouts.auth.models import TokenFamily
from hereabouts.core.rate_limits import REPORT_RATE_LIMIT
from hereabouts.core.time import get_current_time


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer forged"}])
async def test_request_without_valid_token_is_refused(sample_client, headers):
    response = await sample_client.get("/samples/moderated", headers=headers)

    assert response.status_code == 401


async def test_role_is_checked(sample_client, create_user, create_moderator, authorize):
    status_codes = [
        (await sample_client.get("/samples/moderated", headers=authorize(user))).status_code
        for user in (await create_user(), await create_moderator())
    ]

    assert status_codes == [403, 200]


async def test_access_token_expires(sample_client, create_moderator, authorize, time_machine):
    headers = authorize(await create_moderator())

    time_machine.move_to(get_current_time() + timedelta(minutes=16))
    response = await sample_client.get("/samples/moderated", headers=headers)

    assert response.status_code == 401


@pytest.mark.parametrize("column_name", ["suspended_at", "deletion_requested_at"])
async def test_inactive_user_is_refused(sample_client, create_moderator, authorize, column_name):
    user = await create_moderator(**{column_name: get_current_time()})

    response = await sample_client.get("/samples/moderated", headers=authorize(user))

    assert response.status_code == 401


async def test_revoked_family_is_refused(sample_client, session, create_moderator, authorize):
    user = await create_moderator()
    await session.execute(update(TokenFamily).values(revoked_at=get_current_time()))
    await session.commit()

    response = await sample_client.get("/samples/moderated", headers=authorize(user))

    assert response.status_code == 401


async def test_rate_limit_applies_per_user(create_sample_client, create_user, authorize):
    client = create_sample_client(rate_limit_multiplier=1)
    headers = authorize(await create_user())
    for _ in range(REPORT_RATE_LIMIT.per_user):
        await client.post("/samples/limited", headers=headers)

    refused = await client.post("/samples/limited", headers=headers)
    other = await client.post("/samples/limited", headers=authorize(await create_user()))

    assert (refused.status_code, other.status_code) == (429, 200)
    assert "5 reports a minute" in refused.json()["message"]
    assert 1 <= int(refused.headers["Retry-After"]) <= 60


async def test_rate_limit_storage_outage_does_not_block_writes(
    create_sample_client, create_user, authorize, unused_tcp_port
):
    client = create_sample_client(rate_limit_storage_url=f"redis://127.0.0.1:{unused_tcp_port}")

    response = await client.post("/samples/limited", headers=authorize(await create_user()))

    assert response.status_code == 200
