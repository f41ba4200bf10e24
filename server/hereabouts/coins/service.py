"""Ledger writes. Each one changes `coin_balance` by the same amount in the same transaction."""

from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import Select, bindparam, exists, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.coins.models import CoinReason, CoinTransaction
from hereabouts.core.errors import ConflictError
from hereabouts.core.time import get_current_time
from hereabouts.users.models import User
from hereabouts.users.service import lock_user

PROFILE_REWARD = 50
SHARE_APP_REWARD = 10

SELECT_HAS_TRANSACTION = select(
    exists().where(
        CoinTransaction.user_id == bindparam("user_id"),
        CoinTransaction.reason == bindparam("reason"),
        CoinTransaction.ref_id == bindparam("ref_id"),
    )
)


class InsufficientBalanceError(ConflictError):
    code = "insufficient_balance"
    message = "You don't have enough coins."


@dataclass(frozen=True)
class CoinSource:
    """The cause of a transaction. A user has at most one per `reason` and `ref_id`."""

    reason: CoinReason
    ref_id: str
    description: str


PROFILE_SOURCE = CoinSource(CoinReason.PROFILE, "profile", "Completed your profile")


async def has_transaction(session: AsyncSession, user_id: UUID, source: CoinSource) -> bool:
    parameters = {"user_id": user_id, "reason": source.reason, "ref_id": source.ref_id}
    return bool(await session.scalar(SELECT_HAS_TRANSACTION, parameters))


async def credit_coins(
    session: AsyncSession, user_id: UUID, amount: int, source: CoinSource
) -> int:
    """Credit `amount` once per `source`. Return the amount credited, which is 0 for a repeat."""
    user = await lock_user(session, user_id)
    if await has_transaction(session, user_id, source):
        return 0
    _add_transaction(session, user, amount, source)
    return amount


def debit_coins(session: AsyncSession, locked_user: User, amount: int, source: CoinSource) -> None:
    """Debit `amount` from a user that `lock_user` returned in this transaction."""
    if locked_user.coin_balance < amount:
        raise InsufficientBalanceError(
            f"You don't have enough coins: this costs {amount} "
            f"and you have {locked_user.coin_balance}."
        )
    _add_transaction(session, locked_user, -amount, source)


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
    values = {
        "id": func.gen_random_uuid(),
        "user_id": user_id,
        "amount": amount,
        "reason": literal(source.reason.value),
        "ref_id": literal(source.ref_id),
        "description": literal(source.description),
        "created_at": literal(get_current_time()),
    }
    await session.execute(
        insert(CoinTransaction).from_select(list(values), select(*values.values()))
    )
    await session.execute(
        update(User).where(User.id == user_id).values(coin_balance=User.coin_balance + amount)
    )


async def award_profile_completion(session: AsyncSession, user: User) -> None:
    await credit_coins(session, user.id, PROFILE_REWARD, PROFILE_SOURCE)


def _add_transaction(
    session: AsyncSession, locked_user: User, amount: int, source: CoinSource
) -> None:
    locked_user.coin_balance += amount
    session.add(CoinTransaction(user_id=locked_user.id, amount=amount, **asdict(source)))
