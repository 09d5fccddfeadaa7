import re
from dataclasses import replace

import pytest

from tests.support.actor import assert_success, get_error, read_json, send_concurrently
from tests.support.database import hold_every_connection
from tests.support.safety import (
    CONTACT_PHONE,
    add_contact,
    list_open_incidents,
    list_open_types,
    raise_sos,
)
from tests.support.scenario import DROP, PICKUP
from tests.support.server import find_free_port
from tests.support.smtp import build_sender, run_smtp_server
from vahini.services.notifications.outbox import claim_due_messages


@pytest.fixture
async def ride(scenario):
    return await scenario.create_started_ride()


@pytest.mark.parametrize("role", ["passenger", "driver"])
async def test_sos_names_reporter_as_first_to_call(operator, ride, role):
    assert_success(await raise_sos(getattr(ride, role), ride))

    [incident] = await list_open_incidents(operator)

    assert incident["reporter"]["phone"] == getattr(ride, role).phone


async def test_sos_texts_contact_plate_position_and_link(scenario, sms, ride):
    await add_contact(ride.passenger)
    assert_success(await raise_sos(ride.passenger, ride, position={"lat": 12.9757, "lng": 77.6066}))

    await scenario.advance_clock(1)

    [text] = sms.texts_by_phone[CONTACT_PHONE]
    assert re.search(r"https://vahini\.test/trip\?t=\S+ .*12\.97570, 77\.60660.*KA01TS\d{4}", text)


async def test_repeated_sos_opens_one_incident(operator, ride):
    await send_concurrently(raise_sos(ride.passenger, ride) for _ in range(3))

    assert await list_open_types(operator) == ["sos"]


async def test_sos_needs_matched_ride(scenario):
    ride = await scenario.book_ride()

    assert get_error(await raise_sos(ride.passenger, ride)) == (409, "sos_unavailable")


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(1800, 200), (1801, 409)])
async def test_sos_lasts_thirty_minutes_after_ride(scenario, elapsed_s, expected_status):
    ride = await scenario.create_paid_ride()
    await scenario.advance_clock(elapsed_s)

    assert (await raise_sos(ride.passenger, ride)).status_code == expected_status


async def test_sos_queued_offline_is_accepted_late(scenario):
    ride = await scenario.create_paid_ride()
    await scenario.advance_clock(7200)

    assert (await raise_sos(ride.passenger, ride, raisedAt="2027-01-11T04:31:00Z")).is_success


async def test_sos_is_available_after_backdated_completion(scenario, operator, ride):
    await scenario.wait_with_pings(ride.driver, 5)
    await scenario.advance_clock(3600)
    assert_success(await operator.post(f"/ops{ride.path}/completion"))

    assert (await raise_sos(ride.passenger, ride)).is_success


async def test_late_sos_texts_contact_the_drop_instead_of_the_vehicle(scenario, sms):
    ride = await scenario.create_paid_ride()
    await add_contact(ride.passenger)
    await scenario.advance_clock(7200)
    assert_success(await raise_sos(ride.passenger, ride, raisedAt="2027-01-11T04:31:00Z"))

    await scenario.advance_clock(1)

    assert "Koramangala (12.93520, 77.62450)" in sms.texts_by_phone[CONTACT_PHONE][0]


async def test_second_alarm_texts_contact_the_current_position(scenario, sms, ride):
    await add_contact(ride.passenger)
    assert_success(await raise_sos(ride.passenger, ride, position=PICKUP))
    assert_success(await ride.passenger.post(f"{ride.path}/sos/safe"))
    await scenario.wait_with_pings(ride.driver, 5, DROP)

    assert_success(await raise_sos(ride.passenger, ride))
    await scenario.advance_clock(120)

    assert "Koramangala (12.93520, 77.62450)" in sms.texts_by_phone[CONTACT_PHONE][-1]


async def test_sos_succeeds_while_other_requests_hold_every_connection(context, ride):
    async with hold_every_connection(context):
        assert (await raise_sos(ride.passenger, ride)).is_success


async def test_suspended_user_can_raise_sos(operator, ride):
    assert_success(
        await operator.post(f"/ops/users/{ride.passenger.id}/suspension", {"reason": "Review"})
    )

    assert (await raise_sos(ride.passenger, ride)).is_success


