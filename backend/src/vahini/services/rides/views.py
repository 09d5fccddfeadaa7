"""What each participant may see of a ride."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.cancellation import (
    CONFIDENTIAL_CAUSES,
    calculate_no_show_time,
    get_free_period_end,
)
from vahini.domain.enums import CancelCause, Role, Verification
from vahini.domain.guest import ERASED_GUEST
from vahini.domain.ride_status import ACTIVE_STATUSES, RideStatus
from vahini.domain.text import get_first_name
from vahini.messages import render_message
from vahini.models.account import User
from vahini.models.driver import calculate_rating_avg
from vahini.models.ride import Ride, calculate_total_amount, collect_status_times
from vahini.schemas.pings import PositionView
from vahini.schemas.rides import (
    DriverCheckInView,
    DriverChecksView,
    RideDriverView,
    RidePassengerView,
    RideView,
    StopView,
)
from vahini.services.common.context import Context
from vahini.services.common.uptime import calculate_uptime
from vahini.services.rides.cancellation_fees import PingStatus, quote_cancellation_fee
from vahini.services.rides.meter import read_running_meter
from vahini.services.rides.meter_snapshot import METER_SNAPSHOT_COLUMN, MeterSnapshot
from vahini.services.rides.payment_views import (
    build_cancellation_credit_view,
    build_driver_fee_view,
)
from vahini.services.rides.receipts import build_receipt_view
from vahini.services.rides.rows import RIDE_ROW_BY_ID, RideRow, execute_row_query

RIDE_ROW_AND_METER_BY_ID = RIDE_ROW_BY_ID.add_columns(METER_SNAPSHOT_COLUMN)
RIDES_AND_METERS = select(Ride, METER_SNAPSHOT_COLUMN).where(Ride.id.in_(bindparam("ride_ids")))


async def load_ride_view(
    context: Context, session: AsyncSession, ride: Ride, viewer: User
) -> RideView:
    result = await execute_row_query(session, RIDE_ROW_AND_METER_BY_ID, ride_id=ride.id)
    *values, meter = result.one()
    return await build_loaded_ride_view(context, session, RideRow(*values), ride, meter, viewer)


async def build_loaded_ride_view(
    context: Context,
    session: AsyncSession,
    row: RideRow,
    ride: Ride,
    meter: MeterSnapshot | None,
    viewer: User,
) -> RideView:
    view = build_ride_view(row, viewer)
    if _has_live_fields(row):
        await _set_live_fields(context, session, view, row, ride, meter)
    return view


async def build_live_ride_view(
    context: Context, session: AsyncSession, row: RideRow, viewer: User
) -> RideView:
    view = build_ride_view(row, viewer)
    await add_live_fields(context, session, [view], [row])
    return view


async def add_live_fields(
    context: Context, session: AsyncSession, views: list[RideView], rows: list[RideRow]
) -> None:
    """Set the position, cancellation fee and meter fields of each matched, active ride."""
    rows_by_id = {row.id: row for row in rows}
    live_views = {view.id: view for view in views if _has_live_fields(rows_by_id[view.id])}
    if not live_views:
        return
    for ride, meter in await session.execute(RIDES_AND_METERS, {"ride_ids": list(live_views)}):
        view, row = live_views[ride.id], rows_by_id[ride.id]
        await _set_live_fields(context, session, view, row, ride, meter)


def _has_live_fields(row: RideRow) -> bool:
    return row.status in ACTIVE_STATUSES and row.driver_id is not None


async def _set_live_fields(
    context: Context,
    session: AsyncSession,
    view: RideView,
    row: RideRow,
    ride: Ride,
    meter: MeterSnapshot | None,
) -> None:
    if row.driver_position is not None:
        view.driver_position = PositionView.model_validate(row.driver_position)
    ping_status = PingStatus(
        last_ping_at=view.driver_position.at if view.driver_position else None,
        uptime=calculate_uptime(row.heartbeat_at, row.outage_ended_at, context.get_now()),
    )
    progress = await read_running_meter(context, session, ride, meter)
    fee = await quote_cancellation_fee(context, session, ride, progress, ping_status)
    view.cancellation_fee = float(fee)
    view.is_distance_estimated = progress.is_estimated
    tariff = ride.tariff
    if ride.status is RideStatus.ARRIVED and ride.waiting_since and tariff.waiting_per_min:
        view.free_waiting_until = ride.waiting_since + timedelta(minutes=tariff.free_waiting_min)
        view.waiting_per_min = float(tariff.waiting_per_min)
        view.waiting_interval_min = tariff.waiting_interval_min


def build_ride_view(ride: RideRow, viewer: User) -> RideView:
    is_passenger = viewer.id == ride.passenger_id
    is_driver = viewer.role is Role.DRIVER
    is_active = ride.status in ACTIVE_STATUSES
    shows_exact_stops = ride.passenger_erased_at is None and (is_active or not is_driver)
    status_times = collect_status_times(ride)
    return RideView(
        id=ride.id,
        version=ride.version,
        status=ride.status,
        status_times=status_times,
        ride_type=ride.ride_type,
        passenger_id=ride.passenger_id,
        passenger=build_passenger_view(ride, viewer),
        guest=None if is_driver or ride.guest == ERASED_GUEST else ride.guest,
        woman_traveller_confirmed=ride.woman_traveller_confirmed,
        has_male_companion=ride.has_male_companion,
        previous_ride_id=ride.previous_ride_id,
        pickup=ride.pickup if shows_exact_stops else _build_area_view(ride.pickup["area"]),
        drop=ride.drop if shows_exact_stops else _build_area_view(ride.drop["area"]),
        distance_m=ride.distance_m,
        duration_s=ride.duration_s,
        route_polyline=ride.route_polyline if shows_exact_stops else None,
        destination_changed_at=ride.destination_changed_at,
        search_expires_at=ride.search_expires_at,
        pickup_at=ride.pickup_at,
        driver_id=ride.driver_id,
        driver=build_driver_view(ride, viewer),
        driver_position=None,
        approach_polyline=ride.approach_polyline if is_active else None,
        approach_distance_m=ride.approach_distance_m,
        approach_duration_s=ride.approach_duration_s,
        code=ride.code if is_passenger else None,
        code_locked_until=ride.code_locked_until,
        estimated_fare=ride.estimated_fare,
        maximum_fare=ride.maximum_fare,
        carried_fee=ride.carried_fee,
        carried_fee_since=ride.carried_fee_since,
        final_fare=ride.final_fare,
        total_amount=calculate_total_amount(ride.final_fare, ride.carried_fee),
        fare_lines=ride.fare_lines,
        receipt=build_receipt_view(ride.receipt, ride.final_fare),
        driven_distance_m=ride.driven_distance_m,
        driven_duration_s=ride.driven_duration_s,
        is_distance_estimated=ride.is_distance_estimated,
        is_completed_by_operations=ride.is_completed_by_operations,
        payment_method=ride.payment_method,
        payment=ride.payment,
        bank_reference=_get_visible_bank_reference(ride, viewer),
        collection_due_at=ride.collection_due_at,
        fee=build_driver_fee_view(ride.fee) if is_driver else ride.fee,
        refunds=[] if is_driver else ride.refunds or [],
        cancellation_credit=build_cancellation_credit_view(ride.fee) if is_driver else None,
        # A driver who could read one ride's rating would know who gave it.
        rating=None if is_driver else ride.rating,
        cancellation_fee=ride.fee["amount"] if ride.fee and ride.cancelled_at else 0,
        free_cancellation_until=get_free_period_end(status_times) if is_active else None,
        late_cancellation_fee=ride.late_cancellation_fee,
        no_show_allowed_at=(
            calculate_no_show_time(ride.arrived_at, ride.pickup_at) if ride.arrived_at else None
        ),
        distant_arrival_m=ride.distant_arrival_m,
        cancel_cause=_get_visible_cause(ride, viewer),
        cancelled_by=ride.cancelled_by,
        cancel_reason=ride.cancel_reason,
    )


def _get_visible_cause(ride: RideRow, viewer: User) -> CancelCause | None:
    is_other_party = viewer.role is not Role.OPS and viewer.role.value != ride.cancelled_by
    is_hidden = is_other_party and ride.cancel_cause in CONFIDENTIAL_CAUSES
    return CancelCause.OTHER if is_hidden else ride.cancel_cause


def _get_visible_bank_reference(ride: RideRow, viewer: User) -> str | None:
    if viewer.role is not Role.OPS or ride.payment is None:
        return None
    return ride.payment["provider_ref"]


def _build_area_view(area: str) -> StopView:
    return StopView(lat=None, lng=None, label=area, area=area)


def _is_anonymous(deleted_at: datetime | None, erased_at: datetime | None, viewer: User) -> bool:
    """Operations sees a deleted user until erasure; nobody else does."""
    return (erased_at if viewer.role is Role.OPS else deleted_at) is not None


def build_passenger_view(ride: RideRow, viewer: User) -> RidePassengerView:
    name = ride.guest.name if ride.guest and viewer.role is Role.DRIVER else ride.passenger_name
    if not name or _is_anonymous(ride.passenger_deleted_at, ride.passenger_erased_at, viewer):
        return RidePassengerView(first_name=render_message(viewer.language, "deleted_passenger"))
    return RidePassengerView(first_name=get_first_name(name))


def build_driver_view(ride: RideRow, viewer: User) -> RideDriverView | None:
    if ride.driver_id is None:
        return None
    is_hidden = _is_anonymous(ride.driver_deleted_at, ride.driver_erased_at, viewer)
    rating_avg = calculate_rating_avg(ride.driver_rating_sum, ride.driver_rating_count)
    return RideDriverView(
        name=render_message(viewer.language, "deleted_driver") if is_hidden else ride.driver_name,
        plate="" if is_hidden else ride.vehicle_plate,
        vehicle_model=ride.vehicle_model,
        rating_avg=None if is_hidden else rating_avg,
        photo_url=f"/rides/{ride.id}/driver-photo" if is_driver_photo_visible(ride) else None,
        vehicle_colour=ride.vehicle_colour,
        check_in=_build_check_in_view(ride),
        checks=_build_checks_view(ride) if is_driver_photo_visible(ride) else None,
    )


def _build_check_in_view(ride: RideRow) -> DriverCheckInView | None:
    if ride.driver_checked_in_at is None or ride.status not in ACTIVE_STATUSES:
        return None
    return DriverCheckInView(at=ride.driver_checked_in_at, is_confirmed=ride.is_check_in_confirmed)


def _build_checks_view(ride: RideRow) -> DriverChecksView:
    return DriverChecksView(
        approved_at=ride.driver_approved_at,
        licence_valid_until=ride.licence_valid_until,
        insurance_valid_until=ride.insurance_valid_until,
        police_check_valid_until=ride.police_check_valid_until,
    )


def is_driver_photo_visible(ride: RideRow) -> bool:
    """A selfie that awaits review, or failed it, is not shown."""
    return (
        ride.status is not RideStatus.CANCELLED
        and ride.driver_verification is Verification.APPROVED
        and ride.driver_deleted_at is None
    )
