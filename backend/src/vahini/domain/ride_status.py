from enum import StrEnum


class RideStatus(StrEnum):
    REQUESTED = "requested"
    MATCHED = "matched"
    ARRIVING = "arriving"
    ARRIVED = "arrived"
    IN_TRIP = "in_trip"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


TRANSITIONS: dict[RideStatus, set[RideStatus]] = {
    RideStatus.REQUESTED: {RideStatus.MATCHED, RideStatus.CANCELLED},
    RideStatus.MATCHED: {RideStatus.ARRIVING, RideStatus.CANCELLED},
    RideStatus.ARRIVING: {RideStatus.ARRIVED, RideStatus.CANCELLED},
    RideStatus.ARRIVED: {RideStatus.IN_TRIP, RideStatus.CANCELLED},
    RideStatus.IN_TRIP: {RideStatus.COMPLETED, RideStatus.CANCELLED},
    RideStatus.COMPLETED: set(),
    RideStatus.CANCELLED: set(),
}

ACTIVE_STATUSES = tuple(status for status, successors in TRANSITIONS.items() if successors)


def is_transition_allowed(current_status: RideStatus, next_status: RideStatus) -> bool:
    return next_status in TRANSITIONS[current_status]
