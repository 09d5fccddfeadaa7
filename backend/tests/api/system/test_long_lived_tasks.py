import asyncio
from uuid import UUID

import pytest

from tests.support.actor import EVENT_TIMEOUT_S, get_error
from tests.support.scenario import PICKUP
from vahini.realtime import listener
from vahini.realtime.publisher import publish_change
from vahini.schemas.events import Topic
from vahini.services.rides import ping_buffer


async def publish_test_event(context, user):
    async with context.begin_transaction() as session:
        publish_change(session, UUID(user.id), Topic.SAFETY)


@pytest.fixture
async def restore_listener(app, context, passenger, monkeypatch):
    """One payload has raised in the listener, which stays down until this function is awaited."""
    is_reconnecting, may_reconnect = asyncio.Event(), asyncio.Event()
    open_connection = listener.open_direct_connection

    def fail_delivery(_payload):
        raise ValueError("payload cannot be delivered")

    async def open_connection_when_allowed(database_url):
        is_reconnecting.set()
        await may_reconnect.wait()
        return await open_connection(database_url)

    async def allow_reconnection():
        may_reconnect.set()
        await asyncio.wait_for(app.state.event_listener.is_listening.wait(), EVENT_TIMEOUT_S)

    with monkeypatch.context() as patch:
        patch.setattr(app.state.hub, "deliver_payload", fail_delivery)
        patch.setattr(listener, "open_direct_connection", open_connection_when_allowed)
        await publish_test_event(context, passenger)
        await asyncio.wait_for(is_reconnecting.wait(), EVENT_TIMEOUT_S)
    yield allow_reconnection
    await allow_reconnection()


async def test_health_fails_while_listener_is_down(client, restore_listener):
    assert get_error(await client.get("/health")) == (503, "service_unavailable")


async def test_health_passes_after_listener_reconnects(client, restore_listener):
    await restore_listener()

    assert (await client.get("/health")).status_code == 200


async def test_listener_forwards_events_after_exception(
    scenario, context, passenger, restore_listener
):
    await restore_listener()
    socket = await scenario.open_socket(passenger)

    await publish_test_event(context, passenger)

    assert (await socket.receive_event("data.changed"))["topic"] == "safety"


async def test_ping_flush_continues_after_exception(scenario, monkeypatch):
    socket = await scenario.open_socket(await scenario.create_online_driver())
    batches = asyncio.Queue()

    async def fail_to_store(_context, batch):
        batches.put_nowait(batch)
        raise ValueError("batch cannot be stored")

    async def flush_ping():
        await socket.send_message({"type": "driver.ping", **scenario.build_ping(PICKUP)})
        return await asyncio.wait_for(batches.get(), EVENT_TIMEOUT_S)

    monkeypatch.setattr(ping_buffer, "store_pings", fail_to_store)
    await flush_ping()

    assert len(await flush_ping()) == 1
