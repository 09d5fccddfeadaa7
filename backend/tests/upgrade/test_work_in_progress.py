"""The trip, checkout and SOS that were under way at the upgrade can be finished."""

from tests.support.actor import assert_success, read_json
from tests.support.bank import report_result

TRIP_PATH = "/rides/934c4393-5985-4e50-be6c-c54410c17ee1"
SOS_PATH = "/ops/incidents/62d90c64-bfbc-405a-ab68-17803659259a"
CHECKOUT_RIDE_PATH = "/rides/2b66b21a-9839-4bbc-bd90-29d09513028d"
CHECKOUT = {"id": "ae28f1b5-ed3f-473b-9204-e4fab4d63656", "amount": 123}


async def complete_trip_for_cash(upgraded):
    driver = await upgraded.sign_in("Driver Trip")
    assert_success(await driver.post(f"{TRIP_PATH}/complete"))
    assert_success(await driver.post(f"{TRIP_PATH}/cash-confirmation"))
    return driver


async def resolve_sos(upgraded):
    operator = await upgraded.sign_in("Night Desk")
    assert_success(await operator.post(f"{SOS_PATH}/ownership"))
    return read_json(await operator.post(f"{SOS_PATH}/resolution"))


async def test_trip_is_paid_in_cash(upgraded):
    await complete_trip_for_cash(upgraded)

    ride = await (await upgraded.sign_in("Passenger Trip")).fetch_json(TRIP_PATH)
    assert (ride["payment"]["status"], ride["payment"]["amount"]) == ("paid", 80)


async def test_trip_is_added_to_earnings(upgraded):
    driver = await complete_trip_for_cash(upgraded)

    week = await driver.fetch_json("/driver/earnings")
    assert (week["tripCount"], week["cashAmount"]) == (1, 80)


async def test_callback_marks_checkout_paid(upgraded):
    assert_success(await report_result(upgraded.client, CHECKOUT))

    ride = await (await upgraded.sign_in("Passenger Checkout")).fetch_json(CHECKOUT_RIDE_PATH)
    assert (ride["payment"]["status"], ride["payment"]["amount"]) == ("paid", 123)


async def test_operator_resolves_sos(upgraded):
    assert (await resolve_sos(upgraded))["status"] == "resolved"


async def test_resolution_closes_passenger_sos(upgraded):
    await resolve_sos(upgraded)

    assert (await (await upgraded.sign_in("Passenger Trip")).fetch_json("/safety"))["sos"] is None
