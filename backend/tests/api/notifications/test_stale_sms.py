import pytest

from tests.support.actor import assert_success, read_json
from tests.support.safety import CONTACT_PHONE, add_contact
from vahini.messages import list_sms_templates
from vahini.services.notifications.stale_sms import VALIDITY_CONDITIONS


@pytest.fixture
def restore_gateway(scenario, sms):
    """The gateway is down until the returned function is called."""
    sms.is_available = False

    async def send_queued_texts():
        sms.is_available = True
        await scenario.advance_clock(30)

    return send_queued_texts


async def test_texts_about_finished_ride_are_dropped(scenario, sms, restore_gateway):
    ride = await scenario.create_completed_ride()

    await restore_gateway()

    assert "arrived" not in " ".join(sms.texts_by_phone[ride.passenger.phone])


async def test_only_current_ride_status_is_texted(scenario, sms, restore_gateway):
    ride = await scenario.create_arrived_ride()

    await restore_gateway()

    [text] = sms.texts_by_phone[ride.passenger.phone]
    assert "has arrived" in text


async def test_cancellation_text_is_dropped_after_next_match(scenario, sms, restore_gateway):
    ride = await scenario.create_arriving_ride()
    assert_success(await ride.driver.post(f"{ride.path}/cancel"))
    await scenario.match_waiting_ride()

    await restore_gateway()

    [text] = sms.texts_by_phone[ride.passenger.phone]
    assert "on her way" in text


async def test_answered_check_is_not_texted(scenario, sms, restore_gateway):
    ride = await scenario.create_started_ride()
    assert_success(await ride.driver.post(f"{ride.path}/complete"))
    check = (await ride.passenger.fetch_json("/safety"))["check"]
    assert_success(
        await ride.passenger.post(f"{ride.path}/safety-checks/okay", {"checkId": check["id"]})
    )

    await restore_gateway()

    assert sms.texts_by_phone[ride.passenger.phone] == []


async def test_low_battery_link_is_dropped_after_ride(scenario, sms, restore_gateway):
    ride = await scenario.create_started_ride()
    await add_contact(ride.passenger)
    assert_success(await ride.passenger.post(f"{ride.path}/battery-handover"))
    assert_success(await ride.driver.post(f"{ride.path}/complete"))

    await restore_gateway()

    assert sms.texts_by_phone[CONTACT_PHONE] == []


async def test_escalation_is_dropped_once_incident_is_acknowledged(
    scenario, sms, operator, restore_gateway
):
    ride = await scenario.create_started_ride()
    sos = read_json(await ride.passenger.post(f"{ride.path}/sos"))
    await scenario.advance_clock(60)
    assert_success(await operator.post(f"/ops/incidents/{sos['id']}/ownership"))

    await restore_gateway()

    assert sms.texts_by_phone[operator.phone] == []


async def test_suspension_text_is_dropped_once_account_is_restored(
    sms, operator, passenger, restore_gateway
):
    assert_success(
        await operator.post(f"/ops/users/{passenger.id}/suspension", {"reason": "Abuse"})
    )
    assert_success(await operator.send_request("DELETE", f"/ops/users/{passenger.id}/suspension"))

    await restore_gateway()

    assert sms.texts_by_phone[passenger.phone] == ["Vahini: your account is active again."]


def test_every_queued_template_has_a_condition():
    keys = {name.partition(".")[2] for name in list_sms_templates("https://vahini.test")}

    # The sign-in code is not queued. The others are queued under the key of the text they vary.
    assert keys - set(VALIDITY_CONDITIONS) == {
        "sign_in_code",
        "sos_with_position_time",
        "sos_without_position",
        "sos_for_guest",
        "guest_ride_cancelled",
        "guest_safety_check",
        "guest_left_pickup",
        "booker_ride_matched",
        "booker_driver_arrived",
        "booker_safety_check",
        "booker_left_pickup",
    }
