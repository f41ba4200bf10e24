import pytest
from sqlalchemy import select

from hereabouts.moderation.models import Report


@pytest.fixture
def post_report(client, authorize):
    async def post(reporter, target_type, target_id, **values):
        body = {"targetType": target_type, "targetId": str(target_id), "reason": "spam"} | values
        return await client.post("/reports", json=body, headers=authorize(reporter))

    return post


@pytest.fixture
def create_report(session_factory, create_user, post_report):
    """Have a new user report a target."""

    async def create(target_type, target_id, **values):
        reporter = await create_user()
        (await post_report(reporter, target_type, target_id, **values)).raise_for_status()
        async with session_factory() as session:
            return await session.scalar(select(Report).where(Report.reporter_id == reporter.id))

    return create
