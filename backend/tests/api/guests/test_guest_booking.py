import pytest
from pydantic import SecretStr

from tests.support.actor import assert_success, get_error
from tests.support.database import fetch_column
from tests.support.guests import GUEST, GUEST_PHONE, list_texts
from tests.support.safety import CONTACT_PHONE, add_contact, raise_sos
from tests.support.scenario import build_booking, move_north
from tests.support.sharing import create_link_path, fetch_trip
from tests.support.sms import LANDLINE_PHONE
from vahini.domain.guest import Guest
from vahini.models.message import SmsRecipient
from vahini.models.ride import Ride, TripMeter

DAY_S = 24 * 3600
RELAY_SECRET = "fedcba9876543210" * 2


async def book_for_guest(scenario, booker, guest):
    quote = await scenario.create_quote(booker)
    return await booker.post("/rides", build_booking(quote, guest=guest))


async def add_recipients(context, booker, recipient_count):
    async with context.begin_transaction() as session:
        session.add_all(
            SmsRecipient(
                sender_phone=booker.phone,
                phone=f"+91987650000{index}",
                last_attempt_at=context.get_now(),
            )
            for index in range(recipient_count)
        )


@pytest.fixture
def look_up_callee(context, client, monkeypatch):
    monkeypatch.setattr(context.settings, "relay_secret", SecretStr(RELAY_SECRET))

    async def request_callee(caller):
        headers = {"X-Relay-Secret": RELAY_SECRET}
        return (await client.post("/relay/lookup", json={"caller": caller}, headers=headers)).text

    return request_callee


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [({"phone": LANDLINE_PHONE}, "not_mobile_number"), ({"name": "win.com"}, "link_in_name")],
)
async def test_invalid_guest_is_refused(scenario, booker, overrides, expected_code):
    response = await book_for_guest(scenario, booker, GUEST | overrides)

    assert get_error(response) == (422, expected_code)


async def test_own_phone_is_refused_as_guest(scenario, booker):
    response = await book_for_guest(scenario, booker, GUEST | {"phone": booker.phone})

    assert get_error(response) == (422, "own_phone_as_guest")


@pytest.mark.parametrize(("recipient_count", "expected_status"), [(6, 200), (7, 409)])
async def test_guest_leaves_three_daily_recipients_for_contacts(
    scenario, context, booker, recipient_count, expected_status
):
    await add_recipients(context, booker, recipient_count)

    response = await book_for_guest(scenario, booker, GUEST)

    assert response.status_code == expected_status


async def test_guest_counts_as_daily_recipient(context, link_path):
    assert await fetch_column(context, SmsRecipient.phone) == [GUEST_PHONE]


async def test_booker_is_told_when_limit_is_reached_before_match(scenario, context, booker):
    await scenario.book_ride(booker, guest=GUEST)
    await add_recipients(context, booker, 9)

    await scenario.match_waiting_ride()

    assert "we could not text Meera Nair" in " ".join(await list_texts(scenario, booker.phone))


async def test_booker_sees_guest(ride):
    assert (await ride.fetch_view())["guest"] == GUEST


async def test_driver_sees_first_name_of_guest(ride):
    assert (await ride.driver.fetch_json(ride.path))["passenger"] == {"firstName": "Meera"}


@pytest.mark.parametrize("path", ["/rides/current", "/rides", "/safety"])
async def test_driver_never_receives_guest_phone(ride, path):
    response = await ride.driver.get(path)

    assert (response.status_code, GUEST_PHONE in response.text) == (200, False)


async def test_match_sms_has_link_driver_plate_and_code(scenario, context, ride, plate, link_path):
    url = context.settings.public_url + link_path.replace("/trip/", "/trip?t=")

    assert await list_texts(scenario) == [
        f"Vahini: Asha Rao booked you a ride. Live trip and SOS: {url} Your driver is Lakshmi,"
        f" in a white Maruti Swift, {plate}. Check the plate, then tell her the code {ride.code}."
    ]


async def test_match_sms_to_booker_names_guest(scenario, ride):
    [text] = await list_texts(scenario, ride.passenger.phone)

    assert text.startswith("Vahini: a driver is on her way to Meera Nair")


async def test_guest_is_texted_on_arrival(scenario, arrived_ride):
    assert (await list_texts(scenario))[-1].startswith("Vahini: your driver has arrived.")


