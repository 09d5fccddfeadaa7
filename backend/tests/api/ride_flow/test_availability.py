import pytest

from tests.support.actor import assert_success
from tests.support.scenario import PICKUP


async def fetch_mini_times(scenario, passenger):
    options = (await scenario.create_quote(passenger))["options"]
    mini = {option["rideType"]: option for option in options}["mini"]
    return mini["pickupEtaS"], mini["pickupEtaWithCompanionS"]


@pytest.fixture
async def blocked_passenger(scenario):
    """The only online driver is blocked for this passenger."""
    ride = await scenario.create_arriving_ride()
    assert_success(await ride.driver.post(f"{ride.path}/cancel", {"reason": "felt_unsafe"}))
    return ride.passenger


async def test_free_driver_is_available_with_and_without_companion(scenario, passenger):
    await scenario.create_online_driver(distance_m=100)

    assert await fetch_mini_times(scenario, passenger) == (120, 120)


async def test_opted_out_driver_is_unavailable_with_companion(scenario, passenger):
    driver = await scenario.create_online_driver(distance_m=100)

    assert_success(await driver.put("/driver/preferences", {"acceptsMaleCompanion": False}))

    assert await fetch_mini_times(scenario, passenger) == (120, None)


async def test_quote_excludes_blocked_driver(scenario, blocked_passenger):
    assert await fetch_mini_times(scenario, blocked_passenger) == (None, None)


async def test_pickup_estimate_excludes_blocked_driver(blocked_passenger):
    path = f"/pickup-estimate?lat={PICKUP['lat']}&lng={PICKUP['lng']}"

    assert await blocked_passenger.fetch_json(path) == {"pickupEtaS": None}
