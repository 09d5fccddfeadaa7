from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from vahini.domain.enums import DocumentPart, OfferStatus, Verification
from vahini.errors import (
    DriverNotApprovedError,
    DriverUnderReviewError,
    NotFoundError,
    PlateInUseError,
    SelfieRequiredError,
)
from vahini.models.account import User
from vahini.models.driver import DriverProfile, Vehicle
from vahini.models.offer import OFFER_OCCUPIES_DRIVER, Offer
from vahini.models.ride import RIDE_IS_ACTIVE, Ride
from vahini.models.safety import INCIDENT_IS_UNRESOLVED, Incident
from vahini.models.scheduling import ScheduledRide
from vahini.schemas.drivers import DriverPreferencesRequest, DriverProfileView
from vahini.services.accounts.dispatch_checks import request_dispatch_check
from vahini.services.accounts.documents import check_documents_unexpired, load_document_views
from vahini.services.accounts.profiles import lock_active_user
from vahini.services.common.context import Context
from vahini.services.ride_flow.dispatch import advance_search
from vahini.services.rides.locking import lock_ride
from vahini.services.rides.offer_state import close_offer, stop_offers

WITH_VEHICLE = [joinedload(DriverProfile.vehicle, innerjoin=True)]


async def get_driver_profile(context: Context, driver: User) -> DriverProfileView:
    async with context.begin_transaction() as session:
        profile = await session.get(DriverProfile, driver.id, options=WITH_VEHICLE)
        return await load_profile_view(context, session, profile)


async def read_own_selfie(context: Context, driver: User) -> bytes:
    async with context.begin_transaction() as session:
        profile = await session.get(DriverProfile, driver.id)
    if profile is None:
        raise NotFoundError(f"driver_id={driver.id} has no selfie")
    return await context.file_storage.read_image(profile.photo_paths[DocumentPart.SELFIE])


async def go_online(context: Context, driver: User) -> DriverProfileView:
    async with context.begin_transaction() as session:
        await lock_active_user(session, driver.id)
        profile = await lock_driver_profile(session, driver.id)
        if profile is None or profile.verification is not Verification.APPROVED:
            raise DriverNotApprovedError("going online requires verification=approved")
        is_held = exists().where(Incident.held_driver_id == driver.id, INCIDENT_IS_UNRESOLVED)
        if await session.scalar(select(is_held)):
            raise DriverUnderReviewError("operations must review an incident first")
        check_documents_unexpired(context, profile)
        if not _has_valid_selfie(profile, context.get_now()):
            raise SelfieRequiredError("going online requires a selfie; call POST /driver/check-ins")
        if not profile.online:
            await _lock_unused_plate(session, profile.vehicle)
            profile.online = True
            profile.missed_offer_count = 0
        return await load_profile_view(context, session, profile)


def _has_valid_selfie(profile: DriverProfile, now: datetime) -> bool:
    return profile.selfie_valid_until is not None and profile.selfie_valid_until > now


async def _lock_unused_plate(session: AsyncSession, vehicle: Vehicle) -> None:
    """Raise if the plate is online or on a ride with another driver. Last in the lock order."""
    await session.execute(
        select(func.pg_advisory_xact_lock(func.hashtextextended(vehicle.plate, 0)))
    )
    has_active_ride = exists().where(Ride.driver_id == DriverProfile.user_id, RIDE_IS_ACTIVE)
    other_driver_id = await session.scalar(
        select(DriverProfile.user_id)
        .join(DriverProfile.vehicle)
        .where(
            Vehicle.plate == vehicle.plate,
            Vehicle.id != vehicle.id,
            DriverProfile.online | has_active_ride,
        )
    )
    if other_driver_id is not None:
        raise PlateInUseError(f"plate={vehicle.plate} is online or on a ride with another driver")


async def go_offline(context: Context, driver: User) -> DriverProfileView:
    async with context.begin_transaction() as session:
        profile = await take_driver_offline(context, session, driver.id)
        return await load_profile_view(context, session, profile)


async def set_preferences(
    context: Context, driver: User, request: DriverPreferencesRequest
) -> DriverProfileView:
    async with context.begin_transaction() as session:
        profile = await lock_driver_profile(session, driver.id)
        if profile is None:
            raise DriverNotApprovedError("preferences require submitted documents")
        if request.accepts_male_companion is not None:
            profile.accepts_male_companion = request.accepts_male_companion
        profile.vehicle.colour = request.vehicle_colour or profile.vehicle.colour
        await request_dispatch_check(session, ScheduledRide.driver_id == driver.id)
        return await load_profile_view(context, session, profile)


async def take_driver_offline(
    context: Context, session: AsyncSession, driver_id: UUID
) -> DriverProfile | None:
    """Set the driver offline and reassign an open offer. An accepted ride continues.

    Locks a ride, so the caller must not hold the DriverProfile lock yet.
    """
    offer = await session.scalar(
        select(Offer).where(
            Offer.driver_id == driver_id, OFFER_OCCUPIES_DRIVER, Offer.status == OfferStatus.OPEN
        )
    )
    ride = None if offer is None else await lock_ride(session, offer.ride_id)
    profile = await lock_driver_profile(session, driver_id)
    if profile is not None and profile.online:
        stop_offers(session, profile, context.get_now())
    if offer is not None and ride is not None:
        await session.refresh(offer)
        if offer.status is OfferStatus.OPEN:
            close_offer(session, offer, OfferStatus.WITHDRAWN)
            await advance_search(context, session, ride)
    return profile


async def lock_driver_profile(session: AsyncSession, driver_id: UUID) -> DriverProfile | None:
    return await session.get(
        DriverProfile,
        driver_id,
        options=WITH_VEHICLE,
        with_for_update={"of": DriverProfile, "key_share": True},
        populate_existing=True,
    )


async def load_profile_view(
    context: Context, session: AsyncSession, profile: DriverProfile | None
) -> DriverProfileView:
    if profile is None:
        return DriverProfileView(
            verification=None,
            submitted_at=None,
            rejection_reason=None,
            rejected_parts=[],
            online=False,
            offline_reason=None,
            accepts_male_companion=True,
            rating_avg=None,
            vehicle=None,
            selfie_url=None,
            is_selfie_required=False,
            selfie_valid_until=None,
            documents=[],
        )
    has_valid_selfie = _has_valid_selfie(profile, context.get_now())
    return DriverProfileView(
        verification=profile.verification,
        submitted_at=profile.submitted_at,
        rejection_reason=profile.rejection_reason,
        rejected_parts=profile.rejected_parts,
        is_approval_withdrawn=profile.is_approval_withdrawn,
        online=profile.online,
        offline_reason="offers_missed" if profile.has_reached_missed_offer_limit else None,
        accepts_male_companion=profile.accepts_male_companion,
        rating_avg=profile.rating_avg,
        vehicle=profile.vehicle,
        selfie_url=f"/driver/selfie?version={profile.photo_version}",
        is_selfie_required=profile.verification is Verification.APPROVED and not has_valid_selfie,
        selfie_valid_until=profile.selfie_valid_until if has_valid_selfie else None,
        documents=await load_document_views(context, session, profile),
    )
