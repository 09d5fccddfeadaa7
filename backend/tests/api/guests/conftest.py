import pytest

from tests.support.actor import assert_success
from tests.support.guests import GUEST, find_guest_link_path


@pytest.fixture
async def booker(scenario):
    return await scenario.create_passenger(name="Asha Rao")


@pytest.fixture
async def ride(scenario, booker):
    driver = await scenario.create_online_driver(distance_m=100, name="Lakshmi Devi")
    return await scenario.create_arriving_ride(booker, driver, guest=GUEST)


@pytest.fixture
async def plate(ride):
    return (await ride.fetch_view())["driver"]["plate"]


@pytest.fixture
async def link_path(scenario, ride):
    return await find_guest_link_path(scenario)


@pytest.fixture
async def arrived_ride(ride, link_path):
    assert_success(await ride.driver.post(f"{ride.path}/arrive"))
    return ride


@pytest.fixture
async def started_ride(arrived_ride):
    ride = arrived_ride
    assert_success(await ride.driver.post(f"{ride.path}/start", {"code": ride.code}))
    return ride
