"""Detects a vehicle that leaves the pickup after Arrived, without the ride's code."""

from datetime import datetime
from functools import partial

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.geo import Point, calculate_distance_m
from vahini.domain.incident import IncidentType
from vahini.domain.pickup_departure import (
    MAX_DEPARTURE_DISTANCE_M,
    has_left_pickup,
    list_fixes_since_return,
)
from vahini.domain.ride_status import RideStatus
from vahini.models.driver import DriverPosition
from vahini.models.monitoring import SafetyCheck
from vahini.models.ride import RIDE_IS_ACTIVE, Ride
from vahini.services.common.context import Context
from vahini.services.rides.locking import process_due_rides
from vahini.services.rides.meter import load_fixes
from vahini.services.safety.checks import IS_PICKUP_CHECK, close_unanswered_checks, create_check

RIDE_IS_AT_PICKUP = and_(
    RIDE_IS_ACTIVE, Ride.status == RideStatus.ARRIVED, Ride.left_pickup_at.is_(None)
)


async def monitor_pickups(context: Context) -> None:
    async with context.open_autocommit_session() as session:
        rows = await session.execute(
            select(Ride.id, Ride.pickup, DriverPosition.lat, DriverPosition.lng)
            .join(DriverPosition, DriverPosition.driver_id == Ride.driver_id)
            .where(RIDE_IS_AT_PICKUP)
        )
    distant_ride_ids = [
        ride_id
        for ride_id, pickup, lat, lng in rows
        if calculate_distance_m(Point(lat, lng), pickup.point) > MAX_DEPARTURE_DISTANCE_M
    ]
    if distant_ride_ids:
        handle_ride = partial(detect_departure, now=context.get_now())
        await process_due_rides(context, Ride.id.in_(distant_ride_ids), handle_ride)


async def detect_departure(session: AsyncSession, ride: Ride, now: datetime) -> None:
    """Set `left_pickup_at` and create the check if the locked `ride`'s vehicle has left."""
    if ride.status is not RideStatus.ARRIVED or ride.left_pickup_at is not None:
        return
    answered_at = await session.scalar(
        select(func.max(SafetyCheck.answered_at)).where(
            SafetyCheck.ride_id == ride.id, IS_PICKUP_CHECK
        )
    )
    since = answered_at or ride.status_times[RideStatus.ARRIVED]
    fixes = await load_fixes(session, ride.id, since, now)
    if answered_at is not None:
        # The passenger has answered "No" about this departure, so only a new one counts.
        fixes = list_fixes_since_return(fixes, ride.pickup.point)
    if has_left_pickup(fixes, ride.pickup.point, ride.distant_arrival_m or 0):
        ride.left_pickup_at = now
        await create_check(session, ride, IncidentType.LEFT_PICKUP, now)


async def close_pickup_check(session: AsyncSession, ride: Ride, now: datetime) -> None:
    """Close the `left_pickup` check after a correct code. An open incident stays open."""
    if ride.left_pickup_at is not None:
        await close_unanswered_checks(
            session, ride.passenger_id, now, SafetyCheck.ride_id == ride.id, IS_PICKUP_CHECK
        )
