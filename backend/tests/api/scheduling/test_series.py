from datetime import UTC, datetime, time
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import update

from tests.support.actor import assert_success, get_error
from tests.support.debts import create_unpaid_ride, list_notice_values
from tests.support.scenario import PICKUP, BookedRide
from tests.support.upcoming import (
    DAY_S,
    HOUR_S,
    add_reservation,
    book_ahead,
    book_many_ahead,
    list_upcoming,
    request_booking_ahead,
)
from vahini.domain.scheduled_ride import calculate_next_occurrence
from vahini.models.fare import FareRule

EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]


async def arrive_for_next_occurrence(scenario, passenger):
    """A new driver is at the pickup at the booked time."""
    pickup_at = datetime.fromisoformat((await list_upcoming(passenger, "pickupAt"))[0])
    await scenario.advance_clock((pickup_at - scenario.context.get_now()).total_seconds() - 60)
    driver = await scenario.create_online_driver(distance_m=100)
    await scenario.advance_clock(1)
    view = await passenger.fetch_json("/rides/current")
    ride = BookedRide(view["id"], view["code"], passenger, driver)
    assert_success(await scenario.answer_offer(driver, ride))
    assert_success(await driver.post(f"{ride.path}/arrive"))
    return ride


async def miss_next_occurrence(scenario, passenger):
    ride = await arrive_for_next_occurrence(scenario, passenger)
    await scenario.wait_with_pings(ride.driver, 400, PICKUP)
    assert_success(await ride.driver.post(f"{ride.path}/cancel", {"reason": "no_show"}))
    await scenario.advance_clock(60)


async def take_next_occurrence(scenario, passenger):
    ride = await arrive_for_next_occurrence(scenario, passenger)
    assert_success(await ride.driver.post(f"{ride.path}/start", {"code": ride.code}))
    await scenario.complete_trip(ride)
    assert_success(await ride.driver.post(f"{ride.path}/cash-confirmation"))
    await scenario.advance_clock(60)


async def test_occurrences_exist_seven_days_ahead(scenario, passenger):
    await book_ahead(scenario, passenger, weekdays=[1, 2, 4])

    assert await list_upcoming(passenger, "pickupAt") == [
        "2027-01-12T04:30:00Z",
        "2027-01-14T04:30:00Z",
        "2027-01-18T04:30:00Z",
    ]


async def test_weekday_is_local(scenario, passenger):
    # Tuesday 02:00 local time is Monday in UTC.
    await book_ahead(scenario, passenger, 16 * HOUR_S, weekdays=[2, 3])

    assert await list_upcoming(passenger, "pickupAt") == [
        "2027-01-11T20:30:00Z",
        "2027-01-12T20:30:00Z",
    ]


def test_next_occurrence_keeps_wall_clock_time_across_offset_change():
    after = datetime(2027, 3, 22, 9, tzinfo=UTC)

    pickup_at = calculate_next_occurrence(after, [1], time(9), ZoneInfo("Europe/London"))

    assert pickup_at == datetime(2027, 3, 29, 8, tzinfo=UTC)


@pytest.mark.parametrize("weekdays", [[0], [8], ["1"]])
async def test_invalid_weekday_is_refused(scenario, passenger, weekdays):
    response = await request_booking_ahead(scenario, passenger, weekdays=weekdays)

    assert response.status_code == 422


async def test_fare_rule_change_prices_only_later_occurrences(scenario, context, passenger):
    ride = await book_ahead(scenario, passenger, 3 * DAY_S, weekdays=[2, 4])
    async with context.begin_transaction() as session:
        await session.execute(update(FareRule).values(minimum=900))

    await scenario.advance_clock(DAY_S)

    assert await list_upcoming(passenger, "estimatedFare") == [ride["estimatedFare"], 900]


async def test_only_first_occurrence_carries_fee(scenario, passenger):
    await scenario.create_ride_with_fee(passenger=passenger)

    await book_ahead(scenario, passenger, weekdays=[2, 3])

    assert await list_upcoming(passenger, "carriedFee") == [30, 0]


