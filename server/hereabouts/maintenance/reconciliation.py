"""Compares every stored balance, counter and draw result with the rows that it derives from.

Each check is one statement and so sees one snapshot, which makes it safe on a live database.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from hereabouts.coins.models import CoinReason, CoinTransaction
from hereabouts.draws.models import Draw, DrawEntry, DrawStatus
from hereabouts.events.models import Event, EventCounters
from hereabouts.favorites.models import Favorite
from hereabouts.follows.models import Follow
from hereabouts.participations.models import Participation, ParticipationStatus, WaitlistEntry
from hereabouts.reviews.models import Review
from hereabouts.users.models import User

# Selects (row id, value), or (row id, stored value, expected value) of the rows that differ.
Totals = Select[UUID, int]
Check = Select[UUID, int, int]


@dataclass(frozen=True)
class Discrepancy:
    check_name: str
    row_id: UUID
    stored_value: int
    expected_value: int


def select_sums(
    key: InstrumentedAttribute[UUID], value: ColumnElement[int] | InstrumentedAttribute[int]
) -> Totals:
    return select(key, func.sum(value)).group_by(key)


def select_counts(key: InstrumentedAttribute[UUID]) -> Totals:
    return select(key, func.count()).group_by(key)


def compare_totals(stored_totals: Totals, expected_totals: Totals) -> Check:
    """Select the ids whose totals differ. An id that one side lacks has a total of 0 there."""
    stored, expected = stored_totals.subquery(), expected_totals.subquery()
    stored_value, expected_value = func.coalesce(stored.c[1], 0), func.coalesce(expected.c[1], 0)
    return (
        select(func.coalesce(stored.c[0], expected.c[0]), stored_value, expected_value)
        .join_from(stored, expected, stored.c[0] == expected.c[0], full=True)
        .where(stored_value != expected_value)
    )


LEDGER_TOTALS = select_sums(CoinTransaction.user_id, CoinTransaction.amount)
ENTRY_COSTS = select_sums(DrawEntry.user_id, DrawEntry.count * Draw.entry_cost).join(
    Draw, Draw.id == DrawEntry.draw_id
)
VALID_WINNING_ENTRY_COUNTS = (
    select_counts(DrawEntry.draw_id)
    .join(Draw, Draw.id == DrawEntry.draw_id)
    .where(DrawEntry.user_id == Draw.winner_user_id, DrawEntry.voided_at.is_(None))
    .where(Draw.winning_number >= DrawEntry.first_number)
    .where(Draw.winning_number < DrawEntry.first_number + DrawEntry.count)
)

CHECKS: dict[str, Check] = {
    "user coin_balance": compare_totals(select(User.id, User.coin_balance), LEDGER_TOTALS),
    "user entry charges": compare_totals(
        select_sums(CoinTransaction.user_id, -CoinTransaction.amount).where(
            CoinTransaction.reason == CoinReason.DRAW_ENTRY
        ),
        ENTRY_COSTS,
    ),
    "user refunds": compare_totals(
        LEDGER_TOTALS.where(CoinTransaction.reason == CoinReason.REFUND),
        ENTRY_COSTS.where(Draw.status == DrawStatus.CANCELLED),
    ),
    "user follower_count": compare_totals(
        select(User.id, User.follower_count), select_counts(Follow.organizer_id)
    ),
    "user review_count": compare_totals(
        select(User.id, User.review_count), select_counts(Review.organizer_id).where(~Review.hidden)
    ),
    "user rating_sum": compare_totals(
        select(User.id, User.rating_sum),
        select_sums(Review.organizer_id, Review.rating).where(~Review.hidden),
    ),
    "event favorite_count": compare_totals(
        select(EventCounters.event_id, EventCounters.favorite_count),
        select_counts(Favorite.event_id),
    ),
    "event join_count": compare_totals(
        select(EventCounters.event_id, EventCounters.join_count),
        select_counts(Participation.event_id).where(
            Participation.status == ParticipationStatus.JOINED
        ),
    ),
    "event waitlist_count": compare_totals(
        select(EventCounters.event_id, EventCounters.waitlist_count),
        select_counts(WaitlistEntry.event_id),
    ),
    "event join_count within capacity": (
        select(Event.id, EventCounters.join_count, func.coalesce(Event.capacity, 0))
        .join_from(Event, EventCounters)
        .where(EventCounters.join_count > Event.capacity)
    ),
    "draw total_entries": compare_totals(
        select(Draw.id, Draw.total_entries), select_sums(DrawEntry.draw_id, DrawEntry.count)
    ),
    "draw winning entries": compare_totals(
        VALID_WINNING_ENTRY_COUNTS, select_counts(Draw.id).where(Draw.status == DrawStatus.DRAWN)
    ),
}


async def find_discrepancies(session: AsyncSession) -> list[Discrepancy]:
    """Run every check. This only reads, and an empty result means that all values agree."""
    return [
        Discrepancy(check_name, *row)
        for check_name, statement in CHECKS.items()
        for row in await session.execute(statement)
    ]
