import asyncio

import pytest

from tests.support.actor import assert_success
from tests.support.database import fetch_column
from tests.support.reservations import (
    has_offer,
    list_notice_kinds,
    schedule_reserved_ride,
    schedule_ride,
)
from vahini.models.ride import Ride
from vahini.services.scheduling.dispatch import dispatch_due_rides


@pytest.fixture
async def booking(scenario):
    return await schedule_reserved_ride(scenario)


@pytest.fixture
async def open_booking(scenario):
    return await schedule_ride(scenario)


@pytest.mark.parametrize(
    ("distance_m", "offset_min", "expected_status"),
    [
        (100, -10.1, "reserved"),
        (100, -10, "dispatched"),
        (4000, -24, "reserved"),
        (4000, -21, "dispatched"),
        (20_000, -45.1, "reserved"),
        (20_000, -45, "dispatched"),
    ],
)
async def test_dispatch_time_follows_travel_time(booking, distance_m, offset_min, expected_status):
    await booking.advance_to(offset_min, booking.driver, distance_m=distance_m)

    assert await booking.fetch_status() == expected_status


async def test_reserved_driver_gets_first_offer_at_any_distance(scenario, booking):
    booking.set_clock(-45)
    await scenario.create_online_driver(distance_m=100)

    await booking.advance_to(-45, booking.driver, distance_m=20_000)

    offer = await booking.driver.fetch_json("/driver/offer")
    assert offer["pickupAt"] == "2027-01-11T07:30:00Z"


async def test_ride_has_booked_price(booking):
    view = await (await booking.match_reserved_driver()).fetch_view()

    booked = await booking.fetch_view()
    assert view["estimatedFare"] == booked["estimatedFare"]
    assert view["maximumFare"] == booked["maximumFare"]


async def test_ride_carries_only_quoted_fees(scenario, passenger):
    await scenario.create_ride_with_fee(passenger=passenger)
    booking = await schedule_reserved_ride(scenario, passenger=passenger)
    await scenario.create_ride_with_fee(passenger=passenger, driver=booking.driver)

    await booking.advance_to(-20)

    assert (await (await booking.fetch_ride()).fetch_view())["carriedFee"] == 30


@pytest.mark.parametrize(("offset_min", "expected_status"), [(-20.1, "open"), (-20, "dispatched")])
async def test_search_without_candidates_starts_20_minutes_ahead(
    open_booking, offset_min, expected_status
):
    await open_booking.advance_to(offset_min)

    assert await open_booking.fetch_status() == expected_status


@pytest.mark.parametrize(
    ("distance_m", "offset_min", "expected_status"),
    [
        (100, -20.1, "open"),
        (100, -20, "dispatched"),
        (4000, -24, "open"),
        (4000, -21, "dispatched"),
        (10_100, -21, "open"),
    ],
)
async def test_unreserved_dispatch_time_follows_candidate_travel_time(
    scenario, open_booking, distance_m, offset_min, expected_status
):
    driver = await scenario.create_online_driver()

    await open_booking.advance_to(offset_min, driver, distance_m=distance_m)

    assert await open_booking.fetch_status() == expected_status


async def test_unreserved_ride_is_dispatched_when_distant_candidate_appears(scenario, open_booking):
    driver = await scenario.create_online_driver()
    await open_booking.advance_to(-45)

    await open_booking.advance_to(-30, driver, distance_m=9000)

    assert await has_offer(driver)


async def test_unreserved_ride_is_not_dispatched_during_head_start(scenario, passenger):
    ride = await scenario.create_paid_ride(passenger=passenger)
    assert_success(await passenger.put(f"{ride.path}/rating", {"stars": 5}))
    assert_success(await passenger.post("/me/regular-drivers", {"rideId": ride.id}))
    booking = await schedule_ride(scenario, 40, passenger)

    await booking.advance_to(-31, await scenario.create_online_driver(), distance_m=9000)

    assert await booking.fetch_status() == "open"


@pytest.mark.parametrize(("distance_m", "expects_offer"), [(9900, True), (10_100, False)])
async def test_search_radius_is_10_km(scenario, open_booking, distance_m, expects_offer):
    driver = await scenario.create_online_driver()

    await open_booking.advance_to(-20, driver, distance_m=distance_m)

    assert await has_offer(driver) is expects_offer


