"""Draws, their entries, and the ledger rows that pay for them."""

from datetime import datetime, timedelta

from dev.seed.catalog import DrawSpec, EventSpec, build_seed_id
from dev.seed.context import SeedContext
from hereabouts.coins.models import CoinReason, CoinTransaction
from hereabouts.draws.models import Draw, DrawCancelReason, DrawEntry, DrawStatus
from hereabouts.draws.redemption import generate_redemption_code
from hereabouts.draws.winning_number import SEED_SIZE_BYTES, compute_winning_number, hash_seed
from hereabouts.events.models import Event, EventStatus
from hereabouts.users.models import User

MAX_ENTRIES_PER_USER = 5
CHALLENGE_REWARDS = (("View 5 events", 10), ("Save 3 events", 15), ("Join an event", 20))


def add_transaction(
    context: SeedContext,
    user: User,
    amount: int,
    reason: CoinReason,
    ref_id: object,
    description: str,
    created_at: datetime,
) -> None:
    user.coin_balance += amount
    context.add_rows(
        CoinTransaction(
            user_id=user.id,
            amount=amount,
            reason=reason,
            ref_id=str(ref_id),
            description=description,
            created_at=created_at,
        )
    )


def add_challenge_rewards(context: SeedContext, user: User, reward_count: int) -> None:
    """Add one reward a day, ending yesterday."""
    for index in range(reward_count):
        title, amount = CHALLENGE_REWARDS[index % len(CHALLENGE_REWARDS)]
        created_at = context.now - timedelta(days=index + 1)
        ref_id = build_seed_id("challenges", str(index))
        add_transaction(context, user, amount, CoinReason.CHALLENGE, ref_id, title, created_at)


def add_draw(context: SeedContext, spec: EventSpec, event: Event) -> Draw:
    draw = Draw(
        id=build_seed_id("draws", spec.title),
        event_id=event.id,
        status=DrawStatus.OPEN,
        prize=spec.draw.prize,
        entry_cost=spec.draw.entry_cost,
        max_entries_per_user=MAX_ENTRIES_PER_USER,
        closes_at=event.end_at,
        redemption_instructions=spec.draw.redemption_instructions,
        total_entries=0,
        seed=context.random.randbytes(SEED_SIZE_BYTES),
        created_at=event.published_at,
    )
    context.add_rows(draw)
    entries = add_entries(context, spec.draw, draw)
    if event.status == EventStatus.CANCELLED:
        refund_entries(context, draw, entries, event.cancelled_at)
    elif spec.is_past:
        pick_winner(context, spec.draw, draw, entries)
    draw.seed_hash = hash_seed(draw.seed)
    return draw


def add_entries(context: SeedContext, spec: DrawSpec, draw: Draw) -> dict[User, DrawEntry]:
    entry_counts = {
        member: context.random.randint(1, MAX_ENTRIES_PER_USER)
        for member in context.pick_members(spec.entrant_count)
    }
    if spec.participant_entry_count:
        entry_counts[context.participant] = spec.participant_entry_count

    entries = {}
    created_at = min(draw.closes_at, context.now) - timedelta(days=1, hours=draw.entry_cost)
    for user, entry_count in entry_counts.items():
        entry_id = build_seed_id("entries", str(draw.id), user.subject)
        entries[user] = DrawEntry(
            id=entry_id,
            draw_id=draw.id,
            user_id=user.id,
            first_number=draw.total_entries + 1,
            count=entry_count,
            idempotency_key=str(entry_id),
            created_at=created_at,
        )
        draw.total_entries += entry_count
        cost = entry_count * draw.entry_cost
        if user is not context.participant:
            reason = CoinReason.CHALLENGE
            add_transaction(context, user, cost, reason, entry_id, "Challenges", draw.created_at)
        reason = CoinReason.DRAW_ENTRY
        add_transaction(context, user, -cost, reason, entry_id, draw.prize, created_at)
    context.add_rows(*entries.values())
    return entries


def refund_entries(
    context: SeedContext, draw: Draw, entries: dict[User, DrawEntry], cancelled_at: datetime
) -> None:
    draw.status = DrawStatus.CANCELLED
    draw.cancel_reason = DrawCancelReason.EVENT_CANCELLED
    draw.resolved_at = cancelled_at
    for user, entry in entries.items():
        cost = entry.count * draw.entry_cost
        add_transaction(context, user, cost, CoinReason.REFUND, draw.id, draw.prize, cancelled_at)


def pick_winner(
    context: SeedContext, spec: DrawSpec, draw: Draw, entries: dict[User, DrawEntry]
) -> None:
    """Try seeds until one gives the outcome in `spec`, so that the result is verifiable."""
    while True:
        draw.seed = context.random.randbytes(SEED_SIZE_BYTES)
        draw.winning_number = compute_winning_number(draw.seed, draw.id, draw.total_entries, [])
        winner = next(
            user
            for user, entry in entries.items()
            if draw.winning_number < entry.first_number + entry.count
        )
        if (winner is context.participant) == spec.is_won_by_participant:
            break
    draw.status = DrawStatus.DRAWN
    draw.winner_user_id = winner.id
    draw.redemption_code = generate_redemption_code()
    draw.resolved_at = draw.closes_at
