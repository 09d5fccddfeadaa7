from datetime import UTC, datetime, timedelta

import pytest

from vahini.domain.driven_distance import Fix
from vahini.domain.geo import Point, move_point
from vahini.domain.pickup_departure import has_left_pickup

START = datetime(2027, 1, 11, 4, 30, tzinfo=UTC)
PICKUP = Point(12.97, 77.64)


def build_fixes(distances_m):
    return [
        Fix(move_point(PICKUP, 0, distance_m), START + timedelta(seconds=5 * index), 0)
        for index, distance_m in enumerate(distances_m)
    ]


@pytest.mark.parametrize(("distances_m", "expected"), [([0, 900, 0], False), ([0, 900, 900], True)])
def test_position_jump_counts_once_confirmed(distances_m, expected):
    assert has_left_pickup(build_fixes(distances_m), PICKUP, 0) is expected


@pytest.mark.parametrize(
    ("distances_m", "expected"), [([800, 600, 400, 600], False), ([600, 400, 200, 400, 600], True)]
)
def test_distant_arrival_counts_from_closest_approach(distances_m, expected):
    assert has_left_pickup(build_fixes(distances_m), PICKUP, 800) is expected
