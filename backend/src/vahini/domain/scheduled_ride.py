"""Time rules of rides that are booked ahead."""

from collections.abc import Collection
from datetime import UTC, datetime, time, timedelta, tzinfo
from enum import StrEnum

MIN_LEAD = timedelta(minutes=30)
MAX_LEAD = timedelta(days=14)
REMINDER_LEAD = timedelta(hours=1)
SERIES_HORIZON = timedelta(days=7)
HEAD_START_RATIO = 0.25
MAX_HEAD_START = timedelta(hours=2)
RESERVATION_GAP = timedelta(minutes=30)
MAX_DISPATCH_LEAD = timedelta(minutes=45)
SEARCH_GRACE_PERIOD = timedelta(minutes=10)


class ScheduledRideStatus(StrEnum):
    OPEN = "open"
    RESERVED = "reserved"
    # The Ride exists, and holds the state from then on.
    DISPATCHED = "dispatched"
    CANCELLED = "cancelled"
    # No Ride was created before the deadline.
    EXPIRED = "expired"


PENDING_STATUSES = (ScheduledRideStatus.OPEN, ScheduledRideStatus.RESERVED)


def calculate_head_start_end(now: datetime, pickup_at: datetime) -> datetime:
    return now + min((pickup_at - now) * HEAD_START_RATIO, MAX_HEAD_START)


def calculate_busy_until(pickup_at: datetime, duration_s: int) -> datetime:
    return pickup_at + timedelta(seconds=duration_s) + RESERVATION_GAP


def calculate_next_occurrence(
    after: datetime, weekdays: Collection[int], local_time: time, time_zone: tzinfo
) -> datetime:
    """Return the first `local_time` on ISO `weekdays` that follows the local date of `after`."""
    local_date = after.astimezone(time_zone).date()
    dates = (local_date + timedelta(days=day_count) for day_count in range(1, 8))
    next_date = next(date for date in dates if date.isoweekday() in weekdays)
    return datetime.combine(next_date, local_time, time_zone).astimezone(UTC)
