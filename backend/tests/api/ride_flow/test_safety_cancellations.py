import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.safety import list_open_incidents, list_open_types


async def report_different_driver(ride):
    body = {"reason": "different_driver"}
    return read_json(await ride.passenger.post(f"{ride.path}/cancel", body))


async def go_online(driver):
    return await driver.put("/driver/availability", {"online": True})


@pytest.fixture
async def ride(scenario):
    return await scenario.create_arrived_ride()


async def test_different_driver_has_no_fee(ride):
    view = await report_different_driver(ride)

    assert view["fee"] is None


async def test_different_driver_starts_new_search(ride):
    await report_different_driver(ride)

    assert (await ride.passenger.fetch_json("/rides/current"))["previousRideId"] == ride.id


async def test_different_driver_opens_incident(operator, ride):
    await report_different_driver(ride)

    assert await list_open_types(operator) == ["different_driver"]


async def test_different_driver_keeps_arrived_driver_offline(ride):
    await report_different_driver(ride)

    assert get_error(await go_online(ride.driver)) == (403, "driver_under_review")
    assert (await ride.driver.fetch_json("/driver/profile"))["online"] is False


async def test_review_lets_driver_go_online(operator, ride):
    await report_different_driver(ride)
    [incident] = await list_open_incidents(operator)

    assert_success(await operator.post(f"/ops/incidents/{incident['id']}/resolution"))

    assert (await go_online(ride.driver)).is_success


async def test_different_driver_before_arrival_leaves_driver_online(scenario):
    ride = await scenario.create_arriving_ride()

    await report_different_driver(ride)

    assert (await ride.driver.fetch_json("/driver/profile"))["online"] is True


async def test_felt_unsafe_opens_incident_that_passenger_cannot_see(operator, ride):
    assert_success(await ride.driver.post(f"{ride.path}/cancel", {"reason": "felt_unsafe"}))

    assert await list_open_types(operator) == ["driver_felt_unsafe"]
    assert (await ride.fetch_view())["cancelCause"] == "other"


async def test_felt_unsafe_blocks_pair(scenario, ride):
    assert_success(await ride.driver.post(f"{ride.path}/cancel", {"reason": "felt_unsafe"}))

    await scenario.book_ride(ride.passenger)

    assert await ride.driver.fetch_json("/driver/offer") is None


async def test_felt_unsafe_has_no_fee(ride):
    assert_success(await ride.driver.post(f"{ride.path}/cancel", {"reason": "felt_unsafe"}))

    assert await ride.fetch_fee() is None


async def test_felt_unsafe_starts_no_search(ride):
    assert_success(await ride.driver.post(f"{ride.path}/cancel", {"reason": "felt_unsafe"}))

    assert await ride.passenger.fetch_json("/rides/current") is None


async def test_second_driver_who_feels_unsafe_suspends_passenger(scenario, ride):
    assert_success(await ride.driver.post(f"{ride.path}/cancel", {"reason": "felt_unsafe"}))
    second_ride = await scenario.create_arriving_ride(ride.passenger)

    assert_success(
        await second_ride.driver.post(f"{second_ride.path}/cancel", {"reason": "felt_unsafe"})
    )

    assert (await ride.passenger.fetch_json("/me"))["status"] == "suspended"


async def test_unacknowledged_urgent_incident_is_texted_to_operations(
    scenario, sms, operator, ride
):
    await report_different_driver(ride)

    await scenario.advance_clock(60)

    [text] = sms.texts_by_phone[operator.phone]
    assert "urgent safety alert" in text
