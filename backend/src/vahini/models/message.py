from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, SmallInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vahini.domain.enums import ChatPreset, NoticeKind
from vahini.models.base import Base, UuidPrimaryKey


class Notice(Base):
    """An entry in a user's inbox. The app derives its text from `kind`."""

    __tablename__ = "notices"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NoticeKind]
    reason: Mapped[str | None]
    amount: Mapped[Decimal | None]
    ride_id: Mapped[UUID | None]
    ticket_id: Mapped[UUID | None]
    # No foreign key, and a copy of the time: a notice outlives its scheduled ride.
    scheduled_ride_id: Mapped[UUID | None]
    pickup_at: Mapped[datetime | None]
    # The user whom a notice to operations is about, unless `ticket_id` identifies that user.
    subject_user_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]


Index("ix_notices_unread", Notice.user_id, postgresql_where=Notice.read_at.is_(None))


class OutboxMessage(Base):
    """A queued SMS. The row is deleted once it is sent, failed or stale."""

    __tablename__ = "outbox_messages"

    id: Mapped[UuidPrimaryKey]
    # The subject of the SMS; `phone` can belong to a different person.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    phone: Mapped[str]
    text: Mapped[str]
    # The account's own number, if `phone` is its emergency contact.
    sender_phone: Mapped[str | None]
    # See SmsSubject. Null for an SMS that cannot become stale.
    subject_key: Mapped[str | None]
    subject_id: Mapped[UUID | None]
    priority: Mapped[int] = mapped_column(SmallInteger)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)


class SmsRecipient(Base):
    """A contact's number that an account has texted. Keyed by the account's number, so that
    deleting the account and registering again resets no limit."""

    __tablename__ = "sms_recipients"

    sender_phone: Mapped[str] = mapped_column(primary_key=True)
    phone: Mapped[str] = mapped_column(primary_key=True)
    last_attempt_at: Mapped[datetime]
    # The last SOS text that the gateway accepted, and the last update that followed it.
    sos_incident_id: Mapped[UUID | None]
    sos_sent_at: Mapped[datetime | None]
    sos_update_key: Mapped[str | None]
    # Set while a text about an SOS is being sent, because the next depends on its outcome.
    leased_until: Mapped[datetime | None]
    # The last night trip whose link the gateway accepted.
    night_ride_id: Mapped[UUID | None]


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
    """A user's socket. The row is valid only while its worker holds the lock `worker_key`."""

    __tablename__ = "open_sockets"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(index=True)
    worker_key: Mapped[int] = mapped_column(BigInteger)
