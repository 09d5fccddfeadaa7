import pytest

from tests.support.actor import assert_success, get_error
from tests.support.balances import create_upi_ride, fetch_balance, reduce_fare
from tests.support.bank import report_result, start_checkout
from tests.support.debts import (
    create_unpaid_ride,
    list_due_refunds,
    list_notice_values,
    record_payment,
    waive_fee,
)


@pytest.fixture
async def reduced_ride(scenario, operator):
    """Paid ₹80 in cash, then lowered to ₹50."""
    ride = await scenario.create_paid_ride()
    assert_success(await reduce_fare(operator, ride, 50))
    return ride


async def test_cash_fare_is_refunded_by_operator(operator, reduced_ride):
    assert await list_due_refunds(operator) == [("fare_reduction", 30, None)]


async def test_driver_owes_reduction_of_cash_fare(reduced_ride):
    assert await fetch_balance(reduced_ride.driver) == -30


async def test_passenger_is_told_reason(reduced_ride):
    reasons = await list_notice_values(reduced_ride.passenger, "fare_reduced", "reason")

    assert reasons == ["Longer route."]


async def test_driver_is_told_difference(reduced_ride):
    assert await list_notice_values(reduced_ride.driver, "fare_reduced") == [30]


async def test_retry_changes_nothing(operator, reduced_ride):
    assert_success(await reduce_fare(operator, reduced_ride, 50))

    assert await list_notice_values(reduced_ride.passenger, "refund_due") == [30]


async def test_receipt_has_one_line_for_two_reductions(operator, reduced_ride):
    assert_success(await reduce_fare(operator, reduced_ride, 40))

    view = await reduced_ride.fetch_view()

    amounts = [line["amount"] for line in view["fareLines"] if line["kind"] == "operator_reduction"]
    assert (view["finalFare"], amounts) == (40, [-40])


@pytest.mark.parametrize("fare", [51, 0])
async def test_fare_out_of_range_is_rejected(operator, reduced_ride, fare):
    assert get_error(await reduce_fare(operator, reduced_ride, fare)) == (422, "invalid_input")


async def test_erasure_of_passenger_clears_reason_in_driver_notice(scenario, reduced_ride):
    assert_success(await reduced_ride.passenger.delete("/me"))
    await scenario.advance_clock(20 * 86_400)
    assert_success(await reduced_ride.driver.get("/me"))

    await scenario.advance_clock(11 * 86_400)

    assert await list_notice_values(reduced_ride.driver, "fare_reduced", "reason") == [None]


async def test_upi_refund_names_transfer(scenario, operator):
    assert_success(await reduce_fare(operator, await create_upi_ride(scenario), 50))

    assert await list_due_refunds(operator) == [("fare_reduction", 30, "BANK4711")]


async def test_ride_under_collection_is_repriced(scenario, operator):
    ride = await scenario.create_completed_ride()

    assert_success(await reduce_fare(operator, ride, 50))

    assert (await ride.fetch_view())["payment"]["amount"] == 50


async def test_earlier_checkout_refunds_excess(scenario, operator):
    ride = await scenario.create_completed_ride(paymentMethod="digital")
    checkout = await start_checkout(ride)
    assert_success(await reduce_fare(operator, ride, 50))

    assert_success(await report_result(scenario.client, checkout))

    assert await list_due_refunds(operator) == [("wrong_amount", 30, "BANK4711")]


async def test_unpaid_fare_lowers_total_that_carries_it(scenario, operator, passenger):
    unpaid_ride = await create_unpaid_ride(scenario, passenger)
    next_ride = await scenario.create_completed_ride(passenger=passenger)

    assert_success(await reduce_fare(operator, unpaid_ride, 50))

    assert (await next_ride.fetch_view())["totalAmount"] == 130


async def test_waiver_after_reduction_refunds_only_remainder(scenario, operator, passenger):
    ride = await create_unpaid_ride(scenario, passenger)
    assert_success(await record_payment(operator, ride))
    assert_success(await reduce_fare(operator, ride, 50))

    await waive_fee(operator, ride)

    assert sorted(await list_notice_values(passenger, "refund_due")) == [30, 50]


async def test_waived_fare_cannot_be_reduced(scenario, operator, passenger):
    ride = await create_unpaid_ride(scenario, passenger)
    await waive_fee(operator, ride)

    assert get_error(await reduce_fare(operator, ride, 50)) == (409, "wrong_state")


async def test_active_ride_cannot_be_reduced(scenario, operator):
    ride = await scenario.create_started_ride()

    assert get_error(await reduce_fare(operator, ride, 50)) == (409, "wrong_state")
