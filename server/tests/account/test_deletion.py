import pytest
from sqlalchemy import select, update

from hereabouts.account import deletion
from hereabouts.account.tasks import process_deletion_requests
from hereabouts.core.time import get_current_time
from hereabouts.draws.models import DrawEntry
from hereabouts.events.models import Event
from hereabouts.users.models import User

DELETION_ROUTE = "POST /me/deletion-request"


async def test_request_ends_every_session(client, authorize, call_api, create_user, sign_in):
    user = await create_user(subject="subject-1")
    refresh_token = (await sign_in()).json()["refreshToken"]

    await call_api(user, DELETION_ROUTE)

    refresh_response = await client.post("/auth/refresh", json={"refreshToken": refresh_token})
    assert refresh_response.status_code == 401
    assert (await client.get("/me", headers=authorize(user))).status_code == 401


async def test_request_hides_the_profile_and_events(
    client, call_api, create_organizer, create_event
):
    organizer = await create_organizer()
    event = await create_event(organizer)

    await call_api(organizer, DELETION_ROUTE)

    assert (await client.get(f"/organizers/{organizer.id}")).status_code == 404
    assert (await client.get(f"/events/{event.id}")).status_code == 404
    assert (await call_api(None, f"GET /events?lat={event.lat}&lng={event.lng}"))["items"] == []


async def test_review_is_anonymized_at_once(call_api, user, organizer, create_review, list_reviews):
    await create_review(organizer, user, text="Lovely")

    await call_api(user, DELETION_ROUTE)

    [review] = await list_reviews(organizer)
    assert (review["author"], review["text"]) == (None, "Lovely")


async def test_purge_removes_a_reviews_text_and_keeps_its_rating(
    call_api, user, organizer, create_review, list_reviews, run_purge
):
    await create_review(organizer, user, rating=4, text="Lovely")
    await call_api(user, DELETION_ROUTE)

    await run_purge()

    [review] = await list_reviews(organizer)
    assert (review["rating"], review["text"]) == (4, "")


async def test_repeated_request_queues_one_confirmation_mail(
    session, create_user, list_outbox_mails
):
    user = await create_user(email="zoe@example.com")

    for _ in range(2):
        await deletion.request_deletion(session, user.id)
        await session.commit()

    [mail] = await list_outbox_mails()
    assert (mail.recipient, mail.template_name) == ("zoe@example.com", "deletion_requested")


async def test_signing_in_again_creates_a_new_account(call_api, create_user, sign_in):
    await call_api(await create_user(subject="subject-1", coin_balance=40), DELETION_ROUTE)

    body = (await sign_in()).json()

    assert (body["isNewUser"], body["user"]["coinBalance"]) == (True, 0)


async def test_suspended_person_cannot_sign_up_again_after_the_purge(
    session, create_user, sign_in, run_purge
):
    user = await create_user(subject="subject-1", suspended_at=get_current_time())
    await deletion.request_deletion(session, user.id)
    await session.commit()

    await run_purge()

    assert (await sign_in()).json()["code"] == "account_suspended"


async def test_released_seat_goes_to_the_waitlist(
    call_api, create_user, create_event, create_participation, create_waitlist_entry, delete_account
):
    user, waiting_user = await create_user(), await create_user()
    event = await create_event(capacity=1)
    await create_participation(user, event)
    await create_waitlist_entry(waiting_user, event)

    await delete_account(user)

    [joined_event] = (await call_api(waiting_user, "GET /me/participations"))["items"]
    assert (joined_event["id"], joined_event["joinCount"]) == (str(event.id), 1)


async def test_open_entries_are_voided(
    session, create_user, create_draw, post_draw_entry, delete_account
):
    user = await create_user(coin_balance=10)
    (await post_draw_entry(user, await create_draw(entry_cost=10))).raise_for_status()

    await delete_account(user)

    assert await session.scalar(select(DrawEntry.voided_at)) is not None


async def test_follower_count_drops(call_api, create_user, create_organizer, delete_account):
    user, organizer = await create_user(), await create_organizer()
    await call_api(user, f"POST /organizers/{organizer.id}/follow")

    await delete_account(user)

    assert (await call_api(None, f"GET /organizers/{organizer.id}"))["followerCount"] == 0


async def test_organizers_event_is_cancelled_with_a_notice_and_a_refund(
    call_api,
    create_user,
    create_organizer,
    create_event,
    create_draw,
    post_draw_entry,
    delete_account,
):
    organizer, entrant = await create_organizer(), await create_user(coin_balance=10)
    event = await create_event(organizer, title="Jazz")
    await call_api(entrant, f"POST /events/{event.id}/join")
    (await post_draw_entry(entrant, await create_draw(event, entry_cost=10))).raise_for_status()

    await delete_account(organizer)

    notifications = (await call_api(entrant, "GET /me/notifications"))["items"]
    assert "Cancelled: Jazz" in [notification["title"] for notification in notifications]
    assert (await call_api(entrant, "GET /me"))["coinBalance"] == 10


@pytest.mark.parametrize("status", ["draft", "submitted", "rejected"])
async def test_never_published_event_is_deleted(
    session, create_organizer, create_event, delete_account, status
):
    organizer = await create_organizer()
    await create_event(organizer, status)

    await delete_account(organizer)

    assert await session.scalar(select(Event)) is None


async def test_failure_blocks_no_other_user_and_is_retried(
    session, create_organizer, create_event, run_job, monkeypatch
):
    await create_event(await create_organizer())
    await create_organizer()
    await session.execute(update(User).values(deletion_requested_at=get_current_time()))
    await session.commit()
    select_unprocessed = select(User.id).where(User.deletion_processed_at.is_(None))

    async def raise_error(*_):
        raise ConnectionError

    with monkeypatch.context() as patch:
        patch.setattr(deletion, "delete_or_cancel_event", raise_error)
        await run_job(process_deletion_requests)
    assert len((await session.scalars(select_unprocessed)).all()) == 1

    await run_job(process_deletion_requests)
    assert await session.scalar(select_unprocessed) is None
