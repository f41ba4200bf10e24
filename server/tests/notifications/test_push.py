import asyncio
from datetime import timedelta

import pytest

from hereabouts.core.time import get_current_time
from hereabouts.notifications import push
from hereabouts.notifications.models import NotificationType, PushStatus
from hereabouts.notifications.tasks import dispatch_pushes, expire_pushes

TOGGLES_OFF = {"notify_new_events": False, "notify_draws": False, "notify_reminders": False}


@pytest.fixture
async def user(create_user):
    return await create_user(push_token="installation-1")


@pytest.fixture
def list_push_ids(client, authorize):
    async def list_ids(user):
        response = await client.get("/me/pushes", headers=authorize(user))
        return [item["id"] for item in response.json()["items"]]

    return list_ids


async def test_push_is_due_only_after_dispatch(user, create_notification, run_job, list_push_ids):
    notification = await create_notification(user)
    assert await list_push_ids(user) == []

    await run_job(dispatch_pushes)

    assert await list_push_ids(user) == [str(notification.id)]


@pytest.mark.parametrize(
    ("toggle_name", "notification_type"),
    [
        ("notify_new_events", NotificationType.NEW_EVENT),
        ("notify_draws", NotificationType.DRAW_RESULT),
        ("notify_reminders", NotificationType.REMINDER),
    ],
)
async def test_toggle_suppresses_the_push_but_not_the_notice(
    create_user,
    create_notification,
    run_job,
    list_push_ids,
    list_notifications,
    toggle_name,
    notification_type,
):
    user = await create_user(push_token="installation-1", **{toggle_name: False})
    await create_notification(user, type=notification_type)

    await run_job(dispatch_pushes)

    assert await list_push_ids(user) == []
    assert len(await list_notifications(user)) == 1


@pytest.mark.parametrize("notification_type", ["event_status", "announcement", "moderation"])
async def test_type_without_a_toggle_is_always_pushed(
    create_user, create_notification, run_job, list_push_ids, notification_type
):
    user = await create_user(push_token="installation-1", **TOGGLES_OFF)
    await create_notification(user, type=notification_type)

    await run_job(dispatch_pushes)

    assert len(await list_push_ids(user)) == 1


async def test_user_without_a_push_token_gets_no_push(
    create_user, create_notification, run_job, list_push_ids
):
    user = await create_user()
    await create_notification(user)

    await run_job(dispatch_pushes)

    assert await list_push_ids(user) == []


@pytest.mark.parametrize("push_status", [PushStatus.NONE, PushStatus.DEFERRED])
async def test_dispatch_ignores_rows_that_are_not_pending(
    user, create_notification, run_job, list_push_ids, push_status
):
    await create_notification(user, push_status=push_status)

    await run_job(dispatch_pushes)

    assert await list_push_ids(user) == []


async def test_concurrent_jobs_dispatch_every_batch(
    user, create_notification, run_job, list_push_ids, monkeypatch
):
    monkeypatch.setattr(push, "DISPATCH_BATCH_SIZE", 2)
    for _ in range(9):
        await create_notification(user)

    await asyncio.gather(run_job(dispatch_pushes), run_job(dispatch_pushes))

    assert len(await list_push_ids(user)) == 9


@pytest.mark.parametrize("path", ["/me/pushes/{}/acknowledgement", "/me/notifications/{}/read"])
async def test_acknowledged_or_read_push_is_no_longer_due(
    client, authorize, user, create_notification, list_push_ids, path
):
    notification = await create_notification(user, push_status=PushStatus.SENT)

    await client.post(path.format(notification.id), headers=authorize(user))

    assert await list_push_ids(user) == []


async def test_user_cannot_acknowledge_another_users_push(
    client, authorize, user, create_user, create_notification, list_push_ids
):
    notification = await create_notification(user, push_status=PushStatus.SENT)
    headers = authorize(await create_user())

    await client.post(f"/me/pushes/{notification.id}/acknowledgement", headers=headers)

    assert await list_push_ids(user) == [str(notification.id)]


async def test_push_expires_after_a_day(user, create_notification, run_job, list_push_ids):
    now = get_current_time()
    await create_notification(user, push_status="sent", sent_at=now - timedelta(hours=25))
    recent = await create_notification(user, push_status="sent", sent_at=now - timedelta(hours=23))

    await run_job(expire_pushes)

    assert await list_push_ids(user) == [str(recent.id)]
