from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from vahini.domain.enums import DocumentPart, NoticeKind, Verification
from vahini.domain.sms import SmsSubject
from vahini.errors import ApplicationChangedError, NotFoundError, WrongStateError
from vahini.messages import render_message
from vahini.models.account import USER_IS_NOT_DELETED, User
from vahini.models.driver import DriverProfile
from vahini.models.message import Notice
from vahini.realtime.publisher import publish_change
from vahini.schemas.base import Page
from vahini.schemas.events import Topic
from vahini.schemas.verification import (
    ApprovalRequest,
    DriverApplicationView,
    RejectionRequest,
    ReviewRequest,
)
from vahini.services.accounts import lock_user
from vahini.services.audit import record_audit_entry, record_operator_action
from vahini.services.context import Context
from vahini.services.drivers import WITH_VEHICLE, lock_driver_profile
from vahini.services.notices import add_notice
from vahini.services.outbox import queue_sms
from vahini.services.pagination import fetch_page
from vahini.services.suspension import stop_activity

APPLICATION_QUERY = (
    select(DriverProfile)
    .join(DriverProfile.user)
    .options(contains_eager(DriverProfile.user), *WITH_VEHICLE)
    .where(User.erased_at.is_(None))
)


async def list_applications(
    context: Context, verification: Verification, cursor: str | None
) -> Page[DriverApplicationView]:
    query = APPLICATION_QUERY.where(DriverProfile.verification == verification, USER_IS_NOT_DELETED)
    sort_columns = (DriverProfile.submitted_at, DriverProfile.user_id)
    async with context.open_autocommit_session() as session:
        return await fetch_page(
            session, query, sort_columns, cursor, build_application_view, oldest_first=True
        )


async def get_application(context: Context, driver_id: UUID) -> DriverApplicationView:
    async with context.begin_transaction() as session:
        return build_application_view(await load_application(session, driver_id))


async def read_document(
    context: Context, operator: User, driver_id: UUID, part: DocumentPart
) -> bytes:
    async with context.begin_transaction() as session:
        profile = await load_application(session, driver_id)
        record_audit_entry(context, session, operator, "view_document", driver_id, part)
    return await context.file_storage.read_image(profile.photo_paths[part])


async def approve_driver(
    context: Context, operator: User, driver_id: UUID, request: ApprovalRequest
) -> DriverApplicationView:
    async with context.begin_transaction() as session:
        await lock_driver_profile(session, driver_id)
        profile = await load_application(session, driver_id)
        check_reviewed_submission(profile, request)
        if profile.verification is Verification.REJECTED:
            raise WrongStateError(f"driver_id={driver_id} has verification=rejected")
        if profile.verification is Verification.PENDING:
            profile.verification = Verification.APPROVED
            profile.verified_name = profile.user.name
            announce_decision(context, session, profile, NoticeKind.VERIFICATION_APPROVED)
            record_operator_action(context, session, operator, "approve_driver", driver_id)
        return build_application_view(profile)


async def reject_driver(
    context: Context, operator: User, driver_id: UUID, request: RejectionRequest
) -> DriverApplicationView:
    async with context.begin_transaction() as session:
        await stop_activity(context, session, await lock_user(session, driver_id))
        profile = await load_application(session, driver_id)
        check_reviewed_submission(profile, request)
        profile.rejected_parts = [part for part in DocumentPart if part in request.parts]
        if profile.rejection_reason != request.reason:
            profile.verification = Verification.REJECTED
            profile.rejection_reason = request.reason
            announce_decision(context, session, profile, NoticeKind.VERIFICATION_REJECTED)
            record_operator_action(
                context, session, operator, "reject_driver", driver_id, request.reason
            )
        return build_application_view(profile)


def check_reviewed_submission(profile: DriverProfile, request: ReviewRequest) -> None:
    if request.submitted_at not in (None, profile.submitted_at):
        raise ApplicationChangedError(f"driver_id={profile.user_id} has submitted again")


async def load_application(session: AsyncSession, driver_id: UUID) -> DriverProfile:
    profile = await session.scalar(APPLICATION_QUERY.where(DriverProfile.user_id == driver_id))
    if profile is None:
        raise NotFoundError(f"driver_id={driver_id} has no application")
    return profile


def announce_decision(
    context: Context, session: AsyncSession, profile: DriverProfile, kind: NoticeKind
) -> None:
    now = context.get_now()
    reason = profile.rejection_reason
    add_notice(session, Notice(user_id=profile.user_id, kind=kind, reason=reason, created_at=now))
    text = render_message(profile.user.language, kind)
    queue_sms(session, profile.user, text, now, subject=SmsSubject(kind, profile.user_id))
    publish_change(session, profile.user_id, Topic.DRIVER)


def build_application_view(profile: DriverProfile) -> DriverApplicationView:
    version = profile.photo_version
    return DriverApplicationView(
        id=profile.user_id,
        name=profile.user.name,
        phone=profile.user.phone,
        verification=profile.verification,
        submitted_at=profile.submitted_at,
        rejection_reason=profile.rejection_reason,
        rejected_parts=profile.rejected_parts,
        vehicle=profile.vehicle,
        document_urls={
            part: f"/ops/drivers/{profile.user_id}/documents/{part}?version={version}"
            for part in DocumentPart
        },
    )
