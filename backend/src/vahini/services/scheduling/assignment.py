"""Operations' list of upcoming rides, and the assignment of their drivers."""

from collections.abc import Callable, Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, contains_eager

from vahini.domain.enums import NoticeKind
from vahini.domain.scheduled_ride import ScheduledRideStatus
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.driver import DriverProfile
from vahini.models.scheduling import SCHEDULED_RIDE_IS_PENDING, ScheduledRide
from vahini.schemas.base import Page
from vahini.schemas.reservations import DriverCandidateView, OperationsScheduledRideView
from vahini.services.common.audit import record_operator_action
from vahini.services.common.context import Context
from vahini.services.common.pagination import build_page, limit_to_page
from vahini.services.scheduling.announcements import announce_to_driver
from vahini.services.scheduling.eligibility import (
    ACTIVE_DRIVER_QUERY,
    DRIVER_MATCHES_RIDE,
)
from vahini.services.scheduling.locking import lock_scheduled_ride
from vahini.services.scheduling.release import notify_cancelled_reservation
from vahini.services.scheduling.reservations import (
    check_reservable,
    store_reservation,
)
from vahini.services.scheduling.views import (
    SCHEDULED_RIDE_QUERY,
    build_scheduled_ride_view,
    load_carried_fees,
)

MAX_CANDIDATE_COUNT = 50
# "open" sorts before "reserved".
SORT_COLUMNS = (ScheduledRide.status, ScheduledRide.pickup_at, ScheduledRide.id)


async def list_pending_rides(
    context: Context, cursor: str | None
) -> Page[OperationsScheduledRideView]:
    query = SCHEDULED_RIDE_QUERY.where(SCHEDULED_RIDE_IS_PENDING)
    query = limit_to_page(query, SORT_COLUMNS, cursor, oldest_first=True)
    async with context.open_autocommit_session() as session:
        rows = (await session.scalars(query)).all()
        return build_page(rows, SORT_COLUMNS, await _load_view_builder(session, rows))


async def list_driver_candidates(
    context: Context, scheduled_ride_id: UUID
) -> list[DriverCandidateView]:
    reservation = aliased(ScheduledRide)
    has_overlap = exists().where(
        reservation.driver_id == DriverProfile.user_id,
        reservation.status.in_([ScheduledRideStatus.RESERVED, ScheduledRideStatus.DISPATCHED]),
        reservation.pickup_at < ScheduledRide.busy_until,
        reservation.busy_until > ScheduledRide.pickup_at,
    )
    query = (
        ACTIVE_DRIVER_QUERY.join(ScheduledRide, ScheduledRide.id == scheduled_ride_id)
        .where(DRIVER_MATCHES_RIDE, ~has_overlap)
        .options(contains_eager(DriverProfile.vehicle))
        .order_by(DriverProfile.online.desc(), DriverProfile.verified_name, DriverProfile.user_id)
        .limit(MAX_CANDIDATE_COUNT)
    )
    async with context.open_autocommit_session() as session:
        if await session.get(ScheduledRide, scheduled_ride_id) is None:
            raise NotFoundError(f"scheduled_ride_id={scheduled_ride_id} was not found")
        return [
            DriverCandidateView(
                id=profile.user_id,
                name=profile.verified_name,
                plate=profile.vehicle.plate,
                rating_avg=profile.rating_avg,
                online=profile.online,
            )
            for profile in await session.scalars(query)
        ]


async def assign_driver(
    context: Context, operator: User, scheduled_ride_id: UUID, driver_id: UUID
) -> OperationsScheduledRideView:
    """Reserve the ride for `driver_id`, in place of any other driver. Idempotent."""
    async with context.begin_transaction() as session:
        scheduled_ride = await lock_scheduled_ride(session, scheduled_ride_id)
        check_reservable(scheduled_ride, context.get_now())
        if scheduled_ride.driver_id != driver_id:
            await notify_cancelled_reservation(context, session, scheduled_ride)
            await store_reservation(context, session, scheduled_ride, driver_id)
            kind = NoticeKind.RESERVATION_ASSIGNED
            await announce_to_driver(context, session, scheduled_ride, driver_id, kind)
            detail = f"scheduled_ride_id={scheduled_ride_id}"
            record_operator_action(context, session, operator, "assign_driver", driver_id, detail)
        query = SCHEDULED_RIDE_QUERY.where(ScheduledRide.id == scheduled_ride_id)
        row = (await session.scalars(query.execution_options(populate_existing=True))).one()
        build_view = await _load_view_builder(session, [row])
        return build_view(row)


async def _load_view_builder(
    session: AsyncSession, rows: Sequence[ScheduledRide]
) -> Callable[[ScheduledRide], OperationsScheduledRideView]:
    fees = await load_carried_fees(session, rows)
    user_ids = {user_id for row in rows for user_id in (row.passenger_id, row.driver_id) if user_id}
    users = {
        user.id: user for user in await session.scalars(select(User).where(User.id.in_(user_ids)))
    }
    return lambda row: OperationsScheduledRideView(
        **dict(build_scheduled_ride_view(row, fees[row.id])),
        passenger=users[row.passenger_id],
        reserved_driver=users[row.driver_id] if row.driver_id else None,
    )
