"""Ends reservations. The ride stays booked, and other drivers can reserve it."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import NoticeKind, Role
from vahini.domain.scheduled_ride import ScheduledRideStatus
from vahini.models.account import User
from vahini.models.scheduling import SCHEDULED_RIDE_IS_RESERVED, ScheduledRide
from vahini.services.common.context import Context
from vahini.services.scheduling.announcements import (
    announce_to_driver,
    announce_to_passenger,
    publish_schedule_change,
)
from vahini.services.scheduling.cancellation import cancel_upcoming_rides


def clear_reservation(session: AsyncSession, scheduled_ride: ScheduledRide) -> None:
    publish_schedule_change(session, scheduled_ride)
    scheduled_ride.driver_id = None
    if scheduled_ride.status is ScheduledRideStatus.RESERVED:
        scheduled_ride.status = ScheduledRideStatus.OPEN


async def release_reservation(
    context: Context, session: AsyncSession, scheduled_ride: ScheduledRide
) -> None:
    """Clear the locked `scheduled_ride`'s reservation, and notify the passenger."""
    clear_reservation(session, scheduled_ride)
    await announce_to_passenger(context, session, scheduled_ride, NoticeKind.SCHEDULE_WITHDRAWN)


async def notify_cancelled_reservation(
    context: Context, session: AsyncSession, scheduled_ride: ScheduledRide
) -> None:
    """Notify the reserved driver, if any, of a release that the driver did not request."""
    if driver_id := scheduled_ride.driver_id:
        kind = NoticeKind.RESERVATION_CANCELLED
        await announce_to_driver(context, session, scheduled_ride, driver_id, kind)


async def release_scheduled_rides(context: Context, session: AsyncSession, user: User) -> None:
    """Cancel a passenger's scheduled rides, or release a driver's. `user` must be locked."""
    if user.role is Role.PASSENGER:
        await cancel_upcoming_rides(context, session, user.id)
    else:
        await _release_driver_reservations(context, session, user.id)


async def _release_driver_reservations(
    context: Context, session: AsyncSession, driver_id: UUID
) -> None:
    scheduled_rides = await session.scalars(
        select(ScheduledRide)
        .where(ScheduledRide.driver_id == driver_id, SCHEDULED_RIDE_IS_RESERVED)
        .order_by(ScheduledRide.pickup_at)
        .with_for_update(key_share=True)
    )
    for scheduled_ride in scheduled_rides.all():
        await release_reservation(context, session, scheduled_ride)
