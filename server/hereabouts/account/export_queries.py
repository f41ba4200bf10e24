"""One query for each section of a data export. Each takes the `user_id` parameter."""

from typing import Any

from sqlalchemy import Select, Uuid, bindparam, select
from sqlalchemy.orm import InstrumentedAttribute

from hereabouts.auth.models import TokenFamily
from hereabouts.challenges.models import Challenge, ChallengeProgress, CountedAction
from hereabouts.coins.models import CoinTransaction
from hereabouts.draws.models import Draw, DrawEntry
from hereabouts.events.models import Announcement, Event, EventView
from hereabouts.events.public_values import PUBLIC_TITLE
from hereabouts.favorites.models import Favorite, Skip
from hereabouts.follows.models import Follow
from hereabouts.moderation.models import ModerationDecision, Report
from hereabouts.notifications.models import Notification
from hereabouts.participations.models import Participation, WaitlistEntry
from hereabouts.reviews.models import Review
from hereabouts.users.models import PUBLIC_DISPLAY_NAME, Block, User

USER_ID = bindparam("user_id", type_=Uuid)
OTHER_USER_NAME = PUBLIC_DISPLAY_NAME.label("display_name")


def select_columns(model: Any, column_names: str) -> Select[Any]:
    """Select the space-separated `column_names`, ordered by the last one."""
    columns = [getattr(model, name) for name in column_names.split()]
    return select(*columns).order_by(columns[-1])


def select_user_rows(user_column: InstrumentedAttribute[Any], column_names: str) -> Select[Any]:
    return select_columns(user_column.class_, column_names).where(user_column == USER_ID)


def select_event_rows(user_column: InstrumentedAttribute[Any], column_names: str) -> Select[Any]:
    """Like `select_user_rows`, with the id and public title of each row's event."""
    return (
        select_user_rows(user_column, f"event_id {column_names}")
        .join(Event, Event.id == user_column.class_.event_id)
        .add_columns(PUBLIC_TITLE.label("event_title"))
    )


EXPORT_QUERIES: dict[str, Select[Any]] = {
    "sign_ins": select_user_rows(TokenFamily.user_id, "push_token revoked_at created_at"),
    "favorites": select_event_rows(Favorite.user_id, "created_at"),
    "skips": select_event_rows(Skip.user_id, "created_at"),
    "views": select_event_rows(EventView.user_id, "created_at"),
    "participations": select_event_rows(Participation.user_id, "status checked_in_at joined_at"),
    "waitlist_entries": select_event_rows(WaitlistEntry.user_id, "created_at"),
    "reviews": select_event_rows(Review.author_id, "rating text hidden updated_at created_at"),
    "follows": select_user_rows(Follow.follower_id, "organizer_id created_at")
    .join(User, User.id == Follow.organizer_id)
    .add_columns(OTHER_USER_NAME),
    "blocks": select_user_rows(Block.blocker_id, "blocked_id created_at")
    .join(User, User.id == Block.blocked_id)
    .add_columns(OTHER_USER_NAME),
    "reports": select_user_rows(
        Report.reporter_id, "target_type target_id reason details created_at"
    ),
    "moderation_decisions": select_user_rows(
        ModerationDecision.target_user_id, "action target_type target_id reason created_at"
    ),
    "notifications": select_user_rows(Notification.user_id, "type title body read_at created_at"),
    "coin_transactions": select_user_rows(
        CoinTransaction.user_id, "amount reason description created_at"
    ),
    "challenge_progress": select_columns(Challenge, "title target reward active_date")
    .join(ChallengeProgress)
    .where(ChallengeProgress.user_id == USER_ID)
    .add_columns(ChallengeProgress.count, ChallengeProgress.claimed_at),
    "challenge_actions": select_event_rows(CountedAction.user_id, "action active_date"),
    "draw_entries": select_user_rows(
        DrawEntry.user_id, "draw_id first_number count voided_at created_at"
    )
    .join(Draw)
    .add_columns(Draw.prize, Draw.seed_hash),
    "prizes": select_event_rows(
        Draw.winner_user_id,
        "prize winning_number redemption_code redemption_instructions redeemed_at resolved_at",
    ),
    "organized_events": select_user_rows(
        Event.organizer_id,
        "id status title description category_id start_at end_at time_zone venue_name address"
        " lat lng capacity price_text published_at created_at",
    ),
    # Never `seed` or `redemption_code`: the organizer must not know them.
    "organized_draws": select_columns(
        Draw,
        "id event_id status prize entry_cost max_entries_per_user closes_at"
        " redemption_instructions total_entries created_at",
    )
    .join(Event)
    .where(Event.organizer_id == USER_ID),
    "announcements": select_columns(Announcement, "event_id text created_at")
    .join(Event)
    .where(Event.organizer_id == USER_ID),
}
