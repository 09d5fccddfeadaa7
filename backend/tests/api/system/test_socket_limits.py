import asyncio
from contextlib import suppress

from websockets.asyncio.client import connect

from tests.support.actor import EVENT_TIMEOUT_S
from tests.support.server import serve_on_loopback

HEARTBEAT = {"type": "heartbeat"}


async def exchange_heartbeats(socket, count):
    for _ in range(count):
        await socket.send_message(HEARTBEAT)
    return [await socket.receive_event("heartbeat") for _ in range(count)]


async def open_sockets(scenario, actor, count):
    return [await scenario.open_socket(actor) for _ in range(count)]


async def wait_for_no_subscriptions(hub):
    with suppress(TimeoutError):
        async with asyncio.timeout(EVENT_TIMEOUT_S):
            while hub.list_subscriptions():  # noqa: ASYNC110
                await asyncio.sleep(0.02)


async def test_oversized_message_closes_socket(scenario, passenger):
    socket = await scenario.open_socket(passenger)

    await socket.connection.send(" " * 4097)

    assert await socket.wait_for_close_code() == 1009


async def test_deeply_nested_message_gets_error_event(scenario, passenger):
    socket = await scenario.open_socket(passenger)

    await socket.connection.send("[" * 2000 + "]" * 2000)

    assert (await socket.receive_event("error"))["code"] == "invalid_input"


async def test_message_past_burst_closes_socket(scenario, passenger):
    socket = await scenario.open_socket(passenger)
    await exchange_heartbeats(socket, 1000)

    await socket.send_message(HEARTBEAT)

    assert await socket.wait_for_close_code() == 1008


async def test_hundred_more_messages_are_allowed_each_second(scenario, passenger):
    socket = await scenario.open_socket(passenger)
    await exchange_heartbeats(socket, 1000)

    await scenario.advance_clock(1)

    assert len(await exchange_heartbeats(socket, 100)) == 100


async def test_eleventh_socket_of_session_closes_oldest(scenario, passenger):
    sockets = await open_sockets(scenario, passenger, 11)

    assert await sockets[0].wait_for_close_code() == 1008


async def test_ten_newest_sockets_of_session_stay_open(scenario, passenger):
    sockets = await open_sockets(scenario, passenger, 11)

    assert len(await exchange_heartbeats(sockets[1], 1)) == 1


async def test_client_that_stops_reading_is_dropped(app, passenger):
    async with serve_on_loopback(app, ws_ping_interval=0.5, ws_ping_timeout=0.5) as base_url:
        socket_url = f"{base_url.replace('http', 'ws')}/ws"
        connection = await connect(socket_url, additional_headers=passenger.headers, proxy=None)
        connection.transport.pause_reading()

        # 16 MB, which is more than the kernel buffers.
        app.state.hub.deliver_payload("\n".join([f"{passenger.id} {'x' * 8000}"] * 2000))
        await wait_for_no_subscriptions(app.state.hub)
        subscription_count = len(app.state.hub.list_subscriptions())
        connection.transport.abort()

    assert subscription_count == 0
