import pytest

from vahini.domain.geo import Point
from vahini.domain.route_progress import split_route

ROUTE = [Point(12.90, 77.6), Point(12.91, 77.6), Point(12.92, 77.6)]


@pytest.mark.parametrize(
    ("vehicle", "expected_fraction"),
    [(None, 1), (Point(12.90, 77.6), 1), (Point(12.915, 77.6), 0.25), (Point(12.92, 77.6), 0)],
)
def test_split_route_measures_remaining_fraction(vehicle, expected_fraction):
    assert split_route(ROUTE, vehicle).remaining_fraction == pytest.approx(expected_fraction)


def test_split_route_starts_remaining_route_at_vehicle_off_the_route():
    split = split_route(ROUTE, Point(12.915, 77.601))

    assert split.remaining_route == [Point(12.915, 77.601), Point(12.92, 77.6)]


def test_split_route_keeps_route_of_zero_length():
    assert split_route([ROUTE[0], ROUTE[0]], ROUTE[1]).remaining_fraction == 1
