import asyncio

from vahini.adapters.images import reencode_photo
from vahini.domain.enums import DocumentPart, NoticeKind, Verification
from vahini.errors import (
    ActiveRideExistsError,
    DocumentsMissingError,
    InvalidImageError,
    TooLargeError,
    VahiniError,
)
from vahini.models.account import User
from vahini.models.driver import DriverProfile, Vehicle
from vahini.realtime.publisher import publish_change
from vahini.schemas.drivers import DriverProfileView
from vahini.schemas.events import Topic
from vahini.schemas.verification import VehicleInput
from vahini.services.common.context import Context
from vahini.services.notifications.notices import notify_operators
from vahini.services.ride_flow.drivers import get_driver_profile, take_driver_offline
from vahini.services.rides.access import find_active_ride
from vahini.services.rides.locking import lock_user_after_ride

MAX_PHOTO_BYTES = 10 * 1024 * 1024


async def submit_documents(
    context: Context,
    driver: User,
    photos: dict[DocumentPart, bytes],
    vehicle: VehicleInput | None,
) -> DriverProfileView:
    """Store the documents and set verification=pending. An invalid submission stores nothing."""
    jpegs = {part: await convert_photo(part, content) for part, content in photos.items()}
    paths = {part: await context.file_storage.save_image(jpeg) for part, jpeg in jpegs.items()}
    try:
        await _store_submission(context, driver, paths, vehicle)
    except VahiniError:
        await context.file_storage.delete_images(paths.values())
        raise
    return await get_driver_profile(context, driver)


async def convert_photo(part: str, content: bytes) -> bytes:
    if len(content) > MAX_PHOTO_BYTES:
        raise TooLargeError(
            f"{part} exceeds {MAX_PHOTO_BYTES} bytes", part=part, maximum_bytes=MAX_PHOTO_BYTES
        )
    try:
        return await asyncio.to_thread(reencode_photo, content)
    except ValueError as error:
        raise InvalidImageError(f"{part}: {error}", part=part) from error


async def _store_submission(
    context: Context, driver: User, paths: dict[DocumentPart, str], vehicle: VehicleInput | None
) -> None:
    async with context.begin_transaction() as session:
        driver = await lock_user_after_ride(session, driver.id)
        profile = await take_driver_offline(context, session, driver.id)
        if await find_active_ride(session, driver) is not None:
            raise ActiveRideExistsError("documents cannot change during a ride")
        _check_required_parts(profile, paths, vehicle)

        if profile is None:
            profile = DriverProfile(
                user_id=driver.id, photo_paths={}, replaced_photo_paths=[], vehicle=Vehicle()
            )
            session.add(profile)
        else:
            _record_resubmission(profile, set(paths))
        replaced_paths = [path for part, path in profile.photo_paths.items() if part in paths]
        profile.replaced_photo_paths = profile.replaced_photo_paths + replaced_paths
        profile.photo_paths = profile.photo_paths | paths
        if vehicle is not None:
            _update_vehicle(profile.vehicle, vehicle)
        profile.verification = Verification.PENDING
        profile.submitted_at = context.get_now()
        profile.rejection_reason = None
        profile.rejected_parts = []
        profile.is_approval_withdrawn = False
        profile.last_read_name = driver.name

        await notify_operators(
            session, NoticeKind.DRIVER_APPLIED, profile.submitted_at, subject_user_id=driver.id
        )
        publish_change(session, driver.id, Topic.DRIVER)


def _update_vehicle(vehicle: Vehicle, details: VehicleInput) -> None:
    """An omitted colour keeps the stored one, unless the plate shows that it is another vehicle."""
    if details.vehicle_colour is not None or details.plate != vehicle.plate:
        vehicle.colour = details.vehicle_colour
    vehicle.type = details.vehicle_type
    vehicle.model = details.vehicle_model
    vehicle.plate = details.plate


def _record_resubmission(profile: DriverProfile, parts: set[DocumentPart]) -> None:
    resent_parts = parts.union(profile.resent_parts)
    profile.resent_parts = [part for part in DocumentPart if part in resent_parts]
    if profile.verification is Verification.REJECTED:
        profile.previous_rejected_parts = profile.rejected_parts
        profile.previous_rejection_reason = profile.rejection_reason


def _check_required_parts(
    profile: DriverProfile | None, paths: dict[DocumentPart, str], vehicle: VehicleInput | None
) -> None:
    required_parts = set(DocumentPart if profile is None else profile.rejected_parts)
    if vehicle is not None:
        required_parts.add(DocumentPart.REGISTRATION)
    missing_parts = sorted(required_parts - paths.keys())
    if missing_parts or not paths:
        raise DocumentsMissingError(
            f"missing photos: {', '.join(missing_parts) or 'at least one'}", parts=missing_parts
        )
