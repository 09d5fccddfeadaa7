import pytest

from tests.support.actor import assert_success, get_error
from tests.support.database import hold_every_connection
from tests.support.guests import GUEST, list_texts
from tests.support.safety import (
    CONTACT_PHONE,
    add_contact,
    fetch_check_trigger,
    fetch_open_incident,
    list_open_incidents,
    raise_sos,
)
from tests.support.scenario import move_north
from tests.support.sharing import create_link_path, create_sos_link_path, fetch_trip, read_link_path

PHONE_POSITION = {"lat": 13.01, "lng": 77.55}
GUEST_ACTIONS = ["sos", "safety-checks/okay", "safety-checks/in-vehicle"]


async def fetch_guest(client, link_path):
    return (await fetch_trip(client, link_path))["guest"]


@pytest.fixture
async def departed_ride(scenario, arrived_ride):
    await scenario.wait_with_pings(arrived_ride.driver, 5, move_north(600))
    return arrived_ride


@pytest.fixture
async def early_ended_ride(started_ride):
    assert_success(await started_ride.driver.post(f"{started_ride.path}/complete"))
    return started_ride


@pytest.fixture
async def guest_sos(client, link_path):
    assert_success(await client.post(f"{link_path}/sos", json={"position": PHONE_POSITION}))


async def test_guest_link_shows_code(client, ride, link_path):
    assert await fetch_guest(client, link_path) == {
        "bookerName": "Asha",
        "code": ride.code,
        "check": None,
        "canRaiseSos": True,
        "sos": None,
    }


async def test_guest_link_hides_code_once_trip_starts(client, started_ride, link_path):
    assert (await fetch_guest(client, link_path))["code"] is None


@pytest.mark.parametrize("sharer", ["passenger", "driver"])
async def test_manual_link_has_no_guest_view(client, ride, sharer):
    assert await fetch_guest(client, await create_link_path(ride, getattr(ride, sharer))) is None


@pytest.mark.parametrize("action", GUEST_ACTIONS)
async def test_manual_link_cannot_act(client, ride, action):
    path = await create_link_path(ride, ride.passenger)

    response = await client.post(f"{path}/{action}", json={"isInVehicle": False})

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("action", GUEST_ACTIONS)
async def test_contact_link_cannot_act(scenario, client, ride, action):
    path = await create_sos_link_path(scenario, ride)

    response = await client.post(f"{path}/{action}", json={"isInVehicle": False})

    assert get_error(response) == (404, "not_found")


async def test_booker_cannot_revoke_guest_link(client, ride, link_path):
    assert_success(await ride.passenger.delete(f"{ride.path}/share-links"))

    assert (await client.get(f"{link_path}/data")).status_code == 200


async def test_guest_link_expires_after_ride(scenario, client, ride, link_path):
    assert_success(await ride.passenger.post(f"{ride.path}/cancel", {}))

    await scenario.advance_clock(30 * 60)

    assert get_error(await client.post(f"{link_path}/sos")) == (404, "not_found")


async def test_guest_raises_sos_while_driver_is_replaced(client, operator, ride, plate, link_path):
    assert_success(await ride.driver.post(f"{ride.path}/cancel", {"reason": "vehicle_problem"}))

    assert_success(await client.post(f"{link_path}/sos"))

    assert (await fetch_open_incident(operator))["plate"] == plate


async def test_guest_sos_succeeds_while_request_pool_is_exhausted(context, client, link_path):
    async with hold_every_connection(context):
        assert (await client.post(f"{link_path}/sos")).is_success


async def test_incident_names_guest(operator, guest_sos):
    incident = await fetch_open_incident(operator)

    assert (incident["guest"], incident["isRaisedByGuest"]) == (GUEST, True)


async def test_guest_sos_is_not_attributed_to_booker(operator, guest_sos):
    assert (await fetch_open_incident(operator))["events"][0]["actor"] is None


async def test_guest_sos_is_texted_to_booker(scenario, booker, guest_sos):
    assert (await list_texts(scenario, booker.phone))[-1].startswith("SOS from Meera Nair, pressed")


async def test_booker_link_shows_position_of_guest(scenario, client, booker, guest_sos):
    path = read_link_path((await list_texts(scenario, booker.phone))[-1])

    location = (await fetch_trip(client, path))["sos"]["location"]

    assert (location["source"], location["lat"]) == ("phone", 13.01)


