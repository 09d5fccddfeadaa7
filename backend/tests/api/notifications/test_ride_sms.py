import pytest

from tests.support.actor import assert_success
from tests.support.safety import CONTACT_PHONE, add_contact
from vahini.models.message import OpenSocket


@pytest.fixture
async def ride(scenario):
    return await scenario.create_arriving_ride()


async def test_passenger_without_socket_is_texted_the_match(scenario, sms, ride):
    await scenario.advance_clock(1)

    [text] = sms.texts_by_phone[ride.passenger.phone]
    assert "on her way in a white Maruti Swift" in text


@pytest.mark.parametrize(
    ("action", "expected_text"), [("arrive", "has arrived"), ("cancel", "was cancelled")]
)
async def test_passenger_without_socket_is_texted_driver_action(
    scenario, sms, ride, action, expected_text
):
    await scenario.advance_clock(1)

    assert_success(await ride.driver.post(f"{ride.path}/{action}"))
    await scenario.advance_clock(1)

    assert expected_text in sms.texts_by_phone[ride.passenger.phone][-1]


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


async def test_low_battery_sms_sends_code_and_link_once(scenario, sms, ride):
    await add_contact(ride.passenger)
    await scenario.advance_clock(1)
    assert_success(await ride.passenger.post(f"{ride.path}/battery-handover"))

    assert_success(await ride.passenger.post(f"{ride.path}/battery-handover"))
    await scenario.advance_clock(1)

    assert f"ride code is {ride.code}" in sms.texts_by_phone[ride.passenger.phone][-1]
    assert len(sms.texts_by_phone[CONTACT_PHONE]) == 1


async def test_low_battery_sms_has_code_of_replacement(scenario, sms, ride):
    assert_success(await ride.passenger.post(f"{ride.path}/battery-handover"))
    assert_success(await ride.driver.post(f"{ride.path}/cancel"))

    await scenario.match_waiting_ride()
    await scenario.advance_clock(1)

    replacement = await ride.passenger.fetch_json("/rides/current")
    texts = " ".join(sms.texts_by_phone[ride.passenger.phone])
    assert f"{replacement['code']}. Your vehicle is a white Maruti Swift, " in texts
