"""Prices the cancellation of a ride from its status and its meter."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.cancellation import (
    FEE_HOLD_PERIOD,
    MAX_FLAT_FEE_DISTANCE_M,
    RideProgress,
    calculate_cancellation_fee,
)
from vahini.domain.fare import calculate_fare
from vahini.domain.ride_status import RideStatus
from vahini.domain.trip_progress import (
    TripProgress,
)
from vahini.models.driver import DriverPosition
from vahini.models.ride import Ride
from vahini.schemas.pings import Ping
from vahini.services.common.context import Context
from vahini.services.common.uptime import get_uptime
from vahini.services.rides.approach_monitoring import is_approach_stalled
from vahini.services.rides.meter import read_full_meter, record_passenger_position


@dataclass(frozen=True)
class PingStatus:
    """The inputs of the driver's ping timeout."""

    last_ping_at: datetime | None
    uptime: timedelta


async def _load_ping_status(session: AsyncSession, ride: Ride, now: datetime) -> PingStatus:
    position = await session.get(DriverPosition, ride.driver_id) if ride.driver_id else None
    return PingStatus(position.at if position else None, await get_uptime(session, now))


async def price_cancellation(
    context: Context, session: AsyncSession, ride: Ride, position: Ping | None
) -> Decimal:
    """Return the fee to charge for the locked `ride`. `position` is the passenger's."""
    now = context.get_now()
    await record_passenger_position(session, ride, position, now)
    progress = (await read_full_meter(context, session, ride, now)).progress
    ride.is_distance_estimated = (
        progress.is_estimated and progress.distance_m > MAX_FLAT_FEE_DISTANCE_M
    )
    ping_status = await _load_ping_status(session, ride, now)
    return await quote_cancellation_fee(context, session, ride, progress, ping_status)


async def quote_cancellation_fee(
    context: Context,
    session: AsyncSession,
    ride: Ride,
    progress: TripProgress,
    ping_status: PingStatus,
) -> Decimal:
    fee = await _calculate_current_fee(context, session, ride, progress, ping_status)
    if ride.held_fee is None or ride.held_fee_expires_at is None:
        return fee
    return min(fee, ride.held_fee) if context.get_now() <= ride.held_fee_expires_at else fee


async def hold_cancellation_fee(context: Context, session: AsyncSession, ride: Ride) -> Decimal:
    """Return the current fee. In a trip, cancelling costs no more for FEE_HOLD_PERIOD."""
    meter = await read_full_meter(context, session, ride, context.get_now())
    ping_status = await _load_ping_status(session, ride, context.get_now())
    fee = await _calculate_current_fee(context, session, ride, meter.progress, ping_status)
    if ride.status is RideStatus.IN_TRIP:
        ride.held_fee = fee
        ride.held_fee_expires_at = context.get_now() + FEE_HOLD_PERIOD
    return fee


async def _calculate_current_fee(
    context: Context, session: AsyncSession, ride: Ride, trip: TripProgress, ping_status: PingStatus
) -> Decimal:
    now = context.get_now()
    driven_fare = calculate_fare(ride.tariff, trip.distance_m, trip.duration_s, ride.waiting_s)
    progress = RideProgress(
        status=ride.status,
        status_times=ride.status_times,
        approach_duration_s=ride.approach_duration_s or 0,
        last_ping_at=ping_status.last_ping_at,
        uptime=ping_status.uptime,
        has_left_pickup=ride.left_pickup_at is not None,
        is_approach_stalled=await is_approach_stalled(context, session, ride),
        pickup_at=ride.pickup_at,
        driven_distance_m=trip.distance_m,
        driven_fare=min(driven_fare, ride.maximum_fare),
    )
    return calculate_cancellation_fee(progress, ride.tariff.cancel_fee, now)
