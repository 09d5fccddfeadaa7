"""The daily selfie, from the driver's side."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.check_in import SELFIE_VALIDITY
from vahini.domain.enums import DocumentPart, Verification
from vahini.errors import DriverNotApprovedError, VahiniError
from vahini.models.account import User
from vahini.models.check_in import CheckIn
from vahini.models.driver import DriverProfile
from vahini.realtime.publisher import OPERATORS, publish_change
from vahini.schemas.drivers import DriverProfileView
from vahini.schemas.events import Topic
from vahini.services.accounts.profiles import lock_active_user
from vahini.services.common.context import Context
from vahini.services.ride_flow.drivers import (
    load_profile_view,
    lock_driver_profile,
    take_driver_offline,
)
from vahini.services.ride_flow.onboarding import convert_photo


async def submit_check_in(context: Context, driver: User, selfie: bytes) -> DriverProfileView:
    """The selfie counts at once. Operations reviews it afterwards."""
    jpeg = await convert_photo(DocumentPart.SELFIE, selfie)
    photo_path = await context.file_storage.save_image(jpeg)
    try:
        return await _store_check_in(context, driver, photo_path)
    except VahiniError:
        await context.file_storage.delete_images([photo_path])
        raise


async def _store_check_in(context: Context, driver: User, photo_path: str) -> DriverProfileView:
    async with context.begin_transaction() as session:
        await lock_active_user(session, driver.id)
        profile = await lock_driver_profile(session, driver.id)
        if profile is None or profile.verification is not Verification.APPROVED:
            raise DriverNotApprovedError("a check-in requires verification=approved")
        now = context.get_now()
        session.add(CheckIn(driver_id=driver.id, photo_path=photo_path, taken_at=now))
        profile.checked_in_at = now
        profile.is_check_in_confirmed = False
        profile.selfie_valid_until = now + SELFIE_VALIDITY
        publish_change(session, OPERATORS, Topic.OPERATIONS)
        return await load_profile_view(context, session, profile)


async def revoke_check_in(context: Context, session: AsyncSession, driver_id: UUID) -> None:
    """Take the driver offline and require a new selfie. An accepted ride continues."""
    profile = await take_driver_offline(context, session, driver_id)
    if profile is not None:
        profile.selfie_valid_until = profile.checked_in_at = None
        profile.is_check_in_confirmed = False
        publish_change(session, driver_id, Topic.DRIVER)


async def request_due_selfies(context: Context) -> None:
    """Tell each online driver once that a selfie is due. Offers stop without this job."""
    query = select(DriverProfile).where(
        DriverProfile.online, DriverProfile.selfie_valid_until <= context.get_now()
    )
    async with context.begin_transaction() as session:
        for profile in await session.scalars(
            query.with_for_update(of=DriverProfile, key_share=True, skip_locked=True)
        ):
            profile.selfie_valid_until = None
            publish_change(session, profile.user_id, Topic.DRIVER)


async def delete_check_ins(
    context: Context, session: AsyncSession, condition: ColumnElement[bool]
) -> None:
    """Delete the files before the commit: after a rollback, the next run still has their paths."""
    paths = await session.scalars(delete(CheckIn).where(condition).returning(CheckIn.photo_path))
    await context.file_storage.delete_images(paths.all())
