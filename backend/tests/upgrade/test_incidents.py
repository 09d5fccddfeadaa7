from tests.support.actor import assert_success
from tests.support.safety import CONTACT_PHONE, list_open_incidents
from tests.support.sharing import fetch_trip

# From the SOS text in the released outbox.
SOS_LINK_PATH = "/trip/pxKAcaelNbTjOeR39hRGWKZQ"


async def fetch_resolved_incident(upgraded):
    operator = await upgraded.sign_in("Night Desk")
    [incident] = (await operator.fetch_json("/ops/incidents?status=resolved"))["items"]
    return await operator.fetch_json(f"/ops/incidents/{incident['id']}")


async def test_released_incident_becomes_timeline(upgraded):
    incident = await fetch_resolved_incident(upgraded)

    assert [
        (event["kind"], event["at"], event["actor"]["name"]) for event in incident["events"]
    ] == [
        ("raised", "2027-01-11T04:30:00Z", "Passenger Paid"),
        ("taken", "2027-01-11T04:30:10Z", "Night Desk"),
        ("note", "2027-01-11T04:30:20Z", "Night Desk"),
        ("marked_safe", "2027-01-11T04:30:30Z", "Passenger Paid"),
        ("resolved", "2027-01-11T04:30:40Z", "Night Desk"),
    ]


async def test_released_note_keeps_its_text(upgraded):
    incident = await fetch_resolved_incident(upgraded)

    assert [note["text"] for note in incident["notes"]] == ["Called the passenger."]


async def test_released_open_sos_takes_further_events(upgraded):
    passenger = await upgraded.sign_in("Passenger Trip")

    assert_success(await passenger.post("/safety/sos/safe"))

    incidents = await list_open_incidents(await upgraded.sign_in("Night Desk"))
    assert (incidents[0]["version"], incidents[0]["markedSafeAt"]) == (2, "2027-01-11T04:31:30Z")


async def test_released_sos_link_shows_its_sos(upgraded):
    trip = await fetch_trip(upgraded.client, SOS_LINK_PATH)

    assert trip["sos"]["location"]["source"] == "phone"


async def test_released_queued_sos_text_is_sent(upgraded):
    await upgraded.advance_clock(1)

    [text] = upgraded.context.adapters.sms_sender.texts_by_phone[CONTACT_PHONE]
    assert text.startswith("SOS from Passenger Trip")
