from types import SimpleNamespace

import pytest

from tests.support.safety import list_open_types
from vahini.jobs.runner import JobRunner
from vahini.services.common import uptime


@pytest.fixture
def restart_server(scenario, context):
    """No worker runs for `downtime_s`; then a new one runs its jobs."""

    async def restart_after(downtime_s):
        await scenario.advance_clock(0)
        context.adapters.clock.advance_time(downtime_s)
        await JobRunner(context).run_all_jobs()

    return restart_after


@pytest.mark.parametrize(("uptime_s", "expected_status"), [(179, "arriving"), (180, "cancelled")])
async def test_unresponsive_driver_timeout_counts_from_restart(
    scenario, restart_server, uptime_s, expected_status
):
    ride = await scenario.create_arriving_ride()
    await restart_server(600)

    await scenario.advance_clock(uptime_s)

    assert (await ride.fetch_view())["status"] == expected_status


@pytest.mark.parametrize(("uptime_s", "expected_types"), [(89, []), (90, ["signal_lost"])])
async def test_signal_timeout_counts_from_restart(
    scenario, operator, restart_server, uptime_s, expected_types
):
    await scenario.create_started_ride()
    await restart_server(600)

    await scenario.advance_clock(uptime_s)

    assert await list_open_types(operator) == expected_types


async def test_database_outage_is_not_signal_loss(scenario, operator, monkeypatch):
    await scenario.create_started_ride()
    runner = JobRunner(scenario.context)
    monkeypatch.setattr(uptime, "time", SimpleNamespace(monotonic=lambda: 0))
    await runner.run_all_jobs()
    # The worker keeps running, but none of its heartbeats is stored for 600 s.
    monkeypatch.setattr(uptime, "time", SimpleNamespace(monotonic=lambda: 600))
    scenario.context.adapters.clock.advance_time(600)

    await runner.run_all_jobs()

    assert await list_open_types(operator) == []


async def test_restart_of_one_worker_does_not_postpone_signal_loss(
    scenario, operator, restart_server
):
    await scenario.create_started_ride()
    await scenario.advance_clock(85)

    await restart_server(5)

    assert await list_open_types(operator) == ["signal_lost"]


async def test_restart_keeps_earlier_signal_loss_open(scenario, operator, restart_server):
    await scenario.create_started_ride()
    await scenario.advance_clock(90)

    await restart_server(600)

    assert await list_open_types(operator) == ["signal_lost"]


async def test_downtime_does_not_waive_cancellation_fee(scenario, restart_server):
    ride = await scenario.create_arrived_ride()

    await restart_server(600)

    assert (await ride.fetch_view())["cancellationFee"] == 30


async def test_downtime_does_not_end_collection(scenario, restart_server):
    ride = await scenario.create_completed_ride(paymentMethod="digital")

    await restart_server(1800)

    assert await ride.fetch_fee() is None
