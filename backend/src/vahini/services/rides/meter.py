"""Measures a trip's distance and duration from its pings, with `domain/trip_progress.py`."""

from dataclasses import dataclass
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.driven_distance import Fix
from vahini.domain.fix_accuracy import is_usable
from vahini.domain.geo import Point, calculate_distance_m
from vahini.domain.ride_status import RideStatus
from vahini.domain.route_model import estimate_road_distance_m
from vahini.domain.trip_progress import (
    QuotedTrip,
    Track,
    TripProgress,
    estimate_progress,
    extend_track,
    start_track,
)
from vahini.models.ride import LocationPing, Ride, TripMeter
from vahini.schemas.pings import Ping
from vahini.services.common.context import Context
from vahini.services.rides.meter_snapshot import MeterSnapshot

# Across a shorter gap, a fix on the wrong side of a divided road would add a long U-turn.
MIN_ROUTED_GAP_M = 300
# Long enough for the stop and outlier filters, which see one checkpoint's fixes at a time.
CHECKPOINT_FIX_COUNT = 60

SELECT_FIXES = (
    select(LocationPing.lat, LocationPing.lng, LocationPing.at, LocationPing.accuracy_m)
    .where(
        LocationPing.ride_id == bindparam("ride_id"),
        LocationPing.at.between(bindparam("since"), bindparam("until")),
    )
    .order_by(LocationPing.at)
)
HAS_RIDE_ID = TripMeter.ride_id == bindparam("ride_id")
SELECT_PASSENGER_FIXES = select(TripMeter.passenger_fixes).where(HAS_RIDE_ID)
DELETE_METER = delete(TripMeter).where(HAS_RIDE_ID).execution_options(dml_strategy="core_only")


@dataclass(frozen=True)
class MeterReading:
    progress: TripProgress
    fixes: list[Fix]


def start_meter(session: AsyncSession, ride: Ride) -> None:
    session.add(TripMeter(ride_id=ride.id))


async def delete_meter(session: AsyncSession, ride: Ride) -> None:
    await session.execute(DELETE_METER, {"ride_id": ride.id})


async def record_passenger_position(
    session: AsyncSession, ride: Ride, position: Ping | None, now: datetime
) -> None:
    """Ignores a position outside a trip, an unusable one, and one older than the stored one.
    A booker's phone is not in the guest's vehicle, so its position is ignored too."""
    if position is None or ride.guest is not None:
        return
    meter = await session.get(TripMeter, ride.id, with_for_update=True)
    fix = Fix(position.point, min(position.at, now), position.accuracy_m)
    if meter is None or not is_usable(fix):
        return
    if all(stored.at < fix.at for stored in meter.passenger_fixes):
        changed_at = ride.destination_changed_at
        waypoints = [old for old in meter.passenger_fixes if changed_at and old.at <= changed_at]
        meter.passenger_fixes = [*waypoints, fix]


async def read_full_meter(
    context: Context,
    session: AsyncSession,
    ride: Ride,
    until: datetime,
    final_fix: Fix | None = None,
) -> MeterReading:
    """Measure every ping, including a late backlog. Use this for a price that is charged."""
    if ride.in_trip_at is None:
        return MeterReading(_build_initial_progress(ride), fixes=[])
    fixes = await load_fixes(session, ride.id, ride.in_trip_at, until)
    if final_fix:
        fixes = sorted([*fixes, final_fix], key=lambda fix: fix.at)
    track = start_track(ride.pickup.point, ride.in_trip_at)
    track = await extend_track(track, fixes, partial(_measure_gap_m, context))
    passenger_fixes = await session.scalar(SELECT_PASSENGER_FIXES, {"ride_id": ride.id}) or []
    progress = await _estimate_ride_progress(context, ride, passenger_fixes, track, until)
    return MeterReading(progress, fixes)


async def read_running_meter(
    context: Context, session: AsyncSession, ride: Ride, meter: MeterSnapshot | None
) -> TripProgress:
    """Measure only the pings since the checkpoint. Use this for display."""
    if ride.in_trip_at is None or meter is None:
        return _build_initial_progress(ride)
    now = context.get_now()
    track = meter.track or start_track(ride.pickup.point, ride.in_trip_at)
    fixes = [fix for fix in meter.new_fixes or [] if fix.at <= now]
    track = await extend_track(track, fixes, partial(_measure_gap_m, context))
    if len(fixes) >= CHECKPOINT_FIX_COUNT:
        await _save_checkpoint(session, ride.id, track)
    return await _estimate_ride_progress(context, ride, meter.passenger_fixes, track, now)


async def _save_checkpoint(session: AsyncSession, ride_id: UUID, track: Track) -> None:
    """Skips a locked row: a read holds no ride lock, so waiting for it could deadlock."""
    unlocked_ids = (
        select(TripMeter.ride_id)
        .where(TripMeter.ride_id == ride_id)
        .with_for_update(skip_locked=True)
    )
    await session.execute(
        update(TripMeter).where(TripMeter.ride_id.in_(unlocked_ids)).values(track=track)
    )


def _build_initial_progress(ride: Ride) -> TripProgress:
    return TripProgress(0, 0, 0, ride.pickup.point, is_estimated=False)


async def _estimate_ride_progress(
    context: Context, ride: Ride, passenger_fixes: list[Fix], track: Track, until: datetime
) -> TripProgress:
    trip = QuotedTrip(
        started_at=ride.status_times[RideStatus.IN_TRIP],
        drop=ride.drop.point,
        distance_m=ride.distance_m,
        duration_s=ride.duration_s,
        destination_changed_at=ride.destination_changed_at,
    )
    return await estimate_progress(
        trip, track, passenger_fixes, until, partial(_measure_gap_m, context)
    )


async def load_fixes(
    session: AsyncSession, ride_id: UUID, since: datetime, until: datetime
) -> list[Fix]:
    rows = await session.execute(SELECT_FIXES, {"ride_id": ride_id, "since": since, "until": until})
    return [Fix(Point(lat, lng), at, accuracy_m) for lat, lng, at, accuracy_m in rows]


async def _measure_gap_m(context: Context, start: Point, end: Point) -> int:
    """Follows the streets of the imported map, where it has them."""
    if calculate_distance_m(start, end) < MIN_ROUTED_GAP_M:
        return estimate_road_distance_m(start, end)
    return (await context.plan_route(start, end)).distance_m
