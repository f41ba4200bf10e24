from uuid import uuid4

import pytest

from hereabouts.moderation.moderator_router import router

ROUTES = [(method, route.path) for route in router.routes for method in route.methods]


@pytest.mark.parametrize(("method", "path"), ROUTES)
@pytest.mark.parametrize(
    ("role", "expected_status"), [(None, 401), ("participant", 403), ("organizer", 403)]
)
async def test_route_refuses_everyone_but_a_moderator(
    client, authorize, create_user, method, path, role, expected_status
):
    user = role and await create_user(role=role)

    response = await client.request(
        method, path.format(id=uuid4()), json={}, headers=authorize(user)
    )

    assert response.status_code == expected_status
