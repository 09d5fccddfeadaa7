import asyncio

import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.bank import report_result
from tests.support.scenario import build_booking


@pytest.fixture
async def lost_ride(scenario, passenger):
    return await scenario.create_ride_with_fee(passenger=passenger)


@pytest.fixture
async def fee_path(lost_ride):
    return f"/fees/{(await lost_ride.fetch_fee())['id']}"


async def test_quote_carries_open_fee(scenario, passenger, lost_ride):
    assert (await scenario.create_quote(passenger))["carriedFee"] == 30


async def test_completion_settles_carried_fee(scenario, passenger, lost_ride):
    ride = await scenario.create_completed_ride(passenger=passenger)

    fee = await lost_ride.fetch_fee()

    assert (fee["status"], fee["settledOnRideId"]) == ("settled", ride.id)


async def test_booking_twice_attaches_fee_once(scenario, passenger, lost_ride):
    booking = build_booking(await scenario.create_quote(passenger))

    responses = await asyncio.gather(*(passenger.post("/rides", booking) for _ in range(2)))

    assert [read_json(response)["carriedFee"] for response in responses] == [30, 30]


async def test_fee_charged_after_quote_is_not_carried(scenario, passenger):
    quote = await scenario.create_quote(passenger)
    await scenario.create_ride_with_fee(passenger=passenger)

    assert read_json(await passenger.post("/rides", build_booking(quote)))["carriedFee"] == 0


async def test_failed_search_releases_fee(scenario, passenger, lost_ride):
    await scenario.book_ride(passenger)

    await scenario.advance_clock(120)

    assert (await lost_ride.fetch_fee())["reservedByRideId"] is None


async def test_reserved_fee_cannot_be_paid_directly(scenario, passenger, fee_path):
    await scenario.book_ride(passenger)

    assert get_error(await passenger.post(f"{fee_path}/payment")) == (409, "fee_reserved")


async def test_direct_payment_settles_fee(client, passenger, lost_ride, fee_path):
    assert_success(
        await report_result(client, read_json(await passenger.post(f"{fee_path}/payment")))
    )

    assert (await lost_ride.fetch_fee())["status"] == "settled"


async def test_direct_payment_arriving_after_booking_lowers_total(scenario, passenger, fee_path):
    payment = read_json(await passenger.post(f"{fee_path}/payment"))
    ride = await scenario.book_ride(passenger)

    assert_success(await report_result(scenario.client, payment))

    assert (await ride.fetch_view())["carriedFee"] == 0


async def test_waiving_reserved_fee_lowers_total(scenario, operator, passenger, fee_path):
    ride = await scenario.book_ride(passenger)

    assert_success(await operator.post(f"/ops{fee_path}/waiver"))

    assert (await ride.fetch_view())["carriedFee"] == 0


async def test_waiving_paid_fee_moves_credit_to_refund(scenario, operator, lost_ride, fee_path):
    await scenario.create_paid_ride(passenger=lost_ride.passenger)

    assert_success(await operator.post(f"/ops{fee_path}/waiver"))

    [refund] = (await operator.fetch_json("/ops/refunds"))["items"]
    assert refund["amount"] == 30
    assert (await lost_ride.driver.fetch_json("/driver/earnings"))["feesCredited"] == 0


async def test_dispute_opens_payment_ticket(passenger, fee_path):
    fee = read_json(await passenger.post(f"{fee_path}/dispute", {"text": "She never came"}))

    ticket = await passenger.fetch_json(f"/tickets/{fee['disputeTicketId']}")

    assert ticket["category"] == "payment"


async def test_dispute_leaves_fee_open(passenger, fee_path):
    fee = read_json(await passenger.post(f"{fee_path}/dispute", {"text": "She never came"}))

    assert fee["status"] == "open"


async def test_dispute_waives_fee_based_on_distant_arrival(scenario):
    ride = await scenario.create_arriving_ride(driver=await scenario.create_online_driver(2000))
    assert_success(await ride.driver.post(f"{ride.path}/arrive", {"distantArrivalConfirmed": True}))
    assert_success(await ride.driver.post(f"{ride.path}/cancel", {"reason": "no_woman_traveller"}))

    fee_id = (await ride.fetch_fee())["id"]
    assert_success(await ride.passenger.post(f"/fees/{fee_id}/dispute", {"text": "She never came"}))

    view = await ride.fetch_view()
    assert (view["distantArrivalM"], view["fee"]["status"]) == (2000, "waived")
