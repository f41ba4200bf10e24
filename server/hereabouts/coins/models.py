from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.models import Base, CreationTime, UuidPrimaryKey


class CoinReason(StrEnum):
    CHALLENGE = "challenge"
    PROFILE = "profile"
    SHARE_APP = "share_app"
    DRAW_ENTRY = "draw_entry"
    REFUND = "refund"


class CoinTransaction(Base):
    """A ledger row. The unique key makes each reward, charge and refund happen once."""

    __tablename__ = "coin_transactions"
    __table_args__ = (
        UniqueConstraint("user_id", "reason", "ref_id"),
        CheckConstraint("amount <> 0", name="amount"),
        Index(None, "user_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    amount: Mapped[int]
    reason: Mapped[CoinReason]
    ref_id: Mapped[str]
    description: Mapped[str]
    created_at: Mapped[CreationTime]
