from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import CancelCause, DocumentPart, Role
from vahini.domain.ride_status import RideStatus
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.ride import OFFER_OCCUPIES_DRIVER, Offer, Ride
from vahini.schemas.base import Page
from vahini.schemas.rides import RideView
from vahini.services.audit import record_audit_entry
from vahini.services.context import Context
from vahini.services.pagination import fetch_page
from vahini.services.ride_state import filter_rides_of, filter_rides_visible_to, find_active_ride
from vahini.services.ride_views import (
    RIDE_VIEW_QUERY,
    add_live_fields,
    build_ride_view,
    is_driver_photo_visible,
    load_ride_view,
)


async def list_rides(
    context: Context, user: User, status: RideStatus | None, cursor: str | None
) -> Page[RideView]:
    query = RIDE_VIEW_QUERY.where(filter_rides_of(user))
    if status is not None:
        query = query.where(Ride.status == status)
    return await fetch_ride_page(context, query, user, cursor)


async def list_account_rides(
    context: Context,
    operator: User,
    user_id: UUID,
    cancel_cause: CancelCause | None,
    cursor: str | None,
) -> Page[RideView]:
    async with context.begin_transaction() as session:
        user = await session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"user_id={user_id} was not found")
    query = RIDE_VIEW_QUERY.where(filter_rides_of(user))
    if cancel_cause is not None:
        query = query.where(Ride.cancel_cause == cancel_cause)
    return await fetch_ride_page(context, query, operator, cursor)


async def fetch_ride_page(
    context: Context,
    query: Select[Ride],
    viewer: User,
    cursor: str | None,
    *,
    oldest_first: bool = False,
) -> Page[RideView]:
    async with context.begin_transaction() as session:
        page = await fetch_page(
            session,
            query,
            (Ride.requested_at, Ride.id),
            cursor,
            lambda ride: build_ride_view(ride, viewer),
            oldest_first=oldest_first,
        )
        for view in page.items:
            await add_live_fields(context, session, view)
    return page


async def get_ride(context: Context, user: User, ride_id: UUID) -> RideView:
    async with context.begin_transaction() as session:
        return await load_ride_view(
            context, session, await get_visible_ride(session, user, ride_id), user
        )


async def find_current_ride(context: Context, user: User) -> RideView | None:
    """Return her active ride, or else her latest one if it is completed and still unpaid."""
    async with context.begin_transaction() as session:
        ride = await find_active_ride(session, user) or await find_ride_awaiting_payment(
            session, user
        )
        return None if ride is None else await load_ride_view(context, session, ride, user)


async def find_ride_awaiting_payment(session: AsyncSession, user: User) -> Ride | None:
    if user.role is Role.DRIVER:
        occupying_ride_id = select(Offer.ride_id).where(
            Offer.driver_id == user.id, OFFER_OCCUPIES_DRIVER
        )
        query = RIDE_VIEW_QUERY.where(Ride.id.in_(occupying_ride_id), filter_rides_of(user))
    else:
        query = RIDE_VIEW_QUERY.where(filter_rides_of(user)).order_by(Ride.requested_at.desc())
    ride = await session.scalar(query.limit(1))
    return ride if ride is not None and ride.collection_due_at is not None else None


async def read_driver_photo(context: Context, user: User, ride_id: UUID) -> bytes:
    async with context.begin_transaction() as session:
        ride = await get_visible_ride(session, user, ride_id)
        if user.role is Role.OPS:
            record_audit_entry(
                context, session, user, "view_document", ride.driver_id, DocumentPart.SELFIE
            )
    if ride.driver is None or not is_driver_photo_visible(ride):
        raise NotFoundError(f"ride_id={ride_id} has no driver photo")
    return await context.file_storage.read_image(ride.driver.photo_paths[DocumentPart.SELFIE])


async def get_visible_ride(session: AsyncSession, user: User, ride_id: UUID) -> Ride:
    is_visible = filter_rides_visible_to(user)
    ride = await session.scalar(RIDE_VIEW_QUERY.where(Ride.id == ride_id, is_visible))
    if ride is None:
        raise NotFoundError(f"ride_id={ride_id} was not found")
    return ride
