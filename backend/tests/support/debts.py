"""Steps and reads for fees and refunds. A trip that ends at once costs the minimum fare, ₹80."""

from tests.support.actor import assert_success, read_json


async def report_non_payment(ride):
    """The driver also goes offline, so that the next ride gets a new driver."""
    assert_success(await ride.driver.post(f"{ride.path}/non-payment"))
    assert_success(await ride.driver.put("/driver/availability", {"online": False}))


async def create_unpaid_ride(scenario, passenger):
    ride = await scenario.create_completed_ride(passenger=passenger)
    await report_non_payment(ride)
    return ride


async def fetch_fee_path(ride):
    return f"/fees/{(await ride.fetch_fee())['id']}"


async def waive_fee(operator, ride):
    assert_success(await operator.post(f"/ops{await fetch_fee_path(ride)}/waiver"))


async def dispute_fee(ride):
    path = f"{await fetch_fee_path(ride)}/dispute"
    return read_json(await ride.passenger.post(path, {"text": "Wrong gate."}))


async def start_fee_checkout(ride):
    return read_json(await ride.passenger.post(f"{await fetch_fee_path(ride)}/payment"))


async def record_payment(operator, ride, reference="RECEIPT12"):
    path = f"/ops{await fetch_fee_path(ride)}/payment"
    return await operator.post(path, {"reference": reference})


async def list_due_refunds(operator):
    refunds = (await operator.fetch_json("/ops/refunds"))["items"]
    return [(refund["reason"], refund["amount"], refund["providerRef"]) for refund in refunds]


async def send_refund(operator):
    [refund] = (await operator.fetch_json("/ops/refunds"))["items"]
    path = f"/ops/refunds/{refund['id']}/completion"
    assert_success(await operator.post(path, {"bankReference": "UTR900"}))


async def list_notice_values(actor, kind, field="amount"):
    notices = (await actor.fetch_json("/notices"))["items"]
    return [notice[field] for notice in notices if notice["kind"] == kind]
