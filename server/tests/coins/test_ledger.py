import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from hereabouts.coins.models import CoinReason
from hereabouts.coins.service import CoinSource, debit_coins
from hereabouts.core.errors import UnauthorizedError
from hereabouts.core.time import get_current_time
from hereabouts.users.models import User


async def test_history_lists_own_transactions_newest_first(
    client, authorize, create_draw, create_entrant
):
    draw = await create_draw()
    user = await create_entrant(draw, count=2)
    await create_entrant(draw)
    await client.post("/me/app-shares", headers=authorize(user))

    response = await client.get("/me/coin-transactions", headers=authorize(user))

    items = response.json()["items"]
    assert [(item["reason"], item["amount"], item["description"]) for item in items] == [
        ("share_app", 10, "Shared Hereabouts"),
        ("draw_entry", -20, "Two season passes"),
        ("challenge", 100, "Opening balance"),
    ]


async def test_user_suspended_since_authentication_is_not_debited(session, create_user):
    user = await create_user(coin_balance=50, suspended_at=get_current_time())

    with pytest.raises(UnauthorizedError):
        await debit_coins(session, user.id, 10, CoinSource(CoinReason.DRAW_ENTRY, "1", "Prize"))


async def test_database_refuses_a_negative_balance(session, create_user):
    user = await create_user()

    with pytest.raises(IntegrityError, match="ck_users_coin_balance"):
        await session.execute(update(User).filter_by(id=user.id).values(coin_balance=-1))
