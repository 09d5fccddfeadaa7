from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import CancelCause, CancelledBy, Role
from vahini.domain.ride_status import RideStatus
from vahini.errors import ForbiddenError
from vahini.models.account import User
from vahini.schemas.accounts import UserView
from vahini.services.accounts.profiles import find_user_by_phone
from vahini.services.accounts.status import restore_user, suspend_user
from vahini.services.common.audit import record_operator_action
from vahini.services.common.context import Context
from vahini.services.ride_flow.cancellation import replace_driver
from vahini.services.ride_flow.drivers import take_driver_offline
from vahini.services.ride_flow.ending import cancel_ride
from vahini.services.rides.locking import lock_active_ride, lock_user_after_ride
from vahini.services.scheduling.release import release_scheduled_rides


async def suspend_account(context: Context, operator: User, user_id: UUID, reason: str) -> UserView:
    async with context.begin_transaction() as session:
        user = await _lock_customer(session, user_id)
        if user.suspension_reason != reason or user.awaits_suspension_review:
            await _apply_suspension(context, session, operator, user, reason)
            if reregistered_user := await _lock_reregistered_user(session, user):
                await _apply_suspension(context, session, operator, reregistered_user, reason)
        return UserView.model_validate(user)


async def _apply_suspension(
    context: Context, session: AsyncSession, operator: User, user: User, reason: str
) -> None:
    record_operator_action(context, session, operator, "suspend", user.id, reason)
    await suspend_user(context, session, user, reason, is_automatic=False)
    await stop_user_activity(context, session, user)


async def _lock_reregistered_user(session: AsyncSession, user: User) -> User | None:
    """The account that a deleted user's number has registered since, unless it is staff."""
    reregistered_user = await find_user_by_phone(session, user.phone)
    if (
        reregistered_user is None
        or reregistered_user.id == user.id
        or reregistered_user.role is Role.OPS
    ):
        return None
    return await lock_user_after_ride(session, reregistered_user.id)


async def unsuspend_account(
    context: Context, operator: User, user_id: UUID, reason: str | None
) -> UserView:
    async with context.begin_transaction() as session:
        user = await _lock_customer(session, user_id)
        if user.suspended_at is not None:
            record_operator_action(context, session, operator, "unsuspend", user_id, reason)
            await restore_user(context, session, user)
        return UserView.model_validate(user)


async def _lock_customer(session: AsyncSession, user_id: UUID) -> User:
    user = await lock_user_after_ride(session, user_id)
    if user.role is Role.OPS:
        raise ForbiddenError(f"user_id={user_id} has role=ops")
    return user


async def stop_user_activity(context: Context, session: AsyncSession, user: User) -> None:
    """Take `user` offline and off every ride that has not started. A trip under way finishes.

    The caller must have locked `user` with `lock_user_after_ride`.
    """
    await take_driver_offline(context, session, user.id)
    await release_scheduled_rides(context, session, user)
    ride = await lock_active_ride(session, user)
    if ride is None or not ride.is_active or ride.status is RideStatus.IN_TRIP:
        return
    cancelled_by, cause = CancelledBy.SYSTEM, CancelCause.OPERATIONS
    if user.role is Role.DRIVER:
        await replace_driver(context, session, ride, cancelled_by, cause)
    else:
        await cancel_ride(session, ride, cancelled_by, cause, context.get_now())
