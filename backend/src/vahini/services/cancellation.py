from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.cancellation import is_cancellation_free
from vahini.domain.enums import CancelledBy, CancelReason
from vahini.domain.ride_status import RideStatus
from vahini.errors import CancellationNotFreeError
from vahini.models.account import User
from vahini.models.ride import Ride
from vahini.schemas.rides import RideView
from vahini.services.context import Context
from vahini.services.dispatch import release_driver
from vahini.services.ride_state import check_transition, lock_own_ride, transition_ride
from vahini.services.ride_views import load_ride_view


async def cancel_by_passenger(context: Context, passenger: User, ride_id: UUID) -> RideView:
    async with context.begin_transaction() as session:
        ride = await lock_own_ride(session, passenger, ride_id)
        if ride.status is not RideStatus.CANCELLED:
            check_transition(ride, RideStatus.CANCELLED)
            now = context.get_now()
            if not is_cancellation_free(ride.status, ride.matched_at, now):
                raise CancellationNotFreeError(f"free period of ride_id={ride.id} has ended")
            await cancel_ride(session, ride, CancelledBy.PASSENGER, now)
        return await load_ride_view(session, ride, passenger)


async def cancel_ride(
    session: AsyncSession, ride: Ride, cancelled_by: CancelledBy, now: datetime
) -> None:
    ride.cancelled_by = cancelled_by
    ride.cancel_reason = CancelReason.OTHER
    await release_driver(session, ride)
    await transition_ride(session, ride, RideStatus.CANCELLED, now)
