"""Detects a driver who has accepted a ride and makes no progress towards the pickup."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.geo import Point, calculate_distance_m
from vahini.domain.ride_status import RideStatus
from vahini.models.driver import DriverPosition
from vahini.models.ride import LocationPing, Ride
from vahini.services.common.context import Context
from vahini.services.common.uptime import get_uptime

STALL_WINDOW = timedelta(minutes=5)
MIN_STALL_DISTANCE_M = 500
# More than the GPS jitter of a stationary vehicle.
MIN_PROGRESS_M = 100


async def is_approach_stalled(context: Context, session: AsyncSession, ride: Ride) -> bool:
    """Compare the driver's position with the one at the start of STALL_WINDOW."""
    now = context.get_now()
    window_start = now - STALL_WINDOW
    if ride.status is not RideStatus.ARRIVING:
        return False
    if _calculate_departure_time(ride) > window_start:
        return False
    if await get_uptime(session, now) < STALL_WINDOW:
        return False
    point = (await session.get_one(DriverPosition, ride.driver_id)).point
    if calculate_distance_m(point, ride.pickup.point) <= MIN_STALL_DISTANCE_M:
        return False
    earlier_point = await _find_point_at(session, ride.id, window_start) or point
    return not await _has_distance_decreased(context, earlier_point, point, ride.pickup.point)


def _calculate_departure_time(ride: Ride) -> datetime:
    """The driver of a scheduled ride need not leave earlier than the booked time requires."""
    matched_at = ride.status_times[RideStatus.MATCHED]
    if ride.pickup_at is None:
        return matched_at
    return max(matched_at, ride.pickup_at - timedelta(seconds=ride.approach_duration_s or 0))


async def _find_point_at(session: AsyncSession, ride_id: UUID, at: datetime) -> Point | None:
    """Return the point of the ride's last ping up to `at`, or else of its first ping."""
    pings = select(LocationPing).where(LocationPing.ride_id == ride_id).limit(1)
    last_pings = pings.where(LocationPing.at <= at).order_by(LocationPing.at.desc())
    ping = await session.scalar(last_pings) or await session.scalar(pings.order_by(LocationPing.at))
    return None if ping is None else Point(ping.lat, ping.lng)


async def _has_distance_decreased(
    context: Context, start: Point, end: Point, pickup: Point
) -> bool:
    if calculate_distance_m(start, end) < MIN_PROGRESS_M:
        return False
    if calculate_distance_m(start, pickup) - calculate_distance_m(end, pickup) >= MIN_PROGRESS_M:
        return True
    # A detour to a bridge or a U-turn shortens only the road distance.
    route_from_start = await context.plan_route(start, pickup)
    route_from_end = await context.plan_route(end, pickup)
    return route_from_start.distance_m - route_from_end.distance_m >= MIN_PROGRESS_M
