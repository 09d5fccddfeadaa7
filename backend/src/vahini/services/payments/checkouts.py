"""Checkouts and their results. Only the bank's callback marks a digital payment paid."""

import hmac
from datetime import datetime, timedelta
from decimal import Decimal
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import FeeStatus, NoticeKind, PaymentMethod, PaymentStatus, RefundReason
from vahini.domain.ride_status import RideStatus
from vahini.errors import (
    FeeReservedError,
    NotFoundError,
    UnauthenticatedError,
    WrongStateError,
)
from vahini.models.account import User
from vahini.models.message import Notice
from vahini.models.payment import PAYMENT_IS_PENDING, Payment, PendingFee
from vahini.models.ride import Ride
from vahini.realtime.publisher import publish_change
from vahini.schemas.events import Topic
from vahini.schemas.payments import CheckoutView, PaymentResultRequest, PaymentView
from vahini.services.common.context import Context
from vahini.services.notifications.notices import add_notice
from vahini.services.payments.attempts import (
    clear_current_payment,
    find_current_payment,
    open_payment,
)
from vahini.services.payments.collection import (
    COLLECTION_TIMEOUT,
    check_collection_open,
    check_payment_method,
    end_collection,
)
from vahini.services.payments.fee_transitions import list_fees_where, lock_fee, settle_fee_directly
from vahini.services.payments.ledger import credit_ride
from vahini.services.payments.refunds import add_refund, build_refund
from vahini.services.rides.locking import lock_own_ride, lock_ride, process_due_rides
from vahini.services.rides.state import check_status, publish_ride_update

CHECKOUT_TIMEOUT = timedelta(minutes=5)


async def start_ride_checkout(context: Context, passenger: User, ride_id: UUID) -> CheckoutView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, passenger, ride_id)
        check_status(ride, RideStatus.COMPLETED)
        payment = await find_current_payment(session, ride.id)
        if payment is None or not _is_paid_digitally(payment):
            check_collection_open(ride)
            ride.payment_method = PaymentMethod.DIGITAL
            ride.collection_due_at = context.get_now() + COLLECTION_TIMEOUT
            payment = await _prepare_checkout(context, session, ride, ride.amount_due)
    return _build_checkout_view(context, payment)


async def start_fee_checkout(context: Context, passenger: User, fee_id: UUID) -> CheckoutView:
    async with context.begin_transaction() as session:
        fee = await lock_fee(session, passenger, fee_id)
        ride = await session.get_one(Ride, fee.ride_id)
        payment = await find_current_payment(session, ride.id)
        if payment is None or not _is_paid_digitally(payment):
            if fee.status is not FeeStatus.OPEN:
                raise WrongStateError(f"fee_id={fee_id} has status={fee.status}")
            if fee.reserved_by_ride_id is not None:
                raise FeeReservedError(f"ride_id={fee.reserved_by_ride_id} carries fee_id={fee_id}")
            payment = await _prepare_checkout(context, session, ride, fee.amount)
    return _build_checkout_view(context, payment)


def _is_paid_digitally(payment: Payment) -> bool:
    return (payment.method, payment.status) == (PaymentMethod.DIGITAL, PaymentStatus.PAID)


async def _prepare_checkout(
    context: Context, session: AsyncSession, ride: Ride, amount: Decimal
) -> Payment:
    """Reuse a pending digital payment, so that a retry cannot charge the passenger twice."""
    check_payment_method(context, PaymentMethod.DIGITAL)
    now = context.get_now()
    payment = await find_current_payment(session, ride.id)
    resumable_state = (PaymentMethod.DIGITAL, PaymentStatus.PENDING)
    if payment is None or (payment.method, payment.status) != resumable_state:
        payment = await open_payment(session, ride, PaymentMethod.DIGITAL, amount, now)
    payment.expires_at = payment.expires_at or now + CHECKOUT_TIMEOUT
    _publish_payment_update(session, ride)
    return payment


def _build_checkout_view(context: Context, payment: Payment) -> CheckoutView:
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
        ride = await lock_ride(session, payment.ride_id)
        await session.refresh(payment)
        now = context.get_now()

        if result.status is PaymentStatus.PAID:
            if await _is_transfer_recorded(session, payment, result):
                return
            await _record_transfer(session, ride, payment, result, now)
        if payment.status is PaymentStatus.PENDING:
            await _fail_checkout(session, ride, now)


