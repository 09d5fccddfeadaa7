import pytest

from tests.support.actor import Actor, assert_success, get_error, read_json
from tests.support.database import fetch_column
from vahini.models.driver import DriverProfile
from vahini.services.accounts.sessions import create_session

DAY_S = 24 * 3600


@pytest.fixture
async def new_number(context, client):
    async with context.begin_transaction() as session:
        return Actor(client, create_session(context, session, "+919876501234"), None)


async def test_new_number_must_register(new_number):
    assert get_error(await new_number.get("/me")) == (403, "registration_required")


@pytest.mark.parametrize(
    ("typed_name", "expected_name"), [("  Asha   Rao ", "Asha Rao"), ("ಆಶಾ ರಾವ್", "ಆಶಾ ರಾವ್")]
)
async def test_register_stores_normalized_name(new_number, typed_name, expected_name):
    assert_success(await new_number.post("/me", {"name": typed_name, "role": "driver"}))

    assert (await new_number.fetch_json("/me"))["name"] == expected_name


@pytest.mark.parametrize("name", [" A ", "A" * 51, "As\x00ha", "\u200bA\u200b", None])
async def test_register_rejects_invalid_name(new_number, name):
    response = await new_number.post("/me", {"name": name, "role": "passenger"})

    assert list(response.json()["details"]["fields"]) == ["name"]


async def test_register_refuses_operations_role(new_number):
    response = await new_number.post("/me", {"name": "Asha Rao", "role": "ops"})

    assert get_error(response) == (422, "invalid_input")


async def test_register_retry_returns_same_user(new_number):
    body = {"name": "Asha Rao", "role": "passenger"}
    user = read_json(await new_number.post("/me", body))

    assert read_json(await new_number.post("/me", body)) == user


async def test_register_cannot_change_role(scenario):
    passenger = await scenario.create_passenger(name="Asha Rao")

    response = await passenger.post("/me", {"name": "Asha Rao", "role": "driver"})

    assert get_error(response) == (409, "already_registered")


async def test_altered_token_is_refused(scenario):
    passenger = await scenario.create_passenger()

    response = await Actor(scenario.client, passenger.token[:-4] + "AAAA", None).get("/me")

    assert get_error(response) == (401, "unauthenticated")


async def test_unused_session_expires(scenario):
    passenger = await scenario.create_passenger()

    await scenario.advance_clock(60 * DAY_S)

    assert (await passenger.get("/me")).status_code == 401


async def test_session_renews_on_use(scenario):
    passenger = await scenario.create_passenger()
    await scenario.advance_clock(40 * DAY_S)
    assert_success(await passenger.get("/me"))

    await scenario.advance_clock(40 * DAY_S)

    assert (await passenger.get("/me")).status_code == 200


async def test_sign_out_revokes_token(scenario):
    passenger = await scenario.create_passenger()

    assert_success(await passenger.post("/auth/sign-out"))

    assert (await passenger.get("/me")).status_code == 401


async def test_sign_out_closes_socket(scenario):
    passenger = await scenario.create_passenger()
    socket = await scenario.open_socket(passenger)

    assert_success(await passenger.post("/auth/sign-out"))

    assert await socket.wait_for_close_code() == 4401


async def test_sign_out_takes_driver_offline(scenario, context):
    driver = await scenario.create_online_driver()

    assert_success(await driver.post("/auth/sign-out"))

    assert await fetch_column(context, DriverProfile.online) == [False]


async def test_sign_out_passes_open_offer_to_next_driver(scenario):
    driver = await scenario.create_online_driver(distance_m=500)
    next_driver = await scenario.create_online_driver(distance_m=900)
    ride = await scenario.book_ride()

    assert_success(await driver.post("/auth/sign-out"))

    assert (await next_driver.fetch_json("/driver/offer"))["rideId"] == ride.id
