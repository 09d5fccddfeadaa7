"""What each participant may see of a ride."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from vahini.domain.cancellation import CONFIDENTIAL_CAUSES, NO_SHOW_WAIT, get_free_period_end
from vahini.domain.enums import CancelCause, Role, Verification
from vahini.domain.ride_status import ACTIVE_STATUSES, RideStatus
from vahini.domain.stop import Stop
from vahini.domain.text import get_first_name
from vahini.messages import render_message
from vahini.models.account import User
from vahini.models.driver import DriverPosition, DriverProfile
from vahini.models.ride import Ride
from vahini.schemas.pings import PositionView
from vahini.schemas.rides import RideDriverView, RidePassengerView, RideView, StopView
from vahini.services.context import Context
from vahini.services.trip_meter import quote_cancellation_fee

RIDE_VIEW_QUERY = select(Ride).options(
    joinedload(Ride.passenger, innerjoin=True),
    joinedload(Ride.driver).joinedload(DriverProfile.user),
    joinedload(Ride.payment),
    joinedload(Ride.fee),
    joinedload(Ride.rating),
)


async def load_ride_view(
    context: Context, session: AsyncSession, ride: Ride, viewer: User
) -> RideView:
    query = RIDE_VIEW_QUERY.where(Ride.id == ride.id).execution_options(populate_existing=True)
    view = build_ride_view((await session.scalars(query)).one(), viewer)
    await add_live_fields(context, session, view)
    return view


async def add_live_fields(context: Context, session: AsyncSession, view: RideView) -> None:
    """Fill in what changes by itself while a matched ride is active."""
    if view.status in ACTIVE_STATUSES and view.driver_id is not None:
        ride = await session.get_one(Ride, view.id)
        position = await session.get(DriverPosition, view.driver_id)
        view.driver_position = None if position is None else PositionView.model_validate(position)
        view.cancellation_fee = float(
            await quote_cancellation_fee(session, ride, context.get_now())
        )


def build_ride_view(ride: Ride, viewer: User) -> RideView:
    """`ride` must come from RIDE_VIEW_QUERY."""
    is_passenger = viewer.id == ride.passenger_id
    shows_exact_stops = ride.passenger.erased_at is None and (
        ride.is_active or viewer.role is not Role.DRIVER
    )
    build_stop_view = StopView.model_validate if shows_exact_stops else build_area_view
    status_times = ride.status_times
    return RideView(
        id=ride.id,
        version=ride.version,
        status=ride.status,
        status_times=status_times,
        ride_type=ride.ride_type,
        passenger_id=ride.passenger_id,
        passenger=build_passenger_view(ride, viewer),
        woman_traveller_confirmed=ride.woman_traveller_confirmed,
        has_male_companion=ride.has_male_companion,
        previous_ride_id=ride.previous_ride_id,
        pickup=build_stop_view(ride.pickup),
        drop=build_stop_view(ride.drop),
        distance_m=ride.distance_m,
        duration_s=ride.duration_s,
        route_polyline=ride.route_polyline if shows_exact_stops else None,
        search_expires_at=ride.search_expires_at,
        driver_id=ride.driver_id,
        driver=build_driver_view(ride, viewer),
        driver_position=None,
        approach_polyline=ride.approach_polyline if ride.is_active else None,
        approach_distance_m=ride.approach_distance_m,
        approach_duration_s=ride.approach_duration_s,
        code=ride.code if is_passenger else None,
        code_locked_until=ride.code_locked_until,
        estimated_fare=ride.estimated_fare,
        maximum_fare=ride.maximum_fare,
        carried_fee=ride.carried_fee,
        carried_fee_since=ride.carried_fee_since,
        final_fare=ride.final_fare,
        total_amount=ride.total_amount,
        fare_lines=ride.fare_lines,
        driven_distance_m=ride.driven_distance_m,
        driven_duration_s=ride.driven_duration_s,
        payment_method=ride.payment_method,
        payment=ride.payment,
        collection_due_at=ride.collection_due_at,
        fee=None if viewer.role is Role.DRIVER else ride.fee,
        # A driver who could read one ride's rating would know who gave it.
        rating=None if viewer.role is Role.DRIVER else ride.rating,
        cancellation_fee=ride.fee.amount if ride.fee and ride.cancelled_at else 0,
        free_cancellation_until=get_free_period_end(status_times) if ride.is_active else None,
        late_cancellation_fee=ride.tariff.cancel_fee,
        no_show_allowed_at=ride.arrived_at + NO_SHOW_WAIT if ride.arrived_at else None,
        distant_arrival_m=ride.distant_arrival_m,
        cancel_cause=get_visible_cause(ride, viewer),
        cancelled_by=ride.cancelled_by,
        cancel_reason=ride.cancel_reason,
    )


def get_visible_cause(ride: Ride, viewer: User) -> CancelCause | None:
    is_other_party = viewer.role is not Role.OPS and viewer.role.value != ride.cancelled_by
    is_hidden = is_other_party and ride.cancel_cause in CONFIDENTIAL_CAUSES
    return CancelCause.OTHER if is_hidden else ride.cancel_cause


def build_area_view(stop: Stop) -> StopView:
    return StopView(lat=None, lng=None, label=stop.area, area=stop.area)


def is_anonymous(user: User, viewer: User) -> bool:
    """Operations sees a deleted user until erasure; nobody else does."""
    return (user.erased_at if viewer.role is Role.OPS else user.deleted_at) is not None


def build_passenger_view(ride: Ride, viewer: User) -> RidePassengerView:
    if is_anonymous(ride.passenger, viewer):
        return RidePassengerView(first_name=render_message("deleted_passenger"))
    return RidePassengerView(first_name=get_first_name(ride.passenger.name))


def build_driver_view(ride: Ride, viewer: User) -> RideDriverView | None:
    if ride.driver is None:
        return None
    is_hidden = is_anonymous(ride.driver.user, viewer)
    return RideDriverView(
        name=render_message("deleted_driver") if is_hidden else ride.driver.verified_name,
        plate="" if is_hidden else ride.vehicle_plate,
        vehicle_model=ride.vehicle_model,
        rating_avg=None if is_hidden else ride.driver.rating_avg,
        photo_url=f"/rides/{ride.id}/driver-photo" if is_driver_photo_visible(ride) else None,
    )


def is_driver_photo_visible(ride: Ride) -> bool:
    """A selfie that awaits review, or failed it, is not shown."""
    return (
        ride.status is not RideStatus.CANCELLED
        and ride.driver is not None
        and ride.driver.verification is Verification.APPROVED
        and ride.driver.user.deleted_at is None
    )
