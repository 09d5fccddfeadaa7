"""Finds the rides that a user takes part in or may see."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import Role
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.ride import RIDE_IS_ACTIVE, Ride
from vahini.services.rides.rows import RideRow, find_ride_row


def build_participant_condition(user: User) -> ColumnElement[bool]:
    return (Ride.driver_id if user.role is Role.DRIVER else Ride.passenger_id) == user.id


def build_visibility_condition(user: User) -> ColumnElement[bool]:
    return true() if user.role is Role.OPS else build_participant_condition(user)


async def find_active_ride(session: AsyncSession, user: User) -> Ride | None:
    result = await session.scalars(
        select(Ride).where(build_participant_condition(user), RIDE_IS_ACTIVE)
    )
    return result.one_or_none()


async def find_active_ride_row(session: AsyncSession, user: User) -> RideRow | None:
    return await find_ride_row(session, build_participant_condition(user), RIDE_IS_ACTIVE)


async def get_visible_ride(session: AsyncSession, user: User, ride_id: UUID) -> Ride:
    ride = await session.scalar(
        select(Ride).where(Ride.id == ride_id, build_visibility_condition(user))
    )
    if ride is None:
        raise NotFoundError(f"ride_id={ride_id} was not found")
    return ride


async def get_visible_ride_row(session: AsyncSession, user: User, ride_id: UUID) -> RideRow:
    ride = await find_ride_row(session, Ride.id == ride_id, build_visibility_condition(user))
    if ride is None:
        raise NotFoundError(f"ride_id={ride_id} was not found")
    return ride
