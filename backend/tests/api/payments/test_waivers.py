import pytest

from tests.support.actor import assert_success
from tests.support.bank import fetch_payment_state, report_result, start_checkout
from tests.support.debts import (
    create_unpaid_ride,
    dispute_fee,
    fetch_fee_path,
    list_due_refunds,
    list_notice_values,
    report_non_payment,
    send_refund,
    start_fee_checkout,
    waive_fee,
)


@pytest.fixture
async def lost_ride(scenario, passenger):
    return await scenario.create_ride_with_fee(passenger=passenger)


@pytest.fixture
async def carrying_ride(scenario, passenger, lost_ride):
    return await scenario.create_completed_ride(passenger=passenger, paymentMethod="digital")


@pytest.fixture
async def credited_ride(client, lost_ride):
    assert_success(await report_result(client, await start_fee_checkout(lost_ride)))
    return lost_ride


async def fetch_credit(ride):
    return (await ride.driver.fetch_json(ride.path))["cancellationCredit"]


async def test_waiver_lowers_total_under_collection(operator, lost_ride, carrying_ride):
    await waive_fee(operator, lost_ride)

    view = await carrying_ride.fetch_view()
    assert (view["carriedFee"], view["totalAmount"], view["payment"]["amount"]) == (0, 80, 80)


async def test_waiver_lowers_unpaid_ride_fee(operator, lost_ride, carrying_ride):
    await report_non_payment(carrying_ride)

    await waive_fee(operator, lost_ride)

    assert (await carrying_ride.fetch_fee())["amount"] == 80


async def test_waiver_lowers_nested_total(scenario, operator, passenger, lost_ride):
    await create_unpaid_ride(scenario, passenger)
    ride = await scenario.create_completed_ride(passenger=passenger)

    await waive_fee(operator, lost_ride)

    assert (await ride.fetch_view())["totalAmount"] == 160


async def test_checkout_after_waiver_has_lower_amount(operator, lost_ride, carrying_ride):
    await start_checkout(carrying_ride)

    await waive_fee(operator, lost_ride)

    assert (await start_checkout(carrying_ride))["amount"] == 80


async def test_checkout_for_old_total_refunds_excess(client, operator, lost_ride, carrying_ride):
    payment = await start_checkout(carrying_ride)
    await waive_fee(operator, lost_ride)

    assert_success(await report_result(client, payment))

    assert await fetch_payment_state(carrying_ride) == ("digital", "paid")
    assert await list_due_refunds(operator) == [("wrong_amount", 30, "BANK4711")]


async def test_waiving_unpaid_total_waives_included_fee(operator, lost_ride, carrying_ride):
    await report_non_payment(carrying_ride)

    await waive_fee(operator, carrying_ride)

    assert await fetch_credit(lost_ride) == {"amount": 30, "status": "waived"}


async def test_waiving_unpaid_fee_notifies_driver(operator, lost_ride):
    await waive_fee(operator, lost_ride)

    assert await list_notice_values(lost_ride.driver, "fee_dropped") == [30]


async def test_waiving_credited_fee_notifies_driver(operator, credited_ride):
    await waive_fee(operator, credited_ride)

    assert await list_notice_values(credited_ride.driver, "credit_reversed") == [30]


async def test_credit_is_pending_until_total_is_paid(lost_ride, carrying_ride):
    assert await fetch_credit(lost_ride) == {"amount": 30, "status": "pending"}


async def test_paid_fee_shows_as_credited(credited_ride):
    assert await fetch_credit(credited_ride) == {"amount": 30, "status": "credited"}


async def test_refund_of_carried_fee_names_payment(client, operator, lost_ride, carrying_ride):
    assert_success(await report_result(client, await start_checkout(carrying_ride)))

    await waive_fee(operator, lost_ride)

    assert await list_due_refunds(operator) == [("waived_fee", 30, "BANK4711")]


async def test_full_refund_marks_payment_refunded(operator, credited_ride):
    await waive_fee(operator, credited_ride)

    await send_refund(operator)

    assert await fetch_payment_state(credited_ride) == ("digital", "refunded")


async def test_partial_refund_leaves_payment_paid(client, operator, lost_ride, carrying_ride):
    assert_success(await report_result(client, await start_checkout(carrying_ride)))
    await waive_fee(operator, lost_ride)

    await send_refund(operator)

    assert await fetch_payment_state(carrying_ride) == ("digital", "paid")


async def test_quote_omits_disputed_fee(scenario, passenger, lost_ride):
    await dispute_fee(lost_ride)

    assert (await scenario.create_quote(passenger))["carriedFee"] == 0


async def test_dispute_lowers_total_under_collection(lost_ride, carrying_ride):
    fee = await dispute_fee(lost_ride)

    assert (fee["status"], fee["isHeld"]) == ("open", True)
    assert (await carrying_ride.fetch_view())["totalAmount"] == 80


async def test_quote_carries_upheld_fee(scenario, operator, passenger, lost_ride):
    await dispute_fee(lost_ride)

    assert_success(await operator.post(f"/ops{await fetch_fee_path(lost_ride)}/upholding"))

    assert (await scenario.create_quote(passenger))["carriedFee"] == 30


async def test_closing_ticket_upholds_fee(operator, passenger, lost_ride):
    fee = await dispute_fee(lost_ride)

    assert_success(await operator.post(f"/tickets/{fee['disputeTicketId']}/closure"))

    assert await list_notice_values(passenger, "fee_upheld") == [30]


async def test_waiver_ends_hold(operator, lost_ride):
    await dispute_fee(lost_ride)

    await waive_fee(operator, lost_ride)

    assert (await lost_ride.fetch_fee())["isHeld"] is False
