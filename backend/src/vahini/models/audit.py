from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vahini.models.base import Base, UuidPrimaryKey


class AuditEntry(Base):
    __tablename__ = "audit_entries"

    id: Mapped[UuidPrimaryKey]
    operator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[str]
    # The subject of the action. Erasing that account clears `detail`.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    detail: Mapped[str | None]
    at: Mapped[datetime] = mapped_column(index=True)
