import pytest

from tests.support.actor import assert_success
from tests.support.reservations import schedule_reserved_ride


@pytest.fixture
async def booking(scenario):
    return await schedule_reserved_ride(scenario)


@pytest.fixture
async def arrived_ride(booking):
    """The driver arrives 10 minutes before the booked time."""
    ride = await booking.match_reserved_driver()
    assert_success(await ride.driver.post(f"{ride.path}/arrive"))
    return ride


@pytest.mark.parametrize(("offset_min", "expected_fee"), [(4.9, 30), (5, 0)])
async def test_driver_is_late_5_minutes_after_booked_time(booking, offset_min, expected_fee):
    ride = await booking.match_reserved_driver()

    await booking.advance_to(offset_min, ride.driver)

    assert (await ride.fetch_view())["cancellationFee"] == expected_fee


@pytest.mark.parametrize(("offset_min", "expected_fee"), [(-4, 30), (2, 0)])
async def test_stall_counts_from_required_departure(booking, offset_min, expected_fee):
    ride = await booking.match_reserved_driver(distance_m=800)

    await booking.advance_to(offset_min, ride.driver, distance_m=800)

    assert (await ride.fetch_view())["cancellationFee"] == expected_fee


async def test_view_counts_no_show_wait_from_booked_time(arrived_ride):
    view = await arrived_ride.driver.fetch_json(arrived_ride.path)

    assert view["noShowAllowedAt"] == "2027-01-11T07:35:00Z"


@pytest.mark.parametrize(("offset_min", "expected_status_code"), [(4.9, 409), (5, 200)])
async def test_no_show_wait_starts_at_booked_time(
    booking, arrived_ride, offset_min, expected_status_code
):
    await booking.advance_to(offset_min, booking.driver)

    response = await booking.driver.post(f"{arrived_ride.path}/cancel", {"reason": "no_show"})

    assert response.status_code == expected_status_code


@pytest.mark.parametrize(("offset_min", "expected_fee"), [(-1, 0), (0, 30)])
async def test_no_woman_traveller_fee_applies_from_booked_time(
    booking, arrived_ride, offset_min, expected_fee
):
    await booking.advance_to(offset_min, booking.driver)

    body = {"reason": "no_woman_traveller"}
    assert_success(await booking.driver.post(f"{arrived_ride.path}/cancel", body))

    assert (await arrived_ride.fetch_view())["cancellationFee"] == expected_fee


async def test_early_refusal_does_not_count_towards_suspension(scenario, booking, arrived_ride):
    body = {"reason": "no_woman_traveller"}
    assert_success(await booking.driver.post(f"{arrived_ride.path}/cancel", body))
    assert_success(await booking.driver.put("/driver/availability", {"online": False}))
    ride = await scenario.create_arrived_ride(passenger=booking.passenger)

    assert_success(await ride.driver.post(f"{ride.path}/cancel", body))

    assert (await booking.passenger.fetch_json("/me"))["status"] == "active"
