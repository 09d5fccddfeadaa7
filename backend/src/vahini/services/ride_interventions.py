"""What operations can do to a ride, besides cancelling it."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import CancelCause
from vahini.domain.ride_status import RideStatus
from vahini.models.account import User
from vahini.models.ride import RIDE_IS_ACTIVE, LocationPing, Ride
from vahini.schemas.base import Page
from vahini.schemas.pings import Ping
from vahini.schemas.rides import RideView
from vahini.services.audit import record_operator_action
from vahini.services.cancellation import cancel_for_no_woman_traveller
from vahini.services.context import Context
from vahini.services.ride_history import fetch_ride_page
from vahini.services.ride_rows import RIDE_ROW_QUERY
from vahini.services.ride_state import lock_ride
from vahini.services.ride_views import load_ride_view
from vahini.services.trips import finish_trip


async def list_active_rides(context: Context, operator: User, cursor: str | None) -> Page[RideView]:
    query = RIDE_ROW_QUERY.where(RIDE_IS_ACTIVE)
    return await fetch_ride_page(context, query, operator, cursor, oldest_first=True)


async def record_no_woman_traveller(context: Context, operator: User, ride_id: UUID) -> RideView:
    async with context.begin_transaction() as session:
        ride = await lock_ride(session, ride_id)
        if ride.cancel_cause is not CancelCause.NO_WOMAN_TRAVELLER:
            await cancel_for_no_woman_traveller(context, session, ride)
            record_intervention(context, session, operator, ride, "record_no_woman_traveller")
        return await load_ride_view(context, session, ride, operator)


async def complete_at_last_ping(context: Context, operator: User, ride_id: UUID) -> RideView:
    async with context.begin_transaction() as session:
        ride = await lock_ride(session, ride_id)
        if ride.status is not RideStatus.COMPLETED:
            last_ping = await session.scalar(
                select(LocationPing)
                .where(LocationPing.ride_id == ride_id, LocationPing.at >= Ride.in_trip_at)
                .where(Ride.id == LocationPing.ride_id)
                .order_by(LocationPing.at.desc())
                .limit(1)
            )
            position = None if last_ping is None else Ping.model_validate(last_ping)
            await finish_trip(context, session, ride, position)
            record_intervention(context, session, operator, ride, "complete_ride")
        return await load_ride_view(context, session, ride, operator)


def record_intervention(
    context: Context, session: AsyncSession, operator: User, ride: Ride, action: str
) -> None:
    record_operator_action(
        context, session, operator, action, ride.passenger_id, f"ride_id={ride.id}"
    )
