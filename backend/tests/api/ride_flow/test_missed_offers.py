import pytest

from tests.support.actor import assert_success, read_json
from vahini.jobs.runner import JobRunner


async def fetch_offered_ride_id(driver):
    offer = await driver.fetch_json("/driver/offer")
    return offer and offer["rideId"]


async def fetch_availability(driver):
    profile = await driver.fetch_json("/driver/profile")
    return profile["online"], profile["offlineReason"]


async def miss_offers(scenario, driver, offer_count):
    for _ in range(offer_count):
        await scenario.wait_with_pings(driver, 20)


async def cancel_search(ride):
    assert_success(await ride.passenger.post(f"{ride.path}/cancel"))


@pytest.fixture
async def near_driver(scenario):
    return await scenario.create_online_driver(distance_m=100)


@pytest.fixture
async def far_driver(scenario):
    return await scenario.create_online_driver(distance_m=4000)


async def test_only_driver_can_accept_repeated_offer(scenario, near_driver):
    ride = await scenario.book_ride()
    await miss_offers(scenario, near_driver, 1)

    view = read_json(await scenario.answer_offer(near_driver, ride))

    assert view["status"] == "arriving"


async def test_repeated_offer_is_sent_after_withdrawal_with_new_deadline(scenario, near_driver):
    await scenario.book_ride()
    socket = await scenario.open_socket(near_driver)

    await miss_offers(scenario, near_driver, 1)

    await socket.receive_event("offer.withdrawn")
    assert (await socket.receive_event("offer"))["expiresAt"] == "2027-01-11T04:30:40Z"


async def test_offer_is_repeated_after_other_candidates(scenario, near_driver, far_driver):
    ride = await scenario.book_ride()
    await scenario.advance_clock(20)

    await scenario.advance_clock(20)

    assert await fetch_offered_ride_id(near_driver) == ride.id


async def test_oldest_expired_offer_is_repeated_first(scenario, near_driver, far_driver):
    ride = await scenario.book_ride()
    await miss_offers(scenario, far_driver, 2)

    await miss_offers(scenario, near_driver, 1)

    assert await fetch_offered_ride_id(far_driver) == ride.id


async def test_offer_declined_after_expiry_is_not_repeated(scenario, near_driver, far_driver):
    ride = await scenario.book_ride()
    await scenario.advance_clock(20)
    assert_success(await scenario.answer_offer(near_driver, ride, accepted=False))

    await scenario.advance_clock(20)

    assert await fetch_offered_ride_id(near_driver) is None


async def test_driver_who_missed_last_offer_ranks_last(scenario, near_driver, far_driver):
    first_ride = await scenario.book_ride()
    await scenario.advance_clock(20)
    await cancel_search(first_ride)

    ride = await scenario.book_ride()

    assert await fetch_offered_ride_id(far_driver) == ride.id


@pytest.mark.parametrize(
    ("offer_count", "expected_availability"), [(2, (True, None)), (3, (False, "offers_missed"))]
)
async def test_third_missed_offer_takes_driver_offline(
    scenario, near_driver, offer_count, expected_availability
):
    await scenario.book_ride()

    await miss_offers(scenario, near_driver, offer_count)

    assert await fetch_availability(near_driver) == expected_availability


async def test_driver_taken_offline_gets_notice(scenario, near_driver):
    await scenario.book_ride()

    await miss_offers(scenario, near_driver, 3)

    notices = (await near_driver.fetch_json("/notices"))["items"]
    assert [notice["kind"] for notice in notices] == ["offers_missed"]


async def test_going_online_clears_offline_reason(scenario, near_driver):
    await scenario.book_ride()
    await miss_offers(scenario, near_driver, 3)

    assert_success(await near_driver.put("/driver/availability", {"online": True}))

    assert await fetch_availability(near_driver) == (True, None)


@pytest.mark.parametrize("accepted", [True, False])
async def test_answer_resets_missed_offer_count(scenario, near_driver, accepted):
    first_ride = await scenario.book_ride()
    await miss_offers(scenario, near_driver, 2)
    assert_success(await scenario.answer_offer(near_driver, first_ride, accepted))
    await cancel_search(first_ride)
    await scenario.book_ride()

    await miss_offers(scenario, near_driver, 2)

    assert await fetch_availability(near_driver) == (True, None)


async def test_offer_shortened_by_search_deadline_is_not_missed(scenario):
    await scenario.book_ride()
    await scenario.advance_clock(70)
    driver = await scenario.create_online_driver()
    await scenario.advance_clock(0)

    await miss_offers(scenario, driver, 3)

    assert await fetch_availability(driver) == (True, None)


async def test_offer_that_expires_in_downtime_is_not_missed(scenario, context, near_driver):
    await scenario.book_ride()
    await miss_offers(scenario, near_driver, 2)
    context.adapters.clock.advance_time(30)

    await JobRunner(context).run_all_jobs()

    assert await fetch_availability(near_driver) == (True, None)


@pytest.mark.parametrize(("elapsed_s", "expects_offer"), [(115, True), (116, False)])
async def test_no_offer_starts_with_under_five_seconds_left(scenario, elapsed_s, expects_offer):
    await scenario.book_ride()
    await scenario.advance_clock(elapsed_s)
    driver = await scenario.create_online_driver()

    await scenario.advance_clock(0)

    assert (await fetch_offered_ride_id(driver) is not None) is expects_offer
