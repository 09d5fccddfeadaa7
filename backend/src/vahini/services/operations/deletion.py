"""Sign-out and account deletion. A deleted account's data stays for operations until erasure."""

from datetime import datetime

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import DeletionBlocker, FeeStatus, UserStatus
from vahini.errors import DeletionBlockedError
from vahini.models.account import AuthSession, User
from vahini.models.payment import PendingFee
from vahini.models.ride import RIDE_IS_ACTIVE, Ride
from vahini.realtime.publisher import OPERATORS, publish_change, publish_revocation
from vahini.schemas.accounts import DeletionBlockersView
from vahini.schemas.events import Topic
from vahini.services.accounts.sessions import Caller
from vahini.services.accounts.status import insert_suspended_phone
from vahini.services.common.context import Context
from vahini.services.ride_flow.drivers import take_driver_offline
from vahini.services.rides.access import build_participant_condition
from vahini.services.rides.locking import lock_user_after_ride
from vahini.services.scheduling.release import release_scheduled_rides


async def sign_out(context: Context, caller: Caller) -> None:
    async with context.begin_transaction() as session:
        if caller.user is not None:
            await take_driver_offline(context, session, caller.user.id)
        await session.execute(delete(AuthSession).where(AuthSession.id == caller.session_id))
        publish_revocation(session, caller.session_id)


async def get_deletion_blockers(context: Context, user: User) -> DeletionBlockersView:
    async with context.begin_transaction() as session:
        return DeletionBlockersView(blockers=await _list_deletion_blockers(session, user))


async def delete_account(context: Context, user: User) -> None:
    async with context.begin_transaction() as session:
        user = await lock_user_after_ride(session, user.id)
        await take_driver_offline(context, session, user.id)
        if blockers := await _list_deletion_blockers(session, user):
            raise DeletionBlockedError(f"blocked by: {', '.join(blockers)}", blockers=blockers)

        await release_scheduled_rides(context, session, user)
        if user.status is UserStatus.SUSPENDED:
            await insert_suspended_phone(context, session, user.phone)
        await deactivate_account(session, user, context.get_now())


async def deactivate_account(session: AsyncSession, user: User, now: datetime) -> None:
    """Mark `user` deleted and revoke every session of its phone."""
    user.status = UserStatus.DELETED
    user.deleted_at = now
    session_ids = await session.scalars(
        delete(AuthSession).where(AuthSession.phone == user.phone).returning(AuthSession.id)
    )
    for session_id in session_ids.all():
        publish_revocation(session, session_id)
    publish_change(session, OPERATORS, Topic.OPERATIONS)


async def _list_deletion_blockers(session: AsyncSession, user: User) -> list[DeletionBlocker]:
    is_own_ride = build_participant_condition(user)
    conditions = {
        DeletionBlocker.ACTIVE_RIDE: exists().where(is_own_ride, RIDE_IS_ACTIVE),
        DeletionBlocker.UNPAID_RIDE: exists().where(
            is_own_ride, Ride.collection_due_at.is_not(None)
        ),
        DeletionBlocker.OPEN_FEE: exists().where(
            PendingFee.passenger_id == user.id, PendingFee.status == FeeStatus.OPEN
        ),
    }
    results = (await session.execute(select(*conditions.values()))).one()
    return [blocker for blocker, applies in zip(conditions, results, strict=True) if applies]
