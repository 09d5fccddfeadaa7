import pytest

from vahini.domain.geo import (
    Point,
    calculate_bearing,
    calculate_coarse_bearing,
    calculate_distance_m,
    coarsen_point,
    get_bounding_box,
    move_point,
)

MG_ROAD = Point(12.9755, 77.6068)


@pytest.mark.parametrize(
    ("a", "b", "expected_m"),
    [
        (MG_ROAD, MG_ROAD, 0),
        (Point(0, 0), Point(1, 0), 111_195),
        (Point(0, 179.5), Point(0, -179.5), 111_195),
        (Point(0, 0), Point(0, 180), 20_015_114),
    ],
)
def test_calculate_distance_follows_great_circle(a, b, expected_m):
    assert round(calculate_distance_m(a, b)) == expected_m


@pytest.mark.parametrize(
    ("target", "expected_bearing"),
    [(Point(1, 0), 0), (Point(0, 1), 90), (Point(-1, 0), 180), (Point(0, -1), 270)],
)
def test_calculate_bearing_is_clockwise_from_north(target, expected_bearing):
    assert calculate_bearing(Point(0, 0), target) == pytest.approx(expected_bearing)


def test_move_point_covers_requested_distance():
    assert calculate_distance_m(MG_ROAD, move_point(MG_ROAD, 37, 5_000)) == pytest.approx(5_000)


def test_move_point_wraps_longitude_at_antimeridian():
    assert move_point(Point(0, 179.5), 90, 111_195).lng == pytest.approx(-179.5)


def test_bounding_box_widens_with_latitude():
    box = get_bounding_box(Point(60, 10), 11_120)

    assert (box.south, box.west, box.north, box.east) == pytest.approx(
        (59.9, 9.8, 60.1, 10.2), abs=1e-4
    )


@pytest.mark.parametrize("center", [Point(90, 0), Point(-89.99, 0), Point(0, 179.99)])
def test_bounding_box_spans_all_longitudes_at_pole_or_antimeridian(center):
    box = get_bounding_box(center, 5_000)

    assert (box.west, box.east) == (-180, 180)


@pytest.mark.parametrize("point", [Point(12.9651, 77.6351), Point(12.9749, 77.6449)])
def test_points_of_one_grid_cell_share_a_coarse_point(point):
    assert coarsen_point(point) == Point(12.97, 77.64)


@pytest.mark.parametrize(("bearing", "expected"), [(22, 0), (23, 45), (200, 180), (350, 0)])
def test_coarse_bearing_is_nearest_compass_direction(bearing, expected):
    assert calculate_coarse_bearing(MG_ROAD, move_point(MG_ROAD, bearing, 5000)) == expected
