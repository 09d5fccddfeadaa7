from tests.support.actor import assert_success, read_json
from tests.support.bank import report_result, start_checkout

PROPOSED_RULE = {"base": 50, "perKm": 120, "perMin": 1, "minimum": 80, "cancelFee": 30}


async def create_upi_paid_ride(scenario, client):
    ride = await scenario.create_completed_ride(paymentMethod="digital")
    assert_success(await report_result(client, await start_checkout(ride), providerRef="UTR401"))
    return ride


async def test_operator_sees_bank_reference(scenario, client, operator):
    ride = await create_upi_paid_ride(scenario, client)

    assert (await operator.fetch_json(ride.path))["bankReference"] == "UTR401"


async def test_driver_does_not_see_bank_reference(scenario, client):
    ride = await create_upi_paid_ride(scenario, client)

    assert "bankReference" not in await ride.driver.fetch_json(ride.path)


async def test_fare_preview_prices_sample_under_both_rules(operator):
    response = await operator.post("/ops/fare-rules/mini/preview", PROPOSED_RULE)

    assert read_json(response) == {
        "distanceM": 5000,
        "durationS": 900,
        "currentFare": 125,
        "proposedFare": 665,
    }


async def test_fare_preview_saves_nothing(operator):
    assert_success(await operator.post("/ops/fare-rules/mini/preview", PROPOSED_RULE))

    assert (await operator.fetch_json("/ops/fare-rules"))[1]["perKm"] == 12
