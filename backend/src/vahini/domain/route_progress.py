"""How far along its route a vehicle is."""

from dataclasses import dataclass
from itertools import pairwise

from vahini.domain.geo import Point, calculate_distance_m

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
    """Split `route` in the segment that `vehicle` lengthens least."""
    route_length_m = _measure_length_m(route)
    if vehicle is None or route_length_m == 0:
        return RouteSplit([], route, 1)
    detours_m = [
        _measure_length_m([start, vehicle, end]) - calculate_distance_m(start, end)
        for start, end in pairwise(route)
    ]
    end_index = detours_m.index(min(detours_m)) + 1
    merge_distance_m = MERGE_DISTANCE_RATIO * min(
        calculate_distance_m(vehicle, point) for point in route
    )

    def is_beyond_merge(point: Point) -> bool:
        return calculate_distance_m(vehicle, point) > merge_distance_m

    remaining_route = [vehicle, *filter(is_beyond_merge, route[end_index:-1]), route[-1]]
    return RouteSplit(
        travelled_route=[route[0], *filter(is_beyond_merge, route[1:end_index]), vehicle],
        remaining_route=remaining_route,
        remaining_fraction=_measure_length_m(remaining_route) / route_length_m,
    )


def _measure_length_m(points: list[Point]) -> float:
    return sum(calculate_distance_m(start, end) for start, end in pairwise(points))
