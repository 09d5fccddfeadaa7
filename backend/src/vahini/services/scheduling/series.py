"""Creates the occurrences of weekly series, and ends a series after repeated no-shows."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import CancelCause, NoticeKind, UserStatus
from vahini.domain.scheduled_ride import MIN_LEAD, SERIES_HORIZON, calculate_next_occurrence
from vahini.errors import BookingPausedError, SeriesLimitReachedError, UnpaidTripsError
from vahini.models.account import User
from vahini.models.fare import FareRule
from vahini.models.ride import Ride
from vahini.models.scheduling import RideSeries, ScheduledRide
from vahini.services.common.context import Context
from vahini.services.payments.unpaid_trips import check_unpaid_trips
from vahini.services.ride_flow.booking import check_booking_not_paused
from vahini.services.scheduling.announcements import (
    announce_missed_occurrence,
    announce_to_passenger,
)
from vahini.services.scheduling.cancellation import cancel_upcoming_rides, end_series
from vahini.services.scheduling.creation import (
    MAX_UPCOMING_RIDE_COUNT,
    count_upcoming_rides,
    insert_scheduled_ride,
)
from vahini.services.scheduling.locking import process_due_rows

MAX_SERIES_COUNT = 3
MAX_CONSECUTIVE_NO_SHOW_COUNT = 2
EXTENSION_RETRY_DELAY = timedelta(minutes=15)
ATTENDANCE_RETRY_DELAY = timedelta(minutes=1)


async def start_series(
    context: Context, session: AsyncSession, first_ride: ScheduledRide, weekdays: list[int]
) -> None:
    """Make `first_ride` an occurrence of a new series, and create the later ones that are due."""
    result = await session.execute(
        select(func.count()).where(RideSeries.passenger_id == first_ride.passenger_id)
    )
    if result.scalar_one() >= MAX_SERIES_COUNT:
        raise SeriesLimitReachedError(
            f"passenger already has {MAX_SERIES_COUNT} series", limit=MAX_SERIES_COUNT
        )
    series = RideSeries(
        weekdays=sorted(set(weekdays)),
        local_time=first_ride.pickup_at.astimezone(context.settings.time_zone).time(),
        **first_ride.get_trip_request(),
    )
    _advance_series(context, series, first_ride.pickup_at)
    session.add(series)
    await session.flush()
    first_ride.series_id = series.id
    while series.extend_at <= context.get_now():
        await _create_next_occurrence(context, session, series)


def _advance_series(context: Context, series: RideSeries, after: datetime) -> None:
    series.next_pickup_at = calculate_next_occurrence(
        after, series.weekdays, series.local_time, context.settings.time_zone
    )
    series.extend_at = series.next_pickup_at - SERIES_HORIZON


async def _create_next_occurrence(
    context: Context, session: AsyncSession, series: RideSeries
) -> None:
    """An occurrence carries no fees: the passenger has seen no quote for it."""
    pickup_at = series.next_pickup_at
    route = await context.plan_route(series.pickup.point, series.drop.point, pickup_at)
    fare_rule = await session.get_one(FareRule, series.ride_type)
    occurrence = ScheduledRide(
        series_id=series.id,
        quote_id=uuid4(),
        pickup_at=pickup_at,
        tariff=fare_rule.build_tariff_at(pickup_at, context.settings.time_zone),
        **series.get_trip_request(),
    )
    await insert_scheduled_ride(session, occurrence, route, context.get_now())
    _advance_series(context, series, pickup_at)


async def extend_due_series(context: Context) -> None:
    await process_due_rows(context, RideSeries, RideSeries.extend_at, _extend_series)


async def _extend_series(context: Context, session: AsyncSession, series: RideSeries) -> None:
    now = context.get_now()
    passenger = await session.get_one(User, series.passenger_id)
    if passenger.status is not UserStatus.ACTIVE:
        await cancel_upcoming_rides(context, session, passenger.id)
        return
    while series.extend_at <= now:
        if series.next_pickup_at < now + MIN_LEAD:
            announce_missed_occurrence(context, session, passenger, series.next_pickup_at)
            _advance_series(context, series, series.next_pickup_at)
        elif await _can_add_occurrence(session, passenger, now):
            await _create_next_occurrence(context, session, series)
        else:
            series.extend_at = now + EXTENSION_RETRY_DELAY


async def _can_add_occurrence(session: AsyncSession, passenger: User, now: datetime) -> bool:
    try:
        check_booking_not_paused(passenger, now)
        await check_unpaid_trips(session, passenger.id)
    except (BookingPausedError, UnpaidTripsError):
        return False
    return await count_upcoming_rides(session, passenger.id, now) < MAX_UPCOMING_RIDE_COUNT


async def record_due_attendance(context: Context) -> None:
    await process_due_rows(
        context, ScheduledRide, ScheduledRide.attendance_check_at, _record_attendance
    )


async def _record_attendance(
    context: Context, session: AsyncSession, occurrence: ScheduledRide
) -> None:
    """A started trip resets the no-show count. Any other outcome leaves it unchanged."""
    ride = None if occurrence.ride_id is None else await session.get(Ride, occurrence.ride_id)
    if occurrence.is_pending or (ride is not None and ride.is_active):
        occurrence.attendance_check_at = context.get_now() + ATTENDANCE_RETRY_DELAY
        return
    occurrence.attendance_check_at = None
    if ride is None or occurrence.series_id is None:
        return
    series = await session.get_one(RideSeries, occurrence.series_id)
    if ride.in_trip_at is not None:
        series.consecutive_no_show_count = 0
    elif ride.cancel_cause is CancelCause.NO_SHOW and not ride.may_carry_passenger_without_code:
        series.consecutive_no_show_count += 1
    if series.consecutive_no_show_count >= MAX_CONSECUTIVE_NO_SHOW_COUNT:
        await announce_to_passenger(context, session, occurrence, NoticeKind.SERIES_ENDED)
        await end_series(context, session, series)
