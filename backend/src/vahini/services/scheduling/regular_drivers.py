"""Drivers who see a passenger's new scheduled rides before all others."""

from uuid import UUID

from sqlalchemy import Select, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from vahini.domain.enums import UserStatus, Verification
from vahini.errors import WrongStateError
from vahini.models.account import USER_IS_NOT_DELETED, User
from vahini.models.driver import DriverProfile, Vehicle, build_valid_documents_condition
from vahini.models.ride import Rating
from vahini.models.scheduling import RegularDriver, ScheduledRide
from vahini.models.support import BlockedPair
from vahini.schemas.scheduling import RegularDriverView
from vahini.services.common.context import Context
from vahini.services.rides.access import get_visible_ride
from vahini.services.scheduling.views import build_reserved_driver_view

MIN_STAR_COUNT = 4


def _select_regular_drivers(passenger_id: UUID) -> Select[DriverProfile]:
    is_blocked = exists().where(
        BlockedPair.passenger_id == passenger_id, BlockedPair.driver_id == DriverProfile.user_id
    )
    return (
        select(DriverProfile)
        .join(RegularDriver, RegularDriver.driver_id == DriverProfile.user_id)
        .join(DriverProfile.user)
        .join(DriverProfile.vehicle)
        .options(contains_eager(DriverProfile.vehicle))
        .where(RegularDriver.passenger_id == passenger_id, USER_IS_NOT_DELETED, ~is_blocked)
    )


async def has_regular_driver(session: AsyncSession, scheduled_ride: ScheduledRide) -> bool:
    """Count only drivers who could reserve it: otherwise a head start hides it from everyone."""
    query = _select_regular_drivers(scheduled_ride.passenger_id).where(
        User.status == UserStatus.ACTIVE,
        DriverProfile.verification == Verification.APPROVED,
        Vehicle.type == scheduled_ride.ride_type,
        build_valid_documents_condition(scheduled_ride.pickup_at),
    )
    if scheduled_ride.has_male_companion:
        query = query.where(DriverProfile.accepts_male_companion)
    return await session.scalar(query.limit(1)) is not None


async def list_regular_drivers(context: Context, passenger: User) -> list[RegularDriverView]:
    query = _select_regular_drivers(passenger.id).order_by(RegularDriver.created_at.desc())
    async with context.open_autocommit_session() as session:
        return [_build_view(driver) for driver in await session.scalars(query)]


async def add_regular_driver(context: Context, passenger: User, ride_id: UUID) -> RegularDriverView:
    async with context.begin_transaction() as session:
        ride = await get_visible_ride(session, passenger, ride_id)
        rating = await session.get(Rating, ride.id)
        if rating is None or rating.stars < MIN_STAR_COUNT:
            raise WrongStateError(f"ride_id={ride_id} is not rated {MIN_STAR_COUNT} or higher")
        await session.execute(
            insert(RegularDriver)
            .values(
                passenger_id=passenger.id, driver_id=ride.driver_id, created_at=context.get_now()
            )
            .on_conflict_do_nothing()
        )
        driver = await session.scalar(
            _select_regular_drivers(passenger.id).where(DriverProfile.user_id == ride.driver_id)
        )
        if driver is None:
            raise WrongStateError(f"the driver of ride_id={ride_id} is not available")
        return _build_view(driver)


async def remove_regular_driver(context: Context, passenger: User, driver_id: UUID) -> None:
    async with context.open_autocommit_session() as session:
        await session.execute(
            delete(RegularDriver).where(
                RegularDriver.passenger_id == passenger.id, RegularDriver.driver_id == driver_id
            )
        )


def _build_view(driver: DriverProfile) -> RegularDriverView:
    return RegularDriverView(id=driver.user_id, **dict(build_reserved_driver_view(driver)))
