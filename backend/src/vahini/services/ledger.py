"""Where money goes once it has arrived: every rupee is credited to a driver or due for refund."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import EarningKind, FeeStatus, NoticeKind, PaymentMethod, RefundReason
from vahini.models.message import Notice
from vahini.models.payment import Earning, PendingFee, Refund
from vahini.models.ride import Ride
from vahini.realtime.publisher import publish_change
from vahini.schemas.events import Topic
from vahini.services.notices import add_notice
from vahini.services.refunds import add_refund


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
    for fee in await list_fees_settled_on(session, ride.id):
        await credit_fee(session, fee, now)


async def credit_fee(session: AsyncSession, fee: PendingFee, now: datetime) -> None:
    fee.paid_at = now
    if fee.status is FeeStatus.WAIVED:
        refund_waived_fee(session, fee, fee.amount, now)
        return
    own_share, included_fees = await split_fee(session, fee)
    add_fee_earning(session, fee, own_share, now)
    notice = Notice(
        user_id=fee.driver_id,
        kind=NoticeKind.FEE_CREDITED,
        amount=own_share,
        ride_id=fee.ride_id,
        created_at=now,
    )
    add_notice(session, notice)
    for included_fee in included_fees:
        await credit_fee(session, included_fee, now)


async def reverse_fee_credit(session: AsyncSession, fee: PendingFee, now: datetime) -> None:
    own_share, included_fees = await split_fee(session, fee)
    add_fee_earning(session, fee, -own_share, now)
    refund_waived_fee(session, fee, own_share, now)
    for included_fee in included_fees:
        if included_fee.status is not FeeStatus.WAIVED:
            await reverse_fee_credit(session, included_fee, now)
            included_fee.status = FeeStatus.WAIVED


async def split_fee(session: AsyncSession, fee: PendingFee) -> tuple[Decimal, list[PendingFee]]:
    """An unpaid ride's fee includes the fees that the ride carried for other drivers."""
    included_fees = await list_fees_settled_on(session, fee.ride_id)
    return fee.amount - sum(included.amount for included in included_fees), included_fees


async def list_fees_settled_on(session: AsyncSession, ride_id: UUID) -> list[PendingFee]:
    query = select(PendingFee).where(PendingFee.settled_on_ride_id == ride_id)
    return list(await session.scalars(query))


def add_fee_earning(session: AsyncSession, fee: PendingFee, amount: Decimal, now: datetime) -> None:
    kind = EarningKind.FEE_CREDITED
    session.add(
        Earning(driver_id=fee.driver_id, ride_id=fee.ride_id, kind=kind, amount=amount, at=now)
    )
    publish_change(session, fee.driver_id, Topic.DRIVER)


def refund_waived_fee(
    session: AsyncSession, fee: PendingFee, amount: Decimal, now: datetime
) -> None:
    refund = Refund(
        passenger_id=fee.passenger_id,
        ride_id=fee.ride_id,
        reason=RefundReason.WAIVED_FEE,
        amount=amount,
        created_at=now,
    )
    add_refund(session, refund)
