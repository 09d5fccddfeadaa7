from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.support.actor import assert_success, get_error, read_json
from tests.support.debts import create_unpaid_ride, list_notice_values, waive_fee
from tests.support.scenario import DROP, PICKUP, build_booking
from tests.support.sms import update_user
from tests.support.upcoming import (
    DAY_S,
    HOUR_S,
    add_reservation,
    book_ahead,
    book_many_ahead,
    create_quote_ahead,
    list_upcoming,
    request_booking_ahead,
    request_quote_ahead,
)
from vahini.domain.enums import UserStatus
from vahini.models.scheduling import ScheduledRide


async def count_scheduled_rides(context):
    async with context.begin_transaction() as session:
        return await session.scalar(select(func.count()).select_from(ScheduledRide))


async def test_config_has_time_zone_and_lead_range(client):
    config = read_json(await client.get("/config"))

    assert config["timeZone"] == "Asia/Kolkata"
    assert (config["minScheduleLeadS"], config["maxScheduleLeadS"]) == (1800, 1_209_600)


@pytest.mark.parametrize(
    ("lead_s", "expected"),
    [
        (1799, (422, "pickup_time_out_of_range")),
        (1800, (200, None)),
        (14 * DAY_S, (200, None)),
        (14 * DAY_S + 1, (422, "pickup_time_out_of_range")),
    ],
)
async def test_quote_checks_lead_range(scenario, passenger, lead_s, expected):
    assert get_error(await request_quote_ahead(scenario, passenger, lead_s)) == expected


async def test_quote_refuses_time_without_offset(passenger):
    body = {"pickup": PICKUP, "drop": DROP, "pickupAt": "2027-01-12T10:00:00"}

    assert (await passenger.post("/quotes", body)).status_code == 422


async def test_quote_uses_traffic_of_pickup_hour(scenario, passenger):
    night_quote = await create_quote_ahead(scenario, passenger, 17 * HOUR_S)
    morning_quote = await scenario.create_quote(passenger)
    await scenario.advance_clock(17 * HOUR_S)

    assert night_quote["durationS"] == (await scenario.create_quote(passenger))["durationS"]
    assert night_quote["durationS"] < morning_quote["durationS"]


async def test_booking_is_open_at_quoted_time(scenario, passenger):
    ride = await book_ahead(scenario, passenger)

    assert (ride["status"], ride["pickupAt"]) == ("open", "2027-01-12T04:30:00Z")
    assert (ride["driver"], ride["rideId"], ride["series"]) == (None, None, None)


async def test_retry_returns_same_ride(scenario, passenger):
    booking = build_booking(await create_quote_ahead(scenario, passenger))
    ride = read_json(await passenger.post("/scheduled-rides", booking))

    assert read_json(await passenger.post("/scheduled-rides", booking))["id"] == ride["id"]


async def test_on_demand_quote_cannot_be_scheduled(scenario, passenger):
    booking = build_booking(await scenario.create_quote(passenger))

    assert get_error(await passenger.post("/scheduled-rides", booking)) == (404, "not_found")


async def test_quote_ahead_cannot_be_booked_on_demand(scenario, passenger):
    booking = build_booking(await create_quote_ahead(scenario, passenger))

    assert get_error(await passenger.post("/rides", booking)) == (404, "not_found")


async def test_expired_quote_is_refused(scenario, passenger):
    booking = build_booking(await create_quote_ahead(scenario, passenger))
    await scenario.advance_clock(300)

    assert (await passenger.post("/scheduled-rides", booking)).json()["code"] == "quote_expired"


async def test_booking_requires_woman_traveller(scenario, passenger):
    response = await request_booking_ahead(scenario, passenger, womanTravellerConfirmed=False)

    assert get_error(response) == (422, "woman_traveller_required")


async def test_suspended_passenger_cannot_book(scenario, context, passenger):
    booking = build_booking(await create_quote_ahead(scenario, passenger))
    await update_user(context, passenger, status=UserStatus.SUSPENDED)

    response = await passenger.post("/scheduled-rides", booking)

    assert get_error(response) == (403, "account_suspended")


async def test_paused_passenger_cannot_book(scenario, context, passenger):
    paused_until = context.get_now() + timedelta(minutes=1)
    await update_user(context, passenger, booking_paused_until=paused_until)

    assert get_error(await request_booking_ahead(scenario, passenger)) == (429, "booking_paused")


async def test_two_unpaid_trips_refuse_booking(scenario, passenger):
    await create_unpaid_ride(scenario, passenger)
    await create_unpaid_ride(scenario, passenger)

    assert get_error(await request_booking_ahead(scenario, passenger)) == (409, "unpaid_trips")


async def test_21st_upcoming_ride_is_refused(scenario, passenger):
    await book_many_ahead(scenario, passenger, 20)

    assert get_error(await request_booking_ahead(scenario, passenger)) == (409, "limit_reached")


async def test_list_is_soonest_first(scenario, passenger):
    await book_ahead(scenario, passenger, 2 * DAY_S)
    await book_ahead(scenario, passenger, DAY_S)

    assert await list_upcoming(passenger, "pickupAt") == [
        "2027-01-12T04:30:00Z",
        "2027-01-13T04:30:00Z",
    ]


