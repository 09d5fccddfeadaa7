"""When the search for a scheduled ride starts and ends."""

from datetime import datetime, timedelta

from vahini.domain.scheduled_ride import MAX_DISPATCH_LEAD, SEARCH_GRACE_PERIOD

SEARCH_TIMEOUT = timedelta(seconds=120)
MIN_DISPATCH_LEAD = timedelta(minutes=10)
ARRIVAL_MARGIN = timedelta(minutes=5)
# From this long before the booked time, a ride without an available reserved driver is searched.
OPEN_SEARCH_LEAD = timedelta(minutes=20)


def calculate_dispatch_time(pickup_at: datetime, approach_duration_s: int) -> datetime:
    lead = timedelta(seconds=approach_duration_s) + ARRIVAL_MARGIN
    return pickup_at - max(MIN_DISPATCH_LEAD, min(lead, MAX_DISPATCH_LEAD))


def calculate_search_deadline(pickup_at: datetime | None, now: datetime) -> datetime:
    """A scheduled ride's search is never shorter than an on-demand one."""
    if pickup_at is None:
        return now + SEARCH_TIMEOUT
    return max(pickup_at + SEARCH_GRACE_PERIOD, now + SEARCH_TIMEOUT)
