"""Lets one worker per interval run a job."""

from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from vahini.models.monitoring import JobRun
from vahini.services.common.context import Context

# Below 1, so that timer jitter does not make a single worker skip a run.
CLAIM_DURATION_RATIO = 0.9


async def claim_job_run(context: Context, job_name: str, interval_s: int) -> bool:
    """Return False if a worker has started the job within this interval."""
    now = context.get_now()
    duration = timedelta(seconds=interval_s * CLAIM_DURATION_RATIO)
    # The upper bound ends a claim that was made before the clock was set back.
    is_claimed = JobRun.started_at.between(now - duration, now + duration)
    async with context.open_autocommit_session() as session:
        claimed_name = await session.scalar(
            insert(JobRun)
            .values(job_name=job_name, started_at=now)
            .on_conflict_do_update(
                index_elements=[JobRun.job_name], set_={"started_at": now}, where=~is_claimed
            )
            .returning(JobRun.job_name)
        )
    return claimed_name is not None
