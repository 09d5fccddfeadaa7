import polyline
import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.osm import OsmBuilder
from tests.support.scenario import PICKUP, move_north
from tests.support.sharing import create_link_path, fetch_trip
from vahini.domain.geo import Point
from vahini.services.maps import street_lines


@pytest.fixture
async def ride(scenario):
    return await scenario.create_started_ride()


@pytest.fixture
async def link_path(ride):
    return await create_link_path(ride, ride.passenger)


@pytest.fixture
async def imported_streets(ride, import_city):
    """Imported after the booking, so the ride keeps the simple model's route."""
    osm = OsmBuilder(Point(PICKUP["lat"], PICKUP["lng"]))
    osm.add_street((0, -50_000), (0, 50_000), highway="trunk")
    osm.add_street((0, 0), (0, 100))
    osm.add_street((0, 0), (100, 0))
    osm.add_street((0, 0), (0, -100), highway="footway")
    osm.add_street((40_000, 0), (40_000, 100))
    await import_city(osm)


async def fetch_lines(client, link_path):
    layers = read_json(await client.get(f"{link_path}/streets"))
    return {layer["streetClass"]: layer["polylines"] for layer in layers}


async def fetch_street_area(client, link_path):
    return (await fetch_trip(client, link_path))["streetArea"]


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
    assert_success(await ride.passenger.delete(f"{ride.path}/share-links"))

    assert get_error(await client.get(f"{link_path}/streets")) == (404, "not_found")


async def test_shared_trip_reports_an_imported_map(client, link_path, imported_streets):
    assert (await fetch_trip(client, link_path))["usesOpenStreetMap"] is True


async def test_config_reports_an_imported_map(client, imported_streets):
    assert read_json(await client.get("/config"))["usesOpenStreetMap"] is True


async def test_config_reports_no_map_before_an_import(client):
    assert read_json(await client.get("/config"))["usesOpenStreetMap"] is False
