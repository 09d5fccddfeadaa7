from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal

from vahini.domain.enums import CancelCause, CancelReason, Role
from vahini.domain.ride_status import RideStatus

FREE_CANCELLATION_PERIOD = timedelta(minutes=2)
LATE_DRIVER_MARGIN = timedelta(minutes=5)
DRIVER_PING_TIMEOUT = timedelta(minutes=3)
NO_SHOW_WAIT = timedelta(minutes=5)
# Beyond this distance, the cancellation fee is the metered fare; otherwise the trip would be free.
MAX_FLAT_FEE_DISTANCE_M = 500
# The metered fare keeps rising, so the fee stated in an error is held for this period.
FEE_HOLD_PERIOD = timedelta(minutes=2)

CAUSES_BY_ROLE = {
    Role.PASSENGER: {
        CancelCause.CHANGED_PLANS,
        CancelCause.LONG_WAIT,
        CancelCause.WRONG_PICKUP,
        CancelCause.DIFFERENT_DRIVER,
        CancelCause.OTHER,
    },
    Role.DRIVER: {
        CancelCause.VEHICLE_PROBLEM,
        CancelCause.PICKUP_UNREACHABLE,
        CancelCause.NO_SHOW,
        CancelCause.FELT_UNSAFE,
        CancelCause.NO_WOMAN_TRAVELLER,
        CancelCause.OTHER,
    },
    Role.OPS: {CancelCause.OPERATIONS, CancelCause.OTHER},
}

# These causes accuse the other party, who sees them as OTHER.
CONFIDENTIAL_CAUSES = {CancelCause.DIFFERENT_DRIVER, CancelCause.FELT_UNSAFE}


@dataclass(frozen=True, slots=True)
class RideProgress:
    """The inputs of the passenger's cancellation fee."""

    status: RideStatus
    status_times: Mapping[RideStatus, datetime]
    approach_duration_s: int
    last_ping_at: datetime | None
    uptime: timedelta
    has_left_pickup: bool
    is_approach_stalled: bool
    pickup_at: datetime | None = None
    driven_distance_m: int = 0
    driven_fare: Decimal = Decimal(0)


def calculate_cancellation_fee(progress: RideProgress, flat_fee: Decimal, now: datetime) -> Decimal:
    match progress.status:
        case RideStatus.ARRIVING:
            is_free = (
                is_in_free_period(progress.status_times, now)
                or _is_driver_late(progress, now)
                or progress.is_approach_stalled
            )
        case RideStatus.ARRIVED:
            is_free = progress.has_left_pickup or _has_ping_timeout_after_arrival(progress, now)
        case RideStatus.IN_TRIP if progress.driven_distance_m > MAX_FLAT_FEE_DISTANCE_M:
            return progress.driven_fare
        case RideStatus.IN_TRIP:
            is_free = False
        case _:
            is_free = True
    return Decimal(0) if is_free else flat_fee


def get_free_period_end(status_times: Mapping[RideStatus, datetime]) -> datetime | None:
    """The free period runs from matching, and ends early when the driver arrives."""
    if RideStatus.MATCHED not in status_times or RideStatus.ARRIVED in status_times:
        return None
    return status_times[RideStatus.MATCHED] + FREE_CANCELLATION_PERIOD


def is_in_free_period(status_times: Mapping[RideStatus, datetime], now: datetime) -> bool:
    free_period_end = get_free_period_end(status_times)
    return free_period_end is not None and now <= free_period_end


def calculate_no_show_time(arrived_at: datetime, pickup_at: datetime | None) -> datetime:
    """The wait does not start before the booked time."""
    return max(arrived_at, pickup_at or arrived_at) + NO_SHOW_WAIT


def _is_driver_late(progress: RideProgress, now: datetime) -> bool:
    approach_duration = timedelta(seconds=progress.approach_duration_s)
    due_at = progress.pickup_at or progress.status_times[RideStatus.MATCHED] + approach_duration
    return now >= due_at + LATE_DRIVER_MARGIN


def _has_ping_timeout_after_arrival(progress: RideProgress, now: datetime) -> bool:
    arrived_at = progress.status_times[RideStatus.ARRIVED]
    ping_age = now - max(arrived_at, progress.last_ping_at or arrived_at)
    return min(ping_age, progress.uptime) >= DRIVER_PING_TIMEOUT


def classify_cancellation(cause: CancelCause, fee: Decimal) -> CancelReason:
    if cause is CancelCause.NO_WOMAN_TRAVELLER:
        return CancelReason.NO_WOMAN_TRAVELLER
    if cause is CancelCause.NO_DRIVER:
        return CancelReason.NO_DRIVER
    return CancelReason.LATE_PASSENGER if fee else CancelReason.OTHER
