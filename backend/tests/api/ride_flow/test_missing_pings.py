"""Fares while the driver sends no pings. The clock starts at 10:00 on a weekday."""

import pytest
from sqlalchemy import select

from tests.support.actor import assert_success, get_error, read_json
from tests.support.scenario import PICKUP, move_north
from vahini.models.ride import TripMeter


@pytest.fixture
async def ride(scenario, start_trip):
    """An auto, 15 minutes into a trip to 5 km north: 6,710 m by road, quoted at ₹122."""
    ride = await start_trip(5000, "auto")
    await scenario.advance_clock(900)
    return ride


async def report_position(ride, position):
    return await ride.passenger.put(f"{ride.path}/passenger-position", position)


async def cancel_trip(ride, **body):
    return read_json(await ride.passenger.post(f"{ride.path}/cancel", {"acceptedFee": 999, **body}))


async def quote_destination(ride, point, **body):
    drop = {**point, "label": "9 Peepal Road"}
    return await ride.passenger.post(f"{ride.path}/destination-quotes", {"drop": drop, **body})


async def test_cancelling_at_drop_costs_fare_to_passenger_position(scenario, ride):
    view = await cancel_trip(ride, position=scenario.build_ping(move_north(5000)))

    assert (view["cancellationFee"], view["isDistanceEstimated"]) == (112, True)


async def test_cancelling_without_position_prices_ping_gap_at_quoted_speed(ride):
    assert (await cancel_trip(ride))["cancellationFee"] == 86


async def test_ping_gap_estimate_is_capped_at_drop(scenario, ride):
    await scenario.advance_clock(2700)

    quote = read_json(await quote_destination(ride, move_north(5500)))

    assert quote["distanceM"] == 6710 + 725


async def test_reported_position_sets_displayed_fee(scenario, ride):
    assert_success(await report_position(ride, scenario.build_ping(move_north(5000))))

    assert (await ride.fetch_view())["cancellationFee"] == 112


@pytest.mark.parametrize(
    ("north_m", "overrides"),
    [(60_000, {}), (5000, {"accuracyM": 501}), (0, {"at": "2027-01-11T04:00:00Z"})],
    ids=["over_160_kmh", "inaccurate", "before_trip"],
)
async def test_implausible_passenger_position_is_ignored(scenario, ride, north_m, overrides):
    position = scenario.build_ping(move_north(north_m), **overrides)

    assert (await cancel_trip(ride, position=position))["cancellationFee"] == 86


async def test_ping_gap_estimate_continues_from_stale_passenger_position(scenario, ride):
    assert_success(await report_position(ride, scenario.build_ping(move_north(1000))))
    await scenario.advance_clock(300)

    assert (await cancel_trip(ride))["cancellationFee"] == 78


async def test_driver_ping_overrides_passenger_position(scenario, ride):
    await scenario.send_ping(ride.driver, move_north(5000))

    view = await cancel_trip(ride, position=scenario.build_ping(PICKUP))

    assert view["cancellationFee"] == 112


async def test_destination_quote_includes_distance_to_passenger_position(scenario, ride):
    position = scenario.build_ping(move_north(5000))

    quote = read_json(await quote_destination(ride, move_north(5500), position=position))

    assert quote["distanceM"] == 6710 + 725


async def test_position_before_destination_change_counts_on_return_trip(scenario, ride):
    assert_success(await report_position(ride, scenario.build_ping(move_north(5000))))
    await scenario.change_destination(ride, PICKUP)
    await scenario.advance_clock(900)

    view = await cancel_trip(ride, position=scenario.build_ping(PICKUP))

    assert view["cancellationFee"] == 194


async def test_pickup_can_be_new_destination(scenario):
    ride = await scenario.create_started_ride()
    await scenario.drive_north(ride, step_m=50, step_count=21)

    assert read_json(await quote_destination(ride, PICKUP))["distanceM"] == 1000 + 1443


async def test_vehicle_position_cannot_be_new_destination(scenario):
    ride = await scenario.create_started_ride()
    await scenario.drive_north(ride, step_m=50, step_count=21)

    assert get_error(await quote_destination(ride, move_north(1050))) == (422, "trip_too_short")


async def test_passenger_position_requires_trip(scenario):
    ride = await scenario.create_arrived_ride()

    response = await report_position(ride, scenario.build_ping(PICKUP))

    assert get_error(response) == (409, "wrong_state")


async def test_passenger_position_is_erased_when_ride_ends(scenario, context, ride):
    await cancel_trip(ride, position=scenario.build_ping(move_north(5000)))

    async with context.begin_transaction() as session:
        assert await session.scalar(select(TripMeter)) is None
