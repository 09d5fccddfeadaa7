"""Locks an account of any role in the order passenger, ride, driver."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.models.account import User
from vahini.models.driver import DriverProfile
from vahini.models.offer import OFFER_OCCUPIES_DRIVER, Offer
from vahini.services.accounts.profiles import lock_user
from vahini.services.rides.state import lock_ride


async def lock_user_after_ride(session: AsyncSession, user_id: UUID) -> User:
    """Lock the ride that occupies a driver, if any, then the user and the driver profile."""
    while True:
        ride_id = await _find_occupying_ride_id(session, user_id)
        savepoint = await session.begin_nested()
        if ride_id is not None:
            await lock_ride(session, ride_id)
        user = await lock_user(session, user_id)
        await session.execute(
            select(DriverProfile.user_id)
            .where(DriverProfile.user_id == user_id)
            .with_for_update(key_share=True)
        )
        if await _find_occupying_ride_id(session, user_id) in (None, ride_id):
            await savepoint.commit()
            return user
        # Another ride was offered before the profile was locked. The rollback releases the locks.
        await savepoint.rollback()


async def _find_occupying_ride_id(session: AsyncSession, driver_id: UUID) -> UUID | None:
    result = await session.scalars(
        select(Offer.ride_id).where(Offer.driver_id == driver_id, OFFER_OCCUPIES_DRIVER)
    )
    return result.one_or_none()
