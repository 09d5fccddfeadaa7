import asyncio
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from sqlalchemy import delete, text

from vahini.adapters.osm_streets import read_street_network
from vahini.database import begin_standalone_transaction
from vahini.domain.streets.graph import serialize_street_graph
from vahini.domain.streets.graph_builder import StreetGraphBuilder
from vahini.models.street_map import MapImport
from vahini.services.maps.place_import import PlaceCounts, replace_places_from_osm
from vahini.services.maps.street_lines import replace_street_lines

ProgressCallback = Callable[[str], None]


@dataclass(frozen=True, slots=True)
class MapCounts:
    street_count: int
    turn_restriction_count: int
    places: PlaceCounts


async def import_map(
    database_url: str, path: Path, now: datetime, report_progress: ProgressCallback
) -> MapCounts:
    """Replace the whole map in one transaction, so that any failure leaves the old one in use."""
    async with begin_standalone_transaction(database_url) as session:
        # Serializes concurrent imports. This lock mode does not block readers.
        await session.execute(text(f"LOCK TABLE {MapImport.__tablename__} IN EXCLUSIVE MODE"))
        map_import = await asyncio.to_thread(_build_map_import, path, now, report_progress)
        await session.execute(delete(MapImport))
        session.add(map_import)
        report_progress("Storing places and street names")
        place_counts = await replace_places_from_osm(session, path)
        report_progress("Storing street lines")
        await replace_street_lines(session, path)
        return MapCounts(map_import.street_count, map_import.turn_restriction_count, place_counts)


def _build_map_import(path: Path, now: datetime, report_progress: ProgressCallback) -> MapImport:
    report_progress("Reading streets")
    network = read_street_network(path)
    report_progress("Building the routing graph")
    builder = StreetGraphBuilder(network)
    return MapImport(
        imported_at=now,
        street_count=len(network.streets),
        turn_restriction_count=builder.turn_restriction_count,
        street_graph=serialize_street_graph(builder.build_graph()),
    )
