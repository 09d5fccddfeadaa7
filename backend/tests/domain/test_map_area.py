import pytest

from vahini.domain.geo import BoundingBox, Point
from vahini.domain.map_area import calculate_map_area


@pytest.mark.parametrize("point", [Point(12.971, 77.601), Point(12.9705, 77.6005)])
def test_nearby_points_share_one_area(point):
    assert calculate_map_area([point]) == BoundingBox(12.955, 77.585, 12.985, 77.615)


def test_area_extends_beyond_a_long_route():
    area = calculate_map_area([Point(12.901, 77.6), Point(13.001, 77.6)])

    assert (area.south, area.north) == (12.85, 13.055)
