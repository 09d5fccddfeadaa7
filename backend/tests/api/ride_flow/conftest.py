import pytest

from tests.support.scenario import move_north


@pytest.fixture
def start_trip(scenario):
    async def start_trip_north(distance_m, ride_type="mini"):
        driver = await scenario.create_online_driver(distance_m=100, ride_type=ride_type)
        drop = {**move_north(distance_m), "label": "3 Neem Avenue"}
        return await scenario.create_started_ride(driver=driver, drop=drop, rideType=ride_type)

    return start_trip_north
