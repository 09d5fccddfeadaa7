import asyncio

import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.reservations import (
    has_offer,
    list_ids,
    list_notice_kinds,
    schedule_reserved_ride,
    schedule_ride,
)

LIST_PATH = "/driver/scheduled-rides"


@pytest.fixture
async def driver(scenario):
    return await scenario.create_driver()


async def create_blocked_pair(scenario):
    ride = await scenario.create_paid_ride()
    assert_success(await ride.passenger.put(f"{ride.path}/rating", {"stars": 1}))
    return ride.passenger, ride.driver


async def schedule_rides(scenario, count):
    return [(await schedule_ride(scenario, 60 + index)).id for index in range(count)]


async def test_list_has_no_exact_point_or_name(scenario, driver):
    await schedule_ride(scenario)

    [item] = (await driver.fetch_json(LIST_PATH))["items"]

    assert set(item) == {
        *("id", "pickupAt", "rideType", "pickupArea", "dropArea", "distanceM", "durationS"),
        *("estimatedFare", "driverEarning", "paymentMethod", "hasMaleCompanion"),
        *("isReserved", "isForRegulars"),
    }


@pytest.mark.parametrize(
    ("query", "expected_flags"),
    [("", [False, True, False]), ("?reserved=true", [True]), ("?reserved=false", [False, False])],
)
async def test_list_merges_own_reservations_by_time(scenario, driver, query, expected_flags):
    await schedule_ride(scenario, 300)
    await schedule_reserved_ride(scenario, 200, driver)
    await schedule_reserved_ride(scenario, 150)
    await schedule_ride(scenario, 100)

    items = (await driver.fetch_json(LIST_PATH + query))["items"]

    assert [item["isReserved"] for item in items] == expected_flags


async def test_list_continues_at_cursor(scenario, driver):
    ids = await schedule_rides(scenario, 21)

    cursor = (await driver.fetch_json(LIST_PATH))["nextCursor"]

    assert await list_ids(driver, f"{LIST_PATH}?cursor={cursor}") == ids[20:]


@pytest.mark.parametrize(
    ("options", "expected_error"),
    [
        ({"ride_type": "auto"}, (404, "not_found")),
        ({"verification": "pending"}, (403, "driver_not_approved")),
    ],
)
async def test_ineligible_driver_cannot_see_or_reserve(scenario, options, expected_error):
    booking = await schedule_ride(scenario)
    driver = await scenario.create_driver(**options)

    assert await list_ids(driver, LIST_PATH) == []
    assert get_error(await driver.put(booking.reservation_path)) == expected_error


async def test_companion_opt_out_hides_ride(scenario, driver):
    await schedule_ride(scenario, hasMaleCompanion=True)

    assert_success(await driver.put("/driver/preferences", {"acceptsMaleCompanion": False}))

    assert await list_ids(driver, LIST_PATH) == []


async def test_blocked_driver_cannot_see_or_reserve(scenario):
    passenger, driver = await create_blocked_pair(scenario)

    booking = await schedule_ride(scenario, passenger=passenger)

    assert await list_ids(driver, LIST_PATH) == []
    assert get_error(await driver.put(booking.reservation_path)) == (404, "not_found")


async def test_only_regular_driver_has_access_during_head_start(scenario, driver):
    ride = await scenario.create_paid_ride()
    assert_success(await ride.passenger.put(f"{ride.path}/rating", {"stars": 5}))
    assert_success(await ride.passenger.post("/me/regular-drivers", {"rideId": ride.id}))

    booking = await schedule_ride(scenario, passenger=ride.passenger)

    assert await list_ids(driver, LIST_PATH) == []
    assert get_error(await driver.put(booking.reservation_path)) == (404, "not_found")
    assert read_json(await ride.driver.put(booking.reservation_path))["isForRegulars"] is True


async def test_offline_driver_reserves_and_passenger_is_notified(scenario, driver):
    booking = await schedule_reserved_ride(scenario, driver=driver)

    assert await booking.fetch_status() == "reserved"
    assert await list_notice_kinds(booking.passenger) == {"schedule_reserved"}


async def test_repeated_reservation_notifies_once(scenario):
    booking = await schedule_reserved_ride(scenario)

    assert_success(await booking.driver.put(booking.reservation_path))

    assert len(await list_ids(booking.passenger, "/notices")) == 1


async def test_concurrent_drivers_get_one_reservation(scenario, driver):
    path = (await schedule_ride(scenario)).reservation_path
    other_driver = await scenario.create_driver()

    responses = await asyncio.gather(driver.put(path), other_driver.put(path))

    assert set(map(get_error, responses)) == {(200, None), (409, "reservation_taken")}


async def test_concurrent_overlapping_reservations_store_one(scenario, driver):
    first, second = await schedule_ride(scenario, 180), await schedule_ride(scenario, 190)

    responses = await asyncio.gather(
        driver.put(first.reservation_path), driver.put(second.reservation_path)
    )

    assert set(map(get_error, responses)) == {(200, None), (409, "reservation_overlap")}


@pytest.mark.parametrize(("gap_min", "expected_status_code"), [(29, 409), (31, 200)])
async def test_reservations_need_30_minutes_between(scenario, gap_min, expected_status_code):
    first = await schedule_reserved_ride(scenario, 180)
    duration_min = round((await first.fetch_view())["durationS"] / 60)
    second = await schedule_ride(scenario, 180 + duration_min + gap_min)

    response = await first.driver.put(second.reservation_path)

    assert response.status_code == expected_status_code


async def test_cancelled_ride_cannot_be_reserved(scenario, driver):
    booking = await schedule_ride(scenario)
    assert_success(await booking.passenger.delete(f"/scheduled-rides/{booking.id}"))

    assert get_error(await driver.put(booking.reservation_path)) == (409, "wrong_state")


async def test_withdrawal_reopens_ride_and_notifies_passenger(scenario):
    booking = await schedule_reserved_ride(scenario)

    assert_success(await booking.driver.delete(booking.reservation_path))

    assert await booking.fetch_status() == "open"
    assert "schedule_withdrawn" in await list_notice_kinds(booking.passenger)


async def test_other_driver_cannot_withdraw(scenario, driver):
    booking = await schedule_reserved_ride(scenario)

    assert get_error(await driver.delete(booking.reservation_path)) == (404, "not_found")


async def test_dispatched_reservation_cannot_be_withdrawn(scenario):
    booking = await schedule_reserved_ride(scenario)
    await booking.match_reserved_driver()

    assert get_error(await booking.driver.delete(booking.reservation_path)) == (409, "wrong_state")


@pytest.mark.parametrize(("lead_min", "expects_offer"), [(35, False), (90, True)])
async def test_on_demand_offer_must_end_before_reservation(scenario, lead_min, expects_offer):
    booking = await schedule_reserved_ride(scenario, lead_min)

    await scenario.book_ride()

    assert await has_offer(booking.driver) is expects_offer


async def test_on_demand_offer_allows_for_drive_to_reserved_pickup(scenario):
    booking = await schedule_reserved_ride(scenario, 110)

    await scenario.book_ride(drop={"lat": 12.8452, "lng": 77.6602, "label": "Electronic City"})

    assert await has_offer(booking.driver) is False
