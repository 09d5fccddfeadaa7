"""Reads a single ride for a viewer."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.enums import DocumentPart, Role
from vahini.errors import NotFoundError
from vahini.models.account import User
from vahini.models.driver import DriverProfile
from vahini.models.offer import OFFER_OCCUPIES_DRIVER, Offer
from vahini.models.ride import Ride
from vahini.schemas.rides import RideView
from vahini.services.common.audit import record_audit_entry
from vahini.services.common.context import Context
from vahini.services.rides.access import (
    ACTIVE_RIDE_ROW_BY_ROLE,
    build_participant_condition,
    get_visible_ride_row,
)
from vahini.services.rides.meter_snapshot import METER_SNAPSHOT_COLUMN
from vahini.services.rides.rows import (
    RideRow,
    find_ride_row,
)
from vahini.services.rides.views import (
    build_live_ride_view,
    build_loaded_ride_view,
    build_ride_view,
    is_driver_photo_visible,
)

ACTIVE_RIDE_AND_ROW_BY_ROLE = {
    role: query.add_columns(Ride, METER_SNAPSHOT_COLUMN)
    for role, query in ACTIVE_RIDE_ROW_BY_ROLE.items()
}


async def get_ride(context: Context, user: User, ride_id: UUID) -> RideView:
    async with context.open_autocommit_session() as session:
        ride = await get_visible_ride_row(session, user, ride_id)
        return await build_live_ride_view(context, session, ride, user)


async def find_current_ride(context: Context, user: User) -> RideView | None:
    """Return the active ride of `user`, or else the latest one if it is completed and unpaid."""
    async with context.open_autocommit_session() as session:
        result = await session.execute(ACTIVE_RIDE_AND_ROW_BY_ROLE[user.role], {"user_id": user.id})
        if active := result.first():
            *values, ride, meter = active
            row = RideRow(*values)
            return await build_loaded_ride_view(context, session, row, ride, meter, user)
        unpaid_row = await _find_ride_awaiting_payment(session, user)
        return None if unpaid_row is None else build_ride_view(unpaid_row, user)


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
        ride = await get_visible_ride_row(session, user, ride_id)
        if user.role is Role.OPS:
            record_audit_entry(
                context, session, user, "view_document", ride.driver_id, DocumentPart.SELFIE
            )
        profile = await session.get(DriverProfile, ride.driver_id) if ride.driver_id else None
    if profile is None or not is_driver_photo_visible(ride):
        raise NotFoundError(f"ride_id={ride_id} has no driver photo")
    return await context.file_storage.read_image(profile.photo_paths[DocumentPart.SELFIE])
