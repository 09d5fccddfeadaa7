from uuid import uuid4

import pytest

from tests.support.actor import assert_success, get_error, send_concurrently
from vahini.services.rides import chat


@pytest.fixture
async def ride(scenario):
    return await scenario.create_arriving_ride()


async def test_chat_message_reaches_other_party(scenario, ride):
    socket = await scenario.open_socket(ride.driver)

    assert_success(await ride.passenger.post(f"{ride.path}/messages", {"preset": "at_pickup"}))

    assert (await socket.receive_event("chat.message"))["preset"] == "at_pickup"


async def test_chat_retry_stores_one_message(ride):
    body = {"text": "Gate 2", "requestId": str(uuid4())}

    await send_concurrently(ride.passenger.post(f"{ride.path}/messages", body) for _ in range(2))

    assert len(await ride.driver.fetch_json(f"{ride.path}/messages")) == 1


@pytest.mark.parametrize("body", [{}, {"text": " \u200b"}, {"text": "Hi", "preset": "okay"}])
async def test_chat_rejects_invalid_message(ride, body):
    assert (await ride.passenger.post(f"{ride.path}/messages", body)).status_code == 422


@pytest.fixture
async def full_chat(ride, monkeypatch):
    """The driver has reached the limit, which is lowered to one message."""
    monkeypatch.setattr(chat, "MAX_MESSAGES_PER_SENDER", 1)
    assert_success(await ride.driver.post(f"{ride.path}/messages", {"text": "Hello"}))


async def test_chat_refuses_sender_at_limit(ride, full_chat):
    response = await ride.driver.post(f"{ride.path}/messages", {"text": "Hello again"})

    assert get_error(response) == (409, "limit_reached")


async def test_chat_limit_does_not_count_other_party(ride, full_chat):
    assert (await ride.passenger.post(f"{ride.path}/messages", {"text": "Hi"})).status_code == 200


async def test_chat_ends_with_ride(ride):
    assert_success(await ride.passenger.post(f"{ride.path}/messages", {"text": "14 Jasmine Lane"}))

    assert_success(await ride.passenger.post(f"{ride.path}/cancel"))

    assert await ride.driver.fetch_json(f"{ride.path}/messages") == []
    assert (await ride.driver.post(f"{ride.path}/messages", {"text": "Hi"})).status_code == 409
