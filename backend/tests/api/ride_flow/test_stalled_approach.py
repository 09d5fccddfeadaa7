from dataclasses import replace

import pytest

from tests.support.actor import assert_success
from tests.support.scenario import move_north
from vahini.domain.geo import Point
from vahini.jobs.runner import JobRunner
from vahini.services.common.context import Context


async def create_approaching_ride(scenario, distance_m):
    driver = await scenario.create_online_driver(distance_m=distance_m)
    ride = await scenario.create_arriving_ride(driver=driver)
    await scenario.send_ping(driver, move_north(distance_m))
    return ride


async def wait_at_distance(scenario, ride, duration_s, distance_m):
    await scenario.wait_with_pings(ride.driver, duration_s, move_north(distance_m))


async def fetch_cancellation_fee(ride):
    return (await ride.fetch_view())["cancellationFee"]


@pytest.fixture
async def ride(scenario):
    return await create_approaching_ride(scenario, 3000)


@pytest.mark.parametrize(("duration_s", "expected_fee"), [(299, 30), (300, 0)])
async def test_fee_ends_after_five_stationary_minutes(scenario, ride, duration_s, expected_fee):
    await wait_at_distance(scenario, ride, duration_s, 3000)

    assert await fetch_cancellation_fee(ride) == expected_fee


async def test_cancelling_stalled_approach_creates_no_fee(scenario, ride):
    await wait_at_distance(scenario, ride, 300, 3000)

    assert_success(await ride.passenger.post(f"{ride.path}/cancel"))

    view = await ride.fetch_view()
    assert (view["status"], view["fee"]) == ("cancelled", None)


@pytest.mark.parametrize(("distance_m", "expected_fee"), [(2800, 30), (2950, 0), (3500, 0)])
async def test_only_movement_towards_pickup_keeps_fee(scenario, ride, distance_m, expected_fee):
    await wait_at_distance(scenario, ride, 300, distance_m)

    assert await fetch_cancellation_fee(ride) == expected_fee


async def test_earlier_progress_does_not_keep_fee(scenario, ride):
    await wait_at_distance(scenario, ride, 310, 2000)

    assert await fetch_cancellation_fee(ride) == 0


async def test_stationary_driver_near_pickup_keeps_fee(scenario):
    ride = await create_approaching_ride(scenario, 490)

    await wait_at_distance(scenario, ride, 300, 490)

    assert await fetch_cancellation_fee(ride) == 30


async def test_detour_that_shortens_road_distance_keeps_fee(scenario, context, ride, monkeypatch):
    route = await context.plan_route(Point(**move_north(3000)), Point(**move_north(0)))
    road_distances_m = {move_north(3000)["lat"]: 6000, move_north(3500)["lat"]: 5400}

    async def plan_route(_context, start, _end):
        return replace(route, distance_m=road_distances_m[start.lat])

    await wait_at_distance(scenario, ride, 300, 3500)
    monkeypatch.setattr(Context, "plan_route", plan_route)

    assert await fetch_cancellation_fee(ride) == 30


async def test_downtime_is_not_stalled_approach(scenario, context, ride):
    await scenario.advance_clock(0)
    context.adapters.clock.advance_time(300)

    await JobRunner(context).run_all_jobs()

    assert await fetch_cancellation_fee(ride) == 30
