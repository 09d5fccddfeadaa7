"""Allocates received payments: every amount is credited to a driver or due for refund."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import EarningKind, FeeKind, NoticeKind, PaymentMethod, RefundReason
from vahini.models.message import Notice
from vahini.models.payment import Earning, Payment, PendingFee
from vahini.models.ride import Ride
from vahini.realtime.publisher import publish_change
from vahini.schemas.events import Topic
from vahini.services.notifications.notices import add_notice
from vahini.services.payments.attempts import find_current_payment
from vahini.services.payments.refunds import add_refund, build_refund
from vahini.services.rides.locking import lock_ride
from vahini.services.rides.state import publish_ride_update


async def credit_ride(
    session: AsyncSession, ride: Ride, method: PaymentMethod, now: datetime
) -> None:
    is_cash = method is PaymentMethod.CASH
    amounts = {
        EarningKind.CASH_FARE if is_cash else EarningKind.DIGITAL_FARE: ride.final_fare,
        EarningKind.FEE_COLLECTED: ride.carried_fee if is_cash else 0,
    }
    session.add_all(
        Earning(driver_id=ride.driver_id, ride_id=ride.id, kind=kind, amount=amount, at=now)
        for kind, amount in amounts.items()
        if amount
    )
    for fee in await _list_fees_settled_on(session, ride.id):
        await credit_fee(session, fee, now)


async def credit_fee(session: AsyncSession, fee: PendingFee, now: datetime) -> None:
    fee.paid_at = now
    own_share, included_fees = await split_fee(session, fee)
    _add_fee_earning(session, fee, own_share, now)
    is_fare = fee.kind is FeeKind.UNPAID_RIDE
    notice_kind = NoticeKind.FARE_CREDITED if is_fare else NoticeKind.FEE_CREDITED
    notify_driver(session, fee, notice_kind, own_share, now)
    publish_ride_update(session, await lock_ride(session, fee.ride_id))
    for included_fee in included_fees:
        await credit_fee(session, included_fee, now)


async def reverse_fee_credit(
    session: AsyncSession, ride: Ride, fee: PendingFee, amount: Decimal, now: datetime
) -> None:
    """Move `amount` from the driver's ledger to a refund. `ride` is the ride that created `fee`."""
    _add_fee_earning(session, fee, -amount, now)
    notify_driver(session, fee, NoticeKind.CREDIT_REVERSED, amount, now)
    payment = await _get_settling_payment(session, ride.id)
    add_refund(session, ride, build_refund(payment, RefundReason.WAIVED_FEE, amount, now))


async def _get_settling_payment(session: AsyncSession, ride_id: UUID) -> Payment:
    """Return the payment that paid the ride's debt, directly or through later rides' totals."""
    carrying_ride_id = await session.scalar(
        select(PendingFee.settled_on_ride_id).where(PendingFee.ride_id == ride_id)
    )
    if carrying_ride_id is not None:
        return await _get_settling_payment(session, carrying_ride_id)
    payment = await find_current_payment(session, ride_id)
    assert payment is not None, f"ride_id={ride_id} is paid but has no current payment"
    return payment


async def split_fee(session: AsyncSession, fee: PendingFee) -> tuple[Decimal, list[PendingFee]]:
    """An unpaid ride's fee includes the fees that the ride carried for other drivers."""
    included_fees = await _list_fees_settled_on(session, fee.ride_id)
    return fee.amount - sum(included.amount for included in included_fees), included_fees


async def _list_fees_settled_on(session: AsyncSession, ride_id: UUID) -> list[PendingFee]:
    query = select(PendingFee).where(PendingFee.settled_on_ride_id == ride_id)
    return list(await session.scalars(query))


def _add_fee_earning(
    session: AsyncSession, fee: PendingFee, amount: Decimal, now: datetime
) -> None:
    kind = EarningKind.LATE_FARE if fee.kind is FeeKind.UNPAID_RIDE else EarningKind.FEE_CREDITED
    session.add(
        Earning(driver_id=fee.driver_id, ride_id=fee.ride_id, kind=kind, amount=amount, at=now)
    )
    publish_change(session, fee.driver_id, Topic.DRIVER)


def notify_driver(
    session: AsyncSession, fee: PendingFee, kind: NoticeKind, amount: Decimal, now: datetime
) -> None:
    notice = Notice(
        user_id=fee.driver_id, kind=kind, amount=amount, ride_id=fee.ride_id, created_at=now
    )
    add_notice(session, notice)
