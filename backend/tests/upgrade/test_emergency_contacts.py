import pytest

from tests.support.database import fetch_column
from tests.support.safety import CONTACT_PHONE
from vahini.database import open_direct_connection
from vahini.models.message import SmsRecipient


@pytest.fixture
async def released_database_url(released_database_url):
    async with await open_direct_connection(released_database_url) as connection:
        await connection.execute("""
            UPDATE users SET shares_night_trips = true WHERE name = 'Passenger Trip';
            UPDATE users SET emergency_contact_name = 'Appa' WHERE name = 'Passenger Paid';
            UPDATE rides SET is_night_shared = true WHERE status = 'in_trip'""")
    return released_database_url


@pytest.fixture
async def passenger(upgraded):
    return await upgraded.sign_in("Passenger Trip")


async def test_released_contact_becomes_first_with_night_sharing(passenger):
    assert (await passenger.fetch_json("/me"))["emergencyContacts"] == [
        {"name": "Amma", "phone": CONTACT_PHONE, "sharesNightTrips": True, "canReceiveSms": True}
    ]


async def test_released_name_without_phone_is_kept(upgraded):
    user = await (await upgraded.sign_in("Passenger Paid")).fetch_json("/me")

    assert (user["emergencyContactName"], user["emergencyContacts"]) == ("Appa", [])


async def test_released_open_sos_keeps_its_delivery_status(passenger):
    assert (await passenger.fetch_json("/safety"))["sos"]["contactAlerts"] == [
        {"name": "Amma", "phone": CONTACT_PHONE, "status": "queued"}
    ]


async def test_released_queued_text_updates_its_alert(upgraded, passenger):
    await upgraded.advance_clock(1)

    [alert] = (await passenger.fetch_json("/safety"))["sos"]["contactAlerts"]
    assert alert["status"] == "sent"


async def test_released_night_trip_keeps_its_recipient(upgraded):
    assert await fetch_column(upgraded.context, SmsRecipient.night_ride_id.is_not(None)) == [True]
