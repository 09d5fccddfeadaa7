"""Limits on repeated cancellations of one passenger's rides."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.cancellation import FREE_CANCELLATION_PERIOD
from vahini.domain.enums import CancelCause, CancelledBy, FeeStatus
from vahini.messages import render_message
from vahini.models.account import User
from vahini.models.payment import PendingFee
from vahini.models.ride import Ride
from vahini.models.scheduling import ScheduledRide
from vahini.services.accounts.dispatch_checks import request_dispatch_check
from vahini.services.accounts.profiles import lock_user
from vahini.services.accounts.status import suspend_user
from vahini.services.common.context import Context

MAX_FREE_CANCELLATION_COUNT = 3
FREE_CANCELLATION_WINDOW = timedelta(hours=1)
BOOKING_PAUSE = timedelta(minutes=30)

MAX_REFUSING_DRIVER_COUNT = 2
REFUSAL_WINDOW = timedelta(days=30)
REFUSAL_CAUSES = [CancelCause.NO_WOMAN_TRAVELLER, CancelCause.FELT_UNSAFE]
IS_SAFETY_REFUSAL = Ride.cancel_cause == CancelCause.FELT_UNSAFE

MAX_DIFFERENT_DRIVER_REPORT_COUNT = 2
DIFFERENT_DRIVER_REPORT_WINDOW = timedelta(days=30)


async def pause_booking_if_repeated(
    session: AsyncSession, passenger_id: UUID, now: datetime
) -> None:
    """Prevents enumerating drivers through repeated free cancellations."""
    result = await session.execute(
        select(func.count()).where(
            Ride.passenger_id == passenger_id,
            Ride.cancelled_by == CancelledBy.PASSENGER,
            Ride.cancelled_at > now - FREE_CANCELLATION_WINDOW,
            Ride.cancelled_at <= Ride.matched_at + FREE_CANCELLATION_PERIOD,
            Ride.arrived_at.is_(None),
        )
    )
    if result.scalar_one() >= MAX_FREE_CANCELLATION_COUNT:
        passenger = await session.get_one(User, passenger_id)
        passenger.booking_paused_until = now + BOOKING_PAUSE


async def has_reached_report_limit(
    session: AsyncSession, passenger_id: UUID, now: datetime
) -> bool:
    """Prevents keeping drivers offline through repeated `different_driver` reports."""
    result = await session.execute(
        select(func.count()).where(
            Ride.passenger_id == passenger_id,
            Ride.cancel_cause == CancelCause.DIFFERENT_DRIVER,
            Ride.cancelled_at > now - DIFFERENT_DRIVER_REPORT_WINDOW,
        )
    )
    return result.scalar_one() >= MAX_DIFFERENT_DRIVER_REPORT_COUNT


async def suspend_if_repeatedly_refused(
    context: Context, session: AsyncSession, passenger_id: UUID
) -> None:
    """Count drivers who cancelled with REFUSAL_CAUSES since `restored_at`, except waived fees."""
    passenger = await lock_user(session, passenger_id)
    window_start = context.get_now() - REFUSAL_WINDOW
    is_fee_waived = exists().where(
        PendingFee.ride_id == Ride.id, PendingFee.status == FeeStatus.WAIVED
    )
    result = await session.execute(
        select(func.count(Ride.driver_id.distinct())).where(
            Ride.passenger_id == passenger_id,
            Ride.cancel_cause.in_(REFUSAL_CAUSES),
            # The passenger may have been in the vehicle, which contradicts cancel_cause.
            Ride.left_pickup_at.is_(None) | Ride.in_trip_at.is_not(None),
            Ride.cancelled_at > max(window_start, passenger.restored_at or window_start),
            # The traveller does not have to be at the pickup before the booked time.
            Ride.pickup_at.is_(None) | (Ride.cancelled_at >= Ride.pickup_at) | IS_SAFETY_REFUSAL,
            ~is_fee_waived,
        )
    )
    if result.scalar_one() >= MAX_REFUSING_DRIVER_COUNT and passenger.suspended_at is None:
        await suspend_user(
            context, session, passenger, render_message(passenger.language, "suspended_for_review")
        )
        await request_dispatch_check(session, ScheduledRide.passenger_id == passenger_id)
