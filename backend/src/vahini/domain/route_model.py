"""Route estimates without a street graph: a detour factor by distance and a speed by hour.

The factors are fitted on OpenStreetMap graphs of Bengaluru, and the speeds on Mahesh Shantaram's
Bangalore Traffic dataset (CC BY 4.0).
"""

from dataclasses import dataclass
from datetime import datetime
from itertools import pairwise
from math import pi, sin

import polyline

from vahini.domain.geo import Point, calculate_bearing, calculate_distance_m, move_point

# (straight-line distance in metres at the middle of a fitted band, road / straight-line distance)
DETOUR_FACTORS = (
    (750, 1.45),
    (1_500, 1.43),
    (3_000, 1.39),
    (5_500, 1.33),
    (9_500, 1.28),
    (16_000, 1.27),
    (32_500, 1.26),
)

# fmt: off
WEEKDAY_SPEED_KMH_BY_HOUR = (
    31.8, 33.8, 35.3, 36.4, 35.6, 33.7, 31.8, 25.2, 20.1, 17.2, 16.5, 17.5,
    18.2, 19.0, 20.1, 18.7, 17.1, 16.3, 15.4, 16.2, 18.9, 21.6, 24.5, 28.9,
)
WEEKEND_SPEED_KMH_BY_HOUR = (
    30.3, 31.8, 33.9, 35.6, 35.6, 33.5, 31.9, 29.2, 27.0, 25.2, 23.3, 21.5,
    19.4, 19.0, 19.8, 19.9, 19.7, 19.4, 18.2, 17.8, 19.4, 21.4, 23.8, 27.5,
)
# fmt: on
WEEKEND_ISO_DAYS = (6, 7)

# Most of a trip to or from the airport is on an expressway.
AIRPORT = Point(13.1989, 77.7069)
AIRPORT_RADIUS_M = 3_000
AIRPORT_SPEED_RATIO = 1.73

ARC_SEGMENT_COUNT = 32
ARC_HEIGHT_RATIO = 0.12


@dataclass(frozen=True, slots=True)
class Route:
    distance_m: int
    duration_s: int
    polyline: str
    follows_streets: bool = False


def estimate_route(origin: Point, destination: Point, local_time: datetime) -> Route:
    distance_m = estimate_road_distance_m(origin, destination)
    duration_s = estimate_trip_duration_s(origin, destination, distance_m, local_time)
    return Route(distance_m, duration_s, _encode_arc(origin, destination))


def estimate_trip_duration_s(
    origin: Point, destination: Point, distance_m: int, local_time: datetime
) -> int:
    duration_s = estimate_duration_s(distance_m, local_time)
    if _is_at_airport(origin) or _is_at_airport(destination):
        return round(duration_s / AIRPORT_SPEED_RATIO)
    return duration_s


def estimate_road_distance_m(a: Point, b: Point) -> int:
    straight_distance_m = calculate_distance_m(a, b)
    return round(straight_distance_m * _interpolate_detour_factor(straight_distance_m))


def estimate_duration_s(distance_m: float, local_time: datetime) -> int:
    """Return the driving time in city traffic; local_time is in the service's time zone."""
    is_weekend = local_time.isoweekday() in WEEKEND_ISO_DAYS
    speeds_kmh = WEEKEND_SPEED_KMH_BY_HOUR if is_weekend else WEEKDAY_SPEED_KMH_BY_HOUR
    return round(distance_m / (speeds_kmh[local_time.hour] / 3.6))


def _encode_arc(origin: Point, destination: Point) -> str:
    """Return an encoded polyline of a smooth arc. It is for display: its length is not priced."""
    distance_m = calculate_distance_m(origin, destination)
    bearing = calculate_bearing(origin, destination)
    points = [origin]
    for index in range(1, ARC_SEGMENT_COUNT):
        fraction = index / ARC_SEGMENT_COUNT
        chord_point = move_point(origin, bearing, distance_m * fraction)
        height_m = distance_m * ARC_HEIGHT_RATIO * sin(pi * fraction)
        points.append(move_point(chord_point, bearing - 90, height_m))
    points.append(destination)
    return str(polyline.encode([(point.lat, point.lng) for point in points]))


def _interpolate_detour_factor(straight_distance_m: float) -> float:
    """Interpolate between bands: a step would make a slightly longer trip cheaper."""
    for (lower_m, lower_factor), (upper_m, upper_factor) in pairwise(DETOUR_FACTORS):
        if straight_distance_m <= upper_m:
            fraction = max(0.0, (straight_distance_m - lower_m) / (upper_m - lower_m))
            return lower_factor + (upper_factor - lower_factor) * fraction
    return DETOUR_FACTORS[-1][1]


def _is_at_airport(point: Point) -> bool:
    return calculate_distance_m(point, AIRPORT) <= AIRPORT_RADIUS_M
