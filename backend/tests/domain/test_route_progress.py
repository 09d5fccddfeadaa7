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


def test_split_route_follows_a_street_route_around_a_block():
    route = [Point(0, 0), Point(0.004, 0), Point(0.004, 0.002), Point(0, 0.002)]

    split = split_route(route, Point(0.002, 0))

    assert split.remaining_fraction == pytest.approx(0.8)
    assert split.remaining_route == [Point(0.002, 0), *route[1:]]