async def test_skipped_occurrence_is_not_created_again(scenario, passenger):
    ride = await book_ahead(scenario, passenger, weekdays=[2, 3])

    assert_success(await passenger.delete(f"/scheduled-rides/{ride['id']}"))
    await scenario.advance_clock(DAY_S)

    assert await list_upcoming(passenger, "pickupAt") == [
        "2027-01-13T04:30:00Z",
        "2027-01-19T04:30:00Z",
    ]


async def test_ended_series_has_no_further_occurrences(scenario, passenger):
    ride = await book_ahead(scenario, passenger, weekdays=[2, 3])

    assert_success(await passenger.delete(f"/ride-series/{ride['series']['id']}"))
    await scenario.advance_clock(DAY_S)

    assert await list_upcoming(passenger, "id") == []


async def test_ending_series_notifies_reserved_driver(scenario, passenger):
    ride = await book_ahead(scenario, passenger, weekdays=[2])
    driver = await add_reservation(scenario, ride)

    assert_success(await passenger.delete(f"/ride-series/{ride['series']['id']}"))

    assert await list_notice_values(driver, "reservation_cancelled", "scheduledRideId") == [
        ride["id"]
    ]


async def test_series_of_other_passenger_is_not_found(scenario, passenger):
    ride = await book_ahead(scenario, await scenario.create_passenger(), weekdays=[2])

    assert (await passenger.delete(f"/ride-series/{ride['series']['id']}")).status_code == 404


async def test_fourth_series_is_refused(scenario, passenger):
    await book_many_ahead(scenario, passenger, 3, weekdays=[2])

    response = await request_booking_ahead(scenario, passenger, weekdays=[2])

    assert get_error(response) == (409, "series_limit_reached")


async def test_series_beyond_upcoming_limit_stores_nothing(scenario, passenger):
    await book_many_ahead(scenario, passenger, 19)

    response = await request_booking_ahead(scenario, passenger, weekdays=[2, 3])

    assert get_error(response) == (409, "limit_reached")
    assert await list_upcoming(passenger, "series") == [None] * 19


async def test_unpaid_trips_defer_new_occurrences(scenario, passenger):
    await book_ahead(scenario, passenger, 3 * DAY_S, weekdays=[2, 4])
    await create_unpaid_ride(scenario, passenger)
    await create_unpaid_ride(scenario, passenger)

    await scenario.advance_clock(DAY_S)

    assert "2027-01-19T04:30:00Z" not in await list_upcoming(passenger, "pickupAt")


async def test_outage_creates_no_past_occurrences(scenario, passenger):
    await book_ahead(scenario, passenger, weekdays=[2])

    await scenario.advance_clock(16 * DAY_S)

    assert await list_upcoming(passenger, "pickupAt") == ["2027-02-02T04:30:00Z"]


async def test_occurrence_that_was_never_created_is_announced(scenario, passenger):
    await book_ahead(scenario, passenger, weekdays=[2])

    await scenario.advance_clock(16 * DAY_S)

    assert sorted(await list_notice_values(passenger, "schedule_expired", "pickupAt")) == [
        "2027-01-12T04:30:00Z",
        "2027-01-19T04:30:00Z",
        "2027-01-26T04:30:00Z",
    ]


async def test_two_consecutive_no_shows_end_series(scenario, passenger):
    await book_ahead(scenario, passenger, weekdays=EVERY_DAY)
    await miss_next_occurrence(scenario, passenger)

    await miss_next_occurrence(scenario, passenger)

    assert await list_upcoming(passenger, "id") == []
    assert await list_notice_values(passenger, "series_ended", "pickupAt") == [
        "2027-01-13T04:30:00Z"
    ]


async def test_trip_resets_no_show_count(scenario, passenger):
    await book_ahead(scenario, passenger, weekdays=EVERY_DAY)
    await miss_next_occurrence(scenario, passenger)
    await take_next_occurrence(scenario, passenger)

    await miss_next_occurrence(scenario, passenger)

    assert await list_upcoming(passenger, "status") == ["open"] * 7
