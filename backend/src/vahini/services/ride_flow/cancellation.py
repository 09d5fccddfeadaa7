from decimal import Decimal
from functools import partial
from uuid import UUID

from sqlalchemy import and_, exists, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.cancellation import (
    CAUSES_BY_ROLE,
    DRIVER_PING_TIMEOUT,
    calculate_no_show_time,
    is_in_free_period,
)
from vahini.domain.enums import CancelCause, CancelledBy, Role, UserStatus
from vahini.domain.incident import IncidentType
from vahini.domain.ride_status import RideStatus
from vahini.errors import FeeChangedError, InvalidInputError, NoShowTooEarlyError, WrongStateError
from vahini.models.account import User
from vahini.models.driver import DriverPosition
from vahini.models.payment import PendingFee
from vahini.models.ride import RIDE_IS_ACTIVE, Ride
from vahini.models.scheduling import ScheduledRide
from vahini.schemas.rides import CancellationRequest, RideView
from vahini.services.accounts.blocked_pairs import block_pair
from vahini.services.common.audit import record_operator_action
from vahini.services.common.context import Context
from vahini.services.common.uptime import has_uptime
from vahini.services.payments.fee_transitions import list_open_fees
from vahini.services.ride_flow.cancellation_limits import (
    has_reached_report_limit,
    pause_booking_if_repeated,
    suspend_if_repeatedly_refused,
)
from vahini.services.ride_flow.dispatch import start_search
from vahini.services.ride_flow.drivers import take_driver_offline
from vahini.services.ride_flow.ending import cancel_ride
from vahini.services.rides.access import build_visibility_condition
from vahini.services.rides.cancellation_fees import hold_cancellation_fee, price_cancellation
from vahini.services.rides.locking import lock_ride, process_due_rides
from vahini.services.rides.state import check_status, check_transition
from vahini.services.rides.views import load_ride_view
from vahini.services.safety.incidents import open_incident
from vahini.services.safety.pickup_monitoring import detect_departure
from vahini.services.safety.share_links import move_links


async def cancel_on_request(
    context: Context, user: User, ride_id: UUID, request: CancellationRequest
) -> RideView:
    """A ride that is already cancelled is returned unchanged."""
    cause = request.reason if isinstance(request.reason, CancelCause) else CancelCause.OTHER
    error = None
    async with context.begin_transaction() as session:
        ride = await lock_ride(session, ride_id, build_visibility_condition(user))
        if cause not in CAUSES_BY_ROLE[user.role]:
            raise InvalidInputError(f"reason={cause} is not open to role={user.role}")
        if ride.status is not RideStatus.CANCELLED:
            check_transition(ride, RideStatus.CANCELLED)
            match user.role:
                case Role.PASSENGER if cause is CancelCause.DIFFERENT_DRIVER:
                    await _cancel_for_different_driver(context, session, ride)
                case Role.PASSENGER:
                    error = await _cancel_by_passenger(context, session, ride, cause, request)
                case Role.DRIVER:
                    await _cancel_by_driver(context, session, ride, cause)
                case Role.OPS:
                    await _cancel_by_operator(context, session, ride, user)
        if error is None:
            return await load_ride_view(context, session, ride, user)
    # Commit before raising: a rollback would discard held_fee.
    raise error


async def _cancel_by_passenger(
    context: Context,
    session: AsyncSession,
    ride: Ride,
    cause: CancelCause,
    request: CancellationRequest,
) -> FeeChangedError | None:
    """Return the error, without cancelling, when the fee exceeds `request.accepted_fee`."""
    accepted_fee = request.accepted_fee
    now = context.get_now()
    await detect_departure(session, ride, now)
    fee = await price_cancellation(context, session, ride, request.position)
    if fee > (accepted_fee or 0):
        fee = await hold_cancellation_fee(context, session, ride)
        return FeeChangedError(f"fee={fee} exceeds acceptedFee={accepted_fee}", fee=float(fee))
    await cancel_ride(session, ride, CancelledBy.PASSENGER, cause, now, fee)
    if is_in_free_period(ride.status_times, now):
        await pause_booking_if_repeated(session, ride.passenger_id, now)
    return None


async def _cancel_by_driver(
    context: Context, session: AsyncSession, ride: Ride, cause: CancelCause
) -> None:
    now = context.get_now()
    if cause is CancelCause.NO_WOMAN_TRAVELLER:
        await cancel_for_no_woman_traveller(context, session, ride)
    elif cause is CancelCause.FELT_UNSAFE:
        await _cancel_for_driver_safety(context, session, ride)
    elif cause is CancelCause.NO_SHOW:
        check_status(ride, RideStatus.ARRIVED)
        allowed_at = calculate_no_show_time(ride.status_times[RideStatus.ARRIVED], ride.pickup_at)
        if now < allowed_at:
            raise NoShowTooEarlyError("no-show wait has not ended", retry_at=allowed_at)
        await cancel_ride(session, ride, CancelledBy.DRIVER, cause, now)
    elif ride.status is RideStatus.IN_TRIP:
        await cancel_ride(session, ride, CancelledBy.DRIVER, cause, now)
    else:
        await replace_driver(context, session, ride, CancelledBy.DRIVER, cause)


