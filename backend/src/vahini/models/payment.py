from datetime import datetime
from decimal import Decimal
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, Index, Numeric, case
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vahini.domain.enums import (
    EarningKind,
    FeeKind,
    FeeStatus,
    PaymentMethod,
    PaymentStatus,
    RefundReason,
)
from vahini.models.account import User
from vahini.models.base import Base, UuidPrimaryKey, inline_values

if TYPE_CHECKING:
    from vahini.models.ride import Ride


class Payment(Base):
    """One attempt to pay what a ride owes: its total, or else the fee that it created."""

    __tablename__ = "payments"

    id: Mapped[UuidPrimaryKey]
    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"), index=True)
    amount: Mapped[Decimal]
    method: Mapped[PaymentMethod]
    status: Mapped[PaymentStatus]
    # The attempt included in the ride's view: the one that settled the ride, or else the latest.
    is_current: Mapped[bool]
    # Opened when the trip ended, so it has the ride's payment method at that time.
    is_first_attempt: Mapped[bool] = mapped_column(server_default="false")
    # Set on a repeated or wrong-amount transfer: the checkout whose reference it named.
    checkout_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    provider_ref: Mapped[str | None]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]

    def mark_paid(self, provider_ref: str, at: datetime) -> None:
        self.status = PaymentStatus.PAID
        self.provider_ref = provider_ref
        self.paid_at = at


PAYMENT_IS_PENDING = Payment.status.in_(inline_values([PaymentStatus.PENDING]))

Index(
    "uq_payments_current",
    Payment.ride_id,
    unique=True,
    postgresql_where=Payment.is_current.expression,
)
Index("uq_payments_pending", Payment.ride_id, unique=True, postgresql_where=PAYMENT_IS_PENDING)


class PendingFee(Base):
    __tablename__ = "pending_fees"
    __table_args__ = (Index(None, "passenger_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    passenger_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The ride that created the fee, and its driver, who is credited once the fee is paid.
    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"), unique=True)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[FeeKind]
    amount: Mapped[Decimal]
    status: Mapped[FeeStatus]
    rests_on_distant_arrival: Mapped[bool]
    reserved_by_ride_id: Mapped[UUID | None] = mapped_column(ForeignKey("rides.id"), index=True)
    settled_on_ride_id: Mapped[UUID | None] = mapped_column(ForeignKey("rides.id"), index=True)
    dispute_ticket_id: Mapped[UUID | None] = mapped_column(ForeignKey("tickets.id"))
    # Disputed and undecided.
    is_held: Mapped[bool] = mapped_column(default=False, server_default="false")
    created_at: Mapped[datetime]
    # A fee is settled when its carrying ride completes, and paid when that money arrives.
    paid_at: Mapped[datetime | None]

    payment: Mapped[Payment | None] = relationship(
        primaryjoin="and_(foreign(Payment.ride_id) == PendingFee.ride_id, Payment.is_current)",
        lazy="raise",
        viewonly=True,
    )

    @property
    def carrying_ride_id(self) -> UUID | None:
        return self.reserved_by_ride_id or self.settled_on_ride_id


class Earning(Base):
    """An entry of a driver's append-only ledger.

    `amount` is negative when it is taken from the driver, except on a FEE_COLLECTED line.
    """

    __tablename__ = "earnings"
    __table_args__ = (Index(None, "driver_id", "at", "id"),)

    id: Mapped[UuidPrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Null on a settlement.
    ride_id: Mapped[UUID | None] = mapped_column(ForeignKey("rides.id"))
    kind: Mapped[EarningKind]
    amount: Mapped[Decimal]
    at: Mapped[datetime]
    # Orders lines that have the same `at`.
    line_number: Mapped[int] = mapped_column(Identity())
    # A settlement's transfer reference, which erasure clears, and its idempotency key.
    reference: Mapped[str | None]
    request_id: Mapped[str | None]
    # Set once the driver's LedgerTotal includes this line.
    is_in_total: Mapped[bool] = mapped_column(default=False, server_default="false")

    ride: Mapped["Ride"] = relationship(lazy="raise", viewonly=True)


# A line's effect on what the operator owes the driver, who already holds the cash fares.
BALANCE_CHANGE = case(
    (Earning.kind == EarningKind.CASH_FARE, Decimal(0)),
    (Earning.kind == EarningKind.FEE_COLLECTED, -Earning.amount),
    else_=Earning.amount,
)
EARNING_IS_NEW = ~Earning.is_in_total

Index("ix_earnings_new", Earning.driver_id, postgresql_where=EARNING_IS_NEW)
Index(
    "uq_earnings_settlement_request",
    Earning.driver_id,
    Earning.request_id,
    unique=True,
    postgresql_where=Earning.request_id.is_not(None),
)


class LedgerTotal(Base):
    """The sum of a driver's lines that have `is_in_total`."""

    __tablename__ = "ledger_totals"

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    balance: Mapped[Decimal] = mapped_column(Numeric(14, 2))
    last_settled_at: Mapped[datetime | None]


class Refund(Base):
    """Money that the operator must return to a passenger."""

    __tablename__ = "refunds"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    passenger_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id"), index=True)
    # The payment being refunded. It belongs to a later ride if that ride carried the fee.
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"), index=True)
    reason: Mapped[RefundReason]
    amount: Mapped[Decimal]
    provider_ref: Mapped[str | None]
    # The reference of the refund transfer.
    bank_reference: Mapped[str | None]
    created_at: Mapped[datetime]
    refunded_at: Mapped[datetime | None]

    passenger: Mapped[User] = relationship(lazy="raise", viewonly=True)


Index("ix_refunds_due", Refund.created_at, Refund.id, postgresql_where=Refund.refunded_at.is_(None))
