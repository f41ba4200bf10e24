from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.models import Base, Counter, UuidPrimaryKey


class ChallengeAction(StrEnum):
    OPEN_APP = "open_app"
    VIEW_EVENTS = "view_events"
    FAVORITE = "favorite"
    JOIN = "join"
    SHARE_EVENT = "share_event"


class Challenge(Base):
    __tablename__ = "challenges"
    __table_args__ = (
        UniqueConstraint("active_date", "action"),
        CheckConstraint("target > 0 AND reward > 0", name="positive"),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    action: Mapped[ChallengeAction]
    target: Mapped[int]
    reward: Mapped[int]
    active_date: Mapped[date]


class ChallengeProgress(Base):
    __tablename__ = "challenge_progress"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    challenge_id: Mapped[UUID] = mapped_column(ForeignKey("challenges.id"), primary_key=True)
    count: Mapped[Counter]
    claimed_at: Mapped[datetime | None]


class ChallengeDay(Base):
    """The user's current day, fixed when it starts so that a time zone change cannot reset it."""

    __tablename__ = "challenge_days"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    active_date: Mapped[date]
    ends_at: Mapped[datetime]


class CountedAction(Base):
    """An action on an event that has counted: on `active_date`, or forever when that is null."""

    __tablename__ = "counted_actions"
    __table_args__ = (
        UniqueConstraint(
            "user_id", "action", "event_id", "active_date", postgresql_nulls_not_distinct=True
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[ChallengeAction]
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    active_date: Mapped[date | None]
