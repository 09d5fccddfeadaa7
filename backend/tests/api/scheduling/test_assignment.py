from tests.support.actor import assert_success, get_error, read_json
from tests.support.reservations import (
    list_ids,
    list_notice_kinds,
    schedule_reserved_ride,
    schedule_ride,
)

LIST_PATH = "/ops/scheduled-rides"


async def assign_driver(operator, booking, driver):
    return await operator.put(f"{LIST_PATH}/{booking.id}/driver", {"driverId": driver.id})


async def schedule_open_rides(scenario, count):
    for _ in range(count):
        await schedule_ride(scenario, 300)


async def test_list_has_unreserved_rides_first_then_soonest(scenario, operator):
    reserved = await schedule_reserved_ride(scenario, 60)
    later = await schedule_ride(scenario, 300)
    sooner = await schedule_ride(scenario, 200)

    assert await list_ids(operator, LIST_PATH) == [sooner.id, later.id, reserved.id]


async def test_second_page_continues_with_reserved_rides(scenario, operator):
    reserved = await schedule_reserved_ride(scenario, 60)
    await schedule_open_rides(scenario, 20)

    cursor = (await operator.fetch_json(LIST_PATH))["nextCursor"]

    assert await list_ids(operator, f"{LIST_PATH}?cursor={cursor}") == [reserved.id]


async def test_workload_counts_unreserved_rides_within_2_hours(scenario, operator):
    await schedule_ride(scenario, 120)
    await schedule_ride(scenario, 121)
    await schedule_reserved_ride(scenario, 60)

    assert (await operator.fetch_json("/ops/workload"))["unreservedSoonCount"] == 1


async def test_candidates_are_eligible_drivers_without_overlap(scenario, operator):
    booking = await schedule_ride(scenario, 180)
    offline_driver = await scenario.create_driver()
    online_driver = await scenario.create_online_driver()
    await scenario.create_driver(ride_type="auto")
    await scenario.create_driver(verification="pending")
    await schedule_reserved_ride(scenario, 190)

    candidates = await operator.fetch_json(f"{LIST_PATH}/{booking.id}/candidates")

    assert [candidate["id"] for candidate in candidates] == [online_driver.id, offline_driver.id]


async def test_assignment_reserves_ride_and_notifies_both(scenario, operator):
    booking = await schedule_ride(scenario)
    driver = await scenario.create_driver()

    view = read_json(await assign_driver(operator, booking, driver))

    assert (view["status"], view["reservedDriver"]["id"]) == ("reserved", driver.id)
    assert await list_notice_kinds(driver) == {"reservation_assigned"}
    assert await list_notice_kinds(booking.passenger) == {"schedule_reserved"}


async def test_reassignment_notifies_replaced_driver(scenario, operator):
    booking = await schedule_reserved_ride(scenario)

    assert_success(await assign_driver(operator, booking, await scenario.create_driver()))

    assert await list_notice_kinds(booking.driver) == {"reservation_cancelled"}


async def test_assignment_rejects_overlap(scenario, operator):
    driver = (await schedule_reserved_ride(scenario, 180)).driver

    response = await assign_driver(operator, await schedule_ride(scenario, 190), driver)

    assert get_error(response) == (409, "reservation_overlap")


async def test_assignment_rejects_ineligible_driver(scenario, operator):
    driver = await scenario.create_driver(ride_type="auto")

    response = await assign_driver(operator, await schedule_ride(scenario), driver)

    assert get_error(response) == (409, "wrong_state")
