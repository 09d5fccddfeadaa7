"""Collecting a completed ride's total. The total is either paid or converted to a fee."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import FeeKind, PaymentMethod, PaymentStatus
from vahini.domain.ride_status import RideStatus
from vahini.errors import CollectionClosedError, PaymentMethodUnavailableError
from vahini.models.account import User
from vahini.models.payment import PAYMENT_IS_PENDING, Payment, PendingFee
from vahini.models.ride import Ride
from vahini.schemas.rides import RideView
from vahini.services.common.context import Context
from vahini.services.common.uptime import has_uptime
from vahini.services.payments.attempts import (
    add_payment,
    fail_pending_payment,
    find_current_payment,
    open_payment,
)
from vahini.services.payments.fee_transitions import charge_fee, list_fees_where
from vahini.services.payments.ledger import credit_ride
from vahini.services.rides.locking import lock_own_ride, process_due_rides
from vahini.services.rides.offer_state import release_driver
from vahini.services.rides.state import check_status, publish_ride_update
from vahini.services.rides.views import load_ride_view

COLLECTION_TIMEOUT = timedelta(minutes=30)
# The driver may have left before a later switch to cash, so such a switch proves no payment.
RIDE_IS_PAID_BY_TIMEOUT = and_(
    Ride.payment_method == PaymentMethod.CASH,
    exists().where(
        Payment.ride_id == Ride.id, Payment.is_first_attempt, Payment.method == PaymentMethod.CASH
    ),
)
# Does not update a loaded Payment. find_current_payment reloads it.
MARK_PENDING_PAYMENT_PAID = (
    update(Payment)
    .where(Payment.ride_id == bindparam("paid_ride_id"), PAYMENT_IS_PENDING)
    .values(status=PaymentStatus.PAID, paid_at=bindparam("now"))
    .execution_options(dml_strategy="core_only")
)


def list_payment_methods(context: Context) -> list[PaymentMethod]:
    if context.adapters.payment_gateway is None:
        return [PaymentMethod.CASH]
    return [PaymentMethod.CASH, PaymentMethod.DIGITAL]


def check_payment_method(context: Context, method: PaymentMethod) -> None:
    if method not in list_payment_methods(context):
        raise PaymentMethodUnavailableError(f"paymentMethod={method} is not offered")


def check_collection_open(ride: Ride) -> None:
    check_status(ride, RideStatus.COMPLETED)
    if ride.collection_due_at is None:
        raise CollectionClosedError(f"ride_id={ride.id} is paid, or its total has become a fee")


def start_collection(session: AsyncSession, ride: Ride, now: datetime) -> None:
    """A ride has no payment before it ends."""
    ride.collection_due_at = now + COLLECTION_TIMEOUT
    payment = add_payment(session, ride, ride.payment_method, ride.amount_due, now)
    payment.is_first_attempt = True


async def _restart_collection(session: AsyncSession, ride: Ride, now: datetime) -> None:
    ride.collection_due_at = now + COLLECTION_TIMEOUT
    await open_payment(session, ride, ride.payment_method, ride.amount_due, now)


async def end_collection(session: AsyncSession, ride: Ride) -> None:
    ride.collection_due_at = None
    publish_ride_update(session, ride)
    await release_driver(session, ride)


async def _collect_cash(session: AsyncSession, ride: Ride, now: datetime) -> None:
    if ride.payment_method is not PaymentMethod.CASH:
        ride.payment_method = PaymentMethod.CASH
        await open_payment(session, ride, PaymentMethod.CASH, ride.amount_due, now)
    await session.execute(MARK_PENDING_PAYMENT_PAID, {"paid_ride_id": ride.id, "now": now})
    await credit_ride(session, ride, PaymentMethod.CASH, now)
    await end_collection(session, ride)


async def _convert_total_to_fee(session: AsyncSession, ride: Ride, now: datetime) -> None:
    await fail_pending_payment(session, ride)
    charge_fee(session, ride, FeeKind.UNPAID_RIDE, ride.amount_due, now)
    await end_collection(session, ride)


async def change_payment_method(
    context: Context, passenger: User, ride_id: UUID, method: PaymentMethod
) -> RideView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, passenger, ride_id)
        check_payment_method(context, method)
        if method is not ride.payment_method:
            ride.payment_method = method
            if not ride.is_active:
                check_collection_open(ride)
                await _restart_collection(session, ride, context.get_now())
            publish_ride_update(session, ride)
        return await load_ride_view(context, session, ride, passenger)


async def confirm_cash(context: Context, driver: User, ride_id: UUID) -> RideView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, driver, ride_id)
        check_status(ride, RideStatus.COMPLETED)
        if not await _is_cash_confirmed(session, ride):
            check_collection_open(ride)
            await _collect_cash(session, ride, context.get_now())
        return await load_ride_view(context, session, ride, driver)


async def _is_cash_confirmed(session: AsyncSession, ride: Ride) -> bool:
    if ride.collection_due_at is not None:
        return False
    payment = await find_current_payment(session, ride.id)
    confirmed_state = (PaymentMethod.CASH, PaymentStatus.PAID)
    return payment is not None and (payment.method, payment.status) == confirmed_state


async def report_non_payment(context: Context, driver: User, ride_id: UUID) -> RideView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, driver, ride_id)
        check_status(ride, RideStatus.COMPLETED)
        if not await list_fees_where(session, PendingFee.ride_id == ride_id):
            check_collection_open(ride)
            await _convert_total_to_fee(session, ride, context.get_now())
        return await load_ride_view(context, session, ride, driver)


async def end_overdue_collections(context: Context) -> None:
    """With no action, only a ride that was and still is a cash ride counts as paid."""
    now = context.get_now()
    if not await has_uptime(context, COLLECTION_TIMEOUT, now):
        return

    async def end_overdue_collection(session: AsyncSession, ride: Ride) -> None:
        if await session.scalar(select(Ride.id).where(Ride.id == ride.id, RIDE_IS_PAID_BY_TIMEOUT)):
            await _collect_cash(session, ride, now)
        else:
            await _convert_total_to_fee(session, ride, now)

    await process_due_rides(context, Ride.collection_due_at <= now, end_overdue_collection)
