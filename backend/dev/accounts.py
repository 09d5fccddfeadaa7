import itertools
import secrets
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import select, update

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

# A driver's plate ends with these digits, and two drivers with one plate cannot both be online.
PHONE_SUFFIX_RANGE = range(1000, 10_000)
PHONE_SUFFIXES = itertools.cycle(PHONE_SUFFIX_RANGE)


def generate_phone() -> str:
    return f"+9198{secrets.randbelow(10**4):04d}{next(PHONE_SUFFIXES)}"


def _build_plate(phone: str) -> str:
    return f"KA01TS{phone[-4:]}"


async def _generate_phone_with_unused_plate(context: Context) -> str:
    """PHONE_SUFFIXES restarts with the process, while the database keeps its vehicles."""
    async with context.open_autocommit_session() as session:
        used_plates = set(await session.scalars(select(Vehicle.plate)))
    phones = (generate_phone() for _ in PHONE_SUFFIX_RANGE)
    return next(phone for phone in phones if _build_plate(phone) not in used_plates)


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
        phone=phone or await _generate_phone_with_unused_plate(context),
        name=name or DEFAULT_NAMES[role],
        role=role,
        created_at=context.get_now(),
    )
    async with context.begin_transaction() as session:
        session.add(user)
        await session.flush()
        if role is Role.DRIVER:
            session.add(await build_profile(context, user, ride_type, verification, selfie_path))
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


async def build_profile(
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
            plate=_build_plate(user.phone),
            colour=VEHICLE_COLOURS[ride_type],
        ),
    )
