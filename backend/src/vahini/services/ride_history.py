from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import PaymentStatus, Role
from vahini.domain.ride_status import RideStatus
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.ride import OFFER_OCCUPIES_DRIVER, RIDE_IS_ACTIVE, Offer, Ride
from vahini.schemas.base import Page
from vahini.schemas.rides import RideView
from vahini.services.context import Context
from vahini.services.pagination import fetch_page
from vahini.services.ride_state import filter_rides_of
from vahini.services.ride_views import (
    RIDE_VIEW_QUERY,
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
    async with context.begin_transaction() as session:
        return await fetch_page(
            session,
            query,
            (Ride.requested_at, Ride.id),
            cursor,
            lambda ride: build_ride_view(ride, user),
        )


async def get_ride(context: Context, user: User, ride_id: UUID) -> RideView:
    async with context.begin_transaction() as session:
        return await load_ride_view(session, await get_own_ride(session, user, ride_id), user)


async def find_current_ride(context: Context, user: User) -> RideView | None:
    """Return her active ride, or else her latest one if it is completed and still unpaid."""
    async with context.begin_transaction() as session:
        ride = await session.scalar(
            select(Ride).where(filter_rides_of(user), RIDE_IS_ACTIVE)
        ) or await find_ride_awaiting_payment(session, user)
        return None if ride is None else await load_ride_view(session, ride, user)


async def find_ride_awaiting_payment(session: AsyncSession, user: User) -> Ride | None:
    if user.role is Role.DRIVER:
        occupying_ride_id = select(Offer.ride_id).where(
            Offer.driver_id == user.id, OFFER_OCCUPIES_DRIVER
        )
        query = RIDE_VIEW_QUERY.where(Ride.id.in_(occupying_ride_id), filter_rides_of(user))
    else:
        query = RIDE_VIEW_QUERY.where(filter_rides_of(user)).order_by(Ride.requested_at.desc())
    ride = await session.scalar(query.limit(1))
    if ride is None or ride.payment is None or ride.payment.status is PaymentStatus.PAID:
        return None
    return ride


async def read_driver_photo(context: Context, user: User, ride_id: UUID) -> bytes:
    async with context.begin_transaction() as session:
        ride = await get_own_ride(session, user, ride_id)
    if ride.driver is None or not is_driver_photo_visible(ride):
        raise NotFoundError(f"ride_id={ride_id} has no driver photo")
    return await context.file_storage.read_image(ride.driver.selfie_path)


async def get_own_ride(session: AsyncSession, user: User, ride_id: UUID) -> Ride:
    ride = await session.scalar(RIDE_VIEW_QUERY.where(Ride.id == ride_id, filter_rides_of(user)))
    if ride is None:
        raise NotFoundError(f"ride_id={ride_id} was not found")
    return ride
