import asyncio

import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.database import hold_every_connection
from tests.support.scenario import move_north
from vahini.app import close_database_pools, create_app


async def fetch_offered_ride_id(driver):
    offer = await driver.fetch_json("/driver/offer")
    return offer and offer["rideId"]


@pytest.fixture
async def near_driver(scenario):
    return await scenario.create_online_driver(distance_m=500, name="Kavya Shetty")


@pytest.fixture
async def far_driver(scenario):
    return await scenario.create_online_driver(distance_m=4900)


async def test_only_nearest_driver_gets_offer(scenario, far_driver, near_driver):
    ride = await scenario.book_ride()

    assert await fetch_offered_ride_id(near_driver) == ride.id
    assert await fetch_offered_ride_id(far_driver) is None


@pytest.mark.parametrize("options", [{"distance_m": 5100}, {"ride_type": "auto"}])
async def test_ineligible_driver_gets_no_offer(scenario, options):
    driver = await scenario.create_online_driver(**options)

    await scenario.book_ride()

    assert await fetch_offered_ride_id(driver) is None


async def test_offer_declares_male_companion(scenario, near_driver):
    await scenario.book_ride(hasMaleCompanion=True)

    assert (await near_driver.fetch_json("/driver/offer"))["hasMaleCompanion"] is True


async def test_opted_out_driver_gets_no_male_companion_offer(scenario, near_driver, far_driver):
    assert_success(await near_driver.put("/driver/preferences", {"acceptsMaleCompanion": False}))

    ride = await scenario.book_ride(hasMaleCompanion=True)

    assert await fetch_offered_ride_id(far_driver) == ride.id


async def test_offline_driver_gets_no_offer(scenario, near_driver):
    assert_success(await near_driver.put("/driver/availability", {"online": False}))

    await scenario.book_ride()

    assert await fetch_offered_ride_id(near_driver) is None


async def test_driver_without_ping_for_a_minute_gets_no_offer(scenario, near_driver):
    await scenario.advance_clock(60)

    await scenario.book_ride()

    assert await fetch_offered_ride_id(near_driver) is None


@pytest.mark.parametrize("verification", ["pending", "rejected"])
async def test_unapproved_driver_cannot_go_online(scenario, verification):
    driver = await scenario.create_driver(verification=verification)

    response = await driver.put("/driver/availability", {"online": True})

    assert get_error(response) == (403, "driver_not_approved")


async def test_offer_holds_no_exact_stop(scenario, near_driver):
    await scenario.book_ride()

    response = await near_driver.get("/driver/offer")

    assert response.json()["pickupArea"] == "Indiranagar"
    assert "Jasmine" not in response.text
    assert "12.971" not in response.text
    assert response.json()["outline"] == {"lat": 12.97, "lng": 77.64, "bearing": 225}


async def test_decline_moves_to_next_driver_at_once(scenario, near_driver, far_driver):
    ride = await scenario.book_ride()

    assert_success(await scenario.answer_offer(near_driver, ride, accepted=False))

    assert await fetch_offered_ride_id(far_driver) == ride.id


async def test_expiry_moves_to_next_driver(scenario, near_driver, far_driver):
    ride = await scenario.book_ride()

    await scenario.advance_clock(20)

    assert await fetch_offered_ride_id(far_driver) == ride.id


async def test_restarted_server_expires_offer(scenario, context, near_driver, far_driver):
    ride = await scenario.book_ride()
    restarted_app = create_app(context.settings, context.adapters)
    context.adapters.clock.advance_time(20)

    await restarted_app.state.job_runner.run_all_jobs()
    await close_database_pools(restarted_app)

    assert await fetch_offered_ride_id(far_driver) == ride.id


async def test_search_ends_while_requests_hold_every_connection(scenario, context):
    ride = await scenario.book_ride()

    async with hold_every_connection(context):
        await scenario.advance_clock(120)

    assert (await ride.fetch_view())["cancelReason"] == "no_driver"


