from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.models import Base, CreationTime, Flag


class ParticipationStatus(StrEnum):
    JOINED = "joined"
    LEFT = "left"


class Participation(Base):
    __tablename__ = "participations"
    __table_args__ = (Index(None, "event_id", "status", "joined_at", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    status: Mapped[ParticipationStatus] = mapped_column(default=ParticipationStatus.JOINED)
    joined_at: Mapped[CreationTime]
    checked_in_at: Mapped[datetime | None]
    # Keeps an author from undoing a moderator's decision by deleting and rewriting the review.
    has_deleted_hidden_review: Mapped[Flag]


class WaitlistEntry(Base):
    __tablename__ = "waitlist_entries"
    __table_args__ = (Index(None, "event_id", "sequence_number"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    # Defines the order, because the clocks of API processes can disagree.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    created_at: Mapped[CreationTime]