async def test_guest_is_texted_on_cancellation(scenario, ride, plate, link_path):
    assert_success(await ride.passenger.post(f"{ride.path}/cancel", {}))

    assert (await list_texts(scenario))[-1].startswith(f"Vahini: your ride in {plate} was cancel")


async def test_guest_link_is_still_sent_once_trip_has_started(scenario):
    await scenario.create_started_ride(guest=GUEST)

    [text] = await list_texts(scenario)

    assert "https://vahini.test/trip?t=" in text


async def test_guest_is_not_texted_about_unmatched_ride(scenario):
    ride = await scenario.book_ride(guest=GUEST)

    assert_success(await ride.passenger.post(f"{ride.path}/cancel", {}))

    assert await list_texts(scenario) == []


async def test_guest_is_texted_again_after_change_of_driver(scenario, ride, link_path):
    assert_success(await ride.driver.post(f"{ride.path}/cancel", {"reason": "vehicle_problem"}))

    await scenario.match_waiting_ride(name="Divya Shetty")

    view = await ride.passenger.fetch_json("/rides/current")
    assert (await list_texts(scenario))[-1].endswith(
        f"{view['driver']['plate']}. Check the plate, then tell her the code {view['code']}."
    )


async def test_booker_position_does_not_reach_meter(scenario, context, started_ride):
    await scenario.advance_clock(60)
    body = {"drop": {**move_north(900), "label": "9 Peepal Road"}}
    body["position"] = scenario.build_ping(move_north(500))

    response = await started_ride.passenger.post(f"{started_ride.path}/destination-quotes", body)

    assert (response.status_code, await fetch_column(context, TripMeter.passenger_fixes)) == (
        200,
        [[]],
    )


async def test_night_trip_of_guest_is_not_shared(scenario, booker):
    await add_contact(booker, sharesNightTrips=True)
    await scenario.advance_clock(12 * 3600)

    await scenario.create_started_ride(passenger=booker, guest=GUEST)

    assert await list_texts(scenario, CONTACT_PHONE) == []


async def test_low_battery_of_booker_is_refused(ride):
    response = await ride.passenger.post(f"{ride.path}/battery-handover")

    assert get_error(response) == (409, "wrong_state")


async def test_manual_link_names_guest_as_traveller(client, ride):
    trip = await fetch_trip(client, await create_link_path(ride, ride.passenger))

    assert (trip["sharerName"], trip["passengerName"]) == ("Meera", "Meera")


async def test_relay_connects_driver_to_guest(ride, look_up_callee):
    assert await look_up_callee(ride.driver.phone) == GUEST_PHONE


async def test_relay_connects_guest_to_driver(ride, look_up_callee):
    assert await look_up_callee(GUEST_PHONE) == ride.driver.phone


async def test_relay_prefers_own_ride_of_caller(scenario, passenger, look_up_callee):
    await scenario.create_arriving_ride(guest=GUEST | {"phone": passenger.phone})
    await scenario.advance_clock(1)
    own_ride = await scenario.create_arriving_ride(passenger)

    assert await look_up_callee(passenger.phone) == own_ride.driver.phone


@pytest.mark.parametrize(
    ("elapsed_days", "expected_guest"),
    [(89, Guest("Meera Nair", GUEST_PHONE)), (90, Guest("", ""))],
)
async def test_guest_is_erased_with_pings(scenario, context, ride, elapsed_days, expected_guest):
    assert_success(await ride.passenger.post(f"{ride.path}/cancel", {}))

    await scenario.advance_clock(elapsed_days * DAY_S)

    assert await fetch_column(context, Ride.guest) == [expected_guest]


async def test_guest_of_ride_with_incident_is_kept(scenario, context, ride):
    assert_success(await raise_sos(ride.passenger, ride))
    assert_success(await ride.passenger.post(f"{ride.path}/cancel", {}))

    await scenario.advance_clock(90 * DAY_S)

    assert await fetch_column(context, Ride.guest) == [Guest("Meera Nair", GUEST_PHONE)]


async def test_guest_is_erased_with_booker(scenario, context, ride):
    assert_success(await ride.passenger.post(f"{ride.path}/cancel", {}))
    assert_success(await ride.passenger.delete("/me"))

    await scenario.advance_clock(30 * DAY_S)

    assert await fetch_column(context, Ride.guest) == [Guest("", "")]
