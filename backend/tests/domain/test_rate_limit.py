import pytest

from vahini.domain.rate_limit import BucketTable, Rate, TokenBucket

RATE = Rate(per_second=1, burst_count=2)


@pytest.mark.parametrize(
    ("times_s", "expected"),
    [
        pytest.param([100, 100, 100], [True, True, False], id="burst"),
        pytest.param([100, 100, 101, 101], [True, True, True, False], id="refill"),
        pytest.param([100, 100, 100.5, 101], [True, True, False, True], id="refusal is free"),
        pytest.param([100, 900, 900, 900], [True, True, True, False], id="idle time is capped"),
        pytest.param([100, 50, 51], [True, True, True], id="clock set back"),
    ],
)
def test_bucket_allows_actions_within_rate(times_s, expected):
    assert list(map(TokenBucket(RATE).take_token, times_s)) == expected


def test_full_table_drops_least_recently_used_bucket(monkeypatch):
    monkeypatch.setattr("vahini.domain.rate_limit.MAX_BUCKET_COUNT", 2)
    table = BucketTable(RATE)

    first_a, first_b, _, _, last_a, last_b = map(table.get_bucket, "abacab")

    assert (last_a is first_a, last_b is first_b) == (True, False)