async def _cancel_by_operator(
    context: Context, session: AsyncSession, ride: Ride, operator: User
) -> None:
    await cancel_ride(session, ride, CancelledBy.SYSTEM, CancelCause.OPERATIONS, context.get_now())
    record_operator_action(
        context, session, operator, "cancel_ride", ride.passenger_id, f"ride_id={ride.id}"
    )


async def cancel_for_no_woman_traveller(
    context: Context, session: AsyncSession, ride: Ride
) -> None:
    check_status(ride, RideStatus.ARRIVED)
    now = context.get_now()
    # The traveller does not have to be at the pickup before the booked time.
    is_early = ride.pickup_at is not None and now < ride.pickup_at
    fee = Decimal(0) if is_early else ride.tariff.cancel_fee
    await cancel_ride(session, ride, CancelledBy.DRIVER, CancelCause.NO_WOMAN_TRAVELLER, now, fee)
    await suspend_if_repeatedly_refused(context, session, ride.passenger_id)


async def _cancel_for_driver_safety(context: Context, session: AsyncSession, ride: Ride) -> None:
    assert ride.driver_id is not None, "only a matched ride has a driver who can cancel"
    now = context.get_now()
    await cancel_ride(session, ride, CancelledBy.DRIVER, CancelCause.FELT_UNSAFE, now)
    await block_pair(session, ride)
    await open_incident(session, ride, IncidentType.DRIVER_FELT_UNSAFE, ride.driver_id, now)
    await suspend_if_repeatedly_refused(context, session, ride.passenger_id)


async def _cancel_for_different_driver(context: Context, session: AsyncSession, ride: Ride) -> None:
    if ride.driver_id is None or ride.status is RideStatus.IN_TRIP:
        raise WrongStateError(f"reason=different_driver does not apply to status={ride.status}")
    now = context.get_now()
    cancelled_by, cause = CancelledBy.PASSENGER, CancelCause.DIFFERENT_DRIVER
    await block_pair(session, ride)
    if await has_reached_report_limit(session, ride.passenger_id, now):
        await open_incident(session, ride, IncidentType.REPEATED_REPORTS, ride.passenger_id, now)
        await cancel_ride(session, ride, cancelled_by, cause, now)
        return
    incident = await open_incident(
        session, ride, IncidentType.DIFFERENT_DRIVER, ride.passenger_id, now
    )
    if ride.status is RideStatus.ARRIVED:
        incident.held_driver_id = ride.driver_id
        await take_driver_offline(context, session, ride.driver_id)
    await replace_driver(context, session, ride, cancelled_by, cause)


async def replace_driver(
    context: Context,
    session: AsyncSession,
    ride: Ride,
    cancelled_by: CancelledBy,
    cause: CancelCause,
) -> None:
    """Cancel without a fee and search again, with the same price, carried fees and share links."""
    now = context.get_now()
    carried_fees = await cancel_ride(session, ride, cancelled_by, cause, now)
    if ride.may_carry_passenger_without_code:
        # A new ride would make SOS and the share links name a vehicle that the passenger is not in.
        ride.deferred_replacement_fee_ids = [fee.id for fee in carried_fees]
    else:
        await _start_replacement(context, session, ride, carried_fees)


async def start_deferred_replacement(context: Context, session: AsyncSession, ride: Ride) -> None:
    fee_ids = ride.deferred_replacement_fee_ids
    ride.deferred_replacement_fee_ids = None
    passenger = await session.get_one(User, ride.passenger_id)
    if fee_ids is None or passenger.status is not UserStatus.ACTIVE:
        return
    open_fees = await list_open_fees(session, ride.passenger_id)
    await _start_replacement(
        context, session, ride, [fee for fee in open_fees if fee.id in fee_ids]
    )


async def _start_replacement(
    context: Context, session: AsyncSession, ride: Ride, carried_fees: list[PendingFee]
) -> None:
    replacement = ride.copy_booking()
    await start_search(context, session, replacement, carried_fees)
    await move_links(session, ride, replacement)
    if ride.pickup_at is not None:
        await session.execute(
            update(ScheduledRide)
            .where(ScheduledRide.ride_id == ride.id)
            .values(ride_id=replacement.id)
        )


async def replace_unresponsive_drivers(context: Context) -> None:
    now = context.get_now()
    if not await has_uptime(context, DRIVER_PING_TIMEOUT, now):
        return
    ping_cutoff = now - DRIVER_PING_TIMEOUT
    has_recent_ping = exists().where(
        DriverPosition.driver_id == Ride.driver_id, DriverPosition.at > ping_cutoff
    )
    is_due = and_(
        RIDE_IS_ACTIVE,
        Ride.status == RideStatus.ARRIVING,
        Ride.matched_at <= ping_cutoff,
        ~has_recent_ping,
    )
    handle_ride = partial(
        replace_driver,
        context,
        cancelled_by=CancelledBy.SYSTEM,
        cause=CancelCause.DRIVER_UNRESPONSIVE,
    )
    await process_due_rides(context, is_due, handle_ride)
