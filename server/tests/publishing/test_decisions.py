from datetime import timedelta

import pytest

from hereabouts.publishing.listing import relist_organizer_events, unlist_organizer_events


async def test_approval_notifies_and_mails_the_organizer(
    create_organizer, create_event, decide_event, list_notifications, list_outbox_mails
):
    organizer = await create_organizer(email="host@example.com")
    event = await create_event(organizer, status="submitted")

    await decide_event(event.id)

    [notice] = await list_notifications(organizer)
    assert (notice["title"], notice["target"]) == ("Your event is published", "event_manage")
    assert [mail.recipient for mail in await list_outbox_mails()] == ["host@example.com"]


async def test_rejection_gives_the_organizer_the_reason(
    create_organizer, create_event, decide_event, list_notifications, list_outbox_mails
):
    organizer = await create_organizer(email="host@example.com")
    event = await create_event(organizer, status="submitted")

    await decide_event(event.id, "Add the street address.")

    [notice] = await list_notifications(organizer)
    [mail] = await list_outbox_mails()
    assert notice["body"] == mail.context["reason"] == "Add the street address."


async def test_reject_reason_stays_until_the_next_submission(
    organizer, create_event, decide_event, patch_event, post_event_action
):
    event = await create_event(organizer, status="submitted")
    await decide_event(event.id, "Add the street address.")

    edited = await patch_event(event.id, address="1 Main St")
    submitted = await post_event_action(event.id, "submit")

    assert edited.json()["rejectReason"] == "Add the street address."
    assert submitted.json()["rejectReason"] is None


@pytest.mark.parametrize(
    ("changed_field", "expected_titles"),
    [
        ("endAt", ["New time: Jazz on the river"]),
        ("venueName", ["New venue: Jazz on the river"]),
        ("title", []),
    ],
)
async def test_approved_change_reaches_who_joined_or_saved_once(
    organizer,
    create_event,
    create_user,
    create_participation,
    create_favorite,
    patch_event,
    decide_event,
    list_notifications,
    changed_field,
    expected_titles,
):
    event = await create_event(organizer)
    joining_user, saving_user = await create_user(), await create_user()
    await create_participation(joining_user, event)
    await create_favorite(joining_user, event)
    await create_favorite(saving_user, event)
    later_end = (event.end_at + timedelta(hours=1)).isoformat()
    await patch_event(event.id, **{changed_field: later_end if changed_field == "endAt" else "New"})

    await decide_event(event.id)

    for user in (joining_user, saving_user):
        assert [notice["title"] for notice in await list_notifications(user)] == expected_titles


async def test_approved_change_is_not_announced_to_a_saver_who_blocked_the_organizer(
    client,
    authorize,
    user,
    organizer,
    create_event,
    create_favorite,
    patch_event,
    decide_event,
    list_notifications,
):
    event = await create_event(organizer)
    await create_favorite(user, event)
    await client.post(f"/users/{organizer.id}/block", headers=authorize(user))
    await patch_event(event.id, venueName="New")

    await decide_event(event.id)

    assert await list_notifications(user) == []


async def test_unlisting_an_organizers_events_is_reversible(
    client, session, organizer, create_event
):
    event = await create_event(organizer)
    await create_event(organizer, status="submitted")
    feed_url = f"/events?lat={event.lat}&lng={event.lng}"

    await unlist_organizer_events(session, organizer.id)
    await session.commit()
    unlisted_feed = (await client.get(feed_url)).json()["items"]
    await relist_organizer_events(session, organizer.id)
    await session.commit()
    relisted_feed = (await client.get(feed_url)).json()["items"]

    assert unlisted_feed == []
    assert [item["id"] for item in relisted_feed] == [str(event.id)]