async def test_reserved_ride_shows_only_first_name_rating_and_model(scenario, passenger):
    await add_reservation(scenario, await book_ahead(scenario, passenger))

    [driver] = await list_upcoming(passenger, "driver")

    assert (driver["name"], sorted(driver)) == (
        "Lakshmi",
        ["name", "ratingAvg", "vehicleColour", "vehicleModel"],
    )


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_ride_of_other_passenger_is_not_found(scenario, passenger, method):
    ride = await book_ahead(scenario, await scenario.create_passenger())

    response = await passenger.send_request(method, f"/scheduled-rides/{ride['id']}")

    assert get_error(response) == (404, "not_found")


async def test_fee_is_assigned_to_first_of_two_quoted_rides(scenario, passenger):
    await scenario.create_ride_with_fee(passenger=passenger)
    earlier_quote = await create_quote_ahead(scenario, passenger, 2 * DAY_S)
    await book_ahead(scenario, passenger)

    assert_success(await passenger.post("/scheduled-rides", build_booking(earlier_quote)))

    assert await list_upcoming(passenger, "carriedFee") == [30, 0]


async def test_fee_charged_after_quote_is_not_carried(scenario, passenger):
    booking = build_booking(await create_quote_ahead(scenario, passenger))
    await scenario.create_ride_with_fee(passenger=passenger)

    assert read_json(await passenger.post("/scheduled-rides", booking))["carriedFee"] == 0


async def test_fee_settled_on_other_ride_is_no_longer_carried(scenario, passenger):
    await scenario.create_ride_with_fee(passenger=passenger)
    await book_ahead(scenario, passenger)

    await scenario.create_paid_ride(passenger=passenger)

    assert await list_upcoming(passenger, "carriedFee") == [0]


async def test_waived_fee_is_no_longer_carried(scenario, passenger, operator):
    fee_ride = await scenario.create_ride_with_fee(passenger=passenger)
    await book_ahead(scenario, passenger)

    await waive_fee(operator, fee_ride)

    assert await list_upcoming(passenger, "carriedFee") == [0]


async def test_cancelling_reserved_ride_is_free_and_notifies_driver(scenario, passenger):
    ride = await book_ahead(scenario, passenger)
    driver = await add_reservation(scenario, ride)

    assert_success(await passenger.delete(f"/scheduled-rides/{ride['id']}"))

    assert await list_upcoming(passenger, "id") == []
    assert (await scenario.create_quote(passenger))["carriedFee"] == 0
    assert await list_notice_values(driver, "reservation_cancelled", "pickupAt") == [
        "2027-01-12T04:30:00Z"
    ]


async def test_cancelling_is_repeatable(scenario, passenger):
    path = f"/scheduled-rides/{(await book_ahead(scenario, passenger))['id']}"
    assert_success(await passenger.delete(path))

    assert read_json(await passenger.delete(path))["status"] == "cancelled"


async def test_cancelling_during_search_cancels_ride(scenario, passenger):
    ride = await book_ahead(scenario, passenger, HOUR_S)
    await scenario.advance_clock(50 * 60)

    view = read_json(await passenger.delete(f"/scheduled-rides/{ride['id']}"))

    assert (await passenger.fetch_json(f"/rides/{view['rideId']}"))["status"] == "cancelled"


async def test_cancelling_matched_ride_is_refused(scenario, passenger):
    ride = await book_ahead(scenario, passenger, HOUR_S)
    await scenario.advance_clock(50 * 60)
    await scenario.match_waiting_ride()

    response = await passenger.delete(f"/scheduled-rides/{ride['id']}")

    assert get_error(response) == (409, "wrong_state")


async def test_passenger_deletion_cancels_reservation(scenario, passenger):
    ride = await book_ahead(scenario, passenger)
    driver = await add_reservation(scenario, ride)

    assert_success(await passenger.delete("/me"))

    assert await list_notice_values(driver, "reservation_cancelled", "scheduledRideId") == [
        ride["id"]
    ]


async def test_driver_deletion_reopens_ride(scenario, passenger):
    driver = await add_reservation(scenario, await book_ahead(scenario, passenger))

    assert_success(await driver.delete("/me"))

    assert await list_upcoming(passenger, "status") == ["open"]


async def test_erasure_deletes_scheduled_rides(scenario, context, passenger):
    await book_ahead(scenario, passenger, weekdays=[2])
    assert_success(await passenger.delete("/me"))

    await scenario.advance_clock(30 * DAY_S)

    assert await count_scheduled_rides(context) == 0


@pytest.mark.parametrize(("elapsed_s", "expected_count"), [(91 * DAY_S - 1, 1), (91 * DAY_S, 0)])
async def test_retention_ends_90_days_after_pickup_time(
    scenario, context, passenger, elapsed_s, expected_count
):
    await book_ahead(scenario, passenger)

    await scenario.advance_clock(elapsed_s)

    assert await count_scheduled_rides(context) == expected_count
