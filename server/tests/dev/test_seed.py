from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.app import create_dev_app
from dev.seed.catalog import build_seed_id, load_venues
from dev.seed.service import seed_database
from dev.smtp_sink import SmtpSink
from hereabouts.core.time import get_current_time
from hereabouts.draws.models import Draw, DrawStatus
from hereabouts.draws.winning_number import compute_winning_number, hash_seed
from hereabouts.events.models import Event, EventStatus, EventView
from hereabouts.favorites.models import Favorite
from hereabouts.maintenance.reconciliation import find_discrepancies

PARTICIPANT_LIST_PATHS = [
    "/events",
    "/me/coin-transactions",
    "/me/entries",
    "/me/favorites",
    "/me/follows",
    "/me/notifications",
    "/me/participations",
]


@pytest.fixture
def run_seed(run_job):
    return lambda: run_job(lambda context: seed_database(context.session))


async def sign_in(client, subject):
    account = {"provider": "google", "subject": subject, "displayName": subject}
    credential = (await client.post("/dev/identity-tokens", json=account)).json()
    response = await client.post("/auth/google", json=credential | {"timeZone": "America/Chicago"})
    return {"Authorization": f"Bearer {response.json()['accessToken']}"}


async def count_live_events(session):
    now = get_current_time()
    return await session.scalar(
        select(func.count()).where(Event.is_listed, Event.start_at <= now, Event.end_at > now)
    )


def test_venues_are_inside_the_basemap():
    for venue in load_venues().values():
        assert 41.835 < venue.lat < 41.95
        assert -87.735 < venue.lng < -87.59


async def test_seed_has_events_in_every_status(run_seed, session):
    await run_seed()

    assert set(await session.scalars(select(Event.status))) == set(EventStatus)


async def test_counters_and_ledger_reconcile(run_seed, session):
    await run_seed()

    assert await find_discrepancies(session) == []


@pytest.mark.parametrize(
    ("subject", "paths"),
    [
        ("participant", PARTICIPANT_LIST_PATHS),
        ("organizer", ["/me/events", "/me/notifications"]),
        ("moderator", ["/moderation/events", "/moderation/reports"]),
    ],
)
async def test_lists_of_each_test_account_have_content(
    run_seed, create_client, settings, subject, paths
):
    await run_seed()
    client = create_client(create_dev_app(settings, SmtpSink()))
    headers = await sign_in(client, subject)

    for path in paths:
        response = await client.get(path, headers=headers)
        assert response.json()["items"], path


async def test_finished_draws_are_verifiable(run_seed, session):
    await run_seed()

    draws = (await session.scalars(select(Draw).where(Draw.status == DrawStatus.DRAWN))).all()
    assert len(draws) == 2
    for draw in draws:
        assert draw.seed_hash == hash_seed(draw.seed)
        assert draw.winning_number == compute_winning_number(
            draw.seed, draw.id, draw.total_entries, []
        )


async def test_seeding_a_month_later_moves_the_seed(run_seed, session, time_machine):
    await run_seed()
    time_machine.move_to(get_current_time() + timedelta(days=30))

    await run_seed()

    latest_view_time = await session.scalar(select(func.max(EventView.created_at)))
    assert abs(get_current_time() - latest_view_time) < timedelta(days=1)
    assert await count_live_events(session) >= 5


async def test_seeding_again_keeps_new_rows(run_seed, session, save_rows, time_machine):
    await run_seed()
    favorite_key = {
        "user_id": build_seed_id("users", "moderator"),
        "event_id": build_seed_id("events", "Makers market"),
    }
    await save_rows(Favorite(**favorite_key))
    time_machine.move_to(get_current_time() + timedelta(days=30))

    await run_seed()

    assert await session.get(Favorite, favorite_key)
