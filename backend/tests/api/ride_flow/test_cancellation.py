import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.scenario import build_booking, move_north


async def test_cancel_during_search_withdraws_offer(scenario):
    driver = await scenario.create_online_driver()
    socket = await scenario.open_socket(driver)
    ride = await scenario.book_ride()

    assert_success(await ride.passenger.post(f"{ride.path}/cancel"))

    assert (await socket.receive_event("offer.withdrawn"))["rideId"] == ride.id


async def test_completed_ride_cannot_be_cancelled(scenario):
    ride = await scenario.create_completed_ride()

    assert get_error(await ride.passenger.post(f"{ride.path}/cancel")) == (409, "wrong_state")


async def cancel_as(actor, ride, **body):
    return await actor.post(f"{ride.path}/cancel", body)


async def cancel_matched_rides(scenario, passenger, count):
    driver = await scenario.create_online_driver()
    for _ in range(count):
        assert_success(
            await cancel_as(passenger, await scenario.create_arriving_ride(passenger, driver))
        )


@pytest.mark.parametrize(("elapsed_s", "expected_fee"), [(120, 0), (121, 30), (400, 0)])
async def test_fee_applies_between_free_period_and_late_driver(scenario, elapsed_s, expected_fee):
    ride = await scenario.create_arriving_ride()

    await scenario.wait_with_pings(ride.driver, elapsed_s)

    assert (await ride.fetch_view())["cancellationFee"] == expected_fee


@pytest.mark.parametrize(("silence_s", "expected_fee"), [(0, 30), (179, 30), (180, 0)])
async def test_fee_applies_after_arrival_until_ping_timeout(scenario, silence_s, expected_fee):
    ride = await scenario.create_arrived_ride()

    await scenario.advance_clock(silence_s)

    assert (await ride.fetch_view())["cancellationFee"] == expected_fee


@pytest.mark.parametrize(("step_count", "expected_fee"), [(10, 30), (61, 91)])
async def test_trip_beyond_500_m_costs_its_fare(scenario, step_count, expected_fee):
    ride = await scenario.create_started_ride()

    await scenario.drive_north(ride, step_m=50, step_count=step_count)

    assert (await ride.fetch_view())["cancellationFee"] == expected_fee


@pytest.mark.parametrize("body", [{}, {"acceptedFee": 29}])
async def test_cancel_is_refused_when_fee_exceeds_accepted_fee(scenario, body):
    ride = await scenario.create_arrived_ride()

    response = await cancel_as(ride.passenger, ride, **body)

    assert (response.status_code, response.json()["details"]) == (409, {"fee": 30})


@pytest.fixture
async def refused_ride(scenario):
    """3 km into the trip, the passenger's cancellation was refused with a fee of ₹91."""
    ride = await scenario.create_started_ride()
    await scenario.drive_north(ride, step_m=50, step_count=61)
    assert (await cancel_as(ride.passenger, ride)).json()["details"] == {"fee": 91}
    return ride


async def test_trip_is_cancelled_at_held_fee_while_vehicle_moves_on(scenario, refused_ride):
    await scenario.wait_with_pings(refused_ride.driver, 120, move_north(4000))

    view = read_json(await cancel_as(refused_ride.passenger, refused_ride, acceptedFee=91))

    assert (view["status"], view["fee"]["amount"]) == ("cancelled", 91)


@pytest.mark.parametrize(("elapsed_s", "expected_fee"), [(120, 91), (121, 105)])
async def test_refused_fee_is_held_for_two_minutes(scenario, refused_ride, elapsed_s, expected_fee):
    await scenario.wait_with_pings(refused_ride.driver, elapsed_s, move_north(4000))

    assert (await refused_ride.fetch_view())["cancellationFee"] == expected_fee


async def test_repeated_refusal_does_not_extend_earlier_fee(scenario, refused_ride):
    await scenario.wait_with_pings(refused_ride.driver, 120, move_north(4000))

    response = await cancel_as(refused_ride.passenger, refused_ride)

    assert response.json()["details"] == {"fee": 105}


async def test_driver_cancels_trip_without_fee_or_new_search(scenario):
    ride = await scenario.create_started_ride()

    assert_success(await cancel_as(ride.driver, ride, reason="vehicle_problem"))

    assert await ride.fetch_fee() is None
    assert await ride.passenger.fetch_json("/rides/current") is None


async def test_late_cancel_retry_charges_one_fee(scenario):
    ride = await scenario.create_ride_with_fee()

    view = read_json(await cancel_as(ride.passenger, ride, acceptedFee=30))

    assert view["cancelReason"] == "late_passenger"
    assert len((await ride.passenger.fetch_json("/fees"))["items"]) == 1


