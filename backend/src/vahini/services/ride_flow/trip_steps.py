"""The driver's steps from the pickup to the drop. Repeating a step returns the ride unchanged."""

import secrets
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.driven_distance import Fix, is_gap
from vahini.domain.fare import FareLine, itemize_fare, sum_fare_lines
from vahini.domain.geo import calculate_distance_m
from vahini.domain.incident import IncidentType
from vahini.domain.pickup_departure import MAX_ARRIVAL_DISTANCE_M
from vahini.domain.ride_status import RideStatus
from vahini.domain.safety_triggers import has_ended_early
from vahini.errors import (
    DestinationChangedError,
    DistantArrivalError,
    RideCodeLockedError,
    VahiniError,
    WrongRideCodeError,
)
from vahini.models.account import User
from vahini.models.driver import DriverPosition
from vahini.models.ride import Ride
from vahini.schemas.pings import Ping
from vahini.schemas.rides import ArrivalRequest, RideView, TripCompletionRequest
from vahini.services.common.context import Context
from vahini.services.payments.collection import start_collection
from vahini.services.payments.fee_transitions import settle_carried_fees
from vahini.services.rides.locking import lock_own_ride
from vahini.services.rides.meter import (
    MeterReading,
    read_full_meter,
    record_passenger_position,
    start_meter,
)
from vahini.services.rides.receipts import issue_receipt
from vahini.services.rides.state import check_status, check_transition, transition_ride
from vahini.services.rides.views import load_ride_view
from vahini.services.safety.checks import create_check
from vahini.services.safety.trip_events import begin_trip_safety, end_ride_safety

MAX_FAILED_CODE_ATTEMPTS = 5
CODE_LOCK_DURATION = timedelta(seconds=60)


async def mark_arrived(
    context: Context, driver: User, ride_id: UUID, request: ArrivalRequest
) -> RideView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, driver, ride_id)
        if ride.status is not RideStatus.ARRIVED:
            check_transition(ride, RideStatus.ARRIVED)
            position = await session.get_one(DriverPosition, driver.id)
            distance_m = round(calculate_distance_m(position.point, ride.pickup.point))
            if distance_m > MAX_ARRIVAL_DISTANCE_M:
                if not request.distant_arrival_confirmed:
                    raise DistantArrivalError(
                        f"distance_m={distance_m} requires distantArrivalConfirmed",
                        distance_m=distance_m,
                    )
                ride.distant_arrival_m = distance_m
            await transition_ride(session, ride, RideStatus.ARRIVED, context.get_now())
        return await load_ride_view(context, session, ride, driver)


async def start_trip(context: Context, driver: User, ride_id: UUID, code: str) -> RideView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, driver, ride_id)
        is_code_correct = secrets.compare_digest(code, ride.code)
        if ride.status is RideStatus.IN_TRIP and is_code_correct:
            return await load_ride_view(context, session, ride, driver)

        check_transition(ride, RideStatus.IN_TRIP)
        now = context.get_now()
        if ride.code_locked_until is not None and ride.code_locked_until > now:
            raise RideCodeLockedError("code entry is locked", retry_at=ride.code_locked_until)
        if is_code_correct:
            await transition_ride(session, ride, RideStatus.IN_TRIP, now)
            start_meter(session, ride)
            await begin_trip_safety(context, session, ride)
            return await load_ride_view(context, session, ride, driver)
        error = _record_failed_code_attempt(ride, now)
    # Commit before raising: a rollback would reset failed_code_attempt_count.
    raise error


def _record_failed_code_attempt(ride: Ride, now: datetime) -> VahiniError:
    ride.failed_code_attempt_count += 1
    attempts_left = MAX_FAILED_CODE_ATTEMPTS - ride.failed_code_attempt_count
    if attempts_left > 0:
        return WrongRideCodeError("code does not match", attempts_left=attempts_left)
    ride.failed_code_attempt_count = 0
    ride.code_locked_until = now + CODE_LOCK_DURATION
    return RideCodeLockedError(
        f"code entry is locked after {MAX_FAILED_CODE_ATTEMPTS} wrong codes",
        retry_at=ride.code_locked_until,
    )


async def report_passenger_position(
    context: Context, passenger: User, ride_id: UUID, position: Ping
) -> None:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, passenger, ride_id)
        check_status(ride, RideStatus.IN_TRIP)
        await record_passenger_position(session, ride, position, context.get_now())


async def complete_trip(
    context: Context, driver: User, ride_id: UUID, request: TripCompletionRequest
) -> RideView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, driver, ride_id)
        if ride.status is not RideStatus.COMPLETED:
            check_transition(ride, RideStatus.COMPLETED)
            ended_at = _resolve_end_time(ride, request, context.get_now())
            final_fix = _build_final_fix(ride, request, ended_at)
            meter = await read_full_meter(context, session, ride, ended_at, final_fix)
            await finish_trip(context, session, ride, meter, itemize_trip(ride, meter), ended_at)
        return await load_ride_view(context, session, ride, driver)


def _resolve_end_time(ride: Ride, request: TripCompletionRequest, now: datetime) -> datetime:
    reported_at = request.ended_at or (request.position.at if request.position else now)
    changed_at = ride.destination_changed_at
    ended_at = max(ride.status_times[RideStatus.IN_TRIP], min(reported_at, now))
    if changed_at is None or changed_at <= ended_at:
        return ended_at
    if request.ended_at is None:
        # A client that omits endedAt cannot handle the error, and would retry forever.
        return now
    raise DestinationChangedError(
        f"ended_at={ended_at} precedes destination_changed_at={changed_at}"
    )


def _build_final_fix(ride: Ride, request: TripCompletionRequest, ended_at: datetime) -> Fix | None:
    """A position taken long after `request.ended_at` is not where the trip ended."""
    position = request.position
    if position is None or (request.ended_at and is_gap(request.ended_at, position.at)):
        return None
    at = max(ride.status_times[RideStatus.IN_TRIP], min(position.at, ended_at))
    return Fix(position.point, at, position.accuracy_m)


def itemize_trip(ride: Ride, meter: MeterReading) -> list[FareLine]:
    progress = meter.progress
    return itemize_fare(
        ride.tariff, progress.distance_m, progress.duration_s, ride.maximum_fare, ride.waiting_s
    )


async def finish_trip(
    context: Context,
    session: AsyncSession,
    ride: Ride,
    meter: MeterReading,
    fare_lines: list[FareLine],
    ended_at: datetime,
) -> None:
    now = context.get_now()
    ride.driven_distance_m = meter.progress.distance_m
    ride.driven_duration_s = meter.progress.duration_s
    ride.is_distance_estimated = meter.progress.is_estimated
    ride.fare_lines = fare_lines
    ride.final_fare = sum_fare_lines(fare_lines)
    await settle_carried_fees(session, ride)
    start_collection(session, ride, now)
    await transition_ride(session, ride, RideStatus.COMPLETED, ended_at)

    await end_ride_safety(session, ride, now)
    if has_ended_early(_build_start_fix(ride), meter.fixes, ride.drop.point, ended_at):
        await create_check(session, ride, IncidentType.EARLY_ENDING, now)
    await issue_receipt(context, session, ride)


def _build_start_fix(ride: Ride) -> Fix:
    """The trip starts within the arrival distance of the pickup."""
    accuracy_m = ride.distant_arrival_m or MAX_ARRIVAL_DISTANCE_M
    return Fix(ride.pickup.point, ride.status_times[RideStatus.IN_TRIP], accuracy_m)
