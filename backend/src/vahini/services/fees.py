"""A fee's life: charged, reserved by a ride, then settled or waived.

The caller holds the passenger's lock, which covers all of her fees and payments.
"""

from collections.abc import Iterable
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import FeeKind, FeeStatus, NoticeKind
from vahini.models.message import Notice
from vahini.models.payment import PendingFee
from vahini.models.ride import Ride
from vahini.realtime.publisher import publish_change
from vahini.schemas.events import Topic
from vahini.services.ledger import credit_fee, reverse_fee_credit
from vahini.services.notices import add_notice
from vahini.services.ride_state import lock_ride, publish_ride_update


def charge_fee(
    session: AsyncSession, ride: Ride, kind: FeeKind, amount: Decimal, now: datetime
) -> None:
    if amount == 0:
        return
    rests_on_arrival = ride.in_trip_at is None
    fee = PendingFee(
        passenger_id=ride.passenger_id,
        ride_id=ride.id,
        driver_id=ride.driver_id,
        kind=kind,
        amount=amount,
        status=FeeStatus.OPEN,
        rests_on_distant_arrival=rests_on_arrival and ride.distant_arrival_m is not None,
        created_at=now,
    )
    session.add(fee)
    announce_fee(session, fee, NoticeKind.FEE_CHARGED, now)


async def list_open_fees(session: AsyncSession, passenger_id: UUID) -> list[PendingFee]:
    return await list_fees_where(
        session, PendingFee.passenger_id == passenger_id, PendingFee.status == FeeStatus.OPEN
    )


async def list_fees_where(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[PendingFee]:
    query = select(PendingFee).where(*conditions).order_by(PendingFee.created_at)
    return list(await session.scalars(query.execution_options(populate_existing=True)))


def sum_fees(fees: Iterable[PendingFee]) -> Decimal:
    return sum((fee.amount for fee in fees), Decimal(0))


def reserve_fees(ride: Ride, fees: list[PendingFee]) -> None:
    ride.carried_fee = sum_fees(fees)
    ride.carried_fee_since = fees[0].created_at if fees else None
    for fee in fees:
        fee.reserved_by_ride_id = ride.id


async def release_fees(session: AsyncSession, ride: Ride) -> list[PendingFee]:
    if ride.carried_fee == 0:
        return []
    fees = await list_fees_where(session, PendingFee.reserved_by_ride_id == ride.id)
    for fee in fees:
        fee.reserved_by_ride_id = None
    publish_change(session, ride.passenger_id, Topic.FEES)
    return fees


async def settle_carried_fees(session: AsyncSession, ride: Ride) -> None:
    for fee in await release_fees(session, ride):
        fee.status = FeeStatus.SETTLED
        fee.settled_on_ride_id = ride.id


async def settle_directly(session: AsyncSession, fee: PendingFee, now: datetime) -> None:
    await remove_from_carrying_ride(session, fee)
    fee.status = FeeStatus.SETTLED
    await credit_fee(session, fee, now)
    publish_change(session, fee.passenger_id, Topic.FEES)


async def waive_fee(session: AsyncSession, fee: PendingFee, now: datetime) -> None:
    if fee.status is FeeStatus.WAIVED:
        return
    await remove_from_carrying_ride(session, fee)
    if fee.paid_at is not None:
        await reverse_fee_credit(session, fee, now)
    fee.status = FeeStatus.WAIVED
    announce_fee(session, fee, NoticeKind.FEE_WAIVED, now)


async def remove_from_carrying_ride(session: AsyncSession, fee: PendingFee) -> None:
    if fee.reserved_by_ride_id is not None:
        ride = await lock_ride(session, fee.reserved_by_ride_id)
        carried_fees = await release_fees(session, ride)
        reserve_fees(ride, [other_fee for other_fee in carried_fees if other_fee is not fee])
        publish_ride_update(session, ride)


def announce_fee(session: AsyncSession, fee: PendingFee, kind: NoticeKind, now: datetime) -> None:
    notice = Notice(
        user_id=fee.passenger_id, kind=kind, amount=fee.amount, ride_id=fee.ride_id, created_at=now
    )
    add_notice(session, notice)
    publish_change(session, fee.passenger_id, Topic.FEES)
