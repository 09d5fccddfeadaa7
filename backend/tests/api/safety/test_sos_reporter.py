"""An SOS tracks the position of its reporter, not of a vehicle."""

import pytest
from sqlalchemy import select

from tests.support.actor import assert_success, get_error, read_json
from tests.support.safety import (
    CONTACT_PHONE,
    add_contact,
    fetch_open_incident,
    list_open_incidents,
    raise_sos,
)
from tests.support.scenario import DROP, PICKUP, move_north
from tests.support.sharing import create_link_path, create_sos_link_path, fetch_trip, read_link_path
from vahini.models.safety import Incident


@pytest.fixture
async def ride(scenario):
    return await scenario.create_started_ride()


@pytest.fixture
async def arriving_ride(scenario):
    driver = await scenario.create_online_driver(distance_m=2500)
    return await scenario.create_arriving_ride(driver=driver)


async def send_own_position(scenario, actor, point, **overrides):
    assert_success(await actor.put("/safety/sos/position", scenario.build_ping(point, **overrides)))


async def replace_driver(scenario, ride):
    assert_success(await ride.driver.post(f"{ride.path}/cancel"))
    await scenario.match_waiting_ride(distance_m=700, name="Kavya Shetty")


async def test_operations_sees_reporter_apart_from_vehicle(scenario, operator, ride):
    assert_success(await raise_sos(ride.passenger, ride))
    await scenario.advance_clock(10)

    await send_own_position(scenario, ride.passenger, DROP)

    incident = await fetch_open_incident(operator)
    assert incident["reporterLocation"] == {
        "lat": 12.9352,
        "lng": 77.6245,
        "label": "Koramangala",
        "source": "phone",
        "at": "2027-01-11T04:30:10Z",
    }
    assert incident["positionLabel"] == "Indiranagar"


async def test_contact_sees_reporter_position(scenario, ride):
    link_path = await create_sos_link_path(scenario, ride)

    await send_own_position(scenario, ride.passenger, DROP)

    assert (await fetch_trip(scenario.client, link_path))["sos"]["location"]["lat"] == 12.9352


async def test_older_position_does_not_replace_newer_one(scenario, operator, ride):
    assert_success(await raise_sos(ride.passenger, ride, position=DROP))

    await send_own_position(scenario, ride.passenger, PICKUP, at="2027-01-11T04:29:00Z")

    assert (await fetch_open_incident(operator))["reporterLocation"]["lat"] == 12.9352


async def test_position_is_not_stored_after_resolution(scenario, operator, ride):
    path = f"/ops/incidents/{read_json(await raise_sos(ride.passenger, ride))['id']}"
    assert_success(await operator.post(f"{path}/resolution"))

    await send_own_position(scenario, ride.passenger, DROP)

    assert (await operator.fetch_json(path))["reporterPosition"] is None


async def test_sos_before_pickup_without_position_names_pickup(scenario, arriving_ride):
    link_path = await create_sos_link_path(scenario, arriving_ride)

    location = (await fetch_trip(scenario.client, link_path))["sos"]["location"]

    assert (location["source"], location["lat"]) == ("pickup", 12.9719)


async def test_sos_after_early_ending_names_end_of_trip(scenario, operator, ride):
    await scenario.wait_with_pings(ride.driver, 60, move_north(400))
    await scenario.complete_trip(ride)
    await scenario.wait_with_pings(ride.driver, 60, DROP)

    assert_success(await raise_sos(ride.passenger, ride))

    location = (await fetch_open_incident(operator))["reporterLocation"]
    assert (location["source"], location["lat"]) == ("trip_end", move_north(400)["lat"])


async def test_sos_link_shows_vehicle_of_replacement(scenario, arriving_ride):
    link_path = await create_sos_link_path(scenario, arriving_ride)

    await replace_driver(scenario, arriving_ride)

    trip = await fetch_trip(scenario.client, link_path)
    assert (trip["driverName"], trip["position"]["lat"]) == ("Kavya", move_north(700)["lat"])


async def test_operations_sees_vehicle_of_replacement(scenario, operator, arriving_ride):
    assert_success(await raise_sos(arriving_ride.passenger, arriving_ride))

    await replace_driver(scenario, arriving_ride)

    incident = await fetch_open_incident(operator)
    assert incident["currentVehicle"]["driver"]["name"] == "Kavya Shetty"


async def test_sos_is_marked_safe_through_replacement_ride(scenario, operator, arriving_ride):
    passenger = arriving_ride.passenger
    assert_success(await raise_sos(passenger, arriving_ride))
    await replace_driver(scenario, arriving_ride)
    replacement = await passenger.fetch_json("/rides/current")

    assert_success(await passenger.post(f"/rides/{replacement['id']}/sos/safe"))

    assert (await fetch_open_incident(operator))["markedSafeAt"] == "2027-01-11T04:30:01Z"


async def test_press_on_replacement_ride_moves_the_sos(scenario, operator, arriving_ride):
    passenger = arriving_ride.passenger
    assert_success(await raise_sos(passenger, arriving_ride))
    await replace_driver(scenario, arriving_ride)
    replacement = await passenger.fetch_json("/rides/current")

    assert_success(await passenger.post(f"/rides/{replacement['id']}/sos"))

    [incident] = await list_open_incidents(operator)
    assert incident["otherParty"]["name"] == "Kavya Shetty"


