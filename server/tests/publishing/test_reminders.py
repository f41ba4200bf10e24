from datetime import timedelta

import pytest
from sqlalchemy import select

from hereabouts.core.time import get_current_time
from hereabouts.notifications.models import Notification, PushStatus
from hereabouts.publishing.tasks import create_reminders


@pytest.fixture
async def event(organizer, create_event):
    return await create_event(organizer, start_at=get_current_time() + timedelta(days=3))


@pytest.fixture
async def participant(event, create_user, create_participation):
    user = await create_user()
    await create_participation(user, event)
    return user


@pytest.fixture
def run_reminders(time_machine, run_job, list_notifications, participant):
    """Run the job `hours` before `start_at`, and return the participant's notice titles."""

    async def run(start_at, hours):
        time_machine.move_to(start_at - timedelta(hours=hours))
        await run_job(create_reminders)
        return [notice["title"] for notice in await list_notifications(participant)]

    return run


async def test_reminders_come_24_and_2_hours_before(event, run_reminders):
    counts = [len(await run_reminders(event.start_at, hours)) for hours in (25, 24, 3, 2, 1)]

    assert counts == [0, 1, 1, 2, 2]


async def test_second_run_adds_no_notice(event, run_reminders):
    await run_reminders(event.start_at, 24)

    assert await run_reminders(event.start_at, 23.9) == ["In 24 hours: Jazz on the river"]


async def test_reminder_is_not_pushed(session, event, run_reminders):
    await run_reminders(event.start_at, 2)

    assert await session.scalar(select(Notification.push_status)) == PushStatus.NONE


async def test_cancelled_event_gives_one_notice_and_no_reminder(
    event, post_event_action, run_reminders
):
    await post_event_action(event.id, "cancel")

    assert await run_reminders(event.start_at, 24) == ["Cancelled: Jazz on the river"]


async def test_user_who_left_is_not_reminded(client, authorize, event, participant, run_reminders):
    await client.delete(f"/events/{event.id}/join", headers=authorize(participant))

    assert await run_reminders(event.start_at, 24) == []


async def test_event_in_review_reminds_with_its_approved_values(event, patch_event, run_reminders):
    earlier_start = event.start_at - timedelta(hours=5)
    await patch_event(event.id, title="Unapproved", startAt=earlier_start.isoformat())

    assert await run_reminders(earlier_start, 24) == []
    assert await run_reminders(event.start_at, 24) == ["In 24 hours: Jazz on the river"]


async def test_rescheduled_event_reminds_again(event, patch_event, decide_event, run_reminders):
    await run_reminders(event.start_at, 24)
    new_start, new_end = (time + timedelta(days=7) for time in (event.start_at, event.end_at))
    await patch_event(event.id, startAt=new_start.isoformat(), endAt=new_end.isoformat())
    await decide_event(event.id)

    titles = await run_reminders(new_start, 24)

    assert titles.count("In 24 hours: Jazz on the river") == 2


async def test_suspended_organizers_event_in_review_gives_no_reminder(
    organizer, event, patch_event, save_rows, run_reminders
):
    await patch_event(event.id, title="Unapproved")
    organizer.suspended_at = get_current_time()
    await save_rows(organizer)

    assert await run_reminders(event.start_at, 24) == []
