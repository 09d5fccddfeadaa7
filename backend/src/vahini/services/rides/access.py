"""Finds the rides that a user takes part in or may see."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from vahini.domain.enums import Role
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.ride import RIDE_IS_ACTIVE, Ride
from vahini.services.rides.rows import RIDE_ROW_BY_ID, RIDE_ROW_QUERY, RideRow, fetch_ride_rows


def _get_participant_column(role: Role) -> InstrumentedAttribute[UUID | None]:
    return Ride.driver_id if role is Role.DRIVER else Ride.passenger_id


# For statements that are built once. Each takes the parameter user_id.
PARTICIPANT_CONDITIONS = {
    role: _get_participant_column(role) == bindparam("user_id") for role in Role
}
ACTIVE_RIDE_ROW_BY_ROLE = {
    role: RIDE_ROW_QUERY.where(condition, RIDE_IS_ACTIVE)
    for role, condition in PARTICIPANT_CONDITIONS.items()
}
VISIBLE_RIDE_ROW_BY_ROLE = {
    role: RIDE_ROW_BY_ID if role is Role.OPS else RIDE_ROW_BY_ID.where(condition)
    for role, condition in PARTICIPANT_CONDITIONS.items()
}


def build_participant_condition(user: User) -> ColumnElement[bool]:
    return _get_participant_column(user.role) == user.id


def build_visibility_condition(user: User) -> ColumnElement[bool]:
    return true() if user.role is Role.OPS else build_participant_condition(user)


async def find_active_ride(session: AsyncSession, user: User) -> Ride | None:
    result = await session.scalars(
        select(Ride).where(build_participant_condition(user), RIDE_IS_ACTIVE)
    )
    return result.one_or_none()


async def find_active_ride_row(session: AsyncSession, user: User) -> RideRow | None:
    rows = await fetch_ride_rows(session, ACTIVE_RIDE_ROW_BY_ROLE[user.role], user_id=user.id)
    return rows[0] if rows else None


async def get_visible_ride(session: AsyncSession, user: User, ride_id: UUID) -> Ride:
    ride = await session.scalar(
        select(Ride).where(Ride.id == ride_id, build_visibility_condition(user))
    )
    if ride is None:
        raise NotFoundError(f"ride_id={ride_id} was not found")
    return ride


async def get_visible_ride_row(session: AsyncSession, user: User, ride_id: UUID) -> RideRow:
    query = VISIBLE_RIDE_ROW_BY_ROLE[user.role]
    rows = await fetch_ride_rows(session, query, ride_id=ride_id, user_id=user.id)
    if not rows:
        raise NotFoundError(f"ride_id={ride_id} was not found")
    return rows[0]
