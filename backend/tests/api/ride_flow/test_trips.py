import pytest

from tests.support.actor import get_error, read_json
from tests.support.scenario import move_north


async def enter_wrong_codes(ride, count):
    body = {"code": f"{(int(ride.code) + 1) % 10**4:04d}"}
    return [await ride.driver.post(f"{ride.path}/start", body) for _ in range(count)]


async def complete_trip(ride, position=None):
    return read_json(await ride.driver.post(f"{ride.path}/complete", {"position": position}))


async def test_start_requires_arrival(scenario):
    ride = await scenario.create_arriving_ride()

    response = await ride.driver.post(f"{ride.path}/start", {"code": ride.code})

    assert get_error(response) == (409, "wrong_state")


async def test_complete_requires_start(scenario):
    ride = await scenario.create_arrived_ride()

    assert get_error(await ride.driver.post(f"{ride.path}/complete")) == (409, "wrong_state")


async def test_wrong_code_reports_attempts_left(scenario):
    [response] = await enter_wrong_codes(await scenario.create_arrived_ride(), 1)

    assert (response.status_code, response.json()["details"]) == (422, {"attemptsLeft": 4})


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(59, 429), (60, 200)])
async def test_five_wrong_codes_lock_entry_for_a_minute(scenario, elapsed_s, expected_status):
    ride = await scenario.create_arrived_ride()
    await enter_wrong_codes(ride, 5)
    await scenario.advance_clock(elapsed_s)

    response = await ride.driver.post(f"{ride.path}/start", {"code": ride.code})

    assert response.status_code == expected_status


async def test_completed_ride_records_time_of_every_status(scenario):
    view = await (await scenario.create_completed_ride()).fetch_view()

    expected_statuses = ["requested", "matched", "arriving", "arrived", "in_trip", "completed"]
    assert list(view["statusTimes"]) == expected_statuses


async def test_fare_uses_driven_distance_and_duration(scenario):
    ride = await scenario.create_started_ride()
    final_ping = await scenario.drive_north(ride, step_m=50, step_count=60)

    view = await complete_trip(ride, final_ping)

    assert (view["drivenDistanceM"], view["drivenDurationS"], view["finalFare"]) == (3000, 300, 91)


async def test_fare_stops_at_cap(scenario):
    ride = await scenario.create_started_ride()
    final_ping = await scenario.drive_north(ride, step_m=150, step_count=200)

    view = await complete_trip(ride, final_ping)

    assert view["finalFare"] == view["maximumFare"]


async def test_long_trip_without_pings_uses_quoted_distance(scenario):
    ride = await scenario.create_started_ride()
    await scenario.advance_clock(3600)

    view = await complete_trip(ride)

    assert view["drivenDistanceM"] == view["distanceM"]


@pytest.mark.parametrize(
    ("position_time", "expected_duration_s"),
    [("2027-01-11T04:00:00Z", 0), ("2027-01-11T04:30:40Z", 40), ("2027-01-11T09:00:00Z", 60)],
)
async def test_trip_ends_at_bounded_position_time(scenario, position_time, expected_duration_s):
    ride = await scenario.create_started_ride()
    await scenario.advance_clock(60)

    view = await complete_trip(ride, scenario.build_ping(move_north(300), at=position_time))

    assert view["drivenDurationS"] == expected_duration_s


async def test_complete_retry_keeps_fare(scenario):
    ride = await scenario.create_started_ride()
    first_view = await complete_trip(ride, await scenario.drive_north(ride, 50, 60))
    await scenario.advance_clock(20)

    assert await complete_trip(ride, scenario.build_ping(move_north(9000))) == first_view


async def test_cash_confirmation_marks_payment_paid(scenario):
    view = await (await scenario.create_paid_ride()).fetch_view()

    assert (view["payment"]["status"], view["payment"]["amount"]) == ("paid", view["totalAmount"])


async def test_cash_confirmation_requires_completion(scenario):
    ride = await scenario.create_started_ride()

    assert (await ride.driver.post(f"{ride.path}/cash-confirmation")).status_code == 409


async def test_distant_arrival_needs_confirmation(scenario):
    ride = await scenario.create_arriving_ride(driver=await scenario.create_online_driver(301))

    response = await ride.driver.post(f"{ride.path}/arrive")

    assert (response.status_code, response.json()["details"]) == (409, {"distanceM": 301})
