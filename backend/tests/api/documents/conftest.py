import pytest


@pytest.fixture
async def driver(scenario):
    return await scenario.create_online_driver(distance_m=100)
