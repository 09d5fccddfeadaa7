from tests.support.actor import get_error, read_json


async def test_cancel_during_search_withdraws_offer(scenario):
    driver = await scenario.create_online_driver()
    socket = await scenario.open_socket(driver)
    ride = await scenario.book_ride()

    await ride.passenger.post(f"{ride.path}/cancel")

    assert (await socket.receive_event("offer.withdrawn"))["rideId"] == ride.id


async def test_cancel_succeeds_two_minutes_after_matching(scenario):
    ride = await scenario.create_arriving_ride()
    await scenario.advance_clock(120)

    view = read_json(await ride.passenger.post(f"{ride.path}/cancel"))

    assert (view["status"], view["cancelledBy"]) == ("cancelled", "passenger")


async def test_cancel_is_refused_after_free_period(scenario):
    ride = await scenario.create_arriving_ride()
    await scenario.advance_clock(121)

    response = await ride.passenger.post(f"{ride.path}/cancel")

    assert get_error(response) == (409, "cancellation_not_free")


async def test_completed_ride_cannot_be_cancelled(scenario):
    ride = await scenario.create_completed_ride()

    assert get_error(await ride.passenger.post(f"{ride.path}/cancel")) == (409, "wrong_state")
