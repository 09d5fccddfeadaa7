"""A driver's list of scheduled rides, and the reservations in it."""

from datetime import datetime
from functools import partial
from operator import attrgetter
from uuid import UUID

from psycopg.errors import ExclusionViolation
from sqlalchemy import ColumnElement, Select, exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import NoticeKind, RideType
from vahini.domain.fare import calculate_driver_earning
from vahini.domain.scheduled_ride import MAX_DISPATCH_LEAD, ScheduledRideStatus
from vahini.errors import (
    DriverNotApprovedError,
    NotFoundError,
    ReservationOverlapError,
    ReservationTakenError,
    WrongStateError,
)
from vahini.models.account import User
from vahini.models.driver import DriverProfile, Vehicle
from vahini.models.scheduling import (
    SCHEDULED_RIDE_IS_OPEN,
    SCHEDULED_RIDE_IS_RESERVED,
    RegularDriver,
    ScheduledRide,
)
from vahini.schemas.base import Page
from vahini.schemas.reservations import DriverScheduledRideView
from vahini.services.accounts.documents import check_documents_unexpired
from vahini.services.accounts.profiles import lock_user
from vahini.services.common.context import Context
from vahini.services.common.pagination import build_page, limit_to_page
from vahini.services.scheduling.announcements import announce_to_passenger
from vahini.services.scheduling.eligibility import (
    ACTIVE_DRIVER_QUERY,
    build_eligibility_condition,
    is_driver_eligible,
)
from vahini.services.scheduling.locking import lock_scheduled_ride
from vahini.services.scheduling.release import release_reservation

SORT_COLUMNS = (ScheduledRide.pickup_at, ScheduledRide.id)


async def list_driver_rides(
    context: Context, driver: User, cursor: str | None, *, is_reserved: bool | None
) -> Page[DriverScheduledRideView]:
    """Merges one page of each kind: a query for both could not read an index in order."""
    now = context.get_now()
    queries = []
    rows: list[ScheduledRide] = []
    async with context.open_autocommit_session() as session:
        if is_reserved is not False:
            queries.append(_select_reservations(driver.id))
        if is_reserved is not True and (ride_type := await _find_ride_type(session, driver.id)):
            queries.append(_select_open_rides(driver.id, ride_type, now))
        for query in queries:
            rows += await session.scalars(
                limit_to_page(query, SORT_COLUMNS, cursor, oldest_first=True)
            )
    # A reservation that is released between the two queries is in both results.
    sorted_rows = sorted(set(rows), key=attrgetter("pickup_at", "id"))
    return build_page(sorted_rows, SORT_COLUMNS, partial(_build_view, now=now))


def _select_reservations(driver_id: UUID) -> Select[ScheduledRide]:
    return select(ScheduledRide).where(
        ScheduledRide.driver_id == driver_id, SCHEDULED_RIDE_IS_RESERVED
    )


def _select_open_rides(
    driver_id: UUID, ride_type: RideType, now: datetime
) -> Select[ScheduledRide]:
    return select(ScheduledRide).where(
        SCHEDULED_RIDE_IS_OPEN,
        ScheduledRide.ride_type == ride_type,
        ScheduledRide.pickup_at > now,
        _build_visibility_condition(driver_id, now),
    )


async def _find_ride_type(session: AsyncSession, driver_id: UUID) -> RideType | None:
    """Return None unless the driver is approved and active."""
    result = await session.scalars(
        ACTIVE_DRIVER_QUERY.with_only_columns(Vehicle.type).where(User.id == driver_id)
    )
    return result.one_or_none()


def _build_visibility_condition(driver_id: UUID, now: datetime) -> ColumnElement[bool]:
    is_regular_driver = exists().where(
        RegularDriver.passenger_id == ScheduledRide.passenger_id,
        RegularDriver.driver_id == driver_id,
    )
    is_listed = (ScheduledRide.public_at <= now) | is_regular_driver
    return is_listed & build_eligibility_condition(driver_id)


