from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, SmallInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vahini.domain.enums import ReportReason, ReportStatus, TicketCategory, TicketStatus
from vahini.models.account import User
from vahini.models.base import Base, UuidPrimaryKey


class TicketMessage(Base):
    __tablename__ = "ticket_messages"
    __table_args__ = (UniqueConstraint("ticket_id", "sequence_number"),)

    id: Mapped[UuidPrimaryKey]
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("tickets.id"))
    sequence_number: Mapped[int]
    request_id: Mapped[UUID]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    is_from_support: Mapped[bool]
    text: Mapped[str]
    at: Mapped[datetime]


class Ticket(Base):
    __tablename__ = "tickets"
    __table_args__ = (
        Index(None, "user_id", "updated_at", "id"),
        Index(None, "status", "updated_at", "id"),
        Index(None, "updated_at", "id"),
        Index(None, "status", "queue_rank", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    ride_id: Mapped[UUID | None] = mapped_column(ForeignKey("rides.id"))
    category: Mapped[TicketCategory]
    status: Mapped[TicketStatus]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    # Copied from the last message, so that a list of tickets reads no messages.
    last_message_preview: Mapped[str]
    is_awaiting_support: Mapped[bool]
    # Ascending: tickets that await support come first, and Safety leads each group.
    queue_rank: Mapped[int] = mapped_column(
        SmallInteger,
        Computed(
            "CASE WHEN is_awaiting_support THEN 0 ELSE 2 END"
            " + CASE WHEN category = 'safety' THEN 0 ELSE 1 END",
            persisted=True,
        ),
    )

    user: Mapped[User] = relationship(lazy="raise")
    messages: Mapped[list[TicketMessage]] = relationship(
        lazy="raise", order_by=TicketMessage.sequence_number
    )


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "status", "created_at", "id"), Index(None, "created_at", "id"))

    id: Mapped[UuidPrimaryKey]
    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"), index=True)
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reported_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[ReportReason]
    text: Mapped[str]
    status: Mapped[ReportStatus]
    created_at: Mapped[datetime]

    reporter: Mapped[User] = relationship(lazy="raise", foreign_keys=reporter_id)
    reported_user: Mapped[User] = relationship(lazy="raise", foreign_keys=reported_user_id)


class BlockedPair(Base):
    """A passenger and a driver who are never matched again."""

    __tablename__ = "blocked_pairs"

    passenger_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