async def test_driver_is_not_offered_same_ride_twice(scenario, near_driver):
    ride = await scenario.book_ride()
    assert_success(await scenario.answer_offer(near_driver, ride, accepted=False))

    await scenario.advance_clock(1)

    assert await fetch_offered_ride_id(near_driver) is None


async def test_late_offer_ends_with_search(scenario):
    await scenario.book_ride()
    await scenario.advance_clock(110)
    driver = await scenario.create_online_driver()

    await scenario.advance_clock(1)

    assert (await driver.fetch_json("/driver/offer"))["expiresAt"] == "2027-01-11T04:32:00Z"


async def test_search_is_cancelled_after_two_minutes(scenario):
    ride = await scenario.book_ride()

    await scenario.advance_clock(120)

    view = await ride.fetch_view()
    assert (view["cancelledBy"], view["cancelReason"]) == ("system", "no_driver")


async def test_accept_shows_driver_to_passenger(scenario, near_driver):
    ride = await scenario.book_ride()

    assert_success(await scenario.answer_offer(near_driver, ride))

    view = await ride.fetch_view()
    assert (view["status"], view["driver"]["name"]) == ("arriving", "Kavya Shetty")


async def test_accept_retry_returns_same_ride(scenario, near_driver):
    ride = await scenario.book_ride()
    first_view = read_json(await scenario.answer_offer(near_driver, ride))

    assert read_json(await scenario.answer_offer(near_driver, ride)) == first_view


async def test_accept_is_refused_after_expiry_before_job_runs(scenario, context, near_driver):
    ride = await scenario.book_ride()
    context.adapters.clock.advance_time(20)

    assert get_error(await scenario.answer_offer(near_driver, ride)) == (409, "offer_unavailable")


async def test_driver_cannot_accept_offer_to_other_driver(scenario, near_driver, far_driver):
    ride = await scenario.book_ride()

    assert (await scenario.answer_offer(far_driver, ride)).status_code == 404


async def test_concurrent_bookings_get_distinct_drivers(scenario):
    drivers = [await scenario.create_online_driver(100 * rank) for rank in range(1, 7)]

    rides = await asyncio.gather(*(scenario.book_ride() for _ in drivers))

    offered_ride_ids = await asyncio.gather(*map(fetch_offered_ride_id, drivers))
    assert sorted(offered_ride_ids) == sorted(ride.id for ride in rides)


async def test_collecting_driver_gets_no_offer(scenario):
    ride = await scenario.create_completed_ride()

    await scenario.book_ride()

    assert await fetch_offered_ride_id(ride.driver) is None


async def test_paid_driver_gets_next_offer(scenario):
    ride = await scenario.create_paid_ride()

    next_ride = await scenario.book_ride()

    assert await fetch_offered_ride_id(ride.driver) == next_ride.id


async def test_older_ping_does_not_move_driver(scenario, near_driver):
    await scenario.send_ping(near_driver, move_north(9000), at="2027-01-11T04:29:55Z")

    ride = await scenario.book_ride()

    assert await fetch_offered_ride_id(near_driver) == ride.id


@pytest.mark.parametrize("attempt", range(5))
async def test_cancel_racing_accept_frees_driver(scenario, near_driver, attempt):
    ride = await scenario.book_ride()

    acceptance, cancellation = await asyncio.gather(
        scenario.answer_offer(near_driver, ride), ride.passenger.post(f"{ride.path}/cancel")
    )

    assert (acceptance.status_code, cancellation.status_code) in {(200, 200), (409, 200)}
    assert (await ride.fetch_view())["status"] == "cancelled"
    next_ride = await scenario.book_ride(ride.passenger)
    assert await fetch_offered_ride_id(near_driver) == next_ride.id
    assert (await next_ride.fetch_view())["carriedFee"] == 0


async def test_requests_list_shows_declined_offer(scenario, near_driver):
    assert_success(
        await scenario.answer_offer(near_driver, await scenario.book_ride(), accepted=False)
    )

    page = await near_driver.fetch_json("/driver/requests")

    assert [item["status"] for item in page["items"]] == ["declined"]
