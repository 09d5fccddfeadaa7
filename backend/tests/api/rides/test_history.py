import pytest

from tests.support.actor import get_error


async def create_failed_searches(scenario, passenger, count):
    ride_ids = []
    for _ in range(count):
        ride_ids.append((await scenario.book_ride(passenger)).id)
        await scenario.advance_clock(120)
    return ride_ids


async def test_history_pages_newest_first(scenario):
    passenger = await scenario.create_passenger()
    ride_ids = await create_failed_searches(scenario, passenger, 22)

    first_page = await passenger.fetch_json("/rides")
    last_page = await passenger.fetch_json(f"/rides?cursor={first_page['nextCursor']}")

    assert [ride["id"] for ride in first_page["items"] + last_page["items"]] == ride_ids[::-1]
    assert last_page["nextCursor"] is None


async def test_history_filters_by_status(scenario):
    passenger = await scenario.create_passenger()
    await create_failed_searches(scenario, passenger, 1)
    ride = await scenario.create_paid_ride(passenger=passenger)

    page = await passenger.fetch_json("/rides?status=completed")

    assert [item["id"] for item in page["items"]] == [ride.id]


@pytest.mark.parametrize("cursor", ["x", "W10=", "ಕ"])
async def test_history_rejects_invalid_cursor(scenario, cursor):
    passenger = await scenario.create_passenger()

    assert get_error(await passenger.get(f"/rides?cursor={cursor}")) == (422, "invalid_input")


@pytest.mark.parametrize("role", ["passenger", "driver"])
async def test_completed_ride_stays_current_until_paid(scenario, role):
    ride = await scenario.create_completed_ride()

    assert (await getattr(ride, role).fetch_json("/rides/current"))["id"] == ride.id


@pytest.mark.parametrize("role", ["passenger", "driver"])
async def test_paid_ride_is_not_current(scenario, role):
    ride = await scenario.create_paid_ride()

    assert await getattr(ride, role).fetch_json("/rides/current") is None


async def test_unconfirmed_cash_does_not_block_booking(scenario):
    ride = await scenario.create_completed_ride()

    next_ride = await scenario.book_ride(ride.passenger)

    assert (await ride.passenger.fetch_json("/rides/current"))["id"] == next_ride.id


async def test_active_rides_each_show_their_own_driver_position(scenario):
    first_ride = await scenario.create_arriving_ride()
    second_ride = await scenario.create_arriving_ride()
    operator = await scenario.create_operator()
    await scenario.advance_clock(5)
    await scenario.send_ping(first_ride.driver, {"lat": 12.9727, "lng": 77.6412})
    await scenario.send_ping(second_ride.driver, {"lat": 12.9729, "lng": 77.6412})

    page = await operator.fetch_json("/ops/rides")

    latitudes = {ride["id"]: ride["driverPosition"]["lat"] for ride in page["items"]}
    assert latitudes == {first_ride.id: 12.9727, second_ride.id: 12.9729}
