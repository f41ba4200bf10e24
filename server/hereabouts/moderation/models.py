from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.models import Base, CreationTime, UuidPrimaryKey


class TargetType(StrEnum):
    REVIEW = "review"
    EVENT = "event"
    PROFILE = "profile"
    DRAW = "draw"


class ReportReason(StrEnum):
    SPAM = "spam"
    ABUSE = "abuse"
    MISLEADING = "misleading"
    INAPPROPRIATE = "inappropriate"
    OTHER = "other"


class ModerationAction(StrEnum):
    APPROVE_EVENT = "approve_event"
    REJECT_EVENT = "reject_event"
    DISMISS_REPORT = "dismiss_report"
    HIDE_REVIEW = "hide_review"
    UNHIDE_REVIEW = "unhide_review"
    CANCEL_EVENT = "cancel_event"
    CANCEL_DRAW = "cancel_draw"
    SUSPEND_USER = "suspend_user"
    REINSTATE_USER = "reinstate_user"


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "target_type", "target_id"),
        Index(None, "target_type", "target_id", postgresql_where=text("resolved_at IS NULL")),
        Index("ix_reports_open", "created_at", "id", postgresql_where=text("resolved_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    target_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[ReportReason]
    details: Mapped[str] = mapped_column(default="")
    resolved_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


class ModerationDecision(Base):
    __tablename__ = "moderation_decisions"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "target_user_id", "action"))

    id: Mapped[UuidPrimaryKey]
    moderator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[ModerationAction] = mapped_column(index=True)
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    target_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]
