import asyncio
import re
from datetime import timedelta

import pytest

from tests.support.actor import assert_success, read_json
from tests.support.database import fetch_column
from tests.support.fakes import START_TIME
from tests.support.safety import CONTACT_PHONE, add_contact, list_open_incidents
from tests.support.sms import LANDLINE_PHONE, store_contact
from vahini.domain.geo import Point
from vahini.domain.location import Location, LocationSource
from vahini.models.account import User
from vahini.models.message import SmsRecipient
from vahini.services.notifications.outbox import send_due_messages
from vahini.services.safety.sos_texts import SosText, render_sos_text

DAY_S = 24 * 3600
POINT = Point(12.9719, 77.6412)
TEXT_KINDS = {"SOS from": "sos", "Vahini: our safety team": "resolved", "Vahini:": "safe"}


@pytest.fixture
async def ride(scenario):
    ride = await scenario.create_started_ride()
    await add_contact(ride.passenger)
    return ride


@pytest.fixture
def press_sos(scenario, ride):
    """Each call is a new press, after which the outbox runs and one second passes."""

    async def send_press():
        raised_at = scenario.context.get_now().isoformat()
        sos = read_json(await ride.passenger.post(f"{ride.path}/sos", {"raisedAt": raised_at}))
        await send_due_messages(scenario.context)
        scenario.context.adapters.clock.advance_time(1)
        return sos

    return send_press


@pytest.fixture
def mark_safe(context, ride):
    async def send_safe():
        assert_success(await ride.passenger.post("/safety/sos/safe"))
        await send_due_messages(context)

    return send_safe


@pytest.fixture
async def ten_contacts(ride, press_sos):
    phones = [f"+91987650200{index}" for index in range(10)]
    for phone in phones:
        await add_contact(ride.passenger, emergencyContactPhone=phone)
        await press_sos()
    return phones


def list_text_kinds(sms, phone=CONTACT_PHONE):
    return [
        TEXT_KINDS[re.match("|".join(TEXT_KINDS), text)[0]] for text in sms.texts_by_phone[phone]
    ]


async def fetch_alert_status(ride):
    return (await ride.passenger.fetch_json("/safety"))["sos"]["contactAlertStatus"]


@pytest.mark.parametrize(
    ("location", "expected_position"),
    [
        (
            Location(POINT, LocationSource.PHONE, START_TIME),
            "Her phone's position: Domlur (12.97190, 77.64120). ",
        ),
        (
            Location(POINT, LocationSource.VEHICLE, START_TIME + timedelta(minutes=21)),
            "The vehicle's position at 11/01/2027 10:21: Domlur (12.97190, 77.64120). ",
        ),
        (
            Location(POINT, LocationSource.PICKUP, None),
            "Her booked pickup: Domlur (12.97190, 77.64120). ",
        ),
        (
            Location(POINT, LocationSource.DROP, None),
            "Her booked drop: Domlur (12.97190, 77.64120). ",
        ),
        (
            Location(POINT, LocationSource.TRIP_END, START_TIME),
            "Where her trip ended: Domlur (12.97190, 77.64120). ",
        ),
        (None, ""),
    ],
)
def test_sos_text_is_dated_and_names_position_source(context, location, expected_position):
    sos = SosText(START_TIME, location, "Domlur", "KA01AB1234", "https://vahini.test/trip?t=a")

    text = render_sos_text(context, User(name="Asha Rao", language="en"), sos)

    assert text == (
        "SOS from Asha Rao, pressed 11/01/2027 10:00. Follow live: https://vahini.test/trip?t=a"
        f" If you can't reach her, call 112. {expected_position}Vahini vehicle: KA01AB1234."
    )


async def test_sos_to_stored_landline_fails(context, sms, ride, press_sos):
    await store_contact(context, ride.passenger, LANDLINE_PHONE)

    sos = await press_sos()

    assert (sos["contactAlertStatus"], sms.texts_by_phone[LANDLINE_PHONE]) == ("failed", [])


async def test_refused_text_shows_as_failed_to_reporter_and_operations(
    sms, operator, ride, press_sos
):
    sms.is_refusing = True

    await press_sos()

    [incident] = await list_open_incidents(operator)
    assert (await fetch_alert_status(ride), incident["contactAlertStatus"]) == ("failed", "failed")


async def test_refused_text_is_not_retried(scenario, sms, press_sos):
    sms.is_refusing = True
    await press_sos()
    sms.is_refusing = False

    await scenario.advance_clock(60)

    assert list_text_kinds(sms) == []


async def test_expired_text_shows_as_failed(scenario, sms, ride, press_sos):
    sms.is_available = False
    await press_sos()

    await scenario.advance_clock(DAY_S)

    assert await fetch_alert_status(ride) == "failed"


@pytest.mark.parametrize(
    ("delay_s", "expected_kinds", "expected_status"),
    [(117, ["sos", "safe"], "queued"), (118, ["sos", "safe", "sos"], "sent")],
)
async def test_press_after_safe_text_is_deferred_to_two_minutes(
    scenario, sms, ride, press_sos, mark_safe, delay_s, expected_kinds, expected_status
):
    await press_sos()
    await mark_safe()
    await press_sos()

    await scenario.advance_clock(delay_s)

    assert (list_text_kinds(sms), await fetch_alert_status(ride)) == (
        expected_kinds,
        expected_status,
    )


