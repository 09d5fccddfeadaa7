"""The street shapes that the shared page draws under the route."""

import asyncio
from pathlib import Path

import polyline
from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.adapters.osm_streets import read_street_shapes
from vahini.domain.geo import BoundingBox
from vahini.domain.streets.classes import StreetClass
from vahini.models.street_line import STREET_LINE_BOUNDS, StreetLine

MAX_STREET_LINE_COUNT = 16_000


async def replace_street_lines(session: AsyncSession, path: Path) -> None:
    """Replace all lines with those of the OpenStreetMap file at `path`."""
    rows = await asyncio.to_thread(_build_rows, path)
    await session.execute(delete(StreetLine))
    if rows:
        await session.execute(insert(StreetLine), rows)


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


def _build_rows(path: Path) -> list[dict[str, object]]:
    return [_build_row(street_class, shape) for street_class, shape in read_street_shapes(path)]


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
