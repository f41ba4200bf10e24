from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hereabouts.core.models import Base, CreationTime


class MediaFile(Base):
    __tablename__ = "media_files"

    key: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    unreferenced_since: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
