async def test_today_counts_paid_ride(scenario):
    ride = await scenario.create_paid_ride()

    earnings = await ride.driver.fetch_json("/driver/earnings/today")

    assert earnings == {"amount": (await ride.fetch_view())["finalFare"], "tripCount": 1}


async def test_today_omits_unpaid_ride(scenario):
    ride = await scenario.create_completed_ride()

    assert (await ride.driver.fetch_json("/driver/earnings/today"))["amount"] == 0


async def test_today_restarts_at_local_midnight(scenario):
    ride = await scenario.create_paid_ride()

    await scenario.advance_clock(14 * 3600)

    assert (await ride.driver.fetch_json("/driver/earnings/today"))["tripCount"] == 0
