from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.cancellation import FEE_HOLD_PERIOD, RideProgress, calculate_cancellation_fee
from vahini.domain.driven_distance import DrivenPath, Fix, trace_driven_path
from vahini.domain.fare import calculate_fare
from vahini.domain.geo import Point, calculate_distance_m
from vahini.domain.ride_status import RideStatus
from vahini.domain.route_model import estimate_road_distance_m
from vahini.models.driver import DriverPosition
from vahini.models.ride import LocationPing, Ride
from vahini.services.context import Context
from vahini.services.uptime import get_uptime

# Across a shorter gap, a fix on the wrong side of a divided road would add a long U-turn.
MIN_ROUTED_GAP_M = 300


@dataclass(frozen=True)
class MeterReading:
    path: DrivenPath
    duration_s: int
    fixes: list[Fix]


async def read_final_meter(
    session: AsyncSession, ride: Ride, ended_at: datetime, final_fix: Fix | None
) -> MeterReading:
    return await read_meter(session, ride, ended_at, final_fix, ride.distance_m)


async def read_running_meter(session: AsyncSession, ride: Ride, now: datetime) -> MeterReading:
    """What has been driven so far. Without pings, that is nothing."""
    if ride.in_trip_at is None:
        return MeterReading(DrivenPath(0, gaps=[]), duration_s=0, fixes=[])
    return await read_meter(session, ride, now, None, distance_without_fixes_m=0)


async def read_meter(
    session: AsyncSession,
    ride: Ride,
    until: datetime,
    final_fix: Fix | None,
    distance_without_fixes_m: int,
) -> MeterReading:
    started_at = ride.status_times[RideStatus.IN_TRIP]
    fixes = await load_fixes(session, ride.id, started_at, until)
    path = trace_driven_path(
        fixes, ride.pickup.point, final_fix, distance_without_fixes_m, started_at
    )
    return MeterReading(path, round((until - started_at).total_seconds()), fixes)


async def load_fixes(
    session: AsyncSession, ride_id: UUID, since: datetime, until: datetime
) -> list[Fix]:
    rows = await session.execute(
        select(LocationPing.lat, LocationPing.lng, LocationPing.at, LocationPing.accuracy_m)
        .where(LocationPing.ride_id == ride_id, LocationPing.at.between(since, until))
        .order_by(LocationPing.at)
    )
    return [Fix(Point(lat, lng), at, accuracy_m) for lat, lng, at, accuracy_m in rows]


async def measure_path_m(context: Context, path: DrivenPath) -> int:
    """Bridge the gaps along the streets of the imported map, where it has them."""
    gap_distances_m = [await measure_gap_m(context, start, end) for start, end in path.gaps]
    return round(path.tracked_distance_m + sum(gap_distances_m))


async def measure_gap_m(context: Context, start: Point, end: Point) -> int:
    if calculate_distance_m(start, end) < MIN_ROUTED_GAP_M:
        return estimate_road_distance_m(start, end)
    return (await context.plan_route(start, end)).distance_m


async def quote_cancellation_fee(context: Context, session: AsyncSession, ride: Ride) -> Decimal:
    fee = await calculate_current_fee(context, session, ride)
    if ride.held_fee is None or ride.held_fee_expires_at is None:
        return fee
    return min(fee, ride.held_fee) if context.get_now() <= ride.held_fee_expires_at else fee


async def hold_cancellation_fee(context: Context, session: AsyncSession, ride: Ride) -> Decimal:
    """Return the current fee. In a trip, cancelling costs no more for FEE_HOLD_PERIOD."""
    fee = await calculate_current_fee(context, session, ride)
    if ride.status is RideStatus.IN_TRIP:
        ride.held_fee = fee
        ride.held_fee_expires_at = context.get_now() + FEE_HOLD_PERIOD
    return fee


async def calculate_current_fee(context: Context, session: AsyncSession, ride: Ride) -> Decimal:
    now = context.get_now()
    position = await session.get(DriverPosition, ride.driver_id) if ride.driver_id else None
    meter = await read_running_meter(session, ride, now)
    distance_m = await measure_path_m(context, meter.path)
    driven_fare = calculate_fare(ride.tariff, distance_m, meter.duration_s)
    progress = RideProgress(
        status=ride.status,
        status_times=ride.status_times,
        approach_duration_s=ride.approach_duration_s or 0,
        last_ping_at=position.at if position else None,
        uptime=await get_uptime(session, now),
        has_left_pickup=ride.left_pickup_at is not None,
        driven_distance_m=distance_m,
        driven_fare=min(driven_fare, ride.maximum_fare),
    )
    return calculate_cancellation_fee(progress, ride.tariff.cancel_fee, now)
