"""Scans everything that one party receives during a whole ride."""

import re
from contextlib import suppress

import pytest
from websockets import ConnectionClosed

from tests.support.actor import assert_success
from tests.support.safety import add_contact
from tests.support.scenario import DROP

READ_PATHS = {
    "passenger": ["/me", "/rides", "/rides/current", "/notices", "/safety", "/fees", "/tickets"],
    "driver": [
        *["/me", "/rides", "/rides/current", "/notices", "/safety", "/tickets"],
        *["/driver/profile", "/driver/offer", "/driver/requests", "/driver/earnings"],
    ],
}
OTHER_ROLES = {"passenger": "driver", "driver": "passenger"}
VARYING_VALUES = re.compile(r"[0-9a-f]{8}-[0-9a-f-]{27}|\+91\d{10}|KA01TS\d{4}|\"code\":\"\d{4}\"")


async def iterate_until_closed(connection):
    with suppress(ConnectionClosed):
        async for message in connection:
            yield message


async def record_ride(scenario, role, *, has_sos):
    """Return every response and event of `role`. With `has_sos`, the other party raises SOS."""
    actors = {
        "passenger": await scenario.create_passenger(),
        "driver": await scenario.create_online_driver(distance_m=100),
    }
    viewer, other_party = actors[role], actors[OTHER_ROLES[role]]
    passenger, driver = actors.values()
    await add_contact(other_party)
    socket = await scenario.open_socket(viewer)
    ride = await scenario.book_ride(passenger)
    steps = [
        (driver, "/driver/offer/response", {"rideId": ride.id, "accepted": True}),
        (other_party, f"{ride.path}/messages", {"preset": "okay"}),
        (driver, f"{ride.path}/arrive", None),
        (driver, f"{ride.path}/start", {"code": ride.code}),
        (driver, "/driver/pings", [scenario.build_ping(DROP)]),
        (driver, f"{ride.path}/complete", None),
        (driver, f"{ride.path}/cash-confirmation", None),
    ]
    paths = [*READ_PATHS[role], ride.path, f"{ride.path}/messages", f"{ride.path}/share-links"]
    transcript = [(await viewer.get(path)).text for path in READ_PATHS[role]]
    for actor, step_path, body in steps:
        response = await actor.post(step_path, body)
        assert response.is_success, response.text
        transcript += [response.text] if actor is viewer else []
        if has_sos:
            assert_success(await other_party.post(f"{ride.path}/sos"))
        await scenario.advance_clock(1)
        transcript += [(await viewer.get(path)).text for path in paths]
    # The revocation is ordered after all earlier events, so they arrive before the socket closes.
    assert_success(await viewer.post("/auth/sign-out"))
    transcript += [message async for message in iterate_until_closed(socket.connection)]
    return transcript, other_party


async def record_comparable_ride(scenario, reset_app, role, *, has_sos):
    await reset_app()
    transcript, _ = await record_ride(scenario, role, has_sos=has_sos)
    return [VARYING_VALUES.sub("*", text) for text in transcript]


@pytest.mark.parametrize("role", OTHER_ROLES)
async def test_party_never_receives_other_phone_number(scenario, role):
    transcript, other_party = await record_ride(scenario, role, has_sos=True)

    assert [text for text in transcript if other_party.phone[-10:] in text] == []


@pytest.mark.parametrize("role", OTHER_ROLES)
async def test_other_party_sos_changes_nothing_that_party_receives(scenario, reset_app, role):
    without_sos = await record_comparable_ride(scenario, reset_app, role, has_sos=False)

    with_sos = await record_comparable_ride(scenario, reset_app, role, has_sos=True)

    assert with_sos == without_sos
