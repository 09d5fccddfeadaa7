import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.check_ins import go_online, sign_in_again, upload_selfie
from tests.support.safety import list_open_types


@pytest.fixture
async def driver(scenario):
    return await scenario.create_online_driver(is_selfie_waived=False)


async def test_driver_sign_in_ends_other_session(scenario, driver):
    await sign_in_again(scenario, driver)

    assert get_error(await driver.get("/me")) == (401, "signed_in_elsewhere")


async def test_replaced_socket_closes_with_reason(scenario, driver):
    socket = await scenario.open_socket(driver)

    await sign_in_again(scenario, driver)

    assert await socket.wait_for_close_code() == 4401
    assert socket.connection.close_reason == "signed_in_elsewhere"


async def test_passenger_keeps_other_session(scenario, passenger):
    await sign_in_again(scenario, passenger)

    assert (await passenger.get("/me")).status_code == 200


async def test_second_phone_requires_selfie(scenario, driver):
    new_phone = await sign_in_again(scenario, driver)

    assert get_error(await go_online(new_phone)) == (403, "selfie_required")


async def test_signing_out_first_does_not_carry_selfie_over(scenario, driver):
    assert_success(await upload_selfie(driver))
    assert_success(await driver.post("/auth/sign-out"))

    new_phone = await sign_in_again(scenario, driver)

    assert get_error(await go_online(new_phone)) == (403, "selfie_required")


async def test_only_sign_in_after_approval_needs_no_selfie(scenario, driver):
    assert_success(await driver.post("/auth/sign-out"))

    new_phone = await sign_in_again(scenario, driver)

    assert read_json(await go_online(new_phone))["online"] is True


async def test_sign_in_without_ride_opens_no_incident(scenario, operator, driver):
    await sign_in_again(scenario, driver)

    assert await list_open_types(operator) == []


async def test_sign_in_on_ride_alerts_operations(scenario, operator):
    ride = await scenario.create_arrived_ride()

    await sign_in_again(scenario, ride.driver)

    assert await list_open_types(operator) == ["driver_phone_changed"]


async def test_ride_continues_on_new_phone(scenario):
    ride = await scenario.create_started_ride()

    new_phone = await sign_in_again(scenario, ride.driver)

    assert read_json(await new_phone.post(f"{ride.path}/complete"))["status"] == "completed"


async def test_replaced_session_delivers_sos(scenario, operator, driver):
    await sign_in_again(scenario, driver)

    assert_success(await driver.post("/driver/sos"))

    assert await list_open_types(operator) == ["sos"]


async def test_replaced_session_cannot_raise_sos_after_24_hours(scenario, driver):
    await sign_in_again(scenario, driver)

    await scenario.advance_clock(24 * 3600)

    assert get_error(await driver.post("/driver/sos")) == (401, "signed_in_elsewhere")
