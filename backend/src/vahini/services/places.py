"""The place list: loading it, searching it, and naming a point after its nearest entry."""

import csv
from collections.abc import Iterable
from dataclasses import dataclass
from importlib.resources import files

from sqlalchemy import and_, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.geo import Point, calculate_distance_m, get_bounding_box
from vahini.domain.place_search import build_search_text, rank_match, split_query
from vahini.models.place import MapPlace
from vahini.schemas.places import Place, PlaceResult
from vahini.services.context import Context

MAX_RESULT_COUNT = 10
AT_PLACE_RADIUS_M = 100
NEAR_PLACE_RADIUS_M = 2_000
AREA_RADIUS_M = 10_000
UNKNOWN_AREA_NAME = "Outside Bengaluru"


@dataclass(frozen=True, slots=True)
class PlaceRecord:
    name: str
    area: str
    category: str
    point: Point


async def load_bundled_places(session: AsyncSession) -> None:
    text = files("vahini").joinpath("data/bengaluru_places.csv").read_text(encoding="utf-8")
    records = [
        PlaceRecord(
            row["name"], row["area"], row["category"], Point(float(row["lat"]), float(row["lng"]))
        )
        for row in csv.DictReader(text.splitlines())
    ]
    await replace_places(session, records)


async def replace_places(session: AsyncSession, records: Iterable[PlaceRecord]) -> None:
    """Replace the whole list inside the caller's transaction."""
    await session.execute(delete(MapPlace))
    # With fixed IDs, two concurrent loads conflict instead of doubling the list.
    session.add_all(
        MapPlace(
            id=place_id,
            name=record.name,
            area=record.area,
            category=record.category,
            search_text=build_search_text(record.name, record.area),
            lat=record.point.lat,
            lng=record.point.lng,
        )
        for place_id, record in enumerate(records, start=1)
    )
    await session.flush()


async def search_places(context: Context, query: str, near: Point | None) -> list[PlaceResult]:
    """Return the best matches first; among equals the nearest, then the shortest name."""
    words = split_query(query)
    if not words:
        return []
    has_every_word = and_(*(MapPlace.search_text.contains(f" {word}") for word in words))
    has_joined_words = MapPlace.search_text.contains(" " + "".join(words))
    async with context.begin_transaction() as session:
        places = await session.scalars(
            select(MapPlace).where(or_(has_every_word, has_joined_words)).order_by(MapPlace.id)
        )
    ranked_places = sorted(
        places,
        key=lambda place: (
            rank_match(query, place.name, place.category),
            _measure_distance_m(place, near) if near else 0,
            len(place.name),
        ),
    )
    return [_build_result(place, near) for place in ranked_places[:MAX_RESULT_COUNT]]


async def find_nearest_place(context: Context, point: Point) -> Place:
    """Name a pin. The coordinates stay those of the pin."""
    async with context.begin_transaction() as session:
        place = await _find_nearest_entry(session, point)
    return Place(
        lat=point.lat, lng=point.lng, label=_format_label(place, point), area=_get_area_name(place)
    )


async def name_point(session: AsyncSession, point: Point) -> str:
    return _format_label(await _find_nearest_entry(session, point), point)


async def find_area_name(session: AsyncSession, point: Point) -> str:
    return _get_area_name(await _find_nearest_entry(session, point))


async def _find_nearest_entry(session: AsyncSession, point: Point) -> MapPlace | None:
    box = get_bounding_box(point, AREA_RADIUS_M)
    places = await session.scalars(
        select(MapPlace).where(
            MapPlace.lat.between(box.south, box.north), MapPlace.lng.between(box.west, box.east)
        )
    )
    return min(places, key=lambda place: _measure_distance_m(place, point), default=None)


def _build_result(place: MapPlace, near: Point | None) -> PlaceResult:
    return PlaceResult(
        lat=place.lat,
        lng=place.lng,
        label=place.name,
        area=place.area,
        distance_m=round(_measure_distance_m(place, near)) if near else None,
    )


def _format_label(place: MapPlace | None, point: Point) -> str:
    if place is None or _measure_distance_m(place, point) > NEAR_PLACE_RADIUS_M:
        return f"Pin at {point.lat:.4f}, {point.lng:.4f}"
    if _measure_distance_m(place, point) > AT_PLACE_RADIUS_M:
        return f"Near {place.name}"
    return place.name


def _get_area_name(place: MapPlace | None) -> str:
    if place is None:
        return UNKNOWN_AREA_NAME
    # A locality's own `area` is a whole side of the city, too wide for a driver to judge by.
    return place.name if place.category == "locality" else place.area


def _measure_distance_m(place: MapPlace, point: Point) -> float:
    return calculate_distance_m(Point(place.lat, place.lng), point)
