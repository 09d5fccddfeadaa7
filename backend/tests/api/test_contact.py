import asyncio
from uuid import uuid4

import pytest

from tests.support.database import fetch_column
from tests.support.safety import CONTACT_PHONE, add_contact
from tests.support.scenario import PICKUP
from vahini.models.account import SignInChallenge
from vahini.models.fare import Quote
from vahini.models.message import OpenSocket
from vahini.models.ride import LocationPing
from vahini.models.safety import ShareLink

DAY_S = 24 * 3600


@pytest.fixture
async def ride(scenario):
    return await scenario.create_arriving_ride()


async def test_chat_message_reaches_other_party(scenario, ride):
    socket = await scenario.open_socket(ride.driver)

    await ride.passenger.post(f"{ride.path}/messages", {"preset": "at_pickup"})

    assert (await socket.receive_event("chat.message"))["preset"] == "at_pickup"


async def test_chat_retry_stores_one_message(ride):
    body = {"text": "Gate 2", "requestId": str(uuid4())}

    await asyncio.gather(*(ride.passenger.post(f"{ride.path}/messages", body) for _ in range(2)))

    assert len(await ride.driver.fetch_json(f"{ride.path}/messages")) == 1


@pytest.mark.parametrize("body", [{}, {"text": " \u200b"}, {"text": "Hi", "preset": "okay"}])
async def test_chat_rejects_invalid_message(ride, body):
    assert (await ride.passenger.post(f"{ride.path}/messages", body)).status_code == 422


async def test_chat_ends_with_ride(ride):
    await ride.passenger.post(f"{ride.path}/messages", {"text": "14 Jasmine Lane"})

    await ride.passenger.post(f"{ride.path}/cancel")

    assert await ride.driver.fetch_json(f"{ride.path}/messages") == []
    assert (await ride.driver.post(f"{ride.path}/messages", {"text": "Hi"})).status_code == 409


async def test_passenger_without_socket_is_texted_the_match(scenario, sms, ride):
    await scenario.advance_clock(1)

    [text] = sms.texts_by_phone[ride.passenger.phone]
    assert "on her way in a Maruti Swift" in text


async def test_passenger_with_socket_is_not_texted(scenario, sms, passenger):
    await scenario.open_socket(passenger)
    await scenario.create_arrived_ride(passenger=passenger)

    await scenario.advance_clock(1)

    assert sms.texts_by_phone[passenger.phone] == []


async def test_socket_of_dead_worker_does_not_count(scenario, context, sms, passenger):
    async with context.begin_transaction() as session:
        session.add(OpenSocket(user_id=passenger.id, worker_key=1))
    await scenario.create_arriving_ride(passenger)

    await scenario.advance_clock(1)

    assert len(sms.texts_by_phone[passenger.phone]) == 1


async def test_battery_handover_texts_code_and_link_once(scenario, sms, ride):
    await add_contact(ride.passenger)
    await scenario.advance_clock(1)
    await ride.passenger.post(f"{ride.path}/battery-handover")

    await ride.passenger.post(f"{ride.path}/battery-handover")
    await scenario.advance_clock(1)

    assert f"ride code is {ride.code}" in sms.texts_by_phone[ride.passenger.phone][-1]
    assert len(sms.texts_by_phone[CONTACT_PHONE]) == 1


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(89, 1), (90, 0)])
async def test_pings_are_deleted_after_ninety_days(
    scenario, context, ride, elapsed_days, expected_count
):
    await scenario.send_ping(ride.driver, PICKUP)

    await scenario.advance_clock(elapsed_days * DAY_S)

    assert len(await fetch_column(context, LocationPing.at)) == expected_count


async def test_pings_of_ride_with_incident_are_kept(scenario, context, ride):
    await scenario.send_ping(ride.driver, PICKUP)
    await ride.passenger.post(f"{ride.path}/sos")

    await scenario.advance_clock(90 * DAY_S)

    assert len(await fetch_column(context, LocationPing.at)) == 1


@pytest.mark.parametrize("column", [Quote.id, ShareLink.token_hash, SignInChallenge.phone])
async def test_spent_quotes_links_and_codes_are_deleted(scenario, context, ride, column):
    await scenario.client.post("/auth/otp/request", json={"phone": CONTACT_PHONE})
    await ride.passenger.post(f"{ride.path}/share-links")
    await ride.passenger.post(f"{ride.path}/cancel")

    await scenario.advance_clock(2 * DAY_S)

    assert await fetch_column(context, column) == []
