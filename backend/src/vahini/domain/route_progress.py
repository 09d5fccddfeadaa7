"""How far along its route a vehicle is."""

from dataclasses import dataclass
from itertools import pairwise

from vahini.domain.geo import Point, calculate_distance_m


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
    remaining_route = [vehicle, *route[end_index:]]
    return RouteSplit(
        travelled_route=[*route[:end_index], vehicle],
        remaining_route=remaining_route,
        remaining_fraction=_measure_length_m(remaining_route) / route_length_m,
    )


def _measure_length_m(points: list[Point]) -> float:
    return sum(calculate_distance_m(start, end) for start, end in pairwise(points))
