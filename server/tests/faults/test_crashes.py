import asyncio
import os
import subprocess
import sys
from functools import partial
from pathlib import Path

import pytest

from tests.faults.injection import kill_worker_during_draw, restart_abruptly
from tests.faults.mixed_load import MixedLoad
from tests.support.processes import wait_until

USER_COUNT = 40
DRAW_COUNT = 24
SECONDS_BETWEEN_FAULTS = 3
SEED = int(os.environ.get("FAULT_SEED", "1"))

SELECT_OPEN_DRAWS = "SELECT id FROM draws WHERE status = 'open'"
SELECT_ENTRANTS_WITHOUT_ONE_RESULT = """
    SELECT entrant.user_id, draws.id FROM draw_entries AS entrant JOIN draws ON draws.id = draw_id
    WHERE 1 <> (
        SELECT count(*) FROM notifications
        WHERE type = 'draw_result' AND user_id = entrant.user_id AND ref_id = draws.event_id
    )
"""


@pytest.fixture
def rate_limit_multiplier():
    return 1000


@pytest.fixture
async def load(deployment, http_client, authorize, organizer, create_event, create_draw):
    draws = [
        await create_draw(await create_event(organizer, capacity=10), max_entries_per_user=50)
        for _ in range(DRAW_COUNT)
    ]
    return MixedLoad(http_client, [api.url for api in deployment.apis], authorize, draws, SEED)


async def inject_faults(deployment, load, organizer, interrupt_draw):
    """Inject each fault while one event is being cancelled and another draw is due."""
    faults = [
        partial(restart_abruptly, deployment.apis[0]),
        interrupt_draw,
        partial(restart_abruptly, deployment.redis),
        deployment.postgres.terminate_connections,
        partial(restart_abruptly, deployment.postgres),
        partial(restart_abruptly, deployment.beat),
    ]
    draws = iter(load.draws[1:])
    for inject_fault in faults:
        await asyncio.sleep(SECONDS_BETWEEN_FAULTS)
        await asyncio.to_thread(expire_draws, deployment.postgres, [next(draws)])
        cancellation = load.cancel_event(organizer, next(draws).event_id)
        await asyncio.gather(cancellation, asyncio.to_thread(inject_fault))
    await asyncio.sleep(SECONDS_BETWEEN_FAULTS)
    load.is_running = False


def expire_draws(postgres, draws):
    postgres.query(
        "UPDATE draws SET closes_at = now() WHERE id = ANY(%s) AND status = 'open' RETURNING id",
        [[draw.id for draw in draws]],
    )


def assert_acknowledged_writes_exist(postgres, load):
    joins = postgres.query("SELECT user_id, event_id FROM participations WHERE status = 'joined'")
    entries = postgres.query(
        "SELECT idempotency_key, draw_id, user_id, first_number, count FROM draw_entries"
    )
    claims = postgres.query(
        "SELECT user_id, challenge_id::text FROM challenge_progress"
        " JOIN coin_transactions USING (user_id)"
        " WHERE claimed_at IS NOT NULL AND ref_id = challenge_id::text"
    )
    cancelled_events = postgres.query("SELECT id FROM events WHERE status = 'cancelled'")

    assert all([load.joins, load.entries, load.claims, load.cancelled_event_ids])
    # Joins and entries are idempotent, so the database must also hold nothing else.
    assert set(joins) == load.joins
    assert set(entries) == load.entries
    assert set(claims) >= load.claims
    assert {event_id for (event_id,) in cancelled_events} >= load.cancelled_event_ids


def run_reconciliation(postgres):
    command = [Path(sys.executable).with_name("hereabouts"), "reconcile"]
    environment = {"DATABASE_URL": postgres.url}
    return subprocess.run(command, env=environment, capture_output=True, text=True).stdout


def format_summary(postgres, load):
    draw_counts = dict(postgres.query("SELECT status, count(*) FROM draws GROUP BY 1 ORDER BY 1"))
    return (
        f"\nRequests: {load.outcome_counts.total()} {dict(sorted(load.outcome_counts.items()))}"
        f"\nAcknowledged: {len(load.entries)} entry purchases, {len(load.joins)} seats held, "
        f"{len(load.claims)} claims, {len(load.cancelled_event_ids)} cancellations"
        f"\nDraws: {draw_counts}\n"
    )


async def test_crashes_under_load_lose_nothing(deployment, load, organizer, create_user, capsys):
    postgres = deployment.postgres
    idle_user, *users = [await create_user(coin_balance=5000) for _ in range(USER_COUNT + 1)]
    await load.enter_draw(idle_user, load.draws[0])
    interrupt_draw = partial(kill_worker_during_draw, deployment, load.draws[0].id, idle_user.id)

    async with asyncio.TaskGroup() as tasks:
        for user in users:
            tasks.create_task(load.run_user(user))
        tasks.create_task(inject_faults(deployment, load, organizer, interrupt_draw))
    expire_draws(postgres, load.draws)
    wait_until(lambda: not postgres.query(SELECT_OPEN_DRAWS), "every draw to be resolved")

    with capsys.disabled():
        sys.stdout.write(format_summary(postgres, load))
    assert "500" not in load.outcome_counts
    assert_acknowledged_writes_exist(postgres, load)
    assert run_reconciliation(postgres) == "No discrepancies.\n"
    assert postgres.query(SELECT_ENTRANTS_WITHOUT_ONE_RESULT) == []
