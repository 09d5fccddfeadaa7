"""Ride locks. The order in every transaction is passenger, ride, driver, fees, payment."""

from collections.abc import Awaitable, Callable, Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, bindparam, exists, select, true
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.driver import DriverProfile
from vahini.models.offer import OFFER_OCCUPIES_DRIVER, Offer
from vahini.models.ride import Ride
from vahini.services.accounts.profiles import lock_user
from vahini.services.common.context import Context
from vahini.services.rides.access import PARTICIPANT_CONDITIONS, find_active_ride


def _build_lock_query(condition: ColumnElement[bool]) -> Select[Ride]:
    """The ride matches only once the subquery has returned, so its passenger is locked first.

    Under READ COMMITTED, FOR UPDATE returns the ride's newest version, also after waiting.
    """
    has_ride_id = Ride.id == bindparam("ride_id")
    locked_passenger_id = (
        select(User.id)
        .join(Ride, Ride.passenger_id == User.id)
        .where(has_ride_id, condition)
        .with_for_update(of=User, key_share=True)
        .correlate(None)
        .scalar_subquery()
    )
    return (
        select(Ride)
        .where(has_ride_id, Ride.passenger_id == locked_passenger_id)
        .with_for_update(of=Ride, key_share=True)
        .execution_options(populate_existing=True)
    )


LOCK_RIDE = _build_lock_query(true())
LOCK_OFFERED_RIDE = _build_lock_query(
    exists().where(Offer.ride_id == Ride.id, Offer.driver_id == bindparam("user_id"))
)
LOCK_OWN_RIDE_BY_ROLE = {
    role: _build_lock_query(condition) for role, condition in PARTICIPANT_CONDITIONS.items()
}


async def lock_active_ride(session: AsyncSession, user: User) -> Ride | None:
    """The ride can end while this waits for its lock."""
    ride = await find_active_ride(session, user)
    return None if ride is None else await lock_ride(session, ride.id)


async def lock_own_ride(session: AsyncSession, user: User, ride_id: UUID) -> Ride:
    return await _fetch_locked_ride(
        session, LOCK_OWN_RIDE_BY_ROLE[user.role], ride_id, user_id=user.id
    )


async def lock_offered_ride(session: AsyncSession, driver: User, ride_id: UUID) -> Ride:
    """The offer to `driver` may have any status."""
    return await _fetch_locked_ride(session, LOCK_OFFERED_RIDE, ride_id, user_id=driver.id)


async def lock_ride(
    session: AsyncSession, ride_id: UUID, condition: ColumnElement[bool] | None = None
) -> Ride:
    """Lock the ride's passenger, then the ride. `condition` restricts which rides match."""
    query = LOCK_RIDE if condition is None else _build_lock_query(condition)
    return await _fetch_locked_ride(session, query, ride_id)


async def _fetch_locked_ride(
    session: AsyncSession, query: Select[Ride], ride_id: UUID, **parameters: UUID
) -> Ride:
    ride = await session.scalar(query, {"ride_id": ride_id, **parameters})
    if ride is None:
        raise NotFoundError(f"ride_id={ride_id} was not found")
    return ride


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


async def process_due_rides(
    context: Context,
    is_due: ColumnElement[bool],
    handle_ride: Callable[[AsyncSession, Ride], Awaitable[None]],
) -> None:
    async with context.open_autocommit_session() as session:
        due_keys = await session.execute(
            select(Ride.id, Ride.passenger_id).where(is_due).order_by(Ride.requested_at)
        )

    async def handle_if_due(session: AsyncSession, ride_id: UUID) -> None:
        query = select(Ride).where(Ride.id == ride_id, is_due)
        if ride := await session.scalar(query.with_for_update(of=Ride, key_share=True)):
            await handle_ride(session, ride)

    await process_with_passenger_lock(context, due_keys, handle_if_due)


async def process_with_passenger_lock(
    context: Context,
    keys: Iterable[Row[UUID, UUID]],
    handle_row: Callable[[AsyncSession, UUID], Awaitable[None]],
) -> None:
    """Handle each (row ID, passenger ID) in its own transaction. Skip a locked passenger."""
    failures = []
    for row_id, passenger_id in keys:
        lock_query = select(User.id).where(User.id == passenger_id)
        lock_query = lock_query.with_for_update(key_share=True, skip_locked=True)
        try:
            async with context.begin_transaction() as session:
                if await session.scalar(lock_query):
                    await handle_row(session, row_id)
        except (OperationalError, PoolTimeoutError):
            raise
        except Exception as error:
            # One row's failure must not block the remaining rows.
            failures.append(error)
    if failures:
        raise failures[0]