@pytest.mark.parametrize(("offset_min", "expected_status"), [(9.9, "requested"), (10, "cancelled")])
async def test_search_ends_10_minutes_after_pickup(open_booking, offset_min, expected_status):
    await open_booking.advance_to(-20)

    await open_booking.advance_to(offset_min)

    assert (await (await open_booking.fetch_ride()).fetch_view())["status"] == expected_status


async def test_offline_driver_keeps_reservation_until_20_minutes_ahead(booking):
    assert_success(await booking.driver.put("/driver/availability", {"online": False}))

    await booking.advance_to(-20.1)

    assert await booking.fetch_status() == "reserved"


async def test_offline_driver_is_released_and_both_are_notified(booking):
    assert_success(await booking.driver.put("/driver/availability", {"online": False}))

    await booking.advance_to(-20)

    view = await booking.fetch_view()
    assert (view["status"], view["driver"]) == ("dispatched", None)
    assert "schedule_withdrawn" in await list_notice_kinds(booking.passenger)
    assert "reservation_cancelled" in await list_notice_kinds(booking.driver)


async def test_busy_driver_is_released(scenario, booking):
    await scenario.create_started_ride(driver=booking.driver)

    await booking.advance_to(-20, booking.driver)

    view = await booking.fetch_view()
    assert (view["status"], view["driver"]) == ("dispatched", None)


async def test_decline_starts_search_and_notifies_passenger(scenario, booking):
    other_driver = await scenario.create_online_driver()
    await booking.advance_to(-10, booking.driver, other_driver)

    assert_success(await scenario.answer_offer(booking.driver, await booking.fetch_ride(), False))
    await scenario.advance_clock(1)

    assert await has_offer(other_driver)
    assert "schedule_withdrawn" in await list_notice_kinds(booking.passenger)


async def test_missed_offer_starts_search_and_notifies_passenger(scenario, booking):
    other_driver = await scenario.create_online_driver()
    await booking.advance_to(-10, booking.driver, other_driver)

    await scenario.advance_clock(20)

    assert await has_offer(other_driver)
    assert "schedule_withdrawn" in await list_notice_kinds(booking.passenger)


async def test_accepted_reservation_is_not_reported_as_withdrawn(scenario, booking):
    await booking.match_reserved_driver()

    await scenario.advance_clock(30)

    assert "schedule_withdrawn" not in await list_notice_kinds(booking.passenger)


async def test_replacement_search_keeps_deadline(booking):
    ride = await booking.match_reserved_driver()

    assert_success(await ride.driver.post(f"{ride.path}/cancel", {"reason": "vehicle_problem"}))

    view = await (await booking.fetch_ride()).fetch_view()
    assert (view["previousRideId"], view["searchExpiresAt"]) == (ride.id, "2027-01-11T07:40:00Z")


async def test_cancelled_ride_frees_driver_for_other_reservations(scenario, booking):
    next_booking = await schedule_ride(scenario, 215)
    ride = await booking.match_reserved_driver()
    assert_success(await ride.passenger.post(f"{ride.path}/cancel"))

    await scenario.advance_clock(1)

    assert (await booking.driver.put(next_booking.reservation_path)).status_code == 200


async def test_ride_starts_when_passenger_ends_other_trip(scenario, open_booking):
    other_ride = await scenario.create_started_ride(passenger=open_booking.passenger)
    await open_booking.advance_to(-0.5)
    await open_booking.advance_to(0.5)
    await scenario.complete_trip(other_ride)

    await scenario.advance_clock(5)

    assert await open_booking.fetch_status() == "dispatched"


async def test_ride_expires_if_passenger_is_on_other_trip_at_deadline(scenario, open_booking):
    await scenario.create_started_ride(passenger=open_booking.passenger)
    await open_booking.advance_to(-0.5)

    await open_booking.advance_to(10)

    assert await open_booking.fetch_status() == "expired"


async def test_ride_is_not_started_after_outage_past_pickup(context, booking):
    await booking.advance_to(1, booking.driver)

    assert await fetch_column(context, Ride.id) == []
    assert await list_notice_kinds(booking.passenger) == {"schedule_reserved", "schedule_expired"}
    assert await list_notice_kinds(booking.driver) == {"reservation_cancelled"}


async def test_ride_starts_after_outage_before_pickup(booking):
    await booking.advance_to(-1, booking.driver)

    assert await has_offer(booking.driver)


async def test_concurrent_workers_create_one_ride(context, open_booking):
    open_booking.set_clock(-20)

    await asyncio.gather(dispatch_due_rides(context), dispatch_due_rides(context))
    await dispatch_due_rides(context)

    assert len(await fetch_column(context, Ride.id)) == 1
