"""The clock starts on 2027-01-11 at 10:00 local time."""

import asyncio

import pytest

from tests.support.actor import assert_success, get_error
from tests.support.database import fetch_column
from tests.support.documents import CHECKLIST, fetch_licence, list_notices, record_dates
from tests.support.guests import list_texts
from tests.support.reservations import has_offer, list_ids, schedule_reserved_ride, schedule_ride
from tests.support.scenario import move_north
from vahini.models.audit import AuditEntry
from vahini.services.operations.document_expiry import send_document_reminders

YESTERDAY = "2027-01-10"
TODAY = "2027-01-11"
UNTIL_MIDNIGHT_S = 14 * 3600
DAY_S = 24 * 3600
LICENCE_REMINDER = ("document_expiring", "licence")


async def go_online(driver):
    return await driver.put("/driver/availability", {"online": True})


@pytest.mark.parametrize(
    ("valid_until", "expected_status"),
    [
        (None, "not_recorded"),
        (YESTERDAY, "expired"),
        (TODAY, "expiring"),
        ("2027-02-10", "expiring"),
        ("2027-02-11", "valid"),
    ],
)
async def test_status_follows_date(operator, driver, valid_until, expected_status):
    await record_dates(operator, driver, licenceValidUntil=valid_until)

    assert (await fetch_licence(driver))["status"] == expected_status


async def test_approval_keeps_omitted_dates(scenario, operator):
    driver = await scenario.create_driver(verification="pending")
    await record_dates(operator, driver, licenceValidUntil="2030-05-01")

    application = await record_dates(operator, driver, policeCheckValidUntil="2028-01-01")

    dates = [item["validUntil"] for item in application["documents"]]
    assert dates == ["2030-05-01", None, "2028-01-01"]


async def test_mistyped_year_is_refused(operator, driver):
    body = CHECKLIST | {"licenceValidUntil": "9999-12-31"}

    response = await operator.post(f"/ops/drivers/{driver.id}/approval", body)

    assert get_error(response) == (422, "invalid_input")


async def test_repeated_date_is_audited_once(context, operator, driver):
    await record_dates(operator, driver, licenceValidUntil="2030-05-01")
    await record_dates(operator, driver, licenceValidUntil="2030-05-01")

    assert await fetch_column(context, AuditEntry.detail) == ["licence=2030-05-01"]


@pytest.mark.parametrize(("elapsed_s", "expected_status_code"), [(-1, 200), (0, 403)])
async def test_document_expires_at_local_midnight(
    scenario, operator, driver, elapsed_s, expected_status_code
):
    await record_dates(operator, driver, licenceValidUntil=TODAY)
    await scenario.advance_clock(UNTIL_MIDNIGHT_S + elapsed_s)

    assert (await go_online(driver)).status_code == expected_status_code


@pytest.mark.parametrize(
    ("field", "document"),
    [
        ("licenceValidUntil", "licence"),
        ("insuranceValidUntil", "insurance"),
        ("policeCheckValidUntil", "police_check"),
    ],
)
async def test_going_online_names_expired_document(operator, driver, field, document):
    await record_dates(operator, driver, **{field: YESTERDAY})

    error = (await go_online(driver)).json()

    assert (error["code"], error["details"]) == ("document_expired", {"document": document})


async def test_no_offer_after_expiry_before_job_runs(scenario, context, operator, driver):
    await record_dates(operator, driver, licenceValidUntil=TODAY)
    context.adapters.clock.advance_time(UNTIL_MIDNIGHT_S)
    await scenario.send_ping(driver, move_north(100))
    await scenario.create_online_driver(distance_m=3000)

    await scenario.book_ride()

    assert not await has_offer(driver)


async def test_expiry_takes_driver_offline(scenario, operator, driver):
    await record_dates(operator, driver, licenceValidUntil=TODAY)

    await scenario.advance_clock(UNTIL_MIDNIGHT_S)

    assert (await driver.fetch_json("/driver/profile"))["online"] is False


