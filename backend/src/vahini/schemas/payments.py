from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from vahini.domain.enums import FeeKind, FeeStatus, PaymentMethod, PaymentStatus, RefundReason
from vahini.schemas.accounts import PersonView
from vahini.schemas.base import Schema
from vahini.schemas.fields import MessageText, Reason, constrain_text

BankReference = Annotated[str, constrain_text(1, 100)]


class PaymentRequest(Schema):
    ride_id: UUID


class PaymentMethodRequest(Schema):
    payment_method: PaymentMethod


class PaymentResultRequest(Schema):
    """The bank's report. `reference` is the `tr` parameter of the UPI link."""

    reference: UUID
    status: Literal[PaymentStatus.PAID, PaymentStatus.FAILED]
    amount: Annotated[Decimal, Field(gt=0, lt=100_000_000, decimal_places=2)]
    provider_ref: BankReference


class PaymentView(Schema):
    id: UUID
    ride_id: UUID
    status: PaymentStatus
    method: PaymentMethod
    amount: float
    paid_at: datetime | None
    # Set once a digital payment's checkout has started. It fails at this time.
    expires_at: datetime | None


class CheckoutView(PaymentView):
    # The link to open. Null when the payment is already paid.
    checkout_url: str | None


class FeeView(Schema):
    id: UUID
    ride_id: UUID
    kind: FeeKind
    amount: float
    status: FeeStatus
    created_at: datetime
    # While an active ride carries the fee, it cannot be paid directly.
    reserved_by_ride_id: UUID | None
    settled_on_ride_id: UUID | None
    dispute_ticket_id: UUID | None
    # Disputed and undecided. No quote carries a held fee.
    is_held: bool
    # The pickup was marked as reached from far away. A dispute waives such a fee at once.
    rests_on_distant_arrival: bool


class FeeDetailView(FeeView):
    # The passenger's latest attempt to pay the fee directly.
    payment: PaymentView | None


class DisputeRequest(Schema):
    text: MessageText


class FeePaymentRequest(Schema):
    reference: BankReference


class FareReductionRequest(Schema):
    fare: Annotated[int, Field(ge=1, lt=100_000_000)]
    # Shown to the passenger and the driver.
    reason: Reason


class CancellationCreditView(Schema):
    """The fee that a cancelled ride earns its driver."""

    amount: float
    status: Literal["pending", "credited", "waived"]


class RefundCompletionRequest(Schema):
    bank_reference: BankReference | None = None


class RideRefundView(Schema):
    id: UUID
    reason: RefundReason
    amount: float
    created_at: datetime
    refunded_at: datetime | None
    # The reference of the refund transfer.
    bank_reference: str | None


class RefundView(RideRefundView):
    passenger: PersonView
    ride_id: UUID
    # Of the original payment.
    provider_ref: str | None
