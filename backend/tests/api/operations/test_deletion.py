import re
from uuid import uuid4

import pytest

from tests.support.actor import assert_success, read_json
from tests.support.bank import report_result
from tests.support.database import dump_tables, fetch_column, list_stored_files
from tests.support.documents import build_image, upload_photos
from tests.support.scenario import PICKUP
from vahini.models.payment import Payment

THIRTY_DAYS_S = 30 * 24 * 3600
REPORT = {"reason": "abuse", "text": "Zarina shouted"}


@pytest.fixture
async def used_ride(scenario, operator):
    """A paid ride whose two participants have stored personal data in every field."""
    passenger = await scenario.create_passenger(name="Zarina Quadri")
    driver = await scenario.create_online_driver(distance_m=100, name="Yamuna Xavier")
    assert_success(await scenario.client.post("/auth/otp/request", json={"phone": passenger.phone}))
    assert_success(
        await passenger.patch(
            "/me", {"emergencyContactName": "Wahida", "emergencyContactPhone": "+919876501234"}
        )
    )
    assert_success(
        await passenger.put(f"/me/saved-places/{uuid4()}", {"kind": "home", "place": PICKUP})
    )
    ride = await scenario.create_started_ride(passenger=passenger, driver=driver)
    assert_success(
        await passenger.post(
            f"{ride.path}/messages", {"text": "Yamuna, Zarina here, at Jasmine Lane"}
        )
    )
    incident = read_json(await passenger.post(f"{ride.path}/sos", {"position": PICKUP}))
    assert_success(
        await operator.post(
            f"/ops/incidents/{incident['id']}/resolution", {"text": "Called Zarina"}
        )
    )
    await scenario.complete_trip(ride)
    assert_success(await driver.post(f"{ride.path}/cash-confirmation"))
    assert_success(
        await passenger.put(f"{ride.path}/rating", {"stars": 4, "comment": "Zarina and Yamuna"})
    )
    ticket = read_json(await passenger.post("/tickets", {"category": "trip", "text": "Jasmine"}))
    assert_success(
        await operator.post(f"/tickets/{ticket['id']}/messages", {"text": "Dear Zarina"})
    )
    report = read_json(await driver.post(f"{ride.path}/reports", REPORT))
    assert_success(
        await operator.put(f"/ops/reports/{report['id']}/status", {"status": "dismissed"})
    )
    assert_success(
        await operator.post(f"/ops/users/{passenger.id}/suspension", {"reason": "Zarina shouted"})
    )
    return ride


async def test_deletion_revokes_token(passenger):
    assert_success(await passenger.delete("/me"))

    assert (await passenger.get("/me")).status_code == 401


async def test_deletion_closes_socket(scenario, passenger):
    socket = await scenario.open_socket(passenger)

    assert_success(await passenger.delete("/me"))

    assert await socket.wait_for_close_code() == 4401


@pytest.mark.parametrize("role", ["passenger", "driver"])
async def test_active_ride_blocks_deletion(scenario, role):
    ride = await scenario.create_arriving_ride()

    response = await getattr(ride, role).delete("/me")

    assert (response.status_code, response.json()["details"]) == (
        409,
        {"blockers": ["active_ride"]},
    )


async def test_unpaid_ride_blocks_deletion(scenario):
    ride = await scenario.create_completed_ride()

    assert await ride.passenger.fetch_json("/me/deletion-blockers") == {"blockers": ["unpaid_ride"]}


async def test_open_fee_blocks_deletion(scenario):
    ride = await scenario.create_ride_with_fee()

    assert await ride.passenger.fetch_json("/me/deletion-blockers") == {"blockers": ["open_fee"]}


async def test_erasure_removes_bank_reference(scenario, context):
    ride = await scenario.create_completed_ride(paymentMethod="digital")
    assert_success(await report_result(scenario.client, (await ride.fetch_view())["payment"]))
    assert_success(await ride.passenger.delete("/me"))

    await scenario.advance_clock(THIRTY_DAYS_S)

    assert await fetch_column(context, Payment.provider_ref) == [None]


async def test_number_can_register_again_with_empty_history(scenario):
    ride = await scenario.create_paid_ride()
    assert_success(await ride.passenger.delete("/me"))

    new_account = await scenario.sign_up("passenger", ride.passenger.phone)

    assert (await new_account.fetch_json("/rides"))["items"] == []


async def test_deleted_driver_is_anonymous_to_passenger(scenario):
    ride = await scenario.create_paid_ride()

    assert_success(await ride.driver.delete("/me"))

    driver = (await ride.fetch_view())["driver"]
    assert (driver["name"], driver["plate"], driver["photoUrl"]) == ("Former driver", "", None)


async def test_operations_keeps_access_until_day_thirty(scenario, operator, used_ride):
    assert_success(await used_ride.passenger.delete("/me"))

    await scenario.advance_clock(THIRTY_DAYS_S - 1)

    assert (await operator.fetch_json(used_ride.path))["pickup"]["label"] == "14 Jasmine Lane"


async def test_open_report_postpones_erasure(scenario, operator):
    ride = await scenario.create_paid_ride()
    assert_success(await ride.driver.post(f"{ride.path}/reports", REPORT))
    assert_success(await ride.passenger.delete("/me"))

    await scenario.advance_clock(THIRTY_DAYS_S)

    account = await operator.fetch_json(f"/ops/users/{ride.passenger.id}")
    assert account["phone"] == ride.passenger.phone


async def test_open_incident_postpones_erasure_but_not_deletion(scenario, operator):
    ride = await scenario.create_paid_ride()
    assert_success(await ride.passenger.post(f"{ride.path}/sos"))
    assert_success(await ride.driver.delete("/me"))

    await scenario.advance_clock(THIRTY_DAYS_S)

    assert (await operator.fetch_json(f"/ops/users/{ride.driver.id}"))["phone"] == ride.driver.phone


async def test_erasure_removes_personal_data_of_passenger(scenario, context, used_ride):
    traces = ["Zarina", "Wahida", "9876501234", "Jasmine", "Tamarind", "12.9719", "12.9352"]
    assert_success(await used_ride.passenger.delete("/me"))

    await scenario.advance_clock(THIRTY_DAYS_S)

    pattern = "|".join(map(re.escape, [*traces, used_ride.passenger.phone]))
    assert re.findall(pattern, await dump_tables(context)) == []


async def test_erasure_removes_personal_data_of_driver(scenario, context, used_ride):
    assert_success(await used_ride.driver.delete("/me"))

    await scenario.advance_clock(THIRTY_DAYS_S)

    pattern = "|".join(["Yamuna", "KA01TS", re.escape(used_ride.driver.phone)])
    assert re.findall(pattern, await dump_tables(context)) == []


async def test_erasure_deletes_current_and_replaced_documents(scenario, context):
    files_before = list_stored_files(context)
    driver = await scenario.create_driver()
    assert_success(await upload_photos(driver, {"selfie": build_image()}))
    assert_success(await driver.delete("/me"))

    await scenario.advance_clock(THIRTY_DAYS_S)

    assert list_stored_files(context) == files_before


async def test_driver_keeps_amount_of_erased_passengers_ride(scenario, used_ride):
    total_amount = (await used_ride.fetch_view())["totalAmount"]
    assert_success(await used_ride.passenger.delete("/me"))

    await scenario.advance_clock(THIRTY_DAYS_S)

    assert (await used_ride.driver.fetch_json(used_ride.path))["totalAmount"] == total_amount
