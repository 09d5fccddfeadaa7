from datetime import datetime, timedelta

from vahini.domain.ride_status import RideStatus

FREE_CANCELLATION_PERIOD = timedelta(minutes=2)


def get_free_cancellation_deadline(
    status: RideStatus, matched_at: datetime | None
) -> datetime | None:
    if status is not RideStatus.ARRIVING or matched_at is None:
        return None
    return matched_at + FREE_CANCELLATION_PERIOD


def is_cancellation_free(status: RideStatus, matched_at: datetime | None, now: datetime) -> bool:
    if status is RideStatus.REQUESTED:
        return True
    deadline = get_free_cancellation_deadline(status, matched_at)
    return deadline is not None and now <= deadline
