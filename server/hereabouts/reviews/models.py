from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.models import Base, CreationTime, Flag, UuidPrimaryKey


class Review(Base):
    __tablename__ = "reviews"
    __table_args__ = (
        UniqueConstraint("author_id", "event_id"),
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating"),
        Index(None, "organizer_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    organizer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), index=True)
    rating: Mapped[int]
    text: Mapped[str] = mapped_column(default="")
    hidden: Mapped[Flag]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
