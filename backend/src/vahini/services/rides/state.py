"""Locking a ride, changing its status and announcing the change.

Lock order, in every transaction: passenger, ride, driver, fees, payment.
"""

from collections.abc import Awaitable, Callable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import Role
from vahini.domain.ride_status import RideStatus, is_transition_allowed
from vahini.errors import NotFoundError, WrongStateError
from vahini.models.account import User
from vahini.models.ride import RIDE_IS_ACTIVE, Ride
from vahini.realtime.publisher import publish_events
from vahini.schemas.events import RideUpdateEvent, ServerEvent
from vahini.services.common.context import Context
from vahini.services.rides.announcements import announce_ride_status


def build_participant_condition(user: User) -> ColumnElement[bool]:
    return (Ride.driver_id if user.role is Role.DRIVER else Ride.passenger_id) == user.id


def build_visibility_condition(user: User) -> ColumnElement[bool]:
    return true() if user.role is Role.OPS else build_participant_condition(user)


async def find_active_ride(session: AsyncSession, user: User) -> Ride | None:
    result = await session.scalars(
        select(Ride).where(build_participant_condition(user), RIDE_IS_ACTIVE)
    )
    return result.one_or_none()


async def lock_active_ride(session: AsyncSession, user: User) -> Ride | None:
    """The ride can end while this waits for its lock."""
    ride = await find_active_ride(session, user)
    return None if ride is None else await lock_ride(session, ride.id)


async def lock_own_ride(session: AsyncSession, user: User, ride_id: UUID) -> Ride:
    return await lock_ride(session, ride_id, build_participant_condition(user))


async def lock_ride(
    session: AsyncSession, ride_id: UUID, condition: ColumnElement[bool] | None = None
) -> Ride:
    """Lock the ride's passenger, then the ride. `condition` limits who may find it."""
    passenger_id = await session.scalar(
        select(User.id)
        .join(Ride, Ride.passenger_id == User.id)
        .where(Ride.id == ride_id, true() if condition is None else condition)
        .with_for_update(of=User, key_share=True)
    )
    if passenger_id is None:
        raise NotFoundError(f"ride_id={ride_id} was not found")
    return await session.get_one(
        Ride, ride_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def process_due_rides(
    context: Context,
    is_due: ColumnElement[bool],
    handle_ride: Callable[[AsyncSession, Ride], Awaitable[None]],
) -> None:
    """Handle each due ride in its own transaction. One that is locked waits for the next run."""
    async with context.begin_transaction() as session:
        due_rides = await session.execute(
            select(Ride.id, Ride.passenger_id).where(is_due).order_by(Ride.requested_at)
        )
    failures = []
    for ride_id, passenger_id in due_rides:
        try:
            async with context.begin_transaction() as session:
                if ride := await _try_lock_due_ride(session, ride_id, passenger_id, is_due):
                    await handle_ride(session, ride)
        except (OperationalError, PoolTimeoutError):
            raise
        except Exception as error:
            # One ride's failure must not hold up the rides behind it.
            failures.append(error)
    if failures:
        raise failures[0]


async def _try_lock_due_ride(
    session: AsyncSession, ride_id: UUID, passenger_id: UUID, is_due: ColumnElement[bool]
) -> Ride | None:
    passenger_query = select(User.id).where(User.id == passenger_id)
    if not await session.scalar(passenger_query.with_for_update(key_share=True, skip_locked=True)):
        return None
    ride_query = select(Ride).where(Ride.id == ride_id, is_due)
    return (await session.scalars(ride_query.with_for_update(of=Ride, key_share=True))).first()


def check_transition(ride: Ride, next_status: RideStatus) -> None:
    if not is_transition_allowed(ride.status, next_status):
        raise WrongStateError(
            f"ride_id={ride.id} has status={ride.status} and cannot change to {next_status}",
            status=ride.status,
        )


def check_status(ride: Ride, required_status: RideStatus) -> None:
    if ride.status is not required_status:
        raise WrongStateError(
            f"ride_id={ride.id} has status={ride.status}; this requires status={required_status}",
            status=ride.status,
        )


def check_matched_and_active(ride: Ride) -> None:
    if not ride.is_active or ride.driver_id is None:
        raise WrongStateError(
            f"ride_id={ride.id} has status={ride.status}; this requires an active, matched ride",
            status=ride.status,
        )


async def transition_ride(
    session: AsyncSession, ride: Ride, next_status: RideStatus, at: datetime
) -> None:
    check_transition(ride, next_status)
    ride.set_status(next_status, at)
    publish_ride_update(session, ride)
    await announce_ride_status(session, ride, at)


def publish_ride_update(session: AsyncSession, ride: Ride) -> None:
    ride.version += 1
    event = RideUpdateEvent(ride_id=ride.id, status=ride.status, version=ride.version)
    publish_to_participants(session, ride, event)


def publish_to_participants(session: AsyncSession, ride: Ride, event: ServerEvent) -> None:
    participant_ids = [ride.passenger_id, ride.driver_id]
    publish_events(session, [(user_id, event) for user_id in participant_ids if user_id])
