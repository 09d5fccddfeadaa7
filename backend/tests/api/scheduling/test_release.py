import pytest

from tests.support.actor import assert_success
from tests.support.reservations import list_ids, list_notice_kinds, schedule_reserved_ride

SUSPENSION = {"reason": "Abuse"}


@pytest.fixture
async def booking(scenario):
    return await schedule_reserved_ride(scenario)


async def refuse_passenger(scenario, passenger):
    ride = await scenario.create_arrived_ride(passenger=passenger)
    assert_success(await ride.driver.post(f"{ride.path}/cancel", {"reason": "no_woman_traveller"}))
    assert_success(await ride.driver.put("/driver/availability", {"online": False}))


async def test_driver_suspension_releases_reservation(operator, booking):
    assert_success(await operator.post(f"/ops/users/{booking.driver.id}/suspension", SUSPENSION))

    assert await booking.fetch_status() == "open"
    assert "schedule_withdrawn" in await list_notice_kinds(booking.passenger)


async def test_withdrawn_approval_releases_reservation(operator, booking):
    body = {"reason": "The licence has expired", "parts": ["licence"]}

    assert_success(await operator.post(f"/ops/drivers/{booking.driver.id}/rejection", body))

    assert await booking.fetch_status() == "open"


async def test_driver_deletion_releases_reservation(booking):
    assert_success(await booking.driver.delete("/me"))

    assert await booking.fetch_status() == "open"


async def test_passenger_suspension_cancels_ride_and_notifies_driver(operator, booking):
    assert_success(await operator.post(f"/ops/users/{booking.passenger.id}/suspension", SUSPENSION))

    assert await list_ids(booking.driver, "/driver/scheduled-rides") == []
    assert await list_notice_kinds(booking.driver) == {"reservation_cancelled"}


async def test_automatic_suspension_cancels_ride(scenario, passenger):
    driver = await scenario.create_driver()
    await schedule_reserved_ride(scenario, driver=driver, passenger=passenger)
    await refuse_passenger(scenario, passenger)
    await refuse_passenger(scenario, passenger)

    await scenario.advance_clock(1)

    assert await list_ids(driver, "/driver/scheduled-rides") == []


async def test_blocking_driver_releases_reservation(scenario, booking):
    ride = await scenario.create_paid_ride(passenger=booking.passenger, driver=booking.driver)
    assert_success(await ride.passenger.put(f"{ride.path}/rating", {"stars": 1}))

    await scenario.advance_clock(1)

    assert await booking.fetch_status() == "open"


@pytest.mark.parametrize(
    ("has_companion", "expected_status"), [(True, "open"), (False, "reserved")]
)
async def test_opt_out_releases_only_companion_rides(scenario, has_companion, expected_status):
    booking = await schedule_reserved_ride(scenario, hasMaleCompanion=has_companion)
    assert_success(await booking.driver.put("/driver/preferences", {"acceptsMaleCompanion": False}))

    await scenario.advance_clock(1)

    assert await booking.fetch_status() == expected_status
