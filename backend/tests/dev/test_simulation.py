import pytest

from dev.simulation.fleet import Fleet
from dev.simulation.passengers import book_ride_near_driver
from tests.support.actor import assert_success
from tests.support.scenario import PICKUP, build_booking, move_north
from vahini.models.ride import Ride
from vahini.services.accounts.profiles import find_user_by_phone

STEP_S = 5
ESTIMATE_PATH = f"/pickup-estimate?lat={PICKUP['lat']}&lng={PICKUP['lng']}"


@pytest.fixture
async def fleet(context):
    """One driver of each vehicle type, waiting near PICKUP."""
    fleet = Fleet(context)
    await fleet.seed_drivers(3)
    await fleet.run_step()
    return fleet


@pytest.fixture
def simulate_time(scenario, fleet):
    async def run_steps(seconds):
        for _ in range(seconds // STEP_S):
            await scenario.advance_clock(STEP_S)
            await fleet.run_step()

    return run_steps


@pytest.mark.parametrize(
    ("seconds", "expected_status"),
    [(5, "arriving"), (25, "arrived"), (35, "in_trip"), (75, "completed")],
)
async def test_ride_moves_through_each_status(scenario, simulate_time, seconds, expected_status):
    ride = await scenario.book_ride()

    await simulate_time(seconds)

    assert (await ride.fetch_view())["status"] == expected_status


async def test_cash_is_confirmed_within_90_s(scenario, simulate_time):
    ride = await scenario.book_ride()

    await simulate_time(90)

    assert (await ride.fetch_view())["payment"]["status"] == "paid"


async def test_trip_is_charged_for_quoted_distance(scenario, simulate_time):
    ride = await scenario.book_ride()

    await simulate_time(75)

    view = await ride.fetch_view()
    assert (view["distanceM"], view["drivenDistanceM"], view["finalFare"]) == (6048, 6048, 145)


async def test_completed_trip_opens_no_safety_check(scenario, simulate_time):
    ride = await scenario.book_ride()

    await simulate_time(75)

    assert (await ride.passenger.fetch_json("/safety"))["check"] is None


async def test_passenger_sees_driver_approach(scenario, simulate_time):
    ride = await scenario.book_ride()
    await simulate_time(10)
    socket = await scenario.open_socket(ride.passenger)

    await simulate_time(5)

    ping = await socket.receive_event("driver.ping")
    assert ping["lat"] == pytest.approx(move_north(350)["lat"], abs=1e-4)


@pytest.mark.parametrize("ride_type", ["auto", "mini", "sedan"])
async def test_driver_appears_near_distant_pickup(scenario, simulate_time, ride_type):
    passenger = await scenario.create_passenger()
    quote = await scenario.create_quote(passenger, pickup={**PICKUP, **move_north(20_000)})
    assert_success(await passenger.post("/rides", build_booking(quote, rideType=ride_type)))

    await simulate_time(15)

    assert (await passenger.fetch_json("/rides/current"))["status"] == "arriving"


async def test_driver_takes_next_ride_after_cancellation(scenario, simulate_time):
    cancelled_ride = await scenario.book_ride()
    await simulate_time(5)
    assert_success(await cancelled_ride.passenger.post(f"{cancelled_ride.path}/cancel", {}))
    ride = await scenario.book_ride()

    await simulate_time(10)

    assert (await ride.fetch_view())["status"] == "arriving"


async def test_new_fleet_continues_ride_after_restart(context, scenario, simulate_time):
    ride = await scenario.book_ride()
    await simulate_time(5)
    restarted_fleet = Fleet(context)
    await restarted_fleet.seed_drivers(3)

    await scenario.advance_clock(20)
    await restarted_fleet.run_step()

    assert (await ride.fetch_view())["status"] == "arrived"


async def test_offer_is_passed_to_farther_real_driver(scenario, simulate_time):
    driver = await scenario.create_online_driver(distance_m=4_000)
    ride = await scenario.book_ride()

    await simulate_time(5)

    assert (await driver.fetch_json("/driver/offer"))["rideId"] == ride.id


async def test_ride_declined_by_real_driver_is_accepted(scenario, simulate_time):
    driver = await scenario.create_online_driver(distance_m=4_000)
    await simulate_time(5)
    ride = await scenario.book_ride()
    assert_success(await scenario.answer_offer(driver, ride, accepted=False))

    await simulate_time(15)

    assert (await ride.fetch_view())["status"] == "arriving"


async def test_ride_that_real_driver_cannot_be_offered_is_accepted(scenario, simulate_time):
    driver = await scenario.create_online_driver(distance_m=4_000)
    assert_success(await driver.put("/driver/preferences", {"acceptsMaleCompanion": False}))
    ride = await scenario.book_ride(hasMaleCompanion=True)

    await simulate_time(5)

    assert (await ride.fetch_view())["status"] == "arriving"


async def test_ride_of_simulated_passenger_is_never_accepted(context, scenario, simulate_time):
    driver = await scenario.create_online_driver(distance_m=100)
    async with context.begin_transaction() as session:
        driver_user = await find_user_by_phone(session, driver.phone)
    ride = await book_ride_near_driver(context, driver_user)

    await simulate_time(30)

    async with context.begin_transaction() as session:
        assert (await session.get_one(Ride, ride.id)).status == "requested"


async def test_count_of_zero_takes_earlier_drivers_offline(context, scenario, fleet):
    passenger = await scenario.create_passenger()

    await Fleet(context).seed_drivers(0)

    assert await passenger.fetch_json(ESTIMATE_PATH) == {"pickupEtaS": None}


async def test_first_quote_at_distant_pickup_has_drivers_nearby(dev_app, dev_scenario):
    await dev_app.state.fleet.seed_drivers(3)
    passenger = await dev_scenario.create_passenger()

    quote = await dev_scenario.create_quote(passenger, pickup={**PICKUP, **move_north(20_000)})

    assert None not in [option["pickupEtaS"] for option in quote["options"]]


async def test_first_estimate_in_another_city_has_driver_nearby(dev_app, dev_scenario):
    await dev_app.state.fleet.seed_drivers(3)
    passenger = await dev_scenario.create_passenger()

    estimate = await passenger.fetch_json("/pickup-estimate?lat=19.076&lng=72.8777")

    assert estimate["pickupEtaS"] <= 600


async def test_invalid_quote_request_still_reaches_endpoint(dev_scenario):
    passenger = await dev_scenario.create_passenger()

    assert (await passenger.post("/quotes", {"pickup": "home"})).status_code == 422
