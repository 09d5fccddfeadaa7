"""A vehicle's progress along its route."""

from dataclasses import dataclass
from itertools import pairwise
from math import hypot

from vahini.domain.geo import Point, calculate_distance_m, find_nearest_point_on_path

# Route points within this multiple of the vehicle's offset are skipped, so that a vehicle beside
# the route converges on it instead of first turning back to it.
MERGE_DISTANCE_RATIO = 3


@dataclass(frozen=True, slots=True)
class RouteSplit:
    travelled_route: list[Point]
    remaining_route: list[Point]
    # Above 1 when the vehicle is farther from the end than the route is long.
    remaining_fraction: float


def split_route(route: list[Point], vehicle: Point | None) -> RouteSplit:
    """Split `route` at its nearest point to `vehicle`."""
    route_length_m = _measure_length_m(route)
    if vehicle is None or route_length_m == 0:
        return RouteSplit([], route, 1)
    projections = [find_nearest_point_on_path(vehicle, segment) for segment in pairwise(route)]
    offsets_m = [calculate_distance_m(vehicle, projection) for projection in projections]
    offset_m = min(offsets_m)
    end_index = offsets_m.index(offset_m) + 1
    length_ahead_m = _measure_length_m([projections[end_index - 1], *route[end_index:]])

    def is_beyond_merge(point: Point) -> bool:
        return calculate_distance_m(vehicle, point) > MERGE_DISTANCE_RATIO * offset_m

    remaining_route = [vehicle, *filter(is_beyond_merge, route[end_index:-1]), route[-1]]
    return RouteSplit(
        travelled_route=[route[0], *filter(is_beyond_merge, route[1:end_index]), vehicle],
        remaining_route=remaining_route,
        # A vehicle off the route converges on the end; it does not return to the projection.
        remaining_fraction=hypot(offset_m, length_ahead_m) / route_length_m,
    )


def _measure_length_m(points: list[Point]) -> float:
    return sum(calculate_distance_m(start, end) for start, end in pairwise(points))
