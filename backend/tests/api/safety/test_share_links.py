import asyncio

import pytest

from tests.support.actor import assert_success, get_error
from tests.support.safety import list_open_incidents
from tests.support.sharing import create_link_path, create_sos_link_path, fetch_trip


@pytest.fixture
async def ride(scenario):
    return await scenario.create_started_ride()


@pytest.fixture
async def arriving_ride(scenario):
    return await scenario.create_arriving_ride()


async def fetch_status_code(client, link_path):
    return (await client.get(f"{link_path}/data")).status_code


async def test_unmatched_ride_cannot_be_shared(scenario):
    ride = await scenario.book_ride()

    assert get_error(await ride.passenger.post(f"{ride.path}/share-links")) == (409, "wrong_state")


async def test_links_are_limited_to_twenty(ride):
    await asyncio.gather(*(create_link_path(ride, ride.passenger) for _ in range(20)))

    response = await ride.passenger.post(f"{ride.path}/share-links")

    assert get_error(response) == (409, "limit_reached")


async def test_revoked_link_returns_no_data(client, ride):
    link_path = await create_link_path(ride, ride.passenger)

    assert_success(await ride.passenger.delete(f"{ride.path}/share-links"))

    assert await fetch_status_code(client, link_path) == 404


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(1799, 200), (1800, 404)])
async def test_link_expires_thirty_minutes_after_ride(scenario, ride, elapsed_s, expected_status):
    link_path = await create_link_path(ride, ride.passenger)
    await scenario.complete_trip(ride)

    await scenario.advance_clock(elapsed_s)

    assert await fetch_status_code(scenario.client, link_path) == expected_status


async def test_expired_link_is_not_counted(scenario, ride):
    await create_link_path(ride, ride.passenger)
    await scenario.complete_trip(ride)

    await scenario.advance_clock(1800)

    assert await ride.passenger.fetch_json(f"{ride.path}/share-links") == {"activeLinkCount": 0}


async def test_link_can_be_revoked_after_ride(scenario, ride):
    link_path = await create_link_path(ride, ride.passenger)
    await scenario.complete_trip(ride)

    assert_success(await ride.passenger.delete(f"{ride.path}/share-links"))

    assert await fetch_status_code(scenario.client, link_path) == 404


async def test_sos_link_expires_once_incident_is_resolved(scenario, operator, ride):
    link_path = await create_sos_link_path(scenario, ride)
    await scenario.complete_trip(ride)
    await scenario.advance_clock(3600)
    [incident] = await list_open_incidents(operator)

    assert_success(await operator.post(f"/ops/incidents/{incident['id']}/resolution"))

    assert await fetch_status_code(scenario.client, link_path) == 404


async def test_sos_link_cannot_be_revoked(scenario, ride):
    link_path = await create_sos_link_path(scenario, ride)

    assert_success(await ride.passenger.delete(f"{ride.path}/share-links"))

    assert await fetch_status_code(scenario.client, link_path) == 200


async def test_link_of_late_sos_hides_vehicle(scenario):
    ride = await scenario.create_paid_ride()
    await scenario.advance_clock(7200)

    link_path = await create_sos_link_path(scenario, ride, raisedAt="2027-01-11T04:31:00Z")

    assert (await fetch_trip(scenario.client, link_path))["position"] is None


async def test_link_shows_search_for_replacement_without_vehicle(client, arriving_ride):
    link_path = await create_link_path(arriving_ride, arriving_ride.passenger)

    assert_success(await arriving_ride.driver.post(f"{arriving_ride.path}/cancel"))

    trip = await fetch_trip(client, link_path)
    assert (trip["isReplacingDriver"], trip["position"]) == (True, None)


async def test_link_follows_passenger_to_replacement(scenario, arriving_ride):
    link_path = await create_link_path(arriving_ride, arriving_ride.passenger)
    assert_success(await arriving_ride.driver.post(f"{arriving_ride.path}/cancel"))

    await scenario.match_waiting_ride(name="Kavya Shetty")

    trip = await fetch_trip(scenario.client, link_path)
    assert (trip["status"], trip["driverName"]) == ("arriving", "Kavya")


async def test_link_shows_cancellation_when_no_replacement_is_found(scenario, arriving_ride):
    link_path = await create_link_path(arriving_ride, arriving_ride.passenger)
    assert_success(await arriving_ride.driver.post(f"{arriving_ride.path}/cancel"))

    await scenario.advance_clock(120)

    trip = await fetch_trip(scenario.client, link_path)
    assert (trip["status"], trip["isReplacingDriver"]) == ("cancelled", False)


async def test_driver_link_does_not_follow_passenger(scenario, arriving_ride):
    link_path = await create_link_path(arriving_ride, arriving_ride.driver)
    assert_success(await arriving_ride.driver.post(f"{arriving_ride.path}/cancel"))

    await scenario.match_waiting_ride()

    assert (await fetch_trip(scenario.client, link_path))["status"] == "cancelled"


@pytest.mark.parametrize("elapsed_s", [0, 120])
async def test_link_names_no_driver_after_different_driver_report(
    scenario, arriving_ride, elapsed_s
):
    link_path = await create_link_path(arriving_ride, arriving_ride.passenger)
    assert_success(
        await arriving_ride.passenger.post(
            f"{arriving_ride.path}/cancel", {"reason": "different_driver"}
        )
    )

    await scenario.advance_clock(elapsed_s)

    trip = await fetch_trip(scenario.client, link_path)
    assert (trip["driverName"], trip["plate"]) == (None, None)
