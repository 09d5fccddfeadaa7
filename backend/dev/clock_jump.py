"""Moves the dev clock to a scheduled ride, as if the server and the drivers had kept running."""

from datetime import datetime, timedelta

from sqlalchemy import select, update

from vahini.domain.dispatch_timing import OPEN_SEARCH_LEAD, calculate_dispatch_time
from vahini.domain.scheduled_ride import REMINDER_LEAD
from vahini.errors import NotFoundError
from vahini.jobs.runner import JobRunner
from vahini.models.account import User
from vahini.models.driver import DriverPosition, DriverProfile
from vahini.models.monitoring import Heartbeat
from vahini.models.scheduling import SCHEDULED_RIDE_IS_PENDING, ScheduledRide
from vahini.services.common.context import Context

DISPATCH_DELAY = timedelta(seconds=3)


async def find_next_scheduled_ride(context: Context, user: User) -> ScheduledRide | None:
    """Return the earliest pending ride that `user` has booked or reserved."""
    is_own_ride = (ScheduledRide.passenger_id == user.id) | (ScheduledRide.driver_id == user.id)
    async with context.begin_transaction() as session:
        return await session.scalar(
            select(ScheduledRide)
            .where(SCHEDULED_RIDE_IS_PENDING, is_own_ride)
            .order_by(ScheduledRide.pickup_at)
            .limit(1)
        )


async def jump_to_dispatch(context: Context, job_runner: JobRunner, user: User) -> None:
    """Run the jobs at the reminder's time, then stop DISPATCH_DELAY before the dispatch."""
    scheduled_ride = await find_next_scheduled_ride(context, user)
    if scheduled_ride is None:
        raise NotFoundError(f"user_id={user.id} has no pending scheduled ride")
    await _jump_to_time(context, scheduled_ride.pickup_at - REMINDER_LEAD)
    await job_runner.run_all_jobs()
    dispatch_at = await _estimate_dispatch_time(context, scheduled_ride)
    await _jump_to_time(context, dispatch_at - DISPATCH_DELAY)


async def resume_clock(context: Context) -> None:
    """Continue from the last heartbeat: a ping older than the stored position is ignored."""
    async with context.open_autocommit_session() as session:
        recorded_at = await session.scalar(select(Heartbeat.recorded_at))
    if recorded_at is not None and recorded_at > context.get_now():
        context.adapters.clock.advance_time((recorded_at - context.get_now()).total_seconds())


async def _estimate_dispatch_time(context: Context, scheduled_ride: ScheduledRide) -> datetime:
    async with context.begin_transaction() as session:
        position = await session.scalar(
            select(DriverPosition).where(DriverPosition.driver_id == scheduled_ride.driver_id)
        )
    if position is None:
        return scheduled_ride.pickup_at - OPEN_SEARCH_LEAD
    approach = await context.plan_route(
        position.point, scheduled_ride.pickup.point, scheduled_ride.pickup_at
    )
    return calculate_dispatch_time(scheduled_ride.pickup_at, approach.duration_s)


async def _jump_to_time(context: Context, target_time: datetime) -> None:
    """Shift positions, selfies and the heartbeat before the clock, so that none is stale."""
    offset = max(target_time - context.get_now(), timedelta())
    async with context.begin_transaction() as session:
        await session.execute(update(DriverPosition).values(at=DriverPosition.at + offset))
        await session.execute(
            update(DriverProfile).values(
                selfie_valid_until=DriverProfile.selfie_valid_until + offset
            )
        )
        await session.execute(update(Heartbeat).values(recorded_at=Heartbeat.recorded_at + offset))
    context.adapters.clock.advance_time(offset.total_seconds())
