"""The area that a map shows when it is fitted to some points."""

from math import ceil, floor

from vahini.domain.geo import BoundingBox, Point, calculate_distance_m, get_bounding_box

MIN_RADIUS_M = 1_500
# A map is padded and is seldom the shape of its points, so it shows more than their bounds.
RADIUS_RATIO = 2
GRID_CELLS_PER_DEGREE = 200


def calculate_map_area(points: list[Point]) -> BoundingBox:
    """The edges are rounded outwards to a grid, so that a small move gives the same area."""
    lats, lngs = [point.lat for point in points], [point.lng for point in points]
    center = Point((min(lats) + max(lats)) / 2, (min(lngs) + max(lngs)) / 2)
    radius_m = RADIUS_RATIO * max(calculate_distance_m(center, point) for point in points)
    box = get_bounding_box(center, max(radius_m, MIN_RADIUS_M))
    return BoundingBox(
        south=floor(box.south * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE,
        west=floor(box.west * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE,
        north=ceil(box.north * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE,
        east=ceil(box.east * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE,
    )
