from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.models import Base, CreationTime


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (
        CheckConstraint("follower_id <> organizer_id", name="distinct_users"),
        Index(None, "organizer_id", "follower_id"),
        Index(None, "follower_id", "created_at", "organizer_id"),
    )

    follower_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    organizer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[CreationTime]
