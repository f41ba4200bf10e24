from dataclasses import replace

import pytest
from sqlalchemy import func, select

from hereabouts.core.time import get_current_time
from hereabouts.notifications.models import Notification, NotificationTarget, NotificationType
from hereabouts.notifications.service import NotificationContent, create_notifications
from hereabouts.users.models import User

CONTENT = NotificationContent(
    type=NotificationType.ANNOUNCEMENT,
    target=NotificationTarget.EVENT_DETAIL,
    title="Café Öl",
    body="It's 100% on; bring :chairs",
)


@pytest.fixture
def get_unread_count(client, authorize):
    async def get(user):
        response = await client.get("/me/notifications/unread-count", headers=authorize(user))
        return response.json()["unreadCount"]

    return get


async def test_notification_reaches_only_the_given_users(session, create_user, list_notifications):
    recipient, other_user = await create_user(), await create_user()

    await create_notifications(session, [recipient.id], CONTENT)
    await session.commit()

    [item] = await list_notifications(recipient)
    assert (item["title"], item["body"], item["readAt"]) == (CONTENT.title, CONTENT.body, None)
    assert await list_notifications(other_user) == []


async def test_recipient_query_skips_deleted_users(session, create_user):
    user_ids = {(await create_user()).id for _ in range(2)}
    await create_user(deletion_requested_at=get_current_time())

    await create_notifications(session, select(User.id), CONTENT)

    assert set(await session.scalars(select(Notification.user_id))) == user_ids


@pytest.mark.parametrize(("deduplication_key", "expected_count"), [("reminder", 1), (None, 2)])
async def test_deduplication_key_suppresses_a_repeat(
    session, create_user, deduplication_key, expected_count
):
    user = await create_user()
    content = replace(CONTENT, deduplication_key=deduplication_key)

    for _ in range(2):
        await create_notifications(session, [user.id], content)

    assert await session.scalar(select(func.count(Notification.id))) == expected_count


async def test_list_pages_newest_first(client, authorize, create_user, create_notification):
    user = await create_user()
    for title in ("first", "second", "third"):
        await create_notification(user, title=title)

    first_page = (await client.get("/me/notifications?limit=2", headers=authorize(user))).json()
    response = await client.get(
        "/me/notifications", params={"cursor": first_page["nextCursor"]}, headers=authorize(user)
    )

    items = first_page["items"] + response.json()["items"]
    assert [item["title"] for item in items] == ["third", "second", "first"]


async def test_marking_one_read_leaves_the_rest_unread(
    client, authorize, create_user, create_notification, get_unread_count
):
    user = await create_user()
    notification = await create_notification(user)
    await create_notification(user)

    await client.post(f"/me/notifications/{notification.id}/read", headers=authorize(user))

    assert await get_unread_count(user) == 1


async def test_marking_all_read_clears_the_count(
    client, authorize, create_user, create_notification, get_unread_count
):
    user = await create_user()
    await create_notification(user)
    await create_notification(user)

    await client.post("/me/notifications/read", headers=authorize(user))

    assert await get_unread_count(user) == 0


async def test_user_cannot_mark_another_users_notification(
    client, authorize, create_user, create_notification, get_unread_count
):
    owner = await create_user()
    notification = await create_notification(owner)
    headers = authorize(await create_user())

    await client.post(f"/me/notifications/{notification.id}/read", headers=headers)
    await client.post("/me/notifications/read", headers=headers)

    assert await get_unread_count(owner) == 1
