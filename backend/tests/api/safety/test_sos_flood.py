import asyncio
from collections import Counter

import httpx
import pytest

from tests.support.actor import EVENT_TIMEOUT_S, assert_success

FLOOD_REQUEST_COUNT = 150


@pytest.fixture
async def raise_sos_at_once(app, client):
    """Raise SOS for each ride's passenger, with every request in flight before any is served."""
    engine = app.state.sos_context.engine
    written_requests = asyncio.Semaphore(0)

    async def count_written_request(event_name, _details):
        if event_name == "http11.send_request_body.complete":
            written_requests.release()

    async def start_request(flood_client, ride):
        request = flood_client.post(
            f"{ride.path}/sos",
            headers=ride.passenger.headers,
            extensions={"trace": count_written_request},
        )
        task = asyncio.create_task(request)
        await asyncio.wait_for(written_requests.acquire(), EVENT_TIMEOUT_S)
        return task

    async def raise_sos(rides):
        limits = httpx.Limits(max_connections=None)
        async with httpx.AsyncClient(
            base_url=client.base_url, trust_env=False, timeout=60, limits=limits
        ) as flood_client:
            async with engine.connect(), engine.connect():
                tasks = [await start_request(flood_client, ride) for ride in rides]
                # A round trip, during which the server reads the last request.
                assert_success(await client.get("/health"))
            return [response.status_code for response in await asyncio.gather(*tasks)]

    return raise_sos


async def test_flood_of_one_session_refuses_no_sos(scenario, raise_sos_at_once):
    flooded_ride = await scenario.create_started_ride()
    other_ride = await scenario.create_started_ride()

    statuses = await raise_sos_at_once([flooded_ride] * FLOOD_REQUEST_COUNT + [other_ride])

    assert Counter(statuses) == {200: 151}


async def test_flood_of_signed_out_token_does_not_refuse_other_sos(scenario, raise_sos_at_once):
    flooded_ride = await scenario.create_started_ride()
    other_ride = await scenario.create_started_ride()
    assert_success(await flooded_ride.passenger.post("/auth/sign-out"))

    statuses = await raise_sos_at_once([flooded_ride] * FLOOD_REQUEST_COUNT + [other_ride])

    assert Counter(statuses) == {401: 150, 200: 1}
