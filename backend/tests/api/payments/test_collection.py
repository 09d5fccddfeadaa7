import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.bank import fetch_payment_state, report_result, start_checkout, switch_method
from tests.support.debts import list_due_refunds, list_notice_values, send_refund


@pytest.fixture
async def ride(scenario):
    return await scenario.create_completed_ride(paymentMethod="digital")


@pytest.fixture
async def payment(ride):
    return await start_checkout(ride)


@pytest.fixture
async def twice_paid_ride(client, ride, payment):
    assert_success(await ride.driver.post(f"{ride.path}/cash-confirmation"))
    assert_success(await report_result(client, payment))
    return ride


async def test_driver_records_cash_on_digital_ride(ride, payment):
    view = read_json(await ride.driver.post(f"{ride.path}/cash-confirmation"))

    assert view["paymentMethod"] == "cash"
    assert await fetch_payment_state(ride) == ("cash", "paid")


async def test_cash_is_refused_once_paid_digitally(client, ride, payment):
    assert_success(await report_result(client, payment))

    response = await ride.driver.post(f"{ride.path}/cash-confirmation")

    assert get_error(response) == (409, "collection_closed")


async def test_repeated_failure_notifies_passenger_once(client, ride, payment):
    assert_success(await report_result(client, payment, "failed"))
    assert_success(await report_result(client, payment, "failed"))

    assert await list_notice_values(ride.passenger, "payment_failed") == [80]


async def test_checkout_timeout_notifies_passenger(scenario, ride, payment):
    await scenario.advance_clock(300)

    assert await list_notice_values(ride.passenger, "payment_failed", "rideId") == [ride.id]


async def test_switch_to_cash_is_not_paid_by_timeout(scenario, ride):
    await scenario.advance_clock(29 * 60)
    await switch_method(ride, "cash")

    await scenario.advance_clock(1800)

    assert (await ride.fetch_fee())["kind"] == "unpaid_ride"


async def test_cash_ride_switched_to_digital_is_not_paid_by_timeout(scenario):
    ride = await scenario.create_completed_ride()
    await switch_method(ride, "digital")

    await scenario.advance_clock(1800)

    assert (await ride.fetch_fee())["kind"] == "unpaid_ride"


async def test_second_transfer_is_listed_for_refund_once(client, operator, payment):
    assert_success(await report_result(client, payment))

    assert_success(await report_result(client, payment, providerRef="BANK4712"))
    assert_success(await report_result(client, payment, providerRef="BANK4712"))

    assert await list_due_refunds(operator) == [("duplicate_payment", 80, "BANK4712")]


async def test_wrong_amount_is_listed_for_refund_once(client, operator, payment):
    assert_success(await report_result(client, payment, amount=8))
    assert_success(await report_result(client, payment, amount=8))

    assert await list_due_refunds(operator) == [("wrong_amount", 8, "BANK4711")]


async def test_wrong_amount_fails_checkout(client, ride, payment):
    assert_success(await report_result(client, payment, amount=8))

    assert await fetch_payment_state(ride) == ("digital", "failed")


async def test_due_refund_notifies_passenger(twice_paid_ride):
    assert await list_notice_values(twice_paid_ride.passenger, "refund_due") == [80]


async def test_sent_refund_notifies_passenger_of_reference(operator, twice_paid_ride):
    await send_refund(operator)

    passenger = twice_paid_ride.passenger
    assert await list_notice_values(passenger, "refund_sent", "reason") == ["UTR900"]


async def test_receipt_lists_sent_refund(operator, twice_paid_ride):
    await send_refund(operator)

    [refund] = (await twice_paid_ride.fetch_view())["refunds"]
    assert (refund["amount"], refund["bankReference"]) == (80, "UTR900")


async def test_erasure_clears_refund_references(scenario, operator, twice_paid_ride):
    await send_refund(operator)
    assert_success(await twice_paid_ride.passenger.delete("/me"))

    await scenario.advance_clock(30 * 24 * 3600)

    new_operator = await scenario.create_operator()
    [refund] = (await new_operator.fetch_json("/ops/refunds?status=refunded"))["items"]
    assert (refund["providerRef"], refund["bankReference"]) == (None, None)


async def test_driver_sees_no_refund(twice_paid_ride):
    assert (await twice_paid_ride.driver.fetch_json(twice_paid_ride.path))["refunds"] == []


async def test_refund_of_second_transfer_leaves_ride_paid(client, operator, ride, payment):
    assert_success(await report_result(client, payment))
    assert_success(await report_result(client, payment, providerRef="BANK4712"))

    await send_refund(operator)

    assert await fetch_payment_state(ride) == ("digital", "paid")
