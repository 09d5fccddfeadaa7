from datetime import datetime, timedelta

import pytest
from sqlalchemy import func, select, text
from websockets import InvalidStatus
from websockets.asyncio.client import connect

from tests.support.actor import assert_success
from tests.support.scenario import PICKUP, move_north
from vahini.models.ride import LocationPing
from vahini.schemas.events import DriverPingEvent


async def test_handshake_accepts_token_as_subprotocol(scenario):
    passenger = await scenario.create_passenger()

    subprotocols = ["bearer", passenger.token]
    async with connect(scenario.socket_url, subprotocols=subprotocols, proxy=None) as connection:
        assert connection.subprotocol == "bearer"


async def test_handshake_refuses_token_in_url(scenario):
    passenger = await scenario.create_passenger()

    with pytest.raises(InvalidStatus):
        await connect(f"{scenario.socket_url}?token={passenger.token}", proxy=None)


async def test_booking_sends_offer_event(scenario):
    socket = await scenario.open_socket(await scenario.create_online_driver())

    ride = await scenario.book_ride()

    offer = await socket.receive_event("offer")
    assert (offer["rideId"], offer["expiresAt"]) == (ride.id, "2027-01-11T04:30:20Z")


async def test_offer_response_event_matches_ride(scenario):
    driver_socket = await scenario.open_socket(await scenario.create_online_driver())
    ride = await scenario.book_ride()

    await driver_socket.send_message(
        {"type": "offer.response", "rideId": ride.id, "accepted": True}
    )

    event = await driver_socket.receive_event("ride.update")
    assert event == {"type": "ride.update", "rideId": ride.id, "status": "matched", "version": 2}


async def test_socket_ping_reaches_passenger(scenario):
    ride = await scenario.create_started_ride()
    passenger_socket = await scenario.open_socket(ride.passenger)
    driver_socket = await scenario.open_socket(ride.driver)

    await driver_socket.send_message({"type": "driver.ping", **scenario.build_ping(PICKUP)})

    event = await passenger_socket.receive_event("driver.ping")
    assert (event["rideId"], event["lat"], event["lng"]) == (ride.id, 12.9719, 77.6412)


@pytest.mark.parametrize("heading", [None, 271.5])
async def test_ping_event_follows_its_schema(scenario, heading):
    ride = await scenario.create_started_ride()
    socket = await scenario.open_socket(ride.passenger)

    await scenario.send_ping(ride.driver, PICKUP, heading=heading, at="2027-01-11T10:00:00+05:30")

    event = DriverPingEvent.model_validate(await socket.receive_event("driver.ping"))
    assert (event.heading, event.at.isoformat()) == (heading, "2027-01-11T04:30:00+00:00")


async def test_batch_larger_than_one_notification_arrives_in_order(scenario, context):
    ride = await scenario.create_started_ride()
    socket = await scenario.open_socket(ride.passenger)
    times = [context.get_now() + timedelta(milliseconds=offset) for offset in range(100)]
    context.adapters.clock.advance_time(1)
    pings = [scenario.build_ping(move_north(7), heading=1 / 3, at=at.isoformat()) for at in times]

    assert_success(await ride.driver.post("/driver/pings", pings))

    events = [await socket.receive_event("driver.ping") for _ in times]
    assert [datetime.fromisoformat(event["at"]) for event in events] == times


async def test_repeated_pings_are_stored_once(scenario, context):
    ride = await scenario.create_started_ride()
    pings = [scenario.build_ping(PICKUP)] * 2
    assert_success(await ride.driver.post("/driver/pings", pings))

    assert_success(await ride.driver.post("/driver/pings", pings))

    async with context.begin_transaction() as session:
        assert await session.scalar(select(func.count()).select_from(LocationPing)) == 1


async def test_batch_keeps_each_ping_with_its_own_values(scenario, context):
    ride = await scenario.create_started_ride()
    context.adapters.clock.advance_time(1)
    pings = [
        {"lat": 1e-7, "lng": -77.5, "accuracyM": 8, "at": "2027-01-11T10:00:00.000001+05:30"},
        {"lat": 12.5, "lng": 77.5, "heading": 90, "at": "2027-01-11T04:30:00.999999Z"},
    ]

    assert_success(await ride.driver.post("/driver/pings", pings))

    async with context.begin_transaction() as session:
        stored = await session.scalars(select(LocationPing).order_by(LocationPing.at))
        assert [
            (ping.lat, ping.lng, ping.heading, ping.accuracy_m, ping.at.isoformat())
            for ping in stored
        ] == [
            (1e-7, -77.5, None, 8, "2027-01-11T04:30:00.000001+00:00"),
            (12.5, 77.5, 90, None, "2027-01-11T04:30:00.999999+00:00"),
        ]


async def test_empty_ping_batch_is_accepted(scenario):
    driver = await scenario.create_driver()

    assert_success(await driver.post("/driver/pings", []))


@pytest.mark.parametrize("future_time", ["2030-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59"])
async def test_future_ping_does_not_override_later_pings(scenario, future_time):
    ride = await scenario.create_started_ride()
    await scenario.send_ping(ride.driver, move_north(500), at=future_time)
    await scenario.advance_clock(5)

    await scenario.send_ping(ride.driver, PICKUP)

    assert (await ride.fetch_view())["driverPosition"]["lat"] == 12.9719


async def test_ping_batch_is_limited_to_thousand(scenario):
    driver = await scenario.create_driver()

    response = await driver.post("/driver/pings", [scenario.build_ping(PICKUP)] * 1001)

    assert response.status_code == 422


async def test_passenger_cannot_send_ping(scenario):
    socket = await scenario.open_socket(await scenario.create_passenger())

    await socket.send_message({"type": "driver.ping", **scenario.build_ping(PICKUP)})

    assert (await socket.receive_event("error"))["code"] == "forbidden"


async def test_passenger_cannot_answer_offer(scenario):
    ride = await scenario.book_ride()
    socket = await scenario.open_socket(ride.passenger)

    await socket.send_message({"type": "offer.response", "rideId": ride.id, "accepted": True})

    assert (await socket.receive_event("error"))["code"] == "forbidden"


@pytest.mark.parametrize("data", ["not json", b"\xff", '{"type": "driver.ping", "lat": 91}', "[]"])
async def test_invalid_message_gets_error_event(scenario, data):
    socket = await scenario.open_socket(await scenario.create_driver())

    await socket.connection.send(data)

    assert (await socket.receive_event("error"))["code"] == "invalid_input"


async def test_heartbeat_is_answered_with_server_time(scenario):
    socket = await scenario.open_socket(await scenario.create_passenger())

    await socket.send_message({"type": "heartbeat"})

    assert (await socket.receive_event("heartbeat"))["serverTime"] == "2027-01-11T04:30:00Z"


async def test_lost_listen_connection_makes_clients_reconnect(scenario, context):
    socket = await scenario.open_socket(await scenario.create_passenger())

    async with context.begin_transaction() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
            )
        )

    assert await socket.wait_for_close_code() == 1013
