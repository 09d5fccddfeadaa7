"""Rate limits far above normal use. Each worker keeps its own counters, in memory."""

from collections.abc import Hashable
from datetime import datetime, timedelta

from vahini.domain.rate_limit import BucketTable, Rate
from vahini.errors import RateLimitedError

SESSION_REQUEST_RATE = Rate(per_second=100, burst_count=1000)
# Carriers put many phones behind one address.
ANONYMOUS_REQUEST_RATE = Rate(per_second=300, burst_count=3000)
DRIVER_UPLOAD_RATE = Rate(per_second=20 / 3600, burst_count=20)
ADDRESS_CLIENT_ERROR_RATE = Rate(per_second=1 / 60, burst_count=10)
# Bounds the log and the client_errors table, however many addresses report.
WORKER_CLIENT_ERROR_RATE = Rate(per_second=1, burst_count=300)
SOCKET_MESSAGE_RATE = Rate(per_second=100, burst_count=1000)


class RateLimits:
    def __init__(self) -> None:
        self.requests_by_session = BucketTable(SESSION_REQUEST_RATE)
        self.requests_by_address = BucketTable(ANONYMOUS_REQUEST_RATE)
        self.uploads_by_driver = BucketTable(DRIVER_UPLOAD_RATE)
        self.client_errors_by_address = BucketTable(ADDRESS_CLIENT_ERROR_RATE)
        self.client_errors_of_worker = BucketTable(WORKER_CLIENT_ERROR_RATE)


def check_rate(buckets: BucketTable, key: Hashable, now: datetime) -> None:
    bucket = buckets.get_bucket(key)
    if not bucket.take_token(now.timestamp()):
        rate = buckets.rate
        raise RateLimitedError(
            f"rate exceeds per_second={rate.per_second:.3g} after burst_count={rate.burst_count}",
            retry_at=now + timedelta(seconds=bucket.calculate_wait_s()),
        )
