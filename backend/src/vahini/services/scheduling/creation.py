"""Stores a priced scheduled ride with its deadlines, for a booking and for a series alike."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.fare import calculate_fare, calculate_maximum_fare
from vahini.domain.route_model import Route
from vahini.domain.scheduled_ride import (
    MAX_DISPATCH_LEAD,
    REMINDER_LEAD,
    ScheduledRideStatus,
    calculate_busy_until,
    calculate_head_start_end,
)
from vahini.models.fare import Quote
from vahini.models.scheduling import ScheduledRide
from vahini.services.scheduling.announcements import publish_schedule_change
from vahini.services.scheduling.regular_drivers import has_regular_driver
from vahini.services.scheduling.views import build_upcoming_condition

MAX_UPCOMING_RIDE_COUNT = 20


async def count_upcoming_rides(session: AsyncSession, passenger_id: UUID, now: datetime) -> int:
    result = await session.execute(
        select(func.count())
        .select_from(ScheduledRide)
        .where(build_upcoming_condition(passenger_id, now))
    )
    return result.scalar_one()


async def insert_scheduled_ride(
    session: AsyncSession, scheduled_ride: ScheduledRide, route: Route | Quote, now: datetime
) -> None:
    """`scheduled_ride` must have its TripRequest columns, `quote_id`, `tariff` and `pickup_at`."""
    _set_route_and_fare(scheduled_ride, route)
    _set_deadlines(scheduled_ride, now)
    scheduled_ride.status = ScheduledRideStatus.OPEN
    scheduled_ride.created_at = scheduled_ride.public_at = now
    if await has_regular_driver(session, scheduled_ride):
        scheduled_ride.public_at = calculate_head_start_end(now, scheduled_ride.pickup_at)
    session.add(scheduled_ride)
    await session.flush()
    publish_schedule_change(session, scheduled_ride)


def _set_route_and_fare(scheduled_ride: ScheduledRide, route: Route | Quote) -> None:
    scheduled_ride.distance_m = route.distance_m
    scheduled_ride.duration_s = route.duration_s
    scheduled_ride.route_polyline = route.polyline
    scheduled_ride.follows_streets = route.follows_streets
    fare = calculate_fare(scheduled_ride.tariff, route.distance_m, route.duration_s)
    scheduled_ride.estimated_fare = fare
    scheduled_ride.maximum_fare = calculate_maximum_fare(fare)


def _set_deadlines(scheduled_ride: ScheduledRide, now: datetime) -> None:
    pickup_at = scheduled_ride.pickup_at
    scheduled_ride.busy_until = calculate_busy_until(pickup_at, scheduled_ride.duration_s)
    scheduled_ride.dispatch_check_at = pickup_at - MAX_DISPATCH_LEAD
    if pickup_at - REMINDER_LEAD > now:
        scheduled_ride.remind_at = pickup_at - REMINDER_LEAD
    if scheduled_ride.series_id is not None:
        scheduled_ride.attendance_check_at = pickup_at
