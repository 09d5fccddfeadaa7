import json

import pytest

from tests.support.actor import assert_success
from tests.support.scenario import DROP
from tests.support.sharing import create_link_path, fetch_trip


@pytest.fixture
async def ride(scenario):
    passenger = await scenario.create_passenger(name="Ananya Rao")
    driver = await scenario.create_online_driver(distance_m=100, name="Lakshmi Gowda")
    return await scenario.create_started_ride(passenger=passenger, driver=driver)


@pytest.fixture
async def link_path(ride):
    return await create_link_path(ride, ride.passenger)


@pytest.mark.parametrize(
    ("header", "expected_value"),
    [
        ("Cache-Control", "no-store"),
        ("Referrer-Policy", "no-referrer"),
        ("X-Robots-Tag", "noindex, nofollow"),
    ],
)
async def test_link_sends_privacy_header(client, link_path, header, expected_value):
    response = await client.get(f"{link_path}/data")

    assert (response.status_code, response.headers[header]) == (200, expected_value)


async def test_trip_shows_first_names(client, link_path):
    trip = await fetch_trip(client, link_path)

    assert (trip["passengerName"], trip["driverName"]) == ("Ananya", "Lakshmi")


async def test_trip_holds_no_code_or_phone_number(client, ride, link_path):
    body = json.dumps(await fetch_trip(client, link_path))

    assert f'"{ride.code}"' not in body
    assert ride.passenger.phone not in body
    assert ride.driver.phone not in body


async def test_trip_follows_the_vehicle(scenario, client, ride, link_path):
    await scenario.wait_with_pings(ride.driver, 5, DROP)

    trip = await fetch_trip(client, link_path)

    assert (trip["position"]["lat"], trip["progress"]["remainingDistanceM"]) == (12.9352, 0)


async def test_trip_names_nearest_locality_first(client, link_path):
    assert (await fetch_trip(client, link_path))["mapLabels"][0]["name"] == "Indiranagar"


async def test_driver_link_shows_areas_instead_of_addresses(client, ride):
    trip = await fetch_trip(client, await create_link_path(ride, ride.driver))

    assert (trip["pickupLabel"], trip["dropLabel"]) == ("Indiranagar", "Koramangala")


async def test_ended_trip_hides_the_vehicle(client, ride, link_path):
    assert_success(await ride.driver.post(f"{ride.path}/complete"))

    trip = await fetch_trip(client, link_path)

    assert (trip["position"], trip["progress"], trip["mapLabels"]) == (None, None, [])


async def test_passenger_sos_changes_nothing_on_driver_link(client, ride):
    driver_link_path = await create_link_path(ride, ride.driver)
    trip_before = await fetch_trip(client, driver_link_path)

    assert_success(await ride.passenger.post(f"{ride.path}/sos"))

    assert await fetch_trip(client, driver_link_path) == trip_before
