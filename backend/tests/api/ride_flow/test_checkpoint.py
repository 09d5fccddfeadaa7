from unittest.mock import Mock

import pytest

from tests.support.actor import assert_success, read_json
from tests.support.scenario import move_north
from vahini.domain import driven_distance


@pytest.fixture
def distance_spy(monkeypatch):
    spy = Mock(wraps=driven_distance.calculate_distance_m)
    monkeypatch.setattr(driven_distance, "calculate_distance_m", spy)
    return spy


async def test_read_work_is_linear_for_pings_1_ms_apart(scenario, distance_spy):
    ride = await scenario.create_started_ride()
    times = [f"2027-01-11T04:30:00.{millisecond:03d}Z" for millisecond in range(1000)]
    await scenario.advance_clock(1)
    pings = [scenario.build_ping(move_north(0), at=at) for at in times]
    assert_success(await ride.driver.post("/driver/pings", pings))

    await ride.fetch_view()

    assert distance_spy.call_count < 1000


async def test_second_read_does_not_measure_earlier_pings(scenario, distance_spy):
    ride = await scenario.create_started_ride()
    await scenario.drive_north(ride, step_m=50, step_count=200)
    await ride.fetch_view()
    distance_spy.reset_mock()

    await ride.fetch_view()

    assert distance_spy.call_count < 10


async def test_read_adds_new_pings_to_checkpoint(scenario):
    ride = await scenario.create_started_ride()
    await scenario.drive_north(ride, step_m=50, step_count=60)
    await ride.fetch_view()

    await scenario.send_ping(ride.driver, move_north(3100))

    assert (await ride.fetch_view())["cancellationFee"] == 92


async def test_backlog_older_than_checkpoint_counts_in_final_fare(scenario):
    ride = await scenario.create_started_ride()
    final_ping = await scenario.drive_north(ride, step_m=50, step_count=100)
    await ride.fetch_view()
    detour_ping = scenario.build_ping(move_north(1100), at="2027-01-11T04:31:42.5Z")
    assert_success(await ride.driver.post("/driver/pings", [detour_ping]))

    view = read_json(await ride.driver.post(f"{ride.path}/complete", {"position": final_ping}))

    assert view["drivenDistanceM"] == 5100