async def test_newer_press_supersedes_unsent_text(scenario, sms, press_sos):
    sms.is_available = False
    await press_sos()
    await scenario.advance_clock(60)
    await press_sos()
    sms.is_available = True

    await scenario.advance_clock(30)
    await scenario.advance_clock(120)

    [text] = sms.texts_by_phone[CONTACT_PHONE]
    assert "pressed 11/01/2027 10:01" in text


async def test_alternating_sos_and_safe_sends_one_pair(scenario, sms, ride, press_sos, mark_safe):
    await press_sos()
    await mark_safe()
    await press_sos()

    await mark_safe()
    await scenario.advance_clock(120)

    assert (list_text_kinds(sms), await fetch_alert_status(ride)) == (["sos", "safe"], "sent")


async def test_safe_text_follows_unsent_sos_text(scenario, sms, press_sos, mark_safe):
    sms.is_available = False
    await press_sos()
    await mark_safe()
    sms.is_available = True

    await scenario.advance_clock(60)

    assert list_text_kinds(sms) == ["sos", "safe"]


async def test_safe_text_is_not_sent_after_refused_sos_text(sms, press_sos, mark_safe):
    sms.is_refusing = True
    await press_sos()
    sms.is_refusing = False

    await mark_safe()

    assert list_text_kinds(sms) == []


async def test_safe_text_goes_to_number_that_got_sos(sms, ride, press_sos, mark_safe):
    await press_sos()
    await add_contact(ride.passenger, emergencyContactPhone="+919876505678")

    await mark_safe()

    assert (list_text_kinds(sms), list_text_kinds(sms, "+919876505678")) == (["sos", "safe"], [])


async def test_safe_text_follows_sos_text_that_was_in_flight(
    scenario, sms, press_sos, mark_safe, monkeypatch
):
    send_sms = sms.send_sms

    async def mark_safe_while_sending(phone, text):
        monkeypatch.undo()
        await mark_safe()
        await send_sms(phone, text)

    await scenario.advance_clock(0)
    monkeypatch.setattr(sms, "send_sms", mark_safe_while_sending)
    await press_sos()

    await scenario.advance_clock(0)

    assert list_text_kinds(sms) == ["sos", "safe"]


async def test_resolution_is_texted(scenario, sms, operator, press_sos):
    sos = await press_sos()

    assert_success(await operator.post(f"/ops/incidents/{sos['id']}/resolution", {}))
    await scenario.advance_clock(0)

    assert list_text_kinds(sms) == ["sos", "resolved"]


@pytest.mark.usefixtures("ten_contacts")
async def test_eleventh_number_fails_while_operations_is_alerted(sms, operator, ride, press_sos):
    await add_contact(ride.passenger)

    await press_sos()

    [incident] = await list_open_incidents(operator)
    assert (incident["contactAlertStatus"], list_text_kinds(sms)) == ("failed", [])


@pytest.fixture
async def twelve_queued_texts(context, ride):
    for index in range(12):
        await add_contact(ride.passenger, emergencyContactPhone=f"+9198765020{index:02d}")
        context.adapters.clock.advance_time(1)
        assert_success(
            await ride.passenger.post(
                f"{ride.path}/sos", {"raisedAt": context.get_now().isoformat()}
            )
        )


@pytest.mark.usefixtures("twelve_queued_texts")
async def test_daily_limit_holds_across_concurrent_workers(context, sms):
    await asyncio.gather(send_due_messages(context), send_due_messages(context))

    assert len(sms.texts_by_phone) == 10


@pytest.mark.usefixtures("ten_contacts")
async def test_daily_limit_covers_low_battery_text(ride):
    await add_contact(ride.passenger)

    handover = read_json(await ride.passenger.post(f"{ride.path}/battery-handover"))

    assert handover["wasContactTexted"] is False


async def test_daily_limit_exempts_existing_recipient(scenario, sms, ten_contacts, press_sos):
    await scenario.advance_clock(120)

    await press_sos()

    assert list_text_kinds(sms, ten_contacts[-1]) == ["sos", "sos"]


@pytest.mark.usefixtures("ten_contacts")
async def test_daily_limit_ends_after_a_day(scenario, sms, ride, press_sos):
    await scenario.advance_clock(DAY_S)
    await add_contact(ride.passenger)

    await press_sos()

    assert list_text_kinds(sms) == ["sos"]


async def test_recipient_is_kept_while_sos_is_open(scenario, context, press_sos):
    await press_sos()

    await scenario.advance_clock(DAY_S)

    assert await fetch_column(context, SmsRecipient.phone) == [CONTACT_PHONE]


async def test_recipient_is_deleted_a_day_after_last_text(scenario, context, operator, press_sos):
    sos = await press_sos()
    assert_success(await operator.post(f"/ops/incidents/{sos['id']}/resolution", {}))
    await scenario.advance_clock(0)

    await scenario.advance_clock(DAY_S)

    assert await fetch_column(context, SmsRecipient.phone) == []
