from datetime import datetime
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.cancellation import classify_cancellation
from vahini.domain.enums import CancelCause, CancelledBy, FeeKind
from vahini.domain.incident import IncidentType
from vahini.domain.ride_status import RideStatus
from vahini.models.payment import PendingFee
from vahini.models.ride import Ride
from vahini.services.payments.fee_transitions import charge_fee, release_fees
from vahini.services.rides.offer_state import release_driver
from vahini.services.rides.state import check_transition, transition_ride
from vahini.services.safety.checks import create_check
from vahini.services.safety.pickup_monitoring import detect_departure
from vahini.services.safety.trip_events import end_ride_safety


async def cancel_ride(
    session: AsyncSession,
    ride: Ride,
    cancelled_by: CancelledBy,
    cause: CancelCause,
    now: datetime,
    fee: Decimal = Decimal(0),
) -> list[PendingFee]:
    """Cancel the locked `ride`, charge `fee`, and return the carried fees that it releases."""
    check_transition(ride, RideStatus.CANCELLED)
    await detect_departure(session, ride, now)
    if ride.may_carry_passenger_without_code:
        fee = Decimal(0)
    ride.cancelled_by = cancelled_by
    ride.cancel_cause = cause
    ride.cancel_reason = classify_cancellation(cause, fee)
    released_fees = await release_fees(session, ride)
    charge_fee(session, ride, _get_fee_kind(ride), fee, now)
    await release_driver(session, ride)
    await transition_ride(session, ride, RideStatus.CANCELLED, now)
    await end_ride_safety(session, ride, now)
    if ride.in_trip_at is not None:
        await create_check(session, ride, IncidentType.TRIP_CANCELLED, now)
    return released_fees


def _get_fee_kind(ride: Ride) -> FeeKind:
    if ride.cancel_cause is CancelCause.NO_WOMAN_TRAVELLER:
        return FeeKind.NO_WOMAN_TRAVELLER
    return FeeKind.LATE_CANCELLATION if ride.in_trip_at is None else FeeKind.TRIP_CANCELLATION
