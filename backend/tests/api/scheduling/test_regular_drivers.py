import pytest

from tests.support.actor import assert_success, get_error
from tests.support.upcoming import DAY_S, HOUR_S, book_ahead


async def create_rated_ride(scenario, passenger, stars):
    driver = await scenario.create_online_driver(distance_m=100, name="Lakshmi Gowda")
    ride = await scenario.create_paid_ride(passenger=passenger, driver=driver)
    assert_success(await passenger.put(f"{ride.path}/rating", {"stars": stars}))
    return ride


async def count_visible_rides(driver):
    return len((await driver.fetch_json("/driver/scheduled-rides"))["items"])


@pytest.fixture
async def ride(scenario, passenger):
    """Its driver is a regular driver of `passenger`."""
    ride = await create_rated_ride(scenario, passenger, 4)
    assert_success(await passenger.post("/me/regular-drivers", {"rideId": ride.id}))
    return ride


async def test_driver_added_twice_is_listed_once(passenger, ride):
    assert_success(await passenger.post("/me/regular-drivers", {"rideId": ride.id}))

    [driver] = await passenger.fetch_json("/me/regular-drivers")

    assert (driver["id"], driver["name"], driver["ratingAvg"]) == (ride.driver.id, "Lakshmi", 4)


async def test_rating_of_three_is_refused(scenario, passenger):
    ride = await create_rated_ride(scenario, passenger, 3)

    response = await passenger.post("/me/regular-drivers", {"rideId": ride.id})

    assert get_error(response) == (409, "wrong_state")


async def test_ride_of_other_passenger_is_not_found(scenario, ride):
    other_passenger = await scenario.create_passenger()

    response = await other_passenger.post("/me/regular-drivers", {"rideId": ride.id})

    assert get_error(response) == (404, "not_found")


async def test_removed_driver_is_not_listed(passenger, ride):
    assert_success(await passenger.delete(f"/me/regular-drivers/{ride.driver.id}"))

    assert await passenger.fetch_json("/me/regular-drivers") == []


async def test_blocked_driver_is_not_listed(passenger, ride):
    assert_success(await passenger.put(f"{ride.path}/rating", {"stars": 1}))

    assert await passenger.fetch_json("/me/regular-drivers") == []


async def test_deleted_driver_is_not_listed(passenger, ride):
    assert_success(await ride.driver.delete("/me"))

    assert await passenger.fetch_json("/me/regular-drivers") == []


async def test_regular_driver_sees_new_ride_at_once(scenario, passenger, ride):
    await book_ahead(scenario, passenger)

    assert await count_visible_rides(ride.driver) == 1


@pytest.mark.usefixtures("ride")
@pytest.mark.parametrize(
    ("lead_s", "elapsed_s", "expected_count"),
    [
        (4 * HOUR_S, HOUR_S - 1, 0),
        (4 * HOUR_S, HOUR_S, 1),
        (DAY_S, 2 * HOUR_S - 1, 0),
        (DAY_S, 2 * HOUR_S, 1),
    ],
)
async def test_head_start_is_quarter_of_lead_up_to_two_hours(
    scenario, passenger, lead_s, elapsed_s, expected_count
):
    await book_ahead(scenario, passenger, lead_s)

    await scenario.advance_clock(elapsed_s)

    assert await count_visible_rides(await scenario.create_driver()) == expected_count


@pytest.mark.usefixtures("ride")
async def test_no_head_start_without_regular_driver_of_ride_type(scenario, passenger):
    await book_ahead(scenario, passenger, rideType="sedan")

    assert await count_visible_rides(await scenario.create_driver("sedan")) == 1
