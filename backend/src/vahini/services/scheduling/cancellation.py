"""Cancels scheduled rides and ends series. Neither costs a fee."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import CancelCause, CancelledBy, NoticeKind
from vahini.domain.ride_status import RideStatus
from vahini.domain.scheduled_ride import ScheduledRideStatus
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.scheduling import SCHEDULED_RIDE_IS_PENDING, RideSeries, ScheduledRide
from vahini.realtime.publisher import publish_change
from vahini.schemas.events import Topic
from vahini.schemas.scheduling import ScheduledRideView
from vahini.services.accounts.profiles import lock_user
from vahini.services.common.context import Context
from vahini.services.ride_flow.ending import cancel_ride
from vahini.services.rides.locking import lock_ride
from vahini.services.rides.state import check_status
from vahini.services.scheduling.announcements import announce_to_driver, publish_schedule_change
from vahini.services.scheduling.locking import lock_scheduled_ride
from vahini.services.scheduling.views import load_scheduled_ride_view


async def cancel_scheduled_ride(
    context: Context, passenger: User, scheduled_ride_id: UUID
) -> ScheduledRideView:
    """One that is already cancelled or expired is returned unchanged."""
    async with context.begin_transaction() as session:
        scheduled_ride = await lock_scheduled_ride(
            session, scheduled_ride_id, ScheduledRide.passenger_id == passenger.id
        )
        if scheduled_ride.is_pending:
            await _mark_cancelled(context, session, scheduled_ride)
        elif scheduled_ride.status is ScheduledRideStatus.DISPATCHED:
            await _cancel_search(context, session, scheduled_ride)
        return await load_scheduled_ride_view(session, passenger, scheduled_ride_id)


async def _cancel_search(
    context: Context, session: AsyncSession, scheduled_ride: ScheduledRide
) -> None:
    assert scheduled_ride.ride_id is not None, "status=dispatched requires ride_id"
    ride = await lock_ride(session, scheduled_ride.ride_id)
    check_status(ride, RideStatus.REQUESTED)
    await _mark_cancelled(context, session, scheduled_ride)
    await cancel_ride(
        session, ride, CancelledBy.PASSENGER, CancelCause.CHANGED_PLANS, context.get_now()
    )


async def _mark_cancelled(
    context: Context, session: AsyncSession, scheduled_ride: ScheduledRide
) -> None:
    driver_id = scheduled_ride.driver_id
    scheduled_ride.status = ScheduledRideStatus.CANCELLED
    scheduled_ride.driver_id = None
    scheduled_ride.remind_at = None
    scheduled_ride.dispatch_check_at = None
    scheduled_ride.attendance_check_at = None
    publish_schedule_change(session, scheduled_ride)
    if driver_id is not None:
        kind = NoticeKind.RESERVATION_CANCELLED
        await announce_to_driver(context, session, scheduled_ride, driver_id, kind)


async def end_own_series(context: Context, passenger: User, series_id: UUID) -> None:
    async with context.begin_transaction() as session:
        await lock_user(session, passenger.id)
        series = await session.get(RideSeries, series_id)
        if series is None or series.passenger_id != passenger.id:
            raise NotFoundError(f"series_id={series_id} was not found")
        await end_series(context, session, series)


async def end_series(context: Context, session: AsyncSession, series: RideSeries) -> None:
    """The passenger must be locked. An occurrence that is already dispatched continues."""
    await _cancel_pending_rides(context, session, ScheduledRide.series_id == series.id)
    await session.execute(delete(RideSeries).where(RideSeries.id == series.id))
    publish_change(session, series.passenger_id, Topic.SCHEDULING)


async def cancel_upcoming_rides(
    context: Context, session: AsyncSession, passenger_id: UUID
) -> None:
    """Cancel every pending scheduled ride and end every series of the locked passenger."""
    await _cancel_pending_rides(context, session, ScheduledRide.passenger_id == passenger_id)
    await session.execute(delete(RideSeries).where(RideSeries.passenger_id == passenger_id))


async def _cancel_pending_rides(
    context: Context, session: AsyncSession, condition: ColumnElement[bool]
) -> None:
    scheduled_rides = await session.scalars(
        select(ScheduledRide)
        .where(condition, SCHEDULED_RIDE_IS_PENDING)
        .order_by(ScheduledRide.pickup_at, ScheduledRide.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    for scheduled_ride in scheduled_rides.all():
        await _mark_cancelled(context, session, scheduled_ride)
