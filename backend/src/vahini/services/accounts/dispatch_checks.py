"""Lets the packages below `scheduling` report a change that can invalidate a scheduled ride."""

from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.scheduled_ride import MAX_DISPATCH_LEAD
from vahini.models.scheduling import SCHEDULED_RIDE_IS_PENDING, ScheduledRide


async def request_dispatch_check(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Make the matching pending rides due, so that the dispatch job's next run validates them."""
    is_polled = ScheduledRide.dispatch_check_at > ScheduledRide.pickup_at - MAX_DISPATCH_LEAD
    await session.execute(
        update(ScheduledRide)
        .where(SCHEDULED_RIDE_IS_PENDING, ~is_polled, *conditions)
        .values(dispatch_check_at=ScheduledRide.created_at)
    )
