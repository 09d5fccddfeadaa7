from dataclasses import replace

import pytest

from tests.support.actor import assert_success, get_error, read_json, send_concurrently
from tests.support.bank import fetch_payment_state, report_result, start_checkout, switch_method
from tests.support.scenario import build_booking


@pytest.fixture
async def ride(scenario):
    return await scenario.create_completed_ride(paymentMethod="digital")


@pytest.fixture
async def payment(ride):
    return await start_checkout(ride)


async def pay_cash_instead(ride):
    await switch_method(ride, "cash")
    assert_success(await ride.driver.post(f"{ride.path}/cash-confirmation"))


async def test_checkout_returns_upi_link(payment):
    reference = payment["id"].replace("-", "")

    assert payment["checkoutUrl"] == (
        f"upi://pay?pa=vahini@bank&pn=Vahini%20Rides&am={payment['amount']:.2f}&cu=INR&tr={reference}"
    )


async def test_checkout_retry_returns_same_payment(ride, payment):
    assert await start_checkout(ride) == payment


async def test_checkout_refuses_ride_of_other_passenger(passenger, ride):
    assert (await passenger.post("/payments", {"rideId": ride.id})).status_code == 404


async def test_service_without_gateway_refuses_digital(scenario, context, passenger, monkeypatch):
    monkeypatch.setattr(context, "adapters", replace(context.adapters, payment_gateway=None))
    booking = build_booking(await scenario.create_quote(passenger), paymentMethod="digital")

    assert get_error(await passenger.post("/rides", booking)) == (422, "payment_method_unavailable")


async def test_success_publishes_event_to_driver(scenario, ride, payment):
    socket = await scenario.open_socket(ride.driver)

    assert_success(await report_result(scenario.client, payment))

    await socket.receive_event("ride.update")
    assert (await ride.driver.fetch_json(ride.path))["payment"]["status"] == "paid"


@pytest.mark.parametrize(
    ("overrides", "expected_status"), [({"secret": "guess"}, 401), ({"amount": -1}, 422)]
)
async def test_wrong_callback_changes_nothing(client, ride, payment, overrides, expected_status):
    response = await report_result(client, payment, **overrides)

    assert response.status_code == expected_status
    assert await fetch_payment_state(ride) == ("digital", "pending")


async def test_repeated_callback_credits_once(client, ride, payment):
    await send_concurrently(report_result(client, payment) for _ in range(3))

    assert (await ride.driver.fetch_json("/driver/earnings"))["digitalAmount"] == payment["amount"]


async def test_failure_after_success_is_ignored(client, ride, payment):
    assert_success(await report_result(client, payment))

    assert_success(await report_result(client, payment, "failed"))

    assert await fetch_payment_state(ride) == ("digital", "paid")


async def test_failed_payment_can_be_retried(client, ride, payment):
    assert_success(await report_result(client, payment, "failed"))

    assert_success(await report_result(client, await start_checkout(ride)))

    assert await fetch_payment_state(ride) == ("digital", "paid")


async def test_failed_payment_can_switch_to_cash(client, ride, payment):
    assert_success(await report_result(client, payment, "failed"))

    await pay_cash_instead(ride)

    assert await fetch_payment_state(ride) == ("cash", "paid")


async def test_stalled_payment_fails_after_five_minutes(scenario, ride, payment):
    await scenario.advance_clock(300)

    assert await fetch_payment_state(ride) == ("digital", "failed")


async def test_late_success_settles_open_debt(scenario, ride, payment):
    await scenario.advance_clock(300)
    await start_checkout(ride)

    assert_success(await report_result(scenario.client, payment))

    assert await fetch_payment_state(ride) == ("digital", "paid")


async def test_success_after_cash_is_listed_for_refund(client, operator, ride, payment):
    await pay_cash_instead(ride)

    assert_success(await report_result(client, payment))

    [refund] = (await operator.fetch_json("/ops/refunds"))["items"]
    assert (refund["amount"], refund["providerRef"]) == (payment["amount"], "BANK4711")
    assert await fetch_payment_state(ride) == ("cash", "paid")


async def test_completed_refund_leaves_list(client, operator, ride, payment):
    await pay_cash_instead(ride)
    assert_success(await report_result(client, payment))
    [refund] = (await operator.fetch_json("/ops/refunds"))["items"]

    assert_success(await operator.post(f"/ops/refunds/{refund['id']}/completion"))

    assert (await operator.fetch_json("/ops/refunds"))["items"] == []


async def test_non_payment_turns_total_into_fee(ride, payment):
    assert_success(await ride.driver.post(f"{ride.path}/non-payment"))

    fee = await ride.fetch_fee()

    assert (fee["kind"], fee["amount"]) == ("unpaid_ride", payment["amount"])


async def test_non_payment_shows_driver_the_open_fee(ride):
    view = read_json(await ride.driver.post(f"{ride.path}/non-payment"))

    assert (view["fee"]["kind"], view["fee"]["status"]) == ("unpaid_ride", "open")


async def test_non_payment_frees_driver(scenario, ride):
    assert_success(await ride.driver.post(f"{ride.path}/non-payment"))

    next_ride = await scenario.book_ride()

    assert (await ride.driver.fetch_json("/driver/offer"))["rideId"] == next_ride.id


async def test_late_success_settles_unpaid_ride_fee(client, ride, payment):
    assert_success(await ride.driver.post(f"{ride.path}/non-payment"))

    assert_success(await report_result(client, payment))

    assert (await ride.fetch_fee())["status"] == "settled"


@pytest.mark.parametrize(("method", "expected_status"), [("cash", "paid"), ("digital", "failed")])
async def test_collection_ends_after_thirty_minutes(scenario, method, expected_status):
    ride = await scenario.create_completed_ride(paymentMethod=method)

    await scenario.advance_clock(1800)

    assert await fetch_payment_state(ride) == (method, expected_status)
