"""`PendingFee` transitions: charged, reserved by a ride or held, then settled or waived.

The caller holds the passenger's lock, which covers all of that passenger's fees and payments.
"""

from collections.abc import Iterable
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import FeeKind, FeeStatus, NoticeKind, PaymentStatus, Role
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.message import Notice
from vahini.models.payment import PendingFee
from vahini.models.ride import Ride
from vahini.realtime.publisher import publish_change
from vahini.schemas.events import Topic
from vahini.services.notifications.notices import add_notice
from vahini.services.payments.attempts import (
    fail_pending_payment,
    find_current_payment,
    open_payment,
)
from vahini.services.payments.ledger import credit_fee, notify_driver, reverse_fee_credit, split_fee
from vahini.services.rides.locking import lock_ride
from vahini.services.rides.state import publish_ride_update

FEE_QUERY = (
    select(PendingFee).order_by(PendingFee.created_at).execution_options(populate_existing=True)
)
OPEN_FEES = FEE_QUERY.where(
    PendingFee.passenger_id == bindparam("passenger_id"),
    PendingFee.status == FeeStatus.OPEN,
    ~PendingFee.is_held,
)


def charge_fee(
    session: AsyncSession, ride: Ride, kind: FeeKind, amount: Decimal, now: datetime
) -> None:
    if amount == 0:
        return
    depends_on_arrival = ride.in_trip_at is None
    fee = PendingFee(
        passenger_id=ride.passenger_id,
        ride_id=ride.id,
        driver_id=ride.driver_id,
        kind=kind,
        amount=amount,
        status=FeeStatus.OPEN,
        rests_on_distant_arrival=depends_on_arrival and ride.distant_arrival_m is not None,
        created_at=now,
    )
    session.add(fee)
    announce_fee(session, fee, NoticeKind.FEE_CHARGED, now)


async def list_open_fees(session: AsyncSession, passenger_id: UUID) -> list[PendingFee]:
    """Return the fees that a ride may carry, which excludes held ones."""
    return list(await session.scalars(OPEN_FEES, {"passenger_id": passenger_id}))


async def lock_fee(session: AsyncSession, user: User, fee_id: UUID) -> PendingFee:
    fee = await session.get(PendingFee, fee_id)
    if fee is None or (user.role is not Role.OPS and fee.passenger_id != user.id):
        raise NotFoundError(f"fee_id={fee_id} was not found")
    await lock_ride(session, fee.ride_id)
    await session.refresh(fee)
    return fee


async def list_fees_where(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[PendingFee]:
    return list(await session.scalars(FEE_QUERY.where(*conditions)))


def sum_fees(fees: Iterable[PendingFee]) -> Decimal:
    return sum((fee.amount for fee in fees), Decimal(0))


def reserve_fees(ride: Ride, fees: list[PendingFee]) -> None:
    for fee in fees:
        fee.reserved_by_ride_id = ride.id


def set_carried_fee(ride: Ride, fees: list[PendingFee]) -> None:
    ride.carried_fee = sum_fees(fees)
    ride.carried_fee_since = fees[0].created_at if fees else None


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


async def settle_fee_directly(session: AsyncSession, fee: PendingFee, now: datetime) -> None:
    await _remove_from_unpaid_total(session, fee, now)
    fee.status = FeeStatus.SETTLED
    await credit_fee(session, fee, now)
    publish_change(session, fee.passenger_id, Topic.FEES)


async def hold_fee(session: AsyncSession, fee: PendingFee, now: datetime) -> None:
    if fee.status is FeeStatus.WAIVED:
        return
    fee.is_held = True
    await _remove_from_unpaid_total(session, fee, now)
    publish_ride_update(session, await lock_ride(session, fee.ride_id))
    publish_change(session, fee.passenger_id, Topic.FEES)


async def uphold_fee(session: AsyncSession, fee: PendingFee, now: datetime) -> None:
    if fee.is_held:
        fee.is_held = False
        announce_fee(session, fee, NoticeKind.FEE_UPHELD, now)
        publish_ride_update(session, await lock_ride(session, fee.ride_id))


async def waive_fee(session: AsyncSession, fee: PendingFee, now: datetime) -> None:
    if fee.status is FeeStatus.WAIVED:
        return
    await _remove_from_unpaid_total(session, fee, now)
    announce_fee(session, fee, NoticeKind.FEE_WAIVED, now)
    await _write_off_fee(session, fee, now)


async def _write_off_fee(session: AsyncSession, fee: PendingFee, now: datetime) -> None:
    """Mark `fee` and the fees that it includes as waived, and notify each one's driver."""
    fee.status = FeeStatus.WAIVED
    fee.is_held = False
    ride = await lock_ride(session, fee.ride_id)
    await fail_pending_payment(session, ride)
    own_share, included_fees = await split_fee(session, ride, fee)
    if fee.paid_at is None:
        notify_driver(session, fee, NoticeKind.FEE_DROPPED, own_share, now)
        publish_ride_update(session, ride)
    else:
        await reverse_fee_credit(session, ride, fee, own_share, now)
    for included_fee in included_fees:
        if included_fee.status is not FeeStatus.WAIVED:
            await _write_off_fee(session, included_fee, now)


async def _remove_from_unpaid_total(session: AsyncSession, fee: PendingFee, now: datetime) -> None:
    """Reopen an unpaid `fee` that a ride carries, and lower every total that included it."""
    ride_id = fee.carrying_ride_id
    if ride_id is not None and fee.paid_at is None:
        fee.reserved_by_ride_id = fee.settled_on_ride_id = None
        fee.status = FeeStatus.OPEN
        await recalculate_total(session, ride_id, now)


async def recalculate_total(session: AsyncSession, ride_id: UUID, now: datetime) -> None:
    ride = await lock_ride(session, ride_id)
    is_carried = (PendingFee.reserved_by_ride_id == ride_id) | (
        PendingFee.settled_on_ride_id == ride_id
    )
    set_carried_fee(ride, await list_fees_where(session, is_carried))
    publish_ride_update(session, ride)
    await _reprice_pending_payment(session, ride, now)
    for unpaid_ride_fee in await list_fees_where(session, PendingFee.ride_id == ride_id):
        unpaid_ride_fee.amount = ride.amount_due
        if unpaid_ride_fee.carrying_ride_id is not None:
            await recalculate_total(session, unpaid_ride_fee.carrying_ride_id, now)


async def _reprice_pending_payment(session: AsyncSession, ride: Ride, now: datetime) -> None:
    """A started checkout keeps its amount, since its link can still be paid."""
    payment = await find_current_payment(session, ride.id)
    if payment is None or payment.status is not PaymentStatus.PENDING:
        return
    if payment.expires_at is None:
        payment.amount = ride.amount_due
    elif ride.collection_due_at is None:
        payment.status = PaymentStatus.FAILED
    else:
        await open_payment(session, ride, payment.method, ride.amount_due, now)


def announce_fee(session: AsyncSession, fee: PendingFee, kind: NoticeKind, now: datetime) -> None:
    notice = Notice(
        user_id=fee.passenger_id, kind=kind, amount=fee.amount, ride_id=fee.ride_id, created_at=now
    )
    add_notice(session, notice)
    publish_change(session, fee.passenger_id, Topic.FEES)
