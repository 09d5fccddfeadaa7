from tests.support.actor import get_error, read_json


async def test_update_normalizes_contact_phone(passenger):
    user = read_json(await passenger.patch("/me", {"emergencyContactPhone": "098765 01234"}))

    assert user["emergencyContactPhone"] == "+919876501234"


async def test_update_keeps_absent_fields(passenger):
    await passenger.patch("/me", {"emergencyContactName": "Amma"})

    user = read_json(await passenger.patch("/me", {"name": "Asha Rao"}))

    assert (user["name"], user["emergencyContactName"]) == ("Asha Rao", "Amma")


async def test_update_refuses_own_phone_as_contact(passenger):
    response = await passenger.patch("/me", {"emergencyContactPhone": passenger.phone})

    assert get_error(response) == (422, "own_phone_as_contact")


async def test_update_ignores_role(passenger):
    assert read_json(await passenger.patch("/me", {"role": "ops"}))["role"] == "passenger"
