from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    Text,
    UniqueConstraint,
    case,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.models import Base, Counter, CreationTime, Flag, UuidPrimaryKey

# Shown in place of the name of a user who requested deletion.
FORMER_MEMBER_NAME = "Former member"


class AuthProvider(StrEnum):
    GOOGLE = "google"
    APPLE = "apple"
    FACEBOOK = "facebook"


class UserRole(StrEnum):
    PARTICIPANT = "participant"
    ORGANIZER = "organizer"
    MODERATOR = "moderator"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("auth_provider", "subject"),
        CheckConstraint("coin_balance >= 0", name="coin_balance"),
        CheckConstraint("follower_count >= 0", name="follower_count"),
        CheckConstraint("rating_sum BETWEEN review_count AND review_count * 5", name="rating_sum"),
        Index(None, "subject_hash", postgresql_where=text("subject_hash IS NOT NULL")),
        Index(
            None,
            "deletion_requested_at",
            postgresql_where=text("deletion_requested_at IS NOT NULL AND purged_at IS NULL"),
        ),
        Index(
            None,
            "search_vector",
            postgresql_using="gin",
            postgresql_where=text("role = 'organizer'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    auth_provider: Mapped[AuthProvider]
    # Deletion clears subject. subject_hash then keeps a suspended person from signing up again.
    subject: Mapped[str | None]
    subject_hash: Mapped[str | None]
    email: Mapped[str | None]
    apple_refresh_token: Mapped[str | None]
    apple_client_id: Mapped[str | None]
    role: Mapped[UserRole] = mapped_column(default=UserRole.PARTICIPANT)

    display_name: Mapped[str]
    photo_key: Mapped[str | None]
    bio: Mapped[str | None]
    city: Mapped[str | None]
    categories: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list, server_default="{}")
    social_links: Mapped[list[dict[str, str]]] = mapped_column(
        JSONB, default=list, server_default="[]"
    )
    profile_complete: Mapped[Flag]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed("build_search_vector(display_name)", persisted=True), deferred=True
    )

    last_lat: Mapped[float | None]
    last_lng: Mapped[float | None]
    time_zone: Mapped[str] = mapped_column(default="UTC")

    push_token: Mapped[str | None]
    notify_new_events: Mapped[bool] = mapped_column(default=True, server_default="true")
    notify_draws: Mapped[bool] = mapped_column(default=True, server_default="true")
    notify_reminders: Mapped[bool] = mapped_column(default=True, server_default="true")

    coin_balance: Mapped[Counter]
    follower_count: Mapped[Counter]
    # Totals of the reviews that this user received and that are not hidden.
    review_count: Mapped[Counter]
    rating_sum: Mapped[Counter]

    suspended_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]
    deletion_processed_at: Mapped[datetime | None]
    purged_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    @property
    def is_active(self) -> bool:
        return self.suspended_at is None and self.deletion_requested_at is None


# The SQL equivalent of `User.is_active`.
IS_ACTIVE_USER = User.suspended_at.is_(None) & User.deletion_requested_at.is_(None)
PUBLIC_DISPLAY_NAME = case(
    (User.deletion_requested_at.is_(None), User.display_name), else_=FORMER_MEMBER_NAME
)


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[CreationTime]
