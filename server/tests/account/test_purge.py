"""The user under test writes MARKER into every text, so a scan of all tables can find leftovers."""

from datetime import timedelta

import pytest
from sqlalchemy import text

from hereabouts.account.tasks import PURGE_DELAY
from hereabouts.auth.service import hash_subject
from hereabouts.core.time import get_current_time
from hereabouts.draws.tasks import close_due_draws
from hereabouts.maintenance.reconciliation import find_discrepancies
from hereabouts.media.urls import parse_media_key
from hereabouts.migrations.schema import metadata
from hereabouts.moderation.models import ModerationDecision
from hereabouts.publishing.digest import build_digest_content
from hereabouts.publishing.tasks import fan_out_new_events

MARKER = "quillfeather"
LATITUDE = 12.34
# These hold the anonymous user row and what totals, draw results and the audit log need.
RETAINED_TABLES = {
    "users",
    "reviews",
    "coin_transactions",
    "draw_entries",
    "draws",
    "events",
    "moderation_decisions",
}


async def find_tables_containing(session, value):
    table_names = set()
    for name in metadata.tables:
        statement = text(f"SELECT 1 FROM {name} AS t WHERE strpos(lower(t::text), :value) > 0")
        if await session.scalar(statement, {"value": str(value)}):
            table_names.add(name)
    return table_names


@pytest.fixture
async def user(call_api, create_organizer, upload_image):
    columns = ("subject", "email", "display_name", "bio", "city", "push_token")
    user = await create_organizer(
        **dict.fromkeys(columns, MARKER), apple_refresh_token=MARKER, coin_balance=50
    )
    links = [{"kind": "website", "url": f"https://{MARKER}.example"}]
    photo_url = await upload_image(user)
    await call_api(user, "PATCH /me", photoUrl=photo_url, socialLinks=links, categories=["food"])
    await call_api(user, "POST /me/app-opens", timeZone="Asia/Kathmandu", lat=LATITUDE, lng=5)
    return user


@pytest.fixture
async def other_user(create_user):
    return await create_user(coin_balance=50)


@pytest.fixture
async def participant_activity(
    user, other_user, call_api, create_event, create_draw, create_participation, post_draw_entry
):
    event, full_event = await create_event(), await create_event(capacity=1)
    past_event = await create_event(start_at=get_current_time() - timedelta(days=1))
    await create_participation(other_user, full_event)
    await create_participation(user, past_event)
    for action in ("views", "shares", "skip", "favorite", "join"):
        await call_api(user, f"POST /events/{event.id}/{action}")
    await call_api(user, f"POST /events/{full_event.id}/waitlist")
    await call_api(user, f"POST /events/{past_event.id}/reviews", rating=5, text=MARKER)
    await call_api(user, f"POST /organizers/{event.organizer_id}/follow")
    (await post_draw_entry(user, await create_draw(event))).raise_for_status()
    await call_api(user, f"POST /users/{past_event.organizer_id}/block")
    report = {"targetType": "event", "targetId": str(event.id), "reason": "other"}
    await call_api(user, "POST /reports", **report, details=MARKER)


@pytest.fixture
async def organizer_activity(
    user, other_user, call_api, create_event, create_draw, post_draw_entry, upload_image, run_job
):
    await call_api(other_user, f"POST /organizers/{user.id}/follow")
    image_key = parse_media_key(await upload_image(user))
    columns = ("title", "description", "venue_name", "address", "price_text")
    values = dict.fromkeys(columns, MARKER) | {"image_keys": [image_key], "lat": LATITUDE}
    await create_event(user, "draft", **values)
    event = await create_event(user, is_fan_out_pending=True, **values)
    await run_job(fan_out_new_events)
    await call_api(other_user, f"POST /events/{event.id}/join")
    await call_api(user, f"POST /events/{event.id}/announcements", text=MARKER)
    draw = await create_draw(
        event, prize=MARKER, prize_image_key=image_key, redemption_instructions=MARKER
    )
    (await post_draw_entry(other_user, draw)).raise_for_status()
    return event


