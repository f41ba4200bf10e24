import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from hereabouts.notifications.models import Notification, PushStatus
from hereabouts.publishing.tasks import fan_out_new_events, send_digests

# Chicago is five hours behind UTC in June.
NOON = datetime(2027, 6, 1, 17, tzinfo=UTC)
NEXT_MIDNIGHT = datetime(2027, 6, 2, 5, tzinfo=UTC)
DIGEST_TIME = datetime(2027, 6, 2, 14, tzinfo=UTC)


@pytest.fixture(autouse=True)
def start_at_noon(time_machine):
    time_machine.move_to(NOON)


@pytest.fixture
def create_follower(organizer, create_user, post_follow):
    async def create(**values):
        user = await create_user(**values)
        await post_follow(user, organizer)
        return user

    return create


@pytest.fixture
def publish_events(organizer, create_event, decide_event, run_job):
    """Approve `count` events, titled by number, and run two competing fan-out jobs."""

    async def publish(count, start_at=NOON + timedelta(days=5)):
        events = []
        for index in range(count):
            title, start = f"Event {index + 1}", start_at + timedelta(minutes=index)
            events.append(await create_event(organizer, "submitted", title=title, start_at=start))
            await decide_event(events[-1].id)
        await asyncio.gather(run_job(fan_out_new_events), run_job(fan_out_new_events))
        return events

    return publish


@pytest.fixture
def list_pushes(session):
    async def list_rows(user):
        result = await session.execute(
            select(Notification.title, Notification.body)
            .where(Notification.user_id == user.id, Notification.push_status == PushStatus.PENDING)
            .order_by(Notification.created_at)
        )
        return result.all()

    return list_rows


async def test_follower_gets_a_push_and_others_do_not(
    create_follower, create_user, publish_events, list_pushes
):
    follower, other_user = await create_follower(), await create_user()

    await publish_events(1)

    assert await list_pushes(follower) == [
        ("New from Lakeside Arts", "Event 1 · Sun, Jun 6, 12:00 PM · Riverside Hall")
    ]
    assert await list_pushes(other_user) == []


async def test_approval_of_an_edit_does_not_notify_followers(
    create_follower, publish_events, patch_event, decide_event, run_job, list_notifications
):
    [event] = await publish_events(1)
    late_follower = await create_follower()
    await patch_event(event.id, title="Renamed")

    await decide_event(event.id)
    await run_job(fan_out_new_events)

    assert await list_notifications(late_follower) == []


async def test_event_cancelled_before_the_fan_out_is_not_announced(
    organizer, create_follower, create_event, decide_event, post_event_action, run_job, list_pushes
):
    follower = await create_follower()
    event = await create_event(organizer, "submitted")
    await decide_event(event.id)
    await post_event_action(event.id, "cancel")

    await run_job(fan_out_new_events)

    assert await list_pushes(follower) == []


async def test_fourth_event_of_a_day_is_listed_but_not_pushed(
    create_follower, publish_events, list_pushes, list_notifications
):
    follower = await create_follower()

    await publish_events(4)

    assert len(await list_pushes(follower)) == 3
    assert len(await list_notifications(follower)) == 4


async def test_cap_resets_at_each_followers_own_midnight(
    time_machine, create_follower, publish_events, list_pushes
):
    chicago_follower = await create_follower()
    honolulu_follower = await create_follower(time_zone="Pacific/Honolulu")
    await publish_events(3)

    time_machine.move_to(NEXT_MIDNIGHT)
    await publish_events(1)

    assert len(await list_pushes(chicago_follower)) == 4
    assert len(await list_pushes(honolulu_follower)) == 3


async def test_deferred_events_form_one_digest_at_nine_the_next_day(
    time_machine, create_follower, publish_events, run_job, list_pushes
):
    follower = await create_follower()
    await publish_events(5)

    time_machine.move_to(DIGEST_TIME - timedelta(minutes=1))
    await run_job(send_digests)
    early_pushes = await list_pushes(follower)
    time_machine.move_to(DIGEST_TIME)
    await asyncio.gather(run_job(send_digests), run_job(send_digests))

    assert len(early_pushes) == 3
    assert (await list_pushes(follower))[3:] == [
        ("2 more events from organizers you follow", "Event 4 · Event 5")
    ]


async def test_digest_omits_cancelled_and_ended_events(
    time_machine, create_follower, publish_events, post_event_action, run_job, list_pushes
):
    follower = await create_follower()
    events = await publish_events(5)
    await publish_events(1, start_at=NOON + timedelta(hours=1))
    await post_event_action(events[3].id, "cancel")

    time_machine.move_to(DIGEST_TIME)
    await run_job(send_digests)

    assert (await list_pushes(follower))[3:] == [
        ("1 more event from organizers you follow", "Event 5")
    ]


async def test_digest_omits_an_organizer_whom_the_follower_has_blocked(
    client,
    authorize,
    time_machine,
    organizer,
    create_follower,
    publish_events,
    run_job,
    list_pushes,
):
    follower = await create_follower()
    await publish_events(4)
    await client.post(f"/users/{organizer.id}/block", headers=authorize(follower))

    time_machine.move_to(DIGEST_TIME)
    await run_job(send_digests)

    assert len(await list_pushes(follower)) == 3


async def test_no_digest_is_sent_when_nothing_remains(
    time_machine, create_follower, publish_events, run_job, list_pushes
):
    follower = await create_follower()
    await publish_events(4, start_at=NOON + timedelta(hours=1))

    time_machine.move_to(DIGEST_TIME)
    await run_job(send_digests)

    assert len(await list_pushes(follower)) == 3


async def test_digest_does_not_use_up_the_days_pushes(
    time_machine, create_follower, publish_events, run_job, list_pushes
):
    follower = await create_follower()
    await publish_events(4)
    time_machine.move_to(DIGEST_TIME)
    await run_job(send_digests)

    await publish_events(3)

    assert len(await list_pushes(follower)) == 3 + 1 + 3
