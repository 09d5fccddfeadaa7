import pytest

from tests.support.actor import assert_success
from tests.support.debts import list_notice_values
from tests.support.upcoming import (
    DAY_S,
    HOUR_S,
    add_reservation,
    book_ahead,
    remove_reservation,
)

RESERVED_TEXT = "Vahini: Lakshmi will drive you on 12/01/2027 10:00. Open the app for details."
WITHDRAWN_TEXT = (
    "Vahini: the driver for your ride on 12/01/2027 10:00 is no longer available."
    " We are looking for another."
)


@pytest.fixture
async def ride(scenario, passenger):
    return await book_ahead(scenario, passenger)


async def reserve_and_withdraw(scenario, ride, count):
    for _ in range(count):
        driver = await add_reservation(scenario, ride)
        await scenario.advance_clock(1)
        await remove_reservation(driver, ride)
        await scenario.advance_clock(1)


async def test_reservation_notice_names_driver(scenario, passenger, ride):
    await add_reservation(scenario, ride)

    assert await list_notice_values(passenger, "schedule_reserved", "personName") == ["Lakshmi"]


async def test_reservation_and_withdrawal_are_texted_three_times_at_most(
    scenario, sms, passenger, ride
):
    await reserve_and_withdraw(scenario, ride, 4)

    assert sms.texts_by_phone[passenger.phone] == [RESERVED_TEXT, WITHDRAWN_TEXT] * 3


async def test_newer_sms_supersedes_queued_one(scenario, sms, passenger, ride):
    first_driver = await scenario.create_driver(name="Meena Rao")
    await add_reservation(scenario, ride, first_driver)
    await remove_reservation(first_driver, ride)
    await add_reservation(scenario, ride)

    await scenario.advance_clock(1)

    assert sms.texts_by_phone[passenger.phone] == [RESERVED_TEXT]


async def test_queued_sms_is_stale_after_cancellation(scenario, sms, passenger, ride):
    await add_reservation(scenario, ride)
    assert_success(await passenger.delete(f"/scheduled-rides/{ride['id']}"))

    await scenario.advance_clock(1)

    assert sms.texts_by_phone[passenger.phone] == []


async def test_cancellation_is_texted_to_driver(scenario, sms, passenger, ride):
    driver = await add_reservation(scenario, ride)
    assert_success(await passenger.delete(f"/scheduled-rides/{ride['id']}"))

    await scenario.advance_clock(1)

    assert sms.texts_by_phone[driver.phone] == [
        "Vahini: your reservation from Indiranagar on 12/01/2027 10:00 was cancelled."
    ]


@pytest.mark.usefixtures("ride")
@pytest.mark.parametrize(
    ("elapsed_s", "expected"),
    [(23 * HOUR_S - 1, []), (23 * HOUR_S, ["2027-01-12T04:30:00Z"]), (DAY_S + HOUR_S, [])],
)
async def test_unreserved_warning_is_due_from_one_hour_before_until_pickup(
    scenario, passenger, elapsed_s, expected
):
    await scenario.advance_clock(elapsed_s)

    assert await list_notice_values(passenger, "schedule_unreserved", "pickupAt") == expected


async def test_passenger_and_driver_are_reminded_once(scenario, sms, passenger, ride):
    driver = await add_reservation(scenario, ride)
    await scenario.advance_clock(1)

    await scenario.advance_clock(23 * HOUR_S)
    await scenario.advance_clock(60)

    assert sms.texts_by_phone[passenger.phone] == [
        RESERVED_TEXT,
        "Vahini: a reminder of your ride on 12/01/2027 10:00. Lakshmi will drive you.",
    ]
    assert sms.texts_by_phone[driver.phone] == [
        "Vahini: your reserved ride from Indiranagar is on 12/01/2027 10:00."
        " Be online in the app to receive it."
    ]


async def test_ride_booked_within_the_hour_has_no_warning(scenario, passenger):
    await book_ahead(scenario, passenger, 50 * 60)

    await scenario.advance_clock(1)

    assert await list_notice_values(passenger, "schedule_unreserved") == []