async def test_resolution_of_guest_sos_is_texted_to_booker(scenario, operator, booker, guest_sos):
    await scenario.advance_clock(0)
    incident = await fetch_open_incident(operator)

    assert_success(await operator.post(f"/ops/incidents/{incident['id']}/resolution", {}))

    assert "closed the SOS from Meera Nair" in (await list_texts(scenario, booker.phone))[-1]


async def test_retry_of_guest_sos_only_updates_position(scenario, client, operator, link_path):
    body = {"raisedAt": scenario.format_now()}
    assert_success(await client.post(f"{link_path}/sos", json=body))

    assert_success(await client.post(f"{link_path}/sos", json=body | {"position": PHONE_POSITION}))

    incident = await fetch_open_incident(operator)
    assert (len(incident["events"]), incident["reporterPosition"]) == (1, PHONE_POSITION)


async def test_booker_cannot_mark_guest_sos_safe(operator, ride, guest_sos):
    assert_success(await raise_sos(ride.passenger, ride))

    assert_success(await ride.passenger.post("/safety/sos/safe"))

    incidents = await list_open_incidents(operator)
    assert {item["isRaisedByGuest"]: item["markedSafeAt"] is None for item in incidents} == {
        True: True,
        False: False,
    }


async def test_booker_sos_ignores_booker_position(scenario, operator, ride):
    assert_success(await raise_sos(ride.passenger, ride, position=PHONE_POSITION))
    ping = scenario.build_ping(PHONE_POSITION)

    assert_success(await ride.passenger.put("/safety/sos/position", ping))

    assert (await fetch_open_incident(operator))["reporterLocation"]["source"] == "pickup"


async def test_booker_sos_view_names_guest(ride):
    assert_success(await raise_sos(ride.passenger, ride))

    assert (await ride.passenger.fetch_json("/safety"))["sos"]["guestName"] == "Meera"


async def test_booker_sos_sms_says_that_guest_is_riding(scenario, ride):
    await add_contact(ride.passenger)

    assert_success(await raise_sos(ride.passenger, ride))

    assert "a ride that she booked for Meera Nair" in (await list_texts(scenario, CONTACT_PHONE))[0]


async def test_contact_link_does_not_attribute_booker_sos_to_guest(scenario, client, ride):
    path = await create_sos_link_path(scenario, ride)

    assert (await fetch_trip(client, path))["sos"] is None


async def test_own_sos_does_not_follow_ride_of_guest(scenario, operator, booker):
    own_ride = await scenario.create_paid_ride(passenger=booker)
    assert_success(await raise_sos(booker, own_ride))
    driver = await scenario.create_online_driver(distance_m=100)
    assert_success(await own_ride.driver.put("/driver/availability", {"online": False}))

    await scenario.create_arriving_ride(booker, driver, guest=GUEST)

    assert (await fetch_open_incident(operator))["currentVehicle"] is None


async def test_check_is_texted_to_guest_with_link(scenario, client, early_ended_ride):
    path = read_link_path((await list_texts(scenario))[-1])

    assert (await list_texts(scenario))[-1].startswith("Vahini: are you okay? Please answer here")
    assert (await fetch_guest(client, path))["check"]["rideId"] == early_ended_ride.id


async def test_check_asks_booker_about_guest(scenario, booker, early_ended_ride):
    assert (await list_texts(scenario, booker.phone))[-1].startswith("Vahini: is Meera Nair okay?")


async def test_guest_answer_closes_check(client, early_ended_ride, link_path):
    assert_success(await client.post(f"{link_path}/safety-checks/okay"))

    assert await fetch_check_trigger(early_ended_ride) is None


async def test_unanswered_check_opens_incident_with_guest(scenario, operator, early_ended_ride):
    await scenario.advance_clock(180)

    assert (await fetch_open_incident(operator))["guest"] == GUEST


async def test_guest_in_departed_vehicle_opens_incident(client, operator, departed_ride, link_path):
    body = {"isInVehicle": True}

    assert_success(await client.post(f"{link_path}/safety-checks/in-vehicle", json=body))

    assert (await fetch_open_incident(operator))["incidentType"] == "left_pickup"
