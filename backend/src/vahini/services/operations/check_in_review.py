"""An operator compares each daily selfie with the approved one."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from vahini.domain.enums import DocumentPart, NoticeKind
from vahini.domain.incident import IncidentType
from vahini.errors import NotFoundError, WrongStateError
from vahini.models.account import USER_IS_NOT_DELETED, User
from vahini.models.check_in import CHECK_IN_IS_PENDING, CheckIn
from vahini.models.driver import DriverProfile
from vahini.models.message import Notice
from vahini.schemas.base import Page
from vahini.schemas.check_ins import CheckInView
from vahini.services.common.audit import record_audit_entry, record_operator_action
from vahini.services.common.context import Context
from vahini.services.common.pagination import fetch_page
from vahini.services.notifications.notices import add_notice
from vahini.services.ride_flow.check_ins import revoke_check_in
from vahini.services.rides.access import find_active_ride
from vahini.services.rides.locking import lock_user_after_ride
from vahini.services.safety.incidents import open_driver_incident

PENDING_CHECK_INS = (
    select(CheckIn)
    .join(CheckIn.profile)
    .join(DriverProfile.user)
    .where(CHECK_IN_IS_PENDING, USER_IS_NOT_DELETED)
)


async def list_check_ins(context: Context, cursor: str | None) -> Page[CheckInView]:
    query = PENDING_CHECK_INS.options(
        contains_eager(CheckIn.profile).contains_eager(DriverProfile.user)
    )
    sort_columns = (CheckIn.rank, CheckIn.taken_at, CheckIn.id)
    async with context.open_autocommit_session() as session:
        return await fetch_page(
            session, query, sort_columns, cursor, _build_check_in_view, oldest_first=True
        )


async def read_selfie(context: Context, operator: User, check_in_id: UUID) -> bytes:
    async with context.begin_transaction() as session:
        check_in = await _load_check_in(session, check_in_id)
        detail = f"check_in_id={check_in_id}"
        record_audit_entry(context, session, operator, "view_check_in", check_in.driver_id, detail)
    return await context.file_storage.read_image(check_in.photo_path)


async def decide_check_in(
    context: Context, operator: User, check_in_id: UUID, *, is_match: bool
) -> None:
    async with context.begin_transaction() as session:
        driver_id = (await _load_check_in(session, check_in_id)).driver_id
        driver = await lock_user_after_ride(session, driver_id)
        # Another operator may have decided while this waited for the lock.
        check_in = await _load_check_in(session, check_in_id)
        if check_in.is_match is is_match:
            return
        if check_in.is_match is False:
            raise WrongStateError(f"check_in_id={check_in_id} was decided with matches=false")
        check_in.is_match = is_match
        if is_match:
            await _confirm_check_in(session, check_in)
        else:
            check_in.incident_id = await _hold_driver(context, session, driver, context.get_now())
        action = "confirm_check_in" if is_match else "reject_check_in"
        detail = f"check_in_id={check_in_id}"
        record_operator_action(context, session, operator, action, driver_id, detail)


async def _confirm_check_in(session: AsyncSession, check_in: CheckIn) -> None:
    """Passengers see only the newest check-in, which an older one does not confirm."""
    profile = await session.get_one(DriverProfile, check_in.driver_id)
    if profile.checked_in_at == check_in.taken_at:
        profile.is_check_in_confirmed = True


async def _hold_driver(
    context: Context, session: AsyncSession, driver: User, now: datetime
) -> UUID:
    """Return the ID of the incident that holds `driver`."""
    await revoke_check_in(context, session, driver.id)
    ride = await find_active_ride(session, driver)
    incident = await open_driver_incident(
        session, driver.id, ride, IncidentType.SELFIE_MISMATCH, now
    )
    incident.held_driver_id = driver.id
    add_notice(session, Notice(user_id=driver.id, kind=NoticeKind.SELFIE_MISMATCH, created_at=now))
    # CheckIn has no relationship to Incident, so one flush would not order their statements.
    await session.flush()
    return incident.id


async def _load_check_in(session: AsyncSession, check_in_id: UUID) -> CheckIn:
    check_in = await session.get(CheckIn, check_in_id, populate_existing=True)
    if check_in is None:
        raise NotFoundError(f"check_in_id={check_in_id} was not found")
    return check_in


def _build_check_in_view(check_in: CheckIn) -> CheckInView:
    profile = check_in.profile
    document_path = f"/ops/drivers/{profile.user_id}/documents/{DocumentPart.SELFIE}"
    return CheckInView(
        id=check_in.id,
        driver=profile.user,
        online=profile.online,
        is_on_ride=check_in.is_on_ride,
        taken_at=check_in.taken_at,
        selfie_url=f"/ops/check-ins/{check_in.id}/selfie",
        approved_selfie_url=f"{document_path}?version={profile.photo_version}",
    )
