import pytest
from pydantic import SecretStr

RELAY_SECRET = "fedcba9876543210" * 2


@pytest.fixture(autouse=True)
def configure_relay(context, monkeypatch):
    monkeypatch.setattr(context.settings, "relay_secret", SecretStr(RELAY_SECRET))


async def look_up_callee(client, caller, secret=RELAY_SECRET):
    headers = {"X-Relay-Secret": secret}
    return await client.post("/relay/lookup", json={"caller": caller}, headers=headers)


async def test_lookup_connects_passenger_to_driver(scenario, client):
    ride = await scenario.create_arriving_ride()

    response = await look_up_callee(client, ride.passenger.phone)

    assert response.text == ride.driver.phone


async def test_lookup_connects_driver_to_passenger(scenario, client):
    ride = await scenario.create_started_ride()

    response = await look_up_callee(client, ride.driver.phone)

    assert response.text == ride.passenger.phone


@pytest.mark.parametrize("prefix", ["", "0", "91"])
async def test_lookup_accepts_caller_in_carrier_formats(scenario, client, prefix):
    ride = await scenario.create_arriving_ride()

    response = await look_up_callee(client, ride.passenger.phone.replace("+91", prefix))

    assert response.text == ride.driver.phone


async def test_lookup_finds_no_callee_before_match(scenario, client):
    await scenario.create_online_driver()
    ride = await scenario.book_ride()

    response = await look_up_callee(client, ride.passenger.phone)

    assert response.status_code == 404


async def test_lookup_finds_no_callee_after_completion(scenario, client):
    ride = await scenario.create_completed_ride()

    response = await look_up_callee(client, ride.driver.phone)

    assert response.status_code == 404


async def test_lookup_finds_no_callee_after_cancellation(scenario, client):
    ride = await scenario.create_ride_with_fee()

    response = await look_up_callee(client, ride.driver.phone)

    assert response.status_code == 404


async def test_lookup_finds_no_callee_for_non_participant(scenario, client, passenger):
    await scenario.create_arriving_ride()

    response = await look_up_callee(client, passenger.phone)

    assert response.status_code == 404


async def test_lookup_rejects_wrong_secret(scenario, client):
    ride = await scenario.create_arriving_ride()

    response = await look_up_callee(client, ride.passenger.phone, secret="wrong")

    assert response.status_code == 401


async def test_lookup_rejects_empty_secret_when_none_is_configured(context, client, monkeypatch):
    monkeypatch.setattr(context.settings, "relay_secret", None)

    response = await look_up_callee(client, "+919876543210", secret="")

    assert response.status_code == 401
