from datetime import UTC, datetime, timedelta
from functools import reduce
from random import Random

import polyline
import pytest
from pydantic import TypeAdapter

from vahini.domain.driven_distance import Fix
from vahini.domain.geo import Point, move_point
from vahini.domain.safety_triggers import (
    TripPlan,
    TripState,
    advance_trip_state,
    is_night,
    list_triggers,
)

START = datetime(2027, 1, 11, 4, 30, tzinfo=UTC)
ORIGIN = Point(12.97, 77.64)
DROP = move_point(ORIGIN, 0, 9000)
SIMPLE_PLAN = TripPlan(DROP, None)
STREET_PLAN = TripPlan(DROP, polyline.encode([(ORIGIN.lat, ORIGIN.lng), (DROP.lat, DROP.lng)]))


def replay_points(points, plan, accuracy_m=10):
    """Return the triggers after one fix every 5 s."""
    fixes = [
        Fix(point, START + timedelta(seconds=5 * i), accuracy_m) for i, point in enumerate(points)
    ]
    state = reduce(lambda state, fix: advance_trip_state(state, fix, plan), fixes, TripState())
    return list_triggers(state, plan, fixes[-1].at)


def drive_straight(origin, bearing, step_count):
    return [move_point(origin, bearing, 50 * step) for step in range(step_count + 1)]


def park_with_jitter(duration_s):
    random = Random(7)
    return [move_point(ORIGIN, random.uniform(0, 360), 10) for _ in range(duration_s // 5 + 1)]


@pytest.mark.parametrize(
    ("duration_s", "expected"), [(295, []), (300, ["long_stop"]), (600, ["long_stop"])]
)
def test_stop_with_jitter_triggers_after_five_minutes(duration_s, expected):
    assert replay_points(park_with_jitter(duration_s), SIMPLE_PLAN) == expected


@pytest.mark.parametrize(("step_count", "expected"), [(19, []), (21, ["route_deviation"])])
def test_simple_model_triggers_one_km_farther_from_drop(step_count, expected):
    assert replay_points(drive_straight(ORIGIN, 180, step_count), SIMPLE_PLAN) == expected


@pytest.mark.parametrize(
    ("offset_m", "step_count", "expected"),
    [(450, 40, []), (550, 11, []), (550, 12, ["route_deviation"])],
)
def test_street_route_triggers_after_a_minute_beyond_500_m(offset_m, step_count, expected):
    points = drive_straight(move_point(ORIGIN, 90, offset_m), 0, step_count)

    assert replay_points(points, STREET_PLAN) == expected


@pytest.mark.parametrize(
    ("offset_m", "accuracy_m", "expected"),
    [
        (550, 65, []),
        (600, 65, ["route_deviation"]),
        (1400, 1000, []),
        (1600, 1000, ["route_deviation"]),
    ],
)
def test_inaccurate_fix_counts_when_offset_exceeds_inaccuracy(offset_m, accuracy_m, expected):
    points = drive_straight(move_point(ORIGIN, 90, offset_m), 0, 12)

    assert replay_points(points, STREET_PLAN, accuracy_m) == expected


def test_inaccurate_fixes_show_long_stop():
    points = [move_point(ORIGIN, 0, 40), move_point(ORIGIN, 180, 40)] * 31

    assert replay_points(points, SIMPLE_PLAN, accuracy_m=65) == ["long_stop"]


def test_released_state_json_is_still_evaluated():
    fix = {"point": {"lat": 12.97, "lng": 77.64}, "at": "2027-01-11T04:30:00Z", "accuracy_m": 10}
    stored_state = {
        "last_fix": fix,
        "stop_fix": fix,
        "closest_to_drop_m": 7000.0,
        "route_point": None,
        "off_route_since": None,
    }

    state = TypeAdapter(TripState).validate_python(stored_state)

    assert list_triggers(state, SIMPLE_PLAN, START) == ["route_deviation"]


def test_position_jump_triggers_nothing():
    points = [*drive_straight(ORIGIN, 0, 5), move_point(ORIGIN, 180, 3000)]

    assert replay_points(points, SIMPLE_PLAN) == []


@pytest.mark.parametrize(("hour", "expected"), [(20, False), (21, True), (5, True), (6, False)])
def test_night_runs_from_nine_to_six(hour, expected):
    assert is_night(START.replace(hour=hour)) is expected
