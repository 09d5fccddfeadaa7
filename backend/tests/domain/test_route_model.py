from datetime import datetime
from zoneinfo import ZoneInfo

import polyline
import pytest

from vahini.domain.geo import Point, calculate_distance_m, move_point
from vahini.domain.route_model import (
    AIRPORT,
    estimate_duration_s,
    estimate_road_distance_m,
    estimate_route,
)

MG_ROAD = Point(12.9755, 77.6068)
KORAMANGALA = Point(12.9352, 77.6245)
MONDAY_NOON = datetime(2026, 1, 5, 12, tzinfo=ZoneInfo("Asia/Kolkata"))


def estimate_northward_distance_m(straight_distance_m):
    return estimate_road_distance_m(MG_ROAD, move_point(MG_ROAD, 0, straight_distance_m))


@pytest.mark.parametrize(
    ("straight_distance_m", "expected_m"),
    [(100, 145), (3_000, 4_170), (4_250, 5_780), (100_000, 126_000)],
)
def test_road_distance_applies_detour_factor_for_distance(straight_distance_m, expected_m):
    assert estimate_northward_distance_m(straight_distance_m) == expected_m


@pytest.mark.parametrize("edge_m", [1_000, 2_000, 4_000, 5_500, 7_000, 12_000, 20_000, 32_500])
def test_road_distance_has_no_step_at_band_edge(edge_m):
    below_m = estimate_northward_distance_m(edge_m - 1)

    assert estimate_northward_distance_m(edge_m + 1) - below_m in (2, 3)


@pytest.mark.parametrize(
    ("local_time", "expected_s"),
    [
        pytest.param(MONDAY_NOON.replace(hour=3), 989, id="weekday night"),
        pytest.param(MONDAY_NOON.replace(hour=9), 2_093, id="weekday morning"),
        pytest.param(MONDAY_NOON.replace(day=10, hour=9), 1_429, id="weekend morning"),
    ],
)
def test_duration_depends_on_hour_and_day(local_time, expected_s):
    assert estimate_duration_s(10_000, local_time) == expected_s


@pytest.mark.parametrize(("origin", "destination"), [(MG_ROAD, AIRPORT), (AIRPORT, MG_ROAD)])
def test_airport_route_is_faster_than_city_traffic(origin, destination):
    route = estimate_route(origin, destination, MONDAY_NOON)

    assert round(route.distance_m / route.duration_s * 3.6) == 31


def test_polyline_joins_origin_to_destination():
    points = polyline.decode(estimate_route(MG_ROAD, KORAMANGALA, MONDAY_NOON).polyline)

    assert (points[0], points[-1]) == ((12.9755, 77.6068), (12.9352, 77.6245))


def test_polyline_curves_away_from_straight_line():
    points = polyline.decode(estimate_route(Point(0, 0), Point(0.1, 0), MONDAY_NOON).polyline)

    assert calculate_distance_m(Point(*points[16]), Point(0.05, 0)) == pytest.approx(1_334, abs=2)


def test_route_between_identical_points_is_empty():
    route = estimate_route(MG_ROAD, MG_ROAD, MONDAY_NOON)

    assert (route.distance_m, route.duration_s) == (0, 0)


def test_polyline_joins_antipodal_poles():
    points = polyline.decode(estimate_route(Point(90, 0), Point(-90, 0), MONDAY_NOON).polyline)

    assert (points[0], points[-1]) == ((90, 0), (-90, 0))
