"""Passengers and drivers who are never matched again."""

from itertools import product
from uuid import UUID

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import Role
from vahini.models.account import USER_AWAITS_ERASURE, USER_IS_NOT_DELETED, User
from vahini.models.ride import Ride
from vahini.models.scheduling import ScheduledRide
from vahini.models.support import BlockedPair
from vahini.services.accounts.dispatch_checks import request_dispatch_check


async def block_pair(session: AsyncSession, ride: Ride) -> None:
    """Either participant may have deleted the account and registered again since the ride."""
    passenger_ids = await _list_account_ids(session, ride.passenger_id)
    driver_ids = await _list_account_ids(session, ride.driver_id)
    pairs = [
        {"passenger_id": passenger_id, "driver_id": driver_id}
        for passenger_id, driver_id in product(passenger_ids, driver_ids)
    ]
    await session.execute(insert(BlockedPair).values(pairs).on_conflict_do_nothing())
    await request_dispatch_check(
        session,
        ScheduledRide.passenger_id.in_(passenger_ids),
        ScheduledRide.driver_id.in_(driver_ids),
    )


async def _list_account_ids(session: AsyncSession, user_id: UUID | None) -> list[UUID]:
    """Return `user_id` and the ID of the current account with the same phone and role."""
    user = await session.get_one(User, user_id)
    successor_ids = await session.scalars(
        select(User.id).where(
            User.phone == user.phone,
            User.role == user.role,
            User.id != user.id,
            USER_IS_NOT_DELETED,
        )
    )
    return [user.id, *successor_ids]


async def inherit_blocked_pairs(session: AsyncSession, new_user: User) -> None:
    """Copy the pairs of deleted accounts with the same phone, so that a block survives deletion."""
    own_column, other_column = BlockedPair.passenger_id, BlockedPair.driver_id
    if new_user.role is Role.DRIVER:
        own_column, other_column = other_column, own_column
    deleted_user_ids = select(User.id).where(User.phone == new_user.phone, USER_AWAITS_ERASURE)
    pairs = select(literal(new_user.id), other_column).where(own_column.in_(deleted_user_ids))
    await session.execute(
        insert(BlockedPair).from_select([own_column, other_column], pairs).on_conflict_do_nothing()
    )