async def _is_transfer_recorded(
    session: AsyncSession, checkout: Payment, result: PaymentResultRequest
) -> bool:
    """Erasure clears provider_ref, so a null one matches every reference."""
    is_recorded = exists().where(
        Payment.ride_id == checkout.ride_id,
        (Payment.id == checkout.id) | (Payment.checkout_id == checkout.id),
        Payment.paid_at.is_not(None),
        Payment.amount == result.amount,
        (Payment.provider_ref == result.provider_ref) | Payment.provider_ref.is_(None),
    )
    return bool(await session.scalar(select(is_recorded)))


async def _record_transfer(
    session: AsyncSession,
    ride: Ride,
    checkout: Payment,
    result: PaymentResultRequest,
    now: datetime,
) -> None:
    """Only the first transfer of the checkout's amount pays it. Any other is listed for refund."""
    has_expected_amount = result.amount == checkout.amount
    if has_expected_amount and checkout.paid_at is None:
        checkout.mark_paid(result.provider_ref, now)
        await _apply_received_payment(session, ride, checkout, now)
        return

    transfer = Payment(
        id=uuid4(),
        ride_id=ride.id,
        checkout_id=checkout.id,
        amount=result.amount,
        method=PaymentMethod.DIGITAL,
        is_current=False,
        created_at=now,
    )
    transfer.mark_paid(result.provider_ref, now)
    session.add(transfer)
    await session.flush()
    reason = RefundReason.DUPLICATE_PAYMENT if has_expected_amount else RefundReason.WRONG_AMOUNT
    add_refund(session, ride, build_refund(transfer, reason, transfer.amount, now))


async def _apply_received_payment(
    session: AsyncSession, ride: Ride, payment: Payment, now: datetime
) -> None:
    """Settle the ride's debt if it is still open, and list what exceeds it for refund."""
    fee = next(iter(await list_fees_where(session, PendingFee.ride_id == ride.id)), None)
    if ride.collection_due_at is not None:
        await _accept_payment(session, ride, payment, ride.amount_due, now)
        await credit_ride(session, ride, PaymentMethod.DIGITAL, now)
        await end_collection(session, ride)
    elif fee is not None and fee.status is FeeStatus.OPEN:
        await _accept_payment(session, ride, payment, fee.amount, now)
        await settle_fee_directly(session, fee, now)
    else:
        was_waived = fee is not None and fee.status is FeeStatus.WAIVED
        reason = RefundReason.WAIVED_FEE if was_waived else RefundReason.DUPLICATE_PAYMENT
        add_refund(session, ride, build_refund(payment, reason, payment.amount, now))


async def _accept_payment(
    session: AsyncSession, ride: Ride, payment: Payment, amount_due: Decimal, now: datetime
) -> None:
    """`payment` exceeds `amount_due` if the debt fell after its checkout had started."""
    await clear_current_payment(session, ride)
    payment.is_current = True
    ride.payment_method = PaymentMethod.DIGITAL
    if excess := payment.amount - amount_due:
        add_refund(session, ride, build_refund(payment, RefundReason.WRONG_AMOUNT, excess, now))


async def _fail_checkout(session: AsyncSession, ride: Ride, now: datetime) -> None:
    payment = await find_current_payment(session, ride.id)
    assert payment is not None, "a pending payment is the ride's current payment"
    payment.status = PaymentStatus.FAILED
    notice = Notice(
        user_id=ride.passenger_id,
        kind=NoticeKind.PAYMENT_FAILED,
        amount=payment.amount,
        ride_id=ride.id,
        created_at=now,
    )
    add_notice(session, notice)
    _publish_payment_update(session, ride)


async def fail_overdue_checkouts(context: Context) -> None:
    now = context.get_now()
    overdue_ride_ids = select(Payment.ride_id).where(PAYMENT_IS_PENDING, Payment.expires_at <= now)
    await process_due_rides(
        context, Ride.id.in_(overdue_ride_ids), partial(_fail_checkout, now=now)
    )


def _publish_payment_update(session: AsyncSession, ride: Ride) -> None:
    publish_ride_update(session, ride)
    publish_change(session, ride.passenger_id, Topic.FEES)
