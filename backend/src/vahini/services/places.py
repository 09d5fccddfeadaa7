"""Names a point after the nearest place and street."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.geo import Point, calculate_distance_m
from vahini.domain.place import AREA_RADIUS_M, LOCALITY, STREET, UNKNOWN_AREA_NAME
from vahini.models.place import MapPlace, MapStreetPoint
from vahini.schemas.places import Place
from vahini.services.context import Context

ON_STREET_RADIUS_M = 60
AT_PLACE_RADIUS_M = 100
NEAR_PLACE_RADIUS_M = 2_000


async def find_nearest_place(context: Context, point: Point) -> Place:
    """Name a pin. The coordinates stay those of the pin."""
    async with context.begin_transaction() as session:
        label = await name_point(session, point)
        area = await find_area_name(session, point)
    return Place(lat=point.lat, lng=point.lng, label=label, area=area)


async def name_point(session: AsyncSession, point: Point) -> str:
    street_name = await _find_street_name(session, point)
    place = await session.scalar(
        select(MapPlace)
        .where(MapPlace.category != STREET)
        .order_by(MapPlace.build_distance_order(point))
        .limit(1)
    )
    if place and calculate_distance_m(place.point, point) <= AT_PLACE_RADIUS_M:
        return place.name if street_name in (None, place.name) else f"{place.name}, {street_name}"
    if street_name:
        return street_name
    if place and calculate_distance_m(place.point, point) <= NEAR_PLACE_RADIUS_M:
        return f"Near {place.name}"
    return f"Pin at {point.lat:.4f}, {point.lng:.4f}"


async def find_area_name(session: AsyncSession, point: Point) -> str:
    place = await session.scalar(
        select(MapPlace).order_by(MapPlace.build_distance_order(point)).limit(1)
    )
    if place is None or calculate_distance_m(place.point, point) > AREA_RADIUS_M:
        return UNKNOWN_AREA_NAME
    # A locality's own `area` is a whole side of the city, too wide for a driver to judge by.
    return place.name if place.category == LOCALITY else place.area


async def _find_street_name(session: AsyncSession, point: Point) -> str | None:
    street = await session.scalar(
        select(MapStreetPoint).order_by(MapStreetPoint.build_distance_order(point)).limit(1)
    )
    if street is None or calculate_distance_m(street.point, point) > ON_STREET_RADIUS_M:
        return None
    return street.name
