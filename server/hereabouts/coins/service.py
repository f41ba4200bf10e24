"""Ledger writes. Each one changes `coin_balance` by the same amount in the same transaction."""

from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Exists,
    Insert,
    Integer,
    Select,
    Text,
    bindparam,
    exists,
    func,
    insert,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.coins.errors import InsufficientBalanceError
from hereabouts.coins.models import CoinReason, CoinTransaction
from hereabouts.core.errors import UnauthorizedError
from hereabouts.core.time import get_current_time
from hereabouts.users.models import IS_ACTIVE_USER, User
from hereabouts.users.service import lock_user

PROFILE_REWARD = 50
SHARE_APP_REWARD = 10


def build_ledger_insert(user_id: ColumnElement[UUID], amount: ColumnElement[int]) -> Insert:
    """Build an insert of one row per user, which takes `CoinSource.build_parameters()`."""
    values = {
        "id": func.gen_random_uuid(),
        "user_id": user_id,
        "amount": amount,
        "reason": bindparam("source_reason", type_=Text),
        "ref_id": bindparam("source_ref_id", type_=Text),
        "description": bindparam("source_description", type_=Text),
        "created_at": bindparam("now", type_=DateTime(timezone=True)),
    }
    return insert(CoinTransaction).from_select(list(values), select(*values.values()))


def build_has_transaction(reason: object, ref_id: object) -> Exists:
    """Build a test for a ledger row of the user in the `user_id` parameter."""
    return exists().where(
        CoinTransaction.user_id == bindparam("user_id"),
        CoinTransaction.reason == reason,
        CoinTransaction.ref_id == ref_id,
    )


SELECT_HAS_TRANSACTION = select(build_has_transaction(bindparam("reason"), bindparam("ref_id")))

DEBITED_USER = (
    update(User)
    .where(
        User.id == bindparam("debited_user_id"),
        User.coin_balance >= bindparam("cost"),
        IS_ACTIVE_USER,
    )
    .values(coin_balance=User.coin_balance - bindparam("cost"))
    .returning(User.id, User.coin_balance)
    .cte("debited_user")
)
# One statement, because a draw's lock is held while it runs.
DEBIT_COINS = select(DEBITED_USER.c.coin_balance).add_cte(
    build_ledger_insert(DEBITED_USER.c.id, -bindparam("cost", type_=Integer)).cte("ledger_row")
)


@dataclass(frozen=True)
class CoinSource:
    """The cause of a transaction. A user has at most one per `reason` and `ref_id`."""

    reason: CoinReason
    ref_id: str
    description: str

    def build_parameters(self) -> dict[str, object]:
        return {
            "source_reason": self.reason.value,
            "source_ref_id": self.ref_id,
            "source_description": self.description,
            "now": get_current_time(),
        }


PROFILE_SOURCE = CoinSource(CoinReason.PROFILE, "profile", "Completed your profile")


async def credit_coins(
    session: AsyncSession, user_id: UUID, amount: int, source: CoinSource
) -> int:
    """Credit `amount` once per `source`. Return the amount credited, which is 0 for a repeat."""
    user = await lock_user(session, user_id)
    parameters = {"user_id": user_id, "reason": source.reason, "ref_id": source.ref_id}
    if await session.scalar(SELECT_HAS_TRANSACTION, parameters):
        return 0
    user.coin_balance += amount
    session.add(CoinTransaction(user_id=user_id, amount=amount, **asdict(source)))
    return amount


async def debit_coins(session: AsyncSession, user_id: UUID, cost: int, source: CoinSource) -> int:
    """Debit `cost` from an active user, which locks the user, and return the new balance."""
    parameters = source.build_parameters() | {"debited_user_id": user_id, "cost": cost}
    balance: int | None = await session.scalar(DEBIT_COINS, parameters)
    if balance is not None:
        return balance

    user = await lock_user(session, user_id)
    # A suspension can commit between authentication and the debit.
    if not user.is_active:
        raise UnauthorizedError
    raise InsufficientBalanceError(
        f"You don't have enough coins: this costs {cost} and you have {user.coin_balance}."
    )


async def credit_coins_in_bulk(
    session: AsyncSession, amounts_by_user: Select[UUID, int], source: CoinSource
) -> None:
    """Credit each (user id, amount) row of `amounts_by_user`, in three statements."""
    user_id, amount = amounts_by_user.subquery().columns
    await session.execute(
        select(User.id)
        .where(User.id.in_(select(user_id)))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    # The session would read the parameters as the values of one row.
    connection = await session.connection()
    await connection.execute(build_ledger_insert(user_id, amount), source.build_parameters())
    await session.execute(
        update(User).where(User.id == user_id).values(coin_balance=User.coin_balance + amount)
    )


async def award_profile_completion(session: AsyncSession, user: User) -> None:
    await credit_coins(session, user.id, PROFILE_REWARD, PROFILE_SOURCE)
