"""The validity of a driver's licence, insurance and police check."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from vahini.domain.document_expiry import (
    DocumentStatus,
    RenewalStatus,
    calculate_expiry_time,
    get_document_status,
    list_reminder_times,
)
from vahini.domain.enums import ExpiringDocument, Verification
from vahini.errors import DocumentExpiredError
from vahini.models.account import USER_IS_NOT_DELETED, User
from vahini.models.driver import RENEWAL_IS_OPEN, DocumentRenewal, DriverProfile
from vahini.models.scheduling import ScheduledRide
from vahini.realtime.publisher import publish_change
from vahini.schemas.documents import DocumentView
from vahini.schemas.events import Topic
from vahini.services.accounts.dispatch_checks import request_dispatch_check
from vahini.services.common.context import Context

# Over DriverProfile and User: the drivers who get reminders, and whom operations' list shows.
DRIVER_IS_APPROVED = (DriverProfile.verification == Verification.APPROVED) & USER_IS_NOT_DELETED
PENDING_RENEWAL_COUNT_QUERY = (
    select(func.count())
    .select_from(DocumentRenewal)
    .join(DriverProfile, DriverProfile.user_id == DocumentRenewal.driver_id)
    .join(User, User.id == DocumentRenewal.driver_id)
    .where(DocumentRenewal.status == RenewalStatus.PENDING, DRIVER_IS_APPROVED)
)


def check_documents_unexpired(
    context: Context, profile: DriverProfile, at: datetime | None = None
) -> None:
    """Raise for the first document that has expired by `at`, which defaults to now."""
    local_date = (at or context.get_now()).astimezone(context.settings.time_zone).date()
    for document, valid_until in profile.validity_dates.items():
        if get_document_status(valid_until, local_date) is DocumentStatus.EXPIRED:
            raise DocumentExpiredError(
                f"document={document} has valid_until={valid_until}", document=document
            )


async def record_validity_date(
    context: Context,
    session: AsyncSession,
    profile: DriverProfile,
    document: ExpiringDocument,
    valid_until: date,
) -> None:
    """Store the date in the locked `profile`, and restart the document's reminders."""
    time_zone = context.settings.time_zone
    profile.set_validity_date(document, valid_until)
    earliest_date = min(filter(None, profile.validity_dates.values()))
    profile.documents_expire_at = calculate_expiry_time(earliest_date, time_zone)
    profile.set_reminder_time(document, list_reminder_times(valid_until, time_zone)[0])
    await replace_renewals(session, profile.user_id, document, RenewalStatus.REJECTED)
    await request_dispatch_check(session, ScheduledRide.driver_id == profile.user_id)
    publish_change(session, profile.user_id, Topic.DRIVER, Topic.SCHEDULING)


async def replace_renewals(
    session: AsyncSession, driver_id: UUID, document: ExpiringDocument, *statuses: RenewalStatus
) -> None:
    """Their photos stay until erasure, so that a new upload cannot destroy evidence."""
    await session.execute(
        update(DocumentRenewal)
        .where(
            DocumentRenewal.driver_id == driver_id,
            DocumentRenewal.document == document,
            DocumentRenewal.status.in_(statuses),
        )
        .values(status=RenewalStatus.REPLACED)
    )


async def list_open_renewals(session: AsyncSession, *driver_ids: UUID) -> list[DocumentRenewal]:
    query = select(DocumentRenewal).where(
        DocumentRenewal.driver_id.in_(driver_ids), RENEWAL_IS_OPEN
    )
    return list(await session.scalars(query))


async def load_document_views(
    context: Context, session: AsyncSession, profile: DriverProfile
) -> list[DocumentView]:
    renewals = await list_open_renewals(session, profile.user_id)
    return build_document_views(context, profile, renewals)


def build_document_views(
    context: Context, profile: DriverProfile, open_renewals: list[DocumentRenewal]
) -> list[DocumentView]:
    """`open_renewals` can include those of other drivers."""
    today = context.get_local_now().date()
    renewals = {row.document: row for row in open_renewals if row.driver_id == profile.user_id}
    return [
        DocumentView(
            document=document,
            valid_until=valid_until,
            status=get_document_status(valid_until, today),
            renewal=renewals.get(document),
        )
        for document, valid_until in profile.validity_dates.items()
    ]


async def erase_renewals(context: Context, session: AsyncSession, driver_id: UUID) -> None:
    """Erase the driver's renewals, their photos and the validity dates."""
    photo_paths = await session.scalars(
        delete(DocumentRenewal)
        .where(DocumentRenewal.driver_id == driver_id)
        .returning(DocumentRenewal.photo_path)
    )
    await context.file_storage.delete_images(photo_paths.all())
    await session.execute(
        update(DriverProfile)
        .where(DriverProfile.user_id == driver_id)
        .values(
            licence_valid_until=None,
            insurance_valid_until=None,
            police_check_valid_until=None,
            documents_expire_at=None,
            reminder_times={},
            next_reminder_at=None,
        )
    )
