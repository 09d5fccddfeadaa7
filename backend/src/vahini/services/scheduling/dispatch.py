"""Creates the Ride of each scheduled ride at its time, and tracks the reserved driver's answer."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.dispatch_timing import OPEN_SEARCH_LEAD, calculate_dispatch_time
from vahini.domain.enums import NoticeKind, UserStatus
from vahini.domain.scheduled_ride import (
    MAX_DISPATCH_LEAD,
    SEARCH_GRACE_PERIOD,
    ScheduledRideStatus,
)
from vahini.models.account import User
from vahini.models.driver import DriverPosition, DriverProfile
from vahini.models.ride import Ride
from vahini.models.scheduling import ScheduledRide
from vahini.services.common.context import Context
from vahini.services.payments.fee_transitions import list_open_fees
from vahini.services.payments.unpaid_trips import find_unpaid_trips_amount
from vahini.services.ride_flow.dispatch import start_search
from vahini.services.ride_flow.nearby_drivers import (
    RANK_COLUMNS,
    build_availability_condition,
    select_ride_candidates,
)
from vahini.services.rides.access import find_active_ride
from vahini.services.safety.checks import IS_PICKUP_CHECK, find_unanswered_check
from vahini.services.scheduling.announcements import announce_to_passenger, publish_schedule_change
from vahini.services.scheduling.cancellation import cancel_upcoming_rides
from vahini.services.scheduling.eligibility import is_driver_eligible
from vahini.services.scheduling.locking import process_due_rows
from vahini.services.scheduling.release import (
    clear_reservation,
    notify_cancelled_reservation,
    release_reservation,
)

DRIVER_POLL_INTERVAL = timedelta(seconds=15)
PASSENGER_POLL_INTERVAL = timedelta(seconds=5)
# A check that is overdue by more than this was missed in an outage.
MAX_CHECK_DELAY = timedelta(minutes=1)


async def dispatch_due_rides(context: Context) -> None:
    await process_due_rows(context, ScheduledRide, ScheduledRide.dispatch_check_at, _check_ride)


async def _check_ride(context: Context, session: AsyncSession, scheduled: ScheduledRide) -> None:
    passenger = await session.get_one(User, scheduled.passenger_id)
    if not scheduled.is_pending:
        scheduled.dispatch_check_at = await _track_reserved_driver(context, session, scheduled)
    elif passenger.status is not UserStatus.ACTIVE:
        await cancel_upcoming_rides(context, session, passenger.id)
    else:
        scheduled.dispatch_check_at = await _advance_ride(context, session, scheduled, passenger)


async def _advance_ride(
    context: Context, session: AsyncSession, scheduled: ScheduledRide, passenger: User
) -> datetime | None:
    """Expire, start or postpone the pending ride. Return the time of the next check."""
    now = context.get_now()
    if _has_expired(scheduled, now):
        await _expire_ride(context, session, scheduled)
        return None
    if scheduled.driver_id and not await is_driver_eligible(
        session, scheduled, scheduled.driver_id
    ):
        await _revoke_reservation(context, session, scheduled)
    if now < scheduled.pickup_at - MAX_DISPATCH_LEAD:
        return scheduled.pickup_at - MAX_DISPATCH_LEAD
    if not await _try_lock_driver(session, scheduled):
        return now

    position = await _find_available_position(session, scheduled, now)
    if position is not None:
        start_at = await _calculate_departure_time(context, scheduled, position)
    elif scheduled.driver_id is None:
        start_at = await _calculate_open_search_time(context, session, scheduled, now)
    else:
        start_at = scheduled.pickup_at - OPEN_SEARCH_LEAD
    if now < start_at:
        return _calculate_next_check(scheduled, start_at, now)

    if position is None and scheduled.driver_id is not None:
        await _revoke_reservation(context, session, scheduled)
    if not await _can_start_ride(session, passenger, now):
        return now + PASSENGER_POLL_INTERVAL
    await _start_ride(context, session, scheduled)
    return None if scheduled.driver_id is None else now


def _has_expired(scheduled: ScheduledRide, now: datetime) -> bool:
    """After the booked time, a ride starts only if the job has been waiting for its passenger."""
    was_check_missed = now - (scheduled.dispatch_check_at or now) > MAX_CHECK_DELAY
    return now >= scheduled.pickup_at + SEARCH_GRACE_PERIOD or (
        was_check_missed and now > scheduled.pickup_at
    )


async def _calculate_departure_time(
    context: Context, scheduled: ScheduledRide, position: DriverPosition
) -> datetime:
    approach = await context.plan_route(position.point, scheduled.pickup.point)
    return calculate_dispatch_time(scheduled.pickup_at, approach.duration_s)


async def _calculate_open_search_time(
    context: Context, session: AsyncSession, scheduled: ScheduledRide, now: datetime
) -> datetime:
    """Start before OPEN_SEARCH_LEAD if the first candidate would otherwise arrive late."""
    latest_start_at = scheduled.pickup_at - OPEN_SEARCH_LEAD
    # Until public_at, only regular drivers may see the ride.
    if now < scheduled.public_at:
        return latest_start_at
    position = await session.scalar(
        select_ride_candidates(_build_ride(scheduled), now).order_by(*RANK_COLUMNS).limit(1)
    )
    if position is None:
        return latest_start_at
    return min(await _calculate_departure_time(context, scheduled, position), latest_start_at)


def _calculate_next_check(scheduled: ScheduledRide, start_at: datetime, now: datetime) -> datetime:
    """Drivers are polled, since their positions and availability keep changing."""
    open_search_at = scheduled.pickup_at - OPEN_SEARCH_LEAD
    return min(at for at in (start_at, open_search_at, now + DRIVER_POLL_INTERVAL) if at > now)


async def _try_lock_driver(session: AsyncSession, scheduled: ScheduledRide) -> bool:
    """Keep other searches from the reserved driver. Waiting could deadlock with a suspension."""
    if scheduled.driver_id is None:
        return True
    query = select(DriverProfile.user_id).where(DriverProfile.user_id == scheduled.driver_id)
    return bool(await session.scalar(query.with_for_update(key_share=True, skip_locked=True)))


async def _find_available_position(
    session: AsyncSession, scheduled: ScheduledRide, now: datetime
) -> DriverPosition | None:
    """Return None if no driver has reserved, or if that driver is offline or busy."""
    if scheduled.driver_id is None:
        return None
    result = await session.scalars(
        select(DriverPosition)
        .join(DriverProfile, DriverProfile.user_id == DriverPosition.driver_id)
        .where(DriverPosition.driver_id == scheduled.driver_id, build_availability_condition(now))
    )
    return result.one_or_none()


async def _can_start_ride(session: AsyncSession, passenger: User, now: datetime) -> bool:
    """The conditions of an on-demand booking that the passenger can still meet by the deadline."""
    return (
        await find_active_ride(session, passenger) is None
        and await find_unanswered_check(session, passenger.id, now, IS_PICKUP_CHECK) is None
        and await find_unpaid_trips_amount(session, passenger.id) is None
    )


def _build_ride(scheduled: ScheduledRide) -> Ride:
    return Ride(
        passenger_id=scheduled.passenger_id,
        quote_id=scheduled.quote_id,
        ride_type=scheduled.ride_type,
        payment_method=scheduled.payment_method,
        woman_traveller_confirmed=True,
        has_male_companion=scheduled.has_male_companion,
        guest=scheduled.guest,
        pickup=scheduled.pickup,
        drop=scheduled.drop,
        distance_m=scheduled.distance_m,
        duration_s=scheduled.duration_s,
        route_polyline=scheduled.route_polyline,
        follows_streets=scheduled.follows_streets,
        tariff=scheduled.tariff,
        estimated_fare=scheduled.estimated_fare,
        maximum_fare=scheduled.maximum_fare,
        pickup_at=scheduled.pickup_at,
        reserved_driver_id=scheduled.driver_id,
        skipped_driver_ids=[],
    )


async def _start_ride(context: Context, session: AsyncSession, scheduled: ScheduledRide) -> None:
    ride = _build_ride(scheduled)
    open_fees = await list_open_fees(session, scheduled.passenger_id)
    quoted_fees = [fee for fee in open_fees if fee.id in scheduled.fee_ids]
    await start_search(context, session, ride, quoted_fees)
    scheduled.status = ScheduledRideStatus.DISPATCHED
    scheduled.ride_id = ride.id
    publish_schedule_change(session, scheduled)


async def _expire_ride(context: Context, session: AsyncSession, scheduled: ScheduledRide) -> None:
    await notify_cancelled_reservation(context, session, scheduled)
    clear_reservation(session, scheduled)
    scheduled.status = ScheduledRideStatus.EXPIRED
    await announce_to_passenger(context, session, scheduled, NoticeKind.SCHEDULE_EXPIRED)


async def _revoke_reservation(
    context: Context, session: AsyncSession, scheduled: ScheduledRide
) -> None:
    await notify_cancelled_reservation(context, session, scheduled)
    await release_reservation(context, session, scheduled)


async def _track_reserved_driver(
    context: Context, session: AsyncSession, scheduled: ScheduledRide
) -> datetime | None:
    """Release a dispatched reservation once its driver is off the Ride. Return the next check."""
    now = context.get_now()
    if scheduled.status is not ScheduledRideStatus.DISPATCHED or scheduled.driver_id is None:
        return None
    ride = await session.get_one(Ride, scheduled.ride_id)
    is_replacement = ride.previous_ride_id is not None
    if ride.reserved_driver_id is None and ride.is_active and not is_replacement:
        # The driver has declined or missed the offer.
        await release_reservation(context, session, scheduled)
    elif ride.reserved_driver_id is None or ride.cancelled_at is not None:
        # The Ride has notified its participants. A driver who had only its offer is not one.
        if ride.reserved_driver_id is not None and ride.driver_id is None:
            await notify_cancelled_reservation(context, session, scheduled)
        clear_reservation(session, scheduled)
    elif ride.in_trip_at is None:
        return now if ride.driver_id is None else now + DRIVER_POLL_INTERVAL
    return None
