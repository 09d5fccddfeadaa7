"""A driver's renewed document, from its upload to operations' decision."""

from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.document_expiry import RenewalStatus
from vahini.domain.enums import ExpiringDocument, NoticeKind, Verification
from vahini.errors import (
    ApplicationChangedError,
    DriverNotApprovedError,
    InvalidInputError,
    NotFoundError,
    VahiniError,
    WrongStateError,
)
from vahini.models.account import User
from vahini.models.driver import DocumentRenewal, DriverProfile
from vahini.realtime.publisher import OPERATORS, publish_change
from vahini.schemas.drivers import DriverProfileView
from vahini.schemas.events import Topic
from vahini.services.accounts.documents import record_validity_date, replace_renewals
from vahini.services.common.audit import record_audit_entry, record_operator_action
from vahini.services.common.context import Context
from vahini.services.operations.document_expiry import notify_driver
from vahini.services.ride_flow.drivers import get_driver_profile, lock_driver_profile
from vahini.services.ride_flow.onboarding import convert_photo


async def submit_renewal(
    context: Context, driver: User, document: ExpiringDocument, photo: bytes
) -> DriverProfileView:
    """Changes neither `verification` nor `online`. A refused submission stores nothing."""
    photo_path = await context.file_storage.save_image(await convert_photo("photo", photo))
    try:
        await _store_renewal(context, driver.id, document, photo_path)
    except VahiniError:
        await context.file_storage.delete_images([photo_path])
        raise
    return await get_driver_profile(context, driver)


async def _store_renewal(
    context: Context, driver_id: UUID, document: ExpiringDocument, photo_path: str
) -> None:
    async with context.begin_transaction() as session:
        profile = await lock_driver_profile(session, driver_id)
        if profile is None or profile.verification is not Verification.APPROVED:
            raise DriverNotApprovedError("a renewal requires verification=approved")
        await replace_renewals(
            session, driver_id, document, RenewalStatus.PENDING, RenewalStatus.REJECTED
        )
        session.add(
            DocumentRenewal(
                driver_id=driver_id,
                document=document,
                photo_path=photo_path,
                submitted_at=context.get_now(),
            )
        )
        publish_change(session, OPERATORS, Topic.OPERATIONS)


async def read_renewal_photo(context: Context, operator: User, renewal_id: UUID) -> bytes:
    async with context.begin_transaction() as session:
        renewal = await _load_renewal(session, renewal_id)
        record_audit_entry(
            context, session, operator, "view_renewal", renewal.driver_id, renewal.document
        )
    return await context.file_storage.read_image(renewal.photo_path)


async def approve_renewal(
    context: Context, operator: User, renewal_id: UUID, valid_until: date
) -> None:
    """Idempotent for the same `valid_until`."""
    if valid_until < context.get_local_now().date():
        raise InvalidInputError(f"valid_until={valid_until} is in the past")
    async with context.begin_transaction() as session:
        profile, renewal = await _lock_renewal(session, renewal_id)
        document = renewal.document
        is_recorded = profile.validity_dates[document] == valid_until
        if renewal.status is RenewalStatus.APPROVED and is_recorded:
            return
        _check_pending(renewal)
        renewal.status = RenewalStatus.APPROVED
        if not is_recorded:
            await record_validity_date(context, session, profile, document, valid_until)
        await notify_driver(context, session, profile, document, NoticeKind.RENEWAL_APPROVED)
        detail = f"{document}={valid_until}"
        record_operator_action(
            context, session, operator, "approve_renewal", profile.user_id, detail
        )


async def reject_renewal(context: Context, operator: User, renewal_id: UUID, reason: str) -> None:
    """Idempotent for the same `reason`."""
    async with context.begin_transaction() as session:
        profile, renewal = await _lock_renewal(session, renewal_id)
        if renewal.status is RenewalStatus.REJECTED and renewal.reason == reason:
            return
        _check_pending(renewal)
        renewal.status = RenewalStatus.REJECTED
        renewal.reason = reason
        kind = NoticeKind.RENEWAL_REJECTED
        await notify_driver(context, session, profile, renewal.document, kind)
        record_operator_action(
            context, session, operator, "reject_renewal", profile.user_id, reason
        )


async def _load_renewal(session: AsyncSession, renewal_id: UUID) -> DocumentRenewal:
    renewal = await session.get(DocumentRenewal, renewal_id, populate_existing=True)
    if renewal is None:
        raise NotFoundError(f"renewal_id={renewal_id} was not found")
    return renewal


async def _lock_renewal(
    session: AsyncSession, renewal_id: UUID
) -> tuple[DriverProfile, DocumentRenewal]:
    """The profile's lock guards its renewals, so the renewal is read again once it is held."""
    driver_id = (await _load_renewal(session, renewal_id)).driver_id
    profile = await session.get_one(DriverProfile, driver_id, with_for_update={"key_share": True})
    return profile, await _load_renewal(session, renewal_id)


def _check_pending(renewal: DocumentRenewal) -> None:
    if renewal.status is RenewalStatus.REPLACED:
        raise ApplicationChangedError(f"renewal_id={renewal.id} was replaced")
    if renewal.status is not RenewalStatus.PENDING:
        raise WrongStateError(f"renewal_id={renewal.id} has status={renewal.status}")
