import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.safety import fetch_check_trigger
from tests.support.scenario import move_north


async def end_trip(ride, **body):
    return await ride.driver.post(f"{ride.path}/complete", body)


def get_meter(view):
    return view["drivenDistanceM"], view["drivenDurationS"], view["isDistanceEstimated"]


@pytest.fixture
async def stale_completion(scenario, start_trip):
    """GPS stops 400 m into a trip quoted at ₹192, which ends 20 minutes later."""
    ride = await start_trip(3830, "sedan")
    last_ping = await scenario.drive_north(ride, step_m=50, step_count=8)
    await scenario.advance_clock(1200)
    assert_success(await end_trip(ride, position=last_ping, endedAt=scenario.format_now()))
    return ride


@pytest.fixture
async def abandoned_ride(scenario, start_trip):
    """Quoted at ₹266, without a ping for an hour."""
    ride = await start_trip(10_800)
    await scenario.advance_clock(3600)
    return ride


async def test_stale_final_position_is_extended_at_quoted_speed(stale_completion):
    view = await stale_completion.fetch_view()

    assert (view["estimatedFare"], view["finalFare"]) == (192, 193)


async def test_trip_with_stale_final_position_ends_at_tap(stale_completion):
    assert get_meter(await stale_completion.fetch_view()) == (5132, 1240, True)


async def test_stale_final_position_raises_early_ending_check(stale_completion):
    assert await fetch_check_trigger(stale_completion) == "early_ending"


async def test_fully_tracked_trip_is_not_estimated(scenario):
    ride = await scenario.create_started_ride()
    final_ping = await scenario.drive_north(ride, step_m=50, step_count=60)

    assert get_meter(read_json(await end_trip(ride, position=final_ping))) == (3000, 300, False)


@pytest.mark.parametrize("accuracy_m", [8, 200])
async def test_final_position_ends_trip_without_pings(scenario, accuracy_m):
    ride = await scenario.create_started_ride()
    await scenario.advance_clock(600)
    position = scenario.build_ping(move_north(3000), accuracyM=accuracy_m)

    assert get_meter(read_json(await end_trip(ride, position=position))) == (4170, 600, True)


async def test_long_trip_ended_at_once_costs_minimum_fare(start_trip):
    assert read_json(await end_trip(await start_trip(30_000)))["finalFare"] == 80


async def test_distance_never_implies_over_160_kmh(scenario, start_trip):
    ride = await start_trip(30_000)
    await scenario.advance_clock(90)

    response = await end_trip(ride, position=scenario.build_ping(move_north(30_000)))

    assert read_json(response)["drivenDistanceM"] == 4000


async def test_driving_after_tap_is_not_billed(scenario):
    ride = await scenario.create_started_ride()
    later_ping = await scenario.drive_north(ride, step_m=50, step_count=90)

    response = await end_trip(ride, position=later_ping, endedAt="2027-01-11T04:35:00Z")

    assert get_meter(read_json(response)) == (3000, 300, False)


async def test_tap_before_destination_change_is_refused(scenario):
    ride = await scenario.create_started_ride()
    tapped_at = scenario.format_now()
    await scenario.advance_clock(30)
    await scenario.change_destination(ride, move_north(4200))

    assert get_error(await end_trip(ride, endedAt=tapped_at)) == (409, "destination_changed")


async def test_position_before_destination_change_does_not_end_trip_early(scenario):
    ride = await scenario.create_started_ride()
    position = await scenario.drive_north(ride, step_m=50, step_count=2)
    await scenario.advance_clock(30)
    await scenario.change_destination(ride, move_north(4200))

    assert read_json(await end_trip(ride, position=position))["drivenDurationS"] == 40


async def test_completion_quote_excludes_waiting_for_operations(operator, abandoned_ride):
    assert (await operator.fetch_json(f"/ops{abandoned_ride.path}/completion-quote"))["fare"] == 266


async def test_operations_bills_quoted_completion(operator, abandoned_ride):
    view = read_json(await operator.post(f"/ops{abandoned_ride.path}/completion"))

    assert (view["finalFare"], view["isDistanceEstimated"]) == (266, True)


async def test_operations_does_not_bill_time_parked_with_pings(scenario, operator):
    ride = await scenario.create_started_ride()
    await scenario.drive_north(ride, step_m=50, step_count=61)
    await scenario.wait_with_pings(ride.driver, 3600, move_north(3000))

    view = read_json(await operator.post(f"/ops{ride.path}/completion"))

    assert get_meter(view) == (3000, 300, False)


async def test_operator_can_lower_fare(operator, abandoned_ride):
    view = read_json(await operator.post(f"/ops{abandoned_ride.path}/completion", {"fare": 200}))

    expected_line = {"kind": "operator_reduction", "amount": -66, "rate": None}
    assert (view["finalFare"], view["fareLines"][-1]) == (200, expected_line)


@pytest.mark.parametrize("fare", [267, 0, 99.5])
async def test_invalid_operator_fare_is_refused(operator, abandoned_ride, fare):
    response = await operator.post(f"/ops{abandoned_ride.path}/completion", {"fare": fare})

    assert response.status_code == 422