async def test_expiry_does_not_interrupt_trip(scenario, operator):
    ride = await scenario.create_started_ride()
    await record_dates(operator, ride.driver, licenceValidUntil=YESTERDAY)

    await scenario.advance_clock(0)

    assert (await ride.fetch_view())["status"] == "in_trip"


async def test_expiry_sms_names_document_and_date(scenario, operator, driver):
    await record_dates(operator, driver, insuranceValidUntil=YESTERDAY)

    assert await list_texts(scenario, driver.phone) == [
        "Vahini: your vehicle insurance was valid until 10/01/2027."
        " Send the renewed one in the app to drive again."
    ]


@pytest.mark.parametrize(
    ("valid_until", "elapsed_s", "expected_count"),
    [
        ("2027-02-11", UNTIL_MIDNIGHT_S - 1, 0),
        ("2027-02-11", UNTIL_MIDNIGHT_S, 1),
        ("2027-02-10", DAY_S, 1),
        ("2027-01-19", UNTIL_MIDNIGHT_S - 1, 1),
        ("2027-01-19", UNTIL_MIDNIGHT_S, 2),
        ("2027-01-18", DAY_S, 1),
    ],
)
async def test_reminders_at_30_and_7_days_are_sent_once(
    scenario, operator, driver, valid_until, elapsed_s, expected_count
):
    await record_dates(operator, driver, licenceValidUntil=valid_until)
    await scenario.advance_clock(0)

    await scenario.advance_clock(elapsed_s)

    assert await list_notices(driver) == [LICENCE_REMINDER] * expected_count


async def test_queued_reminder_is_dropped_after_renewal(scenario, sms, operator, driver):
    sms.is_available = False
    await record_dates(operator, driver, licenceValidUntil=TODAY)
    await scenario.advance_clock(0)
    await record_dates(operator, driver, licenceValidUntil="2030-01-11")
    sms.is_available = True

    await scenario.advance_clock(60)

    assert [text for text in sms.texts_by_phone[driver.phone] if "2027" in text] == []


async def test_concurrent_workers_send_one_reminder(context, operator, driver):
    await record_dates(operator, driver, licenceValidUntil=TODAY)

    await asyncio.gather(send_document_reminders(context), send_document_reminders(context))

    assert await list_notices(driver) == [LICENCE_REMINDER]


async def test_expired_document_refuses_reservation(scenario, operator, driver):
    booking = await schedule_ride(scenario)
    await record_dates(operator, driver, licenceValidUntil=YESTERDAY)

    assert get_error(await driver.put(booking.reservation_path)) == (403, "document_expired")


async def test_ride_after_date_cannot_be_reserved(scenario, operator, driver):
    booking = await schedule_ride(scenario, lead_min=14 * 60)
    await record_dates(operator, driver, licenceValidUntil=TODAY)

    assert get_error(await driver.put(booking.reservation_path)) == (403, "document_expired")


async def test_ride_on_last_valid_day_can_be_reserved(scenario, operator, driver):
    booking = await schedule_ride(scenario, lead_min=14 * 60 - 1)
    await record_dates(operator, driver, licenceValidUntil=TODAY)

    assert_success(await driver.put(booking.reservation_path))


async def test_ride_after_date_is_not_listed(scenario, operator, driver):
    await schedule_ride(scenario, lead_min=14 * 60)
    await record_dates(operator, driver, licenceValidUntil=TODAY)

    assert await list_ids(driver, "/driver/scheduled-rides") == []


async def test_earlier_date_releases_later_reservation(scenario, operator, driver):
    booking = await schedule_reserved_ride(scenario, lead_min=24 * 60, driver=driver)
    await record_dates(operator, driver, licenceValidUntil=TODAY)

    await scenario.advance_clock(0)

    assert await booking.fetch_status() == "open"
