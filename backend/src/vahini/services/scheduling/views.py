"""A passenger's scheduled rides as the API shows them."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from vahini.domain.enums import FeeStatus
from vahini.domain.ride_status import RideStatus
from vahini.domain.scheduled_ride import SEARCH_GRACE_PERIOD
from vahini.domain.text import get_first_name
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.driver import DriverProfile
from vahini.models.payment import PendingFee
from vahini.models.ride import Ride
from vahini.models.scheduling import SCHEDULED_RIDE_IS_PENDING, ScheduledRide
from vahini.schemas.base import Page
from vahini.schemas.scheduling import ReservedDriverView, ScheduledRideView
from vahini.services.common.context import Context
from vahini.services.common.pagination import build_page, limit_to_page
from vahini.services.payments.fee_transitions import list_fees_where, sum_fees

SORT_COLUMNS = (ScheduledRide.pickup_at, ScheduledRide.id)
SCHEDULED_RIDE_QUERY = select(ScheduledRide).options(
    joinedload(ScheduledRide.driver).joinedload(DriverProfile.vehicle),
    joinedload(ScheduledRide.series),
)
# A scalar subquery is a primary key lookup per row. EXISTS could be planned as a scan of rides.
RIDE_STATUS = select(Ride.status).where(Ride.id == ScheduledRide.ride_id).scalar_subquery()


def build_upcoming_condition(passenger_id: UUID, now: datetime) -> ColumnElement[bool]:
    """A scheduled ride is upcoming until it is matched, cancelled or past its search deadline."""
    return and_(
        ScheduledRide.passenger_id == passenger_id,
        ScheduledRide.pickup_at > now - SEARCH_GRACE_PERIOD,
        SCHEDULED_RIDE_IS_PENDING | RIDE_STATUS.in_([RideStatus.REQUESTED]),
    )


async def list_upcoming_rides(
    context: Context, passenger: User, cursor: str | None
) -> Page[ScheduledRideView]:
    query = SCHEDULED_RIDE_QUERY.where(build_upcoming_condition(passenger.id, context.get_now()))
    query = limit_to_page(query, SORT_COLUMNS, cursor, oldest_first=True)
    async with context.open_autocommit_session() as session:
        rows = (await session.scalars(query)).all()
        fees = await load_carried_fees(session, rows)
    return build_page(rows, SORT_COLUMNS, lambda row: build_scheduled_ride_view(row, fees[row.id]))


async def get_scheduled_ride(
    context: Context, passenger: User, scheduled_ride_id: UUID
) -> ScheduledRideView:
    async with context.open_autocommit_session() as session:
        return await load_scheduled_ride_view(session, passenger, scheduled_ride_id)


async def load_scheduled_ride_view(
    session: AsyncSession, passenger: User, scheduled_ride_id: UUID
) -> ScheduledRideView:
    query = SCHEDULED_RIDE_QUERY.where(
        ScheduledRide.id == scheduled_ride_id, ScheduledRide.passenger_id == passenger.id
    )
    row = await session.scalar(query.execution_options(populate_existing=True))
    if row is None:
        raise NotFoundError(f"scheduled_ride_id={scheduled_ride_id} was not found")
    fees = await load_carried_fees(session, [row])
    return build_scheduled_ride_view(row, fees[row.id])


async def load_carried_fees(
    session: AsyncSession, scheduled_rides: Sequence[ScheduledRide]
) -> dict[UUID, Decimal]:
    """Return, by scheduled ride, the sum of the quoted fees that it still carries."""
    fee_ids = [fee_id for row in scheduled_rides for fee_id in row.fee_ids]
    fees = await list_fees_where(session, PendingFee.id.in_(fee_ids)) if fee_ids else []
    return {
        row.id: sum_fees(fee for fee in fees if _is_fee_carried(fee, row))
        for row in scheduled_rides
    }


def _is_fee_carried(fee: PendingFee, scheduled_ride: ScheduledRide) -> bool:
    if fee.id not in scheduled_ride.fee_ids:
        return False
    if fee.carrying_ride_id is not None:
        return fee.carrying_ride_id == scheduled_ride.ride_id
    return scheduled_ride.is_pending and fee.status is FeeStatus.OPEN and not fee.is_held


def build_scheduled_ride_view(row: ScheduledRide, carried_fee: Decimal) -> ScheduledRideView:
    """`row` must be loaded by SCHEDULED_RIDE_QUERY."""
    return ScheduledRideView(
        id=row.id,
        status=row.status,
        pickup_at=row.pickup_at,
        ride_type=row.ride_type,
        payment_method=row.payment_method,
        has_male_companion=row.has_male_companion,
        pickup=row.pickup,
        drop=row.drop,
        distance_m=row.distance_m,
        duration_s=row.duration_s,
        route_polyline=row.route_polyline,
        estimated_fare=row.estimated_fare,
        maximum_fare=row.maximum_fare,
        carried_fee=carried_fee,
        driver=None if row.driver is None else build_reserved_driver_view(row.driver),
        ride_id=row.ride_id,
        series=row.series,
        guest=row.guest,
    )


def build_reserved_driver_view(driver: DriverProfile) -> ReservedDriverView:
    return ReservedDriverView(
        name=get_first_name(driver.verified_name),
        rating_avg=driver.rating_avg,
        vehicle_model=driver.vehicle.model,
        vehicle_colour=driver.vehicle.colour,
    )
