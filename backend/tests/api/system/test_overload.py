import asyncio

import pytest
from websockets import InvalidStatus

from tests.support.actor import get_error


@pytest.fixture
def overload_worker(context, monkeypatch):
    def acquire_all_slots():
        monkeypatch.setattr(context, "authentication_slots", asyncio.Semaphore(0))

    return acquire_all_slots


async def test_overloaded_worker_refuses_request(passenger, overload_worker):
    overload_worker()

    assert get_error(await passenger.get("/me")) == (503, "service_unavailable")


async def test_overloaded_worker_refuses_socket(scenario, passenger, overload_worker):
    overload_worker()

    with pytest.raises(InvalidStatus, match="503"):
        await scenario.open_socket(passenger)


async def test_overloaded_worker_accepts_sos(scenario, overload_worker):
    ride = await scenario.create_started_ride()
    overload_worker()

    assert (await ride.passenger.post(f"{ride.path}/sos")).status_code == 200


async def test_hundred_concurrent_requests_are_served(passenger):
    responses = await asyncio.gather(*(passenger.get("/me") for _ in range(100)))

    assert {response.status_code for response in responses} == {200}
