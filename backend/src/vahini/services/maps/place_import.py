"""Fills the place tables, from the bundled list or from OSM, inside the caller's transaction."""

import asyncio
import csv
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from importlib.resources import files
from itertools import product
from pathlib import Path

from sqlalchemy import cast, delete, func, insert, select, text
from sqlalchemy.dialects.postgresql import REGCLASS
from sqlalchemy.dialects.postgresql import insert as upsert
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.adapters.osm_places import read_osm_places
from vahini.domain.geo import Point, calculate_distance_m
from vahini.domain.place import (
    AREA_RADIUS_M,
    STREET,
    PlaceRecord,
    assign_areas,
    merge_duplicates,
)
from vahini.domain.search.matching import (
    build_search_terms,
    build_spelling_keys,
    normalize_name,
    split_words,
)
from vahini.models.base import Base
from vahini.models.place import AddedPlace, MapPlace, MapPlaceWord, MapStreetPoint
from vahini.services.maps.map_loading import is_map_imported

ADDED_CATEGORY = "added"
OVERLAP_SAMPLE_SIZE = 500
GIN_INDEX_NAMES = (
    "ix_map_places_search_terms",
    "ix_map_place_words_word",
    "ix_map_place_words_spelling_keys",
)


@dataclass(frozen=True, slots=True)
class PlaceCounts:
    place_count: int
    street_name_count: int


def read_bundled_places() -> list[PlaceRecord]:
    content = files("vahini").joinpath("data/bengaluru_places.csv").read_text(encoding="utf-8")
    return [
        PlaceRecord(
            name=row["name"],
            category=row["category"],
            point=Point(float(row["lat"]), float(row["lng"])),
            area=row["area"],
            other_names=tuple(filter(None, row["other_names"].split(";"))),
        )
        for row in csv.DictReader(content.splitlines())
    ]


async def load_bundled_places(session: AsyncSession) -> None:
    """Does nothing once a map is imported."""
    if not await is_map_imported(session):
        await replace_places(session, read_bundled_places())
        await _replace_rows(session, MapStreetPoint, [])


async def replace_places_from_osm(session: AsyncSession, path: Path) -> PlaceCounts:
    """Replace earlier imports. The bundled places stay, unless the file is of another city."""
    osm_places = await asyncio.to_thread(read_osm_places, path)
    # Of two duplicates the first is kept, so a station wins over the bus stop outside it.
    records = merge_duplicates(sorted(osm_places.records, key=lambda record: -record.importance))
    bundled_records = read_bundled_places()
    if records and not _is_same_city(records, bundled_records):
        bundled_records = []
    await replace_places(session, assign_areas(merge_duplicates(bundled_records + records)))
    await _replace_rows(
        session,
        MapStreetPoint,
        [
            {"id": point_id, "name": street.name, "lat": street.point.lat, "lng": street.point.lng}
            for point_id, street in enumerate(osm_places.street_points, start=1)
        ],
    )
    return PlaceCounts(
        place_count=sum(record.category != STREET for record in records),
        street_name_count=len({record.name for record in records if record.category == STREET}),
    )


async def replace_places(session: AsyncSession, records: Iterable[PlaceRecord]) -> None:
    """Replace all places with `records` and those that operations added."""
    await lock_added_places(session)
    records = sorted(records, key=lambda record: -record.importance)
    rows = [_build_place_row(place_id, record) for place_id, record in enumerate(records, start=1)]
    await _replace_rows(session, MapPlace, rows)
    await _replace_rows(session, MapPlaceWord, _build_word_rows(records))
    for added_place in await session.scalars(select(AddedPlace).order_by(AddedPlace.added_at)):
        await index_added_place(session, added_place)
    # New GIN entries wait in an unsorted list, which every search would scan until a vacuum.
    for index_name in GIN_INDEX_NAMES:
        await session.execute(select(func.gin_clean_pending_list(cast(index_name, REGCLASS))))


async def lock_added_places(session: AsyncSession) -> None:
    """Serializes all writers of the place tables until the commit. Readers are not blocked."""
    await session.execute(text(f"LOCK TABLE {AddedPlace.__tablename__} IN EXCLUSIVE MODE"))


async def index_added_place(session: AsyncSession, place: AddedPlace) -> None:
    """Copy `place` into the search tables. Requires lock_added_places."""
    record = PlaceRecord(place.name, ADDED_CATEGORY, place.point, place.area)
    last_id = await session.scalar(select(func.max(MapPlace.id))) or 0
    row = _build_place_row(last_id + 1, record)
    await session.execute(insert(MapPlace), [{**row, "added_place_id": place.id}])
    await session.execute(upsert(MapPlaceWord).on_conflict_do_nothing(), _build_word_rows([record]))


def _is_same_city(records: Sequence[PlaceRecord], other_records: Sequence[PlaceRecord]) -> bool:
    sample = records[:: len(records) // OVERLAP_SAMPLE_SIZE + 1]
    return any(
        calculate_distance_m(a.point, b.point) <= AREA_RADIUS_M
        for a, b in product(sample, other_records)
    )


def _build_place_row(place_id: int, record: PlaceRecord) -> dict[str, object]:
    names = (record.name, *record.other_names)
    return {
        "id": place_id,
        "name": record.name,
        "area": record.area,
        "category": record.category,
        "importance": record.importance,
        "normalized_names": [normalize_name(name) for name in names],
        "search_terms": " ".join(build_search_terms(names, record.area)),
        "lat": record.point.lat,
        "lng": record.point.lng,
    }


def _build_word_rows(records: Iterable[PlaceRecord]) -> list[dict[str, object]]:
    texts = {name for record in records for name in (record.name, record.area, *record.other_names)}
    words = {word for name in texts for word in split_words(name)}
    return [{"word": word, "spelling_keys": build_spelling_keys(word)} for word in words]


async def _replace_rows(
    session: AsyncSession, model: type[Base], rows: Sequence[dict[str, object]]
) -> None:
    # Unlike TRUNCATE, DELETE lets searches read the old rows until the commit.
    await session.execute(delete(model))
    if rows:
        await session.execute(insert(model), rows)
    # Until autovacuum runs, the planner would assume the size of the replaced table.
    await session.execute(text(f"ANALYZE {model.__tablename__}"))
