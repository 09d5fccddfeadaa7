from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from vahini.domain.enums import FeeKind, FeeStatus, PaymentMethod, PaymentStatus, RefundReason
from vahini.schemas.accounts import PersonView
from vahini.schemas.base import Schema
from vahini.schemas.fields import MessageText, constrain_text


class PaymentRequest(Schema):
    ride_id: UUID


class PaymentMethodRequest(Schema):
    payment_method: PaymentMethod


class PaymentResultRequest(Schema):
    """The bank's report. `reference` is the `tr` parameter of the UPI link."""

    reference: UUID
    status: Literal[PaymentStatus.PAID, PaymentStatus.FAILED]
    amount: Decimal
    provider_ref: Annotated[str, constrain_text(1, 100)]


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
    # The pickup was marked as reached from far away. A dispute waives such a fee at once.
    rests_on_distant_arrival: bool


class FeeDetailView(FeeView):
    # Her latest attempt to pay the fee directly.
    payment: PaymentView | None


class DisputeRequest(Schema):
    text: MessageText


class RefundView(Schema):
    id: UUID
    passenger: PersonView
    ride_id: UUID
    reason: RefundReason
    amount: float
    provider_ref: str | None
    created_at: datetime
    refunded_at: datetime | None