@pytest.fixture
async def records_by_others(
    user, other_user, call_api, create_event, create_moderator, create_participation, save_rows
):
    event = await create_event(user, start_at=get_current_time() - timedelta(days=1))
    await create_participation(other_user, event)
    await call_api(other_user, f"POST /events/{event.id}/reviews", rating=3, text=MARKER)
    report = {"targetType": "profile", "targetId": str(user.id), "reason": "other"}
    await call_api(other_user, "POST /reports", **report, details=MARKER)
    decision = ModerationDecision(
        moderator_id=(await create_moderator()).id,
        action="dismiss_report",
        target_type="profile",
        target_id=user.id,
        target_user_id=user.id,
        reason=MARKER,
    )
    await save_rows(decision)


with_full_history = pytest.mark.usefixtures(
    "participant_activity", "organizer_activity", "records_by_others"
)


@with_full_history
async def test_no_table_or_file_identifies_the_user(
    session, settings, user, call_api, delete_account, run_purge
):
    keys = [parse_media_key(url) for url in (await call_api(user, "GET /me/export"))["imageUrls"]]
    subject_hash = hash_subject(user.auth_provider, user.subject)
    assert len(await find_tables_containing(session, MARKER)) >= 9
    assert len(keys) == 2

    await delete_account(user)
    await run_purge()

    for value in (MARKER, subject_hash, "kathmandu", f",{LATITUDE},", *keys):
        assert await find_tables_containing(session, value) == set(), value
    assert await find_tables_containing(session, user.id) <= RETAINED_TABLES
    assert [path for key in keys for path in settings.media_directory.rglob(f"{key}*")] == []


@with_full_history
async def test_totals_reconcile_after_the_purge(session, user, delete_account, run_purge):
    await delete_account(user)
    await run_purge()

    assert await find_discrepancies(session) == []


@with_full_history
async def test_other_user_keeps_their_data(user, other_user, call_api, delete_account, run_purge):
    await delete_account(user)
    await run_purge()

    activity = (await call_api(other_user, "GET /me/export"))["activity"]
    assert [row["amount"] for row in activity["coinTransactions"]] == [50, -10, 10]
    assert len(activity["participations"]) == 3


async def test_digest_that_names_the_organizers_event_is_deleted(
    session, user, other_user, organizer_activity, create_notification, delete_account, run_purge
):
    for title in (MARKER, "unrelated event"):
        await create_notification(other_user, **vars(build_digest_content([title])))

    await delete_account(user)
    await run_purge()

    assert await find_tables_containing(session, MARKER) == set()
    assert await find_tables_containing(session, "unrelated event") == {"notifications"}


async def test_drawn_result_stays_after_its_organizer_is_purged(
    user, other_user, organizer_activity, call_api, delete_account, run_purge, run_job, time_machine
):
    time_machine.move_to(organizer_activity.end_at)
    await run_job(close_due_draws)

    await delete_account(user)
    await run_purge()

    [prize] = (await call_api(other_user, "GET /me/export"))["activity"]["prizes"]
    assert (prize["prize"], prize["winningNumber"]) == ("Removed prize", 1)
    assert MARKER not in str(await call_api(other_user, "GET /me/entries"))


async def test_purge_waits_for_the_delay(session, user, delete_account, run_purge):
    await delete_account(user)

    await run_purge(PURGE_DELAY - timedelta(hours=1))

    assert "users" in await find_tables_containing(session, MARKER)


async def test_moderation_notice_that_names_the_organizers_event_is_deleted(
    session,
    user,
    other_user,
    call_api,
    create_event_in,
    create_participation,
    post_review,
    create_report,
    create_moderator,
    delete_account,
    run_purge,
):
    event = await create_event_in(-24, organizer=user, title=MARKER)
    await create_participation(other_user, event)
    report = await create_report("review", (await post_review(other_user, event)).json()["id"])
    route = f"POST /moderation/reports/{report.id}/decision"
    await call_api(await create_moderator(), route, action="hide_review", reason="Spam")

    await delete_account(user)
    await run_purge()

    assert await find_tables_containing(session, MARKER) == set()
