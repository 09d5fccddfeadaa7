import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.safety import add_contact
from tests.support.sms import LANDLINE_PHONE, store_contact


async def test_update_normalizes_contact_phone(passenger):
    user = read_json(await passenger.patch("/me", {"emergencyContactPhone": "098765 01234"}))

    assert user["emergencyContactPhone"] == "+919876501234"


async def test_update_keeps_absent_fields(passenger):
    assert_success(await passenger.patch("/me", {"emergencyContactName": "Amma"}))

    user = read_json(await passenger.patch("/me", {"name": "Asha Rao"}))

    assert (user["name"], user["emergencyContactName"]) == ("Asha Rao", "Amma")


async def test_update_refuses_own_phone_as_contact(passenger):
    response = await passenger.patch("/me", {"emergencyContactPhone": passenger.phone})

    assert get_error(response) == (422, "own_phone_as_contact")


async def test_update_ignores_role(passenger):
    assert read_json(await passenger.patch("/me", {"role": "ops"}))["role"] == "passenger"


@pytest.mark.parametrize("phone", ["080 2222 1111", "1800 425 1111"])
async def test_update_refuses_contact_that_cannot_receive_sms(passenger, phone):
    response = await passenger.patch("/me", {"emergencyContactPhone": phone})

    assert get_error(response) == (422, "not_mobile_number")


async def test_sign_in_refuses_phone_that_cannot_receive_sms(client):
    response = await client.post("/auth/otp/request", json={"phone": "080 2222 1111"})

    assert get_error(response) == (422, "not_mobile_number")


@pytest.mark.parametrize(
    ("phone", "expected_flag"), [(LANDLINE_PHONE, False), ("+919876501234", True), (None, True)]
)
async def test_profile_flags_stored_contact_that_cannot_receive_sms(
    context, passenger, phone, expected_flag
):
    await store_contact(context, passenger, phone)

    assert (await passenger.fetch_json("/me"))["canTextEmergencyContact"] is expected_flag


@pytest.mark.parametrize("field", ["name", "emergencyContactName"])
async def test_update_refuses_link_in_name(passenger, field):
    response = await passenger.patch("/me", {field: "Win at prize.com"})

    assert get_error(response) == (422, "link_in_name")


async def test_removing_contact_turns_night_sharing_off(passenger):
    await add_contact(passenger, sharesNightTrips=True)

    user = read_json(await passenger.patch("/me", {"emergencyContactPhone": None}))

    assert user["sharesNightTrips"] is False


@pytest.mark.parametrize("name", ["12345", "..", "१२३"])
async def test_update_rejects_name_without_letter(passenger, name):
    assert get_error(await passenger.patch("/me", {"name": name})) == (422, "invalid_input")


async def test_operator_cannot_delete_own_account(operator):
    assert get_error(await operator.delete("/me")) == (403, "forbidden")
