"""Operator actions on a ride, other than cancellation."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import CancelCause
from vahini.domain.fare import FareLine, FareLineKind, sum_fare_lines
from vahini.domain.ride_status import RideStatus
from vahini.errors import InvalidInputError
from vahini.models.account import User
from vahini.models.ride import RIDE_IS_ACTIVE, Ride
from vahini.schemas.base import Page
from vahini.schemas.rides import CompletionQuoteView, RideView
from vahini.services.common.audit import record_operator_action
from vahini.services.common.context import Context
from vahini.services.ride_flow.cancellation import cancel_for_no_woman_traveller
from vahini.services.ride_flow.trip_steps import finish_trip, itemize_trip
from vahini.services.rides.history import fetch_ride_page, select_ride_page
from vahini.services.rides.locking import lock_ride
from vahini.services.rides.meter import MeterReading, read_full_meter
from vahini.services.rides.state import check_transition
from vahini.services.rides.views import load_ride_view


async def list_active_rides(context: Context, operator: User, cursor: str | None) -> Page[RideView]:
    query = select_ride_page(RIDE_IS_ACTIVE, cursor, oldest_first=True)
    return await fetch_ride_page(context, query, operator)


async def record_no_woman_traveller(context: Context, operator: User, ride_id: UUID) -> RideView:
    async with context.begin_transaction() as session:
        ride = await lock_ride(session, ride_id)
        if ride.cancel_cause is not CancelCause.NO_WOMAN_TRAVELLER:
            await cancel_for_no_woman_traveller(context, session, ride)
            _record_intervention(context, session, operator, ride, "record_no_woman_traveller")
        return await load_ride_view(context, session, ride, operator)


async def quote_completion(context: Context, ride_id: UUID) -> CompletionQuoteView:
    async with context.begin_transaction() as session:
        ride = await lock_ride(session, ride_id)
        meter = await _read_meter_without_waiting(context, session, ride)
        return CompletionQuoteView(
            fare=sum_fare_lines(itemize_trip(ride, meter)),
            carried_fee=ride.carried_fee,
            distance_m=meter.progress.distance_m,
            duration_s=meter.progress.duration_s,
            is_distance_estimated=meter.progress.is_estimated,
        )


async def complete_as_operator(
    context: Context, operator: User, ride_id: UUID, fare: int | None
) -> RideView:
    async with context.begin_transaction() as session:
        ride = await lock_ride(session, ride_id)
        if ride.status is not RideStatus.COMPLETED:
            meter = await _read_meter_without_waiting(context, session, ride)
            fare_lines = _reduce_fare(itemize_trip(ride, meter), fare)
            duration = timedelta(seconds=meter.progress.duration_s)
            ended_at = min(ride.status_times[RideStatus.IN_TRIP] + duration, context.get_now())
            ride.is_completed_by_operations = True
            await finish_trip(context, session, ride, meter, fare_lines, ended_at)
            _record_intervention(context, session, operator, ride, "complete_ride")
        return await load_ride_view(context, session, ride, operator)


async def _read_meter_without_waiting(
    context: Context, session: AsyncSession, ride: Ride
) -> MeterReading:
    check_transition(ride, RideStatus.COMPLETED)
    meter = await read_full_meter(context, session, ride, context.get_now())
    progress = replace(meter.progress, duration_s=meter.progress.travel_duration_s)
    return MeterReading(progress, meter.fixes)


def _reduce_fare(fare_lines: list[FareLine], fare: int | None) -> list[FareLine]:
    computed_fare = sum_fare_lines(fare_lines)
    if fare is None or fare == computed_fare:
        return fare_lines
    if fare > computed_fare:
        raise InvalidInputError(f"fare={fare} exceeds computed_fare={computed_fare}")
    return [*fare_lines, FareLine(FareLineKind.OPERATOR_REDUCTION, fare - computed_fare)]


def _record_intervention(
    context: Context, session: AsyncSession, operator: User, ride: Ride, action: str
) -> None:
    record_operator_action(
        context, session, operator, action, ride.passenger_id, f"ride_id={ride.id}"
    )
