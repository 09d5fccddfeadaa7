"""Enforces UNPAID_TRIP_LIMIT per passenger."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import FeeKind, FeeStatus
from vahini.errors import UnpaidTripsError
from vahini.models.base import inline_values
from vahini.models.payment import PendingFee
from vahini.models.ride import Ride
from vahini.services.payments.collection import RIDE_IS_PAID_BY_TIMEOUT
from vahini.services.payments.fee_transitions import sum_fees

UNPAID_TRIP_LIMIT = 2
TRIP_FEE_KINDS = (FeeKind.UNPAID_RIDE, FeeKind.TRIP_CANCELLATION)

# These take the parameter user_id.
IS_UNPAID_TRIP_FEE = and_(
    PendingFee.passenger_id == bindparam("user_id"),
    PendingFee.kind.in_(inline_values(TRIP_FEE_KINDS)),
    PendingFee.status != FeeStatus.WAIVED,
    PendingFee.paid_at.is_(None),
)
IS_UNPAID_RIDE = and_(
    Ride.passenger_id == bindparam("user_id"),
    Ride.collection_due_at.is_not(None),
    ~RIDE_IS_PAID_BY_TIMEOUT,
)
REACHES_UNPAID_TRIP_LIMIT = (
    select(func.count()).where(IS_UNPAID_TRIP_FEE).scalar_subquery()
    + select(func.count()).select_from(Ride).where(IS_UNPAID_RIDE).scalar_subquery()
    >= UNPAID_TRIP_LIMIT
)
UNPAID_TRIP_LIMIT_QUERY = select(REACHES_UNPAID_TRIP_LIMIT)
UNPAID_TRIP_FEES = (
    select(PendingFee).where(IS_UNPAID_TRIP_FEE).execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class UnpaidTrips:
    count: int
    amount: Decimal


async def _find_blocking_trips(session: AsyncSession, passenger_id: UUID) -> UnpaidTrips | None:
    """Return the unpaid trips if they reach UNPAID_TRIP_LIMIT.

    A trip that a later unpaid total includes adds to `count`, but only once to `amount`.
    """
    parameters = {"user_id": passenger_id}
    if not await session.scalar(UNPAID_TRIP_LIMIT_QUERY, parameters):
        return None
    fees = (await session.scalars(UNPAID_TRIP_FEES, parameters)).all()
    rides = (await session.scalars(select(Ride).where(IS_UNPAID_RIDE), parameters)).all()
    count = len(fees) + len(rides)
    open_fee_amount = sum_fees(fee for fee in fees if fee.status is FeeStatus.OPEN)
    amount = open_fee_amount + sum(ride.amount_due for ride in rides)
    return UnpaidTrips(count, amount) if count >= UNPAID_TRIP_LIMIT and amount > 0 else None


async def find_unpaid_trips_amount(session: AsyncSession, passenger_id: UUID) -> Decimal | None:
    """Return None unless check_unpaid_trips would refuse a booking."""
    trips = await _find_blocking_trips(session, passenger_id)
    return None if trips is None else trips.amount


async def check_unpaid_trips(session: AsyncSession, passenger_id: UUID) -> None:
    if trips := await _find_blocking_trips(session, passenger_id):
        raise UnpaidTripsError(
            f"count={trips.count} unpaid trips reaches the limit of {UNPAID_TRIP_LIMIT}",
            amount=float(trips.amount),
            count=trips.count,
        )
