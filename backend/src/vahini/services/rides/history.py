from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import CancelCause, DocumentPart, Role
from vahini.domain.ride_status import RideStatus
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.base import inline_values
from vahini.models.driver import DriverProfile
from vahini.models.offer import OFFER_OCCUPIES_DRIVER, Offer
from vahini.models.ride import RIDE_IS_ACTIVE, RIDE_IS_CANCELLED, Ride
from vahini.schemas.base import Page
from vahini.schemas.rides import RideView
from vahini.services.common.audit import record_audit_entry
from vahini.services.common.context import Context
from vahini.services.common.pagination import build_page, limit_to_page
from vahini.services.rides.rows import (
    RIDE_ROW_QUERY,
    RideRow,
    RideRowQuery,
    fetch_ride_rows,
    find_ride_row,
)
from vahini.services.rides.state import build_participant_condition, build_visibility_condition
from vahini.services.rides.views import (
    add_live_fields,
    build_live_ride_view,
    build_ride_view,
    is_driver_photo_visible,
)

RIDE_SORT_COLUMNS = (Ride.requested_at, Ride.id)

FoundRide = TypeVar("FoundRide")


async def list_rides(
    context: Context, user: User, status: RideStatus | None, cursor: str | None
) -> Page[RideView]:
    query = RIDE_ROW_QUERY.where(build_participant_condition(user))
    if status is not None:
        query = query.where(Ride.status.in_(inline_values([status])))
    return await fetch_ride_page(context, query, user, cursor)


async def list_account_rides(
    context: Context,
    operator: User,
    user_id: UUID,
    cancel_cause: CancelCause | None,
    cursor: str | None,
) -> Page[RideView]:
    async with context.open_autocommit_session() as session:
        user = await session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"user_id={user_id} was not found")
    query = RIDE_ROW_QUERY.where(build_participant_condition(user))
    if cancel_cause is not None:
        query = query.where(RIDE_IS_CANCELLED, Ride.cancel_cause == cancel_cause)
    return await fetch_ride_page(context, query, operator, cursor)


async def fetch_ride_page(
    context: Context,
    query: RideRowQuery,
    viewer: User,
    cursor: str | None,
    *,
    oldest_first: bool = False,
) -> Page[RideView]:
    query = limit_to_page(query, RIDE_SORT_COLUMNS, cursor, oldest_first=oldest_first)
    async with context.open_autocommit_session() as session:
        rides = await fetch_ride_rows(session, query)
        page = build_page(rides, RIDE_SORT_COLUMNS, lambda ride: build_ride_view(ride, viewer))
        await add_live_fields(context, session, page.items)
    return page


async def get_ride(context: Context, user: User, ride_id: UUID) -> RideView:
    async with context.open_autocommit_session() as session:
        ride = await _get_visible_ride_row(session, user, ride_id)
        return await build_live_ride_view(context, session, ride, user)


async def find_current_ride(context: Context, user: User) -> RideView | None:
    """Return her active ride, or else her latest one if it is completed and still unpaid."""
    async with context.open_autocommit_session() as session:
        active_ride = await find_ride_row(
            session, build_participant_condition(user), RIDE_IS_ACTIVE
        )
        ride = active_ride or await _find_ride_awaiting_payment(session, user)
        return None if ride is None else await build_live_ride_view(context, session, ride, user)


async def _find_ride_awaiting_payment(session: AsyncSession, user: User) -> RideRow | None:
    if user.role is Role.DRIVER:
        ride_ids = select(Offer.ride_id).where(Offer.driver_id == user.id, OFFER_OCCUPIES_DRIVER)
    else:
        ride_ids = (
            select(Ride.id)
            .where(build_participant_condition(user))
            .order_by(Ride.requested_at.desc())
        )
    ride = await find_ride_row(
        session, Ride.id.in_(ride_ids.limit(1)), build_participant_condition(user)
    )
    return ride if ride is not None and ride.collection_due_at is not None else None


async def read_driver_photo(context: Context, user: User, ride_id: UUID) -> bytes:
    async with context.begin_transaction() as session:
        ride = await _get_visible_ride_row(session, user, ride_id)
        if user.role is Role.OPS:
            record_audit_entry(
                context, session, user, "view_document", ride.driver_id, DocumentPart.SELFIE
            )
        profile = await session.get(DriverProfile, ride.driver_id) if ride.driver_id else None
    if profile is None or not is_driver_photo_visible(ride):
        raise NotFoundError(f"ride_id={ride_id} has no driver photo")
    return await context.file_storage.read_image(profile.photo_paths[DocumentPart.SELFIE])


async def _get_visible_ride_row(session: AsyncSession, user: User, ride_id: UUID) -> RideRow:
    ride = await find_ride_row(session, Ride.id == ride_id, build_visibility_condition(user))
    return _require_ride(ride, ride_id)


async def get_visible_ride(session: AsyncSession, user: User, ride_id: UUID) -> Ride:
    ride = await session.scalar(
        select(Ride).where(Ride.id == ride_id, build_visibility_condition(user))
    )
    return _require_ride(ride, ride_id)


def _require_ride(ride: FoundRide | None, ride_id: UUID) -> FoundRide:
    if ride is None:
        raise NotFoundError(f"ride_id={ride_id} was not found")
    return ride
