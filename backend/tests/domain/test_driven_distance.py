from datetime import UTC, datetime, timedelta
from random import Random

import pytest

from vahini.domain.driven_distance import Fix, trace_driven_path
from vahini.domain.geo import Point, move_point

PICKUP = Point(12.9755, 77.6068)
STARTED_AT = datetime(2026, 1, 5, 12, tzinfo=UTC)


def build_fix(elapsed_s, north_m, east_m=0, accuracy_m=8):
    point = move_point(move_point(PICKUP, 0, north_m), 90, east_m)
    return Fix(point, STARTED_AT + timedelta(seconds=elapsed_s), accuracy_m)


def build_drive_fixes(start_s=0, start_m=0, step_m=50, accuracy_m=8):
    """Return 20 steps northwards, 5 s apart: 1,000 m in 100 s by default."""
    return [
        build_fix(start_s + 5 * index, start_m + step_m * index, accuracy_m=accuracy_m)
        for index in range(21)
    ]


def build_stop_fixes(start_s, north_m, seed):
    """Return 10 minutes of fixes with a standard deviation of 10 m on each axis."""
    random = Random(seed)
    return [
        build_fix(start_s + 5 * index, random.gauss(north_m, 10), random.gauss(0, 10))
        for index in range(120)
    ]


def measure_distance_m(fixes):
    return trace_driven_path(fixes, Fix(PICKUP, STARTED_AT, None)).estimate_distance_m()


def test_distance_follows_path_of_round_trip():
    assert (
        measure_distance_m(build_drive_fixes() + build_drive_fixes(100, 1_000, step_m=-50)) == 2_000
    )


def test_fixes_are_used_in_time_order():
    fixes = build_drive_fixes()

    assert measure_distance_m(fixes[1::2] + fixes[::2]) == 1_000


def test_duplicate_fixes_add_nothing():
    assert measure_distance_m(build_drive_fixes() + build_drive_fixes()) == 1_000


def test_fixes_without_accuracy_are_used():
    assert measure_distance_m(build_drive_fixes(accuracy_m=None)) == 1_000


@pytest.mark.parametrize(("accuracy_m", "expected_m"), [(50, 1_100), (51, 1_000)])
def test_fix_counts_only_when_accurate_to_50_m(accuracy_m, expected_m):
    fixes = [*build_drive_fixes(), build_fix(105, 1_100, accuracy_m=accuracy_m)]

    assert measure_distance_m(fixes) == expected_m


@pytest.mark.parametrize(("north_m", "expected_m"), [(1_222, 1_222), (1_223, 1_000)])
def test_fix_counts_only_up_to_160_kmh(north_m, expected_m):
    assert measure_distance_m([*build_drive_fixes(), build_fix(105, north_m)]) == expected_m


@pytest.mark.parametrize("elapsed_s", [0, 52, 110], ids=["first", "middle", "last"])
def test_one_distant_fix_adds_nothing(elapsed_s):
    fixes = [*build_drive_fixes(start_s=5), build_fix(elapsed_s, 0, east_m=3_000)]

    assert measure_distance_m(fixes) == 1_000


@pytest.mark.parametrize("seed", [1, 2, 3])
def test_jitter_while_parked_adds_nothing(seed):
    assert measure_distance_m(build_stop_fixes(0, 0, seed)) == 0


def test_stop_during_trip_adds_nothing():
    fixes = (
        build_drive_fixes() + build_stop_fixes(105, 1_000, seed=1) + build_drive_fixes(705, 1_000)
    )

    assert measure_distance_m(fixes) == pytest.approx(2_000, abs=2)


def test_slow_traffic_is_not_filtered_as_jitter():
    assert measure_distance_m(build_drive_fixes(step_m=15)) == 300


@pytest.mark.parametrize(("gap_s", "expected_m"), [(60, 2_500), (61, 2_725)])
def test_gap_over_60_s_is_bridged_by_route_model(gap_s, expected_m):
    assert (
        measure_distance_m(build_drive_fixes() + build_drive_fixes(100 + gap_s, 1_500))
        == expected_m
    )


def test_gap_while_parked_adds_nothing():
    fixes = build_drive_fixes() + build_drive_fixes(400, 1_000)

    assert measure_distance_m(fixes) == 2_000


def test_gap_before_first_fix_is_bridged_from_pickup():
    assert measure_distance_m(build_drive_fixes(start_s=120, start_m=500)) == 1_725


def test_trip_that_starts_away_from_pickup_is_measured_from_first_fix():
    assert measure_distance_m(build_drive_fixes(start_s=5, start_m=200)) == 1_000


def test_fixes_within_one_second_count_once():
    fixes = [build_fix(0, 0), build_fix(5.1, 100, east_m=100), build_fix(5.9, 100)]

    assert measure_distance_m(fixes) == 100
