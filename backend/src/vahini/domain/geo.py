"""Geometry on a spherical Earth. Coordinates and bearings are in degrees."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise
from math import asin, atan2, cos, degrees, radians, sin, sqrt

EARTH_RADIUS_M = 6_371_008.8
# Two decimal places make a grid of about 1.1 km.
COARSE_POINT_DECIMALS = 2
COARSE_BEARING_STEP = 45


@dataclass(frozen=True, slots=True)
class Point:
    lat: float
    lng: float


@dataclass(frozen=True, slots=True)
class BoundingBox:
    south: float
    west: float
    north: float
    east: float


def calculate_distance_m(a: Point, b: Point) -> float:
    """Return the great-circle distance, by the haversine formula."""
    haversine = (
        sin(radians(b.lat - a.lat) / 2) ** 2
        + cos(radians(a.lat)) * cos(radians(b.lat)) * sin(radians(b.lng - a.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(min(1.0, sqrt(haversine)))


def calculate_bearing(a: Point, b: Point) -> float:
    """Return the initial bearing from a to b, clockwise from north, in [0, 360)."""
    lat_a, lat_b, lng_delta = radians(a.lat), radians(b.lat), radians(b.lng - a.lng)
    east = sin(lng_delta) * cos(lat_b)
    north = cos(lat_a) * sin(lat_b) - sin(lat_a) * cos(lat_b) * cos(lng_delta)
    return (degrees(atan2(east, north)) + 360) % 360


def calculate_coarse_bearing(a: Point, b: Point) -> int:
    """Return the bearing from a to b, rounded to one of the eight compass directions."""
    return round(calculate_bearing(a, b) / COARSE_BEARING_STEP) * COARSE_BEARING_STEP % 360


def coarsen_point(point: Point) -> Point:
    """Return the centre of point's grid cell. Unlike random noise, it cannot be averaged out."""
    return Point(round(point.lat, COARSE_POINT_DECIMALS), round(point.lng, COARSE_POINT_DECIMALS))


def move_point(point: Point, bearing: float, distance_m: float) -> Point:
    """Return the point distance_m away along the great circle with this initial bearing."""
    lat, direction, angle = radians(point.lat), radians(bearing), distance_m / EARTH_RADIUS_M
    new_lat_sine = sin(lat) * cos(angle) + cos(lat) * sin(angle) * cos(direction)
    lng_delta = atan2(sin(direction) * sin(angle) * cos(lat), cos(angle) - sin(lat) * new_lat_sine)
    return Point(
        lat=degrees(asin(max(-1.0, min(1.0, new_lat_sine)))),
        lng=(point.lng + degrees(lng_delta) + 180) % 360 - 180,
    )


def get_bounding_box(center: Point, radius_m: float) -> BoundingBox:
    """Return a box that contains every point within radius_m of center.

    A circle that reaches a pole or the antimeridian gets all longitudes, so west <= east holds.
    """
    angle = radius_m / EARTH_RADIUS_M
    south, north = center.lat - degrees(angle), center.lat + degrees(angle)
    if south <= -90 or north >= 90:
        return BoundingBox(max(south, -90), -180, min(north, 90), 180)
    lng_delta = degrees(asin(sin(angle) / cos(radians(center.lat))))
    if abs(center.lng) + lng_delta > 180:
        return BoundingBox(south, -180, north, 180)
    return BoundingBox(south, center.lng - lng_delta, north, center.lng + lng_delta)


def find_nearest_point_on_path(point: Point, path: Sequence[Point]) -> Point:
    """Return the nearest point on any segment. Treats the Earth as flat, which suits a city."""
    lng_scale = cos(radians(point.lat)) ** 2

    def project_onto_segment(start: Point, end: Point) -> Point:
        lat_span, lng_span = end.lat - start.lat, end.lng - start.lng
        squared_length = lat_span**2 + lng_span**2 * lng_scale
        along = (point.lat - start.lat) * lat_span + (point.lng - start.lng) * lng_span * lng_scale
        fraction = min(1.0, max(0.0, along / squared_length)) if squared_length else 0.0
        return Point(start.lat + fraction * lat_span, start.lng + fraction * lng_span)

    return min(
        (project_onto_segment(start, end) for start, end in pairwise(path)),
        key=lambda other: (other.lat - point.lat) ** 2 + (other.lng - point.lng) ** 2 * lng_scale,
        default=path[0],
    )
