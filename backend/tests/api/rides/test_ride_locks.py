import asyncio

import pytest
from sqlalchemy import select

from tests.support.database import wait_for_lock_waiter
from vahini.models.account import User
from vahini.models.ride import Ride
from vahini.services.accounts.profiles import lock_user
from vahini.services.rides.locking import lock_ride


@pytest.fixture
async def ride(scenario):
    return await scenario.create_arriving_ride()


async def read_code_under_lock(context, ride_id):
    async with context.begin_transaction() as session:
        return (await lock_ride(session, ride_id)).code


async def test_ride_is_not_locked_before_its_passenger(context, ride):
    unlocked_statuses = select(Ride.status).with_for_update(key_share=True, skip_locked=True)

    async with context.begin_transaction() as session:
        await lock_user(session, ride.passenger.id)
        waiter = asyncio.create_task(read_code_under_lock(context, ride.id))
        await wait_for_lock_waiter(session)
        status = await session.scalar(unlocked_statuses)
    await waiter

    assert status == "arriving"


async def test_ride_lock_also_locks_passenger(context, ride):
    unlocked_roles = select(User.role).with_for_update(key_share=True, skip_locked=True)

    async with context.begin_transaction() as holder, context.begin_transaction() as session:
        await lock_ride(holder, ride.id)
        roles = (await session.scalars(unlocked_roles)).all()

    assert roles == ["driver"]


async def test_waiter_reads_change_committed_while_waiting(context, ride):
    async with context.begin_transaction() as session:
        locked_ride = await lock_ride(session, ride.id)
        waiter = asyncio.create_task(read_code_under_lock(context, ride.id))
        await wait_for_lock_waiter(session)
        locked_ride.code = "changed"

    assert await waiter == "changed"
