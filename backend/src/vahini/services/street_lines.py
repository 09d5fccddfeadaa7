"""The street shapes that the shared page draws under the route."""

import asyncio
from pathlib import Path

import osmium
import polyline
from sqlalchemy import delete, exists, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.geo import BoundingBox
from vahini.domain.street_class import STREET_CLASS_BY_HIGHWAY, StreetClass
from vahini.models.street_line import STREET_LINE_BOUNDS, StreetLine
from vahini.models.street_map import MapImport

MAX_STREET_LINE_COUNT = 16_000


async def is_map_imported(session: AsyncSession) -> bool:
    return bool(await session.scalar(select(exists(MapImport))))


async def replace_street_lines(session: AsyncSession, path: Path) -> int:
    """Replace all lines with those of the OpenStreetMap file at `path` and return their count."""
    rows = await asyncio.to_thread(_read_street_lines, path)
    await session.execute(delete(StreetLine))
    if rows:
        await session.execute(insert(StreetLine), rows)
    return len(rows)


async def find_street_lines(
    session: AsyncSession, box: BoundingBox
) -> dict[StreetClass, list[str]]:
    """Return the encoded polylines that overlap `box`, at most MAX_STREET_LINE_COUNT in total.

    A class that does not fit is omitted whole, with those below it: a part would look like gaps
    in the street network.
    """
    area = func.box(func.point(box.west, box.south), func.point(box.east, box.north))
    lines_by_class = {}
    remaining_count = MAX_STREET_LINE_COUNT
    for street_class in StreetClass:
        query = (
            select(StreetLine.polyline)
            .where(StreetLine.street_class == street_class, STREET_LINE_BOUNDS.bool_op("&&")(area))
            .limit(remaining_count + 1)
        )
        lines = list(await session.scalars(query))
        if len(lines) > remaining_count:
            break
        lines_by_class[street_class] = lines
        remaining_count -= len(lines)
    return lines_by_class


def _read_street_lines(path: Path) -> list[dict[str, object]]:
    highway_tags = [("highway", highway) for highway in STREET_CLASS_BY_HIGHWAY]
    ways = (
        osmium.FileProcessor(path, osmium.osm.NODE | osmium.osm.WAY)
        .with_locations()
        .with_filter(osmium.filter.EntityFilter(osmium.osm.WAY))
        .with_filter(osmium.filter.TagFilter(*highway_tags))
    )
    rows = []
    for way in ways:
        if not isinstance(way, osmium.osm.Way):
            continue
        # An extract can omit the nodes of a way that lie beyond its border.
        coordinates = [(node.lat, node.lon) for node in way.nodes if node.location.valid()]
        if len(coordinates) > 1:
            rows.append(_build_row(STREET_CLASS_BY_HIGHWAY[way.tags["highway"]], coordinates))
    return rows


def _build_row(
    street_class: StreetClass, coordinates: list[tuple[float, float]]
) -> dict[str, object]:
    lats, lngs = zip(*coordinates, strict=True)
    return {
        "street_class": street_class,
        "polyline": polyline.encode(coordinates),
        "south": min(lats),
        "west": min(lngs),
        "north": max(lats),
        "east": max(lngs),
    }
