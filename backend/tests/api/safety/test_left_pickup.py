import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.safety import fetch_check_trigger, list_open_incidents, list_open_types
from tests.support.scenario import PICKUP, build_booking, move_north


async def answer_in_vehicle(ride, is_in_vehicle):
    body = {"isInVehicle": is_in_vehicle}
    assert_success(await ride.passenger.post(f"{ride.path}/safety-checks/in-vehicle", body))


async def drive_and_cancel(scenario, ride, reason="other"):
    """No job runs between the departure and the cancellation."""
    await scenario.drive_north(ride, step_m=100, step_count=31)
    assert_success(await ride.driver.post(f"{ride.path}/cancel", {"reason": reason}))


async def fetch_current_ride(ride):
    return await ride.passenger.fetch_json("/rides/current")


@pytest.fixture
async def ride(scenario):
    return await scenario.create_arrived_ride()


@pytest.fixture
async def departed_ride(scenario, ride):
    await scenario.wait_with_pings(ride.driver, 5, move_north(600))
    return ride


@pytest.fixture
async def cancelled_ride(scenario, ride):
    await drive_and_cancel(scenario, ride)
    return ride


@pytest.mark.parametrize(
    ("distance_m", "accuracy_m", "expected_trigger"),
    [(490, 0, None), (510, 0, "left_pickup"), (550, 65, None), (570, 65, "left_pickup")],
)
async def test_departure_without_code_creates_check(
    scenario, ride, distance_m, accuracy_m, expected_trigger
):
    await scenario.wait_with_pings(ride.driver, 5, move_north(distance_m), accuracyM=accuracy_m)

    assert await fetch_check_trigger(ride) == expected_trigger


@pytest.mark.parametrize(("distance_m", "expected_trigger"), [(1000, None), (1510, "left_pickup")])
async def test_departure_counts_from_distant_arrival(scenario, distance_m, expected_trigger):
    ride = await scenario.create_arriving_ride(driver=await scenario.create_online_driver(1000))
    assert_success(await ride.driver.post(f"{ride.path}/arrive", {"distantArrivalConfirmed": True}))

    await scenario.wait_with_pings(ride.driver, 5, move_north(distance_m))

    assert await fetch_check_trigger(ride) == expected_trigger


async def test_cancellation_before_next_job_run_creates_check(cancelled_ride):
    assert await fetch_check_trigger(cancelled_ride) == "left_pickup"


async def test_check_and_sms_name_the_plate(sms, departed_ride):
    plate = (await departed_ride.passenger.fetch_json("/safety"))["check"]["plate"]

    texts = sms.texts_by_phone[departed_ride.passenger.phone]
    assert f"{plate} has left the pickup" in " ".join(texts)


async def test_cancellation_defers_replacement_search(cancelled_ride):
    assert await fetch_current_ride(cancelled_ride) is None


async def test_booking_is_refused_while_check_is_unanswered(scenario, cancelled_ride):
    booking = build_booking(await scenario.create_quote(cancelled_ride.passenger))

    response = await cancelled_ride.passenger.post("/rides", booking)

    assert get_error(response) == (409, "safety_check_unanswered")


async def test_answer_yes_opens_urgent_incident_on_that_ride(operator, cancelled_ride):
    await answer_in_vehicle(cancelled_ride, True)

    [incident] = await list_open_incidents(operator)
    assert (incident["incidentType"], incident["priority"]) == ("left_pickup", 1)
    assert incident["rideId"] == cancelled_ride.id


async def test_answer_yes_starts_no_search(cancelled_ride):
    await answer_in_vehicle(cancelled_ride, True)

    assert await fetch_current_ride(cancelled_ride) is None


async def test_unanswered_check_opens_incident(scenario, operator, cancelled_ride):
    await scenario.advance_clock(180)

    assert await list_open_types(operator) == ["left_pickup"]


async def test_okay_does_not_answer_check(departed_ride):
    assert_success(await departed_ride.passenger.post(f"{departed_ride.path}/safety-checks/okay"))

    assert await fetch_check_trigger(departed_ride) == "left_pickup"


async def test_answer_no_starts_replacement_with_same_price_and_carried_fee(scenario, passenger):
    await scenario.create_ride_with_fee(passenger=passenger)
    ride = await scenario.create_arrived_ride(passenger=passenger)
    await drive_and_cancel(scenario, ride)

    await answer_in_vehicle(ride, False)

    replacement = await fetch_current_ride(ride)
    assert (replacement["previousRideId"], replacement["carriedFee"]) == (ride.id, 30)
    assert replacement["estimatedFare"] == (await ride.fetch_view())["estimatedFare"]


async def test_answer_no_moves_share_links_to_replacement(cancelled_ride):
    passenger = cancelled_ride.passenger
    assert_success(await passenger.post(f"{cancelled_ride.path}/share-links"))

    await answer_in_vehicle(cancelled_ride, False)

    replacement_id = (await fetch_current_ride(cancelled_ride))["id"]
    share_state = await passenger.fetch_json(f"/rides/{replacement_id}/share-links")
    assert share_state["activeLinkCount"] == 1


async def test_answer_no_starts_no_search_for_suspended_passenger(operator, cancelled_ride):
    path = f"/ops/users/{cancelled_ride.passenger.id}/suspension"
    assert_success(await operator.post(path, {"reason": "Under review"}))

    await answer_in_vehicle(cancelled_ride, False)

    assert await fetch_current_ride(cancelled_ride) is None


async def test_answer_no_prevents_second_check_for_same_departure(scenario, departed_ride):
    await answer_in_vehicle(departed_ride, False)

    await scenario.wait_with_pings(departed_ride.driver, 60, move_north(1500))

    assert await fetch_check_trigger(departed_ride) is None


async def test_second_departure_creates_new_check(scenario, departed_ride):
    await answer_in_vehicle(departed_ride, False)
    await scenario.wait_with_pings(departed_ride.driver, 10, PICKUP)

    await scenario.wait_with_pings(departed_ride.driver, 10, move_north(600))

    assert await fetch_check_trigger(departed_ride) == "left_pickup"


async def test_correct_code_closes_check(departed_ride):
    assert_success(
        await departed_ride.driver.post(f"{departed_ride.path}/start", {"code": departed_ride.code})
    )

    assert await fetch_check_trigger(departed_ride) is None


async def test_no_woman_traveller_after_departure_has_no_fee(scenario, ride):
    await drive_and_cancel(scenario, ride, "no_woman_traveller")

    assert await ride.fetch_fee() is None


async def test_refusal_after_departure_does_not_count_towards_suspension(scenario, passenger):
    first_ride = await scenario.create_arrived_ride(passenger=passenger)
    assert_success(
        await first_ride.driver.post(f"{first_ride.path}/cancel", {"reason": "felt_unsafe"})
    )
    second_ride = await scenario.create_arrived_ride(passenger=passenger)

    await drive_and_cancel(scenario, second_ride, "no_woman_traveller")

    assert (await passenger.fetch_json("/me"))["status"] == "active"


async def test_passenger_cancels_without_fee_after_departure(scenario, ride):
    await scenario.drive_north(ride, step_m=100, step_count=7)

    view = read_json(await ride.passenger.post(f"{ride.path}/cancel"))

    assert (view["status"], view["fee"]) == ("cancelled", None)
