"""Which drivers may hold the reservation of a scheduled ride."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import UserStatus, Verification
from vahini.models.account import User
from vahini.models.driver import DriverProfile, Vehicle, build_valid_documents_condition
from vahini.models.scheduling import ScheduledRide
from vahini.models.support import BlockedPair

PAIR_IS_BLOCKED = (
    exists()
    .where(
        BlockedPair.passenger_id == ScheduledRide.passenger_id,
        BlockedPair.driver_id == DriverProfile.user_id,
    )
    .correlate_except(BlockedPair)
)
ACTIVE_DRIVER_QUERY = (
    select(DriverProfile)
    .join(DriverProfile.user)
    .join(DriverProfile.vehicle)
    .where(DriverProfile.verification == Verification.APPROVED, User.status == UserStatus.ACTIVE)
)
# Over ScheduledRide and the tables of ACTIVE_DRIVER_QUERY.
DRIVER_MATCHES_RIDE = (
    (Vehicle.type == ScheduledRide.ride_type)
    & (DriverProfile.accepts_male_companion | ~ScheduledRide.has_male_companion)
    & build_valid_documents_condition(ScheduledRide.pickup_at)
    & ~PAIR_IS_BLOCKED
)


def build_eligibility_condition(driver_id: UUID) -> ColumnElement[bool]:
    """Over ScheduledRide. A scalar subquery, unlike a join, keeps a page in index order."""
    query = ACTIVE_DRIVER_QUERY.with_only_columns(DriverProfile.user_id).where(
        DriverProfile.user_id == driver_id, DRIVER_MATCHES_RIDE
    )
    return query.correlate(ScheduledRide).scalar_subquery().is_not(None)


async def is_driver_eligible(
    session: AsyncSession, scheduled_ride: ScheduledRide, driver_id: UUID
) -> bool:
    query = select(build_eligibility_condition(driver_id)).where(
        ScheduledRide.id == scheduled_ride.id
    )
    return bool(await session.scalar(query))
