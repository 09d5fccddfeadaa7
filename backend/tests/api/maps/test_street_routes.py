from dataclasses import asdict, replace
from unittest.mock import AsyncMock

import pytest

from tests.support.actor import read_json
from tests.support.commands import run_command
from tests.support.osm import OsmBuilder, get_grid_point
from tests.support.safety import fetch_check_trigger
from tests.support.scenario import PICKUP, move_north
from vahini.adapters.routing import RoutePlanner
from vahini.app import create_app, lifespan
from vahini.domain.geo import Point
from vahini.services.maps import map_import

PICKUP_POINT = Point(PICKUP["lat"], PICKUP["lng"])
DROP = {**move_north(1000), "label": "North Gate"}


def build_detour(width_m):
    """The only street from the pickup to 1 km north of it detours `width_m` to the east."""
    osm = OsmBuilder(PICKUP_POINT)
    osm.add_street((0, 0), (width_m, 0), (width_m, 1000), (0, 1000), name="Ring Road")
    return osm


async def fetch_distance_m(passenger, drop=DROP):
    route = read_json(await passenger.post("/route", {"pickup": PICKUP, "drop": drop}))
    return route["distanceM"]


@pytest.fixture
async def detour_map(scenario, import_city):
    await import_city(build_detour(1000))
    await scenario.advance_clock(0)


pytestmark = pytest.mark.usefixtures("detour_map")


async def test_quote_follows_streets(scenario, passenger):
    quote = await scenario.create_quote(passenger, drop=DROP)

    assert quote["distanceM"] == 3000


async def test_route_falls_back_to_simple_model_outside_map(passenger):
    assert await fetch_distance_m(passenger, move_north(3000)) == 4170


async def test_approach_follows_streets(scenario):
    driver = await scenario.create_online_driver(distance_m=1000)

    ride = await scenario.create_arriving_ride(driver=driver)

    assert (await ride.fetch_view())["approachDistanceM"] == 3000


async def test_pickup_estimate_follows_streets_from_the_rounded_position(scenario, passenger):
    await scenario.create_online_driver(distance_m=1000)

    estimate = read_json(await passenger.get("/pickup-estimate", params=asdict(PICKUP_POINT)))

    assert estimate["pickupEtaS"] == 660


async def test_deviation_from_street_route_creates_check(scenario):
    """The car gets no farther from the drop than the simple model's check allows."""
    driver = await scenario.create_online_driver(distance_m=100)
    ride = await scenario.create_started_ride(driver=driver, drop=DROP)
    await scenario.wait_with_pings(driver, 70, asdict(get_grid_point(-600, 500, PICKUP_POINT)))

    assert await fetch_check_trigger(ride) == "route_deviation"


@pytest.fixture
async def started_ride(scenario):
    return await scenario.create_started_ride(drop=DROP)


async def complete_at(scenario, ride, point):
    body = {"position": scenario.build_ping(point)}
    return read_json(await ride.driver.post(f"{ride.path}/complete", body))


async def test_gap_in_pings_is_priced_along_streets(scenario, started_ride):
    await scenario.send_ping(started_ride.driver, PICKUP)
    await scenario.advance_clock(300)

    view = await complete_at(scenario, started_ride, DROP)

    assert view["drivenDistanceM"] == 3000


async def test_cancellation_fee_prices_gap_along_streets(scenario, started_ride):
    await scenario.advance_clock(300)

    await scenario.send_ping(started_ride.driver, DROP)

    assert (await started_ride.fetch_view())["cancellationFee"] == 91


async def test_trip_without_pings_is_priced_along_streets(scenario, started_ride):
    await scenario.advance_clock(300)

    view = await complete_at(scenario, started_ride, DROP)

    assert view["drivenDistanceM"] == 3000


async def test_short_gap_is_not_priced_as_detour(scenario, started_ride):
    await scenario.send_ping(started_ride.driver, PICKUP)
    await scenario.advance_clock(300)

    view = await complete_at(scenario, started_ride, move_north(200))

    assert view["drivenDistanceM"] == 290


async def test_running_worker_loads_a_new_import(scenario, passenger, import_city):
    await import_city(build_detour(500))

    await scenario.advance_clock(5)

    assert await fetch_distance_m(passenger) == 2000


async def test_starting_worker_loads_the_map(context, settings):
    app = create_app(settings, replace(context.adapters, route_planner=RoutePlanner()))

    async with lifespan(app):
        route = await app.state.context.plan_route(PICKUP_POINT, Point(DROP["lat"], DROP["lng"]))

    assert route.distance_m == 3000


@pytest.mark.parametrize("name", ["city.osm.pbf", "city.osm", "city.osm.gz"])
async def test_command_prints_counts(settings, tmp_path, name):
    path = build_detour(500).write_file(tmp_path / name)

    result = await run_command(settings, "import-map", str(path))

    assert result.stdout.startswith("Streets: 1\nTurn restrictions: 0\nStreet names: 1\n")


@pytest.mark.parametrize("name", ["city.osm.pbf", "city.osm", "city.osm.gz"])
async def test_command_refuses_truncated_file(settings, tmp_path, name):
    path = build_detour(500).write_file(tmp_path / name)
    path.write_bytes(path.read_bytes()[:-12])

    result = await run_command(settings, "import-map", str(path))

    assert f"Error: {path} is not a complete .osm.pbf, .osm or .osm.gz file" in result.stderr


@pytest.mark.parametrize(
    ("name", "content"),
    [("empty.osm.pbf", ""), ("empty.osm", ""), ("page.osm", "<html/>"), ("places.csv", "a,b")],
)
async def test_command_refuses_wrong_file(settings, tmp_path, name, content):
    path = tmp_path / name
    path.write_text(content)

    result = await run_command(settings, "import-map", str(path))

    assert f"Error: {path} is not a complete .osm.pbf, .osm or .osm.gz file" in result.stderr


async def test_command_refuses_file_without_streets(settings, tmp_path):
    path = OsmBuilder().write_file(tmp_path / "sea.osm")

    result = await run_command(settings, "import-map", str(path))

    assert f"Error: {path} contains no drivable streets" in result.stderr


async def test_failure_in_the_last_step_keeps_the_old_map(
    scenario, passenger, import_city, monkeypatch
):
    monkeypatch.setattr(map_import, "replace_street_lines", AsyncMock(side_effect=OSError("full")))
    with pytest.raises(OSError, match="full"):
        await import_city(build_detour(500))

    await scenario.advance_clock(5)

    assert await fetch_distance_m(passenger) == 3000
