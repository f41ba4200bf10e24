from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hereabouts.coins.models import CoinReason
from hereabouts.coins.service import CoinSource, debit_coins
from hereabouts.core.time import get_current_time
from hereabouts.draws import errors
from hereabouts.draws.models import Draw, DrawEntry, DrawStatus
from hereabouts.draws.schemas import DrawEntryReceipt, DrawEntryRequest
from hereabouts.draws.service import select_draws_for_update
from hereabouts.draws.status import get_draw_status
from hereabouts.events.errors import OwnEventError
from hereabouts.events.models import Event
from hereabouts.users.models import User, UserRole

ENTRY_COLUMN_NAMES = (
    "id",
    "draw_id",
    "user_id",
    "first_number",
    "count",
    "idempotency_key",
    "created_at",
)

# Entries into one draw are serialized by its lock, so the statements under it are few and prebuilt.
SELECT_DRAW_FOR_ENTRY = (
    select_draws_for_update(Draw.id == bindparam("draw_id"), Event.published_at.is_not(None))
    .join(Event)
    .add_columns(Event.organizer_id, Event.is_listed)
)
SELECT_PREVIOUS_ENTRIES = select(
    select(func.coalesce(func.sum(DrawEntry.count), 0))
    .where(
        DrawEntry.user_id == bindparam("user_id"),
        DrawEntry.draw_id == bindparam("draw_id"),
        DrawEntry.voided_at.is_(None),
    )
    .scalar_subquery(),
    select(DrawEntry.id)
    .where(
        DrawEntry.user_id == bindparam("user_id"),
        DrawEntry.idempotency_key == bindparam("idempotency_key"),
    )
    .scalar_subquery(),
)
INSERT_ENTRY = (
    insert(DrawEntry)
    .values({name: bindparam(f"entry_{name}") for name in ENTRY_COLUMN_NAMES})
    .on_conflict_do_nothing(index_elements=["user_id", "idempotency_key"])
    .returning(DrawEntry.draw_id, DrawEntry.count)
    .cte("inserted_entry")
)
ADD_ENTRY = (
    update(Draw)
    .where(Draw.id == INSERT_ENTRY.c.draw_id)
    .values(total_entries=Draw.total_entries + INSERT_ENTRY.c["count"])
    .returning(Draw.total_entries)
    .execution_options(synchronize_session=False)
)


async def enter_draw(
    session: AsyncSession,
    user: User,
    draw_id: UUID,
    request: DrawEntryRequest,
    idempotency_key: str,
) -> DrawEntryReceipt:
    """Charge for `request.count` entries. A repeated `idempotency_key` returns the first entry."""
    row = (await session.execute(SELECT_DRAW_FOR_ENTRY, {"draw_id": draw_id})).one_or_none()
    if row is None:
        raise errors.DrawNotFoundError
    draw, organizer_id, is_event_listed = row

    parameters = {"user_id": user.id, "draw_id": draw_id, "idempotency_key": idempotency_key}
    result = await session.execute(SELECT_PREVIOUS_ENTRIES, parameters)
    entry_count, repeated_entry_id = result.one()
    if repeated_entry_id:
        entry = await session.get_one(DrawEntry, repeated_entry_id)
        if (entry.draw_id, entry.count) != (draw_id, request.count):
            raise errors.IdempotencyKeyReusedError
        await session.refresh(user, ["coin_balance"])
        return build_receipt(draw, entry, draw.total_entries, user.coin_balance)

    check_entrant(user, organizer_id)
    check_draw_is_open(draw, is_event_listed)
    check_request(draw, request, entry_count)

    entry = DrawEntry(
        id=uuid4(),
        draw_id=draw_id,
        user_id=user.id,
        first_number=draw.total_entries + 1,
        count=request.count,
        idempotency_key=idempotency_key,
        created_at=get_current_time(),
    )
    source = CoinSource(CoinReason.DRAW_ENTRY, str(entry.id), draw.prize)
    balance = await debit_coins(session, user.id, draw.entry_cost * entry.count, source)
    total_entries = await session.scalar(
        ADD_ENTRY, {f"entry_{name}": getattr(entry, name) for name in ENTRY_COLUMN_NAMES}
    )
    # The key was used at the same moment in another draw, whose lock is not held here.
    if total_entries is None:
        raise errors.IdempotencyKeyReusedError
    return build_receipt(draw, entry, total_entries, balance)


def check_entrant(user: User, organizer_id: UUID) -> None:
    if user.role == UserRole.MODERATOR:
        raise errors.ModeratorEntryError
    if user.id == organizer_id:
        raise OwnEventError("You can't enter your own draw.")


def check_draw_is_open(draw: Draw, is_event_listed: bool) -> None:
    status = get_draw_status(draw.status, draw.closes_at, get_current_time())
    if status == DrawStatus.CANCELLED:
        raise errors.DrawNotOpenError("This draw was cancelled.")
    if status != DrawStatus.OPEN:
        raise errors.DrawNotOpenError
    if not is_event_listed:
        raise errors.DrawNotOpenError("This draw is paused while its event is being reviewed.")


def check_request(draw: Draw, request: DrawEntryRequest, entry_count: int) -> None:
    if entry_count == 0 and not request.rules_accepted:
        raise errors.RulesNotAcceptedError
    if request.entry_cost not in (None, draw.entry_cost):
        raise errors.EntryCostChangedError
    if entry_count + request.count > draw.max_entries_per_user:
        raise errors.EntryLimitReachedError(
            f"The limit in this draw is {draw.max_entries_per_user} per person, "
            f"and you have {entry_count}."
        )


def build_receipt(
    draw: Draw, entry: DrawEntry, total_entries: int, coin_balance: int
) -> DrawEntryReceipt:
    return DrawEntryReceipt(
        id=entry.id,
        draw_id=draw.id,
        first_number=entry.first_number,
        count=entry.count,
        seed_hash=draw.seed_hash,
        total_entries=total_entries,
        coin_balance=coin_balance,
    )
