"""Passengers and drivers who are never matched again."""

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import Role
from vahini.models.account import USER_AWAITS_ERASURE, User
from vahini.models.ride import Ride
from vahini.models.support import BlockedPair


async def block_pair(session: AsyncSession, ride: Ride) -> None:
    await session.execute(
        insert(BlockedPair)
        .values(passenger_id=ride.passenger_id, driver_id=ride.driver_id)
        .on_conflict_do_nothing()
    )


async def inherit_blocked_pairs(session: AsyncSession, new_user: User) -> None:
    """Copy the pairs of her number's deleted accounts, so that deleting cannot lift a block."""
    own_column, other_column = BlockedPair.passenger_id, BlockedPair.driver_id
    if new_user.role is Role.DRIVER:
        own_column, other_column = other_column, own_column
    deleted_user_ids = select(User.id).where(User.phone == new_user.phone, USER_AWAITS_ERASURE)
    pairs = select(literal(new_user.id), other_column).where(own_column.in_(deleted_user_ids))
    await session.execute(
        insert(BlockedPair).from_select([own_column, other_column], pairs).on_conflict_do_nothing()
    )
