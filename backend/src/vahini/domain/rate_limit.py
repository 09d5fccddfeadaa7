from collections import OrderedDict
from collections.abc import Hashable
from dataclasses import dataclass

MAX_BUCKET_COUNT = 20_000


@dataclass(frozen=True)
class Rate:
    per_second: float
    burst_count: int


class TokenBucket:
    """Allows bursts of `rate.burst_count` actions and a sustained `rate.per_second`."""

    __slots__ = ("_rate", "_token_count", "_updated_at_s")

    def __init__(self, rate: Rate) -> None:
        self._rate = rate
        self._token_count: float = rate.burst_count
        self._updated_at_s = 0.0

    def take_token(self, now_s: float) -> bool:
        # The system clock can be set back.
        if now_s > self._updated_at_s:
            refill_count = (now_s - self._updated_at_s) * self._rate.per_second
            self._token_count = min(self._token_count + refill_count, self._rate.burst_count)
        self._updated_at_s = now_s
        if self._token_count < 1:
            return False
        self._token_count -= 1
        return True

    def calculate_wait_s(self) -> float:
        """The time from the last `take_token` until a token is available."""
        return max(0, 1 - self._token_count) / self._rate.per_second


class BucketTable:
    """One bucket per key. Past MAX_BUCKET_COUNT keys, the least recently used is dropped."""

    def __init__(self, rate: Rate) -> None:
        self.rate = rate
        self._buckets: OrderedDict[Hashable, TokenBucket] = OrderedDict()

    def get_bucket(self, key: Hashable) -> TokenBucket:
        if key in self._buckets:
            self._buckets.move_to_end(key)
        else:
            self._buckets[key] = TokenBucket(self.rate)
            if len(self._buckets) > MAX_BUCKET_COUNT:
                self._buckets.popitem(last=False)
        return self._buckets[key]
