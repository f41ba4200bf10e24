import pytest


@pytest.fixture
async def moderator(create_moderator):
    return await create_moderator(display_name="Robin Park")


@pytest.fixture
async def organizer(create_organizer):
    return await create_organizer(email="organizer@example.com")


@pytest.fixture
def list_queue(client, authorize, moderator):
    """Return the items of `/moderation/events`, `/reports` or `/decisions`."""

    async def list_items(list_name, **params):
        path = f"/moderation/{list_name}"
        response = await client.get(path, params=params, headers=authorize(moderator))
        return response.raise_for_status().json()["items"]

    return list_items


@pytest.fixture
def post_as_moderator(client, authorize, moderator):
    async def post(path, **body):
        return await client.post(f"/moderation/{path}", json=body, headers=authorize(moderator))

    return post


@pytest.fixture
def decide_report(post_as_moderator):
    async def decide(report, action, reason="It breaks the rules."):
        path = f"reports/{report.id}/decision"
        return await post_as_moderator(path, action=action, reason=reason)

    return decide


@pytest.fixture
def reverse_decision(post_as_moderator):
    async def reverse(decision):
        path = f"decisions/{decision['id']}/reversal"
        return await post_as_moderator(path, reason="It was a mistake.")

    return reverse
