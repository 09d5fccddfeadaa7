from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, SmallInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vahini.domain.enums import ChatPreset, NoticeKind
from vahini.models.base import Base, UuidPrimaryKey


class Notice(Base):
    """An entry in a user's inbox. The app chooses its words from `kind`."""

    __tablename__ = "notices"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NoticeKind]
    reason: Mapped[str | None]
    amount: Mapped[Decimal | None]
    ride_id: Mapped[UUID | None]
    ticket_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


Index("ix_notices_unread", Notice.user_id, postgresql_where=Notice.read_at.is_(None))


class OutboxMessage(Base):
    """An SMS that waits to be sent. The row is deleted once the gateway has accepted it."""

    __tablename__ = "outbox_messages"

    id: Mapped[UuidPrimaryKey]
    # The user whom the text is about; `phone` can be someone else's.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    phone: Mapped[str]
    text: Mapped[str]
    priority: Mapped[int] = mapped_column(SmallInteger)
    # The SOS whose screen shows whether this message was sent.
    incident_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)


class ChatMessage(Base):
    __tablename__ = "chat_messages"
    __table_args__ = (UniqueConstraint("ride_id", "sequence_number"),)

    id: Mapped[UuidPrimaryKey]
    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"))
    sequence_number: Mapped[int]
    request_id: Mapped[UUID]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str | None]
    preset: Mapped[ChatPreset | None]
    at: Mapped[datetime] = mapped_column(index=True)


class OpenSocket(Base):
    """A user's socket. It counts only while its worker holds the lock `worker_key`."""

    __tablename__ = "open_sockets"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(index=True)
    worker_key: Mapped[int] = mapped_column(BigInteger)
