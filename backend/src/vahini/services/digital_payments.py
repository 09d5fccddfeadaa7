"""Checkouts and their results. Only the bank's callback marks a digital payment paid."""

import hmac
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import FeeStatus, PaymentMethod, PaymentStatus, RefundReason
from vahini.domain.ride_status import RideStatus
from vahini.errors import (
    FeeReservedError,
    InvalidInputError,
    NotFoundError,
    UnauthenticatedError,
    WrongStateError,
)
from vahini.models.account import User
from vahini.models.payment import PAYMENT_IS_PENDING, Payment, PendingFee, Refund
from vahini.models.ride import Ride
from vahini.realtime.publisher import publish_change
from vahini.schemas.events import Topic
from vahini.schemas.payments import CheckoutView, PaymentResultRequest, PaymentView
from vahini.services.context import Context
from vahini.services.fee_actions import lock_fee
from vahini.services.fees import list_fees_where, settle_directly
from vahini.services.ledger import credit_ride
from vahini.services.payments import (
    COLLECTION_TIMEOUT,
    check_collecting,
    check_payment_method,
    end_collection,
    fail_pending_payment,
    find_current_payment,
    open_payment,
    retire_current_payment,
)
from vahini.services.refunds import add_refund
from vahini.services.ride_state import (
    check_status,
    lock_own_ride,
    lock_ride,
    process_due_rides,
    publish_ride_update,
)

CHECKOUT_TIMEOUT = timedelta(minutes=5)


async def start_ride_checkout(context: Context, passenger: User, ride_id: UUID) -> CheckoutView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, passenger, ride_id)
        check_status(ride, RideStatus.COMPLETED)
        payment = await find_current_payment(session, ride)
        if payment is None or not is_paid_digitally(payment):
            check_collecting(ride)
            ride.payment_method = PaymentMethod.DIGITAL
            ride.collection_due_at = context.get_now() + COLLECTION_TIMEOUT
            payment = await prepare_checkout(context, session, ride, ride.amount_due)
    return build_checkout_view(context, payment)


async def start_fee_checkout(context: Context, passenger: User, fee_id: UUID) -> CheckoutView:
    async with context.begin_transaction() as session:
        fee = await lock_fee(session, passenger, fee_id)
        ride = await session.get_one(Ride, fee.ride_id)
        payment = await find_current_payment(session, ride)
        if payment is None or not is_paid_digitally(payment):
            if fee.status is not FeeStatus.OPEN:
                raise WrongStateError(f"fee_id={fee_id} has status={fee.status}")
            if fee.reserved_by_ride_id is not None:
                raise FeeReservedError(f"ride_id={fee.reserved_by_ride_id} carries fee_id={fee_id}")
            payment = await prepare_checkout(context, session, ride, fee.amount)
    return build_checkout_view(context, payment)


def is_paid_digitally(payment: Payment) -> bool:
    return (payment.method, payment.status) == (PaymentMethod.DIGITAL, PaymentStatus.PAID)


async def prepare_checkout(
    context: Context, session: AsyncSession, ride: Ride, amount: Decimal
) -> Payment:
    """Reuse a pending digital payment, so that a retry cannot make her pay twice."""
    check_payment_method(context, PaymentMethod.DIGITAL)
    now = context.get_now()
    payment = await find_current_payment(session, ride)
    resumable_state = (PaymentMethod.DIGITAL, PaymentStatus.PENDING)
    if payment is None or (payment.method, payment.status) != resumable_state:
        payment = await open_payment(session, ride, PaymentMethod.DIGITAL, amount, now)
    payment.expires_at = payment.expires_at or now + CHECKOUT_TIMEOUT
    publish_payment_update(session, ride)
    return payment


def build_checkout_view(context: Context, payment: Payment) -> CheckoutView:
    gateway = context.adapters.payment_gateway
    checkout_url = None
    if gateway is not None and payment.status is PaymentStatus.PENDING:
        checkout_url = gateway.start_checkout(payment.id, payment.amount)
    return CheckoutView(**dict(PaymentView.model_validate(payment)), checkout_url=checkout_url)


def verify_signature(context: Context, body: bytes, signature: str) -> None:
    secret = context.settings.payment_callback_secret
    if secret is None:
        raise UnauthenticatedError("PAYMENT_CALLBACK_SECRET is not set")
    expected_signature = hmac.new(secret.get_secret_value().encode(), body, "sha256").hexdigest()
    if not hmac.compare_digest(signature.lower().encode(), expected_signature.encode()):
        raise UnauthenticatedError("X-Signature does not match the body")


async def record_payment_result(context: Context, result: PaymentResultRequest) -> None:
    """Repeated and late results are safe."""
    async with context.begin_transaction() as session:
        payment = await session.get(Payment, result.reference)
        if payment is None or payment.method is not PaymentMethod.DIGITAL:
            raise NotFoundError(f"reference={result.reference} names no digital payment")
        if result.amount != payment.amount:
            raise InvalidInputError(f"amount={result.amount} differs from {payment.amount}")
        ride = await lock_ride(session, payment.ride_id)
        await session.refresh(payment)

        if result.status is PaymentStatus.PAID and payment.paid_at is None:
            payment.status = PaymentStatus.PAID
            payment.paid_at = now = context.get_now()
            payment.provider_ref = result.provider_ref
            await apply_received_payment(session, ride, payment, now)
        elif payment.status is PaymentStatus.PENDING:
            await fail_checkout(session, ride)


async def apply_received_payment(
    session: AsyncSession, ride: Ride, payment: Payment, now: datetime
) -> None:
    """Settle the ride's debt if it is still open, or else list the payment for refund."""
    open_fees = await list_fees_where(
        session, PendingFee.ride_id == ride.id, PendingFee.status == FeeStatus.OPEN
    )
    if ride.collection_due_at is None and not open_fees:
        refund = Refund(
            passenger_id=ride.passenger_id,
            ride_id=ride.id,
            payment_id=payment.id,
            reason=RefundReason.DUPLICATE_PAYMENT,
            amount=payment.amount,
            provider_ref=payment.provider_ref,
            created_at=now,
        )
        add_refund(session, refund)
        return

    await retire_current_payment(session, ride)
    payment.is_current = True
    ride.payment_method = PaymentMethod.DIGITAL
    if open_fees:
        await settle_directly(session, open_fees[0], now)
        publish_ride_update(session, ride)
    else:
        await credit_ride(session, ride, PaymentMethod.DIGITAL, now)
        await end_collection(session, ride)


async def fail_checkout(session: AsyncSession, ride: Ride) -> None:
    await fail_pending_payment(session, ride)
    publish_payment_update(session, ride)


async def fail_overdue_checkouts(context: Context) -> None:
    overdue_ride_ids = select(Payment.ride_id).where(
        PAYMENT_IS_PENDING, Payment.expires_at <= context.get_now()
    )
    await process_due_rides(context, Ride.id.in_(overdue_ride_ids), fail_checkout)


def publish_payment_update(session: AsyncSession, ride: Ride) -> None:
    publish_ride_update(session, ride)
    publish_change(session, ride.passenger_id, Topic.FEES)
