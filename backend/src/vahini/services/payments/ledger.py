"""Allocates received payments: every amount is earnings, commission or due for refund."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import EarningKind, FeeKind, NoticeKind, PaymentMethod, RefundReason
from vahini.domain.fare import calculate_commission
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
    fare = _get_final_fare(ride)
    amounts = {
        EarningKind.CASH_FARE if is_cash else EarningKind.DIGITAL_FARE: fare,
        EarningKind.COMMISSION: -calculate_commission(ride.tariff, fare),
        EarningKind.FEE_COLLECTED: ride.carried_fee if is_cash else Decimal(0),
    }
    _add_lines(session, ride, amounts, now)
    # A carried fee that was reduced to 0 leaves only carried_fee_since.
    if ride.carried_fee or ride.carried_fee_since:
        for fee in await _list_fees_settled_on(session, ride.id):
            await credit_fee(session, fee, now)


async def credit_fee(session: AsyncSession, fee: PendingFee, now: datetime) -> None:
    fee.paid_at = now
    ride = await lock_ride(session, fee.ride_id)
    own_share, included_fees = await split_fee(session, ride, fee)
    _add_lines(session, ride, _itemize_fee_credit(ride, fee, own_share), now)
    is_fare = fee.kind is FeeKind.UNPAID_RIDE
    notice_kind = NoticeKind.FARE_CREDITED if is_fare else NoticeKind.FEE_CREDITED
    notify_driver(session, fee, notice_kind, own_share, now)
    publish_ride_update(session, ride)
    for included_fee in included_fees:
        await credit_fee(session, included_fee, now)


async def reverse_fee_credit(
    session: AsyncSession, ride: Ride, fee: PendingFee, amount: Decimal, now: datetime
) -> None:
    """Move `amount` from the driver's ledger to a refund. `ride` is the ride that created `fee`."""
    credits = _itemize_fee_credit(ride, fee, amount)
    _add_lines(session, ride, {kind: -credit for kind, credit in credits.items()}, now)
    notify_driver(session, fee, NoticeKind.CREDIT_REVERSED, amount, now)
    payment = await _get_settling_payment(session, ride.id)
    add_refund(session, ride, build_refund(payment, RefundReason.WAIVED_FEE, amount, now))


async def refund_fare_reduction(
    session: AsyncSession, ride: Ride, reduction: Decimal, now: datetime
) -> None:
    """`ride.final_fare` is already lowered by `reduction`. The operator refunds cash fares too."""
    fare = _get_final_fare(ride)
    charged_commission = calculate_commission(ride.tariff, fare + reduction)
    amounts = {
        EarningKind.FARE_REDUCTION: -reduction,
        EarningKind.COMMISSION: charged_commission - calculate_commission(ride.tariff, fare),
    }
    _add_lines(session, ride, amounts, now)
    payment = await _get_settling_payment(session, ride.id)
    add_refund(session, ride, build_refund(payment, RefundReason.FARE_REDUCTION, reduction, now))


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


async def split_fee(
    session: AsyncSession, ride: Ride, fee: PendingFee
) -> tuple[Decimal, list[PendingFee]]:
    """Return the share of `ride`'s driver, and the fees that `fee` includes for other drivers."""
    if fee.kind is not FeeKind.UNPAID_RIDE:
        return fee.amount, []
    return _get_final_fare(ride), await _list_fees_settled_on(session, ride.id)


def _get_final_fare(ride: Ride) -> Decimal:
    assert ride.final_fare is not None, f"ride_id={ride.id} is not completed"
    return ride.final_fare


async def _list_fees_settled_on(session: AsyncSession, ride_id: UUID) -> list[PendingFee]:
    query = select(PendingFee).where(PendingFee.settled_on_ride_id == ride_id)
    return list(await session.scalars(query))


def _itemize_fee_credit(ride: Ride, fee: PendingFee, amount: Decimal) -> dict[EarningKind, Decimal]:
    """Commission applies to a late fare, but not to a cancellation fee."""
    if fee.kind is not FeeKind.UNPAID_RIDE:
        return {EarningKind.FEE_CREDITED: amount}
    return {
        EarningKind.LATE_FARE: amount,
        EarningKind.COMMISSION: -calculate_commission(ride.tariff, amount),
    }


def _add_lines(
    session: AsyncSession, ride: Ride, amounts: dict[EarningKind, Decimal], now: datetime
) -> None:
    assert ride.driver_id is not None, f"ride_id={ride.id} has no driver"
    session.add_all(
        Earning(driver_id=ride.driver_id, ride_id=ride.id, kind=kind, amount=amount, at=now)
        for kind, amount in amounts.items()
        if amount
    )
    publish_change(session, ride.driver_id, Topic.DRIVER)


def notify_driver(
    session: AsyncSession, fee: PendingFee, kind: NoticeKind, amount: Decimal, now: datetime
) -> None:
    notice = Notice(
        user_id=fee.driver_id, kind=kind, amount=amount, ride_id=fee.ride_id, created_at=now
    )
    add_notice(session, notice)
