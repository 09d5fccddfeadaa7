"""Feeds each trip's new pings to the safety triggers, a batch of trips per transaction."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    DateTime,
    case,
    func,
    select,
    text,
    true,
    type_coerce,
    update,
)
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.driven_distance import Fix
from vahini.domain.geo import Point
from vahini.domain.incident import IncidentType
from vahini.domain.safety_triggers import (
    SIGNAL_TIMEOUT,
    TripPlan,
    TripState,
    advance_trip_state,
    has_lost_signal,
    list_triggers,
)
from vahini.models.monitoring import SafetyCheck, TripMonitor
from vahini.models.ride import LocationPing, Ride
from vahini.services.common.context import Context
from vahini.services.common.uptime import has_uptime
from vahini.services.rides.locking import lock_ride
from vahini.services.safety.checks import (
    build_suppressing_check_condition,
    create_check_unless_suppressed,
)
from vahini.services.safety.incidents import close_signal_incident, open_automatic_incident

CHECK_INTERVAL = timedelta(seconds=5)
BATCH_SIZE = 200
SAMPLE_PERIOD_SQL = text("interval '4 seconds'")


@dataclass(slots=True)
class MonitoredTrip:
    ride_id: UUID
    plan: TripPlan
    state: TripState
    last_ping_at: datetime
    is_signal_lost: bool
    started_at: datetime


async def monitor_trips(context: Context) -> None:
    started_at = context.get_now()
    while trips := await _advance_due_trips(context, started_at):
        await _create_triggered_checks(context, trips)
        await _record_signal_changes(context, trips)


async def _advance_due_trips(context: Context, due_by: datetime) -> list[MonitoredTrip]:
    async with context.begin_transaction() as session:
        trips = await _claim_due_trips(session, due_by)
        if not trips:
            return []
        for ride_id, fix in await _load_new_fixes(session, list(trips)):
            trip = trips[ride_id]
            trip.state = advance_trip_state(trip.state, fix, trip.plan)
            trip.last_ping_at = fix.at
        next_check_at = context.get_now() + CHECK_INTERVAL
        monitor_values = [
            {
                "ride_id": trip.ride_id,
                "state": trip.state,
                "last_ping_at": trip.last_ping_at,
                "next_check_at": next_check_at,
            }
            for trip in trips.values()
        ]
        await session.execute(update(TripMonitor), monitor_values)
    return list(trips.values())


async def _claim_due_trips(session: AsyncSession, due_by: datetime) -> dict[UUID, MonitoredTrip]:
    rows = await session.execute(
        select(
            TripMonitor.ride_id,
            TripMonitor.state,
            TripMonitor.last_ping_at,
            TripMonitor.is_signal_lost,
            # Never null: a monitor exists only during a trip.
            type_coerce(Ride.in_trip_at, DateTime(timezone=True)),
            Ride.drop,
            case((Ride.follows_streets, Ride.route_polyline)),
        )
        .join(Ride, Ride.id == TripMonitor.ride_id)
        .where(TripMonitor.next_check_at <= due_by)
        .limit(BATCH_SIZE)
        .with_for_update(of=TripMonitor, skip_locked=True)
    )
    return {
        ride_id: MonitoredTrip(
            ride_id, TripPlan(drop.point, route), state, last_ping_at, is_lost, started_at
        )
        for ride_id, state, last_ping_at, is_lost, started_at, drop, route in rows
    }


async def _load_new_fixes(session: AsyncSession, ride_ids: list[UUID]) -> list[tuple[UUID, Fix]]:
    ping = LocationPing
    # The last ping of each period is enough, so a phone that pings faster costs no more.
    period = func.date_bin(SAMPLE_PERIOD_SQL, ping.at, TripMonitor.last_ping_at)
    # The lateral subquery makes each trip one index range, however long its history is.
    new_pings = (
        select(ping.lat, ping.lng, ping.at, ping.accuracy_m)
        .where(ping.ride_id == TripMonitor.ride_id, ping.at > TripMonitor.last_ping_at)
        .ext(distinct_on(period))
        .order_by(period, ping.at.desc())
        .lateral()
    )
    rows = await session.execute(
        select(TripMonitor.ride_id, *new_pings.c)
        .join_from(TripMonitor, new_pings, true())
        .where(TripMonitor.ride_id.in_(ride_ids))
        .order_by(new_pings.c.at)
    )
    return [
        (ride_id, Fix(Point(lat, lng), at, accuracy_m))
        for ride_id, lat, lng, at, accuracy_m in rows
    ]


async def _create_triggered_checks(context: Context, trips: list[MonitoredTrip]) -> None:
    now = context.get_now()
    triggered = {
        (trip.ride_id, trigger)
        for trip in trips
        for trigger in list_triggers(trip.state, trip.plan, now)
    }
    if not triggered:
        return
    async with context.begin_transaction() as session:
        suppressed = await session.execute(
            select(SafetyCheck.ride_id, SafetyCheck.trigger).where(
                SafetyCheck.ride_id.in_({ride_id for ride_id, _ in triggered}),
                build_suppressing_check_condition(now),
            )
        )
    for ride_id, trigger in triggered - {(ride_id, trigger) for ride_id, trigger in suppressed}:
        async with context.begin_transaction() as session:
            ride = await lock_ride(session, ride_id)
            if ride.is_active:
                await create_check_unless_suppressed(session, ride, trigger, now)


async def _record_signal_changes(context: Context, trips: list[MonitoredTrip]) -> None:
    now = context.get_now()
    can_detect_signal_loss = await has_uptime(context, SIGNAL_TIMEOUT, now)
    for trip in trips:
        last_fix = trip.state.last_fix
        is_lost = has_lost_signal(last_fix.at if last_fix else trip.started_at, now)
        # A server outage defers setting is_signal_lost; only a usable fix clears it.
        if is_lost != trip.is_signal_lost and (can_detect_signal_loss or not is_lost):
            await _record_signal_change(context, trip.ride_id, is_lost=is_lost)


async def _record_signal_change(context: Context, ride_id: UUID, *, is_lost: bool) -> None:
    async with context.begin_transaction() as session:
        ride = await lock_ride(session, ride_id)
        monitor = await session.get(TripMonitor, ride_id, with_for_update=True)
        if monitor is None or monitor.is_signal_lost == is_lost:
            return
        now = context.get_now()
        monitor.is_signal_lost = is_lost
        if is_lost:
            await open_automatic_incident(session, ride, IncidentType.SIGNAL_LOST, now)
        else:
            await close_signal_incident(session, ride_id, now)
