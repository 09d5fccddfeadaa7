import itertools
import secrets
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.check_in import SELFIE_VALIDITY
from vahini.domain.enums import DocumentPart, RideType, Role, VehicleColour, Verification
from vahini.models.account import User
from vahini.models.driver import DriverProfile, Vehicle
from vahini.schemas.accounts import SessionView, UserView
from vahini.services.accounts.sessions import create_session
from vahini.services.common.context import Context

SELFIE_PATH = Path(__file__).parent / "selfies" / "avatar-1.jpg"
DOCUMENT_DIRECTORY = Path(__file__).parent / "documents"
SELFIE_WAIVER_PERIOD = timedelta(days=3650)
DEFAULT_NAMES = {Role.PASSENGER: "Test Passenger", Role.DRIVER: "Test Driver", Role.OPS: "Test Ops"}
VEHICLE_MODELS = {
    RideType.AUTO: "Bajaj RE",
    RideType.MINI: "Maruti Swift",
    RideType.SEDAN: "Honda Amaze",
}
VEHICLE_COLOURS = {
    RideType.AUTO: VehicleColour.GREEN,
    RideType.MINI: VehicleColour.WHITE,
    RideType.SEDAN: VehicleColour.SILVER,
}

PLATES = (f"KA01TS{number}" for number in itertools.count(1000))


def generate_phone() -> str:
    return f"+9198{secrets.randbelow(10**8):08d}"


async def _find_unused_plate(session: AsyncSession) -> str:
    """Two drivers with one plate cannot both be online. PLATES restarts with the process."""
    used_plates = set(await session.scalars(select(Vehicle.plate)))
    return next(plate for plate in PLATES if plate not in used_plates)


async def create_account(
    context: Context,
    role: Role,
    *,
    name: str | None = None,
    phone: str | None = None,
    ride_type: RideType = RideType.MINI,
    verification: Verification = Verification.APPROVED,
    selfie_path: Path = SELFIE_PATH,
) -> SessionView:
    """Create a signed-in user. A driver has submitted documents and is offline."""
    user = User(
        phone=phone or generate_phone(),
        name=name or DEFAULT_NAMES[role],
        role=role,
        created_at=context.get_now(),
    )
    async with context.begin_transaction() as session:
        session.add(user)
        await session.flush()
        if role is Role.DRIVER:
            profile = await _build_profile(context, user, ride_type, verification, selfie_path)
            profile.vehicle.plate = await _find_unused_plate(session)
            session.add(profile)
        token = create_session(context, session, user.phone)
    return SessionView(token=token, user=UserView.model_validate(user))


async def waive_selfie(context: Context, user_id: UUID) -> None:
    """No restart or clock jump then makes a selfie due."""
    async with context.begin_transaction() as session:
        await session.execute(
            update(DriverProfile)
            .where(DriverProfile.user_id == user_id)
            .values(selfie_valid_until=context.get_now() + SELFIE_WAIVER_PERIOD)
        )


async def _build_profile(
    context: Context, user: User, ride_type: RideType, verification: Verification, selfie_path: Path
) -> DriverProfile:
    photo_paths = {}
    for part in DocumentPart:
        source = selfie_path if part is DocumentPart.SELFIE else DOCUMENT_DIRECTORY / f"{part}.jpg"
        photo_paths[part] = await context.file_storage.save_image(source.read_bytes())
    is_rejected = verification is Verification.REJECTED
    approved_at = context.get_now() if verification is Verification.APPROVED else None
    return DriverProfile(
        user_id=user.id,
        verification=verification,
        verified_name=user.name,
        submitted_at=context.get_now(),
        approved_at=approved_at,
        selfie_valid_until=approved_at and approved_at + SELFIE_VALIDITY,
        rejection_reason="The licence photo is blurred." if is_rejected else None,
        rejected_parts=[DocumentPart.LICENCE] if is_rejected else [],
        photo_paths=photo_paths,
        vehicle=Vehicle(
            type=ride_type,
            model=VEHICLE_MODELS[ride_type],
            colour=VEHICLE_COLOURS[ride_type],
        ),
    )