async def test_passenger_cannot_give_driver_reason(scenario):
    ride = await scenario.create_arriving_ride()

    assert (await cancel_as(ride.passenger, ride, reason="no_woman_traveller")).status_code == 422


async def test_driver_cancel_starts_search_that_excludes_driver(scenario):
    ride = await scenario.create_arriving_ride()
    far_driver = await scenario.create_online_driver(distance_m=4000)

    assert_success(await cancel_as(ride.driver, ride, reason="vehicle_problem"))

    new_ride = await ride.passenger.fetch_json("/rides/current")
    assert (await far_driver.fetch_json("/driver/offer"))["rideId"] == new_ride["id"]


async def test_new_search_keeps_price_and_carried_fee(scenario, operator):
    passenger = (await scenario.create_ride_with_fee()).passenger
    ride = await scenario.create_arriving_ride(passenger)
    estimated_fare = (await ride.fetch_view())["estimatedFare"]
    rule = {"base": 500, "perKm": 1, "perMin": 1, "minimum": 1, "cancelFee": 1}
    assert_success(await operator.put("/ops/fare-rules/mini", rule))

    assert_success(await cancel_as(ride.driver, ride))

    new_ride = await passenger.fetch_json("/rides/current")
    assert new_ride["previousRideId"] == ride.id
    assert (new_ride["estimatedFare"], new_ride["carriedFee"]) == (estimated_fare, 30)


async def test_driver_without_ping_for_three_minutes_is_replaced(scenario):
    ride = await scenario.create_arriving_ride()

    await scenario.advance_clock(180)

    assert (await ride.passenger.fetch_json("/rides/current"))["previousRideId"] == ride.id


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(299, 409), (300, 200)])
async def test_no_show_needs_five_minutes(scenario, elapsed_s, expected_status):
    ride = await scenario.create_arrived_ride()
    await scenario.wait_with_pings(ride.driver, elapsed_s)

    assert (await cancel_as(ride.driver, ride, reason="no_show")).status_code == expected_status


@pytest.fixture
async def no_show_ride(scenario):
    ride = await scenario.create_arrived_ride()
    await scenario.wait_with_pings(ride.driver, 300)
    assert_success(await cancel_as(ride.driver, ride, reason="no_show"))
    return ride


async def test_no_show_has_no_fee(no_show_ride):
    assert await no_show_ride.fetch_fee() is None


async def test_no_show_starts_no_search(no_show_ride):
    assert await no_show_ride.passenger.fetch_json("/rides/current") is None


async def test_no_woman_traveller_creates_fee(scenario):
    ride = await scenario.create_arrived_ride()

    assert_success(await cancel_as(ride.driver, ride, reason="no_woman_traveller"))

    view = await ride.fetch_view()
    assert (view["cancelReason"], view["fee"]["amount"]) == ("no_woman_traveller", 30)


async def test_no_woman_traveller_requires_arrival(scenario):
    ride = await scenario.create_arriving_ride()

    assert (await cancel_as(ride.driver, ride, reason="no_woman_traveller")).status_code == 409


async def test_second_refusing_driver_suspends_passenger(scenario, operator, passenger):
    first_ride = await scenario.create_arrived_ride(passenger=passenger)
    assert_success(await cancel_as(first_ride.driver, first_ride, reason="no_woman_traveller"))
    second_driver = await scenario.create_online_driver(distance_m=10)
    second_ride = await scenario.create_arrived_ride(passenger=passenger, driver=second_driver)

    assert_success(await operator.post(f"/ops{second_ride.path}/no-woman-traveller"))

    account = await operator.fetch_json(f"/ops/users/{passenger.id}")
    assert (account["status"], account["noWomanTravellerCount"]) == ("suspended", 2)


@pytest.mark.parametrize(
    ("count", "elapsed_s", "expected_status"), [(2, 0, 200), (3, 1799, 429), (3, 1800, 200)]
)
async def test_three_free_cancellations_pause_booking(
    scenario, passenger, count, elapsed_s, expected_status
):
    await cancel_matched_rides(scenario, passenger, count)
    await scenario.advance_clock(elapsed_s)

    response = await passenger.post("/rides", build_booking(await scenario.create_quote(passenger)))

    assert response.status_code == expected_status


async def test_operations_cancels_trip_without_fee(scenario, operator):
    ride = await scenario.create_started_ride()

    view = read_json(await cancel_as(operator, ride))

    assert (view["cancelledBy"], view["fee"]) == ("system", None)
