import secrets
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from hereabouts.core.time import get_current_time
from hereabouts.draws.models import Draw
from hereabouts.draws.tasks import close_due_draws
from hereabouts.draws.winning_number import SEED_SIZE_BYTES, hash_seed
from hereabouts.maintenance.reconciliation import find_discrepancies
from hereabouts.users.models import User


@pytest.fixture
def create_draw(save_rows, create_event):
    """Create a draw, by default an open one that costs 10 coins and closes in an hour."""

    async def create(event=None, **values):
        event = event or await create_event()
        seed = secrets.token_bytes(SEED_SIZE_BYTES)
        defaults = {
            "prize": "Two season passes",
            "entry_cost": 10,
            "max_entries_per_user": 5,
            "closes_at": get_current_time() + timedelta(hours=1),
            "redemption_instructions": "Show the code at the box office.",
            "seed": seed,
            "seed_hash": hash_seed(seed),
        }
        draw = Draw(event_id=event.id, **defaults | values)
        await save_rows(draw)
        return draw

    return create


@pytest.fixture
def post_draw_entry(client, authorize):
    async def post(user, draw, count=1, idempotency_key=None, **fields):
        return await client.post(
            f"/draws/{draw.id}/entries",
            json={"count": count, "rulesAccepted": True} | fields,
            headers=authorize(user) | {"Idempotency-Key": idempotency_key or str(uuid4())},
        )

    return post


@pytest.fixture
def create_entrant(create_user, post_draw_entry):
    """Create a user with 100 coins who then buys `count` entries."""

    async def create(draw, count=1, **values):
        user = await create_user(coin_balance=100, **values)
        (await post_draw_entry(user, draw, count)).raise_for_status()
        return user

    return create


@pytest.fixture
def get_draw(client, authorize):
    async def get(draw, viewer=None):
        response = await client.get(f"/draws/{draw.id}", headers=authorize(viewer))
        return response.raise_for_status().json()

    return get


@pytest.fixture
def expire_draw(session_factory):
    """Move a draw's closing time into the past, without running the closing job."""

    async def expire(draw):
        closes_at = get_current_time() - timedelta(seconds=1)
        async with session_factory.begin() as session:
            await session.execute(update(Draw).filter_by(id=draw.id).values(closes_at=closes_at))

    return expire


@pytest.fixture
def close_draw(expire_draw, run_job):
    async def close(draw):
        await expire_draw(draw)
        await run_job(close_due_draws)

    return close


@pytest.fixture
def get_coin_balance(session_factory):
    async def get(user):
        async with session_factory() as session:
            return await session.scalar(select(User.coin_balance).filter_by(id=user.id))

    return get


@pytest.fixture
def assert_totals_reconcile(session_factory):
    async def assert_no_discrepancies():
        async with session_factory() as session:
            assert await find_discrepancies(session) == []

    return assert_no_discrepancies
