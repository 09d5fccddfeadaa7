from contextlib import suppress
from datetime import timedelta

from sqlalchemy import select

from dev.simulation import USER_IS_SIMULATED
from vahini.errors import NotFoundError, ReservationOverlapError, ReservationTakenError
from vahini.models.account import User
from vahini.models.scheduling import SCHEDULED_RIDE_IS_OPEN, ScheduledRide
from vahini.services.common.context import Context
from vahini.services.scheduling.reservations import reserve_ride

# Long enough to see the ride without a driver.
RESERVE_DELAY = timedelta(seconds=8)


async def list_reservable_rides(context: Context) -> list[ScheduledRide]:
    """A simulated passenger's ride is left for the real driver who asked for it."""
    now = context.get_now()
    async with context.begin_transaction() as session:
        scheduled_rides = await session.scalars(
            select(ScheduledRide)
            .join(ScheduledRide.passenger)
            .where(
                SCHEDULED_RIDE_IS_OPEN,
                ~USER_IS_SIMULATED,
                ScheduledRide.created_at <= now - RESERVE_DELAY,
                ScheduledRide.pickup_at > now,
            )
        )
        return list(scheduled_rides)


async def reserve_for_first_driver(
    context: Context, drivers: list[User], scheduled_ride: ScheduledRide
) -> None:
    """Skip each of `drivers` who may not see the ride or has an overlapping reservation."""
    for driver in drivers:
        with suppress(NotFoundError, ReservationOverlapError, ReservationTakenError):
            await reserve_ride(context, driver, scheduled_ride.id)
            return
