from uuid import uuid4

import pytest

from tests.support.actor import assert_success, get_error, read_json
from tests.support.safety import (
    fetch_check_trigger,
    fetch_open_incident,
    list_open_incidents,
    raise_sos,
)
from tests.support.scenario import DROP, PICKUP, move_north

PRESS_TIME = "2027-01-11T04:30:00Z"


@pytest.fixture
async def ride(scenario):
    return await scenario.create_started_ride()


@pytest.fixture
async def sos_path(ride):
    incident = read_json(await raise_sos(ride.passenger, ride, raisedAt=PRESS_TIME))
    return f"/ops/incidents/{incident['id']}"


async def stop_until_check_expires(scenario, ride, point):
    await scenario.wait_with_pings(ride.driver, 600, point)
    await scenario.wait_with_pings(ride.driver, 180, point)


async def acknowledge_and_mark_safe(operator, ride):
    incident = await fetch_open_incident(operator)
    assert_success(await operator.post(f"/ops/incidents/{incident['id']}/ownership"))
    assert_success(await ride.passenger.post(f"{ride.path}/safety-checks/okay"))


@pytest.fixture
async def deviated_ride(scenario, ride):
    """Its route_deviation incident is open and unacknowledged."""
    await scenario.wait_with_pings(ride.driver, 5)
    await scenario.wait_with_pings(ride.driver, 120, move_north(2000))
    await scenario.wait_with_pings(ride.driver, 180, move_north(2200))
    return ride


async def end_trip_and_let_check_expire(scenario, ride):
    assert_success(await ride.driver.post(f"{ride.path}/complete"))
    await scenario.advance_clock(180)


async def test_events_are_listed_in_order(operator, ride, sos_path):
    assert_success(await operator.post(f"{sos_path}/ownership"))
    assert_success(await ride.passenger.post("/safety/sos/safe"))
    assert_success(await raise_sos(ride.passenger, ride))
    assert_success(await operator.post(f"{sos_path}/notes", {"text": "Called twice"}))

    incident = read_json(await operator.post(f"{sos_path}/resolution"))

    kinds = [event["kind"] for event in incident["events"]]
    assert kinds == ["raised", "taken", "marked_safe", "raised", "note", "resolved"]


async def test_second_expired_check_alerts_again(scenario, operator, deviated_ride):
    await acknowledge_and_mark_safe(operator, deviated_ride)

    await end_trip_and_let_check_expire(scenario, deviated_ride)

    [incident] = await list_open_incidents(operator)
    state = incident["incidentType"], incident["status"], incident["markedSafeAt"]
    assert state == ("early_ending", "open", None)


async def test_second_expired_check_is_escalated(scenario, sms, operator, deviated_ride):
    await acknowledge_and_mark_safe(operator, deviated_ride)
    await end_trip_and_let_check_expire(scenario, deviated_ride)

    await scenario.advance_clock(60)

    assert len(sms.texts_by_phone[operator.phone]) == 1


async def test_second_long_stop_alerts_again(scenario, operator, ride):
    await stop_until_check_expires(scenario, ride, PICKUP)
    await acknowledge_and_mark_safe(operator, ride)

    await stop_until_check_expires(scenario, ride, move_north(-500))

    [incident] = await list_open_incidents(operator)
    assert (incident["status"], incident["markedSafeAt"]) == ("open", None)


async def test_low_priority_alarm_does_not_hide_unacknowledged_urgent_one(
    scenario, operator, deviated_ride
):
    await stop_until_check_expires(scenario, deviated_ride, move_north(2200))

    [incident] = await list_open_incidents(operator)
    assert (incident["incidentType"], incident["priority"]) == ("route_deviation", 1)


async def test_restored_signal_keeps_incident_with_other_cause(scenario, operator, deviated_ride):
    await acknowledge_and_mark_safe(operator, deviated_ride)
    await scenario.advance_clock(90)

    await scenario.wait_with_pings(deviated_ride.driver, 5, move_north(2400))

    incident = await fetch_open_incident(operator)
    assert incident["incidentType"] == "route_deviation"
    assert [event["kind"] for event in incident["events"][-2:]] == [
        "signal_lost",
        "signal_restored",
    ]


async def test_new_press_alerts_again_while_sos_is_acknowledged(operator, ride, sos_path):
    assert_success(await operator.post(f"{sos_path}/ownership"))

    assert_success(await raise_sos(ride.passenger, ride))

    assert (await operator.fetch_json("/ops/workload"))["untakenUrgentIncidentCount"] == 1


@pytest.mark.usefixtures("sos_path")
async def test_new_press_closes_check(scenario, ride):
    await scenario.wait_with_pings(ride.driver, 330)
    assert await fetch_check_trigger(ride) == "long_stop"

    assert_success(await raise_sos(ride.passenger, ride))

    assert await fetch_check_trigger(ride) is None


@pytest.mark.usefixtures("sos_path")
async def test_new_press_does_not_postpone_escalation(scenario, sms, operator, ride):
    await scenario.advance_clock(50)
    assert_success(await raise_sos(ride.passenger, ride))

    await scenario.advance_clock(10)

    assert len(sms.texts_by_phone[operator.phone]) == 1


async def test_retry_of_press_adds_no_event(operator, ride, sos_path):
    assert_success(await raise_sos(ride.passenger, ride, raisedAt=PRESS_TIME))

    assert (await operator.fetch_json(sos_path))["version"] == 1


async def test_retry_of_resolved_press_opens_no_incident(operator, ride, sos_path):
    assert_success(await operator.post(f"{sos_path}/resolution"))

    assert_success(await raise_sos(ride.passenger, ride, raisedAt=PRESS_TIME))

    assert await list_open_incidents(operator) == []


@pytest.mark.parametrize("body", [{"version": 2}, None])
async def test_resolution_is_refused_after_unread_alarm(operator, ride, sos_path, body):
    assert_success(await operator.post(f"{sos_path}/ownership"))
    assert_success(await raise_sos(ride.passenger, ride))

    response = await operator.post(f"{sos_path}/resolution", body)

    assert get_error(response) == (409, "incident_changed")


async def test_resolution_is_accepted_after_unread_note(scenario, operator, sos_path):
    colleague = await scenario.create_operator()
    assert_success(await colleague.post(f"{sos_path}/notes", {"text": "Called the contact"}))

    incident = read_json(await operator.post(f"{sos_path}/resolution", {"version": 1}))

    assert incident["status"] == "resolved"


async def test_note_retry_stores_one_note(operator, sos_path):
    body = {"text": "Called twice", "requestId": str(uuid4())}
    assert_success(await operator.post(f"{sos_path}/notes", body))

    incident = read_json(await operator.post(f"{sos_path}/notes", body))

    assert [note["text"] for note in incident["notes"]] == ["Called twice"]


async def test_late_sos_has_pressed_and_received_times(scenario, operator, ride):
    await scenario.advance_clock(21 * 60)

    assert_success(await raise_sos(ride.passenger, ride, raisedAt=PRESS_TIME))

    incident = await fetch_open_incident(operator)
    assert (incident["raisedAt"], incident["receivedAt"]) == (PRESS_TIME, "2027-01-11T04:51:00Z")


async def test_place_follows_vehicle_during_trip(scenario, operator, ride):
    assert_success(await raise_sos(ride.passenger, ride, position=PICKUP))

    await scenario.wait_with_pings(ride.driver, 5, DROP)

    assert (await fetch_open_incident(operator))["placeLabel"] == "Koramangala"