async def test_sos_during_replacement_search_names_reported_ride(arriving_ride):
    passenger = arriving_ride.passenger
    assert_success(
        await passenger.post(f"{arriving_ride.path}/cancel", {"reason": "different_driver"})
    )
    search = await passenger.fetch_json("/rides/current")

    sos = read_json(await passenger.post(f"/rides/{search['id']}/sos"))

    assert sos["rideId"] == arriving_ride.id


@pytest.mark.parametrize(("elapsed_s", "expected_visibility"), [(1800, True), (1801, False)])
async def test_sos_raised_in_trip_shows_vehicle_for_thirty_minutes_after(
    scenario, ride, elapsed_s, expected_visibility
):
    link_path = await create_sos_link_path(scenario, ride)
    await scenario.complete_trip(ride)

    await scenario.advance_clock(elapsed_s)

    trip = await fetch_trip(scenario.client, link_path)
    assert (trip["position"] is not None) == expected_visibility


async def test_sos_raised_after_ride_hides_vehicle_from_contact(scenario):
    ride = await scenario.create_paid_ride()
    await scenario.advance_clock(25 * 60)

    link_path = await create_sos_link_path(scenario, ride)

    assert (await fetch_trip(scenario.client, link_path))["position"] is None


async def test_operations_sees_vehicle_hours_after_ride(scenario, operator):
    ride = await scenario.create_paid_ride()
    assert_success(await raise_sos(ride.passenger, ride))
    await scenario.advance_clock(6 * 3600)

    await scenario.send_ping(ride.driver, DROP)

    assert (await fetch_open_incident(operator))["position"]["lat"] == 12.9352


async def test_sos_link_has_raised_and_marked_safe_times(scenario, ride):
    link_path = await create_sos_link_path(scenario, ride)
    await scenario.advance_clock(30)

    assert_success(await ride.passenger.post("/safety/sos/safe"))

    sos = (await fetch_trip(scenario.client, link_path))["sos"]
    assert (sos["raisedAt"], sos["markedSafeAt"]) == (
        "2027-01-11T04:30:00Z",
        "2027-01-11T04:30:30Z",
    )


async def test_resolved_sos_link_hides_reporter(scenario, operator, ride):
    link_path = await create_sos_link_path(scenario, ride, position=PICKUP)
    incident = await fetch_open_incident(operator)

    assert_success(await operator.post(f"/ops/incidents/{incident['id']}/resolution"))

    assert (await fetch_trip(scenario.client, link_path))["sos"]["location"] is None


async def test_manual_link_does_not_reveal_sos(client, ride):
    link_path = await create_link_path(ride, ride.passenger)

    assert_success(await raise_sos(ride.passenger, ride))

    assert (await fetch_trip(client, link_path))["sos"] is None


async def test_sos_link_is_read_while_incident_is_locked(scenario, context, ride):
    link_path = await create_sos_link_path(scenario, ride)
    await scenario.complete_trip(ride)

    async with context.begin_transaction() as session:
        await session.execute(select(Incident).with_for_update())
        trip = await fetch_trip(scenario.client, link_path)

    assert trip["status"] == "completed"


async def test_waiting_driver_raises_sos_without_ride(scenario, operator):
    driver = await scenario.create_online_driver()

    assert_success(await driver.post("/driver/sos"))

    incident = await fetch_open_incident(operator)
    assert (incident["reporter"]["id"], incident["ride"]) == (driver.id, None)
    assert incident["reporterLocation"]["lat"] == move_north(1000)["lat"]


async def test_contact_of_waiting_driver_follows_the_driver(scenario, sms):
    driver = await scenario.create_online_driver()
    await add_contact(driver)
    assert_success(await driver.post("/driver/sos"))

    await scenario.wait_with_pings(driver, 5, DROP)

    trip = await fetch_trip(scenario.client, read_link_path(sms.texts_by_phone[CONTACT_PHONE][0]))
    assert (trip["status"], trip["sos"]["location"]["lat"]) == (None, 12.9352)


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(1800, 200), (1801, 409)])
async def test_driver_sos_lasts_thirty_minutes_after_going_offline(
    scenario, elapsed_s, expected_status
):
    driver = await scenario.create_online_driver()
    assert_success(await driver.put("/driver/availability", {"online": False}))
    await scenario.advance_clock(elapsed_s)

    assert (await driver.post("/driver/sos")).status_code == expected_status


async def test_safety_state_has_end_time_of_driver_sos(scenario):
    driver = await scenario.create_online_driver()

    assert_success(await driver.put("/driver/availability", {"online": False}))

    assert (await driver.fetch_json("/safety"))["rideFreeSosUntil"] == "2027-01-11T05:00:00Z"


async def test_driver_who_was_never_online_has_no_sos(scenario):
    driver = await scenario.create_driver()

    assert get_error(await driver.post("/driver/sos")) == (409, "sos_unavailable")


async def test_driver_sos_names_active_ride(ride):
    assert read_json(await ride.driver.post("/driver/sos"))["rideId"] == ride.id
