from urllib.parse import urlparse

import polyline
import pytest
from sqlalchemy import delete

from tests.support.actor import get_error, read_json
from tests.support.osm import OsmBuilder
from tests.support.scenario import PICKUP, move_north
from vahini.domain.geo import Point
from vahini.models.street_line import StreetLine
from vahini.models.street_map import MapImport
from vahini.services import street_lines
from vahini.services.map_import import import_map
from vahini.services.map_loading import load_current_map
from vahini.services.place_import import load_bundled_places


@pytest.fixture
async def ride(scenario):
    return await scenario.create_started_ride()


@pytest.fixture
async def link_path(ride):
    link = read_json(await ride.passenger.post(f"{ride.path}/share-links"))
    return urlparse(link["url"]).path


@pytest.fixture
async def imported_streets(context, ride, tmp_path):
    """Imported after the booking, so the ride keeps the simple model's route."""
    osm = OsmBuilder(Point(PICKUP["lat"], PICKUP["lng"]))
    osm.add_street((0, -50_000), (0, 50_000), highway="trunk")
    osm.add_street((0, 0), (0, 100))
    osm.add_street((0, 0), (100, 0))
    osm.add_street((0, 0), (0, -100), highway="footway")
    osm.add_street((40_000, 0), (40_000, 100))
    path = osm.write_file(tmp_path / "map.osm")
    await import_map(context.settings.database_url, path, context.get_now(), print)
    yield
    async with context.begin_transaction() as session:
        await session.execute(delete(StreetLine))
        await session.execute(delete(MapImport))
        await load_bundled_places(session)
    await load_current_map(context)


async def fetch_lines(client, link_path):
    layers = read_json(await client.get(f"{link_path}/streets"))
    return {layer["streetClass"]: layer["polylines"] for layer in layers}


async def fetch_street_area(client, link_path):
    return read_json(await client.get(f"{link_path}/data"))["streetArea"]


async def test_streets_are_the_nearby_roads_with_their_shapes(client, link_path, imported_streets):
    lines = await fetch_lines(client, link_path)

    assert sorted(map(polyline.decode, lines["local"])) == [
        [(12.9719, 77.6412), (12.9719, 77.64212)],
        [(12.9719, 77.6412), (12.9728, 77.6412)],
    ]


async def test_streets_include_a_road_that_only_crosses_the_area(
    client, link_path, imported_streets
):
    assert len((await fetch_lines(client, link_path))["arterial"]) == 1


async def test_streets_omit_the_class_that_exceeds_the_limit(
    client, link_path, imported_streets, monkeypatch
):
    monkeypatch.setattr(street_lines, "MAX_STREET_LINE_COUNT", 2)

    assert list(await fetch_lines(client, link_path)) == ["arterial", "collector"]


async def test_street_area_stays_while_the_vehicle_moves(
    scenario, client, ride, link_path, imported_streets
):
    await scenario.wait_with_pings(ride.driver, 60, move_north(-100))
    initial_area = await fetch_street_area(client, link_path)

    await scenario.wait_with_pings(ride.driver, 60, move_north(-500))

    assert initial_area is not None
    assert await fetch_street_area(client, link_path) == initial_area


async def test_streets_are_empty_without_an_imported_map(client, link_path):
    assert await fetch_lines(client, link_path) == {}


async def test_revoked_link_returns_no_streets(client, ride, link_path, imported_streets):
    read_json(await ride.passenger.delete(f"{ride.path}/share-links"))

    assert get_error(await client.get(f"{link_path}/streets")) == (404, "not_found")


async def test_shared_trip_reports_an_imported_map(client, link_path, imported_streets):
    assert read_json(await client.get(f"{link_path}/data"))["usesOpenStreetMap"] is True


async def test_config_reports_an_imported_map(client, imported_streets):
    assert read_json(await client.get("/config"))["usesOpenStreetMap"] is True


async def test_config_reports_no_map_before_an_import(client):
    assert read_json(await client.get("/config"))["usesOpenStreetMap"] is False