async def test_sos_stays_open_after_trip_and_safe_answer(operator, ride):
    assert_success(await raise_sos(ride.passenger, ride))
    assert_success(await ride.driver.post(f"{ride.path}/complete"))

    assert_success(await ride.passenger.post(f"{ride.path}/sos/safe"))

    [incident] = await list_open_incidents(operator)
    assert incident["markedSafeAt"] == "2027-01-11T04:30:00Z"


async def test_sos_after_safe_answer_alarms_again(operator, ride):
    incident = read_json(await raise_sos(ride.passenger, ride))
    assert_success(await operator.post(f"/ops/incidents/{incident['id']}/ownership"))
    assert_success(await ride.passenger.post(f"{ride.path}/sos/safe"))

    assert_success(await raise_sos(ride.passenger, ride))

    assert (await operator.fetch_json("/ops/workload"))["untakenUrgentIncidentCount"] == 1


async def test_ownership_shows_reporter_that_sos_was_seen(operator, ride):
    incident = read_json(await raise_sos(ride.passenger, ride))

    assert_success(await operator.post(f"/ops/incidents/{incident['id']}/ownership"))

    assert (await ride.passenger.fetch_json("/safety"))["sos"]["status"] == "acknowledged"


@pytest.mark.parametrize(("elapsed_s", "expected_count"), [(59, 0), (60, 1)])
async def test_unacknowledged_sos_is_texted_to_operations(
    scenario, sms, operator, ride, elapsed_s, expected_count
):
    assert_success(await raise_sos(ride.passenger, ride))

    await scenario.advance_clock(elapsed_s)

    assert len(sms.texts_by_phone[operator.phone]) == expected_count


async def test_acknowledged_sos_is_not_texted_to_operations(scenario, sms, operator, ride):
    incident = read_json(await raise_sos(ride.passenger, ride))
    assert_success(await operator.post(f"/ops/incidents/{incident['id']}/ownership"))

    await scenario.advance_clock(60)

    assert sms.texts_by_phone[operator.phone] == []


async def test_dashboard_lists_sos_before_newer_alert(scenario, operator, ride):
    assert_success(await raise_sos(ride.passenger, ride))

    await scenario.advance_clock(90)

    assert await list_open_types(operator) == ["sos", "signal_lost"]


async def test_outbox_claims_sos_first(context, ride):
    await add_contact(ride.passenger)
    assert_success(await raise_sos(ride.passenger, ride))

    messages = await claim_due_messages(context)

    assert [message.phone for message in messages[:2]] == [CONTACT_PHONE, ride.passenger.phone]


async def test_late_safe_answer_does_not_cover_newer_press(scenario, operator, ride):
    await scenario.advance_clock(60)
    assert_success(await raise_sos(ride.passenger, ride))

    assert_success(
        await ride.passenger.post("/safety/sos/safe", {"markedAt": "2027-01-11T04:30:30Z"})
    )

    [incident] = await list_open_incidents(operator)
    assert incident["markedSafeAt"] is None


@pytest.fixture
def smtp_port(app, monkeypatch):
    """The real SMTP adapter, with nothing listening on its port yet."""
    port = find_free_port()
    context = app.state.background_context
    monkeypatch.setattr(
        context, "adapters", replace(context.adapters, sms_sender=build_sender(port))
    )
    return port


@pytest.mark.usefixtures("smtp_port")
async def test_sos_reaches_dashboard_while_smtp_is_down(scenario, operator, ride):
    await add_contact(ride.passenger)
    socket = await scenario.open_socket(operator)

    assert_success(await raise_sos(ride.passenger, ride))

    await socket.receive_event("data.changed")
    [incident] = await list_open_incidents(operator)
    assert incident["contactAlertStatus"] == "queued"


async def test_sos_sms_is_sent_after_smtp_recovers(scenario, ride, smtp_port):
    await add_contact(ride.passenger)
    assert_success(await raise_sos(ride.passenger, ride))
    await scenario.advance_clock(1)

    with run_smtp_server(smtp_port) as inbox:
        await scenario.advance_clock(5)

    assert "919876501234@gateway.test" in [message["To"] for message in inbox]
    assert (await ride.passenger.fetch_json("/safety"))["sos"]["contactAlertStatus"] == "sent"
