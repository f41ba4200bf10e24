import pytest
from sqlalchemy import select

from hereabouts.notifications.models import (
    Notification,
    NotificationTarget,
    NotificationType,
    OutboxMail,
)


@pytest.fixture
def create_notification(save_rows):
    async def create(user, **values):
        defaults = {
            "type": NotificationType.NEW_EVENT,
            "target": NotificationTarget.NOTIFICATIONS,
            "title": "New from Lakeside Arts",
            "body": "Jazz on the river",
        }
        notification = Notification(user_id=user.id, **defaults | values)
        await save_rows(notification)
        return notification

    return create


@pytest.fixture
def list_notifications(client, authorize):
    """Return the first page of a user's notice list, newest first."""

    async def list_items(user):
        response = await client.get("/me/notifications", headers=authorize(user))
        return response.json()["items"]

    return list_items


@pytest.fixture
def list_outbox_mails(session_factory):
    async def list_rows():
        async with session_factory() as session:
            return list(await session.scalars(select(OutboxMail).order_by(OutboxMail.created_at)))

    return list_rows