async def reserve_ride(
    context: Context, driver: User, scheduled_ride_id: UUID
) -> DriverScheduledRideView:
    """Idempotent."""
    now = context.get_now()
    async with context.begin_transaction() as session:
        if await _find_ride_type(session, driver.id) is None:
            raise DriverNotApprovedError(
                "a reservation requires verification=approved and status=active"
            )
        await _check_documents(context, session, driver.id, scheduled_ride_id)
        is_own = ScheduledRide.driver_id == driver.id
        scheduled_ride = await lock_scheduled_ride(
            session, scheduled_ride_id, is_own | _build_visibility_condition(driver.id, now)
        )
        if scheduled_ride.driver_id not in (None, driver.id):
            raise ReservationTakenError(f"scheduled_ride_id={scheduled_ride_id} is reserved")
        check_reservable(scheduled_ride, now)
        if scheduled_ride.driver_id is None:
            await store_reservation(context, session, scheduled_ride, driver.id)
        return _build_view(scheduled_ride, now)


async def _check_documents(
    context: Context, session: AsyncSession, driver_id: UUID, scheduled_ride_id: UUID
) -> None:
    """Name the document that has expired by the pickup. Eligibility would only hide the ride."""
    pickup_at = await session.scalar(
        select(ScheduledRide.pickup_at).where(ScheduledRide.id == scheduled_ride_id)
    )
    check_documents_unexpired(context, await session.get_one(DriverProfile, driver_id), pickup_at)


async def withdraw_reservation(context: Context, driver: User, scheduled_ride_id: UUID) -> None:
    """Idempotent while the ride stays unreserved."""
    async with context.begin_transaction() as session:
        scheduled_ride = await lock_scheduled_ride(session, scheduled_ride_id)
        if scheduled_ride.driver_id is None:
            return
        if scheduled_ride.driver_id != driver.id:
            raise NotFoundError(f"scheduled_ride_id={scheduled_ride_id} has another driver")
        if not scheduled_ride.is_pending:
            raise WrongStateError(f"scheduled_ride_id={scheduled_ride_id} is already dispatched")
        await release_reservation(context, session, scheduled_ride)


def check_reservable(scheduled_ride: ScheduledRide, now: datetime) -> None:
    if not scheduled_ride.is_pending or scheduled_ride.pickup_at <= now:
        raise WrongStateError(
            f"scheduled_ride_id={scheduled_ride.id} has status={scheduled_ride.status} and "
            f"pickup_at={scheduled_ride.pickup_at.isoformat()}; it cannot be reserved"
        )


async def store_reservation(
    context: Context, session: AsyncSession, scheduled_ride: ScheduledRide, driver_id: UUID
) -> None:
    """`scheduled_ride` must be locked. Locking the driver excludes a concurrent suspension."""
    await lock_user(session, driver_id)
    if not await is_driver_eligible(session, scheduled_ride, driver_id):
        raise WrongStateError(f"driver_id={driver_id} is not eligible for this ride")
    scheduled_ride.status = ScheduledRideStatus.RESERVED
    scheduled_ride.driver_id = driver_id
    scheduled_ride.dispatch_check_at = scheduled_ride.pickup_at - MAX_DISPATCH_LEAD
    try:
        await session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, ExclusionViolation):
            raise ReservationOverlapError(
                f"driver_id={driver_id} has an overlapping reservation"
            ) from error
        raise
    await announce_to_passenger(context, session, scheduled_ride, NoticeKind.SCHEDULE_RESERVED)


def _build_view(scheduled_ride: ScheduledRide, now: datetime) -> DriverScheduledRideView:
    return DriverScheduledRideView(
        id=scheduled_ride.id,
        pickup_at=scheduled_ride.pickup_at,
        ride_type=scheduled_ride.ride_type,
        pickup_area=scheduled_ride.pickup.area,
        drop_area=scheduled_ride.drop.area,
        distance_m=scheduled_ride.distance_m,
        duration_s=scheduled_ride.duration_s,
        estimated_fare=scheduled_ride.estimated_fare,
        driver_earning=calculate_driver_earning(
            scheduled_ride.tariff, scheduled_ride.estimated_fare
        ),
        payment_method=scheduled_ride.payment_method,
        has_male_companion=scheduled_ride.has_male_companion,
        is_reserved=scheduled_ride.driver_id is not None,
        is_for_regulars=now < scheduled_ride.public_at,
    )
