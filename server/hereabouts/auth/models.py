from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.models import Base, CreationTime, UuidPrimaryKey


class TokenFamily(Base):
    """One sign-in on one device. Revoking it invalidates its access and refresh tokens."""

    __tablename__ = "token_families"
    __table_args__ = (Index(None, "push_token", postgresql_where="push_token IS NOT NULL"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    push_token: Mapped[str | None]
    revoked_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    id: Mapped[UuidPrimaryKey]
    family_id: Mapped[UUID] = mapped_column(
        ForeignKey("token_families.id", ondelete="CASCADE"), index=True
    )
    parent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("refresh_tokens.id", ondelete="SET NULL"), index=True
    )
    token_hash: Mapped[str] = mapped_column(unique=True)
    used_at: Mapped[datetime | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
