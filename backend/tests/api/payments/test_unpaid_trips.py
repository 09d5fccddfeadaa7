import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.bank import report_result
from tests.support.debts import (
    create_unpaid_ride,
    dispute_fee,
    list_notice_values,
    record_payment,
    start_fee_checkout,
    waive_fee,
)
from tests.support.scenario import build_booking


@pytest.fixture
async def first_ride(scenario, passenger):
    return await create_unpaid_ride(scenario, passenger)


@pytest.fixture
async def second_ride(scenario, passenger, first_ride):
    return await create_unpaid_ride(scenario, passenger)


async def request_booking(scenario, passenger):
    return await passenger.post("/rides", build_booking(await scenario.create_quote(passenger)))


async def cancel_after_three_km(scenario, passenger):
    ride = await scenario.create_started_ride(passenger=passenger)
    await scenario.drive_north(ride, step_m=100, step_count=31)
    assert_success(await passenger.post(f"{ride.path}/cancel", {"acceptedFee": 1000}))
    assert_success(await passenger.post(f"{ride.path}/safety-checks/okay"))
    assert_success(await ride.driver.put("/driver/availability", {"online": False}))


async def test_two_unpaid_rides_refuse_booking(scenario, passenger, second_ride):
    response = await request_booking(scenario, passenger)

    assert get_error(response) == (409, "unpaid_trips")
    assert response.json()["details"] == {"amount": 160, "count": 2}


async def test_two_cancelled_trips_refuse_booking(scenario, passenger):
    await cancel_after_three_km(scenario, passenger)
    await cancel_after_three_km(scenario, passenger)

    assert get_error(await request_booking(scenario, passenger)) == (409, "unpaid_trips")


async def test_quote_states_amount_that_refuses_booking(scenario, passenger, second_ride):
    assert (await scenario.create_quote(passenger))["unpaidTripsAmount"] == 160


async def test_digital_ride_under_collection_counts(scenario, passenger, first_ride):
    await scenario.create_completed_ride(passenger=passenger, paymentMethod="digital")

    assert get_error(await request_booking(scenario, passenger)) == (409, "unpaid_trips")


async def test_cash_ride_under_collection_does_not_count(scenario, passenger, first_ride):
    await scenario.create_completed_ride(passenger=passenger)

    assert (await request_booking(scenario, passenger)).status_code == 200


async def test_disputed_trip_counts(scenario, passenger, second_ride):
    await dispute_fee(second_ride)

    assert get_error(await request_booking(scenario, passenger)) == (409, "unpaid_trips")


async def test_recorded_payment_allows_booking(scenario, operator, passenger, second_ride):
    assert_success(await record_payment(operator, second_ride))

    assert read_json(await request_booking(scenario, passenger))["carriedFee"] == 0


async def test_repeated_recording_notifies_passenger_once(operator, passenger, first_ride):
    assert_success(await record_payment(operator, first_ride))
    assert_success(await record_payment(operator, first_ride))

    assert await list_notice_values(passenger, "payment_recorded") == [80]


async def test_recording_is_refused_for_paid_fee(client, operator, first_ride):
    assert_success(await report_result(client, await start_fee_checkout(first_ride)))

    assert get_error(await record_payment(operator, first_ride)) == (409, "wrong_state")


async def test_late_fare_counts_as_trip(operator, first_ride):
    assert_success(await record_payment(operator, first_ride))

    week = await first_ride.driver.fetch_json("/driver/earnings")
    assert (week["tripCount"], week["digitalAmount"], week["feesCredited"]) == (1, 80, 0)


async def test_reversed_late_fare_adds_no_trip(operator, first_ride):
    assert_success(await record_payment(operator, first_ride))

    await waive_fee(operator, first_ride)

    week = await first_ride.driver.fetch_json("/driver/earnings")
    assert (week["tripCount"], week["amount"]) == (1, 0)


async def test_late_fare_notice_excludes_carried_fee(operator, second_ride):
    assert_success(await record_payment(operator, second_ride))

    assert await list_notice_values(second_ride.driver, "fare_credited") == [80]


async def test_driver_sees_carried_fare_as_open_until_paid(first_ride, second_ride):
    assert (await first_ride.driver.fetch_json(first_ride.path))["fee"]["status"] == "open"
