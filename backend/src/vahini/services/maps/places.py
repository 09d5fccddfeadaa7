"""Reverse geocoding: labels a point with the nearest place and street.

Labels hold only map names and coordinates: passenger and driver may use different languages.
"""

from typing import TypeVar

from sqlalchemy import Select, bindparam, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from vahini.domain.geo import Point, calculate_distance_m
from vahini.domain.place import AREA_RADIUS_M, LOCALITY, STREET
from vahini.domain.stop import Stop
from vahini.models.place import Located, MapPlace, MapStreetPoint
from vahini.schemas.places import Place, PlaceInput
from vahini.services.common.context import Context

ON_STREET_RADIUS_M = 60
AT_PLACE_RADIUS_M = 100
NEAR_PLACE_RADIUS_M = 300
IN_AREA_RADIUS_M = 2_000
# About 10 m for a pin, and 10 km for an area, which must not reveal an address.
PIN_DECIMAL_COUNT = 4
AREA_DECIMAL_COUNT = 1

Model = TypeVar("Model", bound=Located)


def _select_nearest(model: type[Model]) -> Select[Model]:
    distance = model.build_distance_order(bindparam("lat"), bindparam("lng"))
    return select(model).order_by(distance).limit(1)


NEAREST_PLACE = _select_nearest(MapPlace)
nearest_place = aliased(MapPlace, NEAREST_PLACE.where(MapPlace.category != STREET).subquery())
nearest_street = aliased(MapStreetPoint, _select_nearest(MapStreetPoint).subquery())
NEAREST_PLACE_AND_STREET = select(nearest_place, nearest_street).join(
    nearest_street, true(), full=True
)


async def find_nearest_place(context: Context, point: Point) -> Place:
    """Return the label and area of `point`, with its coordinates unchanged."""
    async with context.open_autocommit_session() as session:
        label = await reverse_geocode(session, point)
        area = await find_area_name(session, point)
    return Place(lat=point.lat, lng=point.lng, label=label, area=area)


async def resolve_stop(session: AsyncSession, place: PlaceInput) -> Stop:
    return Stop(place.lat, place.lng, place.label, await find_area_name(session, place.point))


async def reverse_geocode(session: AsyncSession, point: Point) -> str:
    result = await session.execute(NEAREST_PLACE_AND_STREET, {"lat": point.lat, "lng": point.lng})
    place, street = result.first() or (None, None)
    street_name = _get_street_name(street, point)
    if place is None:
        return street_name or _format_coordinates(point, PIN_DECIMAL_COUNT)
    distance_m = calculate_distance_m(place.point, point)
    if distance_m <= AT_PLACE_RADIUS_M:
        return place.name if street_name in (None, place.name) else f"{place.name}, {street_name}"
    if street_name:
        return street_name
    if distance_m <= NEAR_PLACE_RADIUS_M:
        return place.name
    if distance_m <= IN_AREA_RADIUS_M and _get_area_name(place):
        return _get_area_name(place)
    return _format_coordinates(point, PIN_DECIMAL_COUNT)


async def find_area_name(session: AsyncSession, point: Point) -> str:
    area_name = await find_mapped_area_name(session, point)
    return area_name or _format_coordinates(point, AREA_DECIMAL_COUNT)


async def find_mapped_area_name(session: AsyncSession, point: Point) -> str:
    """Return an empty string when no place within AREA_RADIUS_M gives `point` an area."""
    place = await session.scalar(NEAREST_PLACE, {"lat": point.lat, "lng": point.lng})
    if place is None or calculate_distance_m(place.point, point) > AREA_RADIUS_M:
        return ""
    return _get_area_name(place)


def _format_coordinates(point: Point, decimal_count: int) -> str:
    return f"{point.lat:.{decimal_count}f}, {point.lng:.{decimal_count}f}"


def _get_area_name(place: MapPlace) -> str:
    # A locality's own `area` is a whole city zone, too coarse for an offer.
    return place.name if place.category == LOCALITY else place.area


def _get_street_name(street: MapStreetPoint | None, point: Point) -> str | None:
    if street is None or calculate_distance_m(street.point, point) > ON_STREET_RADIUS_M:
        return None
    return street.name
