async def test_today_counts_paid_ride(scenario):
    ride = await scenario.create_paid_ride()

    earnings = await ride.driver.fetch_json("/driver/earnings/today")

    assert earnings == {"amount": 80, "netAmount": 80, "tripCount": 1}


async def test_today_omits_unpaid_ride(scenario):
    ride = await scenario.create_completed_ride()

    assert (await ride.driver.fetch_json("/driver/earnings/today"))["amount"] == 0


async def test_today_restarts_at_local_midnight(scenario):
    ride = await scenario.create_paid_ride()

    await scenario.advance_clock(14 * 3600)

    assert (await ride.driver.fetch_json("/driver/earnings/today"))["tripCount"] == 0


async def fetch_week_totals(driver):
    week = await driver.fetch_json("/driver/earnings")
    return {name: week[name] for name in ("feesCredited", "feesCollected", "balance")}


async def test_carried_fee_goes_to_driver_who_lost_ride(scenario):
    lost_ride = await scenario.create_ride_with_fee()

    await scenario.create_paid_ride(passenger=lost_ride.passenger)

    totals = await fetch_week_totals(lost_ride.driver)
    assert totals == {"feesCredited": 30, "feesCollected": 0, "balance": 30}


async def test_collecting_driver_owes_carried_fee(scenario):
    lost_ride = await scenario.create_ride_with_fee()

    ride = await scenario.create_paid_ride(passenger=lost_ride.passenger)

    totals = await fetch_week_totals(ride.driver)
    assert totals == {"feesCredited": 0, "feesCollected": 30, "balance": -30}


async def test_fee_is_not_credited_before_money_arrives(scenario):
    lost_ride = await scenario.create_ride_with_fee()

    await scenario.create_completed_ride(passenger=lost_ride.passenger)

    assert (await fetch_week_totals(lost_ride.driver))["feesCredited"] == 0


async def test_last_week_lists_trip_on_its_day(scenario):
    ride = await scenario.create_paid_ride()
    await scenario.advance_clock(7 * 24 * 3600)

    week = await ride.driver.fetch_json("/driver/earnings?weeksAgo=1")

    assert [day["tripCount"] for day in week["days"]] == [1, 0, 0, 0, 0, 0, 0]


async def test_day_entries_show_areas(scenario):
    ride = await scenario.create_paid_ride()

    [entry] = (await ride.driver.fetch_json("/driver/earnings/entries?day=2027-01-11"))["items"]

    assert (entry["kind"], entry["pickupArea"]) == ("cash_fare", "Indiranagar")


async def test_operations_sees_same_week(scenario, operator):
    ride = await scenario.create_paid_ride()

    week = await operator.fetch_json(f"/ops/drivers/{ride.driver.id}/earnings")

    assert week == await ride.driver.fetch_json("/driver/earnings")


async def test_month_counts_paid_ride(scenario):
    ride = await scenario.create_paid_ride()

    month = await ride.driver.fetch_json("/driver/earnings/month")

    assert (month["tripCount"], month["amount"]) == (1, 80)


async def test_earlier_month_covers_calendar_month(scenario):
    driver = await scenario.create_driver()

    days = (await driver.fetch_json("/driver/earnings/month?monthsAgo=13"))["days"]

    assert (days[0]["day"], days[-1]["day"]) == ("2025-12-01", "2025-12-31")
