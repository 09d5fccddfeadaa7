import pytest

from vahini.jobs.claims import claim_job_run
from vahini.jobs.runner import JobRunner
from vahini.services.ride_flow.dispatch import advance_due_searches


@pytest.mark.parametrize(
    ("elapsed_s", "expects_claim"), [(0, False), (0.8, False), (0.95, True), (-3600, True)]
)
async def test_claim_lasts_for_one_interval(context, elapsed_s, expects_claim):
    await claim_job_run(context, "job", interval_s=1)
    context.adapters.clock.advance_time(elapsed_s)

    assert await claim_job_run(context, "job", interval_s=1) is expects_claim


@pytest.mark.parametrize(("elapsed_s", "expects_offer"), [(0.5, False), (1, True)])
async def test_second_worker_searches_only_in_next_interval(
    scenario, context, elapsed_s, expects_offer
):
    await scenario.book_ride()
    await JobRunner(context).run_scheduled_job(advance_due_searches)
    driver = await scenario.create_online_driver()
    context.adapters.clock.advance_time(elapsed_s)

    await JobRunner(context).run_scheduled_job(advance_due_searches)

    assert (await driver.fetch_json("/driver/offer") is not None) is expects_offer
