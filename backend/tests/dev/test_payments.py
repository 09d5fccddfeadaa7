from urllib.parse import urlparse

import pytest

from tests.support.actor import assert_success, read_json


@pytest.fixture
async def ride(dev_scenario):
    return await dev_scenario.create_completed_ride(paymentMethod="digital")


async def start_checkout(ride):
    payment = read_json(await ride.passenger.post("/payments", {"rideId": ride.id}))
    return urlparse(payment["checkoutUrl"]).path


async def fetch_payment_status(ride):
    return (await ride.fetch_view())["payment"]["status"]


async def test_checkout_page_offers_both_results(dev_client, ride):
    page = (await dev_client.get(await start_checkout(ride))).text

    assert '/succeed">Succeed' in page
    assert '/fail">Fail' in page


@pytest.mark.parametrize(("result", "expected_status"), [("succeed", "paid"), ("fail", "failed")])
async def test_payer_chooses_result(dev_client, ride, result, expected_status):
    assert_success(await dev_client.post(f"{await start_checkout(ride)}/{result}"))

    assert await fetch_payment_status(ride) == expected_status


async def test_retry_is_independent_of_earlier_result(dev_client, ride):
    assert_success(await dev_client.post(f"{await start_checkout(ride)}/fail"))

    assert_success(await dev_client.post(f"{await start_checkout(ride)}/succeed"))

    assert await fetch_payment_status(ride) == "paid"


async def test_outcome_ends_stalled_checkout(dev_client, ride):
    await start_checkout(ride)

    assert_success(await dev_client.put("/dev/payment-outcome", json={"outcome": "fail"}))

    assert await fetch_payment_status(ride) == "failed"
